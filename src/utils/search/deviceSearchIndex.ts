import type { LocalizedName } from '../../types/cabling';
import type { Catalogue, DeviceCategory, DeviceHeader } from '../../types/catalogue';
import { findConnectorType, findSignalType } from '../catalogue/cablingTypes';
import { appendToGroup } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { sortNaturally } from '../format/textOrder';
import { ENGLISH_MESSAGES } from '../i18n/englishMessages';
import { GERMAN_MESSAGES } from '../i18n/germanMessages';
import { type DeviceCabling, listDeviceCabling } from './listDeviceCabling';
import { CATEGORY_ALIASES, MAKER_ALIASES } from './searchAliases';
import { createSearchText, type SearchText } from './textSearch';

/** A category outranks a name, so that "camera" lists cameras before a camera control panel. */
const FIELD_WEIGHTS = { category: 6, name: 5, cabling: 1 };

export interface DeviceSearchEntry extends DeviceCabling {
  header: DeviceHeader;
}

/** A searchable text and the devices that it describes. A shared text is matched only once. */
interface SearchField {
  searchText: SearchText;
  weight: number;
  entries: readonly DeviceSearchEntry[];
}

export interface DeviceSearchIndex {
  /** Products, then generic items; each group by maker and model. */
  entries: readonly DeviceSearchEntry[];
  fields: readonly SearchField[];
}

function getSortText({ isGeneric, maker, model }: DeviceHeader): string {
  return `${Number(isGeneric)} ${maker} ${model}`;
}

function listNameTexts({ maker, model, modelDe = '', searchAliases = [] }: DeviceHeader): string[] {
  return [`${maker} ${model}`, modelDe, ...searchAliases, ...(MAKER_ALIASES.get(maker) ?? [])];
}

function listCategoryTexts(category: DeviceCategory): string[] {
  return [
    ENGLISH_MESSAGES.common.category[category],
    GERMAN_MESSAGES.common.category[category],
    ...(CATEGORY_ALIASES[category] ?? []),
  ];
}

function listTypeTexts(type: LocalizedName | undefined): string[] {
  return type ? [type.name, type.nameDe ?? ''] : [];
}

/** The index holds both languages, and is built on first use. */
export const getDeviceSearchIndex = memoizeByObject((catalogue: Catalogue): DeviceSearchIndex => {
  const entries = sortNaturally(catalogue.listDeviceHeaders(), getSortText).map((header) => ({
    header,
    ...listDeviceCabling(catalogue, header.id),
  }));

  function createFields<Key>(
    weight: number,
    listKeys: (entry: DeviceSearchEntry) => readonly Key[],
    listTexts: (key: Key) => string[],
  ): SearchField[] {
    const entriesByKey = new Map<Key, DeviceSearchEntry[]>();
    for (const entry of entries) {
      for (const key of listKeys(entry)) appendToGroup(entriesByKey, key, entry);
    }
    return Array.from(entriesByKey, ([key, keyEntries]) => ({
      searchText: createSearchText(listTexts(key)),
      weight,
      entries: keyEntries,
    }));
  }

  const fields = [
    ...createFields(FIELD_WEIGHTS.name, ({ header }) => [header], listNameTexts),
    ...createFields(FIELD_WEIGHTS.category, ({ header }) => [header.category], listCategoryTexts),
    ...createFields(
      FIELD_WEIGHTS.cabling,
      (entry) => entry.connectorTypeIds,
      (id) => listTypeTexts(findConnectorType(id)),
    ),
    ...createFields(
      FIELD_WEIGHTS.cabling,
      (entry) => entry.signalTypeIds,
      (id) => listTypeTexts(findSignalType(id)),
    ),
  ];
  return { entries, fields };
});
