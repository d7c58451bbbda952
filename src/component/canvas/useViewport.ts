import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { shallow } from 'zustand/vanilla/shallow';

import type { ScreenSize, Viewport } from '../../types/canvas';
import type { RenderFrame } from '../../types/scene';
import {
  createRenderFrame,
  needsRedraw,
  predictViewport,
} from '../../utils/canvas/scene/renderFrame';
import { resizeViewport } from '../../utils/canvas/viewport';

const TRANSITION = { duration: 280, easing: Easing.out(Easing.cubic) };

export interface ViewportController {
  /** Changes on the UI thread with every frame of a gesture. */
  liveViewport: SharedValue<Viewport>;
  /** The viewport that `frame` was created for. It follows `liveViewport` at each redraw. */
  renderedViewport: Viewport;
  frame: RenderFrame;
  redrawAt: (viewport: Viewport) => void;
  animateTo: (viewport: Viewport) => void;
  /** Returns where a running `animateTo` will end, or else the live viewport. */
  getTargetViewport: () => Viewport;
}

/** `isFrameComplete` tells whether nothing is drawn outside a frame, so that a pan needs no redraw. */
export function useViewport(
  initialViewport: Viewport,
  size: ScreenSize,
  isFrameComplete?: (frame: RenderFrame) => boolean,
): ViewportController {
  const liveViewport = useSharedValue(initialViewport);
  const isRedrawPending = useSharedValue(false);
  const isInTransition = useSharedValue(false);
  const [renderedViewport, setRenderedViewport] = useState(initialViewport);
  const frame = useMemo(
    () => createRenderFrame(renderedViewport, size, PixelRatio.get()),
    [renderedViewport, size],
  );

  const redrawAt = useCallback((viewport: Viewport) => {
    setRenderedViewport((current) => (shallow(current, viewport) ? current : viewport));
  }, []);

  const isComplete = isFrameComplete?.(frame) ?? false;
  useAnimatedReaction(
    () => liveViewport.get(),
    (viewport) => {
      if (isRedrawPending.get() || isInTransition.get()) return;
      if (!needsRedraw(frame, viewport, size, isComplete)) return;
      isRedrawPending.set(true);
      scheduleOnRN(redrawAt, predictViewport(frame, viewport, size));
    },
  );
  useEffect(() => isRedrawPending.set(false), [frame, isRedrawPending]);

  const previousSize = useRef(size);
  useEffect(() => {
    const viewport = liveViewport.get();
    const resizedViewport = resizeViewport(viewport, previousSize.current, size);
    previousSize.current = size;
    if (resizedViewport === viewport) return;
    liveViewport.set(resizedViewport);
    redrawAt(resizedViewport);
  }, [size, liveViewport, redrawAt]);

  const transitionTarget = useRef<Viewport>(undefined);
  const getTargetViewport = useCallback(
    () => transitionTarget.current ?? liveViewport.get(),
    [liveViewport],
  );

  const animateTo = useCallback(
    (target: Viewport) => {
      transitionTarget.current = target;
      const endTransition = (viewport: Viewport): void => {
        if (transitionTarget.current !== target) return;
        transitionTarget.current = undefined;
        redrawAt(viewport);
      };
      scheduleOnUI(() => {
        'worklet';
        cancelAnimation(liveViewport);
        // A transition shows one bitmap throughout: that of the end which covers more.
        if (target.pointsPerMm <= liveViewport.get().pointsPerMm) scheduleOnRN(redrawAt, target);
        isInTransition.set(true);
        liveViewport.set(
          withTiming(target, TRANSITION, () => {
            isInTransition.set(false);
            scheduleOnRN(endTransition, liveViewport.get());
          }),
        );
      });
    },
    [liveViewport, isInTransition, redrawAt],
  );

  return { liveViewport, renderedViewport, frame, redrawAt, animateTo, getTargetViewport };
}
