import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { RenderErrorBoundary } from './RenderErrorBoundary';

it('renders its children again after a retry from the recovery screen', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('Render failure');
  });
  await renderWithProviders(
    <RenderErrorBoundary>
      <Child />
    </RenderErrorBoundary>,
  );
  consoleSpy.mockRestore();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
