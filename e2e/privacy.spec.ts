import type { Page } from '@playwright/test';

import { createLiveStudio } from '../dev/factories/liveStudio';
import { FAKE_ROUTER_HOST, FakeRouter } from '../dev/router/FakeRouter';
import { getButton, tapButtons } from './support/controls';
import { downloadPdf } from './support/downloadPdf';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

/** The preview's pages, code and fonts, which a phone reads from the installed app. */
const BUNDLED_FILE_PATTERN = /^\/$|\.(html|css|m?js|tsx?|wasm|ttf|svg)$/;

function recordRequests(page: Page) {
  const urls: URL[] = [];
  page.context().on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (webSocket) => urls.push(new URL(webSocket.url())));
  return urls;
}

function omitBundledFiles(urls: URL[], baseURL?: string) {
  return urls.filter((url) => url.origin !== baseURL || !BUNDLED_FILE_PATTERN.test(url.pathname));
}

async function tapTabs(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('tab', { name }).tap();
}

test('a tour of every tab and view, with an export, makes no network request', async ({
  page,
  baseURL,
}) => {
  const urls = recordRequests(page);

  await launchApp(page, { content: createLiveStudio() });
  await tapButtons(page, /^Studio A/);
  await tapTabs(page, 'Rack', 'Signal path', 'Live', 'Lists');
  await tapButtons(page, 'Export PDF');
  await downloadPdf(getButton(page, 'Create PDF'));
  await tapButtons(page, 'Back');
  await tapTabs(page, 'Catalogue', 'Stock', 'Settings');
  await Promise.all([page.waitForEvent('download'), tapButtons(page, 'Back up everything')]);
  await tapButtons(page, /^About Loomplan/, /^Open-source licences/);

  expect(omitBundledFiles(urls, baseURL).map(String)).toEqual([]);
});

test('Live connects only to the host and port that the user entered', async ({ page, baseURL }) => {
  const urls = recordRequests(page);
  const router = new FakeRouter();
  const port = String(await router.startServer());
  await launchApp(page, { content: createLiveStudio() });
  await tapButtons(page, /^Studio A/);
  await tapTabs(page, 'Live');

  await page.getByRole('textbox', { name: 'Host' }).fill(FAKE_ROUTER_HOST);
  await page.getByRole('textbox', { name: 'Port' }).fill(port);
  await tapButtons(page, 'Connect');
  await getButton(page, 'Router link: Live').waitFor();
  await router.stopServer();

  // The preview opens a TCP connection through a WebSocket that names the endpoint.
  const endpoints = omitBundledFiles(urls, baseURL).map((url) =>
    Object.fromEntries(url.searchParams),
  );
  expect(endpoints).toMatchObject([{ host: FAKE_ROUTER_HOST, port }]);
});
