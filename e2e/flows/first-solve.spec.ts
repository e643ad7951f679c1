import {
  COLOUR_NAMES,
  ORIENTATIONS,
  SOLVED_FACELETS,
  WHITE_ON_TOP,
  applyMoves,
  centreIndex,
  namedByCentres,
  paintFacelets,
} from '@cube-timer/core/cube';
import { expectAccessible } from '../support/access';
import { installCamera, scanCube } from '../support/fake-camera';
import { VOICE_READY, installFakeSpeech, say } from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { expect, onboard, openTab, test } from '../support/test';
import { doubleTap, storedText } from '../support/timer';

const SCRAMBLE = "D2 L2 U B2 D F2 U' R2 U' R2 F D B L' U2 R2 B2 L D R U'";
const cubeAfter = (moves) => applyMoves(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), moves);
/** Two yellow corners twisted, and all else solved. */
const TWISTED = "(R U R' U')2 D (R U R' U')4 D'";

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const progress = (page) => page.getByRole('progressbar', { name: 'Your solve' });

/** Does to the cube just what the page says: takes the hold in its words, then makes its moves. */
async function followPage(page, cube) {
  const words = await page.getByTestId('coach-hold').innerText();
  const [, top, front] = /Hold (\w+) on top and (\w+) in front/.exec(words);
  const held = ORIENTATIONS.map((rotation) => applyMoves(cube, rotation)).find(
    (tried) =>
      COLOUR_NAMES[tried[centreIndex('U')]] === top &&
      COLOUR_NAMES[tried[centreIndex('F')]] === front,
  );
  const moves = await page.getByTestId('move').allInnerTexts();
  return applyMoves(held, moves.join(' '));
}

async function onward(page) {
  await button(page, 'I made the moves').click();
  await button(page, 'My cube matches').click();
}

/** Passes a step's celebration and any primer. */
async function reachPage(page, index) {
  const between = button(page, /^(Next|Skip|I’m ready|Next: .+)$/);
  const there = progress(page).and(page.locator(`[aria-valuenow="${index}"]`));
  for (;;) {
    await between.or(there).waitFor();
    if (await there.isVisible()) return;
    await between.click();
  }
}

async function followToTheEnd(page, start) {
  await reachPage(page, 0);
  const pages = Number(await progress(page).getAttribute('aria-valuemax'));
  let cube = start;
  for (let done = 0; done < pages; done++) {
    await reachPage(page, done);
    cube = await followPage(page, cube);
    await onward(page);
  }
  await expect(heading(page, 'You solved it!')).toBeVisible();
  return cube;
}

test('a first-timer gets from a fresh install, by a scan and the coach, to a solved cube', async ({
  page,
}) => {
  test.slow();
  const cube = cubeAfter(SCRAMBLE);
  await installCamera(page);
  await onboard(page, 'Never solved');
  await button(page, /Scan your cube/).click();
  await scanCube(page, cube);
  await button(page, 'Show me, on my cube').click();

  expect(namedByCentres(await followToTheEnd(page, cube))).toBe(SOLVED_FACELETS);

  await button(page, 'Time a solve').click();
  await expect(page.getByRole('radio', { name: 'Beginner' })).toBeChecked();
  await openTab(page, 'Learn');
  await expect(button(page, /First solve in/)).toContainText('Done');
  await expect(button(page, 'Continue: Daisy, by yourself')).toBeVisible();
});

test('after a slip, “Mine looks different” goes on from the cube as it now is', async ({
  page,
}) => {
  test.slow();
  await installCamera(page);
  await openSeeded(page, `/coach?stickers=${cubeAfter(TWISTED)}`);
  await expect(page.getByText('Your cube will look wrecked')).toBeVisible();
  const turnedOver = await followPage(page, cubeAfter(TWISTED));
  await onward(page);

  const lostCount = applyMoves(turnedOver, "R U R' U' R U");
  await button(page, 'Mine looks different').click();
  await expect(button(page, 'One Righty too many')).toBeVisible();
  await button(page, /Scan my cube/).click();
  await scanCube(page, lostCount);
  await button(page, 'Show me, on my cube').click();

  await expect(heading(page, 'Keep going')).toBeVisible();
  expect(namedByCentres(await followToTheEnd(page, lostCount))).toBe(SOLVED_FACELETS);
});

test('a scan that finds the cube solved closes the coached solve', async ({ page }) => {
  await installCamera(page);
  await openSeeded(page, `/coach?stickers=${cubeAfter(SCRAMBLE)}`);
  await button(page, 'Mine looks different').click();
  await button(page, /Scan my cube/).click();
  await scanCube(page, cubeAfter(''));
  await button(page, 'Time a solve').click();
  await openTab(page, 'Learn');
  await expect(button(page, 'Practise with the coach')).toBeVisible();
});

test('a small phone shows the move, its controls and then the finished cube', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openSeeded(page, `/coach?stickers=${cubeAfter(SCRAMBLE)}`);
  const cube = page.getByTestId('cube-3d');
  const controls = [
    page.getByTestId('move-words'),
    button(page, /^Play/),
    page.getByRole('switch', { name: 'Hands-free' }),
  ];
  for (const part of [cube, ...controls]) await expect(part).toBeInViewport({ ratio: 1 });

  await doubleTap(button(page, 'I made the moves'));
  await expect(heading(page, 'Does yours look like this?')).toBeVisible();
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '0');
  await expect(cube).toBeInViewport({ ratio: 1 });

  await page.addStyleTag({ content: '[dir="auto"] { font-size: 24px; line-height: 32px }' });
  for (const part of controls) await expect(part).toBeInViewport({ ratio: 1 });
});

test('the second solve asks for the piece, which is tapped on the cube', async ({ page }) => {
  const record = {
    id: 'step-7',
    lessonId: 'step-7',
    completed: true,
    updatedAt: 1,
    deleted: false,
  };
  // The white and green edge is at the front right, with white facing the learner.
  await openSeeded(page, `/coach?stickers=${cubeAfter("z2 F2 R2 B2 L2 U' R'")}`, {
    rows: [{ type: 'lessonProgress', record, unsent: true }],
  });
  await expect(heading(page, 'Find the white and green edge')).toBeVisible();
  const cube = page.getByTestId('cube-3d');
  await cube.locator('canvas').waitFor();
  const { x, y, width, height } = await cube.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height * 0.66);
  await button(page, 'Turn its side up once').click();
  await onward(page);
  await expect(heading(page, 'You made the daisy!')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('answered-1');
});

test('practice takes a typed scramble, and a reload keeps the very move', async ({ page }) => {
  await openSeeded(page, '/coach');
  await page.getByRole('textbox', { name: 'Scramble' }).fill('R Q');
  await button(page, /^Practise$/).click();
  await expect(page.getByRole('alert')).toContainText('“Q” is not a move');
  await page.getByRole('textbox', { name: 'Scramble' }).fill(TWISTED);
  await button(page, /^Practise$/).click();
  await expect(page.getByTestId('move')).toHaveCount(26);
  await button(page, 'I made the moves').click();
  await expect(heading(page, 'Before the last step')).toBeVisible();
  await onward(page);
  await button(page, /^Move 7:/).click();

  await expect.poll(() => storedText(page)).toContain('"move":6');
  await page.reload();
  await expect(button(page, "Move 7: R', current")).toBeVisible();
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '1');
});

test('hands-free, Check carries on into the next instruction and Cancel comes back', async ({
  page,
}) => {
  await installFakeSpeech(page);
  await openSeeded(page, `/coach?stickers=${cubeAfter(TWISTED)}`, { device: VOICE_READY });
  await page.getByLabel('Hands-free').click();
  await say(page, 'check');
  await expect(button(page, 'My cube matches')).toBeVisible();
  await say(page, 'check');
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '1');
  await say(page, 'cancel');
  await expect(heading(page, 'Does yours look like this?')).toBeVisible();
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '0');
  await say(page, 'cancel');
  await expect(heading(page, 'Before the last step')).toBeVisible();
});

test('a step plays the chosen case, and its check leads to the next step', async ({ page }) => {
  await openSeeded(page, '/step/3');
  await button(page, 'Show me the moves').click();
  await button(page, /White faces right/).click();
  await expect(page.getByTestId('move')).toHaveText(['R', 'U', "R'", "U'"]);
  await button(page, 'Play').click();
  await expect(page.getByTestId('move-words')).toContainText('The corner is home');
  await page.goBack();
  await doubleTap(button(page, 'I think it’s done'));
  await expect(heading(page, 'Is it done?')).toBeVisible();
  await button(page, 'My cube matches').click();
  await expect(heading(page, 'A whole layer is solved!')).toBeVisible();
  await button(page, 'Next: Middle edges').click();
  await expect(heading(page, 'Step 4 of 7: Middle edges')).toBeVisible();
});

test('a lone move says how many follow it, and a sequence is counted by itself', async ({
  page,
}) => {
  await openSeeded(page, '/step/4/middle-goes-right');
  await expect(page.getByText('Away from the gap · 9 more after this')).toBeVisible();
  await button(page, 'Step forward').click();
  await expect(page.getByText('Righty · Move 1 of 4')).toBeVisible();
});

test('the steps and the coach have no serious accessibility fault', async ({ page }) => {
  test.slow();
  await openSeeded(page, '/coach');
  const paths = ['/coach', '/step/7', '/step/5?part=cases', '/step/4/middle-flipped', '/solved'];
  for (const path of [...paths, `/coach?stickers=${cubeAfter(SCRAMBLE)}`]) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expectAccessible(page);
  }
});
