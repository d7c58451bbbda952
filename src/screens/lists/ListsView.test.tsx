import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFlypackContent } from '../../../dev/factories/flypack';
import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { deleteCable } from '../../store/cables/cableCommands';
import { selectGraph } from '../../store/core/selectors';
import { SetupGraphContext, useAppState } from '../../store/core/storeContext';
import { ListsView } from './ListsView';

function OpenListsView() {
  return (
    <NavigationContainer>
      <SetupGraphContext value={useAppState(selectGraph)}>
        <ListsView />
      </SetupGraphContext>
    </NavigationContainer>
  );
}

async function renderLists(content, services) {
  const store = await createTestStore(content, services);
  await renderWithProviders(<OpenListsView />, store);
  return store;
}

function pressControl(label) {
  return fireEvent.press(screen.getAllByLabelText(label)[0]);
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
    await pressControl(/^V001,/);
    return store;
  }

  it('marks the socket of a rack unit in an overview and a close-up', async () => {
    await openFirstCable();

    await fireEvent(screen.getByLabelText(/Router · SDI IN 1 marked/), 'layout', {
      nativeEvent: { layout: { width: 350 } },
    });

    expect(screen.getAllByTestId('socket-marker', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('moves on when its cable is deleted', async () => {
    const store = await openFirstCable();

    await act(() => deleteCable(store, 'V001'));

    expect(screen.getByText('1 of 3 · BNC 2 m')).toBeOnTheScreen();
  });
});
