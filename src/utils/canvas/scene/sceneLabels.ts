import type { PointMm, RectMm } from '../../../types/drawing';
import type { PanelCaption, RenderFrame, ScenePanel, SceneText } from '../../../types/scene';
import { isLegible } from '../../drawing/legibility';
import type { CanvasLayout } from '../layoutCanvas';
import { PANEL_GAP_MM } from '../layoutDevice';
import { containsPoint, getRectCenter, intersectsRect } from '../rects';
import { MAX_CAPTION_COUNT } from './budgets';
import { measureCenterOffset } from './renderFrame';

export const CAPTION_HEIGHT = 18;
export const CAPTION_FONT_SIZE = 10;
const MAX_CAPTION_WIDTH = 220;
const CAPTION_GAP = 6;

/** Keeps the `count` items nearest to the centre of the screen, in their original order. */
function limitToCenter<Item>(
  items: readonly Item[],
  getPoint: (item: Item) => PointMm,
  frame: RenderFrame,
  count: number,
): Item[] {
  return items
    .map((item, index) => ({ item, index, offset: measureCenterOffset(getPoint(item), frame) }))
    .sort((first, second) => first.offset - second.offset)
    .slice(0, count)
    .sort((first, second) => first.index - second.index)
    .map(({ item }) => item);
}

/** A caption may be wider than `rect`, up to the next panel or caption on its line. */
function measureCaptionWidthMm(rect: RectMm, layout: CanvasLayout, pointsPerMm: number): number {
  const lineHeightMm = CAPTION_HEIGHT / pointsPerMm;
  const widthMm = Math.max(rect.widthMm, MAX_CAPTION_WIDTH / pointsPerMm);
  const line = { xMm: rect.xMm, yMm: rect.yMm - lineHeightMm, widthMm, heightMm: 2 * lineHeightMm };
  const distancesMm = layout.deviceIndex
    .listItems(line)
    .flatMap(({ panels }) => panels.map((panel) => panel.rect))
    .filter((other) => other.xMm > rect.xMm + rect.widthMm && intersectsRect(other, line))
    .map((other) => other.xMm - rect.xMm - CAPTION_GAP / pointsPerMm);
  return Math.min(widthMm, ...distancesMm);
}

/** A device's further panels have a caption only while it fits into the gap between them. */
export function listCaptions(
  panels: readonly ScenePanel[],
  layout: CanvasLayout,
  frame: RenderFrame,
): PanelCaption[] {
  const fitsPanelGap = PANEL_GAP_MM * frame.pointsPerMm >= CAPTION_HEIGHT;
  const captionedPanels = panels.filter(
    ({ panel, deviceLayout }) => fitsPanelGap || deviceLayout.panels[0]?.panel === panel,
  );
  const getCenter = ({ rect }: ScenePanel): PointMm => getRectCenter(rect);
  return limitToCenter(captionedPanels, getCenter, frame, MAX_CAPTION_COUNT).map((scenePanel) => ({
    scenePanel,
    maxWidthMm: measureCaptionWidthMm(
      fitsPanelGap ? scenePanel.rect : scenePanel.deviceLayout.bounds,
      layout,
      frame.pointsPerMm,
    ),
  }));
}

export function listLegibleTexts(
  panels: readonly ScenePanel[],
  frame: RenderFrame,
  maxCount: number,
): SceneText[] {
  const texts = panels
    .flatMap(({ drawing, rect, deviceLayout }) =>
      drawing.texts
        .filter(({ fontSizeMm }) => isLegible(fontSizeMm, frame.pointsPerMm))
        .map((text) => ({
          ...text,
          xMm: rect.xMm + text.xMm,
          yMm: rect.yMm + text.yMm,
          instanceId: deviceLayout.instance.id,
        })),
    )
    .filter((text) => containsPoint(frame.region, text));
  return limitToCenter(texts, (text) => text, frame, maxCount);
}
