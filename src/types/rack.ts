import type { ScreenPoint } from './canvas';
import type { CatalogueDevice, Panel, WidthFraction } from './catalogue';
import type { RectMm } from './drawing';
import type {
  DeviceInstance,
  Location,
  RackCase,
  RackItem,
  RackSide,
  RecordChange,
} from './records';

export type RackItemKind = RackItem['kind'];

export interface UnitRange {
  /** The highest unit; unit 1 is the lowest of a case. */
  rackUnitTop: number;
  heightRU: number;
}

/** The space that something takes on the rails of a case. */
export interface RackFootprint extends UnitRange {
  /** The mounting rail. */
  side: RackSide;
  widthFraction: WidthFraction;
  /** Zero-based, from the left as seen from the case's front. */
  columnIndex: number;
  depthMm?: number;
}

export interface DeviceContent {
  kind: 'device';
  id: string;
  instance: DeviceInstance;
  /** Undefined when the catalogue does not know the device. */
  device: CatalogueDevice | undefined;
}

interface RackItemContent {
  kind: 'rackItem';
  id: string;
  rackItem: RackItem;
}

/** `id` is that of the instance or rack item. */
export type RackContent = DeviceContent | RackItemContent;

/** A device, shelf, drawer or blanking panel on the rails. A device on a shelf is not an occupant. */
export type RackOccupant = RackContent & RackFootprint;

export type RackConflict = { rackCase: RackCase; occupant: RackOccupant } & (
  | { kind: 'overlap'; obstacles: readonly [RackOccupant, ...RackOccupant[]] }
  | { kind: 'outsideCase' }
);

/** A device that does not fit gets a warning, but unlike a conflict it is never refused. */
type FitWarning = { rackCase: RackCase; occupant: RackOccupant } & (
  { kind: 'tooDeep' | 'tooWide' | 'overfilled' } | { kind: 'tooTall'; requiredHeightRU: number }
);

export type RackIssue = RackConflict | FitWarning;

export type RackContentRef =
  { kind: 'device'; instanceId: string } | { kind: 'rackItem'; rackItemId: string };

/** What a drag or a tap on a slot places. */
export type PlacementSubject = RackContentRef | { kind: 'newRackItem'; itemKind: RackItemKind };

export interface SlotTarget {
  kind: 'slot';
  caseId: string;
  rackUnitTop: number;
  /** Defaults to the front rails. */
  side?: RackSide;
  columnIndex?: number;
  /** Permits sharing units with devices on the opposite rails, if their depths fit. */
  isMountedBehind?: boolean;
}

export type PlacementTarget =
  SlotTarget | { kind: 'shelf'; shelfId: string } | { kind: 'location'; locationId: string };

/** `changes` is empty when the edit is refused or does not apply. */
export interface RackEdit {
  changes: RecordChange[];
  conflict?: RackConflict;
}

/** `scale` is below 1 only for a device that is drawn smaller to fit its shelf. */
export interface VisiblePanel {
  panel: Panel;
  rect: RectMm;
  scale: number;
}

/** A device on a shelf has the units of its shelf. */
export type CaseLayoutItem = RackContent &
  UnitRange & {
    rect: RectMm;
    /** Unset for a rack item, and for a device that has no panel on the visible side. */
    visiblePanel?: VisiblePanel;
  };

/** A case as seen from one side, in millimetres from the top left corner of its frame. */
export interface CaseLayout {
  rackCase: RackCase;
  /** The side of the case that shows: the opposite of the viewed side when it is flipped. */
  caseSide: RackSide;
  /** The drawn height of one unit. Above 44.45, the units are enlarged and the panels are not. */
  unitPitchMm: number;
  widthMm: number;
  heightMm: number;
  /**
   * In paint order: the far rails, then the near rails, each from top to bottom. A shelf precedes
   * its devices. The contents of drawers are not visible.
   */
  items: readonly CaseLayoutItem[];
}

/** What a release or a tap on one unit and column of a case would do. */
export interface CaseDrop {
  kind: 'case';
  rackCase: RackCase;
  target: PlacementTarget;
  /** The space that the subject would take, or the shelf or drawer that would hold it. */
  footprint: RackOccupant;
  conflict?: RackConflict;
  /** Set when "Mount behind" would resolve `conflict`. */
  behindDrop?: CaseDrop;
}

export type Drop = CaseDrop | { kind: 'location'; location: Location; target: PlacementTarget };

/** One unit and column of a case, as wide as the subject of a placement. */
export interface SlotCell {
  unit: number;
  /** Zero-based, from the viewer's left. */
  viewColumnIndex: number;
  rect: RectMm;
  drop: CaseDrop;
}

/** What a finger holds during a drag. */
export interface DragItem {
  subject: PlacementSubject;
  content: RackContent;
  /** Where it is held, in fractions of its size from the top left corner. */
  grabFraction: { x: number; y: number };
  /** The panel that showed when it was picked up. */
  panel?: Panel;
}

/** A page's part in a drag. Points are relative to the top left corner of the page. */
export interface DropZone {
  resolveDrop(item: DragItem, point: ScreenPoint): Drop | undefined;
  /** Scrolls one step if `point` is near the upper or lower edge. */
  scrollAtEdge?(point: ScreenPoint, elapsedMs: number): void;
}

export type RackPage = { id: string } & (
  | { kind: 'case'; rackCase: RackCase }
  | { kind: 'location'; location: Location }
  | { kind: 'noCases' }
);

export interface FigureTotal {
  sum: number;
  /** The number of devices that have no figure, and so are not in `sum`. */
  unknownCount: number;
}

export interface CaseTotals {
  usedUnitCount: number;
  deviceCount: number;
  weightKg: FigureTotal;
  powerW: FigureTotal;
}

/** The state of the rack view that outlasts a switch to another view. */
export interface RackViewState {
  viewSide?: RackSide;
  areCablesVisible?: boolean;
  areUnitsEnlarged?: boolean;
  /** The id of the case or location in view. */
  pageId?: string;
  /** Set while the view waits for a tap on a highlighted slot. */
  placementSubject?: PlacementSubject;
}
