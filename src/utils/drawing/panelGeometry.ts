import type { CatalogueDevice, Panel } from '../../types/catalogue';
import type { PanelSide, Socket } from '../../types/socket';
import { getPanel } from '../catalogue/getPanel';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { isRackPanel } from '../catalogue/panelSize';
import { createRect, type Contour } from './contour';
import type { Footprint } from './footprint';

const EAR_WIDTH_MM = 17.5;
const EAR_HOLE_SIZE = { widthMm: 9.6, heightMm: 6.2 };
/** From the panel's corner to the centre of the nearest EIA-310 hole. */
const EAR_HOLE_INSET_X_MM = 8.74;
const EAR_HOLE_INSET_Y_MM = 5.95;
const RACK_CORNER_RADIUS_MM = 1.5;
const CHASSIS_CORNER_RADIUS_MM = 3;

/** The geometry that the colour drawing and the line drawing of a panel share. */
export interface PanelGeometry {
  panel: Panel;
  sockets: readonly Socket[];
  faceplate: Contour;
  cornerRadiusMm: number;
  ears: readonly Footprint[];
  earHoles: readonly Contour[];
}

function createEars({ widthMm, heightMm }: Panel): Footprint[] {
  return [EAR_WIDTH_MM / 2, widthMm - EAR_WIDTH_MM / 2].map((xMm) => ({
    xMm,
    yMm: heightMm / 2,
    widthMm: EAR_WIDTH_MM,
    heightMm,
  }));
}

function createEarHoles(panel: Panel): Contour[] {
  const { widthMm, heightMm } = EAR_HOLE_SIZE;
  return [EAR_HOLE_INSET_X_MM, panel.widthMm - EAR_HOLE_INSET_X_MM].flatMap((xMm) =>
    [EAR_HOLE_INSET_Y_MM, panel.heightMm - EAR_HOLE_INSET_Y_MM].map((yMm) =>
      createRect(widthMm, heightMm, heightMm / 2, xMm, yMm),
    ),
  );
}

export function createPanelGeometry(device: CatalogueDevice, side: PanelSide): PanelGeometry {
  const panel = getPanel(device, side);
  const hasEars = isRackPanel(device, side) && device.widthFraction === 'full';
  const cornerRadiusMm = hasEars ? RACK_CORNER_RADIUS_MM : CHASSIS_CORNER_RADIUS_MM;
  const { widthMm, heightMm } = panel;
  return {
    panel,
    sockets: listPanelSockets(device, side),
    faceplate: createRect(widthMm, heightMm, cornerRadiusMm, widthMm / 2, heightMm / 2),
    cornerRadiusMm,
    ears: hasEars ? createEars(panel) : [],
    earHoles: hasEars && !panel.imageId ? createEarHoles(panel) : [],
  };
}
