// Usage: npm run catalogue:check -- [device file…]
import type { DeviceEntry } from '../../src/types/catalogueFile';
import { listDuplicates } from '../../src/utils/collections/listDuplicates';
import { readDeviceEntries } from './deviceDirectory';
import { isMeasured } from './isMeasured';
import { listEntryProblems } from './listEntryProblems';

function formatCounts(entries: readonly DeviceEntry[]): string {
  const products = entries.filter((entry) => !entry.isGeneric);
  const measuredCount = products.filter(isMeasured).length;
  const panelCount = products.flatMap((entry) => entry.panels).length;
  return (
    `${products.length} products (${measuredCount} measured, ${products.length - measuredCount} approximate) ` +
    `with ${panelCount} panels, and ${entries.length - products.length} generic items`
  );
}

function checkCatalogue(filePaths: readonly string[]): void {
  const entries = filePaths.length > 0 ? readDeviceEntries(filePaths) : readDeviceEntries();
  const problems = [
    ...listDuplicates(entries, (entry) => entry.id).map(
      (entry) => `${entry.id}: duplicate device id`,
    ),
    ...entries.flatMap((entry) =>
      listEntryProblems(entry).map((problem) => `${entry.id}: ${problem}`),
    ),
  ];
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
    return;
  }
  console.log(`No problems in ${formatCounts(entries)}.`);
}

checkCatalogue(process.argv.slice(2));
