import type { ReadFile, Unsubscribe } from '../../src/types/services';
import { readBrowserFile } from './browserFiles';

/** Dropping a file on the preview stands for opening it from Files or Mail. */
export function subscribeToDroppedFiles(listener: (readFile: ReadFile) => void): Unsubscribe {
  function handleDrop(event: DragEvent): void {
    const file = event.dataTransfer?.files[0];
    if (!file) return;
    event.preventDefault();
    listener(({ maxSizeBytes }) => readBrowserFile(file, maxSizeBytes));
  }
  const abortController = new AbortController();
  const { signal } = abortController;
  window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  window.addEventListener('drop', handleDrop, { signal });
  return () => abortController.abort();
}
