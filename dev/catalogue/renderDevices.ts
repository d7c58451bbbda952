// Usage: npm run catalogue:render -- [device id or device file…] [options]
// The options are listed in docs/catalogue-format.md.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Resvg } from '@resvg/resvg-js';
import { z } from 'zod';

import type { DeviceEntry } from '../../src/types/catalogueFile';
import { PANEL_SIDES } from '../../src/types/socket';
import { expandDevice } from '../../src/utils/catalogue/expandDevice';
import { indexById } from '../../src/utils/collections/indexById';
import { drawPanel } from '../../src/utils/drawing/drawPanel';
import { readDeviceEntries } from './deviceDirectory';
import { formatSheetSvgs, type Tile } from './formatSheetSvgs';

const FONT_PATH = path.resolve(__dirname, '../../assets/fonts/IBMPlexSans-Medium.ttf');
const SHEET_WIDTH_PX = 1400;
const MAX_SHEET_HEIGHT_PX = 840;

const optionsSchema = z.object({
  out: z.string().endsWith('.png').default('screenshots/catalogue.png'),
  scale: z.coerce.number().positive().default(2.85),
  side: z.enum(PANEL_SIDES).optional(),
  over: z
    .string()
    .regex(/\.(png|jpe?g)$/)
    .optional(),
});
type Options = z.infer<typeof optionsSchema>;

function selectEntries(selectors: readonly string[]): DeviceEntry[] {
  const allEntries = readDeviceEntries();
  if (selectors.length === 0) {
    return allEntries;
  }
  const entriesById = indexById(allEntries);
  return selectors.flatMap((selector) => {
    const selection = selector.endsWith('.json')
      ? readDeviceEntries([selector])
      : entriesById.get(selector);
    if (!selection) {
      throw new Error(`No device has the id ${selector}`);
    }
    return selection;
  });
}

function readPictureUri(picturePath: string): string {
  const mediaType = picturePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mediaType};base64,${readFileSync(picturePath, 'base64')}`;
}

function createTiles(entries: readonly DeviceEntry[], options: Options): Tile[] {
  const pictureUri = options.over && readPictureUri(options.over);
  return entries.map(expandDevice).flatMap((device) =>
    device.panels
      .filter(({ side }) => options.side === undefined || side === options.side)
      .map(({ side, layoutAccuracy }) => ({
        caption: `${device.id} · ${side}${layoutAccuracy === 'measured' ? '' : ' ~'}`,
        drawing: drawPanel(device, side, 'full'),
        pictureUri,
      })),
  );
}

function renderDevices(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      scale: { type: 'string' },
      side: { type: 'string' },
      over: { type: 'string' },
    },
  });
  const options = optionsSchema.parse(values);
  const sheetSvgs = formatSheetSvgs(createTiles(selectEntries(positionals), options), {
    widthPx: SHEET_WIDTH_PX,
    maxHeightPx: MAX_SHEET_HEIGHT_PX,
    pixelsPerMm: options.scale,
  });

  mkdirSync(path.dirname(options.out), { recursive: true });
  sheetSvgs.forEach((svg, index) => {
    const outputPath =
      sheetSvgs.length === 1 ? options.out : options.out.replace(/\.png$/, `-${index + 1}.png`);
    const renderer = new Resvg(svg, { font: { fontFiles: [FONT_PATH], loadSystemFonts: false } });
    writeFileSync(outputPath, renderer.render().asPng());
    console.log(outputPath);
  });
}

renderDevices();
