import type { RectMm } from '../../types/drawing';
import type { SetupGraph } from '../../types/graph';
import type { CaseLayout, CaseLayoutItem, RackOccupant, VisiblePanel } from '../../types/rack';
import type { RackCase, RackSide } from '../../types/records';
import { getOppositeSide } from '../length/cableEndpoints';
import { RACK_UNIT_MM } from '../length/listRouteLegs';
import { CASE_WIDTH_MM, getCaseHeightMm, getFootprintRect } from './caseGeometry';
import { getVisiblePanelSide, layoutShelf } from './layoutShelf';
import { listOccupants } from './rackIndex';

function findVisiblePanel(
  occupant: RackOccupant,
  slotRect: RectMm,
  caseSide: RackSide,
): VisiblePanel | undefined {
  if (occupant.kind !== 'device') return undefined;
  const panelSide = getVisiblePanelSide(occupant.instance, caseSide);
  const panel = occupant.device?.panels.find(({ side }) => side === panelSide);
  if (!panel) return undefined;
  const { widthMm, heightMm } = panel;
  const xMm = slotRect.xMm + (slotRect.widthMm - widthMm) / 2;
  const yMm = slotRect.yMm + (slotRect.heightMm - heightMm) / 2;
  return { panel, rect: { xMm, yMm, widthMm, heightMm }, scale: 1 };
}

/** `viewSide` is the side of the row of cases on which the viewer stands. */
export function layoutCase(
  graph: SetupGraph,
  rackCase: RackCase,
  viewSide: RackSide,
  unitPitchMm = RACK_UNIT_MM,
): CaseLayout {
  const caseSide = rackCase.flipped ? getOppositeSide(viewSide) : viewSide;
  const occupants = listOccupants(graph, rackCase.id);
  const items = [
    ...occupants.filter(({ side }) => side !== caseSide),
    ...occupants.filter(({ side }) => side === caseSide),
  ].flatMap((occupant): CaseLayoutItem[] => {
    const rect = getFootprintRect({ rackCase, caseSide, unitPitchMm }, occupant);
    const item = { ...occupant, rect, visiblePanel: findVisiblePanel(occupant, rect, caseSide) };
    const isShelf = occupant.kind === 'rackItem' && occupant.rackItem.kind === 'shelf';
    return isShelf ? [item, ...layoutShelf(graph, occupant.rackItem, rect, caseSide)] : [item];
  });
  const heightMm = getCaseHeightMm(rackCase.heightRU, unitPitchMm);
  return { rackCase, caseSide, unitPitchMm, widthMm: CASE_WIDTH_MM, heightMm, items };
}
