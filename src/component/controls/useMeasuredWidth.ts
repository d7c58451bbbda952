import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, undefined until its first layout, and the handler for its `onLayout`. */
export function useMeasuredWidth(): [number | undefined, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number>();
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen may be laid out with no width.
    if (layout.width > 0) setWidth(layout.width);
  }
  return [width, handleLayout];
}
