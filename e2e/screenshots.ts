// Takes the README's pictures from the built app.
import { sampleHistory } from '@cube-timer/core/testing';
import { chromium } from '@playwright/test';
import { PHONE, launchOptions } from './support/browser';
import { VOICE_READY, installFakeSpeech, say } from './support/fake-speech';
import { openScreen } from './support/screens';
import { openSeeded } from './support/seed';
import { startServer } from './support/server';

const server = await startServer();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  ...PHONE,
  viewport: { width: 390, height: 760 },
  deviceScaleFactor: 1.5,
  baseURL: server.url,
});
const shoot = (name) =>
  page.screenshot({ path: new URL(`../docs/pictures/${name}.png`, import.meta.url).pathname });

await installFakeSpeech(page);
await openSeeded(page, '/timer', { solves: sampleHistory(120), badges: true, device: VOICE_READY });
await page.getByRole('button', { name: 'Arm' }).click();
await page.waitForTimeout(1500);
for (const [word, thenMs] of [
  ['go', 2900],
  ['check', 8000],
  [null, 3400],
  ['check', 3100],
  ['check', 3900],
  ['done', 2500],
]) {
  await (word ? say(page, word) : shoot('solving'));
  await page.waitForTimeout(thenMs);
}
await shoot('result');

for (const [name, path] of [
  ['coach', "/coach?scramble=R U R' U' F2 D L' B"],
  ['train', '/train'],
]) {
  await openScreen(page, path);
  await page.waitForTimeout(2500);
  await shoot(name);
}
await browser.close();
await server.stop();
