import { createLocalization } from '../../../dev/factories/localization';
import { createLiveRows, createRouterGraph } from '../../../dev/factories/routerGraph';
import { describeCrosspoint, describeSizeDifference, listRowFlags } from './describeComparison';
import { getCabledPorts } from './getCabledPorts';

const localization = createLocalization();
const WIRES = [
  ['Camera/sdi-out', 'Router/sdi-in-1'],
  ['Recorder/sdi-out-1', 'Router/sdi-in-2'],
  ['Router/sdi-out-1', 'Monitor/sdi-in-1'],
];

/** Returns the text and the flags of the last row. */
function describeLastRow({ inputIndices, wires = WIRES, plannedCrosspoints }) {
  const { graph, router } = createRouterGraph(wires, { plannedCrosspoints });
  const ports = getCabledPorts(graph, router);
  const row = createLiveRows({ graph, router }, inputIndices).at(-1);
  return [describeCrosspoint(ports, row, localization), ...listRowFlags(ports, row, localization)];
}

it.each([
  ['cables on both ports', { inputIndices: [0] }, ['Monitor ← Camera']],
  ['no cable on its input', { inputIndices: [8] }, ['Monitor ← Input 9', 'No cable in the plan']],
  [
    'no cable on its output',
    { inputIndices: [0, 0] },
    ['Output 2 ← Camera', 'No cable in the plan'],
  ],
  [
    'an output that the router lacks',
    { inputIndices: [] },
    ['Monitor ← Unknown', 'The router reports no source'],
  ],
  ['the planned source', { inputIndices: [0], plannedCrosspoints: [[0, 0]] }, ['Monitor ← Camera']],
  [
    'another source than planned',
    { inputIndices: [1], plannedCrosspoints: [[0, 0]] },
    ['Monitor ← Recorder', 'Planned: Camera'],
  ],
  [
    'two cables on its input',
    { inputIndices: [0], wires: [...WIRES, ['Switcher/sdi-out-1', 'Router/sdi-in-1']] },
    ['Monitor ← Camera + 1 more', 'Two cables on one socket'],
  ],
])('describes a row with %s', (_, options, expectedTexts) => {
  expect(describeLastRow(options)).toEqual(expectedTexts);
});

it.each([
  [{ inputCount: 10, outputCount: 10 }, undefined],
  [{ outputCount: 10 }, undefined],
  [
    { inputCount: 12, outputCount: 10 },
    expect.stringMatching(/12\s×\s10; the planned device is 10\s×\s10/),
  ],
  [{ outputCount: 8 }, expect.stringContaining('8 outputs; the planned device has 10')],
])('compares the size %j with a 10 × 10 plan', (routerInfo, expectedText) => {
  const { graph, router } = createRouterGraph([]);

  expect(describeSizeDifference(graph, router, routerInfo, localization)).toEqual(expectedText);
});
