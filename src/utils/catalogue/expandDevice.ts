import type { CatalogueDevice, DeviceHeader, Panel, PanelElement } from '../../types/catalogue';
import type {
  DeviceEntry,
  PanelElementEntry,
  PanelEntry,
  SocketEntry,
} from '../../types/catalogueFile';
import type { Socket } from '../../types/socket';
import { findMaxRateGbps } from './cablingTypes';
import { expandRoutes } from './expandRoutes';
import { expandRun, insertNumber } from './expandRun';
import { findSocketProfile } from './socketProfiles';

function expandSockets(deviceId: string, panel: PanelEntry, entry: SocketEntry): Socket[] {
  const { profile: profileId, rotationDeg = 0, rowRotationDeg = 0, ...run } = entry;
  const profile = findSocketProfile(profileId);
  if (!profile) {
    throw new Error(`Socket ${entry.id} of ${deviceId} has the unknown profile ${profileId}`);
  }
  const maxRateGbps = findMaxRateGbps(entry.signalTypeIds ?? profile.properties.signalTypeIds);

  return expandRun(run).map(({ fields, xMm, yMm, number, numberOffset, rowIndex }) => ({
    ...profile.properties,
    maxRateGbps,
    ...fields,
    id: insertNumber(fields.id, number),
    label: insertNumber(fields.label, number),
    deviceId,
    panel: panel.side,
    x: xMm / panel.widthMm,
    y: yMm / panel.heightMm,
    rotationDeg: (rotationDeg + rowIndex * rowRotationDeg) % 360,
    routerPortIndex:
      fields.routerPortIndex === undefined ? undefined : fields.routerPortIndex + numberOffset,
  }));
}

function expandPanelElements(entry: PanelElementEntry): PanelElement[] {
  return expandRun(entry).map(({ fields, xMm, yMm, number }) => ({
    ...fields,
    xMm,
    yMm,
    text: fields.text && insertNumber(fields.text, number),
  }));
}

function expandPanel(entry: PanelEntry): Panel {
  const { sockets: _sockets, panelElements = [], ...fields } = entry;
  return { ...fields, panelElements: panelElements.flatMap(expandPanelElements) };
}

export function getDeviceHeader(entry: DeviceEntry): DeviceHeader {
  const {
    panels: _panels,
    routes: _routes,
    widthFraction = 'full',
    isGeneric = false,
    ...fields
  } = entry;
  return { ...fields, widthFraction, isGeneric, isCustom: false };
}

/** Resolves the profiles, runs and id ranges of a device file entry. */
export function expandDevice(entry: DeviceEntry): CatalogueDevice {
  return {
    ...getDeviceHeader(entry),
    panels: entry.panels.map(expandPanel),
    sockets: entry.panels.flatMap((panel) =>
      (panel.sockets ?? []).flatMap((socket) => expandSockets(entry.id, panel, socket)),
    ),
    routes: expandRoutes(entry.id, entry.routes ?? []),
  };
}
