import { createTextFilter } from './textSearch';

const filterNames = createTextFilter(['Bühne Süd', 'Studio A', 'OB-Van 12', 'スタジオ'], (name) => [
  name,
]);

it.each([
  ['ignores accents and case', 'BUHNE', ['Bühne Süd']],
  ['ignores word order', 'a studio', ['Studio A']],
  ['ignores separators', 'obvan12', ['OB-Van 12']],
  ['matches a short term only at the start of a word', 'a', ['Studio A']],
  ['requires every term', 'studio süd', []],
  ['matches other scripts', 'スタ', ['スタジオ']],
])('%s', (_title, query, expected) => {
  expect(filterNames(query)).toEqual(expected);
});

it('keeps every item for a blank query', () => {
  expect(filterNames('  ')).toHaveLength(4);
});
