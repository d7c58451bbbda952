import { readFileSync, writeFileSync } from 'node:fs';

import { createWiredStudio } from '../dev/factories/studio';
import { expect, test } from './support/fixtures';
import { launchApp } from './support/launchApp';

const SETUP_FILE = readFileSync('dev/compatibility/fixtures/setup-v1.loomplan');

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

async function chooseFile(page, buttonName, { name, buffer }) {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, buffer);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(filePath);
}

test('a setup that is shared from its card imports as a copy', async ({ page }) => {
  await launchApp(page, { content: createWiredStudio() });
  await tapButton(page, 'Actions for Studio A');
  const file = await downloadFile(page, 'Share setup');

  await chooseFile(page, 'Import a setup file', file);
  await tapButton(page, 'Import');

  await expect(
    page.getByRole('button', { name: /^Studio A copy.*3 devices.*2 cables/ }),
  ).toBeVisible();
});

test('the workspace menu shares the open setup', async ({ page }) => {
  await launchApp(page, { content: createWiredStudio() });
  await page.getByRole('button', { name: /^Studio A/ }).tap();
  await tapButton(page, 'Setup menu');

  const file = await downloadFile(page, 'Share setup');

  expect(file.name).toBe('Studio A.loomplan');
});

test('the empty state imports a setup file', async ({ page }) => {
  await launchApp(page);
  await expect(page.getByText('Create your first setup')).toBeVisible();

  await chooseFile(page, 'Import a setup file', { name: 'Van.loomplan', buffer: SETUP_FILE });
  await tapButton(page, 'Import');

  await expect(page.getByRole('button', { name: /^Ü-Wagen 1\/2.*4 devices/ })).toBeVisible();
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

test('a bad file is refused with its cause', async ({ page }) => {
  await launchApp(page);

  for (const [buffer, expectedText] of [
    [SETUP_FILE.subarray(0, 900), 'The file is incomplete or damaged'],
    [Buffer.from('%PDF-1.7'), 'This is not a Loomplan file'],
    [Buffer.from('{"format":"loomplan","version":2}'), 'from a newer version of Loomplan'],
    [Buffer.alloc(50_000_001), 'The file is over 50 MB'],
  ]) {
    await chooseFile(page, 'Import a setup file', { name: 'Van.loomplan', buffer });
    await expect(page.getByRole('dialog')).toContainText(expectedText);
    await tapButton(page, 'OK');
  }

  await expect(page.getByText('Create your first setup')).toBeVisible();
});

test('a backup restores a deleted setup and keeps a newer one', async ({ page }) => {
  await launchApp(page, { content: createWiredStudio() });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const file = await downloadFile(page, 'Back up everything');
  await page.getByRole('tab', { name: 'Setups' }).tap();
  await tapButton(page, 'Actions for Studio A');
  await tapButton(page, 'Duplicate');
  await expect(page.getByRole('button', { name: /^Studio A copy.*2 cables/ })).toBeVisible();
  await tapButton(page, 'Actions for Studio A');
  await tapButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this setup?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
  const cards = page.getByRole('button', { name: /^Studio A.*3 devices.*2 cables/ });
  await expect(cards).toHaveCount(1);

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await chooseFile(page, 'Restore from a backup', file);
  await tapButton(page, 'Restore');
  await tapButton(page, 'Done');

  await page.getByRole('tab', { name: 'Setups' }).tap();
  await expect(cards).toHaveCount(2);
});
