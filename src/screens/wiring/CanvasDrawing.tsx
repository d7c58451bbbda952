import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { CableTags } from '../../component/canvas/CableTags';
import { createFrameRectStyle } from '../../component/canvas/framePosition';
import { FrameView } from '../../component/canvas/FrameView';
import { PanelCaptions } from '../../component/canvas/PanelCaptions';
import { SceneLayerView } from '../../component/canvas/SceneLayerView';
import { SceneTexts } from '../../component/canvas/SceneTexts';
import { applyOpacity, DARK_COLORS } from '../../component/theme/colors';
import {
  createThemedStyles,
  DARK_THEME,
  ThemeContext,
  useTheme,
} from '../../component/theme/theme';
import { useAppState, useAppStore, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { CanvasDrag } from '../../store/devices/canvasDrag';
import type { ScreenPoint, Viewport } from '../../types/canvas';
import type { Highlight, Scene } from '../../types/scene';
import { getDragHighlight } from '../../utils/canvas/cableDrag';
import type { DragSubject } from '../../utils/canvas/resolveDrag';
import type { SceneInput } from '../../utils/canvas/scene/createScene';
import { createSelectionHighlight } from '../../utils/canvas/scene/selectionHighlight';
import { CustomPanelPicture } from './CustomPanelPicture';
import { DraggedDevice } from './DraggedDevice';

const DIMMING_OPACITY = 0.62;

interface CanvasDrawingProps {
  scene: Scene;
  sceneInput: SceneInput;
  drag: CanvasDrag | undefined;
  pointer: SharedValue<ScreenPoint>;
  liveViewport: SharedValue<Viewport>;
}

function useHighlight(
  scene: Scene,
  sceneInput: SceneInput,
  subject: DragSubject | undefined,
): Highlight | undefined {
  const graph = useSetupGraph();
  const selection = useAppState(({ workspace }) => workspace.selection);
  const highlightedCableIds = useAppState(({ workspace }) => workspace.highlightedCableIds);
  return useMemo(() => {
    if (subject?.kind === 'device') return undefined;
    if (subject?.kind === 'cable') return getDragHighlight(graph, sceneInput, subject);
    return createSelectionHighlight({ selection, highlightedCableIds }, scene, sceneInput);
  }, [graph, scene, sceneInput, subject, selection, highlightedCableIds]);
}

/** The scene, and above one translucent view whatever stays lit. Neither redraws the other. */
export function CanvasDrawing({
  scene,
  sceneInput,
  drag,
  pointer,
  liveViewport,
}: CanvasDrawingProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const store = useAppStore();
  const isDarkened = drag?.subject.kind === 'cable';
  const { frame } = sceneInput;
  const { overlay } = scene;
  const highlight = useHighlight(scene, sceneInput, drag?.subject);
  const openDevice = useCallback(
    (instanceId: string) => openInspector(store, { kind: 'device', instanceId }),
    [store],
  );
  return (
    <>
      <FrameView frame={frame} liveViewport={liveViewport}>
        <SceneLayerView layer={scene} frame={frame} PanelPicture={CustomPanelPicture} />
        {overlay && (
          <View style={createFrameRectStyle(overlay.region, frame)}>
            <SceneLayerView
              layer={overlay}
              frame={{ ...frame, region: overlay.region }}
              PanelPicture={CustomPanelPicture}
            />
          </View>
        )}
        {(highlight ?? drag) && (
          <View style={[StyleSheet.absoluteFill, styles.dimming, isDarkened && styles.darkening]} />
        )}
        {highlight && (
          <SceneLayerView layer={highlight} frame={frame} PanelPicture={CustomPanelPicture} />
        )}
        <SceneTexts texts={scene.texts} frame={frame} litKeys={highlight?.litKeys} />
        <ThemeContext value={isDarkened ? DARK_THEME : theme}>
          <PanelCaptions captions={scene.captions} frame={frame} onActivate={openDevice} />
        </ThemeContext>
        {highlight && <CableTags tags={highlight.tags} frame={frame} />}
      </FrameView>
      {drag?.subject.kind === 'device' && (
        <DraggedDevice
          instanceId={drag.subject.device.instance.id}
          grabPoint={drag.startPoint}
          scene={scene}
          sceneInput={sceneInput}
          pointer={pointer}
          liveViewport={liveViewport}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimming: { backgroundColor: applyOpacity(colors.canvas, DIMMING_OPACITY) },
  // Lit sockets stand out only against a dark surround, in the light appearance too.
  darkening: { backgroundColor: applyOpacity(DARK_COLORS.canvas, DIMMING_OPACITY) },
}));
