import type { PanelDetail } from '../../types/drawing';
import { MAX_LABEL_FONT_SIZE_MM } from './placeSocketLabels';

const MIN_LEGIBLE_FONT_SIZE = 4.5;

export function isLegible(fontSizeMm: number, pointsPerMm: number): boolean {
  return fontSizeMm * pointsPerMm >= MIN_LEGIBLE_FONT_SIZE;
}

/** Placing socket labels is a third of a panel's drawing time, so it waits until one is legible. */
export function selectConnectorDetail(pointsPerMm: number): PanelDetail {
  return isLegible(MAX_LABEL_FONT_SIZE_MM, pointsPerMm) ? 'full' : 'connectors';
}
