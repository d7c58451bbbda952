import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStockItem } from '../../../dev/factories/records';
import { pressControl, renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { updatePreferences } from '../../store/core/preferences';
import { addToStock, deleteStockItem } from '../../store/stock/stockCommands';
import { StockScreen } from './StockScreen';

async function renderStock(stockItems, services) {
  const store = await createTestStore({ stockItems }, services);
  await renderWithProviders(<StockScreen />, store);
  return store;
}

function listQuantities(store) {
  return Array.from(store.getState().tables.stockItem.values(), ({ quantity }) => quantity);
}

it('explains an empty stock', async () => {
  await renderStock([]);

  expect(screen.getByText('No stock yet – everything will be listed as missing')).toBeOnTheScreen();
});

it('keeps the exact length when only the quantity is edited in feet', async () => {
  const store = await createTestStore({ stockItems: [createStockItem({ lengthM: 1.25 })] });
  updatePreferences(store, { lengthUnit: 'ft' });
  await renderWithProviders(<StockScreen />, store);

  await pressControl(/^BNC 4.1 ft/);
  await fireEvent.changeText(screen.getByLabelText('Quantity'), '8');
  await pressControl('Save');

  expect([...store.getState().tables.stockItem.values()]).toMatchObject([
    { lengthM: 1.25, quantity: 8 },
  ]);
});

describe('a stock row', () => {
  const item = createStockItem({ lengthM: 2, quantity: 4 });

  async function typeIntoField(label, text) {
    const store = await renderStock([item]);
    await pressControl('BNC 2 m');
    await fireEvent.changeText(screen.getByLabelText(label), text);
    return store;
  }

  it('counts up with its stepper', async () => {
    const store = await renderStock([item]);

    await pressControl('Increase BNC 2 m');

    expect(listQuantities(store)).toEqual([5]);
  });

  it('takes a new length', async () => {
    await typeIntoField('Length', '25 ft');

    await pressControl('Save');

    expect(screen.getByLabelText('BNC 7.62 m, Counts as 5 m')).toBeOnTheScreen();
  });

  it('refuses a fractional quantity', async () => {
    await typeIntoField('Quantity', '1.5');

    await pressControl('Save');

    expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await typeIntoField('Quantity', '9');

    await pressControl('Close');

    expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
  });

  it('is saved although another device has deleted it during the edit', async () => {
    const store = await typeIntoField('Quantity', '8');
    await act(() => deleteStockItem(store, item.id));

    await pressControl('Save');

    expect(listQuantities(store)).toEqual([8]);
  });

  it('returns when its deletion is undone', async () => {
    const store = await renderStock([item]);
    await pressControl('BNC 2 m');
    await pressControl('Delete');
    expect(listQuantities(store)).toEqual([]);

    await pressControl('Undo');

    expect(listQuantities(store)).toEqual([4]);
  });
});

describe('an import', () => {
  async function previewFile() {
    const bytes = new Uint8Array(Buffer.from('Type,Length,Quantity\nBNC,2,6\nHDMI,2,many'));
    const pickFile = async () => ({ status: 'picked', fileName: 'stock.csv', bytes });
    const store = await renderStock([], { files: { pickFile } });
    await pressControl('Import CSV');
    await screen.findByLabelText('Import 6 cables');
    await act(() => addToStock(store, [{ cableTypeId: 'bnc', lengthM: 2, quantity: 4 }]));
    return store;
  }

  it('writes nothing during its preview', async () => {
    expect(listQuantities(await previewFile())).toEqual([4]);
  });

  it('lists an unreadable row with its line and cause', async () => {
    await previewFile();

    expect(screen.getByText('Line 3: HDMI · 2 · many')).toBeOnTheScreen();
    expect(screen.getByText('Quantity: Enter a number.')).toBeOnTheScreen();
  });

  it.each([
    ['Replace quantity', 6],
    ['Add to quantity', 10],
  ])('with "%s" leaves %i cables', async (mode, expectedQuantity) => {
    const store = await previewFile();

    await pressControl(mode);
    await pressControl('Import 6 cables');

    expect(listQuantities(store)).toEqual([expectedQuantity]);
  });
});
