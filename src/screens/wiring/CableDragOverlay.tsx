import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { CanvasNotice } from '../../component/canvas/CanvasNotice';
import { useCanvasPalette } from '../../component/canvas/canvasPalette';
import { DraggedCable } from '../../component/canvas/DraggedCable';
import { PointerCallout } from '../../component/canvas/PointerCallout';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { ScreenPoint, SocketAnchor, Viewport } from '../../types/canvas';
import type { RenderFrame } from '../../types/scene';
import {
  type CableDragSubject,
  checkDragTarget,
  getOriginFamily,
  hasAcceptingSocket,
} from '../../utils/canvas/cableDrag';
import { formatSocketName } from '../../utils/graph/socketNodes';
import { describeCheck } from './describeCheck';

interface CableDragOverlayProps {
  subject: CableDragSubject;
  target: SocketAnchor | undefined;
  frame: RenderFrame;
  pointer: SharedValue<ScreenPoint>;
  liveViewport: SharedValue<Viewport>;
  canvasWidth: number;
}

/** The dragged cable, and the line above the finger that says what a release will do. */
export function CableDragOverlay({
  subject,
  target,
  frame,
  pointer,
  liveViewport,
  canvasWidth,
}: CableDragOverlayProps): ReactElement {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const colors = useCanvasPalette().cable;
  const check = target && checkDragTarget(graph, subject, target.node);
  const family = check?.family ?? getOriginFamily(subject);
  return (
    <>
      <DraggedCable
        origin={subject.origin}
        target={target}
        pointer={pointer}
        liveViewport={liveViewport}
        color={check?.status === 'error' ? colors.error : colors[family]}
      />
      <PointerCallout
        caption={target && formatSocketName(target.node)}
        pointer={pointer}
        canvasWidth={canvasWidth}
      >
        {check ? (
          <CanvasNotice {...describeCheck(check, localization)} />
        ) : (
          <CanvasNotice
            tone="neutral"
            icon={Cable}
            title={localization.translate('wiring.dragPrompt', {
              socket: formatSocketName(subject.origin.node),
            })}
            message={
              hasAcceptingSocket(graph, subject, frame)
                ? undefined
                : localization.translate('wiring.noLitSocket')
            }
          />
        )}
      </PointerCallout>
    </>
  );
}
