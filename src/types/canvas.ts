import type { CatalogueDevice, Panel } from './catalogue';
import type { PointMm, RectMm } from './drawing';
import type { SocketNode } from './graph';
import type { Cable, DeviceInstance } from './records';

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

/** A cubic Bézier curve: start, two control points, end. */
export type Curve = readonly [PointMm, PointMm, PointMm, PointMm];

export interface CableLayout {
  cable: Cable;
  from: SocketAnchor;
  to: SocketAnchor;
  curve: Curve;
  bounds: RectMm;
}
