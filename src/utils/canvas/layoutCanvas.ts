import type { CableLayout, DeviceLayout, SocketAnchor } from '../../types/canvas';
import type { RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { Cable, SocketRef } from '../../types/records';
import { memoizeByObject } from '../collections/memoize';
import { findSocketNode } from '../graph/socketNodes';
import { createCableCurve, getCurvePoint } from './cableCurves';
import { getSocketAnchor, layoutDevice } from './layoutDevice';
import { expandRect, getBounds } from './rects';
import { SpatialIndex } from './SpatialIndex';

/** Covers a cable's plugs, and its curve between the points that its bounds are taken from. */
const CABLE_BOUNDS_MARGIN_MM = 20;

export interface CanvasLayout {
  devicesById: ReadonlyMap<string, DeviceLayout>;
  deviceIndex: SpatialIndex<DeviceLayout>;
  /** Excludes cables with a missing end. */
  cablesById: ReadonlyMap<string, CableLayout>;
  /** Encloses every panel and cable. */
  bounds: RectMm;
}

const layoutsByCable = new WeakMap<Cable, CableLayout>();

export function findSocketAnchor(
  graph: SetupGraph,
  socketRef: SocketRef,
): SocketAnchor | undefined {
  const node = findSocketNode(graph, socketRef);
  return node && getSocketAnchor(layoutDevice(node.instance, graph.catalogue), node);
}

function isAnchorCurrent(graph: SetupGraph, { node: { instance, device } }: SocketAnchor): boolean {
  return (
    graph.instances.get(instance.id) === instance &&
    graph.catalogue.findDevice(device.id) === device
  );
}

function layoutCable(graph: SetupGraph, cable: Cable): CableLayout | undefined {
  const cached = layoutsByCable.get(cable);
  if (cached && isAnchorCurrent(graph, cached.from) && isAnchorCurrent(graph, cached.to)) {
    return cached;
  }
  const from = findSocketAnchor(graph, cable.fromSocketRef);
  const to = findSocketAnchor(graph, cable.toSocketRef);
  if (!from || !to) return undefined;

  const curve = createCableCurve(from, to);
  const pointBounds = getBounds([from, getCurvePoint(curve, 0.4), getCurvePoint(curve, 0.6), to]);
  const bounds = expandRect(pointBounds, CABLE_BOUNDS_MARGIN_MM);
  const layout = { cable, from, to, curve, bounds };
  layoutsByCable.set(cable, layout);
  return layout;
}

/** Returns the geometry of a whole setup. Unchanged devices and cables keep their layout objects. */
export const layoutCanvas = memoizeByObject((graph: SetupGraph): CanvasLayout => {
  const devices = Array.from(graph.instances.values(), (instance) =>
    layoutDevice(instance, graph.catalogue),
  );
  const cables = [...graph.cables.values()].flatMap((cable) => layoutCable(graph, cable) ?? []);
  return {
    devicesById: new Map(devices.map((layout) => [layout.instance.id, layout])),
    deviceIndex: new SpatialIndex(devices),
    cablesById: new Map(cables.map((layout) => [layout.cable.id, layout])),
    bounds: getBounds([...devices, ...cables].map(({ bounds }) => bounds)),
  };
});
