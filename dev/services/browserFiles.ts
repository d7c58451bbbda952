import type { FileService, PickFileResult, SharedFile } from '../../src/types/services';

async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Resolves with undefined when the user cancels. `accept` is the file input's attribute. */
export function openFileDialog(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function readBrowserFile(file: File, maxSizeBytes: number): Promise<PickFileResult> {
  if (file.size > maxSizeBytes) return { status: 'tooLarge', fileName: file.name };
  return { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

async function pickFile({ maxSizeBytes }: { maxSizeBytes: number }): Promise<PickFileResult> {
  const file = await openFileDialog();
  return file ? readBrowserFile(file, maxSizeBytes) : { status: 'cancelled' };
}

/** The dev server serves `assets/fonts` at its root. */
async function readFont(fileName: string): Promise<Uint8Array> {
  const response = await fetch(`/${fileName}`, { headers: { Accept: 'font/ttf' } });
  if (!response.ok) throw new Error(`Font ${fileName} returned HTTP status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const browserFiles: FileService = { shareFile, pickFile, readFont };
