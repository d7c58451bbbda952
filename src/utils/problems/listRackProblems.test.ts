import { createGraph, type SetupContent } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createMountedInstance, createRackContent } from '../../../dev/factories/rack';
import { createRackCase, createRackItem } from '../../../dev/factories/records';
import { describeProblem } from './describeProblem';
import { listSetupProblems } from './listSetupProblems';

function listReasons(content: SetupContent) {
  const graph = createGraph(createRackContent(content));
  return listSetupProblems(graph).flatMap(
    (problem) => describeProblem(graph, problem, createLocalization()).reasons,
  );
}

it('reports an overlap once', () => {
  const instances = [
    createMountedInstance('Mixer', 'two-unit', 8),
    createMountedInstance('Router', 'one-unit', 7),
  ];

  expect(listReasons({ instances })).toEqual(['Router overlaps Mixer at U 7.']);
});

it('reports an item outside its case', () => {
  const rackItems = [createRackItem('case', { rackUnitTop: 14 })];

  expect(listReasons({ rackItems })).toEqual(['Shelf is at U 14, but Video case has 12 U.']);
});

it('reports a device that is deeper than its case', () => {
  const reasons = listReasons({
    rackCases: [createRackCase({ id: 'case', depthMm: 400 })],
    instances: [createMountedInstance('Mixer', 'two-unit', 8)],
  });

  expect(reasons).toEqual(['Mixer is 450 mm deep, Video case only 400 mm.']);
});

it('accepts two devices that fit back to back', () => {
  const instances = [
    createMountedInstance('Router', 'one-unit', 8),
    createMountedInstance('Switcher', 'one-unit', 8, { side: 'rear' }),
  ];

  expect(listReasons({ instances })).toEqual([]);
});
