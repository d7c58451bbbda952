import { launchApp } from '../../../e2e/support/launchApp';
import { MAX_FILE_SIZE_BYTES } from '../../../src/types/files';
import type { StoredRecord } from '../../../src/types/records';
import { putRecord } from '../../../src/utils/records/recordChanges';
import { encodeRecord } from '../../../src/utils/records/recordEncoding';
import { createLocation, createSetup, createStockItem } from '../../factories/records';
import { test } from '../fixtures';

const UNKNOWN_SCHEMA_VERSION = 99;

function createPaddedSetupRecord(id: string, name: string, paddingBytes: number): StoredRecord {
  const setup = { ...createSetup({ id, name }), padding: 'x'.repeat(paddingBytes) };
  return encodeRecord(putRecord('setup', setup));
}

test('records from a newer app version', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createStudio() });
  const setupCard = app.getControl('button', content.getName('setup'));
  await setupCard.waitFor();
  const records = [
    putRecord('stockItem', createStockItem()),
    putRecord('location', createLocation()),
  ].map((change) => ({ ...encodeRecord(change), schemaVersion: UNKNOWN_SCHEMA_VERSION }));
  await app.receiveRecords(...records);
  await app.waitForText('common.app.unreadableHint');
  await app.captureScreen('storage-unreadable');

  await setupCard.tap();
  await app.waitForText('workspace.loadFailed');
  await app.captureScreen('storage-setup-failed');
});

test('open setup deleted on another device', async ({ app, content }) => {
  await app.openSetup(content.createStudio());
  await app.getControl('button', app.translate('wiring.fit')).waitFor();
  await app.receiveRecords({ ...encodeRecord(putRecord('setup', createSetup())), isDeleted: true });
  await app.waitForText('workspace.deleted');
  await app.captureScreen('storage-setup-deleted');
});

test('backup above the file size limit', async ({ page, app, content }) => {
  await launchApp(page);
  await app.waitForText('setups.empty');
  await app.receiveRecords(
    createPaddedSetupRecord('first-part', content.getName('video'), MAX_FILE_SIZE_BYTES / 2),
    createPaddedSetupRecord('second-part', content.getName('stage'), MAX_FILE_SIZE_BYTES / 2),
    createPaddedSetupRecord('omitted', content.getName('setup'), MAX_FILE_SIZE_BYTES),
  );
  await app.getControl('button', content.getName('setup')).waitFor();
  await app.tapControl('tab', 'settings.title');
  await app.tapButtons('files.backup.action');
  await app.waitForText('files.backup.partsHint');
  await app.captureScreen('storage-backup-parts');
});
