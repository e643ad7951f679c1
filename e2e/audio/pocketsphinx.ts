import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Page } from '@playwright/test';
import { installFakeSpeech, sayFinal } from '../support/fake-speech';
import { SAMPLE_RATE } from '../support/sound';

const MODEL = '/usr/share/pocketsphinx/model/en-us';

const KEYWORDS = ['go', 'check', 'stop', 'done', 'cancel'];

// Listens to the stream that the app opens. A second capture would play the file from its start.
const TAP_MICROPHONE = `{
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const stream = await capture(wanted);
    const [track] = stream.getAudioTracks();
    let samples = [];
    let sum = 0, count = 0, phase = 0;
    new MediaStreamTrackProcessor({ track, maxBufferSize: 6000 }).readable.pipeTo(
      new WritableStream({
        write(audio) {
          const block = new Float32Array(audio.numberOfFrames);
          audio.copyTo(block, { planeIndex: 0, format: 'f32-planar' });
          for (const sample of block) {
            sum += sample;
            count++;
            phase += ${SAMPLE_RATE};
            if (phase < audio.sampleRate) continue;
            phase -= audio.sampleRate;
            samples.push(Math.round((sum / count) * 32767));
            sum = count = 0;
          }
          audio.close();
          if (samples.length >= ${SAMPLE_RATE / 10}) window.toRecogniser(samples.splice(0));
        },
      }),
    );
    return stream;
  };
}`;

function writeVocabulary(folder: string): string[] {
  const [grammar, dictionary] = ['keywords.gram', 'keywords.dict'].map((name) =>
    join(folder, name),
  );
  const entries = readFileSync(join(MODEL, 'cmudict-en-us.dict'), 'utf8').split('\n');
  const isKeyword = (entry: string): boolean =>
    KEYWORDS.some((word) => entry.startsWith(`${word} `));
  writeFileSync(dictionary, entries.filter(isKeyword).join('\n'));
  writeFileSync(grammar, `#JSGF V1.0; grammar timer; public <word> = ${KEYWORDS.join(' | ')};`);
  return ['-jsgf', grammar, '-dict', dictionary];
}

/**
 * Makes PocketSphinx the page's recogniser: it hears the page's microphone, and each word is passed
 * on when it is recognised, with no time and no score.
 */
export async function attachPocketSphinx(
  page: Page,
  folder: string,
): Promise<{ heard: string[]; stop(): Promise<void> }> {
  if (!existsSync(MODEL)) {
    throw new Error('Install Debian’s pocketsphinx, pocketsphinx-en-us and espeak-ng packages.');
  }
  const options = [
    ...writeVocabulary(folder),
    '-vad_postspeech',
    '20',
    '-logfn',
    join(folder, 'log'),
  ];
  // It opens its input by name, which works for a pipe but not for the socket that Node would give it.
  const child = spawn('sh', [
    '-c',
    'cat | pocketsphinx_continuous -infile /dev/stdin "$@"',
    'sh',
    ...options,
  ]);
  const exited = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const heard: string[] = [];
  let passedOn = Promise.resolve();
  lines.on('line', (word) => {
    if (word === '' || child.stdin.writableEnded) return;
    heard.push(word);
    passedOn = passedOn.then(() => sayFinal(page, word, 0));
  });

  await page.exposeFunction('toRecogniser', (samples: number[]) => {
    if (child.stdin.writable) child.stdin.write(Buffer.from(Int16Array.from(samples).buffer));
  });
  await installFakeSpeech(page, { realMicrophone: true });
  await page.addInitScript(TAP_MICROPHONE);
  return {
    heard,
    async stop() {
      child.stdin.end();
      await Promise.all([exited, passedOn]);
    },
  };
}
