import type { Preferences } from '../../types/preferences';
import type { RecordTables } from '../../types/records';
import type { WorkspaceState } from '../../types/workspace';
import type { RecordEdit } from '../../utils/records/recordEdits';
import { type DataProblem, UnreadableDataError } from '../../utils/records/UnreadableDataError';

/** The screen translates `problem`. `detail` is the untranslated error message. */
export type LoadState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; problem: DataProblem | 'storage'; detail: string };

export interface AppState {
  /** The library is everything outside a setup: the setup list, settings, custom devices and stock. */
  libraryLoad: LoadState;
  /** Library records that this version cannot read. They stay in the database untouched. */
  unreadableRecordCount: number;
  /** True from a failed write until its retry succeeds. */
  hasSaveFailed: boolean;
  writerId: string;
  preferences: Preferences;
  /** The library, the open setup's records, and the panel images that have been loaded. */
  tables: RecordTables;
  openSetupId: string | undefined;
  setupLoad: LoadState;
  undoStack: readonly (readonly RecordEdit[])[];
  redoStack: readonly (readonly RecordEdit[])[];
  workspace: WorkspaceState;
}

export const CLOSED_SETUP_STATE = {
  openSetupId: undefined,
  setupLoad: { status: 'loading' },
  undoStack: [],
  redoStack: [],
  workspace: { view: 'wiring' },
} satisfies Partial<AppState>;

export function createFailedLoad(error: unknown): LoadState {
  return {
    status: 'failed',
    problem: error instanceof UnreadableDataError ? error.problem : 'storage',
    detail: error instanceof Error ? error.message : String(error),
  };
}
