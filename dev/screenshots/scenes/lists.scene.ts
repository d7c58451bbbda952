import type { Route } from '@playwright/test';

import { test } from '../fixtures';

test('lists, on-site mode and PDF export', async ({ page, app, content }) => {
  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.lists');
  for (const kind of ['requirements', 'packing', 'devices', 'patch'] as const) {
    await app.tapButtons(`lists.${kind}.title`);
    await app.captureScreen(`lists-${kind}`);
  }
  await app.fillSearch('Zeppelin');
  await app.captureScreen('lists-no-results');
  await app.fillSearch('V00');

  await app.tapButtons('install.onSite');
  await app.tapControl('checkbox', 'install.checkbox', { cableNumber: 'V001' });
  await app.captureScreen('lists-on-site');
  await page.getByRole('button', { name: /^V002/ }).first().tap();
  await app.captureAndCloseSheet('lists-on-site-cable');

  await app.tapButtons('workspace.menu', 'pdf.export');
  await app.captureScreen('lists-pdf');
  // The export waits for its fonts, and fails without them.
  const pendingFontRoute = new Promise<Route>((resolve) => void page.route('**/*.ttf', resolve));
  await app.tapButtons('pdf.create');
  await app.captureScreen('lists-pdf-progress');
  await (await pendingFontRoute).abort();
  await app.captureScreen('lists-pdf-failed');
});

test('list order and requirement sheet', async ({ page, app, content }) => {
  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.lists');
  await app.tapButtons('lists.patch.title', 'lists.patch.orders.number');
  await app.captureAndCloseSheet('lists-order');
  await app.tapButtons('lists.requirements.title');
  await page
    .getByRole('button', { name: /^\d+ × / })
    .first()
    .tap();
  await app.captureScreen('lists-requirement');
});
