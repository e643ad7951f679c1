import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  KEYWORDS,
  NEW_TRIAL,
  SolverVoice,
  SpeechListener,
  VOICE_LOCALES,
  acceptedKeywords,
  askedKeyword,
  keywordNames,
  mishearingOf,
  trialDelayMs,
  verdictsOf,
  withWord,
} from '.';
import { FakeClock } from '../testing';

function listening({ locale = 'en-US', tuning = {}, meter = 'fine' } = {}) {
  const clock = new FakeClock();
  const platform = { runs: [], send: null };
  const listener = new SpeechListener(
    {
      traits: { meter, meterCanStarve: false, startsAfresh: false },
      beginRun(_request, events) {
        platform.runs.push(events);
        return { finish() {}, abort() {} };
      },
      openMeter(send) {
        platform.send = send;
        return () => {};
      },
    },
    clock,
  );
  const standing = new Map();
  const state = { trial: NEW_TRIAL };
  listener.on('keyword', (heard) => standing.set(heard.id, heard));
  listener.on('revised', (heard) => standing.set(heard.id, heard));
  listener.on('withdrawn', ({ id }) => standing.delete(id));
  listener.on('word', (report) => (state.trial = withWord(state.trial, report)));
  listener.start(locale, tuning);
  const at = (ms) => clock.advance(ms - clock.monotonicMs());
  const accepted = () => acceptedKeywords([...standing.values()]);
  return {
    listener,
    platform,
    state,
    at,
    accepted,
    words: () => accepted().map(({ word }) => word),
    hear(ms, text, { final = false, score = null, startMs = null } = {}) {
      at(ms);
      platform.runs.at(-1).heard({ final, words: [{ text, score, startMs }] });
    },
    /** Levels up to `untilMs`: clicks louder than the voice, and `sounds` as [from, to, db, hissDb]. */
    levels(untilMs, sounds = []) {
      for (let ms = clock.monotonicMs(); ms < untilMs; ms += 10) {
        const [, , db, hissDb] =
          sounds.find(([from, to]) => ms >= from && ms < to) ??
          (ms % 330 < 20 ? [0, 0, -15, -12] : [0, 0, -60, -65]);
        at(ms + 10);
        platform.send({ db, hissDb });
      }
    },
  };
}

const FINAL = { final: true };

describe('the gate', () => {
  const times = (heard) =>
    acceptedKeywords(heard.map(([atMs, confidence]) => ({ atMs, confidence }))).map(
      ({ atMs }) => atMs,
    );

  it('accepts 0.6 and 300 ms, and nothing less', () => {
    expect(
      times([
        [0, 0.6],
        [299, 1],
        [300, 1],
        [900, 0.59],
      ]),
    ).toEqual([0, 300]);
  });

  it('goes by when words were said, and lets no refused word shut out another', () => {
    expect(
      times([
        [1100, 1],
        [1000, 0.2],
        [0, 1],
      ]),
    ).toEqual([0, 1100]);
  });
});

describe('words', () => {
  it.each([
    ['CHECK.', ['check']],
    ['Czech, cheque', ['check', 'check']],
    ['checkmate stopwatch abandoned going constructor', []],
    ['okay, go', ['go']],
    ['3 2 1 go', ['go']],
    ['let’s go', ['go']],
    ['I have to go', []],
    ['go get the other cube', []],
  ])('reads "%s" as %j', (text, words) => {
    const app = listening();
    app.hear(5000, text, FINAL);
    expect(app.words()).toEqual(words);
  });

  it('withdraws a Go that turns out to begin a sentence, but not one that later talk follows', () => {
    const [sentence, solve] = [listening(), listening()];
    for (const app of [sentence, solve]) app.hear(2000, 'go');
    expect(sentence.words()).toEqual(['go']);
    sentence.hear(2200, 'go away');
    solve.listener.expecting = 'solve';
    solve.hear(4000, 'go away');
    expect([sentence.words(), solve.words()]).toEqual([[], ['go']]);
  });

  it('takes a Go after a pause in the same transcript', () => {
    const app = listening();
    app.hear(1000, 'nice cube');
    app.hear(3000, 'nice cube go');
    app.hear(5000, 'nice cube go check');
    expect(app.words()).toEqual(['go', 'check']);
  });

  it.each(VOICE_LOCALES)('knows its own five words and the English ones in $name', ({ locale }) => {
    const app = listening({ locale });
    const spoken = [locale, 'en'].flatMap((each) =>
      KEYWORDS.map((word) => keywordNames(each)[word]),
    );
    spoken.forEach((text, index) => app.hear(2000 * (index + 1), text.toUpperCase(), FINAL));
    expect(app.words()).toEqual([...KEYWORDS, ...KEYWORDS]);
  });

  it('takes an adopted word, and the English words in an unknown locale', () => {
    const app = listening({ locale: 'xx', tuning: { adopted: { jack: 'check' } } });
    app.hear(3000, 'Jack done', FINAL);
    expect(app.words()).toEqual(['check', 'done']);
  });

  it('slots in a word that only the final has', () => {
    const app = listening();
    app.hear(2700, 'check');
    app.hear(4700, 'check done');
    app.hear(5500, 'check check done', FINAL);
    expect(app.accepted().map(({ atMs }) => atMs)).toEqual([2000, 3600, 4000]);
  });

  it('doesn’t date a word from a stray one that it replaces', () => {
    const app = listening();
    app.hear(2000, 'the');
    app.hear(5700, 'check');
    expect(app.accepted()).toMatchObject([{ atMs: 5000 }]);
  });

  it('ends with the keywords of the final, whatever the interims were', () => {
    const sentence = fc.array(
      fc.constantFrom('check', 'czech', 'done', 'stop', 'cancel', 'the', 'chuck'),
      {
        minLength: 1,
        maxLength: 6,
      },
    );
    const keywords = fc.array(fc.constantFrom('check', 'czech', 'done', 'cancel'), {
      minLength: 1,
    });
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(1500), sentence)), keywords, (interims, final) => {
        const app = listening();
        let ms = 5000;
        for (const [gapMs, words] of interims) app.hear((ms += gapMs), words.join(' '));
        app.hear(ms + 100, final.join(' '), FINAL);
        expect(app.words()).toEqual(final.map((word) => word.replace('czech', 'check')));
        expect(app.accepted().every(({ settled }) => settled)).toBe(true);
      }),
    );
  });
});

describe('times', () => {
  it.each([300, 750, 1200])(
    'finds the "s" of a Stop among louder clicks, %i ms later',
    (delayMs) => {
      const app = listening();
      app.levels(4000 + delayMs, [
        [4000, 4130, -58, -35],
        [4200, 4420, -22, -50],
      ]);
      app.hear(4000 + delayMs, 'stop');
      app.levels(4500 + delayMs, [[4200, 4420, -22, -50]]);
      const [stop] = app.accepted();
      expect(stop.source).toBe('burst');
      expect(Math.abs(stop.atMs - 4000)).toBeLessThanOrEqual(20);
    },
  );

  it('gives each of two quick words its own burst, though the second is louder', () => {
    const app = listening();
    app.levels(5100, [
      [4000, 4200, -28, -50],
      [4500, 4700, -20, -50],
    ]);
    app.hear(5100, 'done');
    app.hear(5100, 'done done', FINAL);
    const [first, second] = app.accepted();
    expect(Math.abs(first.atMs - 4000) + Math.abs(second.atMs - 4500)).toBeLessThanOrEqual(40);
  });

  it('finds a word that is two seconds late, and expects the next to be late too', () => {
    const app = listening();
    app.levels(6000, [[4000, 4200, -20, -50]]);
    app.hear(6000, 'done', FINAL);
    app.at(20_000);
    app.hear(20_000, 'done', FINAL);
    const [first, second] = app.accepted();
    expect(Math.abs(first.atMs - 4000)).toBeLessThanOrEqual(20);
    expect(second.atMs).toBeLessThan(18_800);
  });

  it('finds a Go that was held back until the first Check, and not the talk before it', () => {
    const app = listening();
    app.levels(14_700, [
      [2000, 2300, -15, -50],
      [5000, 5200, -25, -50],
      [14_000, 14_200, -20, -50],
    ]);
    app.hear(14_700, 'go check');
    const [go] = app.accepted();
    expect(go.undated).toBe(false);
    expect(Math.abs(go.atMs - 5000)).toBeLessThanOrEqual(20);
  });

  it('says that a held-back Go is undated when there are no levels', () => {
    const [held, repeated] = [listening(), listening()];
    held.hear(9000, 'go check');
    repeated.hear(9000, 'go go');
    expect(held.accepted().map(({ undated }) => undated)).toEqual([true, false]);
    expect(repeated.accepted()[0].undated).toBe(false);
  });

  it('uses the measured delay when there are only clicks', () => {
    const app = listening({ tuning: { delayMs: 450 } });
    app.levels(5000);
    app.hear(5000, 'check', FINAL);
    expect(app.accepted()).toMatchObject([{ atMs: 4550, source: 'delay' }]);
  });

  it('uses the measured delay when the meter is pinned', () => {
    const app = listening({ meter: 'coarse' });
    app.levels(5000, [[0, 5000, 0]]);
    app.hear(5000, 'check', FINAL);
    expect(app.accepted()).toMatchObject([{ atMs: 4300, source: 'delay' }]);
  });

  it('withdraws an unconfirmed word for which a working meter heard nothing', () => {
    const app = listening();
    app.levels(3000, [[2300, 2600, -20, -50]]);
    app.hear(3000, 'go', FINAL);
    app.levels(15_000);
    app.hear(15_000, 'check');
    expect(app.words()).toEqual(['go', 'check']);
    app.platform.runs[0].ended(null);
    expect(app.words()).toEqual(['go']);
  });
});

describe('the solver’s loudness', () => {
  it('shuts out no voice while it may be only the cube’s', () => {
    const solver = new SolverVoice();
    solver.learn(-10, 1, true);
    expect(solver.judge(-30)).toBe('unsure');
    solver.learn(-12, 2);
    expect(solver.judge(-30)).toBe('other');
  });
});

describe('the listener', () => {
  it('can be stopped from a handler, and still reports each word in order', () => {
    const app = listening();
    app.listener.on('keyword', () => app.listener.stop());
    app.hear(3000, 'check done');
    expect(app.accepted()).toMatchObject([
      { word: 'check', settled: true },
      { word: 'done', settled: true },
    ]);
    expect(app.platform.runs).toHaveLength(1);
  });

  it('announces a Check before withdrawing the Go that the same result rewrites', () => {
    const app = listening();
    const log = [];
    app.hear(2000, 'go');
    app.listener.on('keyword', ({ word }) => log.push(word));
    app.listener.on('withdrawn', () => log.push('withdrawn'));
    app.hear(4000, 'so check');
    expect(log).toEqual(['check', 'withdrawn']);
  });

  it('cuts no run short for a Stop that has proved to be talk', async () => {
    const app = listening();
    app.hear(2000, 'stop');
    const settled = app.listener.settle();
    app.hear(2200, 'stop it');
    await settled;
    app.at(4000);
    expect(app.platform.runs).toHaveLength(1);
  });

  it('is lost when the recogniser never starts', () => {
    const app = listening();
    const lost = [];
    app.listener.on('lost', ({ reason }) => lost.push(reason));
    app.at(60_000);
    expect(lost).toEqual(['failed']);
  });
});

describe('the keyword test', () => {
  it('gives each word a verdict, and measures the delay', () => {
    const app = listening();
    const said = (ms, text, score, delayMs) =>
      app.hear(ms, text, { final: true, score, startMs: ms - delayMs });
    said(2000, 'go', 0.9, 480);
    said(4000, 'check', 0.4, 900);
    said(6000, 'check', 0.9, 520);
    expect(trialDelayMs(app.state.trial)).toBeNull();
    said(6200, 'stop', 0.9, 500);
    said(8000, 'shop', 0.9, 500);
    app.hear(9000, 'done');
    const { trial } = app.state;
    expect(verdictsOf(trial)).toEqual([
      'accepted',
      'low-score',
      'accepted',
      'too-soon',
      'other-word',
      'pending',
    ]);
    expect([askedKeyword(trial), trialDelayMs(trial)]).toEqual(['stop', 500]);
  });

  it('offers a word heard twice in place of the one asked for', () => {
    const app = listening();
    app.hear(2000, 'go', FINAL);
    app.hear(4000, 'jack', FINAL);
    expect(mishearingOf(app.state.trial)).toBeNull();
    app.hear(6000, 'jack', FINAL);
    expect(mishearingOf(app.state.trial)).toEqual({ text: 'jack', keyword: 'check' });
    expect(mishearingOf(app.state.trial, { jack: 'check' })).toBeNull();
  });
});
