import { screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';

import { renderWithProviders } from '../../../dev/factories/renderWithProviders';
import { Button } from './Button';
import { SheetLayout } from './SheetLayout';

function renderLayout({ hasList }) {
  const footer = <Button label="Done" onPress={jest.fn()} />;
  return renderWithProviders(
    <SheetLayout title="Maker" hasList={hasList} footer={footer} onClose={jest.fn()} />,
  );
}

describe('on a phone in landscape with the keyboard open', () => {
  beforeEach(() => {
    Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  });

  it("keeps a form's footer", async () => {
    await renderLayout({ hasList: false });

    expect(screen.getByLabelText('Done')).toBeVisible();
  });

  it("gives the footer's height to a list", async () => {
    await renderLayout({ hasList: true });

    expect(screen.queryByLabelText('Done')).toBeNull();
  });
});
