import { createLocalization } from '../../../dev/factories/localization';
import { printDocuments } from '../../../dev/factories/pdf';
import { createSyncedStores, syncStores } from '../../../dev/factories/persistence';
import { createInstance, createRackCase, parseSocketRef } from '../../../dev/factories/records';
import { createLiveRows } from '../../../dev/factories/routerGraph';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createBlankDevice } from '../../utils/deviceEditor/createDraft';
import { changeCategory } from '../../utils/deviceEditor/routeEdits';
import { routeAnyToAny } from '../../utils/deviceEditor/routeShortcuts';
import { getPreset } from '../../utils/deviceEditor/socketPresets';
import { createDeviceTable } from '../../utils/lists/createDeviceTable';
import { createPatchTable } from '../../utils/lists/createPatchTable';
import { listRequirementRows } from '../../utils/lists/listRequirementRows';
import { describeCrosspoint } from '../../utils/live/describeComparison';
import { getCabledPorts } from '../../utils/live/getCabledPorts';
import { listUnroutedCameras } from '../../utils/live/listUnroutedCameras';
import { listRouters } from '../../utils/live/routerSockets';
import { checkCable } from '../../utils/rules/checkConnection';
import { connectSockets } from '../cables/cableCommands';
import { getOpenGraph } from '../core/selectors';
import { addDevices, updateInstance } from '../devices/deviceCommands';
import { placeSubject } from '../rack/placementCommands';
import { saveCustomDevice } from './customDeviceCommands';
import { editDraft, submitDraft } from './draftCommands';
import { createEditorStore } from './editorStore';
import { confirmRow, startRow, updateRow } from './toolCommands';

const localization = createLocalization();

/** Builds a 4 × 4 router with the commands that the editor's screens call. */
function buildRouter() {
  const editor = createEditorStore(
    createBlankDevice('Matrix 44'),
    { hasCategory: true },
    localization,
  );
  editDraft(editor, (draft) => changeCategory(draft, 'router'));
  for (const presetId of ['sdi-12g:in', 'sdi-12g:out']) {
    startRow(editor);
    updateRow(editor, { preset: getPreset(presetId), count: 4 });
    confirmRow(editor, editor.getState().tool.row);
  }
  editDraft(editor, routeAnyToAny);
  return submitDraft(editor, localization);
}

/** Racks `device` as "Hub", with the camera on input 2 and the monitor on output 3. */
function installRouter(store, device) {
  const [{ id: instanceId }] = addDevices(store, [{ catalogueDeviceId: device.id, count: 1 }]);
  const getSocketRef = (label) => ({
    instanceId,
    socketId: device.sockets.find((socket) => socket.label === label).id,
  });
  updateInstance(store, instanceId, { name: 'Hub' });
  placeSubject(
    store,
    { kind: 'device', instanceId },
    { kind: 'slot', caseId: 'case', rackUnitTop: 12 },
  );
  connectSockets(store, parseSocketRef('Camera/sdi-out'), getSocketRef('SDI IN 2'));
  connectSockets(store, getSocketRef('SDI OUT 3'), parseSocketRef('Monitor/sdi-in-1'));
}

let tablet;
let phone;
let graph;

beforeAll(async () => {
  ({ tablet, phone } = await createSyncedStores({
    rackCases: [createRackCase({ id: 'case' })],
    instances: [
      createInstance('Camera', DEVICE_IDS.camera3g),
      createInstance('Monitor', DEVICE_IDS.monitor3g, { canvasYMm: 200 }),
    ],
  }));
  const device = buildRouter();
  await saveCustomDevice(tablet, device, []);
  installRouter(tablet, device);
  graph = getOpenGraph(tablet);
});

describe('the lists', () => {
  it('name its model', () => {
    expect(createDeviceTable(graph, localization).rows).toContainEqual(
      expect.arrayContaining(['Hub', 'Matrix 44']),
    );
  });

  it('name its sockets', () => {
    expect(createPatchTable(graph, localization).rows).toEqual([
      expect.arrayContaining(['V001', 'Camera', 'Hub', 'SDI IN 2']),
      expect.arrayContaining(['V002', 'Hub', 'SDI OUT 3', 'Monitor']),
    ]);
  });

  it('count its cables', () => {
    // (3 m to the room + 0.6 m of service loops) × 1.1 = 3.96 m
    expect(listRequirementRows(graph)).toMatchObject([
      { cableTypeId: 'bnc', lengthM: 5, patchRows: { length: 2 } },
    ]);
  });
});

describe('the PDF', () => {
  it.each(['rack', 'wiring', 'patch', 'devices', 'labels'])(
    'names it in the %s document',
    async (documentKind) => {
      const [page] = await printDocuments([documentKind], {}, { graph });

      expect(page.lines).toContainEqual(expect.stringContaining('Hub'));
    },
  );
});

describe('Live', () => {
  it('offers it as a router', () => {
    expect(listRouters(graph)).toMatchObject([{ name: 'Hub' }]);
  });

  it('numbers its ports in socket order', () => {
    const [router] = listRouters(graph);

    const rows = createLiveRows({ graph, router }, [0, 0, 1, 0]);

    expect(describeCrosspoint(getCabledPorts(graph, router), rows[2], localization)).toBe(
      'Monitor ← Camera',
    );
  });

  it('reports a camera that it routes to no output', () => {
    const [router] = listRouters(graph);

    const rows = createLiveRows({ graph, router }, [0, 0, 0, 0]);

    expect(listUnroutedCameras(graph, router, rows)).toMatchObject([{ name: 'Camera' }]);
  });
});

describe('sync', () => {
  beforeAll(() => syncStores(tablet, phone));

  it('delivers its panels, sockets and routes to another device', () => {
    const [device] = tablet.getState().tables.customDevice.values();

    expect(getOpenGraph(phone).catalogue.findDevice(device.id)).toEqual(device);
  });

  it('keeps its cables valid there', () => {
    const phoneGraph = getOpenGraph(phone);

    const checks = [...phoneGraph.cables.values()].map((cable) => checkCable(phoneGraph, cable));

    expect(checks).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
  });
});
