import { createCustomDevice } from '../../../dev/factories/devices';
import { captureSetupFile, createLibraryStore, PANEL_IMAGE } from '../../../dev/factories/files';
import { createInstance } from '../../../dev/factories/records';
import { createLoadedStore, createTestStore } from '../../../dev/factories/store';
import { parseFile } from '../../utils/files/parseFile';
import { listSetupProblems } from '../../utils/problems/listSetupProblems';
import { putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import { readRecords, readSetupGraph } from '../core/readRecords';
import { getOpenGraph } from '../core/selectors';
import { importSetup, shareSetup } from './setupFileCommands';

let sender;
let file;

beforeEach(async () => {
  sender = await createLibraryStore();
  file = await captureSetupFile(sender);
});

async function importGraph(store, { bytes } = file) {
  return readSetupGraph(store, await importSetup(store, parseFile(bytes)));
}

function findTallyDevice({ instances, catalogue }) {
  const instance = [...instances.values()].find(({ name }) => name === 'Tally');
  return catalogue.findDevice(instance.catalogueDeviceId);
}

describe('shareSetup', () => {
  it('names the file after the setup', () => {
    expect(file.fileName).toBe('Ü-Wagen 1 2.loomplan');
  });

  it('includes neither stock nor unused custom devices', async () => {
    commitChanges(sender, [putRecord('customDevice', createCustomDevice('unused-box'))]);

    const { bytes } = await captureSetupFile(sender);

    expect(Buffer.from(bytes).toString()).not.toMatch(/unused-box|stockItem/);
  });

  it('shares no file that an import would refuse', async () => {
    const instances = Array.from({ length: 5001 }, (_, index) => createInstance(`${index}`, 'box'));
    const store = await createTestStore({ instances });
    const shareFile = jest.spyOn(store.services.files, 'shareFile');

    expect(await shareSetup(store, getOpenGraph(store).setup)).toBe('tooManyDevices');
    expect(shareFile).not.toHaveBeenCalled();
  });
});

describe('importSetup', () => {
  it('reproduces the wiring on another device', async () => {
    const { cables, instances } = await importGraph(await createLoadedStore());

    const describeEnd = ({ instanceId, socketId }) =>
      `${instances.get(instanceId).name}/${socketId}`;
    expect(
      [...cables.values()].map((cable) =>
        [cable.fromSocketRef, cable.toSocketRef].map(describeEnd),
      ),
    ).toEqual([
      ['Camera/sdi-out', 'Router/sdi-in-1'],
      ['Router/ethernet', 'Monitor/ethernet'],
      ['Router/sdi-out-1', 'Tally/in'],
    ]);
  });

  it('adds a custom device with its picture', async () => {
    const store = await createLoadedStore();

    const { imageId } = findTallyDevice(await importGraph(store)).panels[0];

    expect(await readRecords(store, ['panelImage'])).toMatchObject([
      { record: { id: imageId, base64: PANEL_IMAGE.base64 } },
    ]);
  });

  it('changes no existing record', async () => {
    const records = await sender.database.readAllRecords();

    await importGraph(sender);

    expect(await sender.database.readAllRecords()).toEqual(expect.arrayContaining(records));
  });

  it('renames the copy when the name is in use', async () => {
    expect((await importGraph(sender)).setup.name).toBe('Ü-Wagen 1/2 copy');
  });

  it('adds a custom device only once for two imports', async () => {
    const store = await createLoadedStore();

    await importGraph(store);
    await importGraph(store);

    expect(store.getState().tables.customDevice.size).toBe(1);
  });

  it('keeps both versions of a custom device whose id exists with other content', async () => {
    const device = sender.getState().tables.customDevice.get('tally-box');
    commitChanges(sender, [putRecord('customDevice', { ...device, sockets: [] })]);

    const importedGraph = await importGraph(sender);

    expect(findTallyDevice(importedGraph).sockets).toHaveLength(1);
    expect(findTallyDevice(getOpenGraph(sender)).sockets).toHaveLength(0);
  });

  it('preserves and reports a device that the catalogue lacks', async () => {
    const source = await createTestStore({ instances: [createInstance('New', 'future-camera')] });

    const graph = await importGraph(await createLoadedStore(), await captureSetupFile(source));

    expect(listSetupProblems(graph)).toMatchObject([
      { kind: 'unknownDevice', instance: { catalogueDeviceId: 'future-camera' } },
    ]);
  });
});
