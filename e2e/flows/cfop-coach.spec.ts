import { SOLVED_FACELETS, applyMoves, namedByCentres } from '@cube-timer/core/cube';
import { sampleHistory } from '@cube-timer/core/testing';
import { expectAccessible } from '../support/access';
import { VOICE_READY, installFakeSpeech, say } from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { expect, test } from '../support/test';
import { storedText } from '../support/timer';

const SCRAMBLE = "D2 L2 U B2 D F2 U' R2 U' R2 F D B L' U2 R2 B2 L D R U'";
const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name });

test('a saved solve opens at the stage that cost most, and its moves solve the scramble', async ({
  page,
}) => {
  const solves = sampleHistory(12);
  const splitsMs = [2000, 9000, 30_000, 3000];
  const slowOll = { ...solves[11], mode: 'voice', scramble: SCRAMBLE, splitsMs, timeMs: 44_000 };
  await openSeeded(page, `/solve/${slowOll.id}`, { solves: [...solves.slice(0, 11), slowOll] });
  await button(page, 'See a good solve').click();
  await expect(page.getByRole('radio', { name: 'OLL' })).toBeChecked();
  await expectAccessible(page);

  await button(page, 'See the whole solve').click();
  await expect(heading(page, /^Solved in \d+ turns/)).toBeVisible();
  const hold = await page.getByText(/^Then turn the cube/).textContent();
  const spin = { green: '', orange: 'y', blue: 'y2', red: "y'" }[/(\w+) in front/.exec(hold)[1]];
  const moves = await page.getByTestId('step-moves').allTextContents();
  const result = applyMoves(SOLVED_FACELETS, `${SCRAMBLE} z2 ${spin} ${moves.join(' ')}`);
  expect(namedByCentres(result)).toBe(SOLVED_FACELETS);
});

test('a small phone shows the moves and the cube, and a reload keeps the very move', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSeeded(page, `/cfop-coach?scramble=${SCRAMBLE}`);
  await button(page, 'I made the moves').click();
  await button(page, 'My cube matches').click();
  await expect(page.getByText(/^F2L \d+ \(.+\): /)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('cube-3d')).toBeInViewport({ ratio: 1 });

  await button(page, /^Move 3:/).click();
  await expect.poll(() => storedText(page)).toContain('"move":2');
  await page.reload();
  await expect(heading(page, 'F2L: pair 1 of 4')).toBeVisible();
  await expect(button(page, /^Move 3:.*current/)).toBeVisible();
  await expect(page.getByText('To follow on your cube')).toBeVisible();
});

test('hands-free goes from the question to the hint and the moves', async ({ page }) => {
  await installFakeSpeech(page);
  await openSeeded(page, `/cfop-coach?stage=f2l&scramble=${SCRAMBLE}`, {
    device: { ...VOICE_READY, 'cfop-try-first': true },
  });
  await expect(heading(page, 'Find the next pair')).toBeVisible();
  await page.getByLabel('Hands-free').click();
  await say(page, 'check');
  await expect(heading(page, /^Try the \w+ and \w+ pair/)).toBeVisible();
  await expect(page.getByTestId('move')).toHaveCount(0);
  await say(page, 'check');
  await expect(page.getByTestId('move').first()).toBeVisible();
  await say(page, 'cancel');
  await expect(heading(page, /^Try the/)).toBeVisible();
});

test('Cancel at the start of a step goes back to the end of the last one', async ({ page }) => {
  await installFakeSpeech(page);
  await openSeeded(page, `/cfop-coach?scramble=${SCRAMBLE}`, { device: VOICE_READY });
  await page.getByLabel('Hands-free').click();
  await button(page, 'I made the moves').click();
  await button(page, 'My cube matches').click();
  await expect(heading(page, 'F2L: pair 1 of 4')).toBeVisible();
  await say(page, 'cancel');
  await expect(page.getByRole('radio', { name: 'Cross' })).toBeChecked();
  await expect(button(page, 'My cube matches')).toBeVisible();
});
