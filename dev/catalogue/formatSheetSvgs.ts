import { createElement, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import type { Drawing, PathShape, TextShape } from '../../src/types/drawing';
import { measurePanelTextMm } from '../../src/utils/drawing/measurePanelText';

const MARGIN_PX = 12;
const CAPTION_FONT_SIZE_PX = 11;
const CAPTION_HEIGHT_PX = 16;
const BACKGROUND_COLOR = '#0A0B0E';
const CAPTION_COLOR = '#98A1AE';
const OVERLAY_OPACITY = 0.55;
/** From the middle of a capital letter to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

export interface Tile {
  caption: string;
  drawing: Drawing;
  /** A data URI of a picture that is stretched to the panel and shows through the drawing. */
  pictureUri?: string;
}

interface SheetOptions {
  widthPx: number;
  maxHeightPx: number;
  pixelsPerMm: number;
}

interface Sheet {
  tiles: ReactElement[];
  heightPx: number;
}

function createPath(path: PathShape): ReactElement {
  return createElement('path', {
    d: path.pathData,
    fill: path.fillColor ?? 'none',
    fillOpacity: path.fillOpacity,
    stroke: path.strokeColor,
    strokeOpacity: path.strokeOpacity,
    strokeWidth: path.strokeWidthMm,
  });
}

function createText({ text, xMm, yMm, fontSizeMm, color }: TextShape): ReactElement {
  const y = yMm + fontSizeMm * BASELINE_OFFSET_RATIO;
  return createElement(
    'text',
    { x: xMm, y, fontSize: fontSizeMm, fill: color, textAnchor: 'middle' },
    text,
  );
}

function createTile(
  { caption, drawing, pictureUri }: Tile,
  leftPx: number,
  topPx: number,
  scale: number,
): ReactElement {
  const picture =
    pictureUri &&
    createElement('image', {
      href: pictureUri,
      width: drawing.widthMm,
      height: drawing.heightMm,
      preserveAspectRatio: 'none',
    });
  const shapes = createElement(
    'g',
    { opacity: pictureUri ? OVERLAY_OPACITY : 1 },
    ...drawing.paths.map(createPath),
    ...drawing.texts.map(createText),
  );
  return createElement(
    'g',
    { transform: `translate(${leftPx} ${topPx})` },
    createElement(
      'text',
      { y: CAPTION_FONT_SIZE_PX, fontSize: CAPTION_FONT_SIZE_PX, fill: CAPTION_COLOR },
      caption,
    ),
    createElement(
      'g',
      { transform: `translate(0 ${CAPTION_HEIGHT_PX}) scale(${scale})` },
      picture,
      shapes,
    ),
  );
}

/** Fills rows from left to right, and starts a sheet where a tile would exceed `maxHeightPx`. */
function layOutSheets(
  tiles: readonly Tile[],
  { widthPx, maxHeightPx, pixelsPerMm }: SheetOptions,
): Sheet[] {
  let sheet: Sheet = { tiles: [], heightPx: MARGIN_PX };
  const sheets = [sheet];
  let leftPx = MARGIN_PX;
  let topPx = MARGIN_PX;
  for (const tile of tiles) {
    const scale = Math.min(pixelsPerMm, (widthPx - 2 * MARGIN_PX) / tile.drawing.widthMm);
    const tileWidthPx =
      Math.max(
        tile.drawing.widthMm * scale,
        measurePanelTextMm(tile.caption, CAPTION_FONT_SIZE_PX),
      ) + MARGIN_PX;
    const tileHeightPx = CAPTION_HEIGHT_PX + tile.drawing.heightMm * scale + MARGIN_PX;
    if (leftPx + tileWidthPx > widthPx) {
      leftPx = MARGIN_PX;
      topPx = sheet.heightPx;
    }
    if (topPx + tileHeightPx > maxHeightPx && sheet.tiles.length > 0) {
      sheet = { tiles: [], heightPx: MARGIN_PX };
      sheets.push(sheet);
      leftPx = MARGIN_PX;
      topPx = MARGIN_PX;
    }
    sheet.tiles.push(createTile(tile, leftPx, topPx, scale));
    sheet.heightPx = Math.max(sheet.heightPx, Math.ceil(topPx + tileHeightPx));
    leftPx += tileWidthPx;
  }
  return sheets;
}

/** Returns one SVG document for each contact sheet. */
export function formatSheetSvgs(tiles: readonly Tile[], options: SheetOptions): string[] {
  return layOutSheets(tiles, options).map((sheet) =>
    renderToStaticMarkup(
      createElement(
        'svg',
        { xmlns: 'http://www.w3.org/2000/svg', width: options.widthPx, height: sheet.heightPx },
        createElement('rect', { width: '100%', height: '100%', fill: BACKGROUND_COLOR }),
        ...sheet.tiles,
      ),
    ),
  );
}
