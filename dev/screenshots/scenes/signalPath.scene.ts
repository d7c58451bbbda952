import { test } from '../fixtures';

test('signal path', async ({ page, app, content }) => {
  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.signalPath');
  await app.captureScreen('signal-path');
  await page.getByRole('button', { name: /, V001/ }).tap();
  await app.captureAndCloseSheet('signal-path-hop');

  // The wide layout always shows the sources.
  const sourceButton = app.getControl('button', app.translate('signalPath.downstream.origin'));
  if (await sourceButton.isVisible()) {
    await sourceButton.tap();
    await app.captureScreen('signal-path-sources');
  }
});
