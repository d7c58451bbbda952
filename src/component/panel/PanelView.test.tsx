import { render, screen } from '@testing-library/react-native';

import { createCustomDevice } from '../../../dev/factories/devices';
import { PanelView } from './PanelView';

const device = createCustomDevice('device', { sockets: [{ id: 'in', label: 'SDI IN' }] });
const queryOptions = { includeHiddenElements: true };

it('shows a socket label at a legible scale', async () => {
  await render(<PanelView device={device} side="rear" pointsPerMm={3} />);

  expect(screen.getByText('SDI IN', queryOptions)).toBeOnTheScreen();
});

it('omits a socket label that would be too small to read', async () => {
  await render(<PanelView device={device} side="rear" pointsPerMm={0.7} />);

  expect(screen.queryByText('SDI IN', queryOptions)).toBeNull();
});

it('scales the frame of a custom picture to points', async () => {
  const imageFrame = { xMm: -10, yMm: -5, widthMm: 500, heightMm: 60 };
  const panels = device.panels.map((panel) => ({ ...panel, imageId: 'image', imageFrame }));

  await render(
    <PanelView
      device={{ ...device, panels }}
      side="rear"
      pointsPerMm={2}
      imageUri="file:///panel.jpg"
    />,
  );

  expect(screen.getByTestId('panel-image', queryOptions)).toHaveStyle({
    left: -20,
    top: -10,
    width: 1000,
    height: 120,
  });
});
