import { createRenderFrame, needsRedraw, predictViewport } from './renderFrame';

const SIZE = { width: 400, height: 800 };

function createViewport(offsetX: number, pointsPerMm = 2) {
  return { pointsPerMm, offsetX, offsetY: 0 };
}

const frame = createRenderFrame(createViewport(0), SIZE, 1);

describe('the frame that is drawn 101 points into a pan', () => {
  const viewport = createViewport(-101);
  const nextFrame = createRenderFrame(predictViewport(frame, viewport, SIZE), SIZE, 1);

  it('covers the screen', () => {
    expect(needsRedraw(nextFrame, viewport, SIZE)).toBe(false);
  });

  it('lasts further than its margin of 100 points', () => {
    expect(needsRedraw(nextFrame, createViewport(-101 - 170), SIZE)).toBe(false);
  });
});

it('predicts no movement during a pinch', () => {
  const viewport = createViewport(-300, 1);

  expect(predictViewport(frame, viewport, SIZE)).toBe(viewport);
});

it('does not redraw a complete frame during a pan', () => {
  expect(needsRedraw(frame, createViewport(-300), SIZE, true)).toBe(false);
});
