import {
  COLOUR_NAMES,
  ORIENTATIONS,
  applyMoves,
  centreIndex,
  type Colour,
  type Face,
} from '@cube-timer/core/cube';
import { facePicture, typicalSamples, type Scene } from '@cube-timer/core/testing';
import { expect, type Page } from '@playwright/test';

const FRAME = { width: 320, height: 240 };

type Access = 'granted' | 'prompt' | 'denied' | 'absent';

declare global {
  var fakeCamera: { context: CanvasRenderingContext2D; access: Access; tracks: MediaStreamTrack[] };
}

/**
 * Gives the page a camera that shows whatever `showPicture` last drew. Call it before `goto`. The
 * stream is a real one, from a canvas, so the preview, the capture and the crop all run.
 */
export async function installCamera(page: Page, access: Access = 'granted'): Promise<void> {
  await page.addInitScript(
    ({ frame, access }) => {
      const canvas = Object.assign(document.createElement('canvas'), frame);
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      const camera: typeof fakeCamera = (window.fakeCamera = { context, access, tracks: [] });
      const { mediaDevices, permissions } = navigator;
      const realMedia = mediaDevices.getUserMedia.bind(mediaDevices);
      const realQuery = permissions.query.bind(permissions);
      permissions.query = async (asked) =>
        asked.name === 'camera'
          ? ({ state: camera.access === 'absent' ? 'prompt' : camera.access } as PermissionStatus)
          : realQuery(asked);
      mediaDevices.enumerateDevices = async () =>
        camera.access === 'absent'
          ? []
          : [{ kind: 'videoinput', deviceId: 'fake', label: '' } as MediaDeviceInfo];
      mediaDevices.getUserMedia = async (wanted) => {
        if (!wanted?.video) return realMedia(wanted);
        if (camera.access === 'denied') throw new DOMException('Denied', 'NotAllowedError');
        camera.access = 'granted';
        const stream = canvas.captureStream();
        const [track] = stream.getTracks();
        camera.tracks.push(track);
        // A canvas sends a frame only when it is drawn on.
        const frames = setInterval(() => {
          if (track.readyState === 'ended') clearInterval(frames);
          context.drawImage(canvas, 0, 0);
        }, 100);
        return stream;
      };
      context.fillRect(0, 0, frame.width, frame.height);
    },
    { frame: FRAME, access },
  );
}

export function isCameraOn(page: Page): Promise<boolean> {
  return page.evaluate(() => fakeCamera.tracks.some((track) => track.readyState === 'live'));
}

let picturesShown = 0;

/** Shows the camera nine colour letters, and resolves once the preview has them. */
export async function showPicture(page: Page, face: string, scene: Scene = {}): Promise<void> {
  const { size, pixels } = facePicture(typicalSamples(face), { ...scene, size: FRAME.height });
  // The margins, which the square preview crops away, take a grey that tells one picture from the last.
  const mark = 40 + (picturesShown++ % 8) * 25;
  await page.evaluate(
    ({ size, bytes, mark }) => {
      const { context } = fakeCamera;
      const { canvas } = context;
      const data = Uint8ClampedArray.from(atob(bytes), (byte) => byte.charCodeAt(0));
      context.fillStyle = `rgb(${mark} ${mark} ${mark})`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.putImageData(new ImageData(data, size), (canvas.width - size) / 2, 0);
    },
    { size, bytes: Buffer.from(pixels).toString('base64'), mark },
  );
  await page.waitForFunction((mark) => {
    const video = document.querySelector('video');
    if (!video?.videoWidth) return false;
    const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
    context.drawImage(video, 0, 0);
    return Math.abs(context.getImageData(0, 0, 1, 1).data[0] - mark) < 10;
  }, mark);
}

/** The face that the camera sees when the cube is held as the screen now asks. */
export async function faceAskedFor(page: Page, stickers: string): Promise<string> {
  const asked = (await page.getByTestId('scan-hold').innerText()).toLowerCase();
  const [front, top] = asked.match(new RegExp(Object.values(COLOUR_NAMES).join('|'), 'g')) ?? [];
  const shows = (cube: string, face: Face, name?: string): boolean =>
    COLOUR_NAMES[cube[centreIndex(face)] as Colour] === name;
  const held = ORIENTATIONS.map((hold) => applyMoves(stickers, hold)).find(
    (cube) => shows(cube, 'F', front) && shows(cube, 'U', top),
  );
  if (!held) throw new Error(`No cube can be held like this: ${asked}`);
  return held.slice(18, 27);
}

export async function photograph(page: Page, face: string, scene?: Scene): Promise<void> {
  await showPicture(page, face, scene);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Takes the six photos of a cube, given as 54 colour letters in any hold, a little off the guide. */
export async function photographCube(page: Page, stickers: string): Promise<void> {
  for (let face = 1; face <= 6; face++) {
    await expect(page.getByText(`Face ${face} of 6`)).toBeVisible();
    const scene = { right: 0.1 * (face - 3), down: -0.15, scale: 0.92, tilt: 0.03 * (face - 4) };
    await photograph(page, await faceAskedFor(page, stickers), { ...scene, logo: face === 1 });
  }
}

/** From the Scan screen to its result. */
export async function scanCube(page: Page, stickers: string): Promise<void> {
  await photographCube(page, stickers);
  await page.getByRole('button', { name: 'Looks right' }).click();
}
