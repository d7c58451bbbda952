import { splitCase } from './splitCase';

function listHeightsRU(options) {
  const defaults = { caseHeightRU: 24, maxHeightRU: 16, items: [], canFitCaptions: () => true };
  return splitCase({ ...defaults, ...options }).map(({ heightRU }) => heightRU);
}

it('keeps a case that fits on one page', () => {
  expect(listHeightsRU({ caseHeightRU: 16 })).toEqual([16]);
});

it('ends a page above a device that it would otherwise cut', () => {
  expect(listHeightsRU({ items: [{ rackUnitTop: 10, heightRU: 4 }] })).toEqual([14, 10]);
});

it('cuts a device that is taller than a page', () => {
  expect(listHeightsRU({ items: [{ rackUnitTop: 24, heightRU: 20 }] })).toEqual([16, 8]);
});

it('shortens a section until its captions fit', () => {
  expect(listHeightsRU({ canFitCaptions: ({ heightRU }) => heightRU <= 10 })).toEqual([10, 10, 4]);
});
