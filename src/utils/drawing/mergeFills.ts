import type { PathShape } from '../../types/drawing';
import { formatPathData, type Contour } from './contour';

export interface Fill {
  /** Fills with a higher `zIndex` are painted later. */
  zIndex: number;
  color: string;
  contours: readonly Contour[];
}

/** Returns one path for each combination of `zIndex` and `color`, in paint order. */
export function mergeFills(fills: readonly Fill[]): PathShape[] {
  const pathsByStyle = new Map<string, { zIndex: number; fillColor: string; pathData: string }>();
  for (const { zIndex, color, contours } of fills) {
    const styleKey = `${zIndex}${color}`;
    const path = pathsByStyle.get(styleKey) ?? { zIndex, fillColor: color, pathData: '' };
    path.pathData += formatPathData(contours);
    pathsByStyle.set(styleKey, path);
  }
  return [...pathsByStyle.values()]
    .sort((first, second) => first.zIndex - second.zIndex)
    .map(({ pathData, fillColor }) => ({ pathData, fillColor }));
}
