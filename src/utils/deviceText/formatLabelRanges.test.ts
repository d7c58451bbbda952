import { formatLabelRanges } from './formatLabelRanges';

it.each([
  [['IN 9', 'IN 10', 'IN 11'], 'IN 9–11'],
  [['IN 1', 'IN 3'], 'IN 1, IN 3'],
  [['SDI 1', 'HDMI 2', 'USB'], 'SDI 1, HDMI 2, USB'],
  [['12G 1 OUT', '12G 2 OUT'], '12G 1–2 OUT'],
])('writes %j as "%s"', (labels, expected) => {
  expect(formatLabelRanges(labels)).toBe(expected);
});
