import type { Page } from '@playwright/test';

import { getButton, tapButtons } from './controls';
import { launchApp } from './launchApp';
import type { PagePoint } from './TouchInput';
import { measureSettledBox } from './WiringPage';

/** Reads the device editor as a user sees it. */
export class EditorPage {
  constructor(private readonly page: Page) {}

  static async openCatalogue(page: Page): Promise<EditorPage> {
    await launchApp(page);
    const editor = new EditorPage(page);
    await editor.showTab('Catalogue');
    return editor;
  }

  async showTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).tap();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().tap();
  }

  async openDetail(model: string): Promise<void> {
    await this.page.getByRole('searchbox', { name: 'Search devices' }).fill(model);
    await tapButtons(this.page, new RegExp(`^${model},`));
  }

  async choosePicture(buffer: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await getButton(this.page, 'Choose a picture').tap();
    await (await fileChooser).setFiles({ name: 'panel.png', mimeType: 'image/png', buffer });
  }

  /** The arguments are fractions of the panel's width and height. */
  async locatePanelPoint(xFraction: number, yFraction = 0.5): Promise<PagePoint> {
    const { x, y, width, height } = await measureSettledBox(this.page.getByTestId('editor-panel'));
    return { x: x + xFraction * width, y: y + yFraction * height };
  }
}
