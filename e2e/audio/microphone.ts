import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { PHONE, launchOptions } from '../support/browser';
import { toWav } from '../support/sound';
import { expect, test } from '../support/test';

/** A browser whose microphone plays `sound` from its start each time that it is opened. */
export async function launchWithMicrophone(
  sound: Float32Array,
  options: BrowserContextOptions,
): Promise<{ browser: Browser; page: Page }> {
  const wav = test.info().outputPath('microphone.wav');
  mkdirSync(test.info().outputDir, { recursive: true });
  writeFileSync(wav, toWav(sound));
  const browser = await chromium.launch(
    launchOptions([
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${wav}%noloop`,
    ]),
  );
  return { browser, page: await browser.newPage({ ...PHONE, ...options }) };
}

async function shownMs(page: Page, testId: string): Promise<number> {
  const text = await page.getByTestId(testId).innerText();
  return Math.round(Number(/\d+\.\d\d/.exec(text)?.[0]) * 1000);
}

/** The result's four splits, which must add up to its time. */
export async function shownSplitsMs(page: Page): Promise<number[]> {
  const stages = ['cross', 'f2l', 'oll', 'pll'];
  const splitsMs = await Promise.all(stages.map((stage) => shownMs(page, `split-${stage}`)));
  expect(await shownMs(page, 'result-time')).toBe(splitsMs.reduce((sum, ms) => sum + ms));
  return splitsMs;
}
