import type { CatalogueDevice, Panel, PanelElement } from '../../types/catalogue';
import type { Drawing, PathShape } from '../../types/drawing';
import type { PanelSide, Socket } from '../../types/socket';
import type { ConnectorLayer } from './connectors/connectorShapes';
import type { Contour } from './contour';
import { drawPanelElements } from './drawPanelElements';
import { drawPanelTexts } from './drawPanelTexts';
import { drawSockets } from './drawSockets';
import { createSilhouette } from './footprint';
import { memoizeDrawing } from './memoizeDrawing';
import { mergeFills } from './mergeFills';
import { MATERIAL_COLORS } from './panelColors';
import { createPanelGeometry } from './panelGeometry';
import { getSocketRectMm } from './socketGeometry';

const { black, white } = MATERIAL_COLORS;
const FACEPLATE_LINE_WIDTH_MM = 0.7;
const SOCKET_LINE_WIDTH_MM = 0.3;
const ELEMENT_LINE_WIDTH_MM = 0.2;
/** These parts are too small to outline at the scale of a printed rack. */
const SOLID_LAYERS: readonly ConnectorLayer[] = ['holes', 'contacts'];

/** The white fill hides the lines of the shapes beneath. */
function outlineShapes(
  shapes: readonly { zIndex: number; contours: readonly Contour[] }[],
  strokeWidthMm: number,
): PathShape[] {
  return mergeFills(shapes.map((shape) => ({ ...shape, color: white }))).map((path) => ({
    ...path,
    strokeColor: black,
    strokeWidthMm,
  }));
}

/** A display prints as a plain frame, because the outline of its reflection looks like a crack. */
function replaceDisplays(panel: Panel): Panel {
  const panelElements = panel.panelElements.map((element): PanelElement =>
    element.kind === 'display' ? { ...element, kind: 'slot' } : element,
  );
  return { ...panel, panelElements };
}

/** Returns a socket's connector as black lines on white, within its own bounding rectangle. */
export function drawSocketOutline(panel: Panel, socket: Socket): Drawing {
  const { widthMm, heightMm } = getSocketRectMm(panel, socket);
  const fills = drawSockets({ widthMm, heightMm }, [{ ...socket, x: 0.5, y: 0.5 }]);
  const solidFills = fills.filter((fill) => SOLID_LAYERS.includes(fill.layer));
  const outlinedFills = fills.filter((fill) => !SOLID_LAYERS.includes(fill.layer));
  const paths = [
    ...outlineShapes(outlinedFills, SOCKET_LINE_WIDTH_MM),
    ...mergeFills(solidFills.map((fill) => ({ ...fill, zIndex: 0, color: black }))),
  ];
  return { widthMm, heightMm, paths, texts: [] };
}

/** Returns the geometry of `drawPanel`, without its sockets, as black lines on white for print. */
export function drawPanelOutline(device: CatalogueDevice, side: PanelSide): Drawing {
  return memoizeDrawing(device, `${side} outline`, () => {
    const geometry = createPanelGeometry(device, side);
    const { panel, faceplate, ears, earHoles } = geometry;
    const earContours = [...ears.map((ear) => createSilhouette(ear)), ...earHoles];
    const paths = [
      ...outlineShapes([{ zIndex: 0, contours: [faceplate] }], FACEPLATE_LINE_WIDTH_MM),
      ...outlineShapes([{ zIndex: 0, contours: earContours }], SOCKET_LINE_WIDTH_MM),
      ...outlineShapes(drawPanelElements(replaceDisplays(panel)), ELEMENT_LINE_WIDTH_MM),
    ];
    return {
      widthMm: panel.widthMm,
      heightMm: panel.heightMm,
      paths: paths.filter((path) => path.pathData !== ''),
      texts: drawPanelTexts(geometry, 'full').map((text) => ({ ...text, color: black })),
    };
  });
}
