import { createCircle, createHexagon, createRect, transformContour } from '../contour';
import type { ConnectorParameters, ConnectorShapes } from './connectorShapes';

export function drawBayonetCoax({ widthMm }: ConnectorParameters): ConnectorShapes {
  const lugs = createRect(widthMm, widthMm * 0.17);
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(widthMm * 0.82), lugs],
    cavity: [createCircle(widthMm * 0.68)],
    insert: [createCircle(widthMm * 0.54)],
    trim: [createCircle(widthMm * 0.38)],
    holes: [createCircle(widthMm * 0.22)],
    contacts: [createCircle(widthMm * 0.14)],
  };
}

export function drawThreadedCoax({ widthMm, isMale }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createHexagon(widthMm)],
    shell: [createCircle(widthMm * 0.8)],
    cavity: [createCircle(widthMm * 0.6)],
    trim: [createCircle(widthMm * 0.5)],
    holes: [createCircle(widthMm * 0.2)],
    contacts: isMale ? [createCircle(widthMm * 0.14)] : [],
    coloredLayer: 'shell',
  };
}

export function drawPushOnCoax({ widthMm, isMale }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(widthMm * 0.84)],
    cavity: [createCircle(widthMm * 0.62)],
    trim: isMale ? [] : [createCircle(widthMm * 0.36)],
    holes: [createCircle(widthMm * 0.16)],
    contacts: isMale ? [createCircle(widthMm * 0.2)] : [],
    coloredLayer: 'shell',
  };
}

export function drawRca({ widthMm }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(8.3)],
    cavity: [createCircle(7)],
    insert: [createCircle(6.4)],
    holes: [createCircle(3.3)],
  };
}

export function drawNutJack({ widthMm }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createHexagon(widthMm)],
    shell: [createCircle(9.2)],
    cavity: [createCircle(6.4)],
  };
}

export function drawCollarJack({ widthMm }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createCircle(widthMm)],
    shell: [createCircle(widthMm * 0.82)],
    cavity: [createCircle(widthMm * 0.6)],
  };
}

export function drawDcBarrel({ widthMm }: ConnectorParameters): ConnectorShapes {
  return {
    insert: [createCircle(widthMm)],
    holes: [createCircle(6.2)],
    contacts: [createCircle(2)],
  };
}

export function drawLockingDcBarrel({ widthMm }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createHexagon(widthMm)],
    shell: [createCircle(7.9)],
    cavity: [createCircle(5.9)],
    contacts: [createCircle(2.2)],
  };
}

/** Draws the strain relief of an attached lead, with the cable in section. */
export function drawLead({ widthMm }: ConnectorParameters): ConnectorShapes {
  return {
    flange: [createCircle(widthMm)],
    cavity: [createCircle(widthMm * 0.92)],
    insert: [createHexagon(widthMm * 0.86)],
    holes: [createCircle(widthMm * 0.52)],
  };
}

/** Draws a signal-strength symbol, because a radio link has no connector. */
export function drawRadio({ widthMm }: ConnectorParameters): ConnectorShapes {
  const barHeightsMm = [1.4, 2.5, 3.6, 4.7];
  return {
    flange: [createCircle(widthMm)],
    insert: [createCircle(widthMm * 0.9)],
    trim: barHeightsMm.map((heightMm, index) =>
      transformContour(createRect(0.9, heightMm, 0.3), index * 1.45 - 2.3, 2.1 - heightMm / 2),
    ),
  };
}
