import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

test('the preview keeps its database across a reload', async ({ page }) => {
  await launchApp(page, { content: { setup: { name: 'Studio B' } } });

  await page.reload();

  await expect(page.getByRole('button', { name: /^Studio B/ })).toBeVisible();
});

// The other tests load a bundle, which would hide a package that the dev server cannot serve.
test('the dev server starts the app', async ({ page }) => {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: { strictPort: false, watch: null },
  });
  try {
    await server.listen();

    await page.goto(server.resolvedUrls.local[0]);

    await expect(page.getByText('Create your first setup')).toBeVisible();
  } finally {
    await page.close();
    await server.close();
  }
});
