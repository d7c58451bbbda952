import { createStockItem } from '../../../dev/factories/records';
import { listStockCards } from './listStockCards';

it('splits the 50 lengths of one type into cards of at most 24 rows', () => {
  const rows = Array.from({ length: 50 }, (_, index) => createStockItem({ lengthM: index + 1 }));

  const cards = listStockCards([{ id: 'bnc', title: 'BNC', rows }]);

  expect(cards.map(({ items }) => items)).toEqual([
    rows.slice(0, 24),
    rows.slice(24, 48),
    rows.slice(48),
  ]);
});
