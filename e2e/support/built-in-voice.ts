import type { Keyword } from '@cube-timer/core/interfaces';
import { expect, type Page } from '@playwright/test';
import { SAMPLE_RATE } from './sound';

/** Gives a fresh saying of the word each time. */
export type Speaker = (word: Keyword) => Float32Array;

const NAMES = { go: 'Go', check: 'Check', stop: 'Stop', done: 'Done', cancel: 'Cancel' };

declare global {
  interface Window {
    fedMicrophone: { play(samples: number[]): Promise<void>; unplug(): void };
  }
}

// Kept as text, so that no compiler's helpers get into what the page runs.
const FED_MICROPHONE = `{
  const capture = navigator.mediaDevices.getUserMedia;
  let context, room;
  navigator.mediaDevices.getUserMedia = async () => {
    context ??= new AudioContext({ latencyHint: 'playback' });
    room = context.createMediaStreamDestination();
    return room.stream;
  };
  window.fedMicrophone = {
    play(samples) {
      const buffer = context.createBuffer(1, samples.length, ${SAMPLE_RATE});
      buffer.getChannelData(0).set(samples);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(room);
      source.start();
      return new Promise((resolve) => (source.onended = () => resolve()));
    },
    unplug: () => (navigator.mediaDevices.getUserMedia = capture),
  };
}`;

export async function removeSpeechRecognition(page: Page): Promise<void> {
  await page.addInitScript(
    'delete window.SpeechRecognition; delete window.webkitSpeechRecognition',
  );
}

/** Gives the page a microphone that hears what `play` is given. Call it before going to the app. */
export async function installFedMicrophone(page: Page): Promise<void> {
  await page.addInitScript(FED_MICROPHONE);
}

/** Resolves when the sound has been played. */
export function play(page: Page, sound: Float32Array): Promise<void> {
  return page.evaluate((samples) => window.fedMicrophone.play(samples), [...sound]);
}

/** Once the app is cached, cuts the network and loads the page again. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.reload();
}

const button = (page: Page, name: string): ReturnType<Page['getByRole']> =>
  page.getByRole('button', { name, exact: true });

/** From the Timer's first Arm, says each word until it has its takes, then says the trial solve. */
export async function teachFromFirstArm(page: Page, speaker: Speaker): Promise<void> {
  await button(page, 'Arm').click();
  await button(page, 'Teach it my words').click();
  await button(page, 'Start teaching').click();
  await expect(page.getByText('Say it as you will in a solve')).toBeVisible();
  for (const [word, name] of Object.entries(NAMES) as [Keyword, string][]) {
    const unfinished = page.getByRole('img', { name: `${name}: not heard yet` });
    await expect(page.getByText(`“${name}”`, { exact: true })).toBeVisible();
    await expect(async () => {
      await play(page, speaker(word));
      await expect(unfinished).toBeHidden({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
  await expect(page.getByText('Keep turning your cube')).toBeVisible();
  for (const word of ['go', 'check', 'check', 'check', 'done'] as const)
    await play(page, speaker(word));
  // If torn audio has spoilt the last word, the trial is ended by hand.
  await expect(async () => {
    const end = button(page, 'I have said them all');
    if (await end.isVisible()) await end.click({ timeout: 1000 });
    await expect(page.getByText(/^Heard \d of 5$/)).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
}
