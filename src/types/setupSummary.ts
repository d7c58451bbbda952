import type { SetupThumbnailData } from './canvas';

/** What a setup's card shows. It is derived from the setup's records, cached and never synced. */
export interface SetupSummary {
  /** Rules and the catalogue change with releases, so another version's summary is discarded. */
  appVersion: string;
  /** The latest edit of any child record, deletions included, in milliseconds since the epoch. */
  lastChildEditAt: number;
  deviceCount: number;
  cableCount: number;
  warningCount: number;
  thumbnail: SetupThumbnailData;
}

export type SetupSummaryResult = SetupSummary | 'unreadable';
