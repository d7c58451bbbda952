import { getButton, pickOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { exportCsv } from './support/lists';

async function launchStock(page) {
  await launchApp(page);
  await page.getByRole('tab', { name: 'Stock' }).tap();
}

/** Returns the stock as the lines of its CSV export, without the header. */
async function readStock(page) {
  await getButton(page, 'Import and export').tap();
  return (await exportCsv(page)).text.split('\r\n').slice(1, -1);
}

async function pickFile(page, buffer) {
  await getButton(page, 'Import and export').tap();
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Import CSV' }).tap();
  await (await pendingChooser).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer });
}

test('adds cables of a chosen type', async ({ page }) => {
  await launchStock(page);

  await getButton(page, 'Add cables').tap();
  await getButton(page, 'Cable type, BNC').tap();
  await pickOption(page, 'XLR');
  await page.getByRole('textbox', { name: 'Length' }).fill('7,5');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('6');
  await getButton(page, 'Save').tap();

  expect(await readStock(page)).toEqual(['XLR,7.5,6']);
});

test('imports a German Excel file, with a chosen type for an unknown name', async ({ page }) => {
  const lines = [
    'Kabellager Süd;;',
    ';;',
    'ANZAHL;Kabeltyp;Länge',
    'Video;;',
    '3;BNC;7,5m',
    '2;bnc;7,5 m',
    // Windows-1252 quotation marks, which the `TextDecoder` of Node 20 misreads in a unit test.
    '4;\x84Bühnenkabel\x93;25 ft',
    'viele;HDMI;2',
  ];
  await launchStock(page);
  await pickFile(page, Buffer.from(lines.join('\r\n'), 'latin1'));

  await getButton(page, /^„Bühnenkabel“/).tap();
  await page.getByRole('radio', { name: 'XLR', exact: true }).tap();
  await getButton(page, 'Import 9 cables').tap();

  expect(await readStock(page)).toEqual(['BNC,7.5,5', 'XLR,7.62,4']);
});
