import type { DeviceEntry } from '../../src/types/catalogueFile';

/** A device is measured when every panel that has sockets is. */
export function isMeasured({ panels }: DeviceEntry): boolean {
  return panels.every((panel) => !panel.sockets?.length || panel.layoutAccuracy === 'measured');
}
