import { createStockItem } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { addToStock, deleteStockItem, updateStockItem } from './stockCommands';

const FIELDS = { cableTypeId: 'bnc', lengthM: 2, quantity: 3 };

function createStockedStore(...items) {
  return createTestStore({ stockItems: items.map(createStockItem) });
}

function listStock(store) {
  return [...store.getState().tables.stockItem.values()];
}

it('adds to the item of the same type and length', async () => {
  const store = await createStockedStore({ quantity: 1 });

  addToStock(store, [FIELDS]);

  expect(listStock(store)).toMatchObject([{ quantity: 4 }]);
});

it('replaces the quantity of duplicate items with one item', async () => {
  const store = await createStockedStore({ quantity: 1 }, { quantity: 7 });

  addToStock(store, [FIELDS], 'replace');

  expect(listStock(store)).toMatchObject([{ quantity: 3 }]);
});

it('undoes an import', async () => {
  const store = await createStockedStore({ quantity: 1 });
  const undo = addToStock(store, [FIELDS, { ...FIELDS, lengthM: 5 }], 'replace');

  undo();

  expect(listStock(store)).toMatchObject([{ lengthM: 2, quantity: 1 }]);
});

it('merges an edited item into its equal', async () => {
  const store = await createStockedStore(
    { lengthM: 2, quantity: 1 },
    { id: 'edited', lengthM: 5, quantity: 2 },
  );

  updateStockItem(store, 'edited', { lengthM: 2 });

  expect(listStock(store)).toMatchObject([{ lengthM: 2, quantity: 3 }]);
});

it('does not restore a deleted item by editing it', async () => {
  const store = await createStockedStore({ id: 'deleted' });
  deleteStockItem(store, 'deleted');

  updateStockItem(store, 'deleted', FIELDS);

  expect(listStock(store)).toEqual([]);
});
