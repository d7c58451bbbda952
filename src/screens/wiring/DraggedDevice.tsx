import { type ReactElement, useState } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { FrameView } from '../../component/canvas/FrameView';
import { SceneLayerView } from '../../component/canvas/SceneLayerView';
import type { ScreenPoint, Viewport } from '../../types/canvas';
import type { PointMm } from '../../types/drawing';
import type { Scene } from '../../types/scene';
import type { SceneInput } from '../../utils/canvas/scene/createScene';
import { createDeviceLayer } from '../../utils/canvas/scene/selectionHighlight';
import { createViewport } from '../../utils/canvas/viewport';
import { CustomPanelPicture } from './CustomPanelPicture';

interface DraggedDeviceProps {
  instanceId: string;
  /** The canvas point that stays under `pointer`. */
  grabPoint: PointMm;
  scene: Scene;
  sceneInput: SceneInput;
  pointer: SharedValue<ScreenPoint>;
  liveViewport: SharedValue<Viewport>;
}

/** A copy of the device that is drawn once, when the drag starts, and then only transformed. */
export function DraggedDevice({
  instanceId,
  grabPoint,
  scene,
  sceneInput,
  pointer,
  liveViewport,
}: DraggedDeviceProps): ReactElement {
  const [frame] = useState(sceneInput.frame);
  const [layer] = useState(() => createDeviceLayer(instanceId, scene, sceneInput));
  const draggedViewport = useDerivedValue(() =>
    createViewport(grabPoint, pointer.get(), liveViewport.get().pointsPerMm),
  );
  return (
    <FrameView frame={frame} liveViewport={draggedViewport}>
      <SceneLayerView layer={layer} frame={frame} PanelPicture={CustomPanelPicture} />
    </FrameView>
  );
}
