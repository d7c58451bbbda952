import {
  listCableTypes,
  listConnectorTypes,
  listSignalTypes,
} from '../../src/utils/catalogue/cablingTypes';
import { createCatalogue } from '../../src/utils/catalogue/createCatalogue';

/** Lists of ids under `connectorTypes`, `signalTypes`, `cableTypes` and, for sockets, `device/<id>`. */
export type CatalogueIds = Record<string, string[]>;

export const CATALOGUE_IDS_PATH = 'dev/compatibility/fixtures/catalogue-ids.json';

function listIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** Lists every bundled id that a user's records can refer to. */
export function listCatalogueIds(): CatalogueIds {
  const catalogue = createCatalogue([]);
  const deviceEntries = catalogue
    .listDeviceHeaders()
    .map(({ id }) => [`device/${id}`, listIds(catalogue.findDevice(id)!.sockets)]);
  return {
    connectorTypes: listIds(listConnectorTypes()),
    signalTypes: listIds(listSignalTypes()),
    cableTypes: listIds(listCableTypes()),
    ...Object.fromEntries(deviceEntries),
  };
}
