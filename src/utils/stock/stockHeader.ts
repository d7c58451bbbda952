import { normalizeText } from '../format/textOrder';

export interface StockHeader {
  columnCount: number;
  nameIndex: number;
  quantityIndex: number;
  /** Undefined in a file whose names include the length, as in "BNC 2 m". */
  lengthIndex: number | undefined;
  /** The unit in the length column's title, as in "Length (ft)". */
  lengthSuffix: string | undefined;
}

/** In order of preference, for a file that has several of them. */
// prettier-ignore
const TITLES = {
  name: ['cabletype', 'kabeltyp', 'kabelart', 'cable', 'cables', 'kabel', 'type', 'typ', 'art',
    'bezeichnung', 'name', 'artikel', 'item', 'description', 'beschreibung'],
  length: ['length', 'lange', 'laenge', 'cablelength', 'kabellange', 'kabellaenge', 'len'],
  quantity: ['quantity', 'quantityowned', 'qty', 'anzahl', 'anz', 'menge', 'stuckzahl',
    'stueckzahl', 'stuck', 'stueck', 'stk', 'bestand', 'stock', 'instock', 'owned', 'own', 'count',
    'pieces', 'pcs', 'amount'],
};

const LENGTH_SUFFIX_PATTERN = /^(m|cm|mm|meters?|metres?|ft|feet|fuss)$/;
const COUNT_SUFFIX_PATTERN = /^(stk|stuck|pcs)$/;

/** Splits "Länge in m" into the key "lange" and the suffix "m". A unit alone is a length title. */
export function parseColumnTitle(cell: string): { key: string; suffix?: string } {
  const words = normalizeText(cell.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z]+/g) ?? [];
  const lastWord = words.at(-1) ?? '';
  const stem = words
    .slice(0, -1)
    .filter((word) => word !== 'in')
    .join('');
  if (LENGTH_SUFFIX_PATTERN.test(lastWord)) {
    return { key: stem || 'length', suffix: lastWord === 'fuss' ? 'ft' : lastWord };
  }
  return { key: stem && COUNT_SUFFIX_PATTERN.test(lastWord) ? stem : words.join('') };
}

/** Returns undefined unless `cells` has titles for the cable type and the quantity. */
export function parseStockHeader(cells: readonly string[]): StockHeader | undefined {
  const titles = cells.map(parseColumnTitle);
  const findColumnIndex = (keys: readonly string[]): number | undefined =>
    keys.map((key) => titles.findIndex((title) => title.key === key)).find((index) => index >= 0);

  const nameIndex = findColumnIndex(TITLES.name);
  const quantityIndex = findColumnIndex(TITLES.quantity);
  if (nameIndex === undefined || quantityIndex === undefined) return undefined;
  const lengthIndex = findColumnIndex(TITLES.length);
  const lengthSuffix = lengthIndex === undefined ? undefined : titles[lengthIndex]?.suffix;
  return { columnCount: cells.length, nameIndex, quantityIndex, lengthIndex, lengthSuffix };
}
