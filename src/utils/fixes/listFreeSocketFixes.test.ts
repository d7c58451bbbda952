import { createLocalization } from '../../../dev/factories/localization';
import { createGraphFromWires, getCable } from '../../../dev/factories/wiring';
import { previewChanges } from '../graph/createSetupGraph';
import { listSetupProblems } from '../problems/listSetupProblems';
import { listProblemFixes } from './listFixes';

function listFirstProblemFixes(graph) {
  return listProblemFixes(graph, listSetupProblems(graph)[0], createLocalization());
}

it('moves the later cable of a double patch to the next free socket', () => {
  const graph = createGraphFromWires([
    ['camera3g/sdi-out', 'router/sdi-in-1', { cableNumber: 'V001' }],
    ['camera3g-2/sdi-out', 'router/sdi-in-2', { cableNumber: 'V002' }],
    ['camera3g-3/sdi-out', 'router/sdi-in-1', { cableNumber: 'V003' }],
  ]);

  const fixedGraph = previewChanges(graph, listFirstProblemFixes(graph)[0].changes);

  expect(getCable(fixedGraph, 'V003').toSocketRef.socketId).toBe('sdi-in-3');
  expect(listSetupProblems(fixedGraph)).toEqual([]);
});

it('does not offer the right channel in place of the left', () => {
  const graph = createGraphFromWires([
    ['behringer-x-air-xr18/main-l', 'compressor/in-1'],
    ['behringer-x-air-xr18/main-l', 'compressor-2/in-1'],
  ]);

  expect(listFirstProblemFixes(graph).map(({ kind }) => kind)).toEqual(['keepAnyway']);
});
