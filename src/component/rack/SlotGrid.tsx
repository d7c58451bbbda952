import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Localization } from '../../types/localization';
import type { CaseDrop, SlotCell } from '../../types/rack';
import { describeSlotCell } from '../../utils/rack/describeDrop';
import { applyOpacity, DARK_COLORS } from '../theme/colors';
import { TEXT_STYLES } from '../theme/typography';
import { createRectStyle } from './rectStyle';

interface SlotGridProps {
  cells: readonly SlotCell[];
  pointsPerMm: number;
  localization: Localization;
  onSelect: (drop: CaseDrop) => void;
}

/** Highlights the free cells. The others are invisible buttons, so that a tap gets its refusal. */
export const SlotGrid = memo(function SlotGrid({
  cells,
  pointsPerMm,
  localization,
  onSelect,
}: SlotGridProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      {cells.map((cell) => (
        <Pressable
          key={`${cell.unit}/${cell.viewColumnIndex}`}
          role="button"
          aria-label={describeSlotCell(cell, localization)}
          onPress={() => onSelect(cell.drop)}
          style={createRectStyle(cell.rect, pointsPerMm)}
        >
          {({ pressed }) =>
            !cell.drop.conflict && (
              <View style={[styles.slot, pressed && styles.pressed]}>
                <Text allowFontScaling={false} style={styles.glyph}>
                  +
                </Text>
              </View>
            )
          }
        </Pressable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1.5,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: applyOpacity(DARK_COLORS.success, 0.6),
    backgroundColor: applyOpacity(DARK_COLORS.success, 0.14),
  },
  pressed: { backgroundColor: applyOpacity(DARK_COLORS.success, 0.45) },
  glyph: { ...TEXT_STYLES.bodyMedium, color: DARK_COLORS.success },
});
