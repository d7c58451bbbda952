import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createCable, createInstance, parseSocketRef } from '../../../dev/factories/records';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createGraphFromWires, type Wire } from '../../../dev/factories/wiring';
import { listProblemFixes } from '../fixes/listFixes';
import { previewChanges } from '../graph/createSetupGraph';
import { listRuleProblems } from './listRuleProblems';
import { listSetupProblems } from './listSetupProblems';

const DOUBLE_PATCH: Wire[] = [
  ['router/sdi-out-1', 'monitor3g/sdi-in-1'],
  ['router/sdi-out-1', 'monitor12g/sdi-in-1'],
];
const camera = createInstance('camera', DEVICE_IDS.camera3g);

it('finds nothing in a valid setup', () => {
  expect(
    listSetupProblems(createGraphFromWires([['camera3g/sdi-out', 'router/sdi-in-1']])),
  ).toEqual([]);
});

it('counts a double patch as one warning', () => {
  expect(listSetupProblems(createGraphFromWires(DOUBLE_PATCH))).toMatchObject([
    { severity: 'warning' },
  ]);
});

it('leads from a double patch to its socket', () => {
  const [{ target }] = listSetupProblems(createGraphFromWires(DOUBLE_PATCH));

  expect(target).toEqual({ kind: 'socket', socketRef: parseSocketRef('router/sdi-out-1') });
});

it('accepts a double patch on both of its cables', () => {
  const graph = createGraphFromWires(DOUBLE_PATCH);
  const fixes = listRuleProblems(graph).flatMap((problem) =>
    listProblemFixes(graph, problem, createLocalization()),
  );

  const changes = fixes.flatMap((fix) => fix.changes);

  expect(listSetupProblems(previewChanges(graph, changes))).toEqual([]);
});

it('counts an overloaded supply once', () => {
  const graph = createGraphFromWires([
    ['ups/out-1', 'amplifier/power'],
    ['ups/out-2', 'crown-dci-4-300/power'],
  ]);

  expect(listSetupProblems(graph)).toMatchObject([{ violations: [{ ruleId: 'supply-overload' }] }]);
});

it('counts a cable with several violations once', () => {
  const graph = createGraphFromWires([
    ['camera12g/sdi-out', 'monitor3g/sdi-in-1', { overrideLengthM: 90 }],
  ]);

  expect(listSetupProblems(graph)).toMatchObject([
    { violations: [{ ruleId: 'rate-exceeded' }, { ruleId: 'max-run-exceeded' }] },
  ]);
});

it('lists errors before warnings', () => {
  const graph = createGraphFromWires([...DOUBLE_PATCH, ['microphone/out', 'compressor/in-1']]);

  expect(listSetupProblems(graph).map(({ severity }) => severity)).toEqual(['error', 'warning']);
});

it('counts a duplicate cable number once, whatever its case', () => {
  const graph = createGraphFromWires([
    ['camera3g/sdi-out', 'router/sdi-in-1', { cableNumber: 'V007' }],
    ['camera12g/sdi-out', 'router/sdi-in-2', { cableNumber: 'v007' }],
  ]);

  expect(listSetupProblems(graph)).toMatchObject([{ kind: 'duplicateCableNumber', cableCount: 2 }]);
});

it('reports a cable whose device is gone', () => {
  const graph = createGraph({
    instances: [camera],
    cables: [createCable('camera/sdi-out', 'deleted/in')],
  });

  expect(listSetupProblems(graph)).toMatchObject([{ kind: 'missingCableEnd' }]);
});

it('reports an unknown device instead of each of its cables', () => {
  const graph = createGraph({
    instances: [camera, createInstance('monitor', 'unknown-model')],
    cables: [createCable('camera/sdi-out', 'monitor/in')],
  });

  expect(listSetupProblems(graph)).toMatchObject([{ kind: 'unknownDevice' }]);
});
