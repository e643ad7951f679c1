import { expect } from '@playwright/test';
import type { WebDriver } from 'selenium-webdriver';
import type { Point } from '../../support/timer';
import type { Front } from './front';

/** The elements that a CSS selector matches, and whose label or text matches `name`. */
export interface Target {
  selector: string;
  name?: RegExp;
}

export const testId = (id: string): Target => ({ selector: `[data-testid="${id}"]` });
export const role = (kind: string, name: RegExp): Target => ({
  selector: `[role="${kind}"]`,
  name,
});
export const button = (name: RegExp): Target => role('button', name);

const FIND = `
  const name = new RegExp(arguments[1]);
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.innerText;
  const found = [...document.querySelectorAll(arguments[0])].filter(
    (element) => element.getClientRects().length > 0 && name.test(nameOf(element)));`;

const PRESSABLE_POINT = `${FIND}
  const [element] = found;
  if (!element || element.getAttribute('aria-disabled') === 'true') return null;
  if (document.querySelector('[data-testid="press-shield"]')) return null;
  const wasAt = element.getBoundingClientRect().top;
  element.scrollIntoView({ block: 'nearest' });
  // A scroll cancels the press that follows it too closely.
  if (element.getBoundingClientRect().top !== wasAt) element.stillFromMs = performance.now() + 500;
  if (performance.now() < element.stillFromMs) return null;
  const { left, top, width, height } = element.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2].map(Math.round);
  const isAtRest = element.lastSeenAt === [x, y].join();
  element.lastSeenAt = [x, y].join();
  if (!isAtRest || !element.contains(document.elementFromPoint(x, y))) return null;
  window.wasPressed = false;
  addEventListener('pointerdown', ({ target }) => (window.wasPressed = element.contains(target)),
    { capture: true, once: true });
  return { x, y };`;

const QUICKLY = { intervals: [50, 50, 100, 200] };

const callText = (work: unknown, argument: unknown): string =>
  typeof work === 'function' ? `(${work})(${JSON.stringify(argument)})` : String(work);

/**
 * A browser's tab on the app. The methods that Playwright's `Page` also has work as they do there,
 * so that the Chromium tests' helpers serve here too.
 */
export class Tab {
  constructor(
    readonly driver: WebDriver,
    private readonly front: Front,
  ) {}

  goto(path: string): Promise<void> {
    return this.driver.get(this.front.url + path);
  }

  /** From inside the page, since Firefox's driver can't refresh one that is offline. */
  async reload(): Promise<void> {
    await this.evaluate('void ((window.isOld = true), setTimeout(() => location.reload()))');
    await expect(async () => expect(await this.evaluate('!window.isOld')).toBe(true)).toPass();
  }

  async addInitScript(script: unknown, argument?: unknown): Promise<void> {
    this.front.scripts.push(callText(script, argument));
  }

  evaluate<Result>(work: unknown, argument?: unknown): Promise<Result> {
    return this.driver.executeScript(`return ${callText(work, argument)}`);
  }

  waitForFunction(work: unknown, argument?: unknown): Promise<void> {
    return expect.poll(() => this.evaluate(work, argument), QUICKLY).toBeTruthy();
  }

  getByTestId(id: string): { innerText(): Promise<string> } {
    return { innerText: () => this.see(testId(id)) };
  }

  goOffline(): void {
    this.front.stop();
  }

  /** The label or text of each match that is on screen now. */
  namesOf(target: Target): Promise<string[]> {
    return this.search(`${FIND} return found.map(nameOf)`, target);
  }

  /** Waits for a match, and gives its label or text. */
  async see(target: Target): Promise<string> {
    return this.until(target, async () => (await this.namesOf(target))?.[0]);
  }

  /** Waits until a match is enabled, at rest and uncovered, and clicks it. */
  async press(target: Target): Promise<void> {
    // Just after a load or a scroll, a driver's click can miss the page, or land where it was before.
    await this.until(target, async () => {
      const point = await this.search<Point | null>(PRESSABLE_POINT, target);
      if (!point) return null;
      await this.driver
        .actions()
        .move({ ...point, duration: 50 })
        .press()
        .release()
        .perform();
      return this.evaluate(async () => {
        for (let look = 0; look < 20 && !window.wasPressed; look++)
          await new Promise((resolve) => setTimeout(resolve, 100));
        return window.wasPressed || null;
      });
    });
  }

  private search<Result>(script: string, { selector, name }: Target): Promise<Result> {
    return this.driver.executeScript(script, selector, name?.source ?? '');
  }

  private async until<Found>(target: Target, look: () => Promise<Found>): Promise<Found> {
    let found: Found;
    const message = `Waiting for ${target.selector} ${target.name ?? ''}`;
    await expect
      .poll(async () => (found = await look()) ?? null, { ...QUICKLY, message })
      .not.toBeNull();
    return found;
  }
}
