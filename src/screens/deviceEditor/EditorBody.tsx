import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollColumn } from '../../component/controls/ScrollColumn';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { useIsKeyboardVisible } from '../../component/controls/useIsKeyboardVisible';
import { createThemedStyles } from '../../component/theme/theme';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useLocalization } from '../../store/core/storeContext';
import { showStep } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectSocket } from '../../store/deviceEditor/editorStore';
import { EDITOR_STEPS, type EditorStep } from '../../types/deviceEditor';
import { DeviceStep } from './DeviceStep';
import { PanelStage } from './PanelStage';
import { PanelStep } from './PanelStep';
import { ProblemBanner } from './ProblemBanner';
import { RouteForm } from './RouteForm';
import { RoutesStep } from './RoutesStep';
import { RowForm } from './RowForm';
import { SocketsStep } from './SocketsStep';

const MAX_STAGE_HEIGHT = 232;
const STAGE_HEIGHT_FRACTION = 0.28;

const STEP_COMPONENTS: Record<EditorStep, () => ReactElement> = {
  device: DeviceStep,
  panel: PanelStep,
  sockets: SocketsStep,
  routes: RoutesStep,
};

/** The panel stays in view above or beside the controls, so that every edit shows at once. */
export function EditorBody({ footer }: { footer: ReactNode }): ReactElement {
  const styles = useStyles();
  const editor = useEditor();
  const { translate } = useLocalization();
  const step = useEditorState((state) => state.step);
  const tool = useEditorState((state) => state.tool);
  const socket = useEditorState(selectSocket);
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWideLayout() || width > height;
  const isLow = useIsLowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();
  // The keyboard leaves a low window just enough height for one field.
  const hasBars = !(isLow && isKeyboardVisible);
  const stageHeight = Math.min(height * STAGE_HEIGHT_FRACTION, MAX_STAGE_HEIGHT);
  const StepComponent = STEP_COMPONENTS[step];
  return (
    <View style={[styles.fill, isSideBySide && styles.columns]}>
      {(isSideBySide || !isKeyboardVisible) && (
        <View
          style={[
            styles.stage,
            isSideBySide
              ? [styles.fill, { paddingBottom: insets.bottom }]
              : { height: stageHeight },
          ]}
        >
          <PanelStage />
          {isLow && (
            <View style={styles.stageBanner}>
              <ProblemBanner />
            </View>
          )}
        </View>
      )}
      <View style={isSideBySide ? styles.sideColumn : styles.lowerColumn}>
        {!tool && hasBars && (
          <SegmentedControl
            segmentRole="tab"
            accessibilityLabel={translate('editor.stepsLabel')}
            options={EDITOR_STEPS.map((value) => ({
              value,
              label: translate(`editor.steps.${value}`),
            }))}
            value={step}
            onChange={(value) => showStep(editor, value)}
            style={styles.tabs}
          />
        )}
        {/* A new key scrolls to the top, where the selected socket's card is. */}
        <ScrollColumn key={tool?.kind ?? (socket ? 'socket' : step)}>
          {tool?.kind === 'row' && <RowForm row={tool.row} />}
          {tool?.kind === 'route' && <RouteForm tool={tool} />}
          {!tool && <StepComponent />}
        </ScrollColumn>
        {hasBars && footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  stage: { overflow: 'hidden', backgroundColor: colors.canvas },
  stageBanner: { position: 'absolute', top: SPACING.sm, left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  lowerColumn: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  sideColumn: { width: 392, maxWidth: '55%', borderLeftWidth: 1, borderColor: colors.border },
  tabs: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md, marginBottom: SPACING.sm },
}));
