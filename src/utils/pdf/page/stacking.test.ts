import { chunkByHeight, spreadBlocks } from './stacking';

function spreadTopsMm(topsMm) {
  const blocks = topsMm.map((yMm) => ({ yMm, heightMm: 10 }));
  return spreadBlocks(blocks, 0, 100).map(({ yMm }) => yMm);
}

it('moves an overlapping block down', () => {
  expect(spreadTopsMm([20, 25, 60])).toEqual([20, 30, 60]);
});

it('moves blocks up from the lower limit', () => {
  expect(spreadTopsMm([90, 90])).toEqual([80, 90]);
});

it('gives a block above the maximum height a chunk of its own', () => {
  const blocks = [4, 6, 30, 5].map((heightMm) => ({ heightMm }));

  expect(chunkByHeight(blocks, 10).map((chunk) => chunk.length)).toEqual([2, 1, 1]);
});
