import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import type { ConnectionResult } from '../../store/devices/canvasDrag';
import { CanvasToolbar } from './CanvasToolbar';
import { FirstCableHint } from './FirstCableHint';
import { HighlightBar } from './HighlightBar';
import { NewCableBar } from './NewCableBar';
import { RefusalBar } from './RefusalBar';
import { ZoomButtons } from './ZoomButtons';

interface CanvasControlsProps {
  /** True during a drag, whose target may lie under a control. */
  isHidden: boolean;
  connectionResult: ConnectionResult | undefined;
  onDismissResult: () => void;
  onFit: () => void;
  onZoom: (factor: number) => void;
}

export const CanvasControls = memo(function CanvasControls({
  isHidden,
  connectionResult,
  onDismissResult,
  onFit,
  onZoom,
}: CanvasControlsProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const isWide = useIsWideLayout();
  const isLow = useIsLowLayout();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.controls,
        isLow && styles.lowControls,
        { paddingBottom },
        isHidden && styles.hidden,
      ]}
    >
      <View style={styles.notices}>
        <View style={styles.hint}>
          <FirstCableHint />
        </View>
        {!connectionResult && <HighlightBar />}
        {connectionResult?.cable && (
          <NewCableBar cableId={connectionResult.cable.id} onDismiss={onDismissResult} />
        )}
        {connectionResult && !connectionResult.cable && (
          <RefusalBar result={connectionResult} onDismiss={onDismissResult} />
        )}
      </View>
      <CanvasToolbar onFit={onFit} />
      {isWide && !isLow && <ZoomButtons onZoom={onZoom} />}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  lowControls: { flexDirection: 'row-reverse' },
  hidden: { opacity: 0 },
  hint: { flex: 1, maxWidth: '100%', pointerEvents: 'none' },
  notices: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
