import { createImageFrame, panImageFrame, zoomImageFrame } from './imageFrame';

const PANEL = { widthMm: 400, heightMm: 40 };
const FRAME = { xMm: 0, yMm: -130, widthMm: 400, heightMm: 300 };

it('centres a new picture at the width of the panel', () => {
  expect(createImageFrame(PANEL, 4 / 3)).toEqual(FRAME);
});

it('zooms around the focal point', () => {
  expect(zoomImageFrame(FRAME, PANEL, { xMm: 100, yMm: 20 }, 2)).toEqual({
    xMm: -100,
    yMm: -280,
    widthMm: 800,
    heightMm: 600,
  });
});

it('stops a pan before the picture leaves the centre of the panel', () => {
  expect(panImageFrame(FRAME, PANEL, { xMm: 900, yMm: -900 })).toMatchObject({
    xMm: 200,
    yMm: -280,
  });
});
