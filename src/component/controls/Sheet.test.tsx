import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { Sheet } from './Sheet';

function createSheet(title, children = null) {
  return (
    <Sheet key={title} title={title} onClose={jest.fn()}>
      {children}
    </Sheet>
  );
}

describe('on iOS', () => {
  it('hides a sheet while an earlier sibling is open', async () => {
    await renderWithProviders(<>{[createSheet('Rename'), createSheet('Import')]}</>);

    expect(screen.getByRole('heading')).toHaveTextContent('Rename');
  });

  it('shows a sheet once its earlier sibling has closed', async () => {
    await renderWithProviders(<>{[createSheet('Rename'), createSheet('Import')]}</>);

    await screen.rerender(<>{[createSheet('Import')]}</>);

    expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
  });

  it('shows a nested sheet above its parent', async () => {
    await renderWithProviders(createSheet('Stock item', createSheet('Delete')));

    expect(screen.getByRole('heading', { name: 'Delete' })).toBeOnTheScreen();
  });
});
