import { expect, type Locator, type Page } from '@playwright/test';

import type { SetupContent } from '../../dev/factories/graph';
import { createLocalization } from '../../dev/factories/localization';
import { parseSocketRef } from '../../dev/factories/records';
import type { Catalogue } from '../../src/types/catalogue';
import { LANGUAGES } from '../../src/types/preferences';
import type { PanelSide } from '../../src/types/socket';
import { createCatalogue } from '../../src/utils/catalogue/createCatalogue';
import { launchApp, type Seed } from './launchApp';
import type { PagePoint, TouchInput } from './TouchInput';

type PageBox = PagePoint & { width: number; height: number };

const SETTLE_INTERVAL_MS = 120;
const LOCALIZATIONS = LANGUAGES.map((language) => createLocalization(language));

/** Waits until the viewport has stopped moving. */
export async function measureSettledBox(panel: Locator): Promise<PageBox> {
  let box = await panel.boundingBox();
  await expect(async () => {
    const previousBox = box;
    await panel.page().waitForTimeout(SETTLE_INTERVAL_MS);
    await panel.page().evaluate(() => new Promise(requestAnimationFrame));
    box = await panel.boundingBox();
    expect(box).not.toBeNull();
    expect(box).toEqual(previousBox);
  }).toPass({ intervals: [0] });
  return box!;
}

/** Reads the wiring canvas as a user sees it. Devices are addressed by their names. */
export class WiringPage {
  private readonly catalogue: Catalogue;
  private readonly deviceIdsByName: Map<string, string>;

  constructor(
    private readonly page: Page,
    { instances = [], customDevices = [] }: SetupContent,
  ) {
    this.catalogue = createCatalogue(customDevices);
    this.deviceIdsByName = new Map(instances.map((item) => [item.name, item.catalogueDeviceId]));
  }

  static async openSetup(page: Page, content: SetupContent, seed?: Seed): Promise<WiringPage> {
    await launchApp(page, { ...seed, content });
    const name = new RegExp(`^${content.setup?.name ?? 'Studio A'}`);
    await page.getByRole('button', { name }).click();
    return new WiringPage(page, content);
  }

  /** Adds devices through the picker. The keys are the names that the app is expected to give. */
  async addDevices(deviceIdsByName: Record<string, string>): Promise<void> {
    await this.page.getByRole('button', { name: 'Add devices' }).tap();
    for (const [name, deviceId] of Object.entries(deviceIdsByName)) {
      const { model } = this.catalogue.findDevice(deviceId)!;
      await this.page.getByRole('searchbox', { name: 'Search devices' }).fill(model);
      await this.page.getByRole('button', { name: `Select ${model}`, exact: true }).tap();
      this.deviceIdsByName.set(name, deviceId);
    }
    await this.page.getByRole('button', { name: /^Add \d+ device/ }).tap();
  }

  /** Finds the panel in any language. */
  getPanel(name: string, side: PanelSide = 'rear'): Locator {
    const sideNames = LOCALIZATIONS.map(({ translate }) => translate(`common.panelSide.${side}`));
    return this.page.getByRole('button', {
      name: new RegExp(`^${name}, (${sideNames.join('|')})$`),
    });
  }

  /** Returns the paths that draw cable curves in `color`. */
  getCablePaths(color: string): Locator {
    return this.page.locator(`svg[preserveAspectRatio=none] path[stroke="${color}"][d*="C"]`);
  }

  measurePanel(name: string, side: PanelSide = 'rear'): Promise<PageBox> {
    return measureSettledBox(this.getPanel(name, side));
  }

  /** `socketKey` is `device name/socketId`. */
  async locateSocket(socketKey: string): Promise<PagePoint> {
    const { instanceId: name, socketId } = parseSocketRef(socketKey);
    const device = this.catalogue.findDevice(this.deviceIdsByName.get(name) ?? '');
    const socket = device?.sockets.find(({ id }) => id === socketId);
    if (!socket) throw new Error(`No socket with socketKey ${socketKey}`);
    const { x, y, width, height } = await this.measurePanel(name, socket.panel);
    return { x: x + socket.x * width, y: y + socket.y * height };
  }

  async dragCable(touch: TouchInput, fromSocketKey: string, toSocketKey: string): Promise<void> {
    await touch.longPressAndDrag(
      await this.locateSocket(fromSocketKey),
      await this.locateSocket(toSocketKey),
    );
    await touch.release();
  }

  /** Returns the mean of the colour channels, from 0 to 255, in 6 × 6 pixels around `point`. */
  async measureBrightness({ x, y }: PagePoint): Promise<number> {
    const png = await this.page.screenshot({ clip: { x: x - 3, y: y - 3, width: 6, height: 6 } });
    return this.page.evaluate(
      async (bytes) => {
        const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, image.width, image.height);
        const channels = data.filter((_, index) => index % 4 !== 3);
        return channels.reduce((sum, channel) => sum + channel, 0) / channels.length;
      },
      [...png],
    );
  }
}
