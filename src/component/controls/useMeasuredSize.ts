import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ScreenSize } from '../../types/canvas';

/** Returns a view's size, undefined until its first layout, and the handler for its `onLayout`. */
export function useMeasuredSize(): [ScreenSize | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ScreenSize>();
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that another one covers can report an empty size.
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
