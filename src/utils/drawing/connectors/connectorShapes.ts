import type { Contour } from '../contour';

/** The parts of a connector, in paint order. */
export const CONNECTOR_LAYERS = [
  'housing',
  'flange',
  'shell',
  'cavity',
  'insert',
  'trim',
  'holes',
  'contacts',
] as const;
export type ConnectorLayer = (typeof CONNECTOR_LAYERS)[number];

/** A connector in millimetres, unrotated and centred on the origin. */
export interface ConnectorShapes extends Partial<Record<ConnectorLayer, readonly Contour[]>> {
  /** The layer that takes the `color` of the connector's face. The default is `insert`. */
  coloredLayer?: ConnectorLayer;
}

export interface ConnectorParameters {
  /** The diameter of a round connector. */
  widthMm: number;
  heightMm: number;
  pinCount: number;
  isMale: boolean;
}

/** Shows `pins` as contacts on a male connector and as holes on a female one. */
export function drawPins(pins: readonly Contour[], isMale: boolean): ConnectorShapes {
  return isMale ? { contacts: pins } : { holes: pins };
}
