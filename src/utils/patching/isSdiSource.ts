import type { CatalogueDevice } from '../../types/catalogue';
import { listSdiOriginSockets } from '../rules/originSignals';

/** True when the device originates an SDI signal, so that a rate cap has an effect on it. */
export function isSdiSource(device: CatalogueDevice): boolean {
  return listSdiOriginSockets(device).some(({ direction }) => direction !== 'in');
}
