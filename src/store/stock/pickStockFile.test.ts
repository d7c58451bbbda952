import { createLocalization } from '../../../dev/factories/localization';
import { createLoadedStore } from '../../../dev/factories/store';
import { pickStockFile } from './pickStockFile';

async function pickWith(pickFile) {
  return pickStockFile(await createLoadedStore({ files: { pickFile } }), createLocalization());
}

it('resolves with undefined when the user cancels', async () => {
  expect(await pickWith(async () => ({ status: 'cancelled' }))).toBeUndefined();
});

it('reports a file that cannot be opened', async () => {
  const { result } = await pickWith(() => Promise.reject(new Error('Provider is offline')));

  expect(result.message).toMatch(/could not be opened/);
});

it('names the limit for a file that is too large', async () => {
  const { result } = await pickWith(async () => ({ status: 'tooLarge', fileName: 'stock.csv' }));

  expect(result.message).toContain('5 MB');
});
