import { sortNaturally } from './textOrder';

it('orders numbers by value', () => {
  expect(sortNaturally(['IN 10', 'IN 2'], String)).toEqual(['IN 2', 'IN 10']);
});

it('orders an umlaut beside its base letter', () => {
  expect(sortNaturally(['Zuspieler', 'Übertrager'], String)).toEqual(['Übertrager', 'Zuspieler']);
});
