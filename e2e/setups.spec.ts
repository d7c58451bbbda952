import { createCable, createInstance } from '../dev/factories/records';
import { getButton, pickOption, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp, restartApp } from './support/launchApp';

const content = {
  instances: [createInstance('panel', 'generic-bnc-patch-panel-24')],
  cables: [createCable('panel/front-1', 'panel/front-2')],
};

async function submitName(page, name) {
  const field = page.getByRole('textbox', { name: 'Name', exact: true });
  await field.fill(name);
  await field.press('Enter');
}

test('acceptance 1: a new setup gets a card and opens with an empty canvas', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByText('Create your first setup')).toBeVisible();

  await tapButtons(page, 'New');
  await page.getByRole('textbox', { name: 'Name' }).fill('Studio A');
  await tapButtons(page, 'Create');

  await expect(page.getByRole('heading', { name: 'Studio A' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Wiring', selected: true })).toBeVisible();
  await expect(page.getByText('Add your first devices')).toBeVisible();
  await tapButtons(page, 'Back');
  await expect(getButton(page, /^Studio A, 0 devices/)).toBeVisible();
});

for (const [length, expectedMessage] of [
  [0, 'Enter a name.'],
  [81, 'Use 80 characters at most.'],
]) {
  test(`a name of ${length} characters gets a message at the field`, async ({ page }) => {
    await launchApp(page);

    await tapButtons(page, 'New');
    await submitName(page, 'a'.repeat(length));

    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(expectedMessage);
  });
}

test('setup details survive a restart', async ({ page }) => {
  await launchApp(page);
  await tapButtons(page, 'New');
  await submitName(page, 'Studio A');
  await tapButtons(page, 'Setup menu', 'Setup details', /^SDI rate/);
  await pickOption(page, '3G-SDI');
  await page.getByRole('textbox', { name: 'Author' }).fill('Jörg');
  await tapButtons(page, 'Back');

  await restartApp(page);

  await tapButtons(page, /^Studio A/, 'Setup menu', 'Setup details');
  await expect(page.getByRole('textbox', { name: 'Author' })).toHaveValue('Jörg');
  await expect(getButton(page, 'SDI rate, 3G-SDI')).toBeVisible();
});

test.describe('with a stored setup', () => {
  test.beforeEach(({ page }) => launchApp(page, { content }));

  test('renaming updates the card', async ({ page }) => {
    await tapButtons(page, 'Actions for Studio A', 'Rename');
    await submitName(page, 'Bühne "Süd"');

    await expect(getButton(page, /^Bühne "Süd", 1 device/)).toBeVisible();
  });

  test('a confirmed deletion removes the card', async ({ page }) => {
    await tapButtons(page, 'Actions for Studio A', 'Delete');
    await tapButtons(page.getByRole('dialog', { name: 'Delete this setup?' }), 'Delete');

    await expect(page.getByText('Create your first setup')).toBeVisible();
  });

  test('a downward swipe closes the inspector', async ({ page, touch }) => {
    await tapButtons(page, /^Studio A/, 'Setup menu', 'Setup details');
    const inspector = page.getByRole('complementary');
    await inspector.tap({ trial: true });
    const { y, width } = await inspector.boundingBox();

    await touch.pan({ x: width / 2, y: y + 12 }, { x: width / 2, y: y + 200 });

    await expect(inspector).toBeHidden();
  });

  test('the inspector keeps typed text when the layout becomes wide', async ({ page }) => {
    await tapButtons(page, /^Studio A/, 'Setup menu', 'Setup details');
    const field = page.getByRole('textbox', { name: 'Name' });
    await field.fill('a'.repeat(81));

    await page.setViewportSize({ width: 1180, height: 820 });

    await expect(page.getByRole('complementary')).toHaveCSS('width', '340px');
    await expect(field).toHaveValue('a'.repeat(81));
  });
});
