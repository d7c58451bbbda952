import type { SignalFamily } from './cabling';
import type { CatalogueDevice, Panel } from './catalogue';
import type { PointMm, RectMm } from './drawing';
import type { SocketNode } from './graph';
import type { Cable, DeviceInstance } from './records';
import type { PanelSide } from './socket';

export interface PanelLayout {
  panel: Panel;
  rect: RectMm;
}

/** One instance on the canvas. All geometry is in canvas millimetres. */
export interface DeviceLayout {
  instance: DeviceInstance;
  /** A device without sockets replaces one that the catalogue does not know. */
  device: CatalogueDevice;
  /** The visible panels; never empty. */
  panels: readonly PanelLayout[];
  bounds: RectMm;
}

/** The centre of a socket, or the point below its device that stands for it while it is hidden. */
export interface SocketAnchor extends PointMm {
  node: SocketNode;
  isHidden: boolean;
}

/** A socket of a visible panel, with its size after rotation. */
export interface VisibleSocket extends SocketAnchor {
  panelLayout: PanelLayout;
  widthMm: number;
  heightMm: number;
  isRound?: boolean;
}

/** A cubic Bézier curve: start, two control points, end. */
export type Curve = readonly [PointMm, PointMm, PointMm, PointMm];

export interface CableLayout {
  cable: Cable;
  from: SocketAnchor;
  to: SocketAnchor;
  curve: Curve;
  bounds: RectMm;
}

/** A detail of a setup's drawing for its card. It survives `JSON.stringify`. */
export interface SetupThumbnailData {
  region: RectMm;
  panels: (PointMm & { catalogueDeviceId: string; side: PanelSide })[];
  cables: { family: SignalFamily; curve: Curve }[];
}

/** In points, from the top left corner of the canvas view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** In points. */
export interface ScreenSize {
  width: number;
  height: number;
}

/** Maps the canvas to the screen: x = xMm × `pointsPerMm` + `offsetX`. */
export type Viewport = {
  pointsPerMm: number;
  offsetX: number;
  offsetY: number;
};
