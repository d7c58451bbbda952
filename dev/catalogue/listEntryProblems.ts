import type { CatalogueDevice } from '../../src/types/catalogue';
import { deviceEntrySchema } from '../../src/types/catalogueFile';
import { expandDevice } from '../../src/utils/catalogue/expandDevice';
import { validateDevice } from '../../src/utils/catalogue/validateDevice';

/** Checks the conventions that bundled devices follow and custom devices need not. */
function listConventionProblems(device: CatalogueDevice): string[] {
  const problems = device.panels
    .filter((panel) => panel.layoutAccuracy === 'measured' && !panel.referenceUrl)
    .map((panel) => `the measured ${panel.side} panel has no referenceUrl`);
  const sides = device.panels.map((panel) => panel.side);
  if (device.rackUnits > 0 && !(sides.includes('front') && sides.includes('rear'))) {
    problems.push('a rack device needs a front and a rear panel');
  }
  if (device.isGeneric && !device.modelDe) {
    problems.push('a generic device needs modelDe');
  }
  return problems;
}

/** Returns one line for each problem of a device file entry. */
export function listEntryProblems(entry: unknown): string[] {
  const result = deviceEntrySchema.safeParse(entry);
  if (!result.success) {
    return result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  }
  let device: CatalogueDevice;
  try {
    device = expandDevice(result.data);
  } catch (error) {
    return [String(error)];
  }
  return [
    ...validateDevice(device).map(
      ({ code, ...values }) => `${code} ${Object.values(values).join(', ')}`,
    ),
    ...listConventionProblems(device),
  ];
}
