import {
  createCircle,
  createRect,
  repeatInRow,
  repeatOnArc,
  transformContour,
  type Contour,
} from '../contour';
import { drawPins, type ConnectorParameters, type ConnectorShapes } from './connectorShapes';
import { createChamferedProfile } from './data';

/** An inlet is a recess with blades; an outlet is a raised face with slots. */
function drawIecCoupler(
  { widthMm, heightMm, isMale }: ConnectorParameters,
  recess: Contour,
  face: Contour,
  blades: readonly Contour[],
): ConnectorShapes {
  return {
    housing: [createRect(widthMm, heightMm, 2)],
    cavity: [recess],
    ...(isMale ? { trim: blades } : { insert: [face], holes: blades }),
    coloredLayer: 'housing',
  };
}

export function drawIecChamfered(parameters: ConnectorParameters): ConnectorShapes {
  const blade = createRect(2, 4.6, 0.4);
  const earthBlades = repeatInRow(blade, parameters.pinCount - 2, 0, -2);
  return drawIecCoupler(
    parameters,
    createChamferedProfile(24.4, 16.4, 5),
    createChamferedProfile(22.4, 14.4, 4.4),
    [...repeatInRow(blade, 2, 14, 2), ...earthBlades],
  );
}

/** Draws the C16, whose ridge refuses a C13. */
export function drawIecKeyed(parameters: ConnectorParameters): ConnectorShapes {
  return { ...drawIecChamfered(parameters), insert: [createRect(4, 4.4, 1.4, 0, 6.4)] };
}

export function drawIecRectangular(parameters: ConnectorParameters): ConnectorShapes {
  const blade = createRect(5.4, 2.1, 0.4);
  return drawIecCoupler(parameters, createRect(29.5, 21.5, 3.5), createRect(27.5, 19.5, 2.6), [
    ...repeatInRow(blade, 2, 13, 4),
    transformContour(blade, 0, -4),
  ]);
}

/** Draws the figure-of-eight C8 and the cloverleaf C6. */
export function drawIecLobed({
  widthMm,
  heightMm,
  pinCount,
}: ConnectorParameters): ConnectorShapes {
  const repeatForPins = (contour: Contour): Contour[] =>
    pinCount === 3
      ? [...repeatInRow(contour, 2, 10, 2.3), transformContour(contour, 0, -2.3)]
      : repeatInRow(contour, 2, 8.2);
  return {
    housing: [createRect(widthMm, heightMm, 3)],
    cavity: repeatForPins(createCircle(9)),
    trim: repeatForPins(createCircle(2.4)),
    coloredLayer: 'housing',
  };
}

function drawOutletFace(
  { widthMm, heightMm }: ConnectorParameters,
  cornerRadiusMm: number,
  holes: readonly Contour[],
): ConnectorShapes {
  return {
    housing: [createRect(widthMm, heightMm, 2)],
    cavity: [createRect(widthMm - 2, heightMm - 2, cornerRadiusMm + 1)],
    insert: [createRect(widthMm - 4, heightMm - 4, cornerRadiusMm)],
    holes,
  };
}

export function drawSchuko(parameters: ConnectorParameters): ConnectorShapes {
  const guideNotches = repeatInRow(createRect(3, 5), 2, 36);
  const earthClips = [-17.4, 17.4].map((yMm) => createRect(3.6, 4.4, 0.6, 0, yMm));
  const holes = [...repeatInRow(createCircle(5.4), 2, 19), ...guideNotches];
  return { ...drawOutletFace(parameters, 19, holes), trim: [...earthClips, createCircle(3)] };
}

function createNemaHoles(): Contour[] {
  return [
    createRect(2.2, 8.4, 0, -6.35, -3.4),
    createRect(2.2, 6.8, 0, 6.35, -3.4),
    createCircle(5.2, 0, 6.4),
    createRect(5.2, 2.6, 0, 0, 7.7),
  ];
}

export function drawNema15(parameters: ConnectorParameters): ConnectorShapes {
  return drawOutletFace(parameters, 5, createNemaHoles());
}

export function drawNema20(parameters: ConnectorParameters): ConnectorShapes {
  const neutralCrossSlot = createRect(4, 2.2, 0, -8.2, -3.4);
  return drawOutletFace(parameters, 5, [...createNemaHoles(), neutralCrossSlot]);
}

export function drawBs1363(parameters: ConnectorParameters): ConnectorShapes {
  return drawOutletFace(parameters, 1.5, [
    createRect(4.4, 8.4, 0, 0, -11),
    ...repeatInRow(createRect(7, 4.4), 2, 22.2, 11.2),
  ]);
}

export function drawAs3112(parameters: ConnectorParameters): ConnectorShapes {
  const slot = createRect(2, 7);
  return drawOutletFace(parameters, 15, [
    transformContour(slot, -6.9, -4, 30),
    transformContour(slot, 6.9, -4, -30),
    transformContour(slot, 0, 9),
  ]);
}

export function drawCee({ widthMm, pinCount, isMale }: ConnectorParameters): ConnectorShapes {
  const earthPin = createCircle(widthMm * 0.15, 0, widthMm * 0.19);
  const pins = repeatOnArc(createCircle(widthMm * 0.11, 0, widthMm * 0.19), pinCount);
  const keyway = createCircle(widthMm * 0.13, 0, widthMm * 0.41);
  return {
    housing: [createCircle(widthMm)],
    cavity: [createCircle(widthMm * 0.84), keyway],
    insert: isMale ? [] : [createCircle(widthMm * 0.72)],
    ...drawPins([...pins, earthPin], isMale),
    coloredLayer: 'housing',
  };
}
