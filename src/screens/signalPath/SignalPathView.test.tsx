import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { createWiredStudio } from '../../../dev/factories/studio';
import { getOpenGraph } from '../../store/core/selectors';
import { SetupGraphContext } from '../../store/core/storeContext';
import { SignalPathView } from './SignalPathView';

it.each([
  ['the first source of a setup', createWiredStudio(), 'V001'],
  ['an empty setup', {}, 'No signal to follow yet'],
])('renders %s', async (_name, content, expectedText) => {
  const store = await createTestStore(content);

  await renderWithProviders(
    <SetupGraphContext value={getOpenGraph(store)}>
      <SignalPathView />
    </SetupGraphContext>,
    store,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
