import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFrameRectStyle } from '../../component/canvas/framePosition';
import { ConnectorView } from '../../component/panel/ConnectorView';
import { DARK_COLORS } from '../../component/theme/colors';
import type { Panel } from '../../types/catalogue';
import type { RenderFrame } from '../../types/scene';
import { createSquare, expandRect } from '../../utils/canvas/rects';
import { getSocketFootprint } from '../../utils/drawing/socketGeometry';
import type { SocketDrag } from './useSocketDrag';

const GUIDE_WIDTH = 1;

interface DraggedSocketProps {
  drag: SocketDrag;
  panel: Panel;
  frame: RenderFrame;
}

/** The socket under the finger and its snap guides. Moving these views redraws no `Svg`. */
export function DraggedSocket({
  drag: { socket, center },
  panel,
  frame,
}: DraggedSocketProps): ReactElement {
  const { widthMm, heightMm } = getSocketFootprint(panel, socket);
  const sideMm = Math.max(widthMm, heightMm);
  const guides = [
    center.isSnappedX && { xMm: center.xMm, yMm: 0, widthMm: 0, heightMm: panel.heightMm },
    center.isSnappedY && { xMm: 0, yMm: center.yMm, widthMm: panel.widthMm, heightMm: 0 },
  ]
    .filter((line) => line !== false)
    .map((line) => expandRect(line, GUIDE_WIDTH / 2 / frame.pointsPerMm));
  return (
    <>
      {guides.map((rect, index) => (
        <View
          key={index}
          testID="snap-guide"
          style={[createFrameRectStyle(rect, frame), styles.guide]}
        />
      ))}
      <View
        style={[
          createFrameRectStyle(createSquare(center, sideMm / 2), frame),
          { transform: [{ rotate: `${socket.rotationDeg ?? 0}deg` }] },
        ]}
      >
        <ConnectorView connectorTypeId={socket.connectorTypeId} size={sideMm * frame.pointsPerMm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ guide: { backgroundColor: DARK_COLORS.video } });
