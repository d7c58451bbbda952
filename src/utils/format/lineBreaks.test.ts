import { joinLabelWords, joinLastWords } from './lineBreaks';

it('joins a final length to its unit', () => {
  expect(joinLastWords('The limit is 70 m.')).toBe('The limit is 70\u00a0m.');
});

it('joins the words of a short label', () => {
  expect(joinLabelWords('SDI IN 1')).toBe('SDI\u00a0IN\u00a01');
});

it('lets a long label wrap', () => {
  expect(joinLabelWords('ANALOG AUDIO OUT LEFT')).toBe('ANALOG AUDIO OUT LEFT');
});
