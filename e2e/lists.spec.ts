import { createFlypackContent } from '../dev/factories/flypack';
import { createInstance, createLocation, createStockItem } from '../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../dev/factories/studio';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { exportCsv, listCableNumbers, openList } from './support/lists';

async function launchList(page, listTitle, content) {
  await launchApp(page, { content: createFlypackContent(content) });
  await openList(page, listTitle);
}

test.describe('packing list', () => {
  const stockItems = [
    createStockItem({ lengthM: 2, quantity: 1 }),
    createStockItem({ lengthM: 50, quantity: 2 }),
  ];

  test('acceptance 8: three BNC 2 m needed and one in stock leaves two missing', async ({
    page,
  }) => {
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

  test('"Add to stock" clears the missing row', async ({ page }) => {
    await launchList(page, 'Packing list', { stockItems });

    await getButton(page, 'Add to stock: 2 × BNC 2 m').tap();

    await expect(page.getByText('Nothing is missing')).toBeVisible();
  });

  test('a missing row names the spares that fit', async ({ page }) => {
    await launchList(page, 'Packing list', { stockItems });

    await expect(page.getByText('Spares that fit: 1 × 50 m')).toBeVisible();
  });
});

test.describe('patch list', () => {
  test.beforeEach(({ page }) => launchList(page, 'Patch list'));

  test('search keeps the cables of one device', async ({ page }) => {
    await page.getByRole('searchbox', { name: 'Search cables' }).pressSequentially('camera');

    await expect.poll(() => listCableNumbers(page)).toEqual(['V001']);
  });

  test('"Show all" clears a search without results', async ({ page }) => {
    await page.getByRole('searchbox', { name: 'Search cables' }).fill('projector');
    await getButton(page, 'Show all').tap();

    await expect.poll(() => listCableNumbers(page)).toEqual(['V001', 'V002', 'V003', 'V004']);
  });

  test('by device, input 2 precedes input 10', async ({ page }) => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await getButton(page, 'By number').tap();
    await page.getByRole('radio', { name: 'By device' }).tap();

    const listSubrouterCables = async () => (await listCableNumbers(page)).slice(-3);
    await expect.poll(listSubrouterCables).toEqual(['V004', 'V003', 'V002']);
  });

  test('a row opens its cable', async ({ page }) => {
    await getButton(page, /^V002/).tap();

    await expect(
      page.getByRole('complementary').getByRole('heading', { name: 'V002' }),
    ).toBeVisible();
  });
});

test('a requirement leads to its cables', async ({ page }) => {
  await launchList(page, 'Cable requirements');

  await getButton(page, '3 × BNC 2 m').tap();

  await expect.poll(() => listCableNumbers(page)).toEqual(['V002', 'V003', 'V004']);
});

test('a device row opens its device', async ({ page }) => {
  await launchList(page, 'Device list');

  await getButton(page, /^Router,/).tap();

  await expect(page.getByRole('complementary').getByRole('heading').first()).toHaveText('Router');
});

test('the note on unconfirmed lengths opens the location', async ({ page }) => {
  await launchList(page, 'Cable requirements', { locations: [createLocation({ name: 'Room' })] });
  await expect(page.getByText('1 length depends on unconfirmed distances (Room).')).toBeVisible();

  await getButton(page, 'Check').tap();

  await expect(page.getByRole('complementary').getByRole('heading').first()).toHaveText('Room');
});

test.describe('CSV export', () => {
  test('writes German with semicolons and a byte order mark', async ({ page }) => {
    await launchApp(page, { content: createFlypackContent(), preferences: { language: 'de' } });
    await openList(page, 'Kabelbedarf');

    expect(await exportCsv(page, 'CSV exportieren')).toEqual({
      fileName: 'Studio A - Kabelbedarf.csv',
      text: '\uFEFFKabeltyp;Länge (m);Anzahl\r\nBNC;2;3\r\nBNC;50;1\r\n',
    });
  });

  test('keeps a name that starts with = as text', async ({ page }) => {
    const instances = [createInstance('camera', STUDIO_DEVICE_IDS.camera12g, { name: '=Bühne' })];
    await launchList(page, 'Device list', { instances, cables: [] });

    expect((await exportCsv(page)).text).toContain(`\r\n"'=Bühne",Blackmagic Design,`);
  });
});
