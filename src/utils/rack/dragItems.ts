import type { PointMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type {
  CaseLayout,
  DragItem,
  PlacementSubject,
  RackContent,
  RackItemKind,
} from '../../types/rack';
import { containsPoint } from '../canvas/rects';
import { sortLocations } from '../length/cableEndpoints';
import { getContentRef } from './occupants';
import { findSubjectContent, needsShelf } from './planPlacement';
import { listContainedDevices } from './rackIndex';

const RACK_ITEM_KINDS: readonly RackItemKind[] = ['shelf', 'drawer', 'blank'];

/** Returns an item that is held at its centre, as one from the tray or a list is. */
export function createDragItem(
  content: RackContent,
  subject: PlacementSubject = getContentRef(content),
): DragItem {
  return { subject, content, grabFraction: { x: 0.5, y: 0.5 } };
}

/** Returns the topmost item of the case at `point`. */
export function findDragItem(layout: CaseLayout, point: PointMm): DragItem | undefined {
  const item = layout.items.filter(({ rect }) => containsPoint(rect, point)).at(-1);
  if (!item) return undefined;
  const { xMm, yMm, widthMm, heightMm } = item.rect;
  return {
    ...createDragItem(item),
    grabFraction: { x: (point.xMm - xMm) / widthMm, y: (point.yMm - yMm) / heightMm },
    panel: item.visiblePanel?.panel,
  };
}

/** Returns the devices outside the cases, those with rack ears first. */
export function listUnrackedDevices(graph: SetupGraph): DragItem[] {
  const devices = sortLocations(graph.locations).flatMap(({ id }) =>
    listContainedDevices(graph, id),
  );
  return [...devices.filter((content) => !needsShelf(content)), ...devices.filter(needsShelf)].map(
    (content) => createDragItem(content),
  );
}

export function listNewRackItems(graph: SetupGraph): DragItem[] {
  return RACK_ITEM_KINDS.flatMap((itemKind) => {
    const subject: PlacementSubject = { kind: 'newRackItem', itemKind };
    const content = findSubjectContent(graph, subject);
    return content ? [createDragItem(content, subject)] : [];
  });
}
