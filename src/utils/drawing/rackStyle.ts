import type { PathShape } from '../../types/drawing';
import { type Contour, formatPathData } from './contour';
import { MATERIAL_COLORS } from './panelColors';

/** `outline` is black lines on white, for print. */
export type RackDrawingStyle = 'color' | 'outline';

/** The colours of a case. Like those of panels, they are the same in both appearances. */
export const RACK_COLORS = {
  shell: '#1D2127',
  edge: '#4A515C',
  hardware: '#6C7480',
  interior: '#07080A',
  unitLine: '#1A1D23',
  shelfOpening: '#111318',
  rail: '#343A43',
  plate: '#272B32',
  plateDetail: '#3B414B',
  unitNumber: '#A9B1BD',
} as const;

export interface RackLayer {
  contours: readonly Contour[];
  fillColor: string;
  edgeColor?: string;
  /** The width of the printed line. A layer without one is left out of the outline drawing. */
  lineWidthMm?: number;
}

const EDGE_WIDTH_MM = 1;

export function paintLayers(layers: readonly RackLayer[], style: RackDrawingStyle): PathShape[] {
  return layers.flatMap(({ contours, fillColor, edgeColor, lineWidthMm }): PathShape[] => {
    if (contours.length === 0) return [];
    const pathData = formatPathData(contours);
    if (style === 'color') {
      return [{ pathData, fillColor, strokeColor: edgeColor, strokeWidthMm: EDGE_WIDTH_MM }];
    }
    if (lineWidthMm === undefined) return [];
    const { white, black } = MATERIAL_COLORS;
    return [{ pathData, fillColor: white, strokeColor: black, strokeWidthMm: lineWidthMm }];
  });
}
