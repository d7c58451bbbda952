import type { InternalRoute, Panel } from '../../src/types/catalogue';
import type { CustomDevice } from '../../src/types/records';
import type { PanelSide, Socket } from '../../src/types/socket';
import { createRecordMeta } from '../../src/utils/records/recordChanges';

interface CustomDeviceFields extends Partial<Omit<CustomDevice, 'sockets' | 'routes'>> {
  /** A socket defaults to a 3G-SDI input on the rear panel. */
  sockets?: (Partial<Socket> & Pick<Socket, 'id'>)[];
  routes?: Omit<InternalRoute, 'id' | 'deviceId'>[];
}

function createPanel(side: PanelSide): Panel {
  return {
    side,
    widthMm: 482.6,
    heightMm: 43.7,
    faceplateColor: '#26292E',
    panelElements: [],
    layoutAccuracy: 'approximate',
  };
}

/** Creates a 1 RU device with its sockets spread along one row. */
export function createCustomDevice(
  id: string,
  { sockets = [], routes = [], ...fields }: CustomDeviceFields = {},
): CustomDevice {
  return {
    ...createRecordMeta(),
    id,
    maker: 'Workshop',
    model: id,
    category: 'accessory',
    rackUnits: 1,
    widthFraction: 'full',
    isCustom: true,
    isGeneric: false,
    panels: [createPanel('front'), createPanel('rear')],
    sockets: sockets.map((socket, index) => ({
      deviceId: id,
      label: socket.id,
      panel: 'rear',
      x: (index + 1) / (sockets.length + 1),
      y: 0.5,
      connectorTypeId: 'bnc',
      direction: 'in',
      signalTypeIds: ['sdi-sd', 'sdi-hd', 'sdi-3g'],
      level: 'digital',
      ...socket,
    })),
    routes: routes.map((route, index) => ({ id: `route-${index + 1}`, deviceId: id, ...route })),
    ...fields,
  };
}
