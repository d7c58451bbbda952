import type { CatalogueDevice } from '../../types/catalogue';
import type { Drawing, PanelDetail, PathShape } from '../../types/drawing';
import type { PanelSide } from '../../types/socket';
import { createRect, formatPathData, transformContour, type Contour } from './contour';
import { drawPanelElements } from './drawPanelElements';
import { drawPanelTexts } from './drawPanelTexts';
import { drawSockets } from './drawSockets';
import { createSilhouette } from './footprint';
import { memoizeDrawing } from './memoizeDrawing';
import { mergeFills } from './mergeFills';
import { adjustLightness, MATERIAL_COLORS, selectContrastColor } from './panelColors';
import { createPanelGeometry, type PanelGeometry } from './panelGeometry';
import { getSocketFootprint } from './socketGeometry';

const EDGE_WIDTH_MM = 0.5;
const BEVEL_HEIGHT_MM = 1;
const SHADOW_SPREAD_MM = 0.35;
const SHADOW_OFFSET_MM = 0.25;
const TOP_LIGHTNESS = 0.1;
const BOTTOM_LIGHTNESS = -0.04;

function createTint(
  contours: readonly Contour[],
  fillColor: string,
  fillOpacity: number,
): PathShape {
  return { pathData: formatPathData(contours), fillColor, fillOpacity };
}

/** The grey edge separates a black faceplate from a dark canvas and a white one from a light one. */
function drawFaceplate({ panel, faceplate }: PanelGeometry, detail: PanelDetail): PathShape {
  const fillColor = panel.imageId ? undefined : panel.faceplateColor;
  return {
    pathData: formatPathData([faceplate]),
    fillColor,
    fillGradient:
      fillColor && detail !== 'dots'
        ? [adjustLightness(fillColor, TOP_LIGHTNESS), adjustLightness(fillColor, BOTTOM_LIGHTNESS)]
        : undefined,
    strokeColor: MATERIAL_COLORS.darkMetal,
    strokeOpacity: 0.8,
    strokeWidthMm: EDGE_WIDTH_MM,
  };
}

/** Lights the panel from above: a bright top edge, and shade on the ears and under each socket. */
function drawLighting({ panel, sockets, ears, cornerRadiusMm }: PanelGeometry): PathShape[] {
  const createBevel = (yMm: number): Contour =>
    createRect(
      panel.widthMm - 2 * cornerRadiusMm,
      BEVEL_HEIGHT_MM,
      BEVEL_HEIGHT_MM,
      panel.widthMm / 2,
      yMm,
    );
  const bevelInsetMm = (BEVEL_HEIGHT_MM + EDGE_WIDTH_MM) / 2;
  const socketShadows = sockets.map((socket) =>
    transformContour(
      createSilhouette(getSocketFootprint(panel, socket), SHADOW_SPREAD_MM),
      0,
      SHADOW_OFFSET_MM,
    ),
  );
  const shades = [
    createBevel(panel.heightMm - bevelInsetMm),
    ...ears.map((ear) => createSilhouette(ear)),
    ...socketShadows,
  ];
  return [
    createTint([createBevel(bevelInsetMm)], MATERIAL_COLORS.white, 0.12),
    createTint(shades, MATERIAL_COLORS.black, 0.26),
  ];
}

function drawFullDetail(geometry: PanelGeometry): PathShape[] {
  const { panel, sockets } = geometry;
  return [
    ...mergeFills(drawPanelElements(panel)),
    ...drawLighting(geometry),
    ...mergeFills(drawSockets(panel, sockets)),
  ];
}

function drawDots({ panel, sockets }: PanelGeometry): PathShape[] {
  const displays = panel.panelElements.filter((element) => element.kind === 'display');
  const dots = sockets.map((socket) =>
    createSilhouette(getSocketFootprint(panel, socket), -EDGE_WIDTH_MM),
  );
  return [
    createTint(
      displays.map((display) => createSilhouette(display)),
      MATERIAL_COLORS.black,
      0.6,
    ),
    createTint(dots, selectContrastColor(panel.faceplateColor), 0.55),
  ];
}

/** Returns the same drawing for the same `device` object. Throws when it has no panel on `side`. */
export function drawPanel(device: CatalogueDevice, side: PanelSide, detail: PanelDetail): Drawing {
  return memoizeDrawing(device, `${side} ${detail}`, () => {
    const geometry = createPanelGeometry(device, side);
    const texts = drawPanelTexts(geometry, detail);
    if (detail === 'full') return { ...drawPanel(device, side, 'connectors'), texts };
    const paths = [
      drawFaceplate(geometry, detail),
      ...(detail === 'dots' ? drawDots(geometry) : drawFullDetail(geometry)),
      { pathData: formatPathData(geometry.earHoles), fillColor: MATERIAL_COLORS.recess },
    ];
    return {
      widthMm: geometry.panel.widthMm,
      heightMm: geometry.panel.heightMm,
      paths: paths.filter((path) => path.pathData !== ''),
      texts,
    };
  });
}
