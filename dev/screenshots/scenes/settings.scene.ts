import { readFileSync } from 'node:fs';

import { launchApp } from '../../../e2e/support/launchApp';
import { test } from '../fixtures';

test('settings and backup', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  await app.tapControl('tab', 'settings.title');
  await app.captureScreen('settings');
  await app.tapButtons('settings.slack');
  await app.captureAndCloseSheet('settings-slack');

  const backupFile = readFileSync('dev/compatibility/fixtures/backup-v1.loomplan');
  await app.chooseFile('files.restore.action', 'Backup.loomplan', backupFile);
  await app.captureScreen('settings-restore');
  await app.tapButtons('files.restore.confirm');
  await app.captureAndCloseSheet('settings-restored');

  await app.tapButtons('about.title');
  await app.captureScreen('settings-about');
  await app.tapButtons('about.licenses');
  await app.captureScreen('settings-licences');
  await page.getByRole('button', { name: /^IBM Plex/ }).tap();
  await app.captureScreen('settings-licence-text');
});
