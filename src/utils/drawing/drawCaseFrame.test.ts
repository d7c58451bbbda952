import { drawCaseFrame } from './drawCaseFrame';

it('numbers the units from the bottom up', () => {
  const texts = [...drawCaseFrame(3, 'color').texts].sort(
    (first, second) => first.yMm - second.yMm,
  );

  expect(texts.map(({ text }) => text)).toEqual(['3', '2', '1']);
});

it('uses only black and white in the outline style', () => {
  const { paths, texts } = drawCaseFrame(12, 'outline');

  const colors = [
    ...paths.flatMap((path) => [path.fillColor, path.strokeColor]),
    ...texts.map(({ color }) => color),
  ];

  expect(new Set(colors)).toEqual(new Set(['#000000', '#FFFFFF']));
});
