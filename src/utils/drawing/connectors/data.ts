import {
  createCircle,
  createPolygon,
  createRect,
  createSymmetricPolygon,
  repeatInRow,
  type Contour,
} from '../contour';
import { createLatch, drawRoundShell } from './circular';
import type { ConnectorParameters, ConnectorShapes } from './connectorShapes';

type ProfileFactory = (widthMm: number, heightMm: number) => Contour;

const SHELL_WALL_MM = 0.45;

/** Draws a sheet-metal shell around a tongue of contacts, as in HDMI, DisplayPort and USB. */
function drawTongueShell(
  { widthMm, heightMm, pinCount }: ConnectorParameters,
  createProfile: ProfileFactory,
  tongueYMm: number,
): ConnectorShapes {
  const tongueWidthMm = widthMm * 0.72;
  const tongueHeightMm = heightMm * 0.28;
  const pitchMm = tongueWidthMm / (pinCount + 0.5);
  const contact = createRect(pitchMm * 0.5, tongueHeightMm * 0.35);
  return {
    shell: [createProfile(widthMm, heightMm)],
    cavity: [createProfile(widthMm - 2 * SHELL_WALL_MM, heightMm - 2 * SHELL_WALL_MM)],
    insert: [createRect(tongueWidthMm, tongueHeightMm, 0, 0, tongueYMm)],
    contacts: repeatInRow(contact, pinCount, pitchMm, tongueYMm + tongueHeightMm * 0.4),
  };
}

function createTaperedProfile(widthMm: number, heightMm: number): Contour {
  const right = widthMm / 2;
  const bottom = heightMm / 2;
  return createSymmetricPolygon([
    [right - 0.3, -bottom],
    [right, 0.3 - bottom],
    [right, bottom * 0.25],
    [right - heightMm * 0.4, bottom],
  ]);
}

function createKeyedProfile(widthMm: number, heightMm: number): Contour {
  const right = widthMm / 2;
  const bottom = heightMm / 2;
  const chamferMm = heightMm * 0.35;
  return createPolygon([
    [-right, -bottom],
    [right, -bottom],
    [right, bottom],
    [chamferMm - right, bottom],
    [-right, bottom - chamferMm],
  ]);
}

/** Returns a rectangle whose two top corners are cut at 45°. */
export function createChamferedProfile(
  widthMm: number,
  heightMm: number,
  chamferMm: number,
): Contour {
  const right = widthMm / 2;
  const bottom = heightMm / 2;
  return createSymmetricPolygon([
    [right - chamferMm, -bottom],
    [right, chamferMm - bottom],
    [right, bottom],
  ]);
}

export function drawTaperedShell(parameters: ConnectorParameters): ConnectorShapes {
  return drawTongueShell(parameters, createTaperedProfile, -parameters.heightMm * 0.06);
}

export function drawKeyedShell(parameters: ConnectorParameters): ConnectorShapes {
  return drawTongueShell(parameters, createKeyedProfile, 0);
}

export function drawRectangularShell(parameters: ConnectorParameters): ConnectorShapes {
  return drawTongueShell(
    parameters,
    (widthMm, heightMm) => createRect(widthMm, heightMm, 0.5),
    -parameters.heightMm * 0.17,
  );
}

export function drawOvalShell(parameters: ConnectorParameters): ConnectorShapes {
  return drawTongueShell(
    parameters,
    (widthMm, heightMm) => createRect(widthMm, heightMm, heightMm / 2),
    0,
  );
}

export function drawUsbB({ widthMm, heightMm }: ConnectorParameters): ConnectorShapes {
  return {
    shell: [createRect(widthMm, heightMm, 0.6)],
    cavity: [createChamferedProfile(widthMm - 2.6, heightMm - 2.4, 1.9)],
    insert: [createRect(5.6, heightMm - 7.2, 0.4)],
    holes: [createRect(3.6, 1)],
    contacts: repeatInRow(createRect(0.9, 0.5), 2, 2.5, heightMm / 2 - 3.6),
  };
}

/** Returns the opening of a modular jack, with the stepped latch slot at the bottom. */
function createModularOpening(widthMm: number): Contour {
  const right = widthMm / 2;
  return createSymmetricPolygon([
    [right, -5],
    [right, 2.2],
    [3.1, 2.2],
    [3.1, 3.7],
    [2, 3.7],
    [2, 5.2],
  ]);
}

function createModularContacts(pinCount: number): Contour[] {
  return repeatInRow(createRect(0.5, 2.4), pinCount, 1.05, -3.6);
}

export function drawModular({ widthMm, heightMm, pinCount }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createRect(widthMm, heightMm, 0.6)],
    shell: [createRect(widthMm - 0.8, heightMm - 0.8)],
    cavity: [createModularOpening(widthMm - 2.2)],
    contacts: createModularContacts(pinCount),
  };
}

export function drawEthercon({ widthMm, pinCount }: ConnectorParameters): ConnectorShapes {
  return {
    ...drawRoundShell(widthMm),
    insert: [createCircle(18.4)],
    trim: [createLatch(widthMm), createRect(13.2, 11.8, 1.2)],
    holes: [createModularOpening(11.8)],
    contacts: createModularContacts(pinCount),
  };
}

/** Draws an empty transceiver cage with its card-edge socket and spring fingers. */
export function drawCage({ widthMm, heightMm }: ConnectorParameters): ConnectorShapes {
  const fingerCount = Math.floor(widthMm / 3);
  return {
    shell: [createRect(widthMm, heightMm, 0.4)],
    cavity: [createRect(widthMm - 1.2, heightMm - 1.2)],
    insert: [createRect(widthMm - 4, 3, 0, 0, 0.8)],
    trim: [
      ...repeatInRow(createRect(1.4, 0.7), fingerCount, 2.8, 0.8 - heightMm / 2),
      createRect(3.6, 1, 0, 0, heightMm / 2 - 0.9),
    ],
    holes: [createRect(widthMm - 5.4, 0.9, 0, 0, 0.8)],
  };
}
