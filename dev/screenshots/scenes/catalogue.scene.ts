import { launchApp } from '../../../e2e/support/launchApp';
import { test } from '../fixtures';

test('catalogue', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  await app.tapControl('tab', 'catalogue.title');
  await app.captureScreen('catalogue');
  await app.tapButtons('catalogue.facets.categories');
  await app.captureAndCloseSheet('catalogue-filter');
  await app.fillSearch('Zeppelin');
  await app.captureScreen('catalogue-no-results');

  await app.fillSearch('HyperDeck Studio 4K Pro');
  await app.getControl('button', 'HyperDeck Studio 4K Pro').tap();
  await app.captureScreen('catalogue-detail');
  await app.tapButtons('catalogue.addToSetup');
  await app.captureScreen('catalogue-add-to-setup');
});
