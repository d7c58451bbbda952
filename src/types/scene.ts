import type { SignalFamily } from './cabling';
import type { CableLayout, DeviceLayout, PanelLayout } from './canvas';
import type { Drawing, PathShape, PointMm, RectMm, TextShape } from './drawing';
import type { ConnectionStatus } from './rules';

/** The fixed scale and region for which the canvas is rasterised. */
export interface RenderFrame {
  pointsPerMm: number;
  pixelRatio: number;
  visibleRegion: RectMm;
  /** `visibleRegion` plus the margin that a gesture can uncover without a redraw. */
  region: RectMm;
}

export interface CanvasPalette {
  cable: Record<SignalFamily | 'warning' | 'error' | 'outline' | 'handle', string>;
  grid: string;
  selection: string;
}

export interface SceneCable {
  layout: CableLayout;
  color: string;
  family: SignalFamily;
  status: ConnectionStatus;
}

export interface ScenePanel extends PanelLayout {
  key: string;
  deviceLayout: DeviceLayout;
  drawing: Drawing;
}

/** A socket label or a panel's own text, in canvas millimetres. */
export interface SceneText extends TextShape {
  instanceId: string;
}

export interface PanelCaption {
  scenePanel: ScenePanel;
  maxWidthMm: number;
}

/** A cable's number and far end. `xMm` and `yMm` are its centre. */
export interface CableTag extends PointMm {
  key: string;
  cableNumber: string;
  farEndText: string;
  color: string;
}

/** The display list of one bitmap, in paint order. */
export interface SceneLayer {
  backgroundPaths: readonly PathShape[];
  panels: readonly ScenePanel[];
  foregroundPaths: readonly PathShape[];
}

export interface Scene extends SceneLayer {
  /** The cables that are drawn as curves above the panels, and can therefore be tapped. */
  foregroundCables: readonly SceneCable[];
  /** A small bitmap of newly added cables, which spares rasterising the whole scene again. */
  overlay?: SceneLayer & { region: RectMm };
  captions: readonly PanelCaption[];
  texts: readonly SceneText[];
}

/** What stays lit while the scene is dimmed. */
export interface Highlight extends SceneLayer {
  /** The instance ids and socket keys whose labels are not dimmed. */
  litKeys: ReadonlySet<string>;
  tags: readonly CableTag[];
}
