import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { SetupThumbnailData } from '../../types/canvas';
import type { Catalogue } from '../../types/catalogue';
import { createCablePathData, strokeCables } from '../../utils/canvas/scene/drawCables';
import { groupBy } from '../../utils/collections/groupBy';
import { drawPanel } from '../../utils/drawing/drawPanel';
import { DrawingPaths } from '../panel/DrawingPaths';
import { useCanvasPalette } from './canvasPalette';
import { formatViewBox } from './framePosition';
import { PositionedDrawing } from './PositionedDrawing';

const CABLE_WIDTH_MM = 3;

interface SetupThumbnailProps {
  thumbnail: SetupThumbnailData;
  catalogue: Catalogue;
}

/** Fills its parent with one `Svg`. A panel that has left the catalogue is omitted. */
export const SetupThumbnail = memo(function SetupThumbnail({
  thumbnail: { region, panels, cables },
  catalogue,
}: SetupThumbnailProps): ReactElement {
  const colors = useCanvasPalette().cable;
  const paths = [...groupBy(cables, ({ family }) => family)].flatMap(([family, group]) => {
    const pathData = group.map(({ curve }) => createCablePathData(curve)).join('');
    return strokeCables(pathData, CABLE_WIDTH_MM, colors[family], colors.outline);
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.thumbnail]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={formatViewBox(region)}
        preserveAspectRatio="xMidYMid slice"
      >
        {panels.map(({ catalogueDeviceId, side, xMm, yMm }, index) => {
          const device = catalogue.findDevice(catalogueDeviceId);
          if (!device?.panels.some((panel) => panel.side === side)) return null;
          const drawing = drawPanel(device, side, 'connectors');
          return <PositionedDrawing key={index} drawing={drawing} xMm={xMm} yMm={yMm} />;
        })}
        <DrawingPaths drawing={{ paths }} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ thumbnail: { overflow: 'hidden', pointerEvents: 'none' } });
