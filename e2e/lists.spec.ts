import { createFlypackContent } from '../dev/factories/flypack';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { exportCsv, listCableNumbers, openList } from './support/lists';

test('acceptance 8: three BNC 2 m needed and one in stock leaves two missing', async ({ page }) => {
  await launchApp(page, { content: createFlypackContent() });
  await page.getByRole('tab', { name: 'Stock' }).tap();
  await getButton(page, 'Add cables').tap();
  await page.getByRole('textbox', { name: 'Length' }).fill('2');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1');
  await getButton(page, 'Save').tap();

  await page.getByRole('tab', { name: 'Setups' }).tap();
  await openList(page, 'Packing list');

  await expect(getButton(page, 'BNC 2 m, need 3, own 1')).toBeVisible();
  await expect(page.getByText('Missing: 2 × BNC 2 m')).toBeVisible();
});

test('a search in the patch list keeps the cables of one device', async ({ page }) => {
  await launchApp(page, { content: createFlypackContent() });
  await openList(page, 'Patch list');

  await page.getByRole('searchbox', { name: 'Search cables' }).pressSequentially('camera');

  await expect.poll(() => listCableNumbers(page)).toEqual(['V001']);
});

test('a German CSV file has semicolons and a byte order mark', async ({ page }) => {
  await launchApp(page, { content: createFlypackContent(), preferences: { language: 'de' } });
  await openList(page, 'Kabelbedarf');

  expect(await exportCsv(page, 'CSV exportieren')).toEqual({
    fileName: 'Studio A - Kabelbedarf.csv',
    text: '\uFEFFKabeltyp;Länge (m);Anzahl\r\nBNC;2;3\r\nBNC;50;1\r\n',
  });
});
