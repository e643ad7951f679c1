import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NO_MARKS, readVoiceSolve, reduceVoice } from '.';
import { FakeClock, ScriptedListener } from '../testing';

/** A word's id is the time at which it was first heard. */
const heard = (word, atMs, fields = {}) => ({
  id: atMs,
  word,
  atMs,
  confidence: 0.9,
  source: 'word',
  settled: false,
  ...fields,
});
const said = (...args) => ({ type: 'keyword', heard: heard(...args) });
const revised = (...args) => ({ type: 'revised', heard: heard(...args) });
const withdrawn = (id) => ({ type: 'withdrawn', id });
const down = (atMs) => ({ type: 'down', fingersBefore: 0, fingers: 1, atMs });
const up = (atMs) => ({ type: 'up', fingers: 0, atMs });
const after = (...events) => readVoiceSolve(events.reduce(reduceVoice, NO_MARKS));

const GO = said('go', 1000);
const IN_PLL = [GO, said('check', 4100), said('check', 16_120), said('check', 19_730)];

describe('a voice solve', () => {
  it.each(['stop', 'done'])('ends on "%s" with four splits', (word) => {
    expect(after(...IN_PLL, said(word, 24_410, { source: 'burst' }))).toMatchObject({
      phase: 'stopped',
      timing: {
        timeMs: 23_410,
        splitsMs: [3100, 12_020, 3610, 4680],
        penalty: 'none',
        voiceLost: false,
        markSources: ['word', 'word', 'word', 'word', 'burst'],
      },
    });
  });

  it('follows a scripted listener, until that is stopped', () => {
    const clock = new FakeClock();
    const listener = new ScriptedListener(clock, [
      { word: 'go', afterMs: 1000 },
      { word: 'check', afterMs: 3000 },
      { word: 'check', afterMs: 5000, confidence: 0.5 },
      { word: 'check', afterMs: 9000 },
      { word: 'done', afterMs: 12_000 },
    ]);
    const events = [];
    listener.on('keyword', (heard) => events.push({ type: 'keyword', heard }));
    listener.start('en-US');
    clock.advance(10_000);
    listener.stop();
    clock.advance(10_000);
    expect(after(...events)).toMatchObject({ phase: 'solving', splitsMs: [2000, 6000] });
  });

  it('is a DNF if nothing tells when its Go was said', () => {
    const go = said('go', 1000, { source: 'delay', undated: true });
    expect(after(go, said('done', 1400)).timing).toMatchObject({ timeMs: 400, penalty: 'dnf' });
  });

  it('waits through every word but Go, and ignores a second Go', () => {
    const chatter = [said('check', 0), said('done', 300), said('cancel', 600)];
    expect(after(...chatter).phase).toBe('waiting');
    expect(after(...chatter, GO, said('go', 5000))).toMatchObject({ startedAtMs: 1000 });
  });

  it('keeps the clock running after a fourth Check', () => {
    const extra = [...IN_PLL, said('check', 21_000)];
    expect(after(...extra)).toMatchObject({ phase: 'solving', splitsMs: [3100, 12_020, 3610] });
    expect(after(...extra, said('done', 24_410)).timing.splitsMs[3]).toBe(4680);
  });

  it('has no splits with fewer than three Checks', () => {
    expect(after(...IN_PLL.slice(0, 3), said('stop', 21_000)).timing).toMatchObject({
      timeMs: 20_000,
      splitsMs: null,
      penalty: 'none',
    });
  });

  it('needs a confidence of 0.6, and 300 ms between words', () => {
    expect(after(said('go', 0, { confidence: 0.59 })).phase).toBe('waiting');
    expect(after(said('go', 0, { confidence: 0.6 })).phase).toBe('solving');
    expect(after(GO, said('check', 3000), said('check', 3299)).splitsMs).toEqual([2000]);
    expect(after(GO, said('check', 3000), said('check', 3300)).splitsMs).toEqual([2000, 300]);
  });

  it('starts as a tap lifts, and then takes no notice of taps', () => {
    expect(after(down(0), up(80), down(900), up(990))).toMatchObject({
      phase: 'solving',
      startedAtMs: 80,
    });
    expect(after(down(0), { type: 'interrupted' }, up(80)).phase).toBe('waiting');
  });

  it('is not started by a finger that was resting through the last solve', () => {
    expect(after(GO, down(2000), said('done', 9000), { type: 'closed' }, up(9900)).phase).toBe(
      'waiting',
    );
  });

  it('takes the revised time of any mark', () => {
    const { timing } = after(
      ...IN_PLL,
      said('done', 24_410),
      revised('go', 900, { id: 1000 }),
      revised('done', 24_000, { id: 24_410 }),
    );
    expect(timing).toMatchObject({ timeMs: 23_100, splitsMs: [3200, 12_020, 3610, 4270] });
  });

  it('depends on when words were said, and not on the order in which they arrive', () => {
    const gaps = fc.array(fc.double({ min: 301, max: 60_000, noNaN: true }), {
      minLength: 5,
      maxLength: 5,
    });
    const orders = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    fc.assert(
      fc.property(gaps, orders, (gapsMs, order) => {
        let atMs = 0;
        const words = ['go', 'check', 'check', 'check', 'done'].map((word, index) =>
          said(word, (atMs += gapsMs[index])),
        );
        const { timing } = after(...order.map((index) => words[index]));
        expect(timing).toEqual(after(...words).timing);
        expect(timing.splitsMs.every(Number.isInteger)).toBe(true);
        expect(timing.splitsMs.reduce((sum, ms) => sum + ms)).toBe(timing.timeMs);
      }),
    );
  });
});

const CLOSED = { type: 'closed' };
const DOUBTFUL = { doubtful: true };
const DONE = said('done', 24_410);
const SPLITS_MS = [3100, 12_020, 3610, 4680];

describe('a stray touch', () => {
  it('starts nothing within half a second of the stop', () => {
    expect(after(GO, DONE, CLOSED, down(24_800), up(24_850)).phase).toBe('waiting');
    expect(after(GO, DONE, CLOSED, down(24_910), up(24_950)).phase).toBe('solving');
  });

  it('stops nothing within half a second of the start', () => {
    const lost = [down(0), up(80), { type: 'lost' }];
    expect(after(...lost, down(500)).phase).toBe('solving');
    expect(after(...lost, down(580)).phase).toBe('stopped');
  });
});

describe('what is saved', () => {
  it('has every mark, and no sign on a solve with nothing odd', () => {
    expect(after(...IN_PLL, DONE).timing).toEqual({
      timeMs: 23_410,
      splitsMs: SPLITS_MS,
      penalty: 'none',
      inspectionMs: null,
      voiceLost: false,
      markSources: Array(5).fill('word'),
      marks: [
        ['go', 0],
        ['check', 3100],
        ['check', 15_120],
        ['check', 18_730],
        ['done', 23_410],
      ].map(([word, atMs]) => ({ word, atMs, source: 'word' })),
    });
  });

  it('doubts the splits after an extra Check, unless that one ends PLL or was itself doubtful', () => {
    const withExtra = (...extra) => after(...IN_PLL, said('check', ...extra), DONE).timing;
    expect(withExtra(9000)).toMatchObject({
      splitsDoubtful: true,
      splitsMs: [3100, 4900, 7120, 8290],
    });
    for (const timing of [withExtra(23_900), withExtra(9000, DOUBTFUL)]) {
      expect([timing.splitsMs, timing.splitsDoubtful]).toEqual([SPLITS_MS, undefined]);
      expect(timing.marks).toHaveLength(6);
    }
  });

  it('keeps the marks that decide the times when there are too many to keep', () => {
    const checks = Array.from({ length: 80 }, (_, index) => said('check', 2000 + index * 400));
    const { marks } = after(GO, ...checks, said('done', 60_000)).timing;
    expect([marks.length, marks.at(-1).word]).toEqual([50, 'done']);
  });

  it('says why the app gave a DNF', () => {
    const undated = said('go', 1000, { undated: true });
    expect(after(undated, DONE).timing.dnfReason).toBe('undated-start');
    expect(after(GO, said('cancel', 3000)).timing.dnfReason).toBe('cancelled');
  });
});

describe('a doubtful word', () => {
  const EARLY_GO = said('go', -14_000, DOUBTFUL);

  it('gives way to a later Go, but not once a Check has come', () => {
    const { timing } = after(EARLY_GO, ...IN_PLL, DONE);
    expect([timing.timeMs, timing.doubtful]).toEqual([23_410, undefined]);
    expect(after(EARLY_GO, said('check', -9000), GO).startedAtMs).toBe(-14_000);
  });

  it('gives way to a much louder Go', () => {
    const at = (atMs, levelDb) => said('go', atMs, { levelDb });
    expect(after(at(0, -45), at(9000, -25)).startedAtMs).toBe(9000);
    expect(after(at(0, -28), at(9000, -25)).startedAtMs).toBe(0);
  });

  it('puts the time in doubt unless the Checks bear the start out', () => {
    const rest = [...IN_PLL.slice(1), DONE];
    expect(after(said('go', 1000, DOUBTFUL), ...rest).timing.doubtful).toBeUndefined();
    expect(after(EARLY_GO, ...rest).timing.doubtful).toBe(true);
    expect(after(said('go', -14_000), GO, ...rest).timing.doubtful).toBe(true);
  });

  it('never cancels, and stops only a solve that may be over', () => {
    expect(after(...IN_PLL, said('cancel', 21_000, DOUBTFUL)).phase).toBe('solving');
    expect(after(...IN_PLL.slice(0, 2), said('stop', 9000, DOUBTFUL)).phase).toBe('solving');
    expect(after(...IN_PLL, said('stop', 21_000, DOUBTFUL)).timing.doubtful).toBe(true);
  });
});

describe('with the solver’s pace known', () => {
  const earlier = [180_000, 120_000, 60_000].flatMap((agoMs) => [
    ...[...IN_PLL, DONE].map(({ heard }) => said(heard.word, heard.atMs - agoMs)),
    CLOSED,
  ]);
  const next = (...events) => after(...earlier, ...events);
  const held = (word, atMs) => said(word, atMs, { confidence: 0, talk: true, odds: -3 });

  it('ends on a Done that was taken for talk only if it is on time, and queries it', () => {
    expect(next(...IN_PLL, held('done', 24_410)).timing).toMatchObject({
      splitsMs: SPLITS_MS,
      doubtful: true,
    });
    expect(next(...IN_PLL, held('done', 20_300)).phase).toBe('solving');
    expect(next(...IN_PLL, held('stop', 24_410)).phase).toBe('solving');
  });

  it('queries a quick solve that ends on a word that the solver doesn’t use', () => {
    expect(next(...IN_PLL, said('stop', 23_000)).timing.doubtful).toBe(true);
    expect(next(...IN_PLL, said('done', 23_000)).timing.doubtful).toBeUndefined();
  });

  it('lets a later Done overrule one that left no time for PLL', () => {
    expect(next(...IN_PLL, said('done', 20_200), CLOSED, DONE)).toMatchObject({
      resumed: true,
      timing: { timeMs: 23_410, earlierMs: 19_200, doubtful: true },
    });
  });

  it('keeps a whole solve apart from one that was given up before it', () => {
    const givenUp = [said('go', -9000), said('stop', -7000), CLOSED];
    expect(next(...givenUp, ...IN_PLL, DONE)).toMatchObject({ resumed: false, startedAtMs: 1000 });
  });
});

describe('a solve of minutes, with no pace known', () => {
  const at = (word, seconds, odds = 5) => said(word, seconds * 1000, { odds, levelDb: -20 });
  const IN_F2L = [at('go', 0), at('check', 45)];
  const REST = [at('check', 220), at('check', 280), at('done', 360)];

  it('is queried when it ends on a clear Stop where no solve would', () => {
    expect(after(...IN_F2L, at('stop', 70, 3)).timing.doubtful).toBe(true);
    expect(after(...IN_F2L, ...REST).timing.doubtful).toBeUndefined();
  });

  it('is queried when a farther voice ends it, unless every Check came first', () => {
    const farther = (seconds) => said('done', seconds * 1000, { odds: 2, levelDb: -34 });
    expect(after(at('go', 0), farther(57)).timing.doubtful).toBe(true);
    expect(after(at('go', 0), at('done', 57, 2)).timing.doubtful).toBeUndefined();
    expect(after(...IN_F2L, ...REST.slice(0, 2), farther(360)).timing.doubtful).toBeUndefined();
  });

  it('carries on after a false Stop, though talk added a Check', () => {
    const events = [...IN_F2L, at('stop', 70), CLOSED, at('check', 120, 1), ...REST];
    expect(after(...events)).toMatchObject({ resumed: true, timing: { timeMs: 360_000 } });
  });

  it('is not cancelled by a word that would cancel a short one', () => {
    expect(after(...IN_F2L, at('cancel', 150, 1)).phase).toBe('solving');
    expect(after(...IN_F2L, at('cancel', 150)).phase).toBe('cancelled');
    expect(after(at('go', 0), at('cancel', 10, 1)).phase).toBe('cancelled');
  });
});

describe('an early Stop', () => {
  const [, CROSS, F2L, OLL] = IN_PLL;
  const STOPPED = [GO, CROSS, said('stop', 9000), CLOSED];

  it('is the same solve if the solver carries on, with the earlier time on offer', () => {
    expect(after(...STOPPED, F2L, OLL).phase).toBe('waiting');
    const solve = after(...STOPPED, F2L, OLL, DONE);
    expect(solve).toMatchObject({
      resumed: true,
      timing: { splitsMs: SPLITS_MS, earlierMs: 8000 },
    });
    expect(solve.timing.doubtful).toBeUndefined();
    expect(after(...STOPPED, F2L, OLL, DONE, CLOSED).phase).toBe('waiting');
  });

  it('can come twice', () => {
    const again = [...STOPPED, F2L, said('stop', 18_000), CLOSED];
    expect(after(...again, OLL, DONE).timing.splitsMs).toEqual(SPLITS_MS);
  });

  it('is in doubt if it came in PLL, where no Check shows that the solve went on', () => {
    expect(after(...IN_PLL, said('stop', 21_000), CLOSED, DONE).timing).toMatchObject({
      timeMs: 23_410,
      earlierMs: 20_000,
      doubtful: true,
    });
  });

  it.each([
    ['a new Go', [...STOPPED, said('go', 12_000), F2L, OLL, DONE, CLOSED]],
    ['a Cancel', [GO, CROSS, said('cancel', 9000), CLOSED, F2L, OLL, DONE]],
    ['a solve whose Go was missed', [...STOPPED, said('check', 12_000), F2L, OLL, DONE]],
    ['a Done said twice', [...IN_PLL, DONE, CLOSED, said('done', 26_000), said('stop', 28_000)]],
    ['a whole solve', [...IN_PLL, DONE, CLOSED, said('check', 26_000), said('done', 26_500)]],
  ])('replaces nothing after %s', (_, events) => {
    expect(after(...events).phase).toBe('waiting');
  });
});

describe('Cancel', () => {
  it('offers a finished solve with its splits', () => {
    expect(after(...IN_PLL, said('cancel', 24_410))).toMatchObject({
      phase: 'cancelled',
      timing: { timeMs: 23_410, penalty: 'none', splitsMs: [3100, 12_020, 3610, 4680] },
    });
  });

  it('offers an unfinished solve as a DNF', () => {
    expect(after(GO, said('check', 4000), said('cancel', 7120)).timing).toMatchObject({
      timeMs: 6120,
      penalty: 'dnf',
      splitsMs: null,
    });
  });

  it('keeps a Go that was said before the cancelled solve was closed', () => {
    const events = [GO, said('cancel', 3000), said('go', 3800), { type: 'closed' }];
    expect(after(...events)).toMatchObject({ phase: 'solving', startedAtMs: 3800 });
  });

  it('makes no solve of a late word from before the close', () => {
    const closed = [GO, said('cancel', 3000), { type: 'closed' }];
    expect(after(...closed, said('go', 2000)).phase).toBe('waiting');
    expect(after(...closed, said('go', 3200)).phase).toBe('waiting');
  });
});

describe('withdrawing', () => {
  it('takes back a lone Go, but not once a later word is accepted or voice is lost', () => {
    expect(after(GO, withdrawn(1000)).phase).toBe('waiting');
    expect(after(GO, said('check', 4000), withdrawn(1000)).phase).toBe('solving');
    expect(after(GO, said('check', 4000), revised('go', 1000, { confidence: 0.2 })).phase).toBe(
      'solving',
    );
    expect(after(GO, { type: 'lost' }, withdrawn(1000)).phase).toBe('solving');
  });

  it('goes back a stage for a Check', () => {
    expect(after(...IN_PLL, withdrawn(19_730)).splitsMs).toEqual([3100, 12_020]);
  });

  it('resumes a cancelled solve', () => {
    expect(after(GO, said('cancel', 3000), withdrawn(3000))).toMatchObject({
      phase: 'solving',
      startedAtMs: 1000,
      missedStop: false,
    });
  });

  it('lets the clock run on after a Stop, and then offers the earlier time', () => {
    const missed = [...IN_PLL, said('done', 24_410), withdrawn(24_410)];
    expect(after(...missed)).toMatchObject({ phase: 'solving', missedStop: true });
    expect(after(...missed, said('done', 28_000))).toMatchObject({
      timing: { timeMs: 27_000, earlierMs: 23_410 },
    });
  });

  it('forgets a withdrawn Stop once a Check shows that the solve went on', () => {
    const events = [GO, said('stop', 2000), withdrawn(2000), said('check', 4000)];
    expect(after(...events).missedStop).toBe(false);
    expect(after(...events, said('done', 9000)).timing.earlierMs).toBeUndefined();
  });

  it('never costs a solve that is under way', () => {
    const words = [...IN_PLL, said('cancel', 22_000), said('done', 24_410)];
    fc.assert(
      fc.property(fc.subarray(words), (doubted) => {
        const withdrawals = doubted.map((event) => withdrawn(event.heard.id));
        expect(after(...words, ...withdrawals).phase).not.toBe('waiting');
      }),
    );
  });
});

describe('when voice is lost', () => {
  it('runs on until a tap, and saves without splits', () => {
    const lost = [...IN_PLL, { type: 'lost' }];
    expect(after(...lost)).toMatchObject({ phase: 'solving', lost: true });
    expect(after(...lost, down(25_000)).timing).toMatchObject({
      timeMs: 24_000,
      splitsMs: null,
      voiceLost: true,
    });
  });

  it('keeps a Done that had already been heard', () => {
    const { timing } = after(...IN_PLL, said('done', 24_410), { type: 'lost' });
    expect(timing).toMatchObject({ timeMs: 23_410, voiceLost: false });
  });

  it('times "Hold to stop" to when the hold began', () => {
    expect(after(GO, { type: 'held', atMs: 13_000 }).timing).toMatchObject({
      timeMs: 12_000,
      voiceLost: true,
    });
  });
});
