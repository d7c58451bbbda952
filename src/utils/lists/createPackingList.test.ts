import fc from 'fast-check';

import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createCable, createInstance, createStockItem } from '../../../dev/factories/records';
import { indexById } from '../collections/indexById';
import { createPackingList } from './createPackingList';
import { describeShortfall } from './describeRows';

/** 12G-SDI has a limit of 70 m. */
const SDI = { cableTypeId: 'bnc', connectorTypeId: 'bnc', signalTypeId: 'sdi-12g' };
/** HDMI 1.4 has a limit of 15 m, which is not a bucket. */
const HDMI = { cableTypeId: 'hdmi', connectorTypeId: 'hdmi', signalTypeId: 'hdmi-14' };

function createRunsGraph({ cableTypeId, connectorTypeId, signalTypeId }, runLengthsM) {
  const socket = { connectorTypeId, signalTypeIds: [signalTypeId] };
  const sockets = [
    { ...socket, id: 'in' },
    { ...socket, id: 'out', direction: 'out' },
  ];
  return createGraph({
    customDevices: [createCustomDevice('unit', { sockets })],
    instances: runLengthsM.flatMap((_, index) => [
      createInstance(`source${index}`, 'unit'),
      createInstance(`sink${index}`, 'unit'),
    ]),
    cables: runLengthsM.map((overrideLengthM, index) =>
      createCable(`source${index}/out`, `sink${index}/in`, { cableTypeId, overrideLengthM }),
    ),
  });
}

/** `stock` maps lengths in metres to quantities. */
function packRuns(link, runLengthsM, stock, stockTypeId = link.cableTypeId) {
  const stockItems = Object.entries(stock).map(([length, quantity]) =>
    createStockItem({ cableTypeId: stockTypeId, lengthM: Number(length), quantity }),
  );
  return createPackingList(createRunsGraph(link, runLengthsM), indexById(stockItems));
}

describe('shortfall', () => {
  it('is the required count less the stock', () => {
    const { missingRows } = packRuns(SDI, [2, 2, 2], { 2: 1 });

    expect(missingRows.map((row) => describeShortfall(row, createLocalization()))).toEqual([
      'Missing: 2 × BNC 2 m',
    ]);
  });

  it('is not reduced by a surplus of another length', () => {
    expect(packRuns(SDI, [2, 5], { 5: 9 })).toMatchObject({ requiredCount: 2, coveredCount: 1 });
  });

  it('ignores stock of another type', () => {
    expect(packRuns(SDI, [2], { 2: 1 }, 'xlr').coveredCount).toBe(0);
  });

  it('adds up the stock that covers one bucket', () => {
    expect(packRuns(SDI, [5], { 5: 1, 7.62: 2, 10: 4 }).rows).toMatchObject([{ ownedCount: 3 }]);
  });

  it('is cleared by stocking the missing cables of a row', () => {
    const lengthM = fc.integer({ min: 9, max: 21 });
    const stockEntries = fc.array(fc.tuple(lengthM, fc.nat(2)));
    const property = fc.property(fc.array(lengthM), stockEntries, (runLengthsM, entries) => {
      const stock = Object.fromEntries(entries);
      for (const row of packRuns(HDMI, runLengthsM, stock).missingRows) {
        const quantity = (stock[row.lengthM] ?? 0) + row.missingCount;
        const { missingRows } = packRuns(HDMI, runLengthsM, { ...stock, [row.lengthM]: quantity });
        expect(missingRows.map(({ id }) => id)).not.toContain(row.id);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('a requirement that is not a bucket', () => {
  it('takes stock before the bucket that the stock covers', () => {
    expect(packRuns(HDMI, [10, 12], { 15: 1 }).missingRows).toMatchObject([{ lengthM: 10 }]);
  });

  it('takes no stock beyond the limit of the signal', () => {
    expect(packRuns(HDMI, [12], { 16: 1 }).missingRows).toMatchObject([{ lengthM: 12 }]);
  });
});

describe('spares', () => {
  it('are longer cables, up to the missing count', () => {
    expect(packRuns(SDI, [2, 2], { 1: 5, 5: 9 }).rows[0].spares).toEqual([
      { lengthM: 5, quantity: 2 },
    ]);
  });

  it('include a cable below the bucket that reaches the run', () => {
    expect(packRuns(SDI, [1.2, 1.9], { 1.5: 2 }).rows[0].spares).toEqual([
      { lengthM: 1.5, quantity: 1 },
    ]);
  });

  it('exclude cables that another row needs', () => {
    expect(packRuns(SDI, [2, 5], { 5: 1 }).rows[0].spares).toEqual([]);
  });

  it('exclude cables beyond the limit of the signal', () => {
    expect(packRuns(SDI, [2], { 100: 1 }).rows[0].spares).toEqual([]);
  });
});
