import { useWindowDimensions } from 'react-native';

const LOW_LAYOUT_MAX_HEIGHT = 480;

/** True on a phone in landscape. */
export function useIsLowLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= LOW_LAYOUT_MAX_HEIGHT && width > LOW_LAYOUT_MAX_HEIGHT;
}
