import {
  convertToCanvas,
  fitViewport,
  keepInArea,
  keepWidthInArea,
  resizeViewport,
  zoomViewport,
} from './viewport';

const viewport = { pointsPerMm: 1, offsetX: 0, offsetY: 0 };
const area = { x: 20, y: 20, width: 400, height: 200 };

it('keeps the focal point still when zooming reaches its limit', () => {
  const zoomed = zoomViewport(viewport, { x: 100, y: 50 }, 1000);

  expect(convertToCanvas({ x: 100, y: 50 }, zoomed)).toEqual({ xMm: 100, yMm: 50 });
});

it('centres fitted bounds', () => {
  const bounds = { xMm: 0, yMm: 0, widthMm: 800, heightMm: 200 };

  expect(fitViewport(bounds, area)).toEqual({ pointsPerMm: 0.5, offsetX: 20, offsetY: 70 });
});

it('leaves the viewport alone for bounds inside the area', () => {
  expect(keepInArea(viewport, { xMm: 50, yMm: 50, widthMm: 40, heightMm: 40 }, area)).toEqual(
    viewport,
  );
});

it('pans covered bounds just into the area', () => {
  const bounds = { xMm: 50, yMm: 300, widthMm: 40, heightMm: 40 };

  expect(keepInArea(viewport, bounds, area)).toEqual({ ...viewport, offsetY: 220 - 340 });
});

it('moves nothing when only the width changes', () => {
  expect(resizeViewport(viewport, { width: 1180, height: 700 }, { width: 840, height: 700 })).toBe(
    viewport,
  );
});

it.each([
  [300, -80],
  [500, 0],
])('keeps a width of %d mm in the area with an offsetX of %d', (widthMm, offsetX) => {
  const bounds = { xMm: 200, yMm: 900, widthMm, heightMm: 40 };

  expect(keepWidthInArea(viewport, bounds, area)).toEqual({ ...viewport, offsetX });
});
