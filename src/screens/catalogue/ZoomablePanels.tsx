import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { FrameView } from '../../component/canvas/FrameView';
import { StageButtons } from '../../component/canvas/StageButtons';
import { type ItemDrag, useCanvasGestures } from '../../component/canvas/useCanvasGestures';
import { useViewport } from '../../component/canvas/useViewport';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { ScreenSize } from '../../types/canvas';
import type { CatalogueDevice } from '../../types/catalogue';
import type { Socket } from '../../types/socket';
import { getRectCenter } from '../../utils/canvas/rects';
import {
  convertToCanvas,
  createViewport,
  fitViewport,
  SINGLE_DEVICE_POINTS_PER_MM,
  TOUCH_POINTS_PER_MM,
  zoomViewport,
} from '../../utils/canvas/viewport';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { findSocketNearPoint, layoutPanels } from '../../utils/deviceViewer/layoutPanels';
import { PanelsFrame } from './PanelsFrame';

const ZOOM_FACTOR = 2;
const CAPTION_MARGIN = 28;
const BUTTON_MARGIN = MIN_TOUCH_SIZE + SPACING.md;

export interface ZoomablePanelsProps {
  device: CatalogueDevice;
  size: ScreenSize;
  selectedSocket: Socket | undefined;
  onSelectSocket: (socket: Socket | undefined) => void;
}

/** Nothing here can be dragged, so every drag pans. */
function useNoItemDrag(): ItemDrag {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const isActive = useSharedValue(false);
  return {
    pointer,
    isActive,
    handleRects: [],
    onStart: () => isActive.set(false),
    onMove: () => undefined,
    onEnd: () => undefined,
  };
}

export function ZoomablePanels({
  device,
  size,
  selectedSocket,
  onSelectSocket,
}: ZoomablePanelsProps): ReactElement {
  const { translate, language } = useLocalization();
  const { width, height } = size;
  const area = useMemo(
    () => ({
      x: SCREEN_MARGIN,
      y: CAPTION_MARGIN,
      width: width - 2 * SCREEN_MARGIN,
      height: height - CAPTION_MARGIN - BUTTON_MARGIN,
    }),
    [width, height],
  );
  const layout = useMemo(() => layoutPanels(device, area), [device, area]);
  const fittedViewport = fitViewport(layout.bounds, area, SINGLE_DEVICE_POINTS_PER_MM);
  const controller = useViewport(fittedViewport, size);
  const { liveViewport, renderedViewport, frame, animateTo } = controller;

  const gesture = useCanvasGestures(controller, useNoItemDrag(), {
    onTap: (point, viewport) => {
      const maxDistanceMm = MIN_TOUCH_SIZE / 2 / viewport.pointsPerMm;
      onSelectSocket(findSocketNearPoint(layout, convertToCanvas(point, viewport), maxDistanceMm));
    },
    onDoubleTap: (point, viewport) => {
      const isZoomedIn = viewport.pointsPerMm >= fittedViewport.pointsPerMm * ZOOM_FACTOR;
      animateTo(isZoomedIn ? fittedViewport : zoomViewport(viewport, point, ZOOM_FACTOR ** 2));
    },
  });

  const selectedRect = layout.sockets.find(({ socket }) => socket === selectedSocket);
  useEffect(() => {
    if (!selectedRect) return;
    const pointsPerMm = Math.max(liveViewport.get().pointsPerMm, TOUCH_POINTS_PER_MM);
    animateTo(
      createViewport(getRectCenter(selectedRect), { x: width / 2, y: height / 2 }, pointsPerMm),
    );
  }, [selectedRect, width, height, liveViewport, animateTo]);

  function zoomIn(): void {
    animateTo(zoomViewport(liveViewport.get(), { x: width / 2, y: height / 2 }, ZOOM_FACTOR));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={translate('catalogue.viewer.label', {
            model: localizeModel(device, language),
          })}
          style={StyleSheet.absoluteFill}
        >
          <FrameView frame={frame} liveViewport={liveViewport}>
            <PanelsFrame
              device={device}
              layout={layout}
              frame={frame}
              minCaptionXMm={convertToCanvas(area, renderedViewport).xMm}
              selectedRect={selectedRect}
            />
          </FrameView>
        </View>
      </GestureDetector>
      <StageButtons
        actions={[
          { icon: ZoomIn, label: translate('catalogue.viewer.zoomIn'), onPress: zoomIn },
          {
            icon: Maximize,
            label: translate('catalogue.viewer.fit'),
            onPress: () => animateTo(fittedViewport),
          },
        ]}
      />
    </>
  );
}
