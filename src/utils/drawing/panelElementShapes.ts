import type { PanelElement } from '../../types/catalogue';
import {
  createCircle,
  createPolygon,
  createRect,
  repeatInRow,
  repeatOnArc,
  transformContour,
  type Contour,
} from './contour';
import { adjustLightness, MATERIAL_COLORS, selectContrastColor } from './panelColors';

/** One colour of an element, centred on the origin. An element lists its parts in paint order. */
type ElementPart = readonly [color: string, ...contours: Contour[]];
type DrawFunction = (element: PanelElement, faceplateColor: string) => ElementPart[];

const { recess, housing, plastic, darkMetal, brightMetal } = MATERIAL_COLORS;
const DEFAULT_DISPLAY_COLOR = '#12283A';
const DEFAULT_CONTROL_COLOR = '#565C66';
const DEFAULT_LED_COLOR = '#4FD66B';
const DEFAULT_LENS_COLOR = '#1B2F52';

const VENT_PITCH_MM = 3.4;
const VENT_ROW_HEIGHT_MM = 12;
const MAX_VENT_COLUMN_COUNT = 80;
const MAX_VENT_ROW_COUNT = 5;

function getDiameterMm({ widthMm, heightMm }: PanelElement): number {
  return Math.min(widthMm, heightMm);
}

function getPlateColor(element: PanelElement, faceplateColor: string): string {
  return element.color ?? adjustLightness(faceplateColor, 0.08);
}

function drawPlate(element: PanelElement, faceplateColor: string): ElementPart[] {
  return [
    [getPlateColor(element, faceplateColor), createRect(element.widthMm, element.heightMm, 1)],
  ];
}

function drawDisplay(element: PanelElement): ElementPart[] {
  const { widthMm, heightMm, color = DEFAULT_DISPLAY_COLOR } = element;
  const bezelMm = Math.min(1.2, getDiameterMm(element) * 0.08);
  const right = widthMm / 2 - bezelMm;
  const bottom = heightMm / 2 - bezelMm;
  const reflection = createPolygon([
    [-right, -bottom],
    [right * 0.2, -bottom],
    [-right * 0.3, bottom],
    [-right, bottom],
  ]);
  return [
    [recess, createRect(widthMm, heightMm, 1.2)],
    [color, createRect(2 * right, 2 * bottom)],
    [adjustLightness(color, 0.06), reflection],
  ];
}

function drawButton(element: PanelElement): ElementPart[] {
  const { widthMm, heightMm, color = DEFAULT_CONTROL_COLOR } = element;
  const gapMm = Math.min(0.9, getDiameterMm(element) * 0.14);
  const radiusMm = Math.min(1.8, getDiameterMm(element) * 0.25);
  return [
    [recess, createRect(widthMm, heightMm, radiusMm)],
    [color, createRect(widthMm - gapMm, heightMm - gapMm * 1.5, radiusMm * 0.8, 0, -gapMm / 4)],
  ];
}

function drawKnob(element: PanelElement): ElementPart[] {
  const diameterMm = getDiameterMm(element);
  const color = element.color ?? DEFAULT_CONTROL_COLOR;
  const pointer = createRect(diameterMm * 0.07, diameterMm * 0.28, 0, 0, -diameterMm * 0.22);
  return [
    [recess, createCircle(diameterMm)],
    [plastic, createCircle(diameterMm * 0.9)],
    [color, createCircle(diameterMm * 0.74)],
    [selectContrastColor(color), transformContour(pointer, 0, 0, -30)],
  ];
}

function drawFader({ widthMm, heightMm, color = brightMetal }: PanelElement): ElementPart[] {
  const travelMm = Math.max(widthMm, heightMm);
  const capWidthMm = Math.min(widthMm, heightMm, 24);
  const capLengthMm = Math.min(travelMm * 0.22, 20);
  const capYMm = travelMm * 0.12;
  const orientContour = (contour: Contour): Contour =>
    transformContour(contour, 0, 0, widthMm > heightMm ? 90 : 0);
  const scaleMarks = [-0.4, -0.2, 0, 0.2, 0.4].map((fraction) =>
    createRect(capWidthMm, 0.35, 0, 0, travelMm * fraction),
  );
  return [
    [darkMetal, ...scaleMarks.map(orientContour)],
    [recess, orientContour(createRect(Math.min(2.4, capWidthMm / 2), travelMm, 1.2))],
    [color, orientContour(createRect(capWidthMm, capLengthMm, 1.2, 0, capYMm))],
    [selectContrastColor(color), orientContour(createRect(capWidthMm, 0.8, 0, 0, capYMm))],
  ];
}

/** The slot count is capped, so that a large grille stays cheap to draw. */
function drawVent({ widthMm, heightMm, color = recess }: PanelElement): ElementPart[] {
  const columnCount = Math.min(Math.ceil(widthMm / VENT_PITCH_MM), MAX_VENT_COLUMN_COUNT);
  const rowCount = Math.min(Math.ceil(heightMm / VENT_ROW_HEIGHT_MM), MAX_VENT_ROW_COUNT);
  const pitchMm = widthMm / columnCount;
  const rowPitchMm = heightMm / rowCount;
  const slot = createRect(pitchMm * 0.52, rowPitchMm * 0.86);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    repeatInRow(slot, columnCount, pitchMm, (rowIndex - (rowCount - 1) / 2) * rowPitchMm),
  );
  return [[color, ...rows.flat()]];
}

function drawFan(element: PanelElement, faceplateColor: string): ElementPart[] {
  const diameterMm = getDiameterMm(element);
  const blade = createPolygon([
    [0, 0],
    [diameterMm * 0.02, -diameterMm * 0.3],
    [diameterMm * 0.14, -diameterMm * 0.43],
    [diameterMm * 0.33, -diameterMm * 0.31],
  ]);
  const struts = repeatOnArc(createRect(diameterMm * 0.045, diameterMm), 2, 90);
  return [
    [recess, createCircle(diameterMm)],
    [plastic, ...repeatOnArc(blade, 7)],
    [element.color ?? faceplateColor, createCircle(diameterMm * 0.36), ...struts],
  ];
}

function drawSlot(element: PanelElement): ElementPart[] {
  const { widthMm, heightMm, color = housing } = element;
  const gapMm = Math.min(1.2, getDiameterMm(element) * 0.4);
  return [
    [recess, createRect(widthMm, heightMm, 1)],
    [color, createRect(widthMm - gapMm, heightMm - gapMm, 0.6)],
  ];
}

function drawLed(element: PanelElement): ElementPart[] {
  const { widthMm, heightMm, color = DEFAULT_LED_COLOR } = element;
  const diameterMm = getDiameterMm(element);
  const rimMm = Math.min(0.8, diameterMm * 0.2);
  return [
    [recess, createRect(widthMm, heightMm, diameterMm)],
    [color, createRect(widthMm - rimMm, heightMm - rimMm, diameterMm)],
  ];
}

function drawLens(element: PanelElement): ElementPart[] {
  const diameterMm = getDiameterMm(element);
  const glassColor = element.color ?? DEFAULT_LENS_COLOR;
  return [
    [plastic, createCircle(diameterMm)],
    [recess, createCircle(diameterMm * 0.92)],
    [glassColor, createCircle(diameterMm * 0.66)],
    [recess, createCircle(diameterMm * 0.3)],
    [
      adjustLightness(glassColor, 0.55),
      createCircle(diameterMm * 0.09, -diameterMm * 0.15, -diameterMm * 0.15),
    ],
  ];
}

function drawSpeaker(element: PanelElement): ElementPart[] {
  const { widthMm, heightMm, color = plastic } = element;
  const diameterMm = getDiameterMm(element);
  const createRing = (insetFraction: number): Contour =>
    createRect(
      widthMm - diameterMm * insetFraction,
      heightMm - diameterMm * insetFraction,
      diameterMm,
    );
  return [
    [recess, createRing(0)],
    [adjustLightness(color, -0.35), createRing(0.08)],
    [color, createRing(0.22)],
    [housing, createRing(0.68)],
  ];
}

const DRAW_FUNCTIONS: Record<PanelElement['kind'], DrawFunction> = {
  display: drawDisplay,
  button: drawButton,
  knob: drawKnob,
  fader: drawFader,
  vent: drawVent,
  fan: drawFan,
  slot: drawSlot,
  led: drawLed,
  plate: drawPlate,
  lens: drawLens,
  speaker: drawSpeaker,
  text: () => [],
};

export function drawElementParts(element: PanelElement, faceplateColor: string): ElementPart[] {
  return DRAW_FUNCTIONS[element.kind](element, faceplateColor);
}

/** Returns the colour behind text on `element`, or undefined when its kind has no flat surface. */
export function findSurfaceColor(
  element: PanelElement,
  faceplateColor: string,
): string | undefined {
  switch (element.kind) {
    case 'plate':
      return getPlateColor(element, faceplateColor);
    case 'display':
      return element.color ?? DEFAULT_DISPLAY_COLOR;
    case 'button':
      return element.color ?? DEFAULT_CONTROL_COLOR;
    case 'slot':
      return element.color ?? housing;
    default:
      return undefined;
  }
}
