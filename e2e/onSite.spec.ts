import { createFlypackContent } from '../dev/factories/flypack';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { openList } from './support/lists';

function getCheckbox(page, cableNumber) {
  return page.getByRole('checkbox', { name: `${cableNumber} plugged in` }).first();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { content: createFlypackContent() });
  await openList(page, 'Patch list');
  await getButton(page, 'On site').tap();
});

test('ticking a cable off advances the progress of its cases only', async ({ page }) => {
  await getCheckbox(page, 'V001').tap();

  await expect(page.getByRole('progressbar', { name: 'Video case' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
  await expect(page.getByRole('progressbar', { name: 'Gallery case' })).toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test('a row opens both panels with their sockets marked', async ({ page }) => {
  await getButton(page, /^V001/).first().tap();

  for (const name of [/Camera · .*OUT.* marked/, /Router · .*IN 1 marked/]) {
    await expect(
      page.getByRole('img', { name }).getByTestId('socket-marker').last(),
    ).toBeInViewport();
  }
});

test('one tap for each cable completes the installation', async ({ page }) => {
  await getButton(page, 'Remaining').tap();
  await getButton(page, /^V001/).first().tap();

  for (const name of ['V001', 'V002', 'V003', 'V004']) {
    await page.getByRole('dialog', { name }).getByRole('button', { name: 'Plugged in' }).tap();
  }

  await expect(page.getByText('Every cable is plugged in')).toBeVisible();
});
