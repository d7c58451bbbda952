import { createGraph } from '../../../dev/factories/graph';
import { createInstance } from '../../../dev/factories/records';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { fitLayout } from './fitLayout';
import { layoutCanvas } from './layoutCanvas';
import { fitViewport } from './viewport';

const AREA = { x: 0, y: 0, width: 350, height: 600 };

function createLayout(rightmostName) {
  const instances = [
    createInstance('Router', DEVICE_IDS.router),
    createInstance(rightmostName, DEVICE_IDS.hdmiToSdi, { canvasXMm: 800 }),
  ];
  return layoutCanvas(createGraph({ instances }));
}

it('fills the area when every name is narrower than its device', () => {
  const layout = createLayout('A');

  expect(fitLayout(layout, AREA)).toEqual(fitViewport(layout.bounds, AREA));
});

it('leaves room for a name that extends beyond the rightmost device', () => {
  const { offsetX, pointsPerMm } = fitLayout(createLayout('Stage converter'), AREA);

  expect(AREA.width - (offsetX + 800 * pointsPerMm)).toBeGreaterThan(70);
});
