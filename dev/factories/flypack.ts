import type { Cable } from '../../src/types/records';
import type { SetupContent } from './graph';
import { createCable, createInstance, createLocation, createRackCase } from './records';
import { STUDIO_DEVICE_IDS } from './studio';

/**
 * Two cases and a stage, with four BNC cables whose ids are their numbers. V001 runs 28.3 m from
 * the stage to the video case. V002 to V004 each run 1.809 m between the cases.
 */
export function createFlypackContent(content: SetupContent = {}): SetupContent {
  const createNumberedCable = (cableNumber: string, fromKey: string, toKey: string): Cable =>
    createCable(fromKey, toKey, { id: cableNumber, cableNumber });
  return {
    locations: [createLocation({ id: 'stage', name: 'Stage', distanceM: 25, isConfirmed: true })],
    rackCases: [
      createRackCase({ id: 'video', name: 'Video case' }),
      createRackCase({ id: 'gallery', name: 'Gallery case', order: 1, positionX: 600 }),
    ],
    instances: [
      createInstance('Camera', STUDIO_DEVICE_IDS.camera12g, { visiblePanelSides: ['left'] }),
      createInstance('Router', STUDIO_DEVICE_IDS.router, {
        caseId: 'video',
        rackUnitTop: 10,
        canvasYMm: 280,
      }),
      createInstance('Subrouter', STUDIO_DEVICE_IDS.router, {
        caseId: 'gallery',
        rackUnitTop: 4,
        canvasYMm: 440,
      }),
    ],
    cables: [
      createNumberedCable('V001', 'Camera/sdi-out', 'Router/sdi-in-1'),
      createNumberedCable('V002', 'Router/sdi-out-1', 'Subrouter/sdi-in-10'),
      createNumberedCable('V003', 'Router/sdi-out-2', 'Subrouter/sdi-in-2'),
      createNumberedCable('V004', 'Router/sdi-out-3', 'Subrouter/sdi-in-1'),
    ],
    ...content,
  };
}
