import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

test('the preview keeps its database across a reload', async ({ page }) => {
  await launchApp(page, { content: { setup: { name: 'Studio B' } } });

  await page.reload();

  await expect(page.getByRole('button', { name: /^Studio B/ })).toBeVisible();
});
