import { expectAccessible } from '../support/access';
import { removeSpeechRecognition } from '../support/built-in-voice';
import {
  VOICE_READY,
  failRecogniser,
  installFakeSpeech,
  say,
  setMicrophonePermission,
} from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { slowDisk } from '../support/slow-disk';
import { expect, test } from '../support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const notice = (page, hasText) => page.getByRole('status').filter({ hasText });
const runIsLocal = (page) => page.evaluate(() => window.fakeSpeech.run?.processLocally === true);

test('the first Arm offers the keyword test, which passes all five words', async ({ page }) => {
  await installFakeSpeech(page, { permission: 'prompt' });
  await openSeeded(page, '/timer');
  await page.getByRole('radio', { name: 'Voice' }).click();
  await button(page, 'Arm').click();
  await button(page, 'Test the words first').click();
  await button(page, 'Start test').click();

  await say(page, 'go', 0.5);
  await expect(page.getByTestId('heard-word')).toContainText('confidence under 0.6');
  for (const word of ['Go', 'Check', 'Stop', 'Done', 'Cancel']) {
    await expect(page.getByText(`Say “${word}”`)).toBeVisible();
    await say(page, word);
  }
  await expect(page.getByText('All five heard')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate(() => window.fakeSpeech.run)).toBeNull();
});

test('downloading the language makes consent unnecessary', async ({ page }) => {
  await installFakeSpeech(page, { onDevice: 'downloadable' });
  await openSeeded(page, '/keyword-test');
  await button(page, 'Start test').click();
  await expect(page.getByText(/may use a network service/)).toBeVisible();
  await button(page, 'Download English (United States)').click();
  await button(page, 'Start listening').click();
  await expect.poll(() => runIsLocal(page)).toBe(true);
});

test('consent that is withdrawn in Settings is asked for again', async ({ page }) => {
  await installFakeSpeech(page, { onDevice: false });
  await openSeeded(page, '/settings', {
    device: { ...VOICE_READY, 'voice-network-consent': true },
  });
  const consent = page.getByRole('switch', { name: 'Allow network recognition' });
  await consent.click();
  await expect(consent).not.toBeChecked();
  await page.getByRole('button', { name: /Keyword test/ }).click();
  await button(page, 'Start test').click();
  await button(page, 'Not now').click();
  await expect(button(page, 'Start test')).toBeDisabled();
  expect(await page.evaluate(() => window.fakeSpeech.run)).toBeNull();
});

test('options switched on in quick succession all stay on', async ({ page }) => {
  await slowDisk(page.context(), 500);
  await openSeeded(page, '/settings');
  const options = page.getByRole('switch', { name: /^(Tick on|Read the result|Hide the running)/ });
  await expect(options).toHaveCount(3);
  for (const option of await options.all()) await option.click();
  await expect(options.last()).toBeChecked();
  for (const option of await options.all()) await expect(option).toBeChecked();
});

test('the Timer asks for the words of the voice language', async ({ page }) => {
  await installFakeSpeech(page);
  await openSeeded(page, '/timer', { device: VOICE_READY, profile: { voiceLocale: 'de-DE' } });
  await button(page, 'Arm').click();
  await expect(page.getByText('Listening')).toBeVisible();
  await say(page, 'los');
  await expect(page.getByText('Say "Weiter"')).toBeVisible();
});

test('a solve that arrives all at once, with nothing to date it, is no best', async ({ page }) => {
  await installFakeSpeech(page);
  await openSeeded(page, '/timer', { device: VOICE_READY });
  await button(page, 'Arm').click();
  await expect(page.getByText('Listening')).toBeVisible();
  await say(page, 'go check check check done');
  await expect(page.getByText(/Go was heard too late to time/)).toBeVisible();
  await expect(page.getByTestId('result-time')).toContainText('DNF');
});

test('Voice comes back when the user returns having allowed the microphone', async ({ page }) => {
  await installFakeSpeech(page, { permission: 'denied' });
  await openSeeded(page, '/timer', { device: VOICE_READY });
  await expect(button(page, 'Arm')).toBeDisabled();
  await setMicrophonePermission(page, 'granted');
  await button(page, 'Arm').click();
  await expect(page.getByText('Listening')).toBeVisible();
});

test('a busy microphone is explained, and works once it is free', async ({ page }) => {
  await installFakeSpeech(page);
  await openSeeded(page, '/keyword-test', { device: VOICE_READY });
  await failRecogniser(page, 'audio-capture');
  await button(page, 'Start test').click();
  await expect(notice(page, /microphone is busy/)).toBeVisible();
  await failRecogniser(page, null);
  await button(page, 'Start test').click();
  await expect(page.getByText('Say “Go”')).toBeVisible();
});

test('a recogniser that can’t reach its service leads to the built-in one', async ({ page }) => {
  await installFakeSpeech(page, { onDevice: false });
  await openSeeded(page, '/timer', { device: { ...VOICE_READY, 'voice-network-consent': true } });
  await failRecogniser(page, 'network');
  await button(page, 'Arm').click();
  await button(page, 'Use the built-in recogniser').click();
  await expect(button(page, 'Start teaching')).toBeEnabled();
});

test('with no recogniser, a denied microphone still disables Voice', async ({ page }) => {
  await installFakeSpeech(page, { permission: 'denied' });
  await removeSpeechRecognition(page);
  await openSeeded(page, '/timer?mode=voice');
  await expect(button(page, 'Arm')).toBeDisabled();
  await expect(page.getByRole('link', { name: 'Open settings' })).toBeVisible();
});

test('the browser’s own recogniser can be asked where it runs', async ({ page }) => {
  await openSeeded(page, '/keyword-test');
  await button(page, 'Start test').click();
  await expect(page.getByRole('heading', { name: 'Time by voice' })).toBeVisible();
});
