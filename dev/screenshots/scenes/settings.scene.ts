import { readFileSync } from 'node:fs';

import { launchApp } from '../../../e2e/support/launchApp';
import { putRecord } from '../../../src/utils/records/recordChanges';
import { encodeRecord } from '../../../src/utils/records/recordEncoding';
import { createInstance } from '../../factories/records';
import { test } from '../fixtures';

test('settings and about', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  await app.tapControl('tab', 'settings.title');
  await app.captureScreen('settings');
  await app.tapButtons('settings.slack');
  await app.captureAndCloseSheet('settings-slack');

  await app.scrollToButton('about.title');
  await app.captureScreen('settings-backup');

  await app.tapButtons('about.title');
  await app.captureScreen('settings-about');
  await app.tapButtons('about.licenses');
  await app.captureScreen('settings-licences');
  await page.getByRole('button', { name: /^IBM Plex/ }).tap();
  await app.captureScreen('settings-licence-text');
});

test('restoring a backup', async ({ page, app }) => {
  const backupFile = readFileSync('dev/compatibility/fixtures/backup-v1.loomplan');
  const chooseBackup = (file: Buffer = backupFile): Promise<void> =>
    app.chooseFile('files.restore.action', 'Backup.loomplan', file);
  await launchApp(page);
  await app.tapControl('tab', 'settings.title');
  await chooseBackup();
  await app.captureScreen('settings-restore');
  await app.tapButtons('files.restore.confirm');
  await app.captureAndCloseSheet('settings-restored');

  await chooseBackup();
  await app.tapButtons('files.restore.confirm');
  await app.captureAndCloseSheet('settings-restored-nothing');

  const instanceRecord = encodeRecord(putRecord('instance', createInstance('Tally', 'tally-box')));
  await app.receiveRecords({ ...instanceRecord, isDeleted: true });
  await app.waitForText('sync.status.synced.title');
  await chooseBackup();
  await app.tapButtons('files.restore.confirm');
  await app.captureAndCloseSheet('settings-restored-copy');

  await chooseBackup(Buffer.from(backupFile.toString().replace('"type":"cable"', '"type":"loom"')));
  await app.captureScreen('settings-restore-unreadable');
});
