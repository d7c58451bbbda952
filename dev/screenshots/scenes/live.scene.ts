import type { LinkStatus } from '../../../src/types/live';
import { createCable, createInstance } from '../../factories/records';
import { STUDIO_DEVICE_IDS } from '../../factories/studio';
import { FakeRouter } from '../../router/FakeRouter';
import { test } from '../fixtures';

let router: FakeRouter;

test.beforeEach(() => {
  router = new FakeRouter();
});
test.afterEach(() => router.stopServer());

test('live', async ({ page, app, content }) => {
  async function captureStatus(status: LinkStatus): Promise<void> {
    await app.waitForLinkStatus(status);
    await app.captureScreen(`live-${status}`);
  }

  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.live');
  await app.tapButtons('live.form.connect');
  await app.captureScreen('live-form');

  router.isSilent = true;
  await page.context().setOffline(true);
  await app.captureScreen('live-form-offline');
  await app.connectRouter(await router.startServer());
  await app.captureScreen('live-offline');
  await page.context().setOffline(false);
  await captureStatus('connecting');

  router.isSilent = false;
  router.setCrosspoint(2, 8);
  router.closeConnections();
  await captureStatus('live');
  await router.stopServer();
  await app.captureScreen('live-closed');
  await captureStatus('stale');
  await captureStatus('error');
});

test('router picker', async ({ app, content }) => {
  const studio = content.createStudio();
  const secondRouter = createInstance('Videohub', STUDIO_DEVICE_IDS.router, { canvasYMm: 700 });
  await app.openSetup({ ...studio, instances: [...studio.instances!, secondRouter] });
  await app.tapControl('tab', 'workspace.views.live');
  await app.getControl('button', content.getName('router')).tap();
  await app.captureScreen('live-routers');
});

test('warning sheet', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.live');
  for (let outputIndex = 0; outputIndex < 8; outputIndex++)
    router.setCrosspoint(outputIndex, 9 + (outputIndex % 2));
  await app.connectRouter(await router.startServer());
  const labelPattern = app.translate('live.warning.showAll', { count: 8 }).replace('8', '\\d+');
  await page.getByRole('button', { name: new RegExp(labelPattern) }).tap();
  await app.captureScreen('live-warnings');
});

test('unused outputs and planned routing', async ({ page, app, content }) => {
  await app.openSetup(content.createRackedSetup());
  await app.tapControl('tab', 'workspace.views.live');
  await app.connectRouter(await router.startServer());
  await app.tapControl('button', 'live.warning.unusedOutputs', { count: 11 });
  await app.captureScreen('live-unused-outputs');

  await app.tapButtons('live.planned.title', 'live.planned.save');
  await app.captureAndCloseSheet('live-planned-routing');
  await page.getByText(app.translate('live.planned.saved')).waitFor({ state: 'detached' });
  await app.scrollToText('live.table.asPlanned');
  router.setCrosspoint(0, 2);
  await app.captureScreen('live-difference');
});

test('router of another size', async ({ app, content }) => {
  await app.openSetup(content.createStudio());
  await app.tapControl('tab', 'workspace.views.live');
  await app.connectRouter(await router.startServer());
  await app.waitForText('live.size.title');
  await app.captureScreen('live-size');
});

test('router without warnings', async ({ app, content }) => {
  const size = 10;
  router = new FakeRouter({ size });
  const studio = content.createStudio();
  const secondRouter = createInstance('Videohub', STUDIO_DEVICE_IDS.router, { canvasYMm: 700 });
  const outputCables = Array.from({ length: size }, (_, index) =>
    createCable(`Router/sdi-out-${index + 1}`, `Videohub/sdi-in-${index + 1}`, {
      cableNumber: `V${101 + index}`,
    }),
  );
  await app.openSetup({
    ...studio,
    instances: [...studio.instances!, secondRouter],
    cables: [...studio.cables!, ...outputCables],
  });
  for (let outputIndex = 0; outputIndex < size; outputIndex++) router.setCrosspoint(outputIndex, 0);
  await app.tapControl('tab', 'workspace.views.live');
  await app.connectRouter(await router.startServer());
  await app.waitForLinkStatus('live');
  await app.waitForText('live.warning.none');
  await app.captureScreen('live-no-warnings');
});
