import type { SetupGraph } from '../../../types/graph';
import type { Localization } from '../../../types/localization';
import type { DeviceContent, RackOccupant, UnitRange } from '../../../types/rack';
import type { RackCase } from '../../../types/records';
import { clampValue } from '../../canvas/viewport';
import { localizeMaker } from '../../deviceText/describeDevice';
import { getModelName } from '../../lists/describeRows';
import { describeUnits, getContentName } from '../../rack/describePosition';
import { getBottomUnit } from '../../rack/occupants';
import { listContainedDevices, listOccupants } from '../../rack/rackIndex';

/** The text beside the rack for one device, shelf, drawer or blanking panel. */
export interface Caption extends UnitRange {
  /** The id of the instance or rack item. */
  id: string;
  /** Unset for a device on a shelf or in a drawer, which is listed beneath its container. */
  unitsText?: string;
  name: string;
  isDevice: boolean;
  detail: string;
  /** Identifies a device in the drawing where others may share its units. */
  referenceNumber?: number;
}

/** Returns the model, or the maker for a device that is named after its model. */
function describeModel(content: DeviceContent, localization: Localization): string {
  const { instance, device } = content;
  const model = getModelName(content, localization);
  return device && instance.name.startsWith(model)
    ? localizeMaker(device.maker, localization)
    : model;
}

function describeOccupant(occupant: RackOccupant, localization: Localization): string {
  if (occupant.kind === 'rackItem') return '';
  const model = describeModel(occupant, localization);
  return occupant.side === 'rear'
    ? `${model} · ${localization.translate('pdf.rack.rearRails')}`
    : model;
}

/** After a merge an occupant may be outside its case; its caption then points at the nearest unit. */
function clampUnits(range: UnitRange, { heightRU }: RackCase): UnitRange {
  const rackUnitTop = clampValue(range.rackUnitTop, 1, heightRU);
  return { rackUnitTop, heightRU: rackUnitTop - clampValue(getBottomUnit(range), 1, heightRU) + 1 };
}

/** Returns the captions of a case from top to bottom. */
export function listCaptions(
  graph: SetupGraph,
  rackCase: RackCase,
  localization: Localization,
): Caption[] {
  let referenceCount = 0;
  const takeReferenceNumber = (): number => (referenceCount += 1);

  return listOccupants(graph, rackCase.id).flatMap((occupant): Caption[] => {
    const units = clampUnits(occupant, rackCase);
    const caption = {
      ...units,
      id: occupant.id,
      unitsText: describeUnits(occupant, localization),
      name: getContentName(occupant, localization),
      isDevice: occupant.kind === 'device',
      detail: describeOccupant(occupant, localization),
      referenceNumber: occupant.widthFraction === 'full' ? undefined : takeReferenceNumber(),
    };
    if (occupant.kind === 'device') return [caption];

    const contentCaptions = listContainedDevices(graph, occupant.id).map((content) => ({
      ...units,
      id: content.id,
      name: content.instance.name,
      isDevice: true,
      detail: describeModel(content, localization),
      referenceNumber: occupant.rackItem.kind === 'shelf' ? takeReferenceNumber() : undefined,
    }));
    return [caption, ...contentCaptions];
  });
}
