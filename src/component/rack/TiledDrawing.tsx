import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing, RectMm } from '../../types/drawing';
import { intersectsRect } from '../../utils/canvas/rects';
import { DrawingPaths } from '../panel/DrawingPaths';
import { RegionSvg } from '../panel/RegionSvg';

const TILE_HEIGHT = 128;
/** Hides the seam that rounding to physical pixels would leave between two tiles. */
const TILE_OVERLAP = 1;

interface TiledDrawingProps {
  drawing: Drawing;
  pointsPerMm: number;
  /** Only the tiles that intersect this region are mounted. Defaults to all of them. */
  region?: RectMm;
}

/**
 * The paths of a drawing, at the top left of the parent view. Each `Svg` is a native bitmap, and one
 * of a whole 48 RU case would exceed the 4,096-pixel texture limit of many phones.
 */
export function TiledDrawing({ drawing, pointsPerMm, region }: TiledDrawingProps): ReactElement {
  const { widthMm } = drawing;
  const width = widthMm * pointsPerMm;
  const totalHeight = drawing.heightMm * pointsPerMm;
  return (
    <View aria-hidden style={[styles.layer, { width, height: totalHeight }]}>
      {Array.from({ length: Math.ceil(totalHeight / TILE_HEIGHT) }, (_, index) => {
        const top = index * TILE_HEIGHT;
        const height = Math.min(TILE_HEIGHT, totalHeight - top) + TILE_OVERLAP;
        const tile = { xMm: 0, yMm: top / pointsPerMm, widthMm, heightMm: height / pointsPerMm };
        if (region && !intersectsRect(region, tile)) return null;
        return (
          <RegionSvg key={index} region={tile} pointsPerMm={pointsPerMm} style={{ top }}>
            <DrawingPaths drawing={drawing} />
          </RegionSvg>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
