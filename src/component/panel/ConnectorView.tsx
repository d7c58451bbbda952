import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { ConnectorType } from '../../types/cabling';
import { createSquare } from '../../utils/canvas/rects';
import { findConnectorType } from '../../utils/catalogue/cablingTypes';
import { memoizeByObject } from '../../utils/collections/memoize';
import { drawConnector } from '../../utils/drawing/connectors/drawConnector';
import { mergeFills } from '../../utils/drawing/mergeFills';
import { formatViewBox } from '../canvas/framePosition';
import { DrawingPaths } from './DrawingPaths';

interface ConnectorViewProps {
  connectorTypeId: string;
  /** The side of the square that the connector's longer dimension fills, in points. */
  size: number;
}

const getDrawing = memoizeByObject((connectorType: ConnectorType) => ({
  paths: mergeFills(drawConnector(connectorType)),
}));

export const ConnectorView = memo(function ConnectorView({
  connectorTypeId,
  size,
}: ConnectorViewProps): ReactElement | null {
  const connectorType = findConnectorType(connectorTypeId);
  if (!connectorType) return null;
  const sideMm = Math.max(connectorType.widthMm, connectorType.heightMm);
  const viewBox = formatViewBox(createSquare({ xMm: 0, yMm: 0 }, sideMm / 2));
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      <DrawingPaths drawing={getDrawing(connectorType)} />
    </Svg>
  );
});
