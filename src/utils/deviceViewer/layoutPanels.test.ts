import { createCustomDevice } from '../../../dev/factories/devices';
import { getRectCenter } from '../canvas/rects';
import { findSocketNearPoint, layoutPanels } from './layoutPanels';

// The single socket is at the centre of the rear panel.
const device = createCustomDevice('device', { sockets: [{ id: 'in' }] });
const phoneLayout = layoutPanels(device, { width: 360, height: 180 });
const [front, rear] = phoneLayout.panels;

it('stacks rack panels in a narrow area', () => {
  expect(rear.yMm).toBeGreaterThan(front.heightMm);
});

it('puts panels side by side in a short, wide area', () => {
  const { panels } = layoutPanels(device, { width: 1200, height: 60 });

  expect(panels.map(({ yMm }) => yMm)).toEqual([0, 0]);
});

it('finds the socket under a point', () => {
  expect(findSocketNearPoint(phoneLayout, getRectCenter(rear), 5).id).toBe('in');
});

it('finds no socket beyond the maximum distance', () => {
  expect(findSocketNearPoint(phoneLayout, getRectCenter(front), 5)).toBeUndefined();
});
