import type { RecordChange, StoredRecord } from '../../types/records';
import { appendContentTime } from '../../utils/records/contentVersions';
import { getChangedSetupId } from '../../utils/records/recordChanges';
import { invertEdits, listEdits, type RecordEdit } from '../../utils/records/recordEdits';
import { assertValidRecord, encodeRecord } from '../../utils/records/recordEncoding';
import { applyChangesToMemory, applyRecordsToMemory, findKnownVersion } from './applyToMemory';
import type { AppStore } from './createAppStore';

const MAX_UNDO_STEP_COUNT = 200;

function assertLibraryLoaded(store: AppStore): void {
  const { status } = store.getState().libraryLoad;
  if (status !== 'ready') {
    throw new Error(`Cannot commit changes while libraryLoad.status is ${status}`);
  }
}

/** Whatever the clock says, the new version is later than the known one and than that of `after`. */
function stampEdit(store: AppStore, { type, before, after }: RecordEdit): RecordChange {
  const knownModifiedAt = findKnownVersion(store, type, after.id)?.modifiedAt ?? 0;
  const modifiedAt = Math.max(Date.now(), knownModifiedAt + 1, after.modifiedAt + 1);
  const { writerId } = store.getState();
  const record = { ...after, modifiedAt, writerId };
  // A sync or a restore may bring a deleted library record back.
  if (after.isDeleted && !('setupId' in after))
    record.writerId = appendContentTime(writerId, before);
  return { type, record } as RecordChange;
}

function writeChanges(store: AppStore, changes: readonly RecordChange[]): RecordEdit[] {
  assertLibraryLoaded(store);
  const edits = listEdits(store.getState().tables, changes);
  if (edits.length > 0) {
    const stampedChanges = edits.map((edit) => stampEdit(store, edit));
    stampedChanges.forEach(assertValidRecord);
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
  // An earlier step may need a socket, a height or a custom device that no longer exists.
  if (edits.some(({ type, before }) => type === 'customDevice' && !before.isDeleted)) {
    store.setState({ undoStack: [], redoStack: [] });
  }
}

/** Saves restored records in one transaction. They keep their versions, so newer records win. */
export function commitVersionedRecords(store: AppStore, records: readonly StoredRecord[]): void {
  assertLibraryLoaded(store);
  if (records.length === 0) return;
  store.database.enqueueRecords(records);
  applyRecordsToMemory(store, records);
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
    // A step has no inverse when another device has already reverted or deleted its records.
    ...(inverseEdits.length > 0 && { [targetName]: [...state[targetName], inverseEdits] }),
  });
}

export function undoEdit(store: AppStore): void {
  revertLastStep(store, 'undoStack', 'redoStack');
}

export function redoEdit(store: AppStore): void {
  revertLastStep(store, 'redoStack', 'undoStack');
}
