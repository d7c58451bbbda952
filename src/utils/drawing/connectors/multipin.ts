import {
  createCircle,
  createHexagon,
  createRect,
  createSymmetricPolygon,
  repeatInRow,
  type Contour,
} from '../contour';
import { drawPins, type ConnectorParameters, type ConnectorShapes } from './connectorShapes';

const SCREW_POST_INSET_MM = 2.9;

/** Returns the D of a D-sub shell, with its wide side at the top. */
function createDShape(widthMm: number, heightMm: number): Contour {
  const right = widthMm / 2;
  const bottom = heightMm / 2;
  return createSymmetricPolygon([
    [right - 1.2, -bottom],
    [right - 0.3, 0.4 - bottom],
    [right, 1.4 - bottom],
    [right - 0.9, bottom - 1.1],
    [right - 1.4, bottom - 0.3],
    [right - 2.2, bottom],
  ]);
}

function drawScrewLockShell({ widthMm, heightMm }: ConnectorParameters): ConnectorShapes {
  const postPitchMm = widthMm - 2 * SCREW_POST_INSET_MM;
  const shellWidthMm = widthMm - 12.4;
  const shellHeightMm = Math.max(heightMm - 3.2, 8.4);
  return {
    flange: [createRect(widthMm, heightMm, 1.5)],
    shell: [
      createDShape(shellWidthMm, shellHeightMm),
      ...repeatInRow(createHexagon(5.4), 2, postPitchMm),
    ],
    cavity: repeatInRow(createCircle(2.6), 2, postPitchMm),
    insert: [createDShape(shellWidthMm - 1.4, shellHeightMm - 1.4)],
  };
}

export function drawDSub(parameters: ConnectorParameters): ConnectorShapes {
  const { pinCount, isMale } = parameters;
  const pins = [
    ...repeatInRow(createCircle(1.3), Math.ceil(pinCount / 2), 2.77, -1.42),
    ...repeatInRow(createCircle(1.3), Math.floor(pinCount / 2), 2.77, 1.42),
  ];
  return { ...drawScrewLockShell(parameters), ...drawPins(pins, isMale) };
}

export function drawThreeRowDSub(parameters: ConnectorParameters): ConnectorShapes {
  const { widthMm, heightMm, pinCount, isMale } = parameters;
  const outerRowCount = Math.ceil(pinCount / 3);
  const pitchMm = (widthMm - 19) / outerRowCount;
  const pin = createCircle(1.2);
  const pins = [
    ...repeatInRow(pin, outerRowCount, pitchMm, -heightMm * 0.17),
    ...repeatInRow(pin, pinCount - 2 * outerRowCount, pitchMm),
    ...repeatInRow(pin, outerRowCount, pitchMm, heightMm * 0.17),
  ];
  return { ...drawScrewLockShell(parameters), ...drawPins(pins, isMale) };
}

/** Draws 24 digital contacts and the blade; DVI-I adds four analogue contacts around the blade. */
export function drawDvi(parameters: ConnectorParameters): ConnectorShapes {
  const digitalPins = [-1.9, 0, 1.9].flatMap((yMm) =>
    repeatInRow(createRect(1.2, 1.2, 0, -2.6), 8, 1.9, yMm),
  );
  const analogueRowsMm = parameters.pinCount > 24 ? [-1.6, 1.6] : [];
  const analoguePins = analogueRowsMm.flatMap((yMm) =>
    repeatInRow(createRect(1.2, 1.2, 0, 7.7), 2, 2.2, yMm),
  );
  return {
    ...drawScrewLockShell(parameters),
    holes: [...digitalPins, ...analoguePins, createRect(4, 0.7, 0, 7.7)],
  };
}

export function drawEuroblock({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const pitchMm = (widthMm - 1) / pinCount;
  const scallop = createRect(pitchMm * 0.8, heightMm * 0.5, pitchMm * 0.4);
  return {
    housing: [createRect(widthMm, heightMm, 0.5)],
    cavity: [
      createRect(widthMm - 1.6, heightMm * 0.42, 0, 0, -heightMm * 0.08),
      ...repeatInRow(scallop, pinCount, pitchMm, heightMm * 0.1),
    ],
    trim: repeatInRow(createRect(1, 1), pinCount, pitchMm),
    coloredLayer: 'housing',
  };
}

/** Draws a release lever above each wire entry. */
export function drawSpringTerminal({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const pitchMm = (widthMm - 1) / pinCount;
  const lever = createRect(pitchMm * 0.65, heightMm * 0.35, 0.3);
  return {
    housing: [createRect(widthMm, heightMm, 0.5)],
    insert: repeatInRow(lever, pinCount, pitchMm, -heightMm * 0.22),
    trim: repeatInRow(createCircle(pitchMm * 0.8), pinCount, pitchMm, heightMm * 0.22),
    holes: repeatInRow(createCircle(pitchMm * 0.6), pinCount, pitchMm, heightMm * 0.22),
  };
}

export function drawBarrierStrip({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const pitchMm = widthMm / pinCount;
  return {
    housing: [createRect(widthMm, heightMm, 0.6)],
    flange: repeatInRow(createRect(pitchMm - 1.8, heightMm - 3), pinCount, pitchMm),
    shell: repeatInRow(createCircle(6), pinCount, pitchMm),
    cavity: [createRect(4.2, 0.8), createRect(0.8, 4.2)].flatMap((slot) =>
      repeatInRow(slot, pinCount, pitchMm),
    ),
  };
}

export function drawPinBlock({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const columnCount = pinCount / 2;
  const pitchMm = Math.min((widthMm - 1.5) / columnCount, heightMm / 2);
  const repeatInGrid = (contour: Contour): Contour[] =>
    [-pitchMm / 2, pitchMm / 2].flatMap((yMm) => repeatInRow(contour, columnCount, pitchMm, yMm));
  return {
    insert: [createRect(widthMm, heightMm, 0.8)],
    holes: repeatInGrid(createRect(pitchMm - 0.7, pitchMm - 0.7)),
    contacts: repeatInGrid(createRect(1.1, 1.1)),
  };
}

/** Draws a shrouded row of high-current contacts, as on a battery or supply link. */
export function drawContactRow({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const pitchMm = (widthMm - 6) / pinCount;
  return {
    housing: [createRect(widthMm, heightMm, 1.5)],
    cavity: [createRect(widthMm - 3, heightMm - 3, 1)],
    insert: repeatInRow(createRect(pitchMm - 1, heightMm - 8, 1), pinCount, pitchMm),
    trim: repeatInRow(createCircle(3.2), pinCount, pitchMm),
  };
}

export function drawDTap({ widthMm, heightMm }: ConnectorParameters): ConnectorShapes {
  const squareEnd = createRect(widthMm / 2, heightMm, 0.8, -widthMm / 4);
  return {
    insert: [createRect(widthMm, heightMm, heightMm / 2), squareEnd],
    trim: repeatInRow(createCircle(3.8), 2, 6.5),
    holes: repeatInRow(createCircle(2.8), 2, 6.5),
  };
}
