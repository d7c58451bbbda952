import { expect, test } from './support/fixtures';

// The other tests load a bundle, which would hide a package that the dev server cannot serve.
test('the dev server starts the app', async ({ page }) => {
  test.slow();
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: { strictPort: false, watch: null },
  });
  try {
    await server.listen();

    await page.goto(server.resolvedUrls.local[0]);

    await expect(page.getByText('Create your first setup')).toBeVisible({ timeout: 60_000 });
  } finally {
    await page.close();
    await server.close();
  }
});
