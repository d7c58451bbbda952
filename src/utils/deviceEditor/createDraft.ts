import type { CatalogueDevice } from '../../types/catalogue';
import type { EditorSource } from '../../types/deviceEditor';
import type { Localization } from '../../types/localization';
import type { CustomDevice, RecordTables } from '../../types/records';
import type { Socket } from '../../types/socket';
import { createCatalogue } from '../catalogue/createCatalogue';
import { localizeModel } from '../catalogue/localizeName';
import { createRecordMeta } from '../records/recordChanges';
import { createCopyName } from '../setups/createCopyName';
import { createPanel } from './panelEdits';

export function createBlankDevice(model: string): CustomDevice {
  const rackSize = { rackUnits: 1, widthFraction: 'full' } as const;
  return {
    ...createRecordMeta(),
    ...rackSize,
    model,
    maker: '',
    category: 'accessory',
    isCustom: true,
    isGeneric: false,
    panels: [createPanel(rackSize, 'front'), createPanel(rackSize, 'rear')],
    sockets: [],
    routes: [],
  };
}

/** Puts router ports first and in port order, because a custom router is numbered in socket order. */
function sortByRouterPort(sockets: readonly Socket[]): Socket[] {
  const ports = sockets
    .filter(({ routerPortIndex }) => routerPortIndex !== undefined)
    .sort((first, second) => (first.routerPortIndex ?? 0) - (second.routerPortIndex ?? 0));
  return [
    ...ports.filter(({ direction }) => direction === 'in'),
    ...ports.filter(({ direction }) => direction !== 'in'),
    ...sockets.filter(({ routerPortIndex }) => routerPortIndex === undefined),
  ];
}

export function duplicateDevice(device: CatalogueDevice, model: string): CustomDevice {
  const meta = createRecordMeta();
  return {
    ...device,
    ...meta,
    model,
    modelDe: undefined,
    searchAliases: undefined,
    maker: device.isGeneric ? '' : device.maker,
    isCustom: true,
    isGeneric: false,
    panels: device.panels.map((panel) => ({
      ...panel,
      layoutAccuracy: 'approximate',
      referenceUrl: undefined,
    })),
    sockets: sortByRouterPort(device.sockets).map((socket) => ({ ...socket, deviceId: meta.id })),
    routes: device.routes.map((route) => ({ ...route, deviceId: meta.id })),
  };
}

/** Returns the device that the editor starts with; undefined when `source` names a deleted one. */
export function createDraft(
  source: EditorSource,
  customDevices: RecordTables['customDevice'],
  localization: Localization,
): CustomDevice | undefined {
  if (source.mode === 'new') return createBlankDevice(source.initialName ?? '');
  if (source.mode === 'edit') return customDevices.get(source.deviceId);

  const devices = [...customDevices.values()];
  const device = createCatalogue(devices).findDevice(source.deviceId);
  if (!device) return undefined;
  const usedNames = new Set(devices.map(({ model }) => model));
  const model = localizeModel(device, localization.language);
  return duplicateDevice(device, createCopyName(model, usedNames, localization));
}
