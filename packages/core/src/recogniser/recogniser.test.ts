import { describe, expect, it } from 'vitest';
import { KEYWORDS } from '../keywords';
import { roomWith, seededRandom, syntheticWord } from '../testing';
import {
  MOST_TAKES,
  isStale,
  oddTakeOf,
  parseTaughtVoice,
  withMoreTakes,
  withWord,
  wordsTooAlike,
} from '.';
import { learnKeywords, spotKeywords } from './recordings';
import { Spotter } from './spotter';
import { TakeFinder } from './take-finder';

const alone = (sound) => roomWith(1800, [[300, sound]]);
const scaled = (sound, db) => sound.map((sample) => sample * 10 ** (db / 20));
const say = (word, db = 0) => scaled(syntheticWord(word, 9), db);
const VOICE = learnKeywords(
  Object.fromEntries(
    [...KEYWORDS, 'plusTwo'].map((word) => [
      word,
      [1, 2, 3].map((seed) => alone(syntheticWord(word, seed))),
    ]),
  ),
);

/** Sounds one after another, with no pause. */
const run = (...sounds) => Float32Array.from(sounds.flatMap((sound) => [...sound.slice(0, -800)]));
/** Speech that is no taught word. */
const babble = (...words) => run(...words.map((word) => say(word).reverse()));
const spaced = (...sounds) =>
  roomWith(
    sounds.length * 2500,
    sounds.map((sound, at) => [500 + at * 2500, sound]),
  );
const wordsIn = (audio) => spotKeywords(VOICE, audio).map(({ word }) => word);

function takesIn(audio) {
  const finder = new TakeFinder();
  return [...finder.push(audio), ...finder.finish()];
}

describe('spotting', () => {
  const solve = ['go', 'check', 'check', 'check', 'done'];

  it('hears a solve, and dates each word from its own sound', () => {
    const spotted = spotKeywords(VOICE, spaced(...solve.map((word) => say(word))));
    expect(spotted.map(({ word }) => word)).toEqual(solve);
    spotted.forEach(({ word, atMs, decidedAtMs, doubtful }, at) => {
      const startMs = 500 + at * 2500;
      expect(Math.abs(atMs - startMs)).toBeLessThan(50);
      expect(decidedAtMs - startMs - say(word).length / 16).toBeLessThan(200);
      expect(doubtful).toBe(false);
    });
  });

  it('gives only what the Timer would act on, over several solves', () => {
    const said = ['check', 'go', 'go', 'stop', 'go', 'cancel', 'done'];
    expect(wordsIn(spaced(...said.map((word) => say(word))))).toEqual([
      'go',
      'stop',
      'go',
      'cancel',
    ]);
  });

  it('hears a word that the audio begins or ends with', () => {
    const lengthMs = 2000 + say('stop').length / 16;
    expect(
      wordsIn(
        roomWith(lengthMs, [
          [0, say('go')],
          [2000, say('stop')],
        ]),
      ),
    ).toEqual(['go', 'stop']);
  });

  it('gives the same events however the sound is cut into chunks', () => {
    const audio = spaced(say('go'), say('check'));
    const [spotter, random] = [new Spotter(VOICE), seededRandom(1)];
    const events = [];
    for (let at = 0; at < audio.length;) {
      events.push(...spotter.push(audio.subarray(at, (at += Math.floor(random() * 900)))));
    }
    expect(events).not.toEqual([]);
    expect(events).toEqual(new Spotter(VOICE).push(audio));
  });

  it('hears nothing in silence, in noise or in no audio at all', () => {
    const random = seededRandom(2);
    const noise = Float32Array.from({ length: 48_000 }, () => random() * 2 - 1);
    for (const audio of [new Float32Array(48_000), noise, new Float32Array(0)]) {
      expect(new Spotter(VOICE).push(audio)).toEqual([]);
    }
  });

  it('recovers from samples that are not numbers', () => {
    expect(wordsIn(spaced(new Float32Array(100).fill(NaN), say('go')))).toEqual(['go']);
  });
});

describe('telling a keyword from talk', () => {
  it('takes "Check, Check" at a speaking pace as two', () => {
    expect(wordsIn(spaced(say('go'), run(say('check'), say('check'))))).toEqual([
      'go',
      'check',
      'check',
    ]);
  });

  it.each([
    ['starts', run(say('stop'), babble('cancel', 'go'))],
    ['is inside', run(babble('go'), say('stop'), babble('cancel'))],
    ['ends', run(babble('go', 'cancel'), say('stop'))],
  ])('ignores a keyword that %s a sentence', (_, sentence) => {
    expect(wordsIn(spaced(say('go'), sentence))).toEqual(['go']);
  });

  it('ignores a much quieter voice than the one that started the solve', () => {
    expect(wordsIn(spaced(say('go'), say('stop', -20)))).toEqual(['go']);
  });

  it('doubts a voice a little quieter than the solver’s, however often it speaks', () => {
    const spotter = new Spotter(VOICE);
    const audio = spaced(say('go'), ...Array(5).fill(say('go', -12)), say('go'));
    const settled = spotter
      .push(audio)
      .filter(({ name, detail }) => name === 'word' && detail.settled)
      .map(({ detail }) => detail.heard.odds);
    expect(settled).toHaveLength(7);
    expect(Math.max(...settled.slice(1, -1))).toBeLessThan(Math.min(settled[0], settled[6]) - 3);
  });

  it('hears a soft solver over a quieter talker', () => {
    const solve = ['go', 'check', 'check', 'check', 'done'];
    const talk = scaled(babble(...Array(8).fill(['cancel', 'go', 'done']).flat()), -14);
    const words = solve.map((word, at) => [1000 + at * 1500, say(word, -5)]);
    expect(wordsIn(roomWith(9000, [[0, talk.subarray(0, 16 * 8500)], ...words]))).toEqual(solve);
  });

  it('hears a solver who is further off than when they taught it', () => {
    const audio = spaced(say('go', -18), say('check', -18), say('stop', -18));
    expect(wordsIn(audio)).toEqual(['go', 'check', 'stop']);
  });

  it('passes on a command only between solves, and only by itself', () => {
    const commandsIn = (sound, expecting) => {
      const spotter = new Spotter(VOICE);
      spotter.expect(expecting);
      return spotter.push(spaced(sound, [])).filter(({ name }) => name === 'command');
    };
    expect(commandsIn(say('plusTwo'), 'go')).toMatchObject([{ detail: { command: 'plusTwo' } }]);
    expect(commandsIn(say('plusTwo'), 'solve')).toEqual([]);
    expect(commandsIn(run(say('plusTwo'), babble('go', 'done')), 'go')).toEqual([]);
  });
});

describe('teaching', () => {
  it.each([
    [null, alone(say('go'))],
    ['cut-off', alone(say('go')).subarray(16 * 420)],
    ['cut-off', alone(say('go')).subarray(0, 16 * 520)],
    ['too-quiet', scaled(alone(say('go')), -36)],
    ['too-long', spaced(run(...[...KEYWORDS, 'go'].map((word) => say(word))), [])],
  ])('finds a take whose problem is %s', (problem, audio) => {
    expect(takesIn(audio)).toMatchObject([{ problem }]);
  });

  it('refuses takes with no speech in them', () => {
    expect(() => learnKeywords({ go: [roomWith(1000, [])] })).toThrow('No speech');
  });

  it('names the take that is of another word, and words that sound the same', () => {
    const { go, check } = VOICE.words;
    expect(oddTakeOf(go)).toBeNull();
    expect(oddTakeOf([go[0], check[0], go[1]])).toBe(1);
    expect(wordsTooAlike(VOICE)).toEqual([]);
    expect(wordsTooAlike(withWord(VOICE, 'cancel', check))).toEqual([['check', 'cancel']]);
    expect(wordsTooAlike(withWord(VOICE, 'done', VOICE.words.stop))).toEqual([]);
  });

  it('teaches one word again, and adds takes up to a limit', () => {
    const { go, check, stop, plusTwo } = VOICE.words;
    const voice = withWord(withWord(VOICE, 'plusTwo', []), 'go', plusTwo);
    expect(spotKeywords(voice, spaced(say('go'), say('plusTwo'), say('stop')))).toMatchObject([
      { word: 'go', atMs: expect.closeTo(3000, -2.3) },
      { word: 'stop' },
    ]);
    const takes = withMoreTakes(VOICE, 'go', [...check, ...stop]).words.go;
    expect(takes).toEqual([...go, ...check, ...stop].slice(-MOST_TAKES));
  });

  it('survives being stored, and refuses what is damaged or was taught to other weights', () => {
    expect(parseTaughtVoice(JSON.parse(JSON.stringify(VOICE)))).toEqual(VOICE);
    const damaged = { ...VOICE, words: { go: [{ embeddings: 'abc', peakDb: -20 }] } };
    expect(() => parseTaughtVoice(damaged)).toThrow();
    const stale = { ...VOICE, weights: 'other' };
    expect(isStale(stale)).toBe(true);
    expect(() => new Spotter(stale)).toThrow('No word has been taught');
    expect(Object.keys(withWord(stale, 'go', VOICE.words.go).words)).toEqual(['go']);
  });
});
