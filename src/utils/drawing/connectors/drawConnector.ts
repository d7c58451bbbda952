import type { ConnectorFamily, ConnectorType } from '../../../types/cabling';
import { memoizeByObject } from '../../collections/memoize';
import type { Fill } from '../mergeFills';
import { MATERIAL_COLORS } from '../panelColors';
import {
  drawBindingPosts,
  drawDin,
  drawMiniDin,
  drawPushPull,
  drawTwistLock,
  drawXlr,
  drawXlrCombo,
} from './circular';
import {
  drawBayonetCoax,
  drawCollarJack,
  drawDcBarrel,
  drawLead,
  drawLockingDcBarrel,
  drawNutJack,
  drawPushOnCoax,
  drawRadio,
  drawRca,
  drawThreadedCoax,
} from './coaxial';
import {
  CONNECTOR_LAYERS,
  type ConnectorLayer,
  type ConnectorParameters,
  type ConnectorShapes,
} from './connectorShapes';
import {
  drawCage,
  drawEthercon,
  drawKeyedShell,
  drawModular,
  drawOvalShell,
  drawRectangularShell,
  drawTaperedShell,
  drawUsbB,
} from './data';
import { drawOpticalcon, drawRibbonFibre, drawSquareFibre, drawToslink } from './fibre';
import {
  drawAs3112,
  drawBs1363,
  drawCee,
  drawIecChamfered,
  drawIecKeyed,
  drawIecLobed,
  drawIecRectangular,
  drawNema15,
  drawNema20,
  drawSchuko,
} from './mains';
import {
  drawBarrierStrip,
  drawContactRow,
  drawDSub,
  drawDTap,
  drawDvi,
  drawEuroblock,
  drawPinBlock,
  drawSpringTerminal,
  drawThreeRowDSub,
} from './multipin';

export interface ConnectorFill extends Fill {
  layer: ConnectorLayer;
}

const DRAW_FUNCTIONS: Record<
  ConnectorFamily,
  (parameters: ConnectorParameters) => ConnectorShapes
> = {
  as3112: drawAs3112,
  barrierStrip: drawBarrierStrip,
  bayonetCoax: drawBayonetCoax,
  bindingPosts: drawBindingPosts,
  bs1363: drawBs1363,
  cage: drawCage,
  cee: drawCee,
  collarJack: drawCollarJack,
  contactRow: drawContactRow,
  dSub: drawDSub,
  dTap: drawDTap,
  dcBarrel: drawDcBarrel,
  din: drawDin,
  dvi: drawDvi,
  ethercon: drawEthercon,
  euroblock: drawEuroblock,
  iecChamfered: drawIecChamfered,
  iecKeyed: drawIecKeyed,
  iecLobed: drawIecLobed,
  iecRectangular: drawIecRectangular,
  keyedShell: drawKeyedShell,
  lead: drawLead,
  lockingDcBarrel: drawLockingDcBarrel,
  miniDin: drawMiniDin,
  modular: drawModular,
  nema15: drawNema15,
  nema20: drawNema20,
  nutJack: drawNutJack,
  opticalcon: drawOpticalcon,
  ovalShell: drawOvalShell,
  pinBlock: drawPinBlock,
  pushOnCoax: drawPushOnCoax,
  pushPull: drawPushPull,
  radio: drawRadio,
  rca: drawRca,
  rectangularShell: drawRectangularShell,
  ribbonFibre: drawRibbonFibre,
  schuko: drawSchuko,
  springTerminal: drawSpringTerminal,
  squareFibre: drawSquareFibre,
  taperedShell: drawTaperedShell,
  threadedCoax: drawThreadedCoax,
  threeRowDSub: drawThreeRowDSub,
  toslink: drawToslink,
  twistLock: drawTwistLock,
  usbB: drawUsbB,
  xlr: drawXlr,
  xlrCombo: drawXlrCombo,
};

const LAYER_COLORS: Record<ConnectorLayer, string> = {
  housing: MATERIAL_COLORS.housing,
  flange: MATERIAL_COLORS.darkMetal,
  shell: MATERIAL_COLORS.brightMetal,
  cavity: MATERIAL_COLORS.recess,
  insert: MATERIAL_COLORS.plastic,
  trim: MATERIAL_COLORS.brightMetal,
  holes: MATERIAL_COLORS.recess,
  contacts: MATERIAL_COLORS.gold,
};

function createFills({ widthMm, heightMm, gender, face }: ConnectorType): ConnectorFill[] {
  const { family, pinCount = 1, color } = face;
  const shapes = DRAW_FUNCTIONS[family]({ widthMm, heightMm, pinCount, isMale: gender === 'm' });
  const colors = color
    ? { ...LAYER_COLORS, [shapes.coloredLayer ?? 'insert']: color }
    : LAYER_COLORS;
  return CONNECTOR_LAYERS.map((layer, zIndex) => ({
    layer,
    zIndex,
    color: colors[layer],
    contours: shapes[layer] ?? [],
  })).filter((fill) => fill.contours.length > 0);
}

/** Returns the connector at its true size, unrotated and centred on the origin. */
export const drawConnector = memoizeByObject(createFills);
