import { createCustomDevice } from '../../../dev/factories/devices';
import {
  createCable,
  createInstance,
  createRackCase,
  TEST_SETUP_ID,
} from '../../../dev/factories/records';
import { createLoadedStore, createTestStore } from '../../../dev/factories/store';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { duplicateDevice } from '../../utils/deviceEditor/createDraft';
import { changeRackSize, updatePanel } from '../../utils/deviceEditor/panelEdits';
import { removeSocket, replaceSocket } from '../../utils/deviceEditor/socketEdits';
import { changeMaxRate } from '../../utils/deviceEditor/socketProperties';
import { createRecordMeta } from '../../utils/records/recordChanges';
import { checkCable } from '../../utils/rules/checkConnection';
import { closeSetup } from '../core/openSetup';
import { readRecords } from '../core/readRecords';
import { getOpenGraph } from '../core/selectors';
import { deleteCustomDevice, saveCustomDevice } from './customDeviceCommands';

const DEVICE = createCustomDevice('box', { sockets: [{ id: 'in' }, { id: 'spare' }] });
const IMAGE = { ...createRecordMeta(), mimeType: 'image/jpeg', base64: 'AAAA' };
const PICTURED_DEVICE = updatePanel(DEVICE, 'rear', { imageId: IMAGE.id });

const CONTENT = {
  customDevices: [DEVICE],
  rackCases: [createRackCase({ id: 'case' })],
  instances: [
    createInstance('camera', DEVICE_IDS.camera3g),
    createInstance('box', DEVICE.id, { caseId: 'case', rackUnitTop: 5 }),
    createInstance('router', DEVICE_IDS.router, { caseId: 'case', rackUnitTop: 3 }),
  ],
  cables: [createCable('camera/sdi-out', 'box/in', { id: 'cable' })],
};

describe('a device in a closed setup', () => {
  let store;

  beforeEach(async () => {
    store = await createTestStore(CONTENT);
    closeSetup(store);
  });

  it.each([
    ['cabled', 'without its cabled socket', removeSocket(DEVICE, 'in')],
    ['rack', 'that would overlap its neighbor', changeRackSize(DEVICE, { rackUnits: 3 })],
    ['mounted', 'that is no longer rack-mounted', changeRackSize(DEVICE, { rackUnits: 0 })],
  ])('reports %s and saves nothing for a version %s', async (kind, _name, editedDevice) => {
    const { customDevice } = store.getState().tables;

    expect(await saveCustomDevice(store, editedDevice, [])).toMatchObject([{ kind }]);
    expect(store.getState().tables.customDevice).toBe(customDevice);
  });

  it.each([
    ['without an uncabled socket', removeSocket(DEVICE, 'spare')],
    ['that grows into a free unit', changeRackSize(DEVICE, { rackUnits: 2 })],
  ])('accepts a version %s', async (_name, editedDevice) => {
    expect(await saveCustomDevice(store, editedDevice, [])).toEqual([]);
  });

  it('cannot be deleted', async () => {
    expect(await deleteCustomDevice(store, DEVICE)).toMatchObject([
      { kind: 'inUse', setup: { id: TEST_SETUP_ID } },
    ]);
    expect(store.getState().tables.customDevice.has(DEVICE.id)).toBe(true);
  });
});

it('keeps and rechecks the cable of an edited socket', async () => {
  const store = await createTestStore(CONTENT);
  const listViolations = () =>
    checkCable(getOpenGraph(store), getOpenGraph(store).cables.get('cable')).violations;
  expect(listViolations()).toEqual([]);

  await saveCustomDevice(
    store,
    replaceSocket(DEVICE, changeMaxRate(DEVICE.sockets[0], 'sdi-hd')),
    [],
  );

  expect(listViolations()).toMatchObject([{ ruleId: 'rate-exceeded' }]);
});

describe('a picture', () => {
  let store;

  beforeEach(async () => {
    store = await createLoadedStore();
    await saveCustomDevice(store, PICTURED_DEVICE, [IMAGE, { ...IMAGE, id: 'discarded' }]);
  });

  async function readImageIds() {
    return (await readRecords(store, ['panelImage'])).map(({ record }) => record.id);
  }

  it('is stored only if a panel shows it', async () => {
    expect(await readImageIds()).toEqual([IMAGE.id]);
  });

  it('is deleted when its panel no longer shows it', async () => {
    await saveCustomDevice(store, DEVICE, []);

    expect(await readImageIds()).toEqual([]);
  });

  it('is deleted with its device, also when it has not been loaded', async () => {
    await store.database.flushWrites();
    store = await createLoadedStore(store.services);

    await deleteCustomDevice(store, PICTURED_DEVICE);

    expect(await readImageIds()).toEqual([]);
  });

  it('is kept while a duplicate shows it', async () => {
    await saveCustomDevice(store, duplicateDevice(PICTURED_DEVICE, 'Copy'), []);

    await deleteCustomDevice(store, PICTURED_DEVICE);

    expect(await readImageIds()).toEqual([IMAGE.id]);
  });
});
