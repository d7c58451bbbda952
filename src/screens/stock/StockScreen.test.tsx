import { fireEvent, screen } from '@testing-library/react-native';

import { createStockItem } from '../../../dev/factories/records';
import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createLoadedStore, createTestStore } from '../../../dev/factories/store';
import { updatePreferences } from '../../store/core/preferences';
import { StockScreen } from './StockScreen';

function pressControl(label) {
  return fireEvent.press(screen.getByLabelText(label));
}

it('explains an empty stock', async () => {
  await renderWithProviders(<StockScreen />, await createLoadedStore());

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

it('previews a picked file', async () => {
  const bytes = new Uint8Array(Buffer.from('\uFEFFTyp\tLänge\tAnzahl\nXLR\t25 ft\t3', 'utf16le'));
  const pickFile = async () => ({ status: 'picked', fileName: 'stock.txt', bytes });
  await renderWithProviders(<StockScreen />, await createLoadedStore({ files: { pickFile } }));

  await pressControl('Import CSV');

  expect(await screen.findByText('XLR 7.62 m')).toBeOnTheScreen();
});
