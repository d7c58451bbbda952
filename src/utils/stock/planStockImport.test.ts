import { createLocalization } from '../../../dev/factories/localization';
import { createStockItem } from '../../../dev/factories/records';
import { indexById } from '../collections/indexById';
import { createCsvFile } from '../csv/createCsvFile';
import { listStockCableTypes } from './listStockCableTypes';
import { createStockTable } from './listStockSections';
import { parseStockFile } from './parseStockFile';
import { planStockImport } from './planStockImport';
import { getStockKey } from './stockChanges';

function planNames(names, { chosenTypeIds = new Map(), stockItems = [] } = {}) {
  const entries = names.map((name) => ({ name, lengthM: 2, quantity: 3 }));
  return planStockImport(entries, chosenTypeIds, indexById(stockItems));
}

it.each([
  ['bnc', 'bnc'],
  ['BNC-Kabel', 'bnc'],
  ['ＢＮＣ', 'bnc'],
  ['BNC 50 Ohm', 'bnc-50'],
  ['Mikrofonkabel', 'xlr'],
  ['Cat 6', 'ethernet'],
])('matches %s to %s', (name, cableTypeId) => {
  expect(planNames([name]).rows).toMatchObject([{ cableTypeId }]);
});

it('adds up repeated rows', () => {
  expect(planNames(['BNC', 'SDI', 'BNC']).rows).toMatchObject([{ quantity: 9 }]);
});

it('leaves a name that fits several types to the user', () => {
  expect(planNames(['Netzkabel'])).toMatchObject({
    rows: [],
    unmatchedNames: [{ name: 'Netzkabel', quantity: 3 }],
  });
});

it('imports an unmatched name as the chosen type', () => {
  const [{ id }] = planNames(['Blue drum']).unmatchedNames;

  const { rows } = planNames(['Blue drum'], { chosenTypeIds: new Map([[id, 'xlr']]) });

  expect(rows).toMatchObject([{ cableTypeId: 'xlr' }]);
});

it('reports the quantity that is already in stock', () => {
  const stockItems = [createStockItem({ lengthM: 2, quantity: 5 })];

  expect(planNames(['BNC'], { stockItems }).rows).toMatchObject([{ ownedQuantity: 5 }]);
});

it.each([
  ['en', 'ft'],
  ['de', 'm'],
])('reads back an export of every cable type in %s and %s', (language, lengthUnit) => {
  const fields = listStockCableTypes(new Map()).map(({ id }) => ({
    cableTypeId: id,
    lengthM: 0.5,
    quantity: 2,
  }));
  const table = createStockTable(
    indexById(fields.map(createStockItem)),
    createLocalization(language, lengthUnit),
  );
  const { bytes } = createCsvFile('Stock', table, language);

  const { entries } = parseStockFile(bytes, createLocalization()).value;
  const { rows } = planStockImport(entries, new Map(), new Map());

  expect(rows.map(getStockKey).sort()).toEqual(fields.map(getStockKey).sort());
});
