import type { CDPSession, Locator, Page } from '@playwright/test';

export interface PagePoint {
  x: number;
  y: number;
}

/** A locator stands for the centre of its element. */
type TouchTarget = PagePoint | Locator;

/** Exceeds every long-press delay of the app. */
const LONG_PRESS_MS = 350;
/** After a shorter rest, Chromium takes a release for a fling and ignores the next tap. */
const REST_MS = 150;
const MOVE_STEP_COUNT = 8;

export async function resolvePoint(target: TouchTarget): Promise<PagePoint> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`Target ${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function interpolate(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

/** Sends real touch events through the Chrome DevTools Protocol. */
export class TouchInput {
  private fingerPoint: PagePoint | undefined;

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attachToPage(page: Page): Promise<TouchInput> {
    return new TouchInput(page, await page.context().newCDPSession(page));
  }

  async tap(target: TouchTarget): Promise<void> {
    await this.dispatchTap(await resolvePoint(target));
  }

  async doubleTap(target: TouchTarget): Promise<void> {
    const point = await resolvePoint(target);
    await Promise.all([this.dispatchTap(point), this.dispatchTap(point)]);
  }

  /** The finger stays down until `release`. */
  async press(target: TouchTarget): Promise<void> {
    this.fingerPoint = await resolvePoint(target);
    await this.dispatchTouch('touchStart', [this.fingerPoint]);
  }

  /** The finger stays down until `release`. */
  async longPress(target: TouchTarget): Promise<void> {
    await this.press(target);
    await this.holdFinger(LONG_PRESS_MS);
  }

  async moveTo(target: TouchTarget): Promise<void> {
    const from = this.fingerPoint;
    if (!from) throw new Error('moveTo requires a preceding press or longPress');
    const to = await resolvePoint(target);
    await this.dispatchMoves((progress) => [
      { x: interpolate(from.x, to.x, progress), y: interpolate(from.y, to.y, progress) },
    ]);
    this.fingerPoint = to;
  }

  async release(): Promise<void> {
    await this.holdFinger(REST_MS);
    this.fingerPoint = undefined;
    await this.dispatchTouch('touchEnd', []);
  }

  /** The finger stays on `to` until `release`, so that a test can check the preview. */
  async longPressAndDrag(from: TouchTarget, to: TouchTarget): Promise<void> {
    await this.longPress(from);
    await this.moveTo(to);
  }

  async pan(from: TouchTarget, to: TouchTarget): Promise<void> {
    await this.press(from);
    await this.moveTo(to);
    await this.release();
  }

  /** The web pinch has an activation threshold, so assert a range for the resulting scale. */
  async pinch(
    center: TouchTarget,
    fromDistancePx: number,
    toDistancePx: number,
    stepCount = MOVE_STEP_COUNT,
  ): Promise<void> {
    const { x, y } = await resolvePoint(center);
    const getPoints = (progress: number): PagePoint[] => {
      const radiusPx = interpolate(fromDistancePx, toDistancePx, progress) / 2;
      return [
        { x: x - radiusPx, y },
        { x: x + radiusPx, y },
      ];
    };
    await this.dispatchTouch('touchStart', getPoints(0));
    await this.dispatchMoves(getPoints, stepCount);
    await this.release();
  }

  /** The timer runs in the page, so the app's shorter timers and their renders come first. */
  private async holdFinger(durationMs: number): Promise<void> {
    await this.page.evaluate(async (delayMs) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    }, durationMs);
  }

  /** Queues both events at once, so that a slow machine cannot turn the tap into a long press. */
  private async dispatchTap(point: PagePoint): Promise<void> {
    await Promise.all([
      this.dispatchTouch('touchStart', [point]),
      this.dispatchTouch('touchEnd', []),
    ]);
  }

  private async dispatchMoves(
    getPoints: (progress: number) => PagePoint[],
    stepCount = MOVE_STEP_COUNT,
  ): Promise<void> {
    for (let step = 1; step <= stepCount; step += 1) {
      await this.dispatchTouch('touchMove', getPoints(step / stepCount));
    }
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: PagePoint[],
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
