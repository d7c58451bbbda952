import { createFlypackContent } from '../../../dev/factories/flypack';
import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createCable, createStockItem } from '../../../dev/factories/records';
import { indexById } from '../collections/indexById';
import { createListTable } from './createListTable';

function createTable(kind, { content, localization = createLocalization() } = {}) {
  const stockItems = indexById([createStockItem({ lengthM: 2, quantity: 1 })]);
  return createListTable(
    kind,
    createGraph(createFlypackContent(content)),
    stockItems,
    localization,
  );
}

function listRecords({ columns, rows }) {
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [columns[index].title, cell])),
  );
}

it('gives both ends of a cable with their positions', () => {
  expect(listRecords(createTable('patch'))[0]).toMatchObject({
    'No.': 'V001',
    From: 'Camera',
    'From position': 'Stage',
    To: 'Router',
    'To position': 'Video case · U 10',
    Signal: '12G-SDI',
    'Length (m)': '50',
  });
});

it('remarks on a cable that was ticked off on site', () => {
  const cables = [createCable('Camera/sdi-out', 'Router/sdi-in-1', { isInstalled: true })];

  expect(listRecords(createTable('patch', { content: { cables } }))[0].Remarks).toBe('Plugged in');
});

it('counts the requirements by type and bucket', () => {
  expect(createTable('requirements').rows).toEqual([
    ['BNC', '2', '3'],
    ['BNC', '50', '1'],
  ]);
});

it('compares the requirements with the stock', () => {
  expect(listRecords(createTable('packing'))[0]).toMatchObject({
    Need: '3',
    Own: '1',
    Missing: '2',
  });
});

it('gives the maker and position of a device', () => {
  expect(listRecords(createTable('devices'))[0]).toMatchObject({
    Name: 'Router',
    Maker: 'Blackmagic Design',
    Position: 'Video case · U 10',
  });
});

it('uses the chosen language and unit', () => {
  const table = createTable('requirements', { localization: createLocalization('de', 'ft') });

  expect(listRecords(table)[0]).toEqual({ Kabeltyp: 'BNC', 'Länge (ft)': '6,6', Anzahl: '3' });
});

it('notes a radio link instead of packing it', () => {
  const cables = [createCable('Camera/sdi-out', 'Router/sdi-in-1', { cableTypeId: 'radio' })];

  expect(createTable('packing', { content: { cables } })).toMatchObject({
    rows: [],
    notes: ['1 radio link or attached lead needs no packing.'],
  });
});

it('notes a cable of unknown length instead of counting it', () => {
  const cables = [createCable('Camera/sdi-out', 'deleted/in')];

  expect(createTable('requirements', { content: { cables } })).toMatchObject({
    rows: [],
    notes: ['1 cable is not counted, because its length is unknown.'],
  });
});
