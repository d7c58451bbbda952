import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { createThemedStyles } from '../../component/theme/theme';
import { useSetupGraph } from '../../store/core/storeContext';
import type { ScreenSize } from '../../types/canvas';
import { WiringCanvas } from './WiringCanvas';
import { WiringEmptyState } from './WiringEmptyState';

export function WiringView(): ReactElement {
  const styles = useStyles();
  const isEmpty = useSetupGraph().instances.size === 0;
  const [size, setSize] = useState<ScreenSize>();

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that another one covers can report an empty size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={styles.view} onLayout={updateSize}>
      {isEmpty ? <WiringEmptyState /> : size && <WiringCanvas size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
