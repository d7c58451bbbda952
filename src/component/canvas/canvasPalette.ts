import type { CanvasPalette } from '../../types/scene';
import { memoizeByObject } from '../../utils/collections/memoize';
import { applyOpacity, CABLE_COLORS, DARK_COLORS } from '../theme/colors';
import { type Theme, useTheme } from '../theme/theme';

const GRID_OPACITY = 0.28;

const getCanvasPalette = memoizeByObject(({ colors }: Theme): CanvasPalette => ({
  cable: {
    ...CABLE_COLORS,
    warning: DARK_COLORS.warning,
    error: DARK_COLORS.error,
    outline: DARK_COLORS.canvas,
    handle: DARK_COLORS.text,
  },
  grid: applyOpacity(colors.textSecondary, GRID_OPACITY),
  selection: colors.text,
}));

export function useCanvasPalette(): CanvasPalette {
  return getCanvasPalette(useTheme());
}
