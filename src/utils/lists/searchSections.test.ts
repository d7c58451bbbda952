import { searchSections } from './searchSections';

const FIRST_ROW = ['Camera 1', 'Router', 'IN 2'];
const SECOND_ROW = ['Camera 2', 'Bühne', 'IN 3'];
const SECTIONS = [{ id: 'all', rows: [FIRST_ROW, SECOND_ROW] }];

function searchRows(query) {
  return searchSections(SECTIONS, query, (texts) => texts).flatMap(({ rows }) => rows);
}

it('prefers rows that have the whole query in one text', () => {
  expect(searchRows('camera 2')).toEqual([SECOND_ROW]);
});

it('finds words that are in different texts', () => {
  expect(searchRows('buhne camera')).toEqual([SECOND_ROW]);
});

it('drops a section without matches', () => {
  expect(searchSections(SECTIONS, 'monitor', (texts) => texts)).toEqual([]);
});
