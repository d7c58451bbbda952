import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { useMeasuredSize } from '../../component/controls/useMeasuredSize';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { showSide } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { type EditorState, selectPanel, selectSocket } from '../../store/deviceEditor/editorStore';
import { formatDecimal } from '../../utils/format/formatNumber';
import { PanelCanvas } from './PanelCanvas';
import { StageHint } from './StageHint';

function selectHintKey(state: EditorState): 'row' | 'route' | 'move' | 'place' | 'size' {
  if (state.tool?.kind === 'row') return 'row';
  if (state.step === 'routes' && state.device.sockets.length > 0) return 'route';
  if (state.step !== 'sockets') return 'size';
  return selectSocket(state) ? 'move' : 'place';
}

/** The zoomable panel, with a hint above it and the choice of side below. */
export function PanelStage(): ReactElement {
  const editor = useEditor();
  const { translate, language } = useLocalization();
  const [size, handleLayout] = useMeasuredSize();
  const panels = useEditorState(({ device }) => device.panels);
  const { side, widthMm, heightMm } = useEditorState(selectPanel);
  const hintKey = useEditorState(selectHintKey);
  return (
    <View testID="editor-stage" onLayout={handleLayout} style={styles.stage}>
      {size && <PanelCanvas key={[side, widthMm, heightMm, size.width].join()} size={size} />}
      <StageHint
        text={translate(`editor.hints.${hintKey}`, {
          width: formatDecimal(widthMm, language, 1),
          height: formatDecimal(heightMm, language, 1),
        })}
      />
      {hintKey !== 'row' && (
        <SegmentedControl
          hasWideSegments
          accessibilityLabel={translate('editor.panel.side')}
          options={panels.map((panel) => ({
            value: panel.side,
            label: translate(`common.panelSide.${panel.side}`),
          }))}
          value={side}
          onChange={(value) => showSide(editor, value)}
          style={styles.sides}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  sides: { position: 'absolute', left: SCREEN_MARGIN, bottom: SPACING.sm, maxWidth: '62%' },
});
