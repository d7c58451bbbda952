import { createCable } from '../../factories/records';
import { test } from '../fixtures';

test('signal path', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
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

test('broken hop, upstream path and highlight', async ({ page, app, content }) => {
  const studio = content.createStudio();
  const longCable = createCable('Router/sdi-out-1', 'Monitor/sdi-in-1', {
    cableNumber: 'V002',
    overrideLengthM: 400,
  });
  await app.openSetup({ ...studio, cables: [...studio.cables!, longCable] });
  await app.tapControl('tab', 'workspace.views.signalPath');
  await page.getByRole('button', { expanded: false }).last().tap();
  await app.captureScreen('signal-path-broken');
  await app.tapButtons('signalPath.upstream.question');
  await app.captureScreen('signal-path-upstream');
  await app.tapButtons('signalPath.showOnCanvas');
  await app.captureScreen('signal-path-highlight');
});
