import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { DeviceContent, RackIssue } from '../../types/rack';
import type { RackCase, RackItem } from '../../types/records';
import { sumBy } from '../collections/sumBy';
import { RACK_UNIT_MM } from '../length/listRouteLegs';
import { RACK_WIDTH_MM, RAIL_WIDTH_MM } from './caseGeometry';
import { createDeviceOccupant, createItemOccupant } from './occupants';
import { listContainedDevices } from './rackIndex';

const CLEAR_WIDTH_MM = RACK_WIDTH_MM - 2 * RAIL_WIDTH_MM;

/** An unknown dimension is 0, so that it causes no warning. */
function measureDevice(
  device: CatalogueDevice | undefined,
): Record<'widthMm' | 'heightMm' | 'depthMm', number> {
  const { widthMm = 0, heightMm = 0 } =
    device?.panels.find(({ side }) => side === 'front' || side === 'rear') ?? {};
  return { widthMm, heightMm, depthMm: device?.depthMm ?? 0 };
}

function findSizeIssue(
  rackCase: RackCase,
  shelf: RackItem,
  { instance, device }: DeviceContent,
): RackIssue | undefined {
  const { widthMm, heightMm } = measureDevice(device);
  const occupant = createDeviceOccupant(instance, device, shelf.rackUnitTop);
  if (widthMm > CLEAR_WIDTH_MM) return { kind: 'tooWide', rackCase, occupant };
  // An upright device can lie on its side.
  const requiredHeightRU = Math.ceil(Math.min(widthMm, heightMm) / RACK_UNIT_MM);
  if (requiredHeightRU <= shelf.heightRU) return undefined;
  return { kind: 'tooTall', rackCase, occupant, requiredHeightRU };
}

/** Returns what cannot fit a shelf or drawer. Its devices may stand behind one another. */
export function listShelfIssues(graph: SetupGraph, shelf: RackItem): RackIssue[] {
  const rackCase = graph.rackCases.get(shelf.caseId);
  if (!rackCase) return [];
  const contents = listContainedDevices(graph, shelf.id);
  const issues = contents.flatMap((content) => findSizeIssue(rackCase, shelf, content) ?? []);
  const usedAreaMm2 = sumBy(contents, ({ device }) => {
    const { widthMm, depthMm } = measureDevice(device);
    return widthMm * depthMm;
  });
  // A single device that exceeds the area is already too wide or too deep.
  if (contents.length > 1 && usedAreaMm2 > CLEAR_WIDTH_MM * rackCase.depthMm) {
    issues.push({ kind: 'overfilled', rackCase, occupant: createItemOccupant(shelf) });
  }
  return issues;
}
