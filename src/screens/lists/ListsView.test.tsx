import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFlypackContent } from '../../../dev/factories/flypack';
import { createLocation, createStockItem } from '../../../dev/factories/records';
import { pressControl, renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { deleteCable } from '../../store/cables/cableCommands';
import { ListsView } from './ListsView';

// With real timers, list layouts would finish outside `act`.
jest.useFakeTimers();

async function renderLists(content, services) {
  const store = await createTestStore(content, services);
  await renderInWorkspace(<ListsView />, store);
  return store;
}

describe.each([
  ['Patch list', 'V001', 'No cables yet'],
  ['Cable requirements', 'cables, 56 m in total', 'No cables needed yet'],
  ['Packing list', 'Missing: 3 × BNC 2 m', 'Nothing to pack yet'],
  ['Device list', 'Subrouter', 'No devices yet'],
])('%s', (title, expectedText, emptyText) => {
  it('shows the setup', async () => {
    await renderLists(createFlypackContent());

    await pressControl(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderLists({});

    await pressControl(title);

    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });
});

it.each([
  ['Patch list', /^V002,/, { kind: 'cable', cableId: 'V002' }],
  ['Device list', /^Router,/, { kind: 'device', instanceId: 'Router' }],
])('opens the record of a row in the %s', async (title, label, expectedTarget) => {
  const store = await renderLists(createFlypackContent());
  await pressControl(title);

  await pressControl(label);

  expect(store.getState().workspace.inspectorTarget).toEqual(expectedTarget);
});

it('clears a search without results with "Show all"', async () => {
  await renderLists(createFlypackContent());
  await fireEvent.changeText(screen.getByLabelText('Search cables'), 'projector');

  await pressControl('Show all');

  expect(screen.getByText('V001')).toBeOnTheScreen();
});

it('lists the cables of a requirement', async () => {
  await renderLists(createFlypackContent());
  await pressControl('Cable requirements');

  await pressControl('3 × BNC 2 m');

  expect(screen.getAllByText(/^V\d{3}$/)).toHaveLength(3);
});

it('opens the location from the note on unconfirmed lengths', async () => {
  const store = await renderLists(
    createFlypackContent({ locations: [createLocation({ id: 'room' })] }),
  );

  await pressControl('Check');

  expect(store.getState().workspace.inspectorTarget).toEqual({
    kind: 'location',
    locationId: 'room',
  });
});

describe('a missing row of the packing list', () => {
  beforeEach(async () => {
    const stockItems = [
      createStockItem({ lengthM: 2, quantity: 1 }),
      createStockItem({ lengthM: 50, quantity: 2 }),
    ];
    await renderLists(createFlypackContent({ stockItems }));
    await pressControl('Packing list');
  });

  it('names the spares that fit', () => {
    expect(screen.getByText('Spares that fit: 1 × 50 m')).toBeOnTheScreen();
  });

  it('is cleared by "Add to stock"', async () => {
    await pressControl('Add to stock: 2 × BNC 2 m');

    expect(screen.getByText(/^Nothing is missing/)).toBeOnTheScreen();
  });
});

it('hides the cables that are plugged in with "Remaining"', async () => {
  await renderLists(createFlypackContent());
  await pressControl('On site');
  await pressControl('V001 plugged in');

  await pressControl('Remaining');

  expect(screen.queryByText('V001')).toBeNull();
});

it('reports a CSV file that cannot be shared', async () => {
  const files = { shareFile: () => Promise.reject(new Error('Disk is full')) };
  await renderLists(createFlypackContent(), { files });

  await pressControl('Export CSV');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

describe('the on-site sheet', () => {
  async function openFirstCable() {
    const store = await renderLists(createFlypackContent());
    await pressControl('On site');
    await fireEvent.press(screen.getAllByLabelText(/^V001,/)[0]);
    return store;
  }

  it('marks the socket of a rack unit in an overview and a close-up', async () => {
    await openFirstCable();

    await fireEvent(screen.getByLabelText(/Router · SDI IN 1 marked/), 'layout', {
      nativeEvent: { layout: { width: 350 } },
    });

    expect(screen.getAllByTestId('socket-marker', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('stays on its cable when an earlier one is deleted', async () => {
    const store = await openFirstCable();
    await pressControl('Next');

    await act(() => deleteCable(store, 'V001'));

    expect(screen.getByRole('heading', { name: 'V002' })).toBeOnTheScreen();
  });

  it('ticks off only one cable on a double tap', async () => {
    const store = await openFirstCable();
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await pressControl('Plugged in');
    await pressControl('Plugged in');
    clockSpy.mockRestore();

    expect(store.getState().tables.cable.get('V002').isInstalled).toBe(false);
  });

  it('moves on when its cable is deleted', async () => {
    const store = await openFirstCable();

    await act(() => deleteCable(store, 'V001'));

    expect(screen.getByText('1 of 3 · BNC 2 m')).toBeOnTheScreen();
  });
});
