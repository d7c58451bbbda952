import path from 'node:path';

import type { Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { WiringPage } from '../../e2e/support/WiringPage';
import type { LinkStatus } from '../../src/types/live';
import type { Localization } from '../../src/types/localization';
import type { Language } from '../../src/types/preferences';
import type { StoredRecord } from '../../src/types/records';
import type { SetupContent } from '../factories/graph';
import { createLocalization } from '../factories/localization';
import { FAKE_ROUTER_HOST } from '../router/FakeRouter';

type Role = Parameters<Page['getByRole']>[0];

/** Longer than any transition in the app. */
const SETTLE_DURATION_MS = 450;

/** Operates the app in any language, by translation keys, and saves its screenshots. */
export class AppDriver {
  readonly translate: Localization['translate'];

  constructor(
    private readonly page: Page,
    language: Language,
    private readonly outputDirectory: string,
  ) {
    this.translate = createLocalization(language).translate;
  }

  openSetup(content: SetupContent): Promise<WiringPage> {
    return WiringPage.openSetup(this.page, content);
  }

  async openCatalogueDevice(model: string): Promise<void> {
    await this.tapControl('tab', 'catalogue.title');
    await this.fillSearch(model);
    await this.getControl('button', model).tap();
  }

  /** Matches `label` up to a comma or colon. The last match is the one in the topmost sheet. */
  getControl(role: Role, label: string): Locator {
    const escapedLabel = label.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedLabel}($|[,:])`) }).last();
  }

  async tapControl(
    role: Role,
    key: ParseKeys,
    parameters?: Record<string, unknown>,
  ): Promise<void> {
    await this.getControl(role, this.translate(key, { ...parameters })).tap();
  }

  async tapButtons(...keys: ParseKeys[]): Promise<void> {
    for (const key of keys) await this.tapControl('button', key);
  }

  async fillField(key: ParseKeys, text: string): Promise<void> {
    await this.getControl('textbox', this.translate(key)).fill(text);
  }

  async fillSearch(text: string): Promise<void> {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async chooseFile(
    buttonKey: ParseKeys,
    name: string,
    buffer: Buffer,
    mimeType = 'text/plain',
  ): Promise<void> {
    const pendingChooser = this.page.waitForEvent('filechooser');
    await this.tapButtons(buttonKey);
    await (await pendingChooser).setFiles({ name, mimeType, buffer });
  }

  async scrollToButton(key: ParseKeys): Promise<void> {
    await this.getControl('button', this.translate(key)).scrollIntoViewIfNeeded();
  }

  async connectRouter(port: number): Promise<void> {
    await this.fillField('live.form.host', FAKE_ROUTER_HOST);
    await this.fillField('live.form.port', String(port));
    await this.tapButtons('live.form.connect');
  }

  async waitForLinkStatus(statusName: LinkStatus): Promise<void> {
    const status = this.translate(`live.status.${statusName}`);
    await this.getControl('button', this.translate('live.status.label', { status })).waitFor();
  }

  async waitForText(key: ParseKeys): Promise<void> {
    await this.getText(key).waitFor();
  }

  async scrollToText(key: ParseKeys): Promise<void> {
    await this.getText(key).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Delivers `records` as edits from another device. Reconnecting starts the sync. */
  async receiveRecords(...records: StoredRecord[]): Promise<void> {
    await this.page.context().setOffline(true);
    for (const record of records) {
      await this.page.evaluate(
        (fields) => window.saveCloudRecord({ ...fields, modifiedAt: Date.now() }),
        record,
      );
    }
    await this.page.context().setOffline(false);
  }

  async closeSheet(): Promise<void> {
    await this.tapButtons('common.close');
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
  }

  async captureScreen(name: string): Promise<Buffer> {
    // Unlike a phone, a browser leaves the hover and focus highlights on after a tap.
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
    await this.page.evaluate(() => document.querySelector<HTMLElement>('button:focus')?.blur());
    return this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
  }

  async captureAndCloseSheet(name: string): Promise<void> {
    await this.captureScreen(name);
    await this.closeSheet();
  }

  private getText(key: ParseKeys): Locator {
    return this.page.getByText(this.translate(key), { exact: true }).last();
  }
}
