import { createStockItem } from '../dev/factories/records';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { exportCsv } from './support/lists';

const OWNED_ITEMS = [createStockItem({ cableTypeId: 'bnc', lengthM: 2, quantity: 4 })];
const EMPTY_TEXT = 'No stock yet – everything will be listed as missing';

async function launchStock(page, stockItems = []) {
  await launchApp(page, { content: { stockItems } });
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
  await page.getByRole('radio', { name: 'XLR', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Length' }).fill('7,5');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('6');
  await getButton(page, 'Save').tap();

  expect(await readStock(page)).toEqual(['XLR,7.5,6']);
});

test.describe('a stock row', () => {
  test.beforeEach(({ page }) => launchStock(page, OWNED_ITEMS));

  test('counts up with its stepper', async ({ page }) => {
    await getButton(page, 'Increase BNC 2 m').tap();

    expect(await readStock(page)).toEqual(['BNC,2,5']);
  });

  test('takes a new length', async ({ page }) => {
    await getButton(page, 'BNC 2 m').tap();
    await page.getByRole('textbox', { name: 'Length' }).fill('25 ft');
    await getButton(page, 'Save').tap();

    await expect(getButton(page, 'BNC 7.62 m, Counts as 5 m')).toBeVisible();
  });

  test('refuses a fractional quantity', async ({ page }) => {
    await getButton(page, 'BNC 2 m').tap();
    await page.getByRole('textbox', { name: 'Quantity' }).fill('1.5');
    await getButton(page, 'Save').tap();

    await expect(page.getByRole('alert')).toHaveText('Enter a whole number.');
  });

  test('asks before discarding an edit', async ({ page }) => {
    await getButton(page, 'BNC 2 m').tap();
    await page.getByRole('textbox', { name: 'Quantity' }).fill('9');
    await getButton(page, 'Close').tap();
    await getButton(page, 'Keep editing').tap();

    await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('9');
  });

  test('returns when its deletion is undone', async ({ page }) => {
    await getButton(page, 'BNC 2 m').tap();
    await getButton(page, 'Delete').tap();
    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

    await getButton(page, 'Undo').tap();

    expect(await readStock(page)).toEqual(['BNC,2,4']);
  });
});

test.describe('importing a German Excel file', () => {
  const lines = [
    'Kabellager Süd;;',
    ';;',
    'ANZAHL;Kabeltyp;Länge',
    'Video;;',
    '3;BNC;7,5m',
    '2;bnc;7,5 m',
    '4;Bühnenkabel;25 ft',
    'viele;HDMI;2',
  ];

  test.beforeEach(async ({ page }) => {
    await launchStock(page);
    await pickFile(page, Buffer.from(lines.join('\r\n'), 'latin1'));
  });

  test('imports matched rows and a name whose type was chosen', async ({ page }) => {
    await getButton(page, /^Bühnenkabel/).tap();
    await page.getByRole('radio', { name: 'XLR', exact: true }).tap();
    await getButton(page, 'Import 9 cables').tap();

    expect(await readStock(page)).toEqual(['BNC,7.5,5', 'XLR,7.62,4']);
  });

  test('lists an unreadable row with its line and cause', async ({ page }) => {
    await expect(page.getByText('Line 8: viele · HDMI · 2')).toBeVisible();
    await expect(page.getByText('Quantity: Enter a number.')).toBeVisible();
  });

  test('writes nothing when the preview is closed', async ({ page }) => {
    await expect(getButton(page, 'Import 5 cables')).toBeVisible();

    await getButton(page, 'Close').tap();

    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  });
});

for (const [mode, expectedLine] of [
  ['Replace quantity', 'BNC,2,6'],
  ['Add to quantity', 'BNC,2,10'],
]) {
  test(`an import with "${mode}" changes the cables in stock`, async ({ page }) => {
    await launchStock(page, OWNED_ITEMS);
    await pickFile(page, Buffer.from('Type,Length,Quantity\nBNC,2,6'));

    await page.getByRole('radio', { name: mode }).tap();
    await getButton(page, 'Import 6 cables').tap();

    expect(await readStock(page)).toEqual([expectedLine]);
  });
}

test('refuses a file over 5 MB', async ({ page }) => {
  await launchStock(page);

  await pickFile(page, Buffer.alloc(5_000_001, 'x'));

  await expect(page.getByRole('alert')).toContainText('The file is larger than 5 MB.');
});
