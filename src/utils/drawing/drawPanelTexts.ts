import type { PanelElement } from '../../types/catalogue';
import type { PanelDetail, PointMm, TextShape } from '../../types/drawing';
import { createFootprintIndex, type Footprint } from './footprint';
import { measurePanelTextMm } from './measurePanelText';
import { selectContrastColor } from './panelColors';
import { findSurfaceColor } from './panelElementShapes';
import type { PanelGeometry } from './panelGeometry';
import { placeSocketLabels } from './placeSocketLabels';
import { getSocketCenterMm } from './socketGeometry';

/** The share of a button or display that its legend may cover. */
const LEGEND_WIDTH_FRACTION = 0.8;
const LEGEND_HEIGHT_FRACTION = 0.4;

type ElementText = Omit<TextShape, 'color'> & { color?: string };

function createPointFootprint({ xMm, yMm }: PointMm): Footprint {
  return { xMm, yMm, widthMm: 0, heightMm: 0 };
}

/** Returns the text of `element`, reduced in size where it would exceed the element's width. */
function drawElementText({
  kind,
  text,
  xMm,
  yMm,
  widthMm,
  heightMm,
  color,
}: PanelElement): ElementText[] {
  if (!text) {
    return [];
  }
  const isLegend = kind !== 'text';
  const fontSizeMm = Math.min(
    heightMm * (isLegend ? LEGEND_HEIGHT_FRACTION : 1),
    (widthMm * (isLegend ? LEGEND_WIDTH_FRACTION : 1)) / measurePanelTextMm(text, 1),
  );
  return [{ text, xMm, yMm, fontSizeMm, maxWidthMm: widthMm, color: isLegend ? undefined : color }];
}

/** A label may lie on a plate, or on an element that holds sockets, such as an option card. */
function listElementObstacles({ panel, sockets }: PanelGeometry): Footprint[] {
  const socketCenters = createFootprintIndex(
    sockets.map((socket) => createPointFootprint(getSocketCenterMm(panel, socket))),
  );
  return panel.panelElements.filter(
    (element) =>
      element.kind !== 'plate' &&
      element.kind !== 'text' &&
      socketCenters.listOverlaps(element).length === 0,
  );
}

function drawSocketLabels(geometry: PanelGeometry, elementTexts: ElementText[]): ElementText[] {
  const { panel, sockets, ears } = geometry;
  const textAreas = elementTexts.map(({ text, xMm, yMm, fontSizeMm }) => ({
    xMm,
    yMm,
    widthMm: measurePanelTextMm(text, fontSizeMm),
    heightMm: fontSizeMm,
  }));
  return placeSocketLabels(panel, sockets, [
    ...ears,
    ...textAreas,
    ...listElementObstacles(geometry),
  ]);
}

/** Returns the printed texts and the socket labels, each legible on the surface beneath it. */
export function drawPanelTexts(geometry: PanelGeometry, detail: PanelDetail): TextShape[] {
  if (detail === 'dots') return [];
  const { panel } = geometry;
  const elementTexts = panel.panelElements.flatMap(drawElementText);
  const labels = detail === 'full' ? drawSocketLabels(geometry, elementTexts) : [];

  const surfaces = createFootprintIndex(
    panel.panelElements.flatMap((element, paintIndex) => {
      const color = findSurfaceColor(element, panel.faceplateColor);
      return color ? [{ ...element, color, paintIndex }] : [];
    }),
  );
  const selectColorAt = (point: PointMm): string => {
    const [topSurface] = surfaces
      .listOverlaps(createPointFootprint(point))
      .sort((first, second) => second.paintIndex - first.paintIndex);
    return selectContrastColor(topSurface?.color ?? panel.faceplateColor);
  };
  return [...elementTexts, ...labels].map((text) => ({
    ...text,
    color: text.color ?? selectColorAt(text),
  }));
}
