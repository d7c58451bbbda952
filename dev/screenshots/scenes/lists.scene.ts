import type { Route } from '@playwright/test';

import { createLocation } from '../../factories/records';
import { test } from '../fixtures';

test('lists, on-site mode and PDF export', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.lists');
  for (const kind of ['requirements', 'packing', 'devices', 'patch'] as const) {
    await app.tapButtons(`lists.${kind}.title`);
    await app.captureScreen(`lists-${kind}`);
  }
  await app.fillSearch('Zeppelin');
  await app.captureScreen('lists-no-results');
  await app.fillSearch('V00');

  await app.tapButtons('install.onSite');
  await page.getByRole('checkbox').first().tap();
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
  const checkedDocuments = page.getByRole('dialog').getByRole('checkbox', { checked: true });
  while ((await checkedDocuments.count()) > 0) await checkedDocuments.last().tap();
  await app.captureScreen('lists-pdf-no-documents');
});

test('list order and requirement sheet', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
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

test('packing and installing every cable', async ({ page, app, content }) => {
  const studio = content.createStudio();
  const locations = [createLocation({ name: content.getName('stage') })];
  await app.openSetup({ ...studio, locations, cables: studio.cables?.slice(0, 1) });
  await app.tapControl('tab', 'workspace.views.lists');
  await app.tapButtons('install.onSite');
  await app.tapControl('checkbox', 'install.checkbox', { cableNumber: 'V001' });
  await app.getControl('button', 'V001').tap();
  await app.captureAndCloseSheet('lists-on-site-installed');
  await app.tapButtons('install.remaining');
  await app.captureScreen('lists-on-site-complete');

  await app.tapButtons('lists.packing.title');
  await page.getByRole('button', { name: /^BNC/ }).tap();
  await app.captureAndCloseSheet('lists-packing-requirement');
  await app.scrollToButton('lists.packing.addToStock');
  await app.captureScreen('lists-packing-missing');
  await app.tapButtons('lists.packing.addToStock');
  await app.scrollToText('lists.packing.nothingMissing');
  await app.captureScreen('lists-packing-complete');
});

test('empty lists', async ({ app }) => {
  await app.openSetup({});
  await app.tapControl('tab', 'workspace.views.lists');
  for (const kind of ['requirements', 'packing', 'devices'] as const) {
    await app.tapButtons(`lists.${kind}.title`);
    await app.captureScreen(`lists-${kind}-empty`);
  }
});

test('failed CSV export', async ({ page, app, content }) => {
  await app.openSetup(content.createStudio());
  await app.tapControl('tab', 'workspace.views.lists');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await app.tapButtons('lists.exportCsv');
  await app.captureScreen('lists-csv-failed');
});
