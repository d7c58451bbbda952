import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFlypackContent } from '../../../dev/factories/flypack';
import { createSetupChanges } from '../../../dev/factories/graph';
import { createSetup, TEST_SETUP_ID } from '../../../dev/factories/records';
import { pressControl, renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createLoadedStore } from '../../../dev/factories/store';
import { commitChanges } from '../../store/core/commitChanges';
import { getOpenGraph } from '../../store/core/selectors';
import { openInspector } from '../../store/core/workspaceCommands';
import { updateSetup } from '../../store/setups/setupCommands';
import { deleteRecord } from '../../utils/records/recordChanges';
import { RootScreen } from '../root/RootScreen';

// With real timers, list layouts and viewport transitions would finish outside `act`.
jest.useFakeTimers();

const ROUTER_TARGET = { kind: 'device', instanceId: 'Router' };

async function openWorkspace(inspectorTarget) {
  const store = await createLoadedStore();
  commitChanges(store, createSetupChanges(createFlypackContent()));
  await renderWithProviders(<RootScreen />, store);
  await pressControl(/^Studio A/);
  await screen.findByLabelText('Setup menu');
  await act(() => openInspector(store, inspectorTarget));
  return store;
}

it('saves typed text when it closes', async () => {
  const store = await openWorkspace({ kind: 'setup' });
  await fireEvent.changeText(screen.getByLabelText('Author'), 'Kim');

  await pressControl('Back');
  await screen.findByLabelText(/^Studio A, \d+ device/);

  expect(store.getState().tables.setup.get(TEST_SETUP_ID).author).toBe('Kim');
});

it('undoes and redoes an edit from its header', async () => {
  const store = await openWorkspace({ kind: 'setup' });
  await act(() => updateSetup(store, TEST_SETUP_ID, { name: 'Studio B' }));

  await pressControl('Undo');
  expect(screen.getByRole('heading', { name: 'Studio A' })).toBeOnTheScreen();

  await pressControl('Redo');
  expect(screen.getByRole('heading', { name: 'Studio B' })).toBeOnTheScreen();
});

it.each([
  ['Name', ROUTER_TARGET],
  ['Name', { kind: 'location', locationId: 'stage' }],
  ['Name', { kind: 'rackCase', caseId: 'gallery' }],
  ['Gap to the previous case', { kind: 'rackCase', caseId: 'gallery' }],
])('explains a deletion on another device while "%s" of %j is edited', async (label, target) => {
  const store = await openWorkspace(target);
  await fireEvent.changeText(screen.getByLabelText(label), '2');

  await act(() => commitChanges(store, [deleteRecord('setup', createSetup())]));

  expect(screen.getByText('This setup was deleted')).toBeOnTheScreen();
});

describe('after "Add to setup" in the details of one of its devices', () => {
  async function addFromDetails() {
    const store = await openWorkspace(ROUTER_TARGET);
    await pressControl('Device details');
    await pressControl('Add to setup');
    return store;
  }

  it('has the new device', async () => {
    const store = await addFromDetails();

    expect(getOpenGraph(store).instances.size).toBe(4);
  });

  it('is one step from the list of setups', async () => {
    await addFromDetails();

    await pressControl('Back');

    expect(await screen.findByLabelText(/^Studio A, 4 devices/)).toBeOnTheScreen();
  });
});
