import { PRIMERS } from '@cube-timer/core/coach/beginner/primers.ts';
import { basicsLessons, startingStickers } from '@cube-timer/core/lessons';
import { expectAccessible } from '../support/access';
import { SAFE_AREAS, devtoolsOf } from '../support/browser';
import { VOICE_READY, installFakeSpeech, say } from '../support/fake-speech';
import { framesDrawn, liveContexts, watchGraphics } from '../support/graphics';
import { openSeeded } from '../support/seed';
import { slowDisk } from '../support/slow-disk';
import { expect, onboard, test } from '../support/test';
import { storedText } from '../support/timer';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const cube = (page) => page.getByTestId('cube-3d').filter({ visible: true });
const currentMove = (page) => page.getByTestId('current-move');

function openPage(page, title, device = {}) {
  const lesson = basicsLessons.find(({ pages }) => pages.some((each) => each.title === title));
  const places = { [lesson.id]: lesson.pages.findIndex((each) => each.title === title) };
  return openSeeded(page, `/lesson/${lesson.id}`, {
    profile: { level: 'never' },
    device: { 'lesson-places': places, ...device },
  });
}

async function atRest(page) {
  await expect(async () => {
    const before = await framesDrawn(page);
    await page.waitForTimeout(700);
    expect(before).toBeGreaterThan(0);
    expect(await framesDrawn(page)).toBe(before);
  }).toPass();
}

async function swipe(page, x, y, dx, dy) {
  const session = await devtoolsOf(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x, y }]);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', [{ x: x + (dx * step) / 10, y: y + (dy * step) / 10 }]);
  }
  await touch('touchEnd', []);
}

test('a first-timer does a lesson, and Continue moves on, also after a restart', async ({
  page,
}) => {
  await onboard(page, 'Never solved');
  await button(page, /Meet the pieces/).click();
  const [{ id, pages }] = basicsLessons;
  for (const [index, step] of pages.entries()) {
    await expect(page.getByRole('heading', { name: step.title })).toBeVisible();
    if (step.kind === 'find') await button(page, 'Show me').click();
    if (step.kind === 'check') await page.getByRole('radio', { name: step.answer }).click();
    if (step.kind === 'try') {
      await expect.poll(() => storedText(page)).toContain(`"${id}":${index}`);
      await page.reload();
      for (const label of ['Right', 'Top', 'Right']) await button(page, label).click();
      await expect(page.getByText(step.praise)).toBeVisible();
    }
    await button(page, /^(Next|Finish)$/).click();
  }
  await button(page, 'Stop for now').click();
  await page.reload();
  await expect(button(page, 'Continue: Faces and layers')).toBeVisible();
  await expect(page.getByRole('button', { name: /Cube Basics/ })).toContainText('1 of 7');
});

test('the viewer opens paused, steps, jumps and plays, all in view on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPage(page, 'Undo it backwards');
  for (const part of [cube(page), currentMove(page), button(page, 'Play')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('move-words')).toHaveText('Turn the right side up, away from you');
  await button(page, 'Step forward').click();
  await expect(cube(page)).toHaveAccessibleName(/Front: green, green, white,/);
  await button(page, 'Step back').click();
  await expect(cube(page)).toHaveAccessibleName(/Front: all green/);
  await button(page, "Move 3: U'").click();
  await expect(currentMove(page)).toHaveText("U'");

  const slider = page.getByRole('slider', { name: 'Speed' });
  await slider.click({ position: { x: 2, y: 22 } });
  await expect(page.getByText('0.25×')).toBeVisible();
  for (let press = 0; press < 9; press++) await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '2');
  await button(page, 'Play').click();
  await expect(button(page, 'Play again')).toBeVisible();
  await expect(cube(page)).toHaveAccessibleName(/Top: all yellow.*Front: all green/);
});

test('a small phone keeps Play in reach of the longest words, and shows the cube as it turns', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPage(page, 'B is the back layer');
  for (const part of [cube(page), currentMove(page), button(page, 'Play')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await page.addStyleTag({ content: '[tabindex="0"] > * > * [dir="auto"] { line-height: 64px }' });
  await expect(cube(page)).not.toBeInViewport();
  await expect(button(page, 'Play')).toBeInViewport({ ratio: 1 });
  await button(page, 'Play').click();
  await expect(cube(page)).toBeInViewport({ ratio: 0.95 });
});

test('wrong turns on a small phone leave the buttons under the thumb, and Undo in sight', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPage(page, 'Make a Righty');
  const place = await button(page, 'U').boundingBox();
  for (let press = 0; press < 25; press++) await button(page, 'U').dispatchEvent('click');
  await expect(page.getByText('Not that way. Tap Undo and try again.')).toBeVisible();
  expect(await button(page, 'U').boundingBox()).toEqual(place);
  await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
  await expect(cube(page)).toBeInViewport({ ratio: 0.95 });
});

test('each key press on the speed counts, however slowly it is stored', async ({ page }) => {
  await slowDisk(page.context(), 300);
  await openPage(page, 'Undo it backwards');
  const slider = page.getByRole('slider', { name: 'Speed' });
  for (const key of ['Right', 'Right', 'Right', 'Right', 'Left']) await slider.press(`Arrow${key}`);
  await expect.poll(() => storedText(page)).toContain('"value":1.75');
  await expect(slider).toHaveAttribute('aria-valuenow', '1.75');
});

test('a finger on the cube turns it, one beside it scrolls, and at rest nothing is drawn', async ({
  page,
}) => {
  await watchGraphics(page);
  await page.setViewportSize({ width: 360, height: 560 });
  await openPage(page, 'Undo it backwards');
  await atRest(page);
  const box = await cube(page).boundingBox();
  const picture = () => page.screenshot({ clip: { ...box, x: 100, width: 160 } });
  const opening = await picture();
  const middle = box.y + box.height / 2;

  await swipe(page, 180, middle, 20, -70);
  await atRest(page);
  expect(await cube(page).boundingBox()).toEqual(box);
  expect((await picture()).equals(opening)).toBe(false);
  await button(page, 'Reset').click();
  await expect.poll(async () => (await picture()).equals(opening)).toBe(true);

  await swipe(page, 40, middle, 0, -90);
  await expect.poll(async () => (await cube(page).boundingBox()).y).toBeLessThan(box.y);
  await expect(button(page, 'Other side')).toBeVisible();
});

test('a tap on the cube picks the piece under the finger', async ({ page }) => {
  await openPage(page, 'Find an edge');
  await cube(page).locator('canvas').waitFor();
  const { x, y, width, height } = await cube(page).boundingBox();
  const tapAt = (right, down) =>
    page.touchscreen.tap(x + width / 2 + right * height, y + height / 2 + down * height);
  await tapAt(-0.16, 0.12);
  await expect(page.getByText('That is the green centre. Try another.')).toBeVisible();
  await tapAt(-0.16, -0.05);
  await expect(page.getByText('Yes. Two colours make an edge.')).toBeVisible();
});

test('only the cube on screen holds a GL context', async ({ page }) => {
  await watchGraphics(page);
  await openPage(page, 'Meet Righty', { 'primers-shown': PRIMERS.map(({ id }) => id) });
  for (let turned = 0; turned < 3; turned++) {
    await atRest(page);
    await expect.poll(() => liveContexts(page)).toBe(1);
    await button(page, /^(Next|Skip)$/).click();
  }
  await button(page, 'Back').click();
  await expect.poll(() => liveContexts(page)).toBe(0);

  const stickers = startingStickers({ setup: 'R U F' });
  await page.goto(`/coach?stickers=${stickers}`);
  await expect.poll(() => liveContexts(page)).toBe(1);
  await page.getByRole('button', { name: /Read about step/ }).click();
  await page.getByRole('radio', { name: 'Mine looks like this' }).click();
  await expect.poll(() => liveContexts(page)).toBe(0);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(() => liveContexts(page)).toBe(1);
});

test('the cube is drawn by an engine that, like Hermes, has no FinalizationRegistry', async ({
  page,
}) => {
  await page.addInitScript('delete window.FinalizationRegistry');
  await watchGraphics(page);
  await openPage(page, 'This is your cube');
  await expect.poll(() => framesDrawn(page)).toBeGreaterThan(0);
});

test('without GL the moves still play, on a flat picture', async ({ page }) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await openPage(page, 'R is the right side');
  await expect(cube(page).getByRole('img', { includeHidden: true })).toBeVisible();
  await expect(button(page, 'Other side')).toBeHidden();
  await button(page, 'Play').click();
  await expect(cube(page)).toHaveAccessibleName(/Front: grey, grey, white,/);
});

test('hands-free, Check and Cancel step, Go plays, and Check turns the page', async ({ page }) => {
  await installFakeSpeech(page);
  await openPage(page, 'A sequence is moves in a row', VOICE_READY);
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await say(page, 'check');
  await expect(currentMove(page)).toHaveText('U');
  await say(page, 'cancel');
  await expect(cube(page)).toHaveAccessibleName(/Front: all green/);
  await say(page, 'go');
  await expect(button(page, 'Play again')).toBeVisible();
  await say(page, 'check');
  await expect(page.getByRole('heading', { name: 'Go at your own speed' })).toBeVisible();
  await expect(page.getByText('Listening')).toBeVisible();
});

test('hands-free stays on through an exercise, where Check turns the page', async ({ page }) => {
  await installFakeSpeech(page);
  await openPage(page, 'Meet Righty', VOICE_READY);
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await expect(page.getByText('Listening')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Make a Righty' })).toBeVisible();
  await say(page, 'check');
  await expect(page.getByRole('heading', { name: 'What Righty does' })).toBeVisible();
  await say(page, 'check');
  await expect(currentMove(page)).toHaveText('U');
});

test('a phone on its side shows the cube, the move and Play together', async ({ page }) => {
  // On its side a phone has no bars above and below, where this page has an upright phone's.
  await page.setViewportSize({ width: 640, height: 360 + SAFE_AREAS.top + SAFE_AREAS.bottom });
  await openPage(page, 'Meet Righty');
  for (const part of [cube(page), page.getByTestId('move-words'), button(page, 'Play')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('Learn and each kind of lesson page have no serious accessibility fault', async ({ page }) => {
  await openPage(page, 'Meet Righty');
  await expect(currentMove(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(button(page, 'Hint')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/learn');
  await expect(page.getByTestId('next-up')).toBeVisible();
  await expectAccessible(page);
});
