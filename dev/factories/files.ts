import { commitChanges } from '../../src/store/core/commitChanges';
import type { AppStore } from '../../src/store/core/createAppStore';
import { prepareBackup } from '../../src/store/files/backupCommands';
import { shareSetup } from '../../src/store/files/setupFileCommands';
import type { ParsedFile } from '../../src/types/files';
import type { PanelImage } from '../../src/types/records';
import type { Services, SharedFile } from '../../src/types/services';
import { parseFile } from '../../src/utils/files/parseFile';
import { createRecordMeta, putRecord } from '../../src/utils/records/recordChanges';
import { createCustomDevice } from './devices';
import {
  createCable,
  createInstance,
  createRackCase,
  createRackItem,
  createStockItem,
  TEST_SETUP_ID,
} from './records';
import { createTestStore } from './store';
import { createWiredStudio } from './studio';

/** One pixel. */
export const PANEL_IMAGE: PanelImage = {
  ...createRecordMeta(),
  id: 'picture',
  mimeType: 'image/png',
  base64:
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4AWNoAAIABQUCAZgGIWMAAAAASUVORK5CYII=',
};

/** The wired studio, plus a case with a shelf, a stock row and a custom device with a picture. */
export async function createLibraryStore(overrides: Partial<Services> = {}): Promise<AppStore> {
  const { instances, cables } = createWiredStudio();
  const device = createCustomDevice('tally-box', { sockets: [{ id: 'in' }] });
  const panels = device.panels.map((panel) => ({ ...panel, imageId: PANEL_IMAGE.id }));
  const store = await createTestStore(
    {
      setup: { name: 'Ü-Wagen 1/2' },
      instances: [
        ...instances,
        createInstance('Tally', device.id, { caseId: 'case', rackUnitTop: 4 }),
      ],
      cables: [...cables, createCable('Router/sdi-out-1', 'Tally/in', { cableNumber: 'V002' })],
      rackCases: [createRackCase({ id: 'case' })],
      rackItems: [createRackItem('case')],
      customDevices: [{ ...device, panels }],
      stockItems: [createStockItem({ id: 'stock', quantity: 5 })],
    },
    overrides,
  );
  commitChanges(store, [putRecord('panelImage', PANEL_IMAGE)]);
  return store;
}

/** Returns the file that sharing the test setup passes to the share sheet. */
export async function captureSetupFile(store: AppStore): Promise<SharedFile> {
  const sharedFiles: SharedFile[] = [];
  store.services.files.shareFile = async (file) => void sharedFiles.push(file);
  await shareSetup(store, store.getState().tables.setup.get(TEST_SETUP_ID)!);
  return sharedFiles[0]!;
}

/** Backs up `store` and reads the file back. */
export async function captureBackup(store: AppStore): Promise<ParsedFile> {
  return parseFile((await prepareBackup(store)).files[0]!.bytes);
}
