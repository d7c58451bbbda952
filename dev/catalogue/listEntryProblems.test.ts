import { listEntryProblems } from './listEntryProblems';

const panel = {
  side: 'rear',
  widthMm: 482.6,
  heightMm: 43.7,
  faceplateColor: '#202020',
  layoutAccuracy: 'approximate',
};
const entry = {
  id: 'maker-model',
  maker: 'Maker',
  model: 'Model',
  category: 'router',
  rackUnits: 0,
  panels: [panel],
};

it.each([
  ['a misspelled field', { depthMM: 100 }, 'depthMM'],
  [
    'a measured panel without a reference',
    { panels: [{ ...panel, layoutAccuracy: 'measured' }] },
    'referenceUrl',
  ],
  ['a rack device without a front', { rackUnits: 1 }, 'front and a rear'],
  ['a generic device without a German name', { isGeneric: true }, 'modelDe'],
  [
    'a route that cannot be expanded',
    { routes: [{ from: ['a'], to: ['b', 'c'], mode: 'fixed', isPairwise: true }] },
    'unequal length',
  ],
])('reports %s', (_description, fields, expectedText) => {
  expect(listEntryProblems({ ...entry, ...fields })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
