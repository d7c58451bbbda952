import { useWindowDimensions } from 'react-native';

import { TEXT_STYLES, type TextVariant } from './typography';

/** Returns the height of one line at the system's text size, to centre an icon on that line. */
export function useLineHeight(variant: TextVariant): number {
  return TEXT_STYLES[variant].lineHeight * useWindowDimensions().fontScale;
}
