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

/** Waits for the picker to go, because a closing sheet still takes the focus from a field below. */
export async function pickOption(page: Page, name: string): Promise<void> {
  const option = page.getByRole('radio', { name, exact: true, includeHidden: true });
  await option.tap();
  await option.waitFor({ state: 'detached' });
}
