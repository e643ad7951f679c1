import { expect, type Locator, type Page } from '@playwright/test';
import { devtoolsOf } from './browser';

export interface Point {
  x: number;
  y: number;
}

export interface Fingers {
  /** `atMs` is the touch's own time, in Unix milliseconds. It is now unless given. */
  down(points: Point[], atMs?: number): Promise<void>;
  up(atMs?: number): Promise<void>;
}

/** Real touches, several at once, through the browser's own input pipeline. */
export async function fingersOn(page: Page): Promise<Fingers> {
  const devtools = await devtoolsOf(page);
  const send = async (type: 'touchStart' | 'touchEnd', points: Point[], atMs = Date.now()) => {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: atMs / 1000 });
  };
  return {
    down: (points, atMs) => untilTouchable(page).then(() => send('touchStart', points, atMs)),
    up: (atMs) => send('touchEnd', [], atMs),
  };
}

export function chooseMode(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** A touch within half a second of a clock's start or stop does nothing. */
export function outlastStrayTouches(page: Page): Promise<void> {
  return page.waitForTimeout(520);
}

/** Raw touches, unlike Playwright's clicks, don't wait for the app to accept them again. */
export function untilTouchable(page: Page): Promise<void> {
  return expect(page.getByTestId('press-shield')).toHaveCount(0);
}

/** One saved solve in Tap or Beginner mode, as short as the Timer allows. */
export async function tapSolve(page: Page): Promise<void> {
  await page.getByTestId('clock').tap();
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await outlastStrayTouches(page);
  await page.getByTestId('clock').tap();
  await expect(page.getByText('Tap to stop')).toBeHidden();
  await expect(page.getByTestId('result-time')).toBeVisible();
}

/** Everything that is on disk, whatever the screen says. */
export function storedText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const opening = indexedDB.open('voice-cube-timer');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const reading = opening.result.transaction('texts').objectStore('texts').getAll();
    await new Promise((resolve) => (reading.onsuccess = resolve));
    opening.result.close();
    return reading.result.join();
  });
}

/** Two real touches on one spot, the second stamped `gapMs` after the first however slow the test is. */
export async function doubleTap(control: Locator, gapMs = 200): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true });
  const box = await control.boundingBox();
  if (!box) throw new Error('The control is not on screen.');
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
  const devtools = await devtoolsOf(page);
  const firstMs = Date.now();
  for (const atMs of [firstMs, firstMs + gapMs]) {
    await page.waitForTimeout(Math.max(0, atMs - Date.now()));
    const touch = { touchPoints, timestamp: atMs / 1000 };
    await devtools.send('Input.dispatchTouchEvent', { ...touch, type: 'touchStart' });
    await devtools.send('Input.dispatchTouchEvent', {
      ...touch,
      type: 'touchEnd',
      touchPoints: [],
    });
  }
  await untilTouchable(page);
}
