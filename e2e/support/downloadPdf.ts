import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

interface PdfPage {
  /** Width and height in whole millimetres. */
  sizeMm: [number, number];
  texts: { text: string; xMm: number }[];
  text: string;
}

const MM_PER_POINT = 25.4 / 72;

/** Taps `button`, and reads the file that the preview then downloads with PDF.js. */
export async function downloadPdf(button: Locator): Promise<PdfPage[]> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  const document = await getDocumentProxy(new Uint8Array(await readFile(await download.path())));

  async function readPage(pageNumber: number): Promise<PdfPage> {
    const page = await document.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: MM_PER_POINT });
    const { items } = await page.getTextContent();
    const texts = items.flatMap((item) =>
      'str' in item && item.str.trim()
        ? { text: item.str, xMm: item.transform[4] * MM_PER_POINT }
        : [],
    );
    return {
      sizeMm: [Math.round(width), Math.round(height)],
      texts,
      text: texts.map(({ text }) => text).join(' '),
    };
  }

  return Promise.all(Array.from({ length: document.numPages }, (_, index) => readPage(index + 1)));
}
