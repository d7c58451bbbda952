import type { Curve } from '../../../types/canvas';
import type { RectMm } from '../../../types/drawing';
import type { CableTag, RenderFrame, SceneCable } from '../../../types/scene';
import { formatSocketName } from '../../graph/socketNodes';
import { getCurvePoint } from '../cableCurves';
import { containsPoint, expandRect, getRectCenter, intersectsRect } from '../rects';
import { clampValue } from '../viewport';
import { MAX_TAG_COUNT } from './budgets';

export const TAG_HEIGHT = 20;
export const MAX_TAG_WIDTH = 240;
const TAG_PADDING = 20;
const TAG_GAP = 3;
const CHARACTER_WIDTH = 6;
const CANDIDATE_COUNT = 40;

export interface TagRequest {
  cable: SceneCable;
  /** The tag sits near this end and names the other one. */
  nearEnd: 'from' | 'to';
}

/** Returns the first free rectangle along `curve` that is on screen. */
function findTagRect(
  curve: Curve,
  width: number,
  obstacles: readonly RectMm[],
  { visibleRegion, pointsPerMm }: RenderFrame,
): RectMm | undefined {
  const widthMm = width / pointsPerMm;
  const heightMm = (TAG_HEIGHT + TAG_GAP) / pointsPerMm;
  const area = expandRect(visibleRegion, -heightMm / 2);
  for (let index = 1; index < CANDIDATE_COUNT; index += 1) {
    // Squaring concentrates the candidates near the start, which is all a long cable has on screen.
    const point = getCurvePoint(curve, (index / CANDIDATE_COUNT) ** 2);
    if (!containsPoint(area, point)) continue;
    const xMm = clampValue(point.xMm - widthMm / 2, area.xMm, area.xMm + area.widthMm - widthMm);
    const rect = { xMm, yMm: point.yMm - heightMm / 2, widthMm, heightMm };
    if (!obstacles.some((obstacle) => intersectsRect(obstacle, rect))) return rect;
  }
  return undefined;
}

/** Positions tags on their cables, clear of `obstacles` and each other. One without room is omitted. */
export function positionCableTags(
  requests: readonly TagRequest[],
  obstacles: readonly RectMm[],
  frame: RenderFrame,
): CableTag[] {
  const occupiedRects = [...obstacles];
  const tags: CableTag[] = [];
  for (const { cable, nearEnd } of requests) {
    if (tags.length === MAX_TAG_COUNT) break;
    const { curve, from, to } = cable.layout;
    const { id, cableNumber } = cable.layout.cable;
    const isOutgoing = nearEnd === 'from';
    const farEndText = isOutgoing
      ? `→ ${formatSocketName(to.node)}`
      : `← ${formatSocketName(from.node)}`;
    const textWidth = (cableNumber.length + farEndText.length) * CHARACTER_WIDTH;
    const rect = findTagRect(
      isOutgoing ? curve : [curve[3], curve[2], curve[1], curve[0]],
      Math.min(textWidth + TAG_PADDING, MAX_TAG_WIDTH),
      occupiedRects,
      frame,
    );
    if (!rect) continue;
    occupiedRects.push(rect);
    const key = `${id} ${nearEnd}`;
    tags.push({ ...getRectCenter(rect), key, cableNumber, farEndText, color: cable.color });
  }
  return tags;
}
