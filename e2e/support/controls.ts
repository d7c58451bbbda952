import type { Locator, Page } from '@playwright/test';

/** A string must equal the whole accessibility label. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function tapButtons(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await getButton(scope, name).tap();
}
