import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton } from './controls';

/** Opens one list of the setup "Studio A", from the Setups tab. */
export async function openList(page: Page, listTitle: string): Promise<void> {
  await getButton(page, /^Studio A/).tap();
  await page.getByRole('tab', { name: /^List/ }).tap();
  await getButton(page, listTitle).tap();
}

/** Returns the cable numbers from the top down. A virtualised list has another DOM order. */
export function listCableNumbers(page: Page): Promise<(string | null)[]> {
  return page
    .getByText(/^V\d{3}$/)
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
}

export async function exportCsv(
  page: Page,
  buttonName = 'Export CSV',
): Promise<{ fileName: string; text: string }> {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  const download = await pendingDownload;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
