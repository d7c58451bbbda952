import type { DeviceInstance } from '../../src/types/records';
import type { SetupContent } from './graph';
import { createCable, createInstance } from './records';

export const STUDIO_DEVICE_IDS = {
  camera12g: 'blackmagic-studio-camera-4k-plus-g2',
  monitor12g: 'blackmagic-smartview-4k-g3',
  monitor3g: 'blackmagic-smartview-duo',
  router: 'blackmagic-videohub-10x10-12g',
};

/** A 12G camera above a 12G router above a 3G monitor. Each instance's id is its name. */
export function createStudioInstances(): DeviceInstance[] {
  return [
    createInstance('Camera', STUDIO_DEVICE_IDS.camera12g, { visiblePanelSides: ['left'] }),
    createInstance('Router', STUDIO_DEVICE_IDS.router, { canvasYMm: 280 }),
    createInstance('Monitor', STUDIO_DEVICE_IDS.monitor3g, { canvasYMm: 440 }),
  ];
}

/** Adds the video cable V001 and the data cable D001. Each cable's id is its number. */
export function createWiredStudio(): Required<Pick<SetupContent, 'instances' | 'cables'>> {
  return {
    instances: createStudioInstances(),
    cables: [
      createCable('Camera/sdi-out', 'Router/sdi-in-1', { id: 'V001', cableNumber: 'V001' }),
      createCable('Router/ethernet', 'Monitor/ethernet', {
        id: 'D001',
        cableNumber: 'D001',
        cableTypeId: 'ethernet',
      }),
    ],
  };
}
