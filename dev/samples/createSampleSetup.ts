import type { CatalogueDevice } from '../../src/types/catalogue';
import { listDefaultPanelSides } from '../../src/utils/canvas/createInstances';
import { createCatalogue } from '../../src/utils/catalogue/createCatalogue';
import type { SetupContent } from '../factories/graph';
import { createLocalization } from '../factories/localization';
import { createInstance, createLocation, createRackCase } from '../factories/records';
import { createRandom } from './createRandom';
import { createSampleCables } from './createSampleCables';

export const SAMPLE_SIZES = {
  small: { deviceCount: 20, cableCount: 60 },
  medium: { deviceCount: 100, cableCount: 600 },
  large: { deviceCount: 500, cableCount: 5000 },
};
export type SampleSize = keyof typeof SAMPLE_SIZES;

const MAX_RACK_UNITS = 2;
const MIN_SOCKET_COUNT = 18;
const COLUMN_PITCH_MM = 560;
const ROW_PITCH_MM = 280;

function listSampleDevices(): CatalogueDevice[] {
  const catalogue = createCatalogue([]);
  return catalogue
    .listDeviceHeaders()
    .filter(({ rackUnits }) => rackUnits >= 1 && rackUnits <= MAX_RACK_UNITS)
    .filter(({ widthFraction }) => widthFraction === 'full')
    .flatMap(({ id }) => catalogue.findDevice(id) ?? [])
    .filter(({ sockets }) => sockets.length >= MIN_SOCKET_COUNT);
}

/**
 * Returns a setup named "Sample large 1" or alike: catalogue devices on a square grid, with a case
 * for each column. It is the same for the same `size`, `seed` and catalogue.
 */
export function createSampleSetup(size: SampleSize, seed: number): SetupContent {
  const { deviceCount, cableCount } = SAMPLE_SIZES[size];
  const setupId = `sample-${size}-${seed}`;
  const { translate } = createLocalization();
  const random = createRandom(seed);
  const devices = listSampleDevices();
  const rowCount = Math.ceil(Math.sqrt(deviceCount));
  const heightRU = rowCount * MAX_RACK_UNITS;

  const rackCases = Array.from({ length: Math.ceil(deviceCount / rowCount) }, (_, order) => {
    const id = `${setupId}-case-${order}`;
    const name = `Rack ${order + 1}`;
    return createRackCase({ id, setupId, name, heightRU, order, positionX: order * 600 });
  });
  const instances = Array.from({ length: deviceCount }, (_, index) => {
    const device = random.pickItem(devices)!;
    const columnIndex = Math.floor(index / rowCount);
    const rowIndex = index % rowCount;
    return createInstance(`${setupId}-device-${index}`, device.id, {
      setupId,
      name: `${translate(`wiring.deviceName.${device.category}`)} ${index + 1}`,
      canvasXMm: columnIndex * COLUMN_PITCH_MM,
      canvasYMm: rowIndex * ROW_PITCH_MM,
      visiblePanelSides: listDefaultPanelSides(device),
      caseId: rackCases[columnIndex]?.id,
      rackUnitTop: heightRU - rowIndex * MAX_RACK_UNITS,
    });
  });
  const content = {
    setup: { id: setupId, name: `Sample ${size} ${seed}` },
    locations: [createLocation({ id: `${setupId}-room`, setupId })],
    rackCases,
    instances,
  };
  return { ...content, cables: createSampleCables(content, { cableCount, rowCount, random }) };
}
