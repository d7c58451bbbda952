import { createGraph } from '../../../dev/factories/graph';
import { createWiredStudio, STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { createSetupThumbnail } from './createSetupThumbnail';

const thumbnail = createSetupThumbnail(createGraph(createWiredStudio()));

it('shows the device with the most plugs', () => {
  expect(thumbnail.panels.map(({ catalogueDeviceId }) => catalogueDeviceId)).toContain(
    STUDIO_DEVICE_IDS.router,
  );
});

it('serialises to under a kilobyte for two cables', () => {
  expect(JSON.stringify(thumbnail).length).toBeLessThan(1000);
});

it('has no panel for an empty setup', () => {
  expect(createSetupThumbnail(createGraph()).panels).toEqual([]);
});
