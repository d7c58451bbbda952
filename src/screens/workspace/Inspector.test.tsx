import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFlypackContent } from '../../../dev/factories/flypack';
import { createCable, createLocation, parseSocketRef } from '../../../dev/factories/records';
import { pressControl, renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { createStudioInstances } from '../../../dev/factories/studio';
import { deleteCable } from '../../store/cables/cableCommands';
import { commitChanges } from '../../store/core/commitChanges';
import { getOpenGraph } from '../../store/core/selectors';
import { openInspector } from '../../store/core/workspaceCommands';
import { deleteRecord } from '../../utils/records/recordChanges';
import { Inspector } from './Inspector';

const ROUTER_TARGET = { kind: 'device', instanceId: 'Router' };
const CABLE_TARGET = { kind: 'cable', cableId: 'V001' };

function createRefusalTarget(firstSocketKey, secondSocketKey) {
  return {
    kind: 'refusal',
    firstSocketRef: parseSocketRef(firstSocketKey),
    secondSocketRef: parseSocketRef(secondSocketKey),
  };
}

async function renderInspector(target, content = createFlypackContent()) {
  const store = await createTestStore(content);
  openInspector(store, target);
  await renderInWorkspace(<Inspector />, store);
  return store;
}

async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await fireEvent(screen.getByLabelText(label), 'blur');
}

it.each([
  ROUTER_TARGET,
  CABLE_TARGET,
  { kind: 'socket', socketRef: parseSocketRef('Router/sdi-in-1') },
  { kind: 'repeat', cableId: 'V004' },
  createRefusalTarget('Camera/sdi-out', 'Router/sdi-out-1'),
])('closes when the record of its $kind sheet is deleted', async (target) => {
  const store = await renderInspector(target);
  const { instances, cables } = getOpenGraph(store);
  const deletions = [
    deleteRecord('instance', instances.get('Router')),
    ...Array.from(cables.values(), (cable) => deleteRecord('cable', cable)),
  ];

  await act(() => commitChanges(store, deletions));

  expect(store.getState().workspace.inspectorTarget).toBeUndefined();
});

it('commits typed text to the device that it was typed for', async () => {
  const store = await renderInspector(ROUTER_TARGET);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Main router');

  await act(() => openInspector(store, { kind: 'device', instanceId: 'Camera' }));

  const names = Array.from(getOpenGraph(store).instances.values(), ({ name }) => name);
  expect(names.sort()).toEqual(['Camera', 'Main router', 'Subrouter']);
});

it('restores a deleted device with its cables on Undo', async () => {
  const store = await renderInspector(ROUTER_TARGET);
  await pressControl('Delete device');
  expect(screen.getByText('Router and 4 cables deleted')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(getOpenGraph(store).cablesByInstanceId.get('Router')).toHaveLength(4);
});

describe("a cable's sheet", () => {
  it('takes a length with a decimal comma instead of the estimate', async () => {
    await renderInspector(CABLE_TARGET);

    await enterText('Real length', '7,5');

    expect(screen.getByText('7.5 m')).toBeOnTheScreen();
  });

  it('refuses a negative length at the field', async () => {
    await renderInspector(CABLE_TARGET);

    await enterText('Real length', '-3');

    expect(screen.getByText('Enter at least 0.05 m.')).toBeOnTheScreen();
  });

  it('leads to the distances of its location', async () => {
    await renderInspector(CABLE_TARGET);

    await pressControl(/^Stage/);

    expect(screen.getByLabelText('Distance to the cases')).toHaveDisplayValue('25');
  });
});

describe('a refusal', () => {
  it('is lifted by entering the real length', async () => {
    const store = await renderInspector(createRefusalTarget('Camera/sdi-out', 'Monitor/sdi-in-1'), {
      setup: { maxSdiRateGbps: 2.97 },
      instances: createStudioInstances(),
      locations: [createLocation({ localRunM: 200 })],
    });

    await enterText('Real length', '40');
    await pressControl('Connect');

    expect([...getOpenGraph(store).cables.values()]).toMatchObject([{ overrideLengthM: 40 }]);
  });

  it('closes when the cable whose end was moved is deleted', async () => {
    const target = createRefusalTarget('Camera/sdi-out', 'Router/sdi-out-9');
    const store = await renderInspector({ ...target, movedCableId: 'V001' });

    await act(() => deleteCable(store, 'V001'));

    expect(store.getState().workspace.inspectorTarget).toBeUndefined();
  });
});

describe('a warning', () => {
  beforeEach(() =>
    renderInspector(
      { kind: 'problems' },
      {
        instances: createStudioInstances(),
        cables: [createCable('Camera/sdi-out', 'Monitor/sdi-in-1')],
      },
    ),
  );

  it('leads to its cable', async () => {
    await pressControl(/^Data rate too high/);

    expect(screen.getByRole('heading', { name: 'V001' })).toBeOnTheScreen();
  });

  it('is cleared by running the camera at 3G', async () => {
    await pressControl(/^Ways to fix it/);

    await pressControl('Run at 3G, Only Camera');

    expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();
  });
});
