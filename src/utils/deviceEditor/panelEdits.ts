import type { CatalogueDevice, DeviceHeader, Panel } from '../../types/catalogue';
import type { SizeMm } from '../../types/drawing';
import type { CustomDevice } from '../../types/records';
import { PANEL_SIDES, type PanelSide } from '../../types/socket';
import { getPanel } from '../catalogue/getPanel';
import { listPanelSockets } from '../catalogue/listPanelSockets';
import { getRackPanelHeightMm, isRackPanel, RACK_PANEL_WIDTHS_MM } from '../catalogue/panelSize';

type RackSize = Pick<DeviceHeader, 'rackUnits' | 'widthFraction'>;

export const FACEPLATE_COLORS = [
  { name: 'black', color: '#26292E' },
  { name: 'grey', color: '#5C626B' },
  { name: 'silver', color: '#C3C7CD' },
  { name: 'blue', color: '#24508F' },
  { name: 'green', color: '#2C6147' },
  { name: 'red', color: '#A3262C' },
] as const;

export const PANEL_SIZE_RANGE_MM = { minimum: 10, maximum: 2500 };
const UNRACKED_PANEL_SIZE = { widthMm: 160, heightMm: 60 };

function getDefaultPanelSize(rackSize: RackSize, side: PanelSide): SizeMm {
  if (!isRackPanel(rackSize, side)) return UNRACKED_PANEL_SIZE;
  return {
    widthMm: RACK_PANEL_WIDTHS_MM[rackSize.widthFraction],
    heightMm: getRackPanelHeightMm(rackSize.rackUnits),
  };
}

export function createPanel(rackSize: RackSize, side: PanelSide): Panel {
  return {
    ...getDefaultPanelSize(rackSize, side),
    side,
    faceplateColor: FACEPLATE_COLORS[0].color,
    panelElements: [],
    layoutAccuracy: 'approximate',
  };
}

/** Sockets keep their position in millimetres, and so stay on the picture, even outside a smaller panel. */
export function updatePanel(
  device: CustomDevice,
  side: PanelSide,
  fields: Partial<Panel>,
): CustomDevice {
  const previousPanel = getPanel(device, side);
  const nextPanel = { ...previousPanel, ...fields };
  const scaleX = previousPanel.widthMm / nextPanel.widthMm;
  const scaleY = previousPanel.heightMm / nextPanel.heightMm;
  return {
    ...device,
    panels: device.panels.map((panel) => (panel === previousPanel ? nextPanel : panel)),
    sockets: device.sockets.map((socket) =>
      socket.panel === side ? { ...socket, x: socket.x * scaleX, y: socket.y * scaleY } : socket,
    ),
  };
}

function isPanelBlank(device: CatalogueDevice, { side, imageId, panelElements }: Panel): boolean {
  return !imageId && panelElements.length === 0 && listPanelSockets(device, side).length === 0;
}

/** Resizes the front and rear. A panel with content keeps its size when the device leaves the rack. */
export function changeRackSize(device: CustomDevice, fields: Partial<RackSize>): CustomDevice {
  let nextDevice = { ...device, ...fields };
  for (const panel of device.panels) {
    const { side } = panel;
    if (
      isRackPanel(nextDevice, side) ||
      (isRackPanel(device, side) && isPanelBlank(device, panel))
    ) {
      nextDevice = updatePanel(nextDevice, side, getDefaultPanelSize(nextDevice, side));
    }
  }
  return nextDevice;
}

export function listMissingSides({ panels }: CatalogueDevice): PanelSide[] {
  return PANEL_SIDES.filter((side) => !panels.some((panel) => panel.side === side));
}

export function addPanel(device: CustomDevice, side: PanelSide): CustomDevice {
  return { ...device, panels: [...device.panels, createPanel(device, side)] };
}

export function canRemovePanel(device: CatalogueDevice, side: PanelSide): boolean {
  const hasSockets = listPanelSockets(device, side).length > 0;
  return device.panels.length > 1 && !isRackPanel(device, side) && !hasSockets;
}

export function removePanel(device: CustomDevice, side: PanelSide): CustomDevice {
  return { ...device, panels: device.panels.filter((panel) => panel.side !== side) };
}
