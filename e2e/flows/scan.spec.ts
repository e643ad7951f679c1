import {
  COLOUR_NAMES,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  paintFacelets,
} from '@cube-timer/core/cube';
import { SCAN_VIEWS, inViewOrder } from '@cube-timer/core/scan';
import { expectAccessible } from '../support/access';
import {
  faceAskedFor,
  installCamera,
  isCameraOn,
  photograph,
  photographCube,
  scanCube,
} from '../support/fake-camera';
import { openSeeded } from '../support/seed';
import { asksBeforeClosing, expect, test } from '../support/test';
import { doubleTap } from '../support/timer';

const SOLVED = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
const TWO_LAYERS = applyMoves(SOLVED, "F R U R' U' F' U R U R' U R U2 R'");
const SCRAMBLED = applyMoves(SOLVED, "D2 F' L U2 B R' D F2 U' L2 B' R U F D' L' B2");

const press = (page, name) => page.getByRole('button', { name }).click();

async function openScan(page, access?) {
  await installCamera(page, access);
  await openSeeded(page, '/scan');
}

test('acceptance 9: a scan of a cube with two layers solved gives step 5 and an instruction', async ({
  page,
}) => {
  await openScan(page, 'prompt');
  await press(page, 'Allow camera');
  await expect(page.getByTestId('scan-hold')).toHaveText(/^White centre facing the camera/);
  await expectAccessible(page);
  await scanCube(page, TWO_LAYERS);
  await expect(page.getByRole('heading', { name: 'You are on step 5' })).toBeVisible();
  await expect(page.getByTestId('next-instruction')).toContainText('Righty');
  expect(await isCameraOn(page)).toBe(false);
  await press(page, 'Show me, on my cube');
  await expect(page.getByTestId('coach-hold')).toContainText('yellow on top');
});

test('a tenth red sticker is counted and highlighted, and a retake clears it', async ({ page }) => {
  await openScan(page);
  await photographCube(page, TWO_LAYERS.replace('W', 'R'));
  await expect(page.getByRole('alert')).toContainText(
    'Found 10 red stickers; fix highlighted squares',
  );
  await expect(page.getByRole('radio', { name: /: red, highlighted/ })).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Retake this face');
  await expect(page.getByRole('heading', { name: 'Retake a face' })).toBeVisible();
  await photograph(page, await faceAskedFor(page, TWO_LAYERS), { stickerless: true, glare: 2 });
  await press(page, 'Looks right');
  await expect(page.getByRole('heading', { name: 'You are on step 5' })).toBeVisible();
});

test('a face shown twice is noticed at once, and one held upside down is put right', async ({
  page,
}) => {
  await openScan(page);
  const white = await faceAskedFor(page, SCRAMBLED);
  await photograph(page, white);
  await expect(page.getByText('Face 2 of 6')).toBeVisible();
  await photograph(page, white);
  await expect(page.getByText('That looks like the white face again')).toBeVisible();
  await photograph(page, [...(await faceAskedFor(page, SCRAMBLED))].reverse().join(''));
  for (const face of [3, 4, 5, 6]) {
    await expect(page.getByText(`Face ${face} of 6`)).toBeVisible();
    await photograph(page, await faceAskedFor(page, SCRAMBLED));
  }
  await press(page, 'Looks right');
  await expect(page.getByRole('heading', { name: 'You are on step 1' })).toBeVisible();
});

test('a double tap on “The colours are right” does not skip the repair', async ({ page }) => {
  const flipped = Array.from(SOLVED);
  [flipped[7], flipped[19]] = [flipped[19], flipped[7]];
  await openScan(page);
  await scanCube(page, flipped.join(''));
  await doubleTap(page.getByRole('button', { name: 'The colours are right' }));
  await expect(page.getByText('Find the yellow and green edge.')).toBeVisible();
  await press(page, 'I have fixed it');
  await expect(page.getByRole('heading', { name: 'Your cube is solved' })).toBeVisible();
});

test('with the camera denied there is a way to settings, and a cube takes 48 taps', async ({
  page,
}) => {
  await openScan(page, 'denied');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await press(page, 'Open settings');
  await expect(page.getByText('allow the camera, then try again')).toBeVisible();
  await press(page, 'Enter by hand');
  for (let left = 48; left > 0; left -= 8) {
    await expect(page.getByText(`${left} to go`)).toBeVisible();
    await expect.poll(() => asksBeforeClosing(page)).toBe(left < 48);
    for (const colour of [...(await faceAskedFor(page, TWO_LAYERS))].toSpliced(4, 1)) {
      await press(page, COLOUR_NAMES[colour]);
    }
  }
  await press(page, 'Looks right');
  await expect(page.getByRole('heading', { name: 'You are on step 5' })).toBeVisible();
});

test('a typed cube with white opposite blue is coached in its own colours', async ({ page }) => {
  const cube = TWO_LAYERS.replace(/[YB]/g, (colour) => (colour === 'Y' ? 'B' : 'Y'));
  await openScan(page, 'absent');
  await press(page, 'Enter by hand');
  for (const [view, face] of inViewOrder(cube).entries()) {
    if (face[4] !== SCAN_VIEWS[view].centres.F) {
      await page.getByRole('radio', { name: /^Centre:/ }).click();
      await press(page, COLOUR_NAMES[face[4]]);
      await page.getByRole('radio', { name: /^Top left:/ }).click();
    }
    for (const colour of [...face].toSpliced(4, 1)) await press(page, COLOUR_NAMES[colour]);
  }
  await press(page, 'Looks right');
  await expect(page.getByRole('heading', { name: 'You are on step 5' })).toBeVisible();
  await press(page, 'Show me, on my cube');
  await expect(page.getByTestId('coach-hold')).toContainText('blue on top');
});

test('with no camera it says so, and Back from an empty grid asks nothing', async ({ page }) => {
  await openScan(page, 'absent');
  await press(page, 'Enter by hand');
  await press(page, 'Back');
  await expect(page.getByText('No camera found')).toBeVisible();
  await expect(page.getByText('HTTPS')).toBeHidden();
});

test('on a plain HTTP page it says that the camera needs HTTPS', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await openScan(page, 'absent');
  await expect(page.getByText('The camera needs HTTPS')).toBeVisible();
});

test('photos are taken from a video that never says it has enough data, and Back keeps them', async ({
  page,
}) => {
  // WebKit's camera video plays without ever reaching HAVE_ENOUGH_DATA.
  await page.addInitScript(() =>
    Object.defineProperty(HTMLMediaElement.prototype, 'readyState', { get: () => 2 }),
  );
  await installCamera(page);
  await openSeeded(page, '/learn');
  await press(page, /Scan your cube/);
  await scanCube(page, TWO_LAYERS);
  await expect(page.getByRole('heading', { name: 'You are on step 5' })).toBeVisible();
  await page.goBack();
  await press(page, 'Scan again');
  await expect(page.getByText('Face 1 of 6')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Looks right');
  await expect(page.getByRole('heading', { name: 'You are on step 5' })).toBeVisible();
});

test('a cube with blue opposite white is scanned in holds that it has', async ({ page }) => {
  await openScan(page);
  await page.getByRole('switch', { name: 'Blue is opposite white on my cube' }).click();
  await expect(page.getByTestId('scan-hold')).toContainText('yellow centre on top');
  await photographCube(
    page,
    TWO_LAYERS.replace(/[YB]/g, (colour) => (colour === 'Y' ? 'B' : 'Y')),
  );
  await press(page, 'Looks right');
  await expect(page.getByText('Blue cross', { exact: true })).toBeVisible();
});
