import type { DeviceInstance } from '../../src/types/records';
import type { SetupContent } from './graph';
import { createInstance } from './records';
import { createWiredContent, type Wire } from './wiring';

/** Cabled to match the default routing of `FakeRouter`. Each instance's id is its name. */
export function createLiveStudio(
  routerFields: Partial<DeviceInstance> = {},
  additionalWires: readonly Wire[] = [],
): SetupContent {
  const cameraNumbers = [1, 2, 3, 4];
  const instances = [
    ...cameraNumbers.map((number) =>
      createInstance(`Camera ${number}`, 'marshall-cv503', { canvasXMm: (number - 1) * 130 }),
    ),
    createInstance('Router', 'blackmagic-videohub-20x20-12g', { canvasYMm: 140, ...routerFields }),
    createInstance('Switcher', 'blackmagic-atem-1-me-constellation-hd', { canvasYMm: 320 }),
    createInstance('Gallery monitor', 'blackmagic-smartview-duo', { canvasYMm: 450 }),
  ];
  const wires: Wire[] = [
    ...cameraNumbers.map((number): Wire => [`Camera ${number}/sdi-out`, `Router/sdi-in-${number}`]),
    ...cameraNumbers.map((number): Wire => [
      `Router/sdi-out-${number}`,
      `Switcher/sdi-in-${number}`,
    ]),
    ['Router/sdi-out-6', 'Gallery monitor/sdi-in-1'],
    ...additionalWires,
  ];
  return createWiredContent({}, wires, { instances });
}
