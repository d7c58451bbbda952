export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, control: 12, card: 14, sheet: 22, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
/** The widest that a single column of rows or text gets. */
export const MAX_CONTENT_WIDTH = 680;
export const ICON_STROKE_WIDTH = 1.8;
export const DISABLED_OPACITY = 0.38;
/** The part of a view's height that the inspector covers at most, where it is a bottom sheet. */
export const INSPECTOR_HEIGHT_FRACTION = 0.6;
export const TRANSITION_DURATION_MS = 200;
export const EXIT_DURATION_MS = 140;
export const FLOATING_SHADOW = '0 4px 24px rgba(0, 0, 0, 0.22)';
