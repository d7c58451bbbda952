import type { DeviceLayout, SocketAnchor } from '../../types/canvas';
import type { Catalogue, CatalogueDevice, Panel } from '../../types/catalogue';
import type { SocketNode } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import { packRows } from './packRows';
import { getBounds } from './rects';

/** A narrower panel still reserves this width, for its caption. */
export const MIN_SLOT_WIDTH_MM = 110;
/** The space between the panels of one device. */
export const PANEL_GAP_MM = 30;
const MAX_PANEL_ROW_WIDTH_MM = 490;

const HIDDEN_ANCHOR_OFFSET_MM = 3;
const HIDDEN_ANCHOR_BAND_MM = 8;

const UNKNOWN_DEVICE: CatalogueDevice = {
  id: 'unknown',
  maker: '',
  model: '?',
  category: 'accessory',
  rackUnits: 0,
  widthFraction: 'full',
  isCustom: false,
  isGeneric: true,
  panels: [
    {
      side: 'front',
      widthMm: 160,
      heightMm: 44,
      faceplateColor: '#2E333B',
      panelElements: [{ kind: 'text', text: '?', xMm: 80, yMm: 22, widthMm: 40, heightMm: 18 }],
      layoutAccuracy: 'approximate',
    },
  ],
  sockets: [],
  routes: [],
};

const layoutsByInstance = new WeakMap<DeviceInstance, DeviceLayout>();

/** A device that has none of `visiblePanelSides`, for example after an edit, shows its first panel. */
function listVisiblePanels(instance: DeviceInstance, device: CatalogueDevice): Panel[] {
  const panels = device.panels.filter(({ side }) => instance.visiblePanelSides.includes(side));
  return panels.length > 0 ? panels : device.panels.slice(0, 1);
}

/** Returns the same object until the instance or its catalogue device changes. */
export function layoutDevice(instance: DeviceInstance, catalogue: Catalogue): DeviceLayout {
  const device = catalogue.findDevice(instance.catalogueDeviceId) ?? UNKNOWN_DEVICE;
  const cachedLayout = layoutsByInstance.get(instance);
  if (cachedLayout?.device === device) return cachedLayout;

  const slots = listVisiblePanels(instance, device).map((panel) => ({
    panel,
    widthMm: Math.max(panel.widthMm, MIN_SLOT_WIDTH_MM),
    heightMm: panel.heightMm,
  }));
  const panels = packRows(slots, { maxWidthMm: MAX_PANEL_ROW_WIDTH_MM, gapMm: PANEL_GAP_MM }).map(
    ({ panel, xMm, yMm }) => ({
      panel,
      rect: {
        xMm: instance.canvasXMm + xMm,
        yMm: instance.canvasYMm + yMm,
        widthMm: panel.widthMm,
        heightMm: panel.heightMm,
      },
    }),
  );
  const layout = { instance, device, panels, bounds: getBounds(panels.map(({ rect }) => rect)) };
  layoutsByInstance.set(instance, layout);
  return layout;
}

/** The sockets of a hidden panel keep their order, in a narrow band below the device. */
export function getSocketAnchor({ panels, bounds }: DeviceLayout, node: SocketNode): SocketAnchor {
  const { x, y, panel: side } = node.socket;
  const rect = panels.find(({ panel }) => panel.side === side)?.rect;
  if (rect) {
    const xMm = rect.xMm + x * rect.widthMm;
    return { node, isHidden: false, xMm, yMm: rect.yMm + y * rect.heightMm };
  }
  return {
    node,
    isHidden: true,
    xMm: bounds.xMm + x * bounds.widthMm,
    yMm: bounds.yMm + bounds.heightMm + HIDDEN_ANCHOR_OFFSET_MM + y * HIDDEN_ANCHOR_BAND_MM,
  };
}
