import { createCable } from '../../../dev/factories/records';
import { getNextCableNumber } from './cableNumbers';

it.each([
  ['starts at 001', [], 'V001'],
  ['counts each family separately', ['A001', 'A002'], 'V001'],
  ['leaves a gap unused', ['V001', 'V005'], 'V006'],
  ['ignores numbers in another scheme', ['VTR-9', 'V12b'], 'V001'],
  ['continues past 999', ['V999'], 'V1000'],
])('%s', (_name, cableNumbers, expectedNumber) => {
  const cables = cableNumbers.map((cableNumber) => createCable('a/out', 'b/in', { cableNumber }));

  expect(getNextCableNumber(cables, 'video')).toBe(expectedNumber);
});
