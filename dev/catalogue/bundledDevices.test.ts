import { createCatalogue } from '../../src/utils/catalogue/createCatalogue';
import { listDuplicates } from '../../src/utils/collections/listDuplicates';
import { readDeviceEntries } from './deviceDirectory';
import { listEntryProblems } from './listEntryProblems';

const entries = readDeviceEntries();

it('gives every device a unique id', () => {
  expect(listDuplicates(entries, (entry) => entry.id)).toEqual([]);
});

it('lists each product once', () => {
  expect(listDuplicates(entries, (entry) => `${entry.maker} ${entry.model}`)).toEqual([]);
});

it('has no device that fails the file schema or the device validation', () => {
  const problems = entries.flatMap((entry) =>
    listEntryProblems(entry).map((problem) => `${entry.id}: ${problem}`),
  );

  expect(problems).toEqual([]);
});

it('bundles every device file', () => {
  const bundledIds = createCatalogue([])
    .listDeviceHeaders()
    .map((header) => header.id);

  expect(bundledIds).toEqual(entries.map((entry) => entry.id));
});
