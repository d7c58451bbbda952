import { createFlypackContent } from '../dev/factories/flypack';
import { createStudioInstances } from '../dev/factories/studio';
import { getButton, tapButtons } from './support/controls';
import { downloadPdf } from './support/downloadPdf';
import { expect, test } from './support/fixtures';
import { WiringPage } from './support/WiringPage';

const A3_LANDSCAPE = [420, 297];
const A3_PORTRAIT = [297, 420];

test.describe('in the export sheet', () => {
  test.beforeEach(async ({ page }) => {
    await WiringPage.openSetup(page, createFlypackContent());
    await page.getByRole('tab', { name: 'Lists' }).tap();
    await tapButtons(page, 'Export PDF');
  });

  test('acceptance 9: on A3 the rack plan is landscape with names, lists are portrait, and every page is numbered and dated', async ({
    page,
  }) => {
    await page.getByRole('radio', { name: 'A3' }).tap();
    await page.getByRole('checkbox', { name: /^Wiring drawing/ }).tap();

    const pages = await downloadPdf(getButton(page, 'Create PDF'));

    expect(pages.map(({ texts, sizeMm }) => [texts[0].text, sizeMm])).toEqual([
      ['Video case', A3_LANDSCAPE],
      ['Gallery case', A3_LANDSCAPE],
      ['Patch list', A3_PORTRAIT],
      ['Cable requirements', A3_PORTRAIT],
      ['Packing list', A3_PORTRAIT],
      ['Device list', A3_PORTRAIT],
    ]);
    // At 1:4 the front view ends at 148 mm, and the rear view starts at 272 mm.
    const name = pages[0].texts.find(({ text }) => text === 'Router');
    expect(name.xMm).toBeGreaterThan(148);
    expect(name.xMm).toBeLessThan(272);
    pages.forEach(({ text }, index) => {
      expect(text).toContain(`Page ${index + 1} of 6`);
      expect(text).toMatch(/Date [A-Z][a-z]{2} \d{1,2}, \d{4}/);
    });
  });

  test('a cancelled export shares no file, and the next one works', async ({ page }) => {
    let releaseFont;
    const fontRelease = new Promise((resolve) => (releaseFont = resolve));
    await page.route('**/IBMPlexSans-Regular.ttf', (route) =>
      fontRelease.then(() => route.continue()),
    );
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await tapButtons(page, 'Create PDF');
    await expect(page.getByRole('progressbar', { name: 'Creating the PDF' })).toBeVisible();

    await tapButtons(page, 'Cancel');
    releaseFont();
    await page.getByRole('radio', { name: 'A3' }).tap();
    const pages = await downloadPdf(getButton(page, 'Create PDF'));

    expect(pages[0].sizeMm).toEqual(A3_LANDSCAPE);
    expect(downloads).toHaveLength(1);
  });
});

test('acceptance 12: in German, labels, rule reasons and PDF headings are German', async ({
  page,
  touch,
}) => {
  const wiring = await WiringPage.openSetup(page, { instances: createStudioInstances() });
  // Sockets are located by their panels' English labels; the positions are the same in German.
  const cameraOutput = await wiring.locateSocket('Camera/sdi-out');
  const routerOutput = await wiring.locateSocket('Router/sdi-out-1');
  await tapButtons(page, 'Back');

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: 'Deutsch' }).tap();

  await expect(page.getByRole('tab')).toHaveText(['Setups', 'Katalog', 'Bestand', 'Einstellungen']);
  await page.getByRole('tab', { name: 'Setups' }).tap();
  await tapButtons(page, /^Studio A/);
  await expect(page.getByRole('tab')).toHaveText([
    'Verkabelung',
    'Rack',
    'Signalweg',
    'Listen',
    'Live',
  ]);

  await tapButtons(page, 'Setup-Menü', 'PDF exportieren');
  await page.getByRole('checkbox', { name: /^Kabeletiketten/ }).tap();
  const pages = await downloadPdf(getButton(page, 'PDF erstellen'));

  const headings = new Set(pages.map(({ text }) => text.split(' ')[0]));
  expect([...headings]).toEqual([
    'Rackplan',
    'Verkabelungsplan',
    'Patchliste',
    'Kabelbedarf',
    'Packliste',
    'Geräteliste',
    'Kabeletiketten',
  ]);
  expect(pages[0].text).toMatch(/Datum \d\d\.\d\d\.\d{4} .* Seite 1 von \d+$/);

  await wiring.measurePanel('Camera', 'left');
  await touch.longPressAndDrag(cameraOutput, routerOutput);
  await touch.release();
  await expect(page.getByRole('alert')).toContainText('Ausgang auf Ausgang.');
});
