import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { generatePdf } from '../../store/pdf/pdfCommands';
import { ExportPdfSheet } from './ExportPdfSheet';

jest.mock('../../store/pdf/pdfCommands');

const FILE = { fileName: 'Studio A.pdf', mimeType: 'application/pdf', bytes: new Uint8Array() };

async function startExport() {
  const store = await createTestStore();
  const shareFile = jest.spyOn(store.services.files, 'shareFile');
  await renderInWorkspace(<ExportPdfSheet />, store);
  const { onDismiss } = screen.getByLabelText('Export PDF').props;
  await fireEvent.press(screen.getByRole('button', { name: 'Create PDF' }));
  return { shareFile, onDismiss };
}

it('opens the share sheet only after iOS has dismissed the modal', async () => {
  generatePdf.mockResolvedValue(FILE);
  const { shareFile, onDismiss } = await startExport();
  expect(shareFile).not.toHaveBeenCalled();

  await act(onDismiss);

  expect(shareFile).toHaveBeenCalledWith(FILE);
});

it('starts no export while no document is checked', async () => {
  await renderInWorkspace(<ExportPdfSheet />, await createTestStore());
  for (const checkbox of screen.getAllByRole('checkbox', { checked: true })) {
    await fireEvent.press(checkbox);
  }

  await fireEvent.press(screen.getByRole('button', { name: 'Choose a document', disabled: true }));

  expect(generatePdf).not.toHaveBeenCalled();
});

it('reports an export that fails', async () => {
  generatePdf.mockRejectedValue(new Error('Out of memory'));

  await startExport();

  expect(await screen.findByText('The PDF could not be created')).toBeTruthy();
});

it('aborts the export when the sheet closes', async () => {
  generatePdf.mockReturnValue(new Promise(() => undefined));
  await startExport();

  await screen.unmount();

  const [, { signal }] = generatePdf.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
