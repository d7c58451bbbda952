import { expect, type Locator, type Page } from '@playwright/test';

import type { SetupContent } from '../../dev/factories/graph';
import type { Seed } from './launchApp';
import type { PagePoint } from './TouchInput';
import { WiringPage } from './WiringPage';

/** Reads the rack view as a user sees it. Cases, locations and devices are addressed by name. */
export class RackPage {
  readonly inspector: Locator;
  readonly tray: Locator;

  constructor(private readonly page: Page) {
    this.inspector = page.getByRole('complementary');
    this.tray = page.getByTestId('rack-tray');
  }

  static async openSetup(page: Page, content: SetupContent, seed?: Seed): Promise<RackPage> {
    await WiringPage.openSetup(page, content, seed);
    await page.getByRole('tab', { name: 'Rack' }).tap();
    return new RackPage(page);
  }

  /** Returns the page of a case or location, which is found only while it is in view. */
  getPage(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** `label` is the name with its units, such as "Router, U 10". */
  getItem(label: string | RegExp): Locator {
    return this.page
      .getByTestId('case-elevation')
      .getByRole('button', { name: label, exact: true });
  }

  getTrayCard(name: string): Locator {
    return this.tray.getByRole('button', { name: `Place ${name},` });
  }

  /** `label` is the unit with its column or shelf, such as "U 4, left". */
  getSlot(label: string): Locator {
    return this.getItem(`Place at ${label}`);
  }

  async showPage(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).tap();
    await this.waitForPage(name);
  }

  async waitForPage(name: string): Promise<void> {
    await expect(this.getPage(name)).toBeInViewport({ ratio: 0.99 });
  }

  async openDetails(name: string): Promise<void> {
    await this.page.getByRole('button', { name: `Edit ${name},` }).tap();
  }

  /** Opens a cable's sheet from the patch list. */
  async openCable(cableNumber: string): Promise<void> {
    await this.page.getByRole('tab', { name: 'Lists' }).tap();
    await this.page.getByRole('button', { name: cableNumber }).tap();
  }

  async submitField(label: string, text: string): Promise<void> {
    const field = this.inspector.getByRole('textbox', { name: label });
    await field.fill(text);
    await field.press('Enter');
  }

  /** Returns the point beside the number of `unit`, at `xFraction` of the case's width. */
  async locateUnit(caseName: string, unit: number, xFraction = 0.5): Promise<PagePoint> {
    const elevation = this.getPage(caseName).getByTestId('case-elevation');
    const caseBox = await elevation.boundingBox();
    const numberBox = await elevation
      .getByText(String(unit), { exact: true })
      .first()
      .boundingBox();
    if (!caseBox || !numberBox) throw new Error(`No unit ${unit} in the case ${caseName}`);
    return { x: caseBox.x + xFraction * caseBox.width, y: numberBox.y + numberBox.height / 2 };
  }
}
