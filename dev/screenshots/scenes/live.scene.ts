import { FAKE_ROUTER_HOST, FakeRouter } from '../../router/FakeRouter';
import { test } from '../fixtures';

const router = new FakeRouter();

test.afterEach(() => router.stopServer());

test('live', async ({ page, app, content }) => {
  async function captureStatus(status: string): Promise<void> {
    const label = app.translate('live.status.label', {
      status: app.translate(`live.status.${status}`),
    });
    await app.getControl('button', label).waitFor();
    await app.captureScreen(`live-${status}`);
  }

  await app.openSetup(content.createFlypack());
  await app.tapControl('tab', 'workspace.views.live');
  await app.tapButtons('live.form.connect');
  await app.captureScreen('live-form');

  router.isSilent = true;
  await app.fillField('live.form.host', FAKE_ROUTER_HOST);
  await app.fillField('live.form.port', String(await router.startServer()));
  await app.tapButtons('live.form.connect');
  await captureStatus('connecting');

  router.isSilent = false;
  router.setCrosspoint(2, 8);
  router.closeConnections();
  await captureStatus('live');
  await router.stopServer();
  await captureStatus('stale');
  await captureStatus('error');
  await page.context().setOffline(true);
  await app.captureScreen('live-offline');
});
