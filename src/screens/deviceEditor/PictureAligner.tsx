import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { createFloatingSurfaceStyle } from '../../component/canvas/floatingSurface';
import { StageButtons } from '../../component/canvas/StageButtons';
import { useMeasuredSize } from '../../component/controls/useMeasuredSize';
import { DARK_COLORS } from '../../component/theme/colors';
import { DARK_THEME, ThemeContext } from '../../component/theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import {
  useDraftImageUri,
  useEditor,
  useEditorState,
} from '../../store/deviceEditor/editorContext';
import { selectPanel } from '../../store/deviceEditor/editorStore';
import { confirmPicture } from '../../store/deviceEditor/toolCommands';
import type { PictureTool } from '../../types/deviceEditor';
import { getRectCenter } from '../../utils/canvas/rects';
import {
  createImageFrame,
  panImageFrame,
  zoomImageFrame,
} from '../../utils/deviceEditor/imageFrame';
import { getPanelRect } from '../../utils/deviceEditor/socketPositions';
import { NudgePad } from './NudgePad';
import { PictureCanvas } from './PictureCanvas';
import { StageHint } from './StageHint';
import { ToolFooter } from './ToolFooter';

const ZOOM_FACTOR = 1.05;

/** The user moves the picture behind the panel's true-scale frame. */
export function PictureAligner({
  tool: { imageId, imageFrame },
}: {
  tool: PictureTool;
}): ReactElement {
  const editor = useEditor();
  const { translate } = useLocalization();
  const panel = useEditorState(selectPanel);
  const imageUri = useDraftImageUri(imageId);
  const [size, handleLayout] = useMeasuredSize();
  const liveFrame = useSharedValue(imageFrame);
  const aspectRatio = imageFrame.widthMm / imageFrame.heightMm;

  function zoomPicture(factor: number): void {
    liveFrame.set(
      zoomImageFrame(liveFrame.get(), panel, getRectCenter(getPanelRect(panel)), factor),
    );
  }

  function resetPicture(): void {
    liveFrame.set(createImageFrame(panel, aspectRatio));
  }

  return (
    <>
      <ThemeContext value={DARK_THEME}>
        <View onLayout={handleLayout} style={styles.stage}>
          {size && imageUri ? (
            <PictureCanvas
              size={size}
              panel={panel}
              imageUri={imageUri}
              aspectRatio={aspectRatio}
              liveFrame={liveFrame}
            />
          ) : null}
          <StageHint text={translate('editor.hints.picture')} />
          <View style={styles.nudgePad}>
            <NudgePad
              point={{ xMm: 0, yMm: 0 }}
              onChange={(offset) => liveFrame.set(panImageFrame(liveFrame.get(), panel, offset))}
            />
          </View>
          <StageButtons
            actions={[
              {
                icon: ZoomOut,
                label: translate('wiring.zoomOut'),
                onPress: () => zoomPicture(1 / ZOOM_FACTOR),
              },
              {
                icon: ZoomIn,
                label: translate('wiring.zoomIn'),
                onPress: () => zoomPicture(ZOOM_FACTOR),
              },
              { icon: Maximize, label: translate('editor.picture.reset'), onPress: resetPicture },
            ]}
          />
        </View>
      </ThemeContext>
      <ToolFooter
        label={translate('editor.picture.confirm')}
        onPress={() => confirmPicture(editor, imageId, liveFrame.get())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.canvas },
  nudgePad: {
    ...createFloatingSurfaceStyle(DARK_THEME),
    borderRadius: RADIUS.pill,
    position: 'absolute',
    left: SCREEN_MARGIN,
    bottom: SPACING.sm,
  },
});
