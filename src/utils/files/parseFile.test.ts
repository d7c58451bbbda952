import { captureSetupFile, createLibraryStore } from '../../../dev/factories/files';
import { parseFile } from './parseFile';

let bytes;

beforeAll(async () => {
  bytes = Buffer.from((await captureSetupFile(await createLibraryStore())).bytes);
});

function parseEditedFile(editJson) {
  const json = JSON.parse(bytes.toString());
  editJson(json);
  return parseFile(Buffer.from(JSON.stringify(json)));
}

function findRecord(json, type) {
  return json.records.find((record) => record.type === type);
}

function setRecordCount(json, type, count) {
  const record = findRecord(json, type);
  json.records = [
    ...json.records.filter((other) => other.type !== type),
    ...Array.from({ length: count }, (_, index) => ({ ...record, id: `copy-${index}` })),
  ];
}

it('ignores a byte order mark', () => {
  expect(parseFile(Buffer.from(`\uFEFF${bytes}`)).setup.name).toBe('Ü-Wagen 1/2');
});

it('refuses a file in another encoding rather than misread its names', () => {
  expect(parseFile(Buffer.from(bytes.toString(), 'latin1')).problem).toBe('damaged');
});

it('refuses a file that is truncated at any byte after its format name', () => {
  const problems = new Set();
  for (let length = '{"format":"loomplan"'.length; length < bytes.length - 1; length += 1) {
    problems.add(parseFile(bytes.subarray(0, length)).problem);
  }

  expect([...problems]).toEqual(['damaged']);
});

it.each(['', 'null', '[]', '{"format":"other","version":1}', '%PDF-1.7', 'type;length\nBNC;2'])(
  'refuses %j as foreign',
  (text) => {
    expect(parseFile(Buffer.from(text)).problem).toBe('foreign');
  },
);

it.each([
  ['format version', (json) => Object.assign(json, { version: 2, records: 'changed' })],
  ['schema version', (json) => (findRecord(json, 'cable').schemaVersion = 2)],
  ['record type', (json) => (findRecord(json, 'cable').type = 'constructor')],
])('refuses a newer %s', (_, editJson) => {
  expect(parseEditedFile(editJson).problem).toBe('newerVersion');
});

it.each([
  ['no setup', (json) => json.records.shift()],
  ['two setups', (json) => json.records.push({ ...json.records[0], id: 'second' })],
  ['a blank setup name', (json) => (findRecord(json, 'setup').fields.name = ' ')],
  ['a null record', (json) => json.records.push(null)],
  ['a record without fields', (json) => delete findRecord(json, 'cable').fields],
  ['a duplicate record', (json) => json.records.push(findRecord(json, 'cable'))],
  ['a cable of another setup', (json) => (findRecord(json, 'cable').setupId = 'other')],
  ['a device inside a setup', (json) => (findRecord(json, 'customDevice').setupId = 'test-setup')],
  ['a case of 49 units', (json) => (findRecord(json, 'rackCase').fields.heightRU = 49)],
  ['an extreme position', (json) => (findRecord(json, 'instance').fields.canvasXMm = 1e300)],
  ['an extreme panel', (json) => (findRecord(json, 'customDevice').fields.panels[0].widthMm = 1e9)],
  [
    'an extreme router port',
    (json) => (findRecord(json, 'customDevice').fields.sockets[0].routerPortIndex = 1e9),
  ],
  ['a socket without its panel', (json) => findRecord(json, 'customDevice').fields.panels.pop()],
])('refuses a setup file with %s', (_, editJson) => {
  expect(parseEditedFile(editJson).problem).toBe('damaged');
});

it('accepts 5,000 devices', () => {
  expect(parseEditedFile((json) => setRecordCount(json, 'instance', 5000)).kind).toBe('setup');
});

it.each([
  [5001, 'instance', 'tooManyDevices'],
  [50_001, 'cable', 'tooManyCables'],
])('refuses %i records of type %s', (count, type, expectedProblem) => {
  expect(parseEditedFile((json) => setRecordCount(json, type, count)).problem).toBe(
    expectedProblem,
  );
});
