import type { Location, Settings } from '../../types/records';
import { createRecordMeta } from './recordChanges';

/** The id is fixed, so that every device edits the same record. */
export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  modifiedAt: 0,
  writerId: '',
  isDeleted: false,
  slackPercent: 10,
  defaultPaper: 'A4',
};

export const DEFAULT_LOCAL_RUN_M = 2.5;

/** Every setup starts with this location, so that its first cable has an estimate. */
export function createDefaultLocation(setupId: string, name: string): Location {
  return {
    ...createRecordMeta(),
    setupId,
    name,
    distanceM: 3,
    localRunM: DEFAULT_LOCAL_RUN_M,
    isConfirmed: false,
    order: 0,
  };
}
