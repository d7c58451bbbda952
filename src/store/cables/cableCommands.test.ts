import { parseSocketRef } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createWiredContent, type Wire } from '../../../dev/factories/wiring';
import { undoEdit } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { connectSockets, deleteCable, updateCable } from './cableCommands';

const OUTPUT = parseSocketRef('camera/sdi-out');
const INPUT = parseSocketRef('router/sdi-in-1');
const STORED_WIRE: Wire = [
  'camera/sdi-out',
  'router/sdi-in-2',
  { id: 'cable', label: 'Wide shot' },
];

function createStore(wires: Wire[] = []) {
  return createTestStore(
    createWiredContent({ camera: DEVICE_IDS.camera12g, router: DEVICE_IDS.router }, wires),
  );
}

function listCables(store: AppStore) {
  return [...store.getState().tables.cable.values()];
}

it('stores a cable drawn from the input with its source first', async () => {
  const store = await createStore();

  connectSockets(store, INPUT, OUTPUT);

  expect(listCables(store)).toMatchObject([
    { fromSocketRef: OUTPUT, toSocketRef: INPUT, cableTypeId: 'bnc', cableNumber: 'V001' },
  ]);
});

it('stores nothing when a rule refuses the cable', async () => {
  const store = await createStore();

  connectSockets(store, OUTPUT, parseSocketRef('router/sdi-out-1'));

  expect(listCables(store)).toEqual([]);
});

it('moves the ignored cable with its number and label', async () => {
  const store = await createStore([STORED_WIRE]);

  connectSockets(store, OUTPUT, INPUT, { ignoredCableId: 'cable' });

  expect(listCables(store)).toMatchObject([
    { toSocketRef: INPUT, cableNumber: 'V001', label: 'Wide shot' },
  ]);
});

it.each([
  ['a free', 'switch/port-2'],
  ['an occupied', 'switch/port-3'],
])('keeps the chosen type of a cable that is moved to %s socket', async (_, targetKey) => {
  const store = await createTestStore(
    createWiredContent(
      {
        router: DEVICE_IDS.router,
        spare: DEVICE_IDS.router,
        switch: 'netgear-m4250-26g4f-poe-plus',
      },
      [
        ['switch/port-1', 'router/ethernet', { id: 'cable', cableTypeId: 'ethernet-cat6a' }],
        ['switch/port-3', 'spare/ethernet'],
      ],
    ),
  );

  const { cable } = connectSockets(
    store,
    parseSocketRef('router/ethernet'),
    parseSocketRef(targetKey),
    { ignoredCableId: 'cable' },
  );

  expect(cable.cableTypeId).toBe('ethernet-cat6a');
});

it('keeps a cable that an edit makes invalid', async () => {
  const store = await createStore([STORED_WIRE]);

  updateCable(store, 'cable', { overrideLengthM: 500 });

  expect(listCables(store)).toMatchObject([{ overrideLengthM: 500 }]);
});

it('deletes a cable as one undo step', async () => {
  const store = await createStore([STORED_WIRE]);

  deleteCable(store, 'cable');
  expect(listCables(store)).toEqual([]);

  undoEdit(store);
  expect(listCables(store)).toMatchObject([{ id: 'cable' }]);
});
