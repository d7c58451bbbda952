import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import { type DeviceInstance } from '../../types/records';
import type { PanelSide, Socket } from '../../types/socket';
import { findSignalType } from '../catalogue/cablingTypes';
import { findMainPanel } from '../catalogue/findMainPanel';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { localizeModel } from '../catalogue/localizeName';
import { truncateName } from '../format/truncateName';
import { createRecordMeta } from '../records/recordChanges';
import { positionInFreeSpace } from './freeSpace';

export interface DeviceQuantity {
  catalogueDeviceId: string;
  count: number;
}

/** A USB data port or a headphone output is no reason to show a further panel. */
function isAuxiliarySocket({ signalTypeIds, direction, channelCount }: Socket): boolean {
  const [mainSignalTypeId = ''] = signalTypeIds;
  const isHeadphoneOutput =
    direction === 'out' && channelCount === 2 && mainSignalTypeId === 'analog-audio';
  return isHeadphoneOutput || findSignalType(mainSignalTypeId)?.standard === 'usb';
}

/** Returns the panel with the most sockets, and every other one with a socket that a plan needs. */
export function listDefaultPanelSides(device: CatalogueDevice): PanelSide[] {
  const sides = device.panels.map(({ side }) => side);
  const mainSide = findMainPanel(device).side;
  return sides.filter(
    (side) => side === mainSide || !listPanelSockets(device, side).every(isAuxiliarySocket),
  );
}

/** Returns `baseName` with the lowest unused number from `firstNumber`, within the length limit. */
function createNumberedName(
  baseName: string,
  firstNumber: number,
  usedNames: ReadonlySet<string>,
): string {
  for (let number = firstNumber; ; number += 1) {
    const suffix = ` ${number}`;
    const name = truncateName(baseName, suffix);
    if (!usedNames.has(name)) return name;
  }
}

type NameLocalization = Pick<Localization, 'translate' | 'language'>;

/** A generic model such as "Wall outlet, Schuko" says more than its category, up to the comma. */
function getBaseName(device: CatalogueDevice, { translate, language }: NameLocalization): string {
  if (device.isGeneric) return localizeModel(device, language).replace(/, .*/, '');
  return translate(`wiring.deviceName.${device.category}`);
}

function collectNames(graph: SetupGraph): Set<string> {
  return new Set(Array.from(graph.instances.values(), ({ name }) => name));
}

/** Returns new, unsaved instances in free space, named "Camera 1", "Camera 2" and so on. */
export function createInstances(
  graph: SetupGraph,
  quantities: readonly DeviceQuantity[],
  localization: NameLocalization,
): DeviceInstance[] {
  const usedNames = collectNames(graph);
  const instances = quantities.flatMap(({ catalogueDeviceId, count }) => {
    const device = graph.catalogue.findDevice(catalogueDeviceId);
    if (!device) throw new Error(`No device with catalogueDeviceId ${catalogueDeviceId}`);
    const baseName = getBaseName(device, localization);
    return Array.from({ length: count }, (): DeviceInstance => {
      const name = createNumberedName(baseName, 1, usedNames);
      usedNames.add(name);
      return {
        ...createRecordMeta(),
        setupId: graph.setup.id,
        catalogueDeviceId,
        name,
        canvasXMm: 0,
        canvasYMm: 0,
        visiblePanelSides: listDefaultPanelSides(device),
        side: 'front',
      };
    });
  });
  return positionInFreeSpace(graph, instances);
}

/** The copy has no cables, no rack position and no router address, since each belongs to one unit. */
export function createInstanceCopy(graph: SetupGraph, original: DeviceInstance): DeviceInstance {
  const [, baseName = original.name, number = '1'] = /^(.+) (\d{1,4})$/.exec(original.name) ?? [];
  const copy: DeviceInstance = {
    ...original,
    ...createRecordMeta(),
    name: createNumberedName(baseName, Number(number) + 1, collectNames(graph)),
    side: 'front',
    caseId: undefined,
    rackUnitTop: undefined,
    columnIndex: undefined,
    shelfId: undefined,
    routerHost: undefined,
    plannedCrosspoints: undefined,
  };
  return positionInFreeSpace(graph, [copy])[0] ?? copy;
}
