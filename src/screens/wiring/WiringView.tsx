import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '../../component/controls/useMeasuredSize';
import { createThemedStyles } from '../../component/theme/theme';
import { useSetupGraph } from '../../store/core/storeContext';
import { WiringCanvas } from './WiringCanvas';
import { WiringEmptyState } from './WiringEmptyState';

export function WiringView(): ReactElement {
  const styles = useStyles();
  const isEmpty = useSetupGraph().instances.size === 0;
  const [size, handleLayout] = useMeasuredSize();

  return (
    <View testID="wiring-canvas" style={styles.view} onLayout={handleLayout}>
      {isEmpty ? <WiringEmptyState /> : size && <WiringCanvas size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  view: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
