import { readFileSync, writeFileSync } from 'node:fs';

import { createWiredStudio } from '../dev/factories/studio';
import { tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

const SETUP_FILE = readFileSync('dev/compatibility/fixtures/setup-v1.loomplan');

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButtons(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

async function chooseFile(page, buttonName, { name, buffer }) {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, buffer);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButtons(page, buttonName),
  ]);
  await chooser.setFiles(filePath);
}

test('a setup that is shared from its card imports as a copy', async ({ page }) => {
  await launchApp(page, { content: createWiredStudio() });
  await tapButtons(page, 'Actions for Studio A');
  const file = await downloadFile(page, 'Share setup');

  await chooseFile(page, 'Import a setup file', file);
  await tapButtons(page, 'Import');

  await expect(
    page.getByRole('button', { name: /^Studio A copy.*3 devices.*2 cables/ }),
  ).toBeVisible();
});

test('a file that another app opens is offered for import', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByText('Create your first setup')).toBeVisible();

  await page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'Van.loomplan'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, SETUP_FILE.toString());

  await expect(page.getByRole('dialog')).toContainText('Ü-Wagen 1/2');
});

test('a backup restores a deleted setup and keeps a newer one', async ({ page }) => {
  await launchApp(page, { content: createWiredStudio() });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const file = await downloadFile(page, 'Back up everything');
  await page.getByRole('tab', { name: 'Setups' }).tap();
  await tapButtons(page, 'Actions for Studio A');
  await tapButtons(page, 'Duplicate');
  await expect(page.getByRole('button', { name: /^Studio A copy.*2 cables/ })).toBeVisible();
  await tapButtons(page, 'Actions for Studio A');
  await tapButtons(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this setup?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
  const cards = page.getByRole('button', { name: /^Studio A.*3 devices.*2 cables/ });
  await expect(cards).toHaveCount(1);

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await chooseFile(page, 'Restore from a backup', file);
  await tapButtons(page, 'Restore');
  await tapButtons(page, 'Done');

  await page.getByRole('tab', { name: 'Setups' }).tap();
  await expect(cards).toHaveCount(2);
});

test('a file over 50 MB is refused with that cause', async ({ page }) => {
  await launchApp(page, { content: {} });

  await chooseFile(page, 'Import a setup file', {
    name: 'Large.loomplan',
    buffer: Buffer.alloc(50_000_001),
  });

  await expect(page.getByText('The file is over 50 MB')).toBeVisible();
});
