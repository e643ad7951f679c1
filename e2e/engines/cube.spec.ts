import { SOLVED_FACELETS, YELLOW_ON_TOP, applyMoves, paintFacelets } from '@cube-timer/core/cube';
import { basicsLessons } from '@cube-timer/core/lessons';
import { faceAskedFor, installCamera, showPicture } from '../support/fake-camera';
import { openSeeded } from '../support/seed';
import { button, role, testId } from './support/tab';
import { expect, test } from './support/test';

/** How many of a picture's pixels have a sticker's strong colour. */
async function colouredPixels(base64) {
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const picture = await createImageBitmap(new Blob([bytes]));
  const context = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
  context.drawImage(picture, 0, 0);
  const { data } = context.getImageData(0, 0, picture.width, picture.height);
  let count = 0;
  for (let at = 0; at < data.length; at += 4) {
    const colour = data.subarray(at, at + 3);
    if (Math.max(...colour) - Math.min(...colour) > 80) count++;
  }
  return count;
}

test('a lesson draws its cube in 3D, and turns it', async ({ tab }) => {
  const hasMoves = ({ kind }) => kind === 'watch';
  const { id, pages } = basicsLessons.find((lesson) => lesson.pages.some(hasMoves));
  await openSeeded(tab, `/lesson/${id}`, {
    profile: { level: 'never' },
    device: { 'lesson-places': { [id]: pages.findIndex(hasMoves) } },
  });
  // Without WebGL the app draws a flat net, and three.js makes no canvas.
  await tab.see({ selector: '[data-testid="cube-3d"] canvas[data-engine]' });
  const coloured = async () => tab.evaluate(colouredPixels, await tab.driver.takeScreenshot());
  await expect.poll(coloured).toBeGreaterThan(5000);
  const before = await coloured();
  const described = await tab.see(testId('cube-3d'));
  await tab.press(button(/^Step forward$/));
  await expect.poll(() => tab.see(testId('cube-3d'))).not.toBe(described);
  await expect.poll(coloured).not.toBe(before);
});

// WebKitGTK shows only the first frame of a stream that comes from a canvas.
const STREAM_EACH_PICTURE = `{
  const { context } = fakeCamera;
  context.putImageData = (...picture) => {
    CanvasRenderingContext2D.prototype.putImageData.apply(context, picture);
    const video = document.querySelector('video');
    if (video?.srcObject) video.srcObject = context.canvas.captureStream();
  };
}`;

test('six photos of a cube with two layers solved give step 5', async ({ tab, engine }) => {
  const solved = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
  const stickers = applyMoves(solved, "F R U R' U' F' U R U R' U R U2 R'");
  await installCamera(tab);
  if (engine === 'webkit') await tab.addInitScript(STREAM_EACH_PICTURE);
  await openSeeded(tab, '/scan');
  for (let face = 1; face <= 6; face++) {
    await tab.see({ selector: 'body', name: new RegExp(`Face ${face} of 6`) });
    await showPicture(tab, await faceAskedFor(tab, stickers));
    await tab.press(button(/Take photo/));
  }
  await tab.press(button(/Looks right/));
  await tab.see(role('heading', /step 5/));
});
