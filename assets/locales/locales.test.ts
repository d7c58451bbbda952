import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function listFileNames(language) {
  return readdirSync(path.join(__dirname, language)).sort();
}

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readEntries(language, fileName) {
  return flattenMessages(
    JSON.parse(readFileSync(path.join(__dirname, language, fileName), 'utf8')),
  );
}

function listKeys(language, fileName) {
  return readEntries(language, fileName)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(language, fileName) {
  const placeholders = readEntries(language, fileName).flatMap(([key, message]) =>
    [...message.matchAll(/{{\s*([\w.]+)/g)].map(([, name]) => `${key}: ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

it('has the same files in both languages', () => {
  expect(listFileNames('de')).toEqual(listFileNames('en'));
});

describe.each(listFileNames('en'))('%s', (fileName) => {
  it('has the same keys in both languages', () => {
    expect(listKeys('de', fileName)).toEqual(listKeys('en', fileName));
  });

  it('has the same placeholders in both languages', () => {
    expect(listPlaceholders('de', fileName)).toEqual(listPlaceholders('en', fileName));
  });
});
