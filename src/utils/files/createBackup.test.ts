import { createInstance, createSetup } from '../../../dev/factories/records';
import { putRecord } from '../records/recordChanges';
import { encodeRecord } from '../records/recordEncoding';
import { createBackup } from './createBackup';
import { parseFile } from './parseFile';

const OPTIONS = { title: 'Backup', createdAt: 0 };

function createSetupRecords(id, deviceCount, fields = {}) {
  const instances = Array.from({ length: deviceCount }, (_, index) =>
    putRecord('instance', createInstance(`${id}${index}`, 'camera', { setupId: id })),
  );
  return [putRecord('setup', createSetup({ id, name: id, ...fields })), ...instances].map(
    encodeRecord,
  );
}

function listRecordIds({ bytes }) {
  return parseFile(bytes).changes.map(({ record }) => record.id);
}

it('writes a readable file for an empty library', () => {
  expect(createBackup([], OPTIONS).files.map(listRecordIds)).toEqual([[]]);
});

it('omits a deleted setup with its contents', () => {
  const records = [
    ...createSetupRecords('a', 1, { isDeleted: true }),
    ...createSetupRecords('b', 1),
  ];

  expect(createBackup(records, OPTIONS).files.map(listRecordIds)).toEqual([['b', 'b0']]);
});

it('splits an oversized backup between setups', () => {
  const records = [...createSetupRecords('a', 2), ...createSetupRecords('b', 2)];

  const { files } = createBackup(records, { ...OPTIONS, maxFileSizeBytes: 1000 });

  expect(files.map(listRecordIds)).toEqual([
    ['a', 'a0', 'a1'],
    ['b', 'b0', 'b1'],
  ]);
  expect(Math.max(...files.map(({ bytes }) => bytes.length))).toBeLessThanOrEqual(1000);
});

it('names a setup that a restore would refuse, and backs up the others', () => {
  const records = [...createSetupRecords('Stadium', 5001), ...createSetupRecords('b', 1)];

  const { files, omittedNames } = createBackup(records, OPTIONS);

  expect(omittedNames).toEqual(['Stadium']);
  expect(files.map(listRecordIds)).toEqual([['b', 'b0']]);
});

it('applies the device limit to each setup, not to their sum', () => {
  const records = [...createSetupRecords('a', 2501), ...createSetupRecords('b', 2501)];

  expect(listRecordIds(createBackup(records, OPTIONS).files[0])).toHaveLength(5004);
});

it('keeps unreadable records in the file', () => {
  const [setup, first, second] = createSetupRecords('a', 2);
  const records = [
    setup,
    { ...first, payload: '{"na' },
    { ...second, type: 'loom', payload: '{"strands":4}' },
  ];

  const [{ bytes }] = createBackup(records, OPTIONS).files;

  expect(JSON.parse(Buffer.from(bytes).toString()).records.slice(1)).toMatchObject([
    { fields: '{"na' },
    { type: 'loom', fields: { strands: 4 } },
  ]);
});
