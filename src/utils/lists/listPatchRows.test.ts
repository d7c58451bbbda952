import { createFlypackContent } from '../../../dev/factories/flypack';
import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createCable } from '../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { createWiredGraph } from '../../../dev/factories/wiring';
import { describePatchRow, describePatchStatus } from './describeRows';
import { listPatchRows } from './listPatchRows';

const DEVICES = { camera: STUDIO_DEVICE_IDS.camera12g, monitor: STUDIO_DEVICE_IDS.monitor3g };

function createRateMismatchRow(fields) {
  return listPatchRows(
    createWiredGraph(DEVICES, [['camera/sdi-out', 'monitor/sdi-in-1', fields]]),
  )[0];
}

it('orders cable numbers naturally', () => {
  const cables = ['V10', 'V2', 'A1'].map((cableNumber) =>
    createCable('a/1', 'b/1', { cableNumber }),
  );

  const rows = listPatchRows(createGraph({ cables }));

  expect(rows.map(({ cable }) => cable.cableNumber)).toEqual(['A1', 'V2', 'V10']);
});

it('rounds each length up to its bucket', () => {
  const rows = listPatchRows(createGraph(createFlypackContent()));

  expect(rows.map(({ packLengthM }) => packLengthM)).toEqual([50, 2, 2, 2]);
});

it('returns the same rows for the same graph', () => {
  const graph = createGraph(createFlypackContent());

  expect(listPatchRows(graph)).toBe(listPatchRows(graph));
});

it('marks a cable that breaks a rule', () => {
  const row = createRateMismatchRow({});

  expect(row.status).toBe('error');
  expect(describePatchStatus(row, createLocalization())).toBe('Error: Data rate too high');
});

it('marks a cable with an accepted rule', () => {
  const row = createRateMismatchRow({ acceptedRuleIds: ['rate-exceeded'] });

  expect(row.status).toBe('exception');
  expect(describePatchStatus(row, createLocalization())).toBe('Exception: Data rate too high');
});

it('lists a cable whose device is gone', () => {
  const cables = [createCable('Camera/sdi-out', 'deleted/in')];

  const [row] = listPatchRows(createGraph(createFlypackContent({ cables })));

  expect(describePatchRow(row, createLocalization())).toMatch(
    /to Deleted device in, BNC, Error: Cable without an end$/,
  );
});
