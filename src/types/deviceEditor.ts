import type { RouteMode } from './catalogue';
import type { SocketProfile } from './catalogueFile';
import type { PointMm, RectMm } from './drawing';
import type { RackConflict } from './rack';
import type { Cable, DeviceInstance, Setup } from './records';
import type { PanelSide, SocketDirection } from './socket';

export type EditorSource =
  | { mode: 'new'; initialName?: string; isForPicker?: boolean }
  | { mode: 'edit' | 'duplicate'; deviceId: string };

export const EDITOR_STEPS = ['device', 'panel', 'sockets', 'routes'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

export type DeviceFieldName = 'model' | 'maker' | 'depthMm' | 'weightKg' | 'powerW';

/** The text fields as typed. */
export type DeviceForm = Record<DeviceFieldName, string>;

/** A socket profile in one direction. */
export interface SocketPreset {
  id: string;
  profile: SocketProfile;
  direction: SocketDirection;
}

/** Numbered sockets that are not added yet. `resolveRow` chooses each unset field. */
export interface RowDraft {
  side: PanelSide;
  preset: SocketPreset;
  count: number;
  order: 'row' | 'column';
  isRightToLeft: boolean;
  rowCount?: number;
  pitchMm?: number;
  labelPrefix?: string;
  firstNumber?: number;
  /** The centre of the top left socket. */
  origin?: PointMm;
}

export const ROUTE_ENDS = ['fromSocketIds', 'toSocketIds'] as const;
export type RouteEnd = (typeof ROUTE_ENDS)[number];

export interface RouteDraft extends Record<RouteEnd, string[]> {
  mode: RouteMode;
  /** Expands to one route for each position of the two lists. */
  isPairwise: boolean;
  /** The outputs carry the input's signal instead of originating their own. */
  isRepeating: boolean;
  outSignalTypeId?: string;
  replacedRouteIds: readonly string[];
}

export interface PictureTool {
  kind: 'picture';
  imageId: string;
  imageFrame: RectMm;
}

export interface RouteTool {
  kind: 'route';
  route: RouteDraft;
  /** The end that a tapped `bidi` socket joins. */
  bidirectionalEnd: RouteEnd;
  isSubmitted?: boolean;
}

/** A task that takes over the editor until it is confirmed or cancelled. */
export type EditorTool = PictureTool | RouteTool | { kind: 'row'; row: RowDraft };

/** A use of a custom device that forbids an edit or its deletion. */
export type UsageConflict = { setup: Setup } & (
  | { kind: 'inUse'; instances: DeviceInstance[] }
  | { kind: 'cabled'; instance: DeviceInstance; cable: Cable; socketLabel: string }
  | { kind: 'mounted'; instance: DeviceInstance }
  | { kind: 'rack'; conflict: RackConflict }
);

export type ImageFailure = 'permissionDenied' | 'cameraUnavailable' | 'unreadable' | 'tooLarge';
