import type { SignalLevel } from './socket';

export const SIGNAL_FAMILIES = ['video', 'audio', 'data', 'sync', 'control', 'power'] as const;
export type SignalFamily = (typeof SIGNAL_FAMILIES)[number];

export interface LocalizedName {
  name: string;
  /** Set only where the German name differs. */
  nameDe?: string;
}

export interface RunLimit {
  errorAboveM?: number;
  warningAboveM?: number;
}

export interface SignalType extends LocalizedName, RunLimit {
  id: string;
  family: SignalFamily;
  rateGbps?: number;
  /** Shared by the speeds of one interface: `sdi`, `hdmi`, `displayport`, `ethernet`, `usb`, … */
  standard?: string;
}

/** Selects the function that draws a connector. */
export type ConnectorFamily =
  | 'as3112'
  | 'barrierStrip'
  | 'bayonetCoax'
  | 'bindingPosts'
  | 'bs1363'
  | 'cage'
  | 'cee'
  | 'collarJack'
  | 'contactRow'
  | 'dSub'
  | 'dTap'
  | 'dcBarrel'
  | 'din'
  | 'dvi'
  | 'ethercon'
  | 'euroblock'
  | 'iecChamfered'
  | 'iecKeyed'
  | 'iecLobed'
  | 'iecRectangular'
  | 'keyedShell'
  | 'lead'
  | 'lockingDcBarrel'
  | 'miniDin'
  | 'modular'
  | 'nema15'
  | 'nema20'
  | 'nutJack'
  | 'opticalcon'
  | 'ovalShell'
  | 'pinBlock'
  | 'pushOnCoax'
  | 'pushPull'
  | 'radio'
  | 'rca'
  | 'rectangularShell'
  | 'ribbonFibre'
  | 'schuko'
  | 'springTerminal'
  | 'squareFibre'
  | 'taperedShell'
  | 'threadedCoax'
  | 'threeRowDSub'
  | 'toslink'
  | 'twistLock'
  | 'usbB'
  | 'xlr'
  | 'xlrCombo';

interface ConnectorFace {
  family: ConnectorFamily;
  /** The number of contacts that are visible from the front. */
  pinCount?: number;
  /** The colour of the part that identifies the connector, such as a blue VGA insert. */
  color?: string;
}

export interface ConnectorType extends LocalizedName {
  id: string;
  gender: 'm' | 'f' | 'none';
  /** The visible size on a panel, unrotated. */
  widthMm: number;
  heightMm: number;
  isRound: boolean;
  face: ConnectorFace;
  /** Every signal that the connector can carry. */
  signalTypeIds: readonly string[];
  /** Derived: the cable types with a mating end, in catalogue order. */
  cableTypeIds: readonly string[];
}

export interface CableTypeEnd {
  /** The panel connectors that this end plugs into. */
  matingConnectorTypeIds: readonly string[];
  impedanceOhm?: number;
}

/** Replaces the signal's own limits. An unset `signalTypeIds` or `level` matches any. */
interface CableRunLimit extends RunLimit {
  signalTypeIds?: readonly string[];
  level?: SignalLevel;
}

export interface CableType extends LocalizedName {
  id: string;
  ends: readonly [CableTypeEnd, CableTypeEnd];
  /** When set, the cable is chosen automatically only for these signals (110 Ω XLR for AES3). */
  preferredSignalTypeIds?: readonly string[];
  maxRateGbps?: number;
  fibreMode?: 'single' | 'multi';
  pinouts?: readonly [string, string];
  channelCount?: number;
  isBalanced?: boolean;
  reversesPolarity: boolean;
  /** False for a radio link or an attached lead. */
  isPacked: boolean;
  /** The first matching entry applies. */
  runLimits?: readonly CableRunLimit[];
  /** Other names of the cable, for search and stock import. */
  searchAliases?: readonly string[];
}
