import { createFlypackContent } from '../../../dev/factories/flypack';
import { createGraph } from '../../../dev/factories/graph';
import { createCable } from '../../../dev/factories/records';
import { listPatchSections } from './listPatchSections';

function listNumbersByTitle(order, content) {
  const sections = listPatchSections(createGraph(createFlypackContent(content)), order);
  return sections.map(({ title, rows }) => [title, rows.map(({ cable }) => cable.cableNumber)]);
}

it('lists the cables of each device in natural socket order', () => {
  expect(listNumbersByTitle('device')).toEqual([
    ['Camera', ['V001']],
    ['Router', ['V001', 'V002', 'V003', 'V004']],
    ['Subrouter', ['V004', 'V003', 'V002']],
  ]);
});

it('lists a cable under the case or location of each end', () => {
  expect(listNumbersByTitle('case')).toEqual([
    ['Video case', ['V001', 'V002', 'V003', 'V004']],
    ['Gallery case', ['V004', 'V003', 'V002']],
    ['Stage', ['V001']],
  ]);
});

it('lists a cable within one location once', () => {
  expect(listNumbersByTitle('case', { rackCases: [] })).toEqual([
    ['Stage', ['V001', 'V002', 'V003', 'V004']],
  ]);
});

it('keeps a cable that has lost both devices', () => {
  const cables = [createCable('deleted/out', 'deleted/in')];

  expect(listNumbersByTitle('case', { cables })).toEqual([[undefined, ['V001']]]);
});
