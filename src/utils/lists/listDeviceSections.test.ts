import { createFlypackContent } from '../../../dev/factories/flypack';
import { createGraph } from '../../../dev/factories/graph';
import { createInstance } from '../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { listDeviceRows } from './listDeviceSections';

it('lists a case from the top down, and then a location by name', () => {
  const instances = [
    createInstance('Camera 10', STUDIO_DEVICE_IDS.camera12g),
    createInstance('Camera 2', STUDIO_DEVICE_IDS.camera12g),
    createInstance('Lower', STUDIO_DEVICE_IDS.router, { caseId: 'video', rackUnitTop: 1 }),
    createInstance('Upper', STUDIO_DEVICE_IDS.router, { caseId: 'video', rackUnitTop: 9 }),
  ];

  const rows = listDeviceRows(createGraph(createFlypackContent({ instances })));

  expect(rows.map(({ id }) => id)).toEqual(['Upper', 'Lower', 'Camera 2', 'Camera 10']);
});

it('lists a device of a setup without any location', () => {
  const graph = createGraph({ locations: [], instances: [createInstance('Camera', 'unknown')] });

  expect(listDeviceRows(graph)).toMatchObject([{ id: 'Camera' }]);
});
