import type { DeviceInstance } from '../../src/types/records';
import { createCustomDevice } from './devices';
import type { SetupContent } from './graph';
import { createInstance, createLocation, createRackCase, createRackItem } from './records';
import { createWiredContent } from './wiring';

export const RACK_DEVICE_IDS = {
  router: 'blackmagic-videohub-20x20-12g',
  switcher: 'blackmagic-atem-2-me-constellation-hd',
  halfWidthRecorder: 'blackmagic-hyperdeck-studio-hd-plus',
  converter: 'blackmagic-micro-converter-sdi-to-hdmi-3g',
  camera: 'blackmagic-studio-camera-4k-plus-g2',
};

/** Devices with round figures, each named after what a test needs of it. */
const SIZED_DEVICES = [
  createCustomDevice('one-unit', { depthMm: 200, weightKg: 3, powerW: 40 }),
  createCustomDevice('two-unit', { rackUnits: 2, depthMm: 450, weightKg: 5.5 }),
  createCustomDevice('half-width', { widthFraction: 'half', depthMm: 150 }),
  createCustomDevice('third-width', { widthFraction: 'third', depthMm: 150 }),
  createCustomDevice('unknown-depth'),
  createCustomDevice('desktop', { rackUnits: 0, depthMm: 100, weightKg: 1, powerW: 5 }),
];
export const SIZED_DEVICE_IDS = SIZED_DEVICES.map(({ id }) => id);

/** Creates an instance on the front rails of the case with the id `case`. */
export function createMountedInstance(
  id: string,
  catalogueDeviceId: string,
  rackUnitTop: number,
  fields: Partial<DeviceInstance> = {},
): DeviceInstance {
  return createInstance(id, catalogueDeviceId, { caseId: 'case', rackUnitTop, ...fields });
}

/** Adds the sized devices and, by default, a 12 RU "Video case" of 600 mm with the id `case`. */
export function createRackContent(content: SetupContent = {}): SetupContent {
  return { customDevices: SIZED_DEVICES, rackCases: [createRackCase({ id: 'case' })], ...content };
}

/** Two wired cases of catalogue devices, with a shelf, a drawer and a stage. */
export function createRackedSetup(): SetupContent {
  const { router, switcher, halfWidthRecorder, converter, camera } = RACK_DEVICE_IDS;
  const instances = [
    createMountedInstance('Network switch', 'netgear-m4250-26g4f-poe-plus', 12),
    createMountedInstance('Router', router, 10),
    createMountedInstance('Switcher', switcher, 8),
    createMountedInstance('Recorder 1', halfWidthRecorder, 6, { columnIndex: 0 }),
    createMountedInstance('Encoder', 'blackmagic-web-presenter-4k', 6, { columnIndex: 2 }),
    createMountedInstance('Monitors', 'blackmagic-smartview-duo', 6, { caseId: 'monitor-case' }),
    createInstance('Converter', converter, { shelfId: 'shelf' }),
    createInstance('Camera 1', camera, { locationId: 'stage' }),
  ];
  return createWiredContent(
    { 'Recorder 2': halfWidthRecorder, 'Patch panel': 'generic-bnc-patch-panel-24' },
    [
      ['Camera 1/sdi-out', 'Router/sdi-in-1'],
      ['Router/sdi-out-1', 'Switcher/sdi-in-1'],
      ['Router/sdi-out-3', 'Switcher/sdi-in-3'],
      ['Router/sdi-out-20', 'Monitors/sdi-in-1'],
      ['Switcher/sdi-out-1', 'Recorder 1/sdi-in'],
      ['Network switch/port-1', 'Router/ethernet'],
    ],
    {
      setup: { maxSdiRateGbps: 2.97 },
      instances: instances.map((instance, index) => ({
        ...instance,
        canvasXMm: 600,
        canvasYMm: index * 300,
      })),
      rackCases: [
        createRackCase({ id: 'case' }),
        createRackCase({
          id: 'monitor-case',
          name: 'Monitor case',
          heightRU: 6,
          order: 1,
          positionX: 600,
        }),
      ],
      rackItems: [
        createRackItem('case', { kind: 'blank', rackUnitTop: 11 }),
        createRackItem('case', { id: 'shelf', rackUnitTop: 3 }),
        createRackItem('case', { kind: 'drawer', rackUnitTop: 2, heightRU: 2 }),
      ],
      locations: [
        createLocation(),
        createLocation({ id: 'stage', name: 'Stage', distanceM: 25, isConfirmed: true, order: 1 }),
      ],
    },
  );
}
