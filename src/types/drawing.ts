export interface PointMm {
  xMm: number;
  yMm: number;
}

export interface SizeMm {
  widthMm: number;
  heightMm: number;
}

/** `xMm` and `yMm` are the top left corner; y grows downward. */
export interface RectMm extends PointMm, SizeMm {}

/** Every shape of one style, merged into one path so that it mounts as one native view. */
export interface PathShape {
  /** SVG path data in millimetres, with absolute commands only. */
  pathData: string;
  fillColor?: string;
  /** The colours at the top and the bottom edge. A renderer without gradients uses `fillColor`. */
  fillGradient?: readonly [topColor: string, bottomColor: string];
  fillOpacity?: number;
  strokeColor?: string;
  strokeOpacity?: number;
  strokeWidthMm?: number;
}

/** One line of text, centred on `xMm` and `yMm`. */
export interface TextShape extends PointMm {
  text: string;
  fontSizeMm: number;
  /** The width that the text may take without touching a neighbour. */
  maxWidthMm: number;
  color: string;
  socketId?: string;
}

/**
 * `dots` reduces each socket to one plain shape, `connectors` has pins, latches and panel elements,
 * and `full` adds the socket labels.
 */
export type PanelDetail = 'dots' | 'connectors' | 'full';

/** A renderer-independent drawing with its origin at the top left, in paint order. */
export interface Drawing {
  widthMm: number;
  heightMm: number;
  paths: readonly PathShape[];
  texts: readonly TextShape[];
}
