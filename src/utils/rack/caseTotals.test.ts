import { createGraph, type SetupContent } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createMountedInstance, createRackContent } from '../../../dev/factories/rack';
import { createInstance, createRackCase, createRackItem } from '../../../dev/factories/records';
import { calculateCaseTotals } from './caseTotals';
import { describeMissingFigures, describeTotals } from './describeTotals';

const rackCase = createRackCase({ id: 'case' });
const localization = createLocalization();

function calculateTotals(content: SetupContent) {
  return calculateCaseTotals(createGraph(createRackContent(content)), rackCase);
}

const mixedTotals = calculateTotals({
  rackItems: [createRackItem('case', { id: 'shelf' })],
  instances: [
    createMountedInstance('router', 'one-unit', 12),
    createMountedInstance('mixer', 'two-unit', 8),
    createInstance('converter', 'desktop', { shelfId: 'shelf' }),
  ],
});
const recorderTotals = calculateTotals({
  instances: [0, 1].map((columnIndex) =>
    createMountedInstance(`recorder ${columnIndex}`, 'half-width', 5, { columnIndex }),
  ),
});

it('sums the devices on the rails and on shelves', () => {
  expect(describeTotals(rackCase, mixedTotals, localization)).toBe('4 of 12 U · 9.5 kg · 45 W');
});

it('writes German totals with a decimal comma', () => {
  expect(describeTotals(rackCase, mixedTotals, createLocalization('de'))).toBe(
    '4 von 12 HE · 9,5 kg · 45 W',
  );
});

it('states how many devices have no figure', () => {
  expect(describeMissingFigures(mixedTotals, localization)).toBe('No power figure for 1 device');
});

it('counts a shared unit once', () => {
  expect(recorderTotals.usedUnitCount).toBe(1);
});

it('shows no sum when no device has a figure', () => {
  expect(describeTotals(rackCase, recorderTotals, localization)).toBe('1 of 12 U');
});
