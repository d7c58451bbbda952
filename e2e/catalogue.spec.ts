import { getButton, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

function searchDevices(page, text) {
  return page.getByRole('searchbox', { name: 'Search devices' }).fill(text);
}

async function openVideohub(page) {
  await searchDevices(page, 'video hub 40x40');
  await tapButtons(page, /^Videohub 40x40 12G/);
}

test.describe('in the Catalogue tab', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { content: {} });
    await page.getByRole('tab', { name: 'Catalogue' }).tap();
  });

  test('the maker filter lists only that maker', async ({ page }) => {
    await tapButtons(page, 'Maker');
    await page.getByRole('dialog').getByRole('searchbox').fill('neum');
    await page.getByRole('checkbox', { name: /^Neumann/ }).tap();
    await tapButtons(page, 'Done');

    await expect(getButton(page, /, Neumann · /).first()).toBeVisible();
    await expect(getButton(page, /, (?!Neumann)[^,]+ · /)).toHaveCount(0);
  });

  test('a socket row highlights its socket on the panel', async ({ page }) => {
    await openVideohub(page);

    await page.getByRole('radio', { name: /^AC IN 1,/ }).tap();

    await expect(page.getByTestId('socket-highlight')).toBeInViewport();
  });

  test('a pinch zooms until socket labels are legible', async ({ page, touch }) => {
    await openVideohub(page);
    const panels = page.getByRole('img', { name: /^Panels of/ });
    await expect(panels).not.toContainText('IN');

    await touch.pinch(panels, 40, 300);

    await expect(panels).toContainText('IN');
  });

  test('"Add to setup" can create the setup', async ({ page }) => {
    await openVideohub(page);

    await tapButtons(page, 'Add to setup', 'New setup');
    await page.getByRole('textbox', { name: 'Name' }).fill('Flypack');
    await tapButtons(page, 'Create');

    await expect(page.getByRole('heading', { name: 'Flypack' })).toBeVisible();
    await expect(page.getByText('Router 1')).toBeVisible();
  });

  test('the wide layout shows the detail beside the list', async ({ page }) => {
    await page.setViewportSize({ width: 1180, height: 820 });

    await openVideohub(page);

    await expect(page.getByRole('heading', { name: 'Videohub 40x40 12G' })).toBeVisible();
    await expect(page.getByRole('searchbox', { name: 'Search devices' })).toBeVisible();
  });
});

test.describe('in the picker', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { content: {}, preferences: { recentDeviceIds: ['shure-sm58'] } });
    await tapButtons(page, /^Studio A/, 'Add devices');
  });

  test('several devices are added with their quantities', async ({ page }) => {
    await tapButtons(page, 'Select SM58', 'Increase SM58');
    await searchDevices(page, 'videohub 40x40');
    await tapButtons(page, 'Select Videohub 40x40 12G', 'Add 3 devices', 'Back');

    await expect(getButton(page, /^Studio A, 3 devices/)).toBeVisible();
  });
});
