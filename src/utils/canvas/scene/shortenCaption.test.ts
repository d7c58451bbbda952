import { shortenCaption } from './shortenCaption';

it('leaves a name that fits unchanged', () => {
  expect(shortenCaption('Power supply 3', 200, 10)).toBe('Power supply 3');
});

it('keeps the number of a name that is too wide', () => {
  expect(shortenCaption('Power supply 3', 56, 10)).toMatch(/^Power.*… 3$/);
});

it('shows only the number where no letter fits beside it', () => {
  expect(shortenCaption('Power supply 12', 16, 10)).toBe('12');
});
