import type { Page } from '@playwright/test';

import { createFlypackContent } from '../dev/factories/flypack';
import { createRackCase, createStockItem } from '../dev/factories/records';
import { createStudioInstances } from '../dev/factories/studio';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { RackPage } from './support/RackPage';
import { WiringPage } from './support/WiringPage';

test.use({ reducedMotion: 'reduce' });

/** Returns the markup of each focusable element that lacks a control role or a label. */
function listUnlabelledControls(page: Page) {
  return page.locator('[tabindex="0"], button, a, input, textarea').evaluateAll((elements) => {
    const roleSelector =
      'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
    return elements
      .filter((element) => !element.closest('[aria-hidden=true]') && element.clientHeight > 0)
      .filter((element) => !element.matches(roleSelector) || !element.ariaLabel?.trim())
      .map((element) => element.outerHTML.slice(0, 300));
  });
}

test('every control of the main screens has a role and a label', async ({ page }) => {
  await launchApp(page, { content: createFlypackContent({ stockItems: [createStockItem()] }) });

  // Each step activates a control, and waits for a button of the screen that it opens.
  for (const [role, name, expectedButtonName] of [
    ['tab', 'Catalogue', 'Maker'],
    ['tab', 'Stock', /^Increase/],
    ['tab', 'Settings', 'Sync now'],
    ['tab', 'Setups', 'Actions for Studio A'],
    ['button', /^Studio A/, 'Fit to screen'],
    ['button', 'Router, Rear', 'Delete device'],
    ['tab', 'Rack', 'Flip case'],
    ['button', /^Edit Video case/, 'Delete case'],
    ['tab', 'Signal path', 'Collapse Router'],
    ['tab', 'Live', 'Connect'],
    ['tab', 'Lists', /^V001/],
    ['button', /^V001/, 'Delete cable'],
    ['button', 'Export PDF', 'Create PDF'],
  ]) {
    await page.getByRole(role, { name, exact: true }).press('Enter');
    await getButton(page, expectedButtonName).waitFor();
    expect.soft(await listUnlabelledControls(page), String(name)).toEqual([]);
  }
});

test('a cable is connected by activating labelled controls alone', async ({ page }) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });

  await wiring.getPanel('Camera', 'left').press('Enter');
  await getButton(page, /^Sockets/).press('Enter');
  await page.getByRole('radio', { name: /^SDI OUT,/ }).press('Enter');
  await getButton(page, 'Connect to…').press('Enter');
  await getButton(page, 'Router · SDI IN 1').press('Enter');

  await expect(page.getByRole('heading', { name: 'V001' })).toBeVisible();
});

test('a device is racked by activating labelled controls alone', async ({ page }) => {
  const content = { instances: createStudioInstances(), rackCases: [createRackCase()] };
  const rack = await RackPage.openSetup(page, content);

  await rack.getTrayCard('Router').press('Enter');
  await rack.getSlot('U 10').press('Enter');

  await expect(rack.getItem('Router, U 10')).toBeVisible();
});
