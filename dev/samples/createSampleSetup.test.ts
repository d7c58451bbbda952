import { listSetupProblems } from '../../src/utils/problems/listSetupProblems';
import { createGraph } from '../factories/graph';
import { createSampleSetup } from './createSampleSetup';

const graph = createGraph(createSampleSetup('medium', 1));

it('has 100 devices and 600 cables in the medium size', () => {
  expect([graph.instances.size, graph.cables.size]).toEqual([100, 600]);
});

it('has no problem', () => {
  expect(listSetupProblems(graph)).toHaveLength(0);
});

it('is the same for the same seed', () => {
  expect(createSampleSetup('small', 7)).toEqual(createSampleSetup('small', 7));
});
