import {
  createCircle,
  createRect,
  repeatInRow,
  repeatOnArc,
  transformContour,
  type Contour,
} from '../contour';
import { drawPins, type ConnectorParameters, type ConnectorShapes } from './connectorShapes';

/** Returns the release tab at the top of a latching connector. */
export function createLatch(diameterMm: number): Contour {
  return createRect(diameterMm * 0.32, diameterMm * 0.16, 0.8, 0, -diameterMm * 0.42);
}

/** Draws the round metal opening that XLR, etherCON and opticalCON share. */
export function drawRoundShell(diameterMm: number): ConnectorShapes {
  return { flange: [createCircle(diameterMm)], cavity: [createCircle(diameterMm * 0.9)] };
}

/** Up to five pins lie on the lower arc; a six- or seven-pin insert has one at its centre. */
function createXlrPins(diameterMm: number, pinCount: number): Contour[] {
  const pinDiameterMm = diameterMm * (pinCount === 3 ? 0.125 : 0.09);
  const pin = createCircle(pinDiameterMm, 0, diameterMm * 0.195);
  return pinCount <= 5
    ? repeatOnArc(pin, pinCount, 180 / (pinCount - 1))
    : [...repeatOnArc(pin, pinCount - 1, 225 / (pinCount - 2)), createCircle(pinDiameterMm)];
}

export function drawXlr({ widthMm, pinCount, isMale }: ConnectorParameters): ConnectorShapes {
  const pins = createXlrPins(widthMm, pinCount);
  if (!isMale) {
    return {
      ...drawRoundShell(widthMm),
      insert: [createCircle(widthMm * 0.72)],
      trim: [createLatch(widthMm)],
      holes: pins,
    };
  }
  const keyway = createRect(widthMm * 0.14, widthMm * 0.14, 0, 0, -widthMm * 0.4);
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(widthMm * 0.9)],
    cavity: [createCircle(widthMm * 0.84), keyway],
    contacts: pins,
  };
}

export function drawXlrCombo(parameters: ConnectorParameters): ConnectorShapes {
  const jackBore = createCircle(6.6);
  const pinHoles = repeatOnArc(createRect(2.7, 4.4, 1.35, 0, 4.4), 3, 100);
  return { ...drawXlr(parameters), holes: [jackBore, ...pinHoles] };
}

/** Draws speakON and powerCON: a central post inside a groove with two unequal keyways. */
export function drawTwistLock({ widthMm, pinCount, isMale }: ConnectorParameters): ConnectorShapes {
  const wideKeyway = createRect(widthMm * 0.26, widthMm * 0.14, 0, 0, -widthMm * 0.38);
  const narrowKeyway = createRect(widthMm * 0.14, widthMm * 0.14, 0, 0, widthMm * 0.39);
  const keyways = [wideKeyway, narrowKeyway].map((keyway) =>
    transformContour(keyway, 0, 0, isMale ? -35 : 35),
  );
  return {
    housing: [createCircle(widthMm)],
    cavity: [createCircle(widthMm * 0.76), ...keyways],
    insert: [createCircle(widthMm * 0.48)],
    holes: [createCircle(widthMm * 0.2)],
    contacts: repeatOnArc(createRect(2.4, 0.8, 0, 0, widthMm * 0.24), pinCount),
    coloredLayer: 'housing',
  };
}

export function drawDin({ widthMm, pinCount }: ConnectorParameters): ConnectorShapes {
  const keyway = createRect(2.4, 2.2, 0, 0, -5.2);
  const arcPins = repeatOnArc(createCircle(1.6, 0, 3.6), Math.min(pinCount, 7), 45);
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(14.8)],
    cavity: [createCircle(13.8)],
    insert: [createCircle(11.8)],
    holes: [keyway, ...arcPins, ...(pinCount === 8 ? [createCircle(1.6)] : [])],
  };
}

export function drawMiniDin({ widthMm, pinCount }: ConnectorParameters): ConnectorShapes {
  const keyways = repeatOnArc(createRect(1.3, 1.2, 0, 0, -widthMm * 0.35), 3, 130);
  const pins = repeatOnArc(createCircle(widthMm * 0.1, 0, -widthMm * 0.21), pinCount);
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(widthMm * 0.92)],
    cavity: [createCircle(widthMm * 0.84)],
    insert: [createCircle(widthMm * 0.7)],
    holes: [...keyways, ...pins, createRect(1.8, 1.1)],
  };
}

/** Draws LEMO, Hirose and SMPTE 304. Above eight pins, some form an inner ring. */
export function drawPushPull({ widthMm, pinCount, isMale }: ConnectorParameters): ConnectorShapes {
  const innerPinCount = pinCount > 8 ? Math.floor(pinCount * 0.3) : 0;
  const pinDiameterMm = widthMm * (pinCount > 6 ? 0.07 : 0.1);
  const keyway = createRect(widthMm * 0.12, widthMm * 0.14, 0, 0, -widthMm * 0.35);
  const pins = [
    ...repeatOnArc(createCircle(pinDiameterMm, 0, widthMm * 0.18), pinCount - innerPinCount),
    ...repeatOnArc(createCircle(pinDiameterMm, 0, widthMm * 0.065), innerPinCount),
  ];
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(widthMm * 0.88)],
    cavity: [createCircle(widthMm * 0.68), keyway],
    insert: [createCircle(widthMm * 0.54)],
    ...drawPins(pins, isMale),
  };
}

export function drawBindingPosts({ widthMm, heightMm }: ConnectorParameters): ConnectorShapes {
  const pitchMm = widthMm - heightMm;
  return {
    housing: [createCircle(heightMm, -pitchMm / 2)],
    insert: [createCircle(heightMm, pitchMm / 2)],
    trim: repeatInRow(createCircle(5.8), 2, pitchMm),
    holes: repeatInRow(createCircle(4), 2, pitchMm),
    coloredLayer: 'housing',
  };
}
