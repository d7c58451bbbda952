// Usage: npm run fixtures:catalogue-ids
// Adds the catalogue's new ids to the fixture. It never removes one.
import { readFileSync, writeFileSync } from 'node:fs';

import { CATALOGUE_IDS_PATH, type CatalogueIds, listCatalogueIds } from './listCatalogueIds';

const idsByGroup: CatalogueIds = JSON.parse(readFileSync(CATALOGUE_IDS_PATH, 'utf8'));
for (const [group, ids] of Object.entries(listCatalogueIds())) {
  idsByGroup[group] = [...new Set([...(idsByGroup[group] ?? []), ...ids])];
}

const lines = Object.keys(idsByGroup)
  .sort()
  .map((group) => `${JSON.stringify(group)}:${JSON.stringify(idsByGroup[group])}`);
writeFileSync(CATALOGUE_IDS_PATH, `{\n${lines.join(',\n')}\n}\n`);
