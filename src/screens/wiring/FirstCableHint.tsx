import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasNotice } from '../../component/canvas/CanvasNotice';
import { useAppState, useLocalization, useSetupGraph } from '../../store/core/storeContext';

export function useIsFirstCableHintVisible(): boolean {
  const { instances, cables } = useSetupGraph();
  const hasInspector = useAppState(({ workspace }) => workspace.inspectorTarget !== undefined);
  return instances.size > 1 && cables.size === 0 && !hasInspector;
}

export function FirstCableHint(): ReactElement | null {
  const { translate } = useLocalization();
  if (!useIsFirstCableHintVisible()) return null;
  return (
    <View style={styles.hint}>
      <CanvasNotice
        tone="neutral"
        icon={Pointer}
        title={translate('wiring.firstCable.title')}
        message={translate('wiring.firstCable.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hint: { flexDirection: 'row', pointerEvents: 'none' } });
