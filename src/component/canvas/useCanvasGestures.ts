import {
  type ComposedGesture,
  GestureStateManager,
  type PanGestureActiveEvent,
  PointerType,
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ScreenPoint, Viewport } from '../../types/canvas';
import type { RectMm } from '../../types/drawing';
import { containsPoint } from '../../utils/canvas/rects';
import { convertToCanvas, panViewport, zoomViewport } from '../../utils/canvas/viewport';
import type { ViewportController } from './useViewport';

const LONG_PRESS_MS = 300;
/** Most taps have ended and most pans have begun by then. */
const REST_MS = 120;
/** Exceeds the movement at which a long press fails, so that only its timer can activate it. */
const LONG_PRESS_MIN_DISTANCE = 50;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 16;
const MOMENTUM = { duration: 600, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, which this matches to the finger's. */
const MOMENTUM_TRAVEL_S = MOMENTUM.duration / 1000 / 3;
const MIN_MOMENTUM_SPEED = 200;

export type PointHandler = (point: ScreenPoint, viewport: Viewport) => void;

export interface TapHandlers {
  onTap: PointHandler;
  onDoubleTap: PointHandler;
}

/** The drag of a cable or a device. Its handlers run on the JavaScript thread. */
export interface ItemDrag {
  pointer: SharedValue<ScreenPoint>;
  /** The gesture sets this. `onStart` resets it when it finds no item, and the gesture then pans. */
  isActive: SharedValue<boolean>;
  /** Where a finger drags an item without a long press. */
  handleRects: readonly RectMm[];
  /** Called early in what may become a long press. */
  onRest?: PointHandler;
  onStart: (point: ScreenPoint, viewport: Viewport, isOnHandle: boolean) => void;
  onMove: PointHandler;
  onEnd: (isCancelled: boolean) => void;
}

export function useCanvasGestures(
  { liveViewport, redrawAt }: Pick<ViewportController, 'liveViewport' | 'redrawAt'>,
  { pointer, isActive, handleRects, onRest, onStart, onMove, onEnd }: ItemDrag,
  { onTap, onDoubleTap }: TapHandlers,
): ComposedGesture {
  const pressPoint = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const isPressed = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  const startItemDrag = (point: ScreenPoint, isOnHandle: boolean): void => {
    'worklet';
    pointer.set(point);
    isActive.set(true);
    scheduleOnRN(onStart, point, liveViewport.get(), isOnHandle);
  };

  const endItemDrag = (isCancelled: boolean): void => {
    'worklet';
    isActive.set(false);
    scheduleOnRN(onEnd, isCancelled);
  };

  const updatePan = ({ x, y, changeX, changeY, numberOfPointers }: PanGestureActiveEvent): void => {
    'worklet';
    if (isActive.get() && numberOfPointers > 1) endItemDrag(true);
    if (isActive.get()) {
      pointer.set({ x, y });
      scheduleOnRN(onMove, { x, y }, liveViewport.get());
    } else {
      liveViewport.set(panViewport(liveViewport.get(), changeX, changeY));
    }
  };

  const requestRedraw = (): void => {
    'worklet';
    scheduleOnRN(redrawAt, liveViewport.get());
  };

  const endPan = (event: PanGestureActiveEvent & { canceled: boolean }): void => {
    'worklet';
    const { velocityX, velocityY, canceled } = event;
    const isFling = Math.hypot(velocityX, velocityY) >= MIN_MOMENTUM_SPEED;
    if (isFling && !isActive.get() && !isMotionReduced) {
      const deltaX = velocityX * MOMENTUM_TRAVEL_S;
      const target = panViewport(liveViewport.get(), deltaX, velocityY * MOMENTUM_TRAVEL_S);
      liveViewport.set(withTiming(target, MOMENTUM, requestRedraw));
      return;
    }
    if (isActive.get()) endItemDrag(canceled);
    requestRedraw();
  };

  const longPressDrag = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    minDistance: LONG_PRESS_MIN_DISTANCE,
    // On iOS `maxPointers` only ignores a second finger, and two resting fingers would start a drag.
    onTouchesDown: ({ numberOfTouches, handlerTag }) => {
      'worklet';
      if (numberOfTouches > 1) GestureStateManager.fail(handlerTag);
    },
    onActivate: ({ x, y }) => {
      'worklet';
      startItemDrag({ x, y }, false);
    },
    onUpdate: updatePan,
    onDeactivate: endPan,
  });

  const pan = usePanGesture({
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onTouchesDown: () => {
      'worklet';
      isPressed.set(true);
    },
    onBegin: ({ x, y }) => {
      'worklet';
      pressPoint.set({ x, y });
      cancelAnimation(liveViewport);
    },
    onActivate: ({ numberOfPointers, pointerType }) => {
      'worklet';
      // A trackpad scroll presses nothing, but reports the pointer type of the last click.
      if (!isPressed.get() || numberOfPointers !== 1) return;
      const point = convertToCanvas(pressPoint.get(), liveViewport.get());
      if (pointerType === PointerType.MOUSE) startItemDrag(pressPoint.get(), false);
      else if (handleRects.some((rect) => containsPoint(rect, point))) {
        startItemDrag(pressPoint.get(), true);
      }
    },
    onUpdate: updatePan,
    onDeactivate: endPan,
    onFinalize: () => {
      'worklet';
      isPressed.set(false);
    },
  });

  // The pan translates and the pinch only scales, by increments. The focal point jumps when a finger
  // lifts, but the scale does not change in that event, so the viewport stays where it was.
  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      liveViewport.set(zoomViewport(liveViewport.get(), { x: focalX, y: focalY }, scaleChange));
    },
    onDeactivate: requestRedraw,
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    maxDistance: 2 * TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onDoubleTap, { x, y }, liveViewport.get());
    },
  });

  const tap = useTapGesture({
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y }, liveViewport.get());
    },
  });

  const rest = useLongPressGesture({
    minDuration: REST_MS,
    onActivate: ({ x, y }) => {
      'worklet';
      if (onRest) scheduleOnRN(onRest, { x, y }, liveViewport.get());
    },
  });

  return useSimultaneousGestures(
    rest,
    useCompetingGestures(
      longPressDrag,
      useSimultaneousGestures(pan, pinch),
      useExclusiveGestures(doubleTap, tap),
    ),
  );
}
