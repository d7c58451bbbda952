import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  type PanGestureActiveEvent,
  PointerType,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ScreenPoint } from '../../types/canvas';

const LONG_PRESS_MS = 250;
/** Exceeds the movement at which a long press fails, so that only its timer can activate it. */
const LONG_PRESS_MIN_DISTANCE = 50;
const PULL_DISTANCE = 8;
const PULL_RANGE: [number, number] = [-PULL_DISTANCE, PULL_DISTANCE];

/** The directions in which a browser may still scroll. Phones ignore this property. */
const TOUCH_ACTIONS = { vertical: 'pan-x', horizontal: 'pan-y' } as const;

/** Points are relative to the window. The callbacks run on the JavaScript thread. */
export interface DragTracker {
  pointer: SharedValue<ScreenPoint>;
  onMove: (point: ScreenPoint) => void;
  onEnd: (isCancelled: boolean) => void;
}

interface DragSourceProps {
  tracker: DragTracker;
  /** `localPoint` is relative to this view. `tracker.onMove` follows at once. */
  onStart: (localPoint: ScreenPoint) => void;
  /** Movement on this axis, which must not be the one that scrolls, needs no long press. */
  pullAxis?: 'horizontal' | 'vertical';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Starts a drag on a long press, or at once with a mouse. It must stay mounted until the drag ends. */
export function DragSource({
  tracker: { pointer, onMove, onEnd },
  onStart,
  pullAxis,
  isDisabled = false,
  style,
  children,
}: DragSourceProps): ReactElement {
  // By the time a drag activates, the pointer may have left the item that it went down on.
  const pressPoint = useSharedValue<ScreenPoint>({ x: 0, y: 0 });

  const onUpdate = ({ absoluteX, absoluteY }: PanGestureActiveEvent): void => {
    'worklet';
    pointer.set({ x: absoluteX, y: absoluteY });
    scheduleOnRN(onMove, { x: absoluteX, y: absoluteY });
  };
  const onActivate = (event: PanGestureActiveEvent): void => {
    'worklet';
    scheduleOnRN(onStart, pressPoint.get());
    onUpdate(event);
  };
  const onDeactivate = ({ canceled }: { canceled: boolean }): void => {
    'worklet';
    scheduleOnRN(onEnd, canceled);
  };

  const longPress = usePanGesture({
    enabled: !isDisabled,
    activateAfterLongPress: LONG_PRESS_MS,
    minDistance: LONG_PRESS_MIN_DISTANCE,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      pressPoint.set({ x, y });
    },
    onActivate,
    onUpdate,
    onDeactivate,
  });
  const pull = usePanGesture({
    enabled: !isDisabled,
    activeOffsetX: pullAxis === 'horizontal' ? PULL_RANGE : undefined,
    activeOffsetY: pullAxis === 'vertical' ? PULL_RANGE : undefined,
    maxPointers: 1,
    onBegin: ({ pointerType, handlerTag }) => {
      'worklet';
      if (!pullAxis && pointerType !== PointerType.MOUSE) GestureStateManager.fail(handlerTag);
    },
    onActivate,
    onUpdate,
    onDeactivate,
  });
  const gesture = useCompetingGestures(longPress, pull);

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={pullAxis ? TOUCH_ACTIONS[pullAxis] : 'manipulation'}
    >
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
