import { SAMPLE_RATE } from '../recogniser/frame';
import { seededRandom } from './seeded-random';

/** A stretch of a word: its length, formants, and the loudness of its voice, breath and hiss. */
type Sound = [
  ms: number,
  f1: number,
  f2: number,
  f3: number,
  voice: number,
  breath: number,
  hiss: number,
  hissHz: number,
];

const SOUNDS = {
  _: [60, 300, 1500, 2500, 0, 0, 0, 3000],
  g: [25, 250, 1700, 2100, 0.3, 0.1, 0.5, 1700],
  d: [25, 250, 1700, 2600, 0.3, 0, 0.4, 3800],
  t: [25, 350, 1700, 2600, 0, 0.1, 0.5, 4200],
  k: [55, 350, 1900, 2300, 0, 0.3, 0.6, 2100],
  p: [30, 400, 900, 2200, 0, 0.3, 0.1, 1000],
  s: [130, 320, 1400, 2600, 0, 0, 0.5, 6000],
  ch: [110, 300, 1900, 2700, 0, 0, 0.8, 3000],
  n: [110, 260, 1400, 2500, 0.4, 0, 0, 3000],
  l: [130, 400, 850, 2700, 0.6, 0, 0, 3000],
  o: [170, 540, 1100, 2350, 1, 0, 0, 3000],
  u: [170, 400, 820, 2300, 0.7, 0, 0, 3000],
  e: [150, 580, 1800, 2550, 1, 0, 0, 3000],
  ah: [180, 760, 1150, 2500, 1, 0, 0, 3000],
  uh: [170, 640, 1280, 2550, 1, 0, 0, 3000],
  a: [150, 680, 1750, 2450, 1, 0, 0, 3000],
} satisfies Record<string, Sound>;

const WORDS = {
  go: 'g o u',
  check: 'ch e _ k',
  stop: 's _ t ah _ p',
  done: 'd uh n n',
  cancel: 'k a n s l',
  plusTwo: 'p l uh s _ t u u',
};

export type SyntheticWord = keyof typeof WORDS;

const PEAK = 0.3;

function resonator(): (input: number, hertz: number, bandwidthHz: number) => number {
  let [last, beforeLast] = [0, 0];
  return (input, hertz, bandwidthHz) => {
    const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
    const b = 2 * radius * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
    const output = (1 - b + radius ** 2) * input + b * last - radius ** 2 * beforeLast;
    [last, beforeLast] = [output, last];
    return output;
  };
}

/** A word from a small formant synthesiser, at 16 kHz. Each seed has its own pitch and pace. */
export function syntheticWord(word: SyntheticWord, seed: number): Float32Array {
  const random = seededRandom(seed);
  const [pitchHz, pace] = [115 + random() * 20, 0.92 + random() * 0.16];
  const sounds = [...WORDS[word].split(' '), '_'].map(
    (name) => SOUNDS[name as keyof typeof SOUNDS],
  );
  const targets = sounds.flatMap((sound) =>
    new Array<Sound>(Math.round((sound[0] * pace * SAMPLE_RATE) / 1000)).fill(sound),
  );
  const formants = [resonator(), resonator(), resonator(), resonator()];
  const hissing = resonator();
  const now = sounds[0].map((value, at) => (at >= 4 && at < 7 ? 0 : value));
  let [phase, lastNoise] = [0, 0];

  const samples = Float32Array.from(targets, (target, index) => {
    // The mouth moves in about 25 ms, and the sources switch in about 6.
    target.forEach((value, at) => (now[at] += (value - now[at]) / (at < 4 ? 400 : 100)));
    const [, f1, f2, f3, voice, breath, hiss, hissHz] = now;
    phase = (phase + (pitchHz * (1.1 - (0.3 * index) / targets.length)) / SAMPLE_RATE) % 1;
    const open = phase / 0.6;
    const pulse = open < 1 ? 2 * open - 3 * open ** 2 : 0;
    const noise = random() - 0.5;
    const spoken = [f1, f2, f3, 3500].reduce(
      (sound, hertz, at) => formants[at](sound, hertz, 80 + 50 * at),
      pulse * voice + noise * (breath * 0.5 + voice * 0.02),
    );
    const hissed = hissing((noise - lastNoise) * hiss * 0.25, hissHz, hissHz / 4);
    lastNoise = noise;
    return spoken + hissed;
  });
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK) / peak);
}

/** A quiet room for `lengthMs`, with each sound mixed in at its time. */
export function roomWith(
  lengthMs: number,
  sounds: [atMs: number, sound: Float32Array][],
): Float32Array {
  const random = seededRandom(1);
  const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE) / 1000);
  const room = Float32Array.from({ length: samplesIn(lengthMs) }, () => (random() - 0.5) * 0.001);
  for (const [atMs, sound] of sounds) {
    sound.forEach((sample, index) => (room[samplesIn(atMs) + index] += sample));
  }
  return room;
}
