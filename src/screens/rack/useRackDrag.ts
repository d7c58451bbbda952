import {
  type RefObject,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ViewInstance } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/vanilla/shallow';

import type { DragTracker } from '../../component/rack/DragSource';
import { useAppStore } from '../../store/core/storeContext';
import type { ScreenPoint } from '../../types/canvas';
import type { DragItem, Drop } from '../../types/rack';

const MAX_FRAME_MS = 50;
/** A drag that starts near an edge scrolls only once the finger has moved this far. */
const MIN_SCROLL_DRAG_DISTANCE = 16;

/** What a view needs to start drags. Its identity never changes. */
export interface DragController {
  tracker: DragTracker;
  startDrag: (item: DragItem) => void;
}

/** Points are relative to the view that has `rootRef`. */
interface RackDragOptions {
  resolveDrop: (item: DragItem, point: ScreenPoint) => Drop | undefined;
  /** Runs on every frame of a drag, also while the finger rests. */
  onFrame: (point: ScreenPoint, elapsedMs: number) => void;
  onStart: () => void;
  /** Runs after every drag, also a cancelled one. */
  onEnd: () => void;
  onDrop: (item: DragItem, drop: Drop) => void;
}

interface RackDrag {
  rootRef: RefObject<ViewInstance | null>;
  controller: DragController;
  /** `origin` is the root view's position in the window. */
  activeDrag: { item: DragItem; origin: ScreenPoint } | undefined;
  /** What a release would do now. */
  hoveredDrop: Drop | undefined;
}

interface DragSession {
  item: DragItem;
  origin?: ScreenPoint;
  startPoint?: ScreenPoint;
  windowPoint?: ScreenPoint;
  hasMoved?: boolean;
  drop?: Drop;
}

function getRootPoint({ origin, windowPoint }: DragSession): ScreenPoint | undefined {
  return origin && windowPoint && { x: windowPoint.x - origin.x, y: windowPoint.y - origin.y };
}

/** Follows a drag outside React, which renders only when the drop under the finger changes. */
export function useRackDrag(options: RackDragOptions): RackDrag {
  const { services } = useAppStore();
  const pointer = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const rootRef = useRef<ViewInstance>(null);
  const sessionRef = useRef<DragSession>(undefined);
  const optionsRef = useRef(options);
  const [activeDrag, setActiveDrag] = useState<RackDrag['activeDrag']>();
  const [hoveredDrop, setHoveredDrop] = useState<Drop>();

  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const updateDrop = useCallback(
    (session: DragSession) => {
      const point = getRootPoint(session);
      const drop = point && optionsRef.current.resolveDrop(session.item, point);
      if (shallow(drop?.target, session.drop?.target)) return;
      session.drop = drop;
      setHoveredDrop(drop);
      if (drop && session.hasMoved) services.triggerHaptic('selection');
    },
    [services],
  );

  const controller = useMemo((): DragController => {
    function startDrag(item: DragItem): void {
      const session: DragSession = { item };
      sessionRef.current = session;
      services.triggerHaptic('impact');
      optionsRef.current.onStart();
      // Page coordinates match a gesture's absolute ones on both platforms; `measureInWindow` can
      // differ from them by the height of Android's status bar.
      rootRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
        if (sessionRef.current !== session) return;
        session.origin = { x: pageX, y: pageY };
        setActiveDrag({ item, origin: session.origin });
      });
    }

    function onMove(point: ScreenPoint): void {
      const session = sessionRef.current;
      if (!session) return;
      session.startPoint ??= point;
      session.windowPoint = point;
      const distance = Math.hypot(point.x - session.startPoint.x, point.y - session.startPoint.y);
      session.hasMoved ||= distance >= MIN_SCROLL_DRAG_DISTANCE;
      updateDrop(session);
    }

    function onEnd(isCancelled: boolean): void {
      const session = sessionRef.current;
      sessionRef.current = undefined;
      setActiveDrag(undefined);
      setHoveredDrop(undefined);
      optionsRef.current.onEnd();
      if (session?.drop && !isCancelled) optionsRef.current.onDrop(session.item, session.drop);
    }

    return { startDrag, tracker: { pointer, onMove, onEnd } };
  }, [pointer, services, updateDrop]);

  useEffect(() => {
    if (!activeDrag) return undefined;
    let previousTimeMs: number | undefined;
    let frameId = requestAnimationFrame(function runFrame(timeMs) {
      const session = sessionRef.current;
      const point = session && getRootPoint(session);
      if (point && session.hasMoved) {
        optionsRef.current.onFrame(
          point,
          Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_MS),
        );
      }
      if (session) updateDrop(session);
      previousTimeMs = timeMs;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [activeDrag, updateDrop]);

  return { rootRef, controller, activeDrag, hoveredDrop };
}
