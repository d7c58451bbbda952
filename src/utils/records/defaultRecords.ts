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

/** Every setup starts with this location, so that its first cable has an estimate. */
export function createDefaultLocation(setupId: string, name: string): Location {
  return {
    ...createRecordMeta(),
    setupId,
    name,
    distanceM: 3,
    localRunM: 2.5,
    isConfirmed: false,
    order: 0,
  };
}
