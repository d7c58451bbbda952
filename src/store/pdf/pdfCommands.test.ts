import { createFlypackContent } from '../../../dev/factories/flypack';
import { readPrintedPages } from '../../../dev/factories/pdf';
import { createTestStore } from '../../../dev/factories/store';
import { generatePdf, setPaperSize } from './pdfCommands';

function generatePatchList(store, options = {}) {
  const { signal } = new AbortController();
  return generatePdf(store, {
    documentKinds: ['patch'],
    signal,
    onProgress: jest.fn(),
    ...options,
  });
}

it('prints on the paper size that was chosen for the setup', async () => {
  const store = await createTestStore();

  setPaperSize(store, 'A3');

  const [page] = await readPrintedPages((await generatePatchList(store)).bytes);
  expect(page.size).toEqual([842, 1191]);
});

it('does not make the paper size an undo step', async () => {
  const store = await createTestStore();

  setPaperSize(store, 'A3');

  expect(store.getState().undoStack).toEqual([]);
});

it('names the file after the setup and its only document', async () => {
  const store = await createTestStore({ setup: { name: 'Hall 1' } });

  expect((await generatePatchList(store)).fileName).toBe('Hall 1 - Patch list.pdf');
});

it('keeps path separators out of the file name', async () => {
  const store = await createTestStore({ setup: { name: 'Hall 1/2' } });

  expect((await generatePatchList(store)).fileName).not.toContain('/');
});

it('stops at the first progress report after it is aborted', async () => {
  const store = await createTestStore(createFlypackContent());
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = generatePatchList(store, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});
