import type { LinkStatus } from '../../../src/types/live';
import { FakeRouter } from '../../router/FakeRouter';
import { test } from '../fixtures';

const router = new FakeRouter();

test.afterEach(() => router.stopServer());

test('live', async ({ page, app, content }) => {
  async function captureStatus(status: LinkStatus): Promise<void> {
    await app.waitForLinkStatus(status);
    await app.captureScreen(`live-${status}`);
  }

  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.live');
  await app.tapButtons('live.form.connect');
  await app.captureScreen('live-form');

  router.isSilent = true;
  await page.context().setOffline(true);
  await app.connectRouter(await router.startServer());
  await app.captureScreen('live-offline');
  await page.context().setOffline(false);
  await captureStatus('connecting');

  router.isSilent = false;
  router.setCrosspoint(2, 8);
  router.closeConnections();
  await captureStatus('live');
  await router.stopServer();
  await captureStatus('stale');
  await captureStatus('error');
});
