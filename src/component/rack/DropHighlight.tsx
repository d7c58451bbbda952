import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CaseDrop, CaseLayout, RackOccupant } from '../../types/rack';
import { getFootprintRect } from '../../utils/rack/caseGeometry';
import { applyOpacity, DARK_COLORS } from '../theme/colors';
import { createRectStyle } from './rectStyle';

interface DropHighlightProps {
  layout: CaseLayout;
  drop: CaseDrop;
  pointsPerMm: number;
}

/** Marks the space of a drop: solid green, or dashed red with its obstacles filled. */
export function DropHighlight({ layout, drop, pointsPerMm }: DropHighlightProps): ReactElement {
  const { conflict, footprint } = drop;
  const obstacles = conflict?.kind === 'overlap' ? conflict.obstacles : [];
  const getPosition = (occupant: RackOccupant): ViewStyle =>
    createRectStyle(getFootprintRect(layout, occupant), pointsPerMm);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {obstacles.map((obstacle) => (
        <View
          key={obstacle.id}
          testID="rack-obstacle"
          style={[getPosition(obstacle), styles.obstacle]}
        />
      ))}
      <View
        style={[
          getPosition(footprint),
          styles.outline,
          conflict ? styles.refused : styles.accepted,
        ]}
      />
    </View>
  );
}

// A case is dark in both appearances.
const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  obstacle: { backgroundColor: applyOpacity(DARK_COLORS.error, 0.42) },
  outline: { borderWidth: 2, borderRadius: 3 },
  accepted: {
    borderColor: DARK_COLORS.success,
    backgroundColor: applyOpacity(DARK_COLORS.success, 0.28),
  },
  refused: { borderColor: DARK_COLORS.error, borderStyle: 'dashed' },
});
