import fc from 'fast-check';

import { graphHistoryArbitrary } from '../../../dev/factories/randomEdits';
import { createGraphFromWires, getCable } from '../../../dev/factories/wiring';
import type { SetupGraph } from '../../types/graph';
import { previewChanges } from '../graph/createSetupGraph';
import { deleteRecord, putRecord } from '../records/recordChanges';
import { checkCable } from './checkConnection';
import { reuseCableChecks } from './reuseCableChecks';

function checkAllCables(graph: SetupGraph) {
  return [...graph.cables.values()].map((cable) => checkCable(graph, cable));
}

function capSetupAt3g(graph: SetupGraph) {
  return previewChanges(graph, [putRecord('setup', { ...graph.setup, maxSdiRateGbps: 2.97 })]);
}

it('keeps the result of a cable that an edit does not affect', () => {
  const graph = createGraphFromWires([
    ['camera3g/sdi-out', 'router/sdi-in-1'],
    ['microphone/out', 'preamplifier/mic-in-1'],
  ]);
  reuseCableChecks(graph);
  const [videoCheck] = checkAllCables(graph);

  const editedGraph = previewChanges(graph, [deleteRecord('cable', getCable(graph, 'V002'))]);
  reuseCableChecks(editedGraph);

  expect(checkAllCables(editedGraph)[0]).toBe(videoCheck);
});

it('checks a cable again when the location of its devices is edited', () => {
  const graph = createGraphFromWires([['camera12g/sdi-out', 'router/sdi-in-1']]);
  const [location] = graph.locations.values();
  reuseCableChecks(graph);
  checkAllCables(graph);

  const editedGraph = previewChanges(graph, [
    putRecord('location', { ...location, localRunM: 500 }),
  ]);
  reuseCableChecks(editedGraph);

  expect(checkAllCables(editedGraph)[0].violations[0].ruleId).toBe('max-run-exceeded');
});

it('drops the signal of a deleted cable from the feed of a router', () => {
  const graph = createGraphFromWires([
    ['camera12g/sdi-out', 'router/sdi-in-1'],
    ['router/sdi-out-1', 'monitor3g/sdi-in-1'],
  ]);
  reuseCableChecks(graph);
  expect(checkAllCables(graph)[1].status).toBe('warning');

  const editedGraph = previewChanges(graph, [deleteRecord('cable', getCable(graph, 'V001'))]);
  reuseCableChecks(editedGraph);

  expect(checkAllCables(editedGraph)[0].status).toBe('ok');
});

it("checks a cable again when it repeats a source above the setup's new SDI cap", () => {
  const graph = createGraphFromWires([
    ['camera12g/sdi-out', 'distributionAmplifier/sdi-in'],
    ['distributionAmplifier/sdi-out-1', 'router/sdi-in-1'],
  ]);
  reuseCableChecks(graph);
  expect(checkAllCables(graph)[1]).toMatchObject({ status: 'ok', signal: { id: 'sdi-12g' } });

  const cappedGraph = capSetupAt3g(graph);
  reuseCableChecks(cappedGraph);

  expect(checkAllCables(cappedGraph)[1].signal.id).toBe('sdi-3g');
});

it("checks an unfed router output again under the setup's new SDI cap", () => {
  const graph = createGraphFromWires([['router/sdi-out-1', 'monitor12g/sdi-in-1']]);
  reuseCableChecks(graph);
  checkAllCables(graph);

  const cappedGraph = capSetupAt3g(graph);
  reuseCableChecks(cappedGraph);

  expect(checkAllCables(cappedGraph)[0].signal.id).toBe('sdi-3g');
});

it("keeps the result of a cable whose sockets are within the setup's new SDI cap", () => {
  const graph = createGraphFromWires([['camera3g/sdi-out', 'monitor3g/sdi-in-1']]);
  reuseCableChecks(graph);
  const [check] = checkAllCables(graph);

  const cappedGraph = capSetupAt3g(graph);
  reuseCableChecks(cappedGraph);

  expect(checkAllCables(cappedGraph)[0]).toBe(check);
});

it('equals a fresh computation after any series of edits', () => {
  const property = fc.property(graphHistoryArbitrary, (graphs) => {
    for (const graph of graphs) {
      reuseCableChecks(graph);

      // A copy of the graph has no cached results.
      expect(checkAllCables(graph)).toEqual(checkAllCables({ ...graph }));
    }
  });

  fc.assert(property, { seed: 28, numRuns: 60, endOnFailure: true });
});
