import type { RecordChange } from '../../types/records';
import { applyChanges, getChangedSetupId } from '../../utils/records/recordChanges';
import { invertEdits, listEdits, type RecordEdit } from '../../utils/records/recordEdits';
import { encodeRecord } from '../../utils/records/recordEncoding';
import type { AppStore } from './createAppStore';

const MAX_UNDO_STEP_COUNT = 200;

/** Applies versioned changes, local or pulled, to memory. Records of closed setups are skipped. */
export function applyChangesToMemory(store: AppStore, changes: readonly RecordChange[]): void {
  for (const { record } of changes) {
    if (record.isDeleted) store.tombstoneTimesById.set(record.id, record.modifiedAt);
  }
  const { tables, openSetupId } = store.getState();
  const residentChanges = changes.filter(
    ({ record }) => !('setupId' in record) || record.setupId === openSetupId,
  );
  store.setState({ tables: applyChanges(tables, residentChanges) });
}

/** An edit always gets a later version than the one that it replaces, whatever the clock says. */
function stampEdit(store: AppStore, { type, before, after }: RecordEdit): RecordChange {
  const previousModifiedAt = Math.max(
    before.modifiedAt,
    store.tombstoneTimesById.get(after.id) ?? 0,
  );
  const modifiedAt = Math.max(Date.now(), previousModifiedAt + 1);
  return {
    type,
    record: { ...after, modifiedAt, writerId: store.getState().writerId },
  } as RecordChange;
}

function writeChanges(store: AppStore, changes: readonly RecordChange[]): RecordEdit[] {
  const { libraryLoad, tables } = store.getState();
  if (libraryLoad.status !== 'ready') {
    throw new Error(`Cannot commit changes while libraryLoad.status is ${libraryLoad.status}`);
  }
  const edits = listEdits(tables, changes);
  if (edits.length > 0) {
    const stampedChanges = edits.map((edit) => stampEdit(store, edit));
    store.database.enqueueRecords(stampedChanges.map(encodeRecord));
    applyChangesToMemory(store, stampedChanges);
  }
  return edits;
}

/**
 * The one write path: stamps `changes`, applies them to memory and saves them in one transaction.
 * Changes to the open setup form one undo step unless `isUndoable` is false.
 */
export function commitChanges(
  store: AppStore,
  changes: readonly RecordChange[],
  { isUndoable = true } = {},
): void {
  const edits = writeChanges(store, changes);
  const { openSetupId, undoStack } = store.getState();
  const isOpenSetupEdit =
    openSetupId !== undefined &&
    changes.every((change) => getChangedSetupId(change) === openSetupId);
  if (isUndoable && isOpenSetupEdit && edits.length > 0) {
    store.setState({ undoStack: [...undoStack, edits].slice(-MAX_UNDO_STEP_COUNT), redoStack: [] });
  }
}

type StackName = 'undoStack' | 'redoStack';

/** The inverse is committed as a new edit; restoring the old version would lose the next merge. */
function revertLastStep(store: AppStore, sourceName: StackName, targetName: StackName): void {
  const state = store.getState();
  const edits = state[sourceName].at(-1);
  if (!edits) return;
  const inverseEdits = writeChanges(store, invertEdits(state.tables, edits));
  store.setState({
    [sourceName]: state[sourceName].slice(0, -1),
    [targetName]: [...state[targetName], inverseEdits],
  });
}

export function undoEdit(store: AppStore): void {
  revertLastStep(store, 'undoStack', 'redoStack');
}

export function redoEdit(store: AppStore): void {
  revertLastStep(store, 'redoStack', 'undoStack');
}
