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

const SCRAMBLE = "D2 L2 U B2 D F2 U' R2 U' R2 F D B L' U2 R2 B2 L D R U'";
const cubeAfter = (moves) => applyMoves(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), moves);
/** Two yellow corners twisted, and all else solved. */
const TWISTED = "(R U R' U')2 D (R U R' U')4 D'";

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const onward = (page) => button(page, /^(I made the moves|My cube matches)$/);
const progress = (page) => page.getByRole('progressbar', { name: 'Your solve' });

/** All that has reached the disk. The place is written in the background. */
function storedText(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('voice-cube-timer'));
    const texts = await result(database.transaction('texts').objectStore('texts').getAll());
    database.close();
    return texts.join();
  });
}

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

async function followToTheEnd(page, start) {
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '0');
  const pages = Number(await progress(page).getAttribute('aria-valuemax'));
  let cube = start;
  for (let done = 0; done < pages; done++) {
    await expect(progress(page)).toHaveAttribute('aria-valuenow', String(done));
    cube = await followPage(page, cube);
    await onward(page).click();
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
  await expect(button(page, /First solve/).first()).toContainText('Done');
});

test('after a slip, “Mine looks different” goes on from the cube as it now is', async ({
  page,
}) => {
  test.slow();
  await installCamera(page);
  await openSeeded(page, `/coach?stickers=${cubeAfter(TWISTED)}`);
  await expect(page.getByText('Your cube will look wrecked')).toBeVisible();
  const turnedOver = await followPage(page, cubeAfter(TWISTED));
  await onward(page).click();

  const lostCount = applyMoves(turnedOver, "R U R' U' R U");
  await button(page, 'Mine looks different').click();
  await scanCube(page, lostCount);
  await button(page, 'Show me, on my cube').click();

  await expect(heading(page, 'Keep going')).toBeVisible();
  expect(namedByCentres(await followToTheEnd(page, lostCount))).toBe(SOLVED_FACELETS);
});

test('practice takes a typed scramble, and a reload keeps the very move', async ({ page }) => {
  await openSeeded(page, '/coach');
  await page.getByRole('textbox', { name: 'Scramble' }).fill('R Q');
  await button(page, /^Practise$/).click();
  await expect(page.getByRole('alert')).toContainText('“Q” is not a move');
  await page.getByRole('textbox', { name: 'Scramble' }).fill(TWISTED);
  await button(page, /^Practise$/).click();
  await expect(page.getByTestId('move')).toHaveCount(26);
  await onward(page).click();
  await expect(heading(page, 'Before the last step')).toBeVisible();
  await onward(page).click();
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
  await button(page, 'I think it’s done').click();
  await button(page, 'My cube matches').click();
  await expect(heading(page, 'Step 4 of 7: Middle edges')).toBeVisible();
});

test('a lone move says how many follow it, and a sequence is counted by itself', async ({
  page,
}) => {
  await openSeeded(page, '/step/4/middle-goes-right');
  await expect(page.getByText('Top away · 9 more after this')).toBeVisible();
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
