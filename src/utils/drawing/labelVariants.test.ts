import { listLabelVariants } from './labelVariants';

test('shortens a label to its channel when the number has a CH prefix', () => {
  expect(listLabelVariants('MIC / LINE INPUTS CH3').at(-1)).toEqual(['CH3']);
});
