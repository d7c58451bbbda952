import { getBounds } from '../../canvas/rects';
import { findConnectorType, listConnectorTypes } from '../../catalogue/cablingTypes';
import { listDuplicates } from '../../collections/listDuplicates';
import { drawConnector } from './drawConnector';

const SIZE_TOLERANCE_MM = 0.1;
/** A hexagonal nut is this much smaller across its flats than across its corners. */
const HEXAGON_HEIGHT_RATIO = Math.cos(Math.PI / 6);

function listContours(connectorType) {
  return drawConnector(connectorType).flatMap((fill) => fill.contours);
}

function listFailingIds(isValid) {
  return listConnectorTypes()
    .filter((connectorType) => !isValid(connectorType))
    .map(({ id }) => id);
}

/** Returns twice the area, positive for a clockwise contour (shoelace formula, y downward). */
function measureSignedArea(contour) {
  return contour.reduce((sum, vertex, index) => {
    const nextVertex = contour[(index + 1) % contour.length];
    return sum + vertex.xMm * nextVertex.yMm - nextVertex.xMm * vertex.yMm;
  }, 0);
}

it('draws every connector at its catalogue width', () => {
  const failingIds = listFailingIds((connectorType) => {
    const { widthMm } = getBounds(listContours(connectorType).flat());
    return Math.abs(widthMm - connectorType.widthMm) < SIZE_TOLERANCE_MM;
  });

  expect(failingIds).toEqual([]);
});

it('draws every connector at its catalogue height', () => {
  const failingIds = listFailingIds((connectorType) => {
    const { heightMm } = getBounds(listContours(connectorType).flat());
    return [1, HEXAGON_HEIGHT_RATIO].some(
      (ratio) => Math.abs(heightMm - connectorType.heightMm * ratio) < SIZE_TOLERANCE_MM,
    );
  });

  expect(failingIds).toEqual([]);
});

it('draws only clockwise contours, which merge without holes', () => {
  const failingIds = listFailingIds((connectorType) =>
    listContours(connectorType).every((contour) => measureSignedArea(contour) > 0),
  );

  expect(failingIds).toEqual([]);
});

it('gives every connector type its own drawing', () => {
  const duplicates = listDuplicates(listConnectorTypes(), (connectorType) =>
    JSON.stringify(drawConnector(connectorType)),
  );

  expect(duplicates.map(({ id }) => id)).toEqual([]);
});

it.each([
  ['xlr3-f', 3, 'holes'],
  ['xlr7-m', 7, 'contacts'],
  ['de9-m', 9, 'contacts'],
  ['db25-f', 25, 'holes'],
  ['hd26-f', 26, 'holes'],
  ['hirose-12', 12, 'holes'],
  ['rj45', 8, 'contacts'],
])('draws %s with %d %s', (connectorTypeId, expectedCount, layer) => {
  const fills = drawConnector(findConnectorType(connectorTypeId));

  expect(fills.find((fill) => fill.layer === layer).contours).toHaveLength(expectedCount);
});
