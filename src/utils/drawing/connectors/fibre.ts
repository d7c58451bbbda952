import { createCircle, createRect, repeatInRow, transformContour, type Contour } from '../contour';
import { createLatch, drawRoundShell } from './circular';
import type { ConnectorParameters, ConnectorShapes } from './connectorShapes';
import { createChamferedProfile } from './data';

/** Draws an LC or SC adapter: one keyed square opening and one ferrule a fibre. */
export function drawSquareFibre({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const pitchMm = (widthMm - 0.6) / pinCount;
  return {
    housing: [createRect(widthMm, heightMm, 0.6)],
    cavity: [
      ...repeatInRow(createRect(pitchMm * 0.75, heightMm * 0.6), pinCount, pitchMm),
      ...repeatInRow(createRect(2.2, 1.6), pinCount, pitchMm, -heightMm * 0.35),
    ],
    trim: repeatInRow(createCircle(Math.min(pitchMm * 0.4, 3.8)), pinCount, pitchMm),
    holes: repeatInRow(createCircle(pitchMm * 0.18), pinCount, pitchMm),
    coloredLayer: 'housing',
  };
}

export function drawRibbonFibre({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const guidePins = repeatInRow(createCircle(0.9), 2, 6.4);
  return {
    housing: [createRect(widthMm, heightMm, 0.8)],
    cavity: [
      createRect(widthMm - 2.4, heightMm - 3.4, 1),
      createRect(2.8, 1.4, 0, 0, 1.3 - heightMm / 2),
    ],
    insert: [createRect(8.2, 3)],
    trim: [...guidePins, ...repeatInRow(createRect(0.22, 0.4), pinCount, 0.38)],
    coloredLayer: 'housing',
  };
}

export function drawOpticalcon({ widthMm, pinCount }: ConnectorParameters): ConnectorShapes {
  const rowsMm = pinCount === 4 ? [-2.6, 2.6] : [0];
  const repeatForFibres = (contour: Contour): Contour[] =>
    rowsMm.flatMap((yMm) => repeatInRow(contour, 2, 6.25, yMm));
  return {
    ...drawRoundShell(widthMm),
    insert: [createRect(13.5, 11.5, 2)],
    trim: [createLatch(widthMm), ...repeatForFibres(createCircle(3.2))],
    holes: repeatForFibres(createCircle(1.4)),
  };
}

export function drawToslink({ widthMm, heightMm }: ConnectorParameters): ConnectorShapes {
  const guideSlots = createRect(8.6, 1.4);
  const shutter = createChamferedProfile(5.8, 5.8, 1.3);
  return {
    flange: [createRect(widthMm, heightMm, 0.6)],
    cavity: [transformContour(createChamferedProfile(7.4, 7.4, 1.8), 0, 0, 180), guideSlots],
    insert: [transformContour(shutter, 0, 0, 180)],
  };
}
