import { getSocketNode } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createGraphFromWires } from '../../../dev/factories/wiring';
import { checkTrace } from './checkTrace';
import { describeBranch } from './describeTrace';
import { listTraceRows } from './listTraceRows';
import { traceSignal } from './traceSignal';

const graph = createGraphFromWires([
  ['camera12g/sdi-out', 'router/sdi-in-1'],
  ['router/sdi-out-1', 'monitor12g/sdi-in-1'],
  ['router/sdi-out-2', 'monitor3g/sdi-in-1'],
]);
const trace = traceSignal(graph, getSocketNode(graph, 'camera12g/sdi-out'), 'downstream');

it('summarises the outputs without a cable in one last row', () => {
  const rows = listTraceRows(graph, trace.root, new Set());

  expect(rows.map((row) => (row.kind === 'uncabled' ? row.nodes.length : row.kind))).toEqual([
    'root',
    'hop',
    'hop',
    'hop',
    8,
  ]);
});

it('hides the rows behind a collapsed hop', () => {
  const toggledIds = new Set(trace.root.children.map(({ id }) => id));

  expect(listTraceRows(graph, trace.root, toggledIds).map(({ kind }) => kind)).toEqual([
    'root',
    'hop',
  ]);
});

it('does not count the input of a broken hop as a destination', () => {
  const { text } = describeBranch(checkTrace(graph, trace), trace.root, createLocalization());

  expect(text).toBe('1 destination · 1 broken hop');
});
