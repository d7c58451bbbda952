import type { CustomDevice, PanelImage, RecordChange, Setup } from './records';
import type { SharedFile } from './services';

export const FILE_EXTENSION = 'loomplan';
export const FILE_MIME_TYPE = 'application/vnd.loomplan+json';
export const MAX_FILE_SIZE_BYTES = 50_000_000;
export const MAX_SETUP_DEVICE_COUNT = 5000;
export const MAX_SETUP_CABLE_COUNT = 50_000;

export type LimitProblem = 'tooLarge' | 'tooManyDevices' | 'tooManyCables';
export type FileProblem = LimitProblem | 'foreign' | 'damaged' | 'newerVersion' | 'inaccessible';

export interface SetupFile {
  kind: 'setup';
  setup: Setup;
  children: RecordChange[];
  customDevices: CustomDevice[];
  panelImages: PanelImage[];
}

export interface BackupFile {
  kind: 'backup';
  createdAt: number;
  changes: RecordChange[];
  /** Records that are damaged or need a newer version of the app. A restore skips them. */
  unreadableRecordCount: number;
}

export type ParsedFile = SetupFile | BackupFile | { kind: 'refused'; problem: FileProblem };

export interface Backup {
  /** Several when one would exceed `MAX_FILE_SIZE_BYTES`. Each can be restored on its own. */
  files: SharedFile[];
  /** The setups and custom devices that exceed a limit by themselves, and are in no file. */
  omittedNames: string[];
}

export interface RestoreSummary {
  setupCount: number;
  customDeviceCount: number;
  stockItemCount: number;
  hasSettings: boolean;
  /** The setups that were added as copies, because the originals have lost records since. */
  copyNames: string[];
}
