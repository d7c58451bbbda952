import { listLabelVariants } from './labelVariants';

test('shortens a label to its channel when the number has a CH prefix', () => {
  expect(listLabelVariants('MIC / LINE INPUTS CH3').at(-1)).toEqual(['CH3']);
});

it.each([
  ['SDI IN 3', '3'],
  ['Dante PRIMARY', 'PRIMARY'],
  ['HDMI OUTPUT', 'HDMI'],
])('shortens "%s" to "%s" where nothing longer fits', (label, expected) => {
  expect(listLabelVariants(label).at(-1)).toEqual([expected]);
});
