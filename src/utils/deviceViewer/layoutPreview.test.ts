import { createCustomDevice } from '../../../dev/factories/devices';
import { layoutPreview } from './layoutPreview';

// The single socket is on the rear panel.
function listPreviewSides(panelFields) {
  const device = createCustomDevice('device', { sockets: [{ id: 'in' }] });
  const panels = device.panels.map((panel) => ({ ...panel, ...panelFields }));
  const layout = layoutPreview({ ...device, panels }, { width: 330, height: 92 });
  return layout.panels.map(({ side }) => side);
}

it('shows the face beside the sockets of a narrow device', () => {
  expect(listPreviewSides({ widthMm: 100, imageId: 'photo' })).toEqual(['front', 'rear']);
});

it('shows only the sockets of a rack-wide device', () => {
  expect(listPreviewSides({ widthMm: 482.6, imageId: 'photo' })).toEqual(['rear']);
});

it('omits a blank face', () => {
  expect(listPreviewSides({ widthMm: 100 })).toEqual(['rear']);
});
