import type { Page } from '@playwright/test';

import type { SetupContent } from '../dev/factories/graph';
import { createLiveStudio } from '../dev/factories/liveStudio';
import { FAKE_ROUTER_HOST, FakeRouter, type FakeRouterOptions } from '../dev/router/FakeRouter';
import { expect, test as baseTest } from './support/fixtures';
import { launchApp, restartApp } from './support/launchApp';

const test = baseTest.extend<{
  routerOptions: FakeRouterOptions;
  router: FakeRouter;
  routerPort: number;
}>({
  routerOptions: [{}, { option: true }],
  router: async ({ routerOptions }, provide) => {
    await provide(new FakeRouter(routerOptions));
  },
  routerPort: async ({ router }, provide) => {
    await provide(await router.startServer());
    await router.stopServer();
  },
});

async function showLiveView(page: Page) {
  await page.getByRole('button', { name: /^Studio A/ }).tap();
  await page.getByRole('tab', { name: 'Live' }).tap();
}

async function launchLiveView(page: Page, content: SetupContent = createLiveStudio()) {
  await launchApp(page, { content });
  await showLiveView(page);
}

async function submitEndpoint(page: Page, port: number) {
  await page.getByRole('textbox', { name: 'Host' }).fill(FAKE_ROUTER_HOST);
  await page.getByRole('textbox', { name: 'Port' }).fill(String(port));
  await page.getByRole('button', { name: 'Connect', exact: true }).tap();
}

function getHeaderChip(page: Page, status: string) {
  return page.getByRole('button', { name: `Router link: ${status}` });
}

async function launchAndConnect(page: Page, port: number, content?: SetupContent) {
  await launchLiveView(page, content);
  await submitEndpoint(page, port);
  await expect(getHeaderChip(page, 'Live')).toBeVisible();
}

function getOutputRow(page: Page, outputNumber: number) {
  return page.getByRole('button', { name: `Output ${outputNumber}:` });
}

test('acceptance 10: a row names the devices, and an unplanned crosspoint is flagged', async ({
  page,
  router,
  routerPort,
}) => {
  router.setCrosspoint(2, 8);

  await launchAndConnect(page, routerPort);

  await expect(getOutputRow(page, 6)).toHaveText(/Gallery monitor ← Camera 2$/);
  await expect(getOutputRow(page, 3)).toContainText('Switcher · SDI IN 3 ← Input 9');
  await expect(getOutputRow(page, 3)).toContainText('No cable in the plan');
  await expect(page.getByText('Input 9 has no cable in the plan')).toBeVisible();
});

test('acceptance 11: a stopped router turns stale, then error, and received only keep-alives', async ({
  page,
  router,
  routerPort,
}) => {
  await launchAndConnect(page, routerPort);
  await expect.poll(() => router.receivedText).not.toBe('');

  await router.stopServer();

  await expect(page.getByText('The connection was closed')).toBeVisible();
  // The stale state lasts 2 s, so this checks every frame rather than at growing intervals.
  await page.waitForFunction(() => document.querySelector('[aria-label="Router link: Stale"]'));
  await expect(getOutputRow(page, 6)).toContainText(/\d\d\ss\sago/);
  await expect(getHeaderChip(page, 'Error')).toBeVisible();
  await expect(page.getByText('Connection refused')).toBeVisible();
  expect(router.receivedText).toMatch(/^(PING:\n\n)+$/);
});

test('compares with a routing entered in the device sheet', async ({ page, routerPort }) => {
  await launchApp(page, { content: createLiveStudio() });
  await page.getByRole('button', { name: /^Studio A/ }).tap();
  await page.getByRole('button', { name: /^Router/ }).press('Enter');
  await page.getByRole('button', { name: /^Planned routing/ }).tap();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: /^Gallery monitor/ }).tap();
  await page.getByRole('radio', { name: /^Camera 4/ }).tap();
  await dialog.getByRole('button', { name: 'Close' }).last().tap();

  await page.getByRole('tab', { name: 'Live' }).tap();
  await submitEndpoint(page, routerPort);

  await expect(getOutputRow(page, 6)).toContainText('Planned: Camera 4');
});

test('remembers the endpoint across a restart', async ({ page, routerPort }) => {
  await launchAndConnect(page, routerPort);

  await restartApp(page);
  await showLiveView(page);

  await expect(page.getByRole('textbox', { name: 'Host' })).toHaveValue(FAKE_ROUTER_HOST);
  await expect(page.getByRole('textbox', { name: 'Port' })).toHaveValue(String(routerPort));
});

test('keeps the link in the other views', async ({ page, router, routerPort }) => {
  await launchAndConnect(page, routerPort);
  await page.getByRole('tab', { name: 'Rack' }).tap();

  router.setCrosspoint(5, 2);
  await getHeaderChip(page, 'Live').tap();

  await expect(getOutputRow(page, 6)).toContainText('Gallery monitor ← Camera 3');
});

test('closes the socket on leaving the workspace', async ({ page, router, routerPort }) => {
  await launchAndConnect(page, routerPort);

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect.poll(() => router.connectionCount).toBe(0);
});

test.describe('with a Lightware router', () => {
  test.use({ routerOptions: { protocol: 'lw2' } });

  test('reads a change with nothing but the status query', async ({ page, router, routerPort }) => {
    await launchLiveView(page);
    await page.getByRole('radio', { name: 'Lightware LW2' }).tap();
    await submitEndpoint(page, routerPort);
    await expect(getOutputRow(page, 6)).toContainText('Gallery monitor ← Camera 2');

    router.setCrosspoint(5, 2);

    await expect(getOutputRow(page, 6)).toContainText('Gallery monitor ← Camera 3');
    expect(router.receivedText).toMatch(/^(\{VC\}\r\n)+$/);
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('highlights the cables of a row in the plan beside it', async ({ page, routerPort }) => {
    await launchAndConnect(page, routerPort);

    await getOutputRow(page, 6).tap();

    await expect(page.getByText(/^2 cables/)).toBeVisible();
    await expect(getOutputRow(page, 6)).toHaveAttribute('aria-selected', 'true');
  });
});
