import { expect, type Locator, type Page } from '@playwright/test';

/** Reaches the sheets of devices, sockets and cables by their labels, as a screen reader does. */
export class InspectorPage {
  readonly panel: Locator;

  constructor(private readonly page: Page) {
    this.panel = page.getByRole('complementary');
  }

  getButton(name: string | RegExp): Locator {
    return this.panel.getByRole('button', { name });
  }

  async openDevice(name: string): Promise<void> {
    const panelName = new RegExp(`^${name}, (front|rear|left|right|top)$`, 'i');
    await this.page.getByRole('button', { name: panelName }).first().press('Enter');
    // A sheet that has just been closed stays until its transition ends.
    await expect(this.panel).toHaveCount(1);
  }

  async openSocket(deviceName: string, socketLabel: string): Promise<void> {
    await this.openDevice(deviceName);
    await this.getButton(/^Sockets/).tap();
    await this.page.getByRole('radio', { name: new RegExp(`^${socketLabel},`) }).tap();
  }

  async enterText(fieldLabel: string, text: string): Promise<void> {
    const field = this.panel.getByRole('textbox', { name: fieldLabel });
    await field.fill(text);
    await field.blur();
  }
}
