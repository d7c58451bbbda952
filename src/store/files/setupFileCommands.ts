import { type LimitProblem, MAX_FILE_SIZE_BYTES, type SetupFile } from '../../types/files';
import type { Setup } from '../../types/records';
import { encodeFile, findCountProblem, formatRecords } from '../../utils/files/fileFormat';
import { listImageIds } from '../../utils/files/listImageIds';
import { planImport } from '../../utils/files/planImport';
import { truncateName } from '../../utils/format/truncateName';
import { listRecordsOfType, putRecord } from '../../utils/records/recordChanges';
import { encodeRecord } from '../../utils/records/recordEncoding';
import { createCopyName } from '../../utils/setups/createCopyName';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { readPanelImages, readSetupChildren } from '../core/readRecords';
import { collectSetupNames } from '../core/selectors';

/**
 * Opens the share sheet with the setup and the custom devices that it uses. Resolves with the limit
 * instead when an import would refuse the file, and rejects when a record cannot be read.
 */
export async function shareSetup(store: AppStore, setup: Setup): Promise<LimitProblem | undefined> {
  const children = await readSetupChildren(store, setup.id);
  const deviceIds = new Set(
    listRecordsOfType(children, 'instance').map(({ catalogueDeviceId }) => catalogueDeviceId),
  );
  const devices = [...deviceIds].flatMap(
    (id) => store.getState().tables.customDevice.get(id) ?? [],
  );
  const records = [
    putRecord('setup', setup),
    ...children,
    ...devices.map((device) => putRecord('customDevice', device)),
    ...(await readPanelImages(store, listImageIds(devices))),
  ].map(encodeRecord);
  const countProblem = findCountProblem(records);
  if (countProblem) return countProblem;

  const file = encodeFile({
    title: setup.name,
    kind: 'setup',
    createdAt: Date.now(),
    recordTexts: [formatRecords(records)],
  });
  if (file.bytes.length > MAX_FILE_SIZE_BYTES) return 'tooLarge';
  await store.services.files.shareFile(file);
  return undefined;
}

/** Adds a copy of the file's setup, in one transaction. */
export async function importSetup(store: AppStore, file: SetupFile): Promise<Setup> {
  // Only a device with the same model can be equal, so the other pictures stay unread.
  const models = new Set(file.customDevices.map(({ model }) => model));
  const customDevices = [...store.getState().tables.customDevice.values()].filter(({ model }) =>
    models.has(model),
  );
  const imageChanges = await readPanelImages(store, listImageIds(customDevices));
  const panelImages = listRecordsOfType(imageChanges, 'panelImage');

  const usedNames = collectSetupNames(store.getState());
  const originalName = truncateName(file.setup.name.trim());
  const name = usedNames.has(originalName)
    ? createCopyName(originalName, usedNames, { translate: store.i18n.t })
    : originalName;
  const { setup, changes } = planImport(
    { ...file, setup: { ...file.setup, name, createdAt: Date.now() } },
    { customDevices, panelImages },
  );
  commitChanges(store, changes);
  return setup;
}
