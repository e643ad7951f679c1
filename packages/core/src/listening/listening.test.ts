import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { KEYWORDS } from '../keywords';
import { UNTAUGHT_VOICE, withWord } from '../recogniser';
import { FakeClock, roomWith, seededRandom, syntheticWord } from '../testing';
import {
  BuiltInListener,
  NEW_TRIAL_SOLVE,
  hasAllTakes,
  isTrialOver,
  missedWords,
  newRound,
  untaughtKeywords,
  withTake,
  withTrialWord,
  wordNameError,
} from '.';
import { AudioAnalyser } from './analyser';
import { Resampler } from './resampler';
import { SampleClock } from './sample-clock';

const tone = (hertz, rate, length) =>
  Float32Array.from({ length }, (_, index) => Math.sin((2 * Math.PI * hertz * index) / rate));

describe('the resampler', () => {
  it.each([8000, 22_050, 44_100, 48_000, 96_000])(
    'keeps a tone and its timing from %i Hz',
    (rate) => {
      const output = new Resampler(rate, 16_000).push(tone(1000, rate, rate / 10));
      const wanted = tone(1000, 16_000, output.length);
      const errors = output.map((sample, index) => Math.abs(sample - wanted[index])).slice(100);
      expect(output.length).toBeGreaterThan(1550);
      expect(Math.max(...errors)).toBeLessThan(0.01);
    },
  );

  it('doesn’t fold a high sound down into speech', () => {
    const output = new Resampler(48_000, 16_000).push(tone(12_000, 48_000, 4800));
    expect(Math.max(...output.slice(100).map(Math.abs))).toBeLessThan(0.001);
  });

  it('gives the same samples however the input is cut', () => {
    const input = tone(700, 44_100, 2000);
    const whole = [...new Resampler(44_100, 16_000).push(input)];
    fc.assert(
      fc.property(fc.array(fc.nat(2000), { maxLength: 12 }), (cuts) => {
        const resampler = new Resampler(44_100, 16_000);
        const ends = [...cuts.sort((a, b) => a - b), 2000];
        const parts = ends.flatMap((end, at) => [
          ...resampler.push(input.slice(ends[at - 1], end)),
        ]);
        expect(parts).toEqual(whole);
      }),
      { numRuns: 25 },
    );
  });
});

describe('the sample clock', () => {
  function clockAfter(toMs, arrivalOf) {
    const clock = new SampleClock();
    for (let audioMs = 20; audioMs <= toMs; audioMs += 20)
      clock.arrived(audioMs, arrivalOf(audioMs));
    return clock;
  }

  it('isn’t moved by a stall, even while the backlog is still coming in', () => {
    const clock = clockAfter(6000, (ms) => (ms > 3000 ? 9500 : 500 + ms));
    expect(clock.monotonicMs(5000)).toBe(5500);
  });

  it('follows audio that was left out, and a sound card that runs slow', () => {
    const gap = clockAfter(8000, (ms) => (ms > 5000 ? ms + 700 : ms));
    const slow = clockAfter(360_000, (ms) => ms * 1.001);
    expect(gap.monotonicMs(7500)).toBe(8200);
    expect(Math.abs(slow.monotonicMs(359_500) - 359_859)).toBeLessThan(3);
  });
});

/** The real listener and analyser, on a microphone whose audio arrives in fits. */
function device(voice = UNTAUGHT_VOICE, rate = 48_000) {
  const clock = new FakeClock();
  const random = seededRandom(3);
  const microphone = { opened: 0, analyser: null, events: null, failure: null };
  const open = (job, events) => {
    const analyser = new AudioAnalyser(job, events.report);
    Object.assign(microphone, { analyser, events, opened: microphone.opened + 1 });
    if (microphone.failure) clock.after(0, () => events.failed(microphone.failure));
    return { expect: (next) => analyser.expect(next), close: () => (microphone.analyser = null) };
  };
  const listener = new BuiltInListener(open, clock, () => voice);
  const [log, takes, standing] = [[], [], new Map()];
  listener.on('listening', () => log.push('listening'));
  listener.on('lost', ({ reason }) => log.push(`lost ${reason}`));
  listener.on('command', ({ command }) => log.push(command));
  listener.on('take', (take) => takes.push(take));
  listener.on('keyword', (heard) => standing.set(heard.id, heard));
  listener.on('revised', (heard) => standing.set(heard.id, heard));
  listener.on('withdrawn', ({ id }) => standing.delete(id));

  function play(sound, until = () => false) {
    const audio = new Resampler(16_000, rate).push(sound);
    const [fromMs, chunk] = [clock.monotonicMs(), rate / 50];
    for (let end = chunk; end <= audio.length && !until(); end += chunk) {
      const dueMs = fromMs + (end * 1000) / rate + random() * (random() < 0.05 ? 150 : 10);
      clock.advance(Math.max(0, dueMs - clock.monotonicMs()));
      microphone.analyser?.hear(audio.subarray(end - chunk, end), rate);
    }
  }
  const keywords = () => [...standing.values()].filter(({ confidence }) => confidence >= 0.6);
  return { clock, microphone, listener, log, takes, keywords, play };
}

const alone = (word, seed) => roomWith(1800, [[300, syntheticWord(word, seed)]]);

function takesOf(sounds) {
  const app = device(UNTAUGHT_VOICE, 16_000);
  app.listener.startTakes();
  for (const sound of sounds) app.play(sound);
  return app.takes;
}

const FOUND = Object.fromEntries(
  [...KEYWORDS, 'plusTwo'].map((word) => [
    word,
    takesOf([1, 2, 3].map((seed) => alone(word, seed))),
  ]),
);
const VOICE = Object.entries(FOUND).reduce(
  (voice, [word, found]) =>
    withWord(
      voice,
      word,
      found.map(({ take }) => take),
    ),
  UNTAUGHT_VOICE,
);

describe('teaching', () => {
  it('finds each take, and is ready once the five words have theirs', () => {
    for (const [word, found] of Object.entries(FOUND)) {
      expect([word, hasAllTakes(found.reduce(withTake, newRound([word], false)))]).toEqual([
        word,
        true,
      ]);
    }
    expect(untaughtKeywords(VOICE)).toEqual([]);
    expect(untaughtKeywords(withWord(VOICE, 'done', []))).toEqual(['done']);
    expect(untaughtKeywords({ ...VOICE, weights: 'older' })).toEqual(KEYWORDS);
  });

  it('asks again for a bad take, and for the one that is unlike the others', () => {
    const [first, second, third] = FOUND.go;
    const quiet = withTake(newRound(['go'], false), { ...first, problem: 'too-quiet' });
    expect(quiet).toMatchObject({ takes: [], problem: 'too-quiet' });
    const odd = [FOUND.check[0], first, second].reduce(withTake, quiet);
    expect(odd).toMatchObject({ takes: [first.take, second.take], problem: 'unlike' });
    expect(hasAllTakes(withTake(odd, third))).toBe(true);
  });

  it('lets through someone whose takes never agree', () => {
    const stubborn = [...FOUND.go.slice(0, 2), ...Array(5).fill(FOUND.check[0])];
    expect(hasAllTakes(stubborn.reduce(withTake, newRound(['go'], false)))).toBe(true);
  });

  it('takes a word of the user’s own in any script, if it fits the screen', () => {
    expect(wordNameError(' よし ')).toBeUndefined();
    expect(wordNameError('  ')).toMatch(/Type the word/);
    expect(wordNameError('a'.repeat(21))).toMatch(/at most 20/);
  });

  it.each([
    ['go check check check stop', [], []],
    ['go check check done', ['check'], []],
    ['check go check check done', ['go'], ['go']],
    ['go check cancel check check check done', [], ['cancel', 'check']],
  ])('judges the trial solve “%s”', (words, missed, extra) => {
    const trial = words.split(' ').reduce(withTrialWord, NEW_TRIAL_SOLVE);
    expect([isTrialOver(trial), missedWords(trial), trial.extra]).toEqual([true, missed, extra]);
  });
});

describe('the built-in listener', () => {
  it.each([44_100, 48_000])(
    'dates a solve’s words from audio at %i Hz that arrives in fits',
    (rate) => {
      const app = device(VOICE, rate);
      const said = [
        [1000, 'go'],
        [3000, 'check'],
        [5500, 'check'],
        [7000, 'check'],
        [9000, 'done'],
      ];
      app.clock.advance(20_000);
      app.listener.on('keyword', () => (app.listener.expecting = 'solve'));
      app.listener.start();
      app.play(
        roomWith(
          11_000,
          said.map(([ms, word], at) => [ms, syntheticWord(word, 10 + at)]),
        ),
      );
      expect(app.keywords()).toMatchObject(said.map(([, word]) => ({ word, settled: true })));
      const errorsMs = app.keywords().map(({ atMs }, at) => Math.abs(atMs - 20_000 - said[at][0]));
      expect(Math.max(...errorsMs)).toBeLessThan(150);
      expect(app.log).toEqual(['listening']);
    },
  );

  it('passes on a taught command, but nothing that is said while the app speaks', () => {
    const app = device(VOICE);
    app.listener.start();
    const spoken = app.listener.ignoreOwnSpeech();
    app.play(alone('go', 7));
    spoken();
    app.play(alone('plusTwo', 7));
    app.play(roomWith(1000, []));
    expect([app.keywords(), app.log]).toEqual([[], ['listening', 'plusTwo']]);
  });

  it('opens the microphone again when its audio stops, and keeps the word that was open', async () => {
    const app = device(VOICE);
    app.listener.start();
    app.play(alone('go', 7), () => app.keywords().length > 0);
    const settled = app.listener.settle();
    app.clock.advance(2000);
    await settled;
    app.play(alone('go', 8));
    expect(app.microphone.opened).toBe(2);
    expect(app.keywords()).toMatchObject([{ id: 1, settled: true }, { id: 2 }]);
    expect(app.log).toEqual(['listening']);
  });

  it.each([
    ['busy', 4],
    ['permission', 1],
  ])('is lost when the microphone fails with %s', (reason, tries) => {
    const app = device(VOICE);
    app.microphone.failure = reason;
    app.listener.start();
    app.clock.advance(5000);
    expect([app.log, app.microphone.opened]).toEqual([[`lost ${reason}`], tries]);
    expect(app.microphone.analyser).toBeNull();
  });

  it('says within 5 s that a muted microphone gives no sound, until it does', () => {
    const app = device(VOICE);
    app.listener.on('mute', (isMute) => app.log.push(isMute ? 'mute' : 'sound'));
    app.listener.start();
    app.play(new Float32Array(5 * 16_000));
    expect(app.log).toEqual(['listening', 'mute']);
    app.play(roomWith(200, []));
    expect(app.log).toEqual(['listening', 'mute', 'sound']);
  });

  it('is lost within 5 s when the audio stops for good', () => {
    const app = device(VOICE);
    app.listener.start();
    app.play(roomWith(12_000, []));
    app.microphone.failure = 'busy';
    app.clock.advance(5000);
    expect(app.log).toEqual(['listening', 'lost busy']);
  });
});
