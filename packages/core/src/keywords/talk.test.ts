import { describe, expect, it } from 'vitest';
import { COMMANDS, SpeechListener, VOICE_LOCALES, commandName } from '.';
import { FakeClock } from '../testing';
import { NO_MARKS, readVoiceSolve, reduceVoice } from '../timer';

const VOICE_DB = -22;
const WORD_MS = 300;
const DELAY_MS = 700;

/** The real listener and reducer in a room. Script it, and then play it with `at`. */
function room({ levels = true, locale = 'en-US' } = {}) {
  const clock = new FakeClock();
  const platform = { run: null, meter: null };
  const listener = new SpeechListener(
    {
      traits: { meter: 'fine', meterCanStarve: false, startsAfresh: false },
      beginRun: (_request, events) => ((platform.run = events), { abort() {} }),
      openMeter: (send) => ((platform.meter = send), () => {}),
    },
    clock,
  );
  let marks = NO_MARKS;
  const send = (event) => {
    marks = reduceVoice(marks, event);
    listener.expecting = readVoiceSolve(marks).phase === 'waiting' ? 'go' : 'solve';
  };
  const commands = [];
  listener.on('keyword', (heard) => send({ type: 'keyword', heard }));
  listener.on('revised', (heard) => send({ type: 'revised', heard }));
  listener.on('withdrawn', (withdrawal) => send({ type: 'withdrawn', ...withdrawal }));
  listener.on('command', ({ command }) => commands.push(command));
  listener.start(locale);
  platform.run.started();

  const sounds = [];
  const sound = (fromMs, underDb = 0, lengthMs = 250) =>
    sounds.push({ fromMs, toMs: fromMs + lengthMs, db: VOICE_DB - underDb });
  /** With a score it is a final. */
  const result = (atMs, text, score = null) =>
    clock.after(atMs - clock.monotonicMs(), () =>
      platform.run.heard({ final: score !== null, words: [{ text, score, startMs: null }] }),
    );
  /** One utterance of [word, when it is said, dB under the solver], delivered word by word. */
  const utter = (words) => {
    const textOf = (count) =>
      words
        .slice(0, count)
        .map(([text]) => text)
        .join(' ');
    words.forEach(([, atMs, underDb], index) => {
      sound(atMs, underDb);
      result(atMs + DELAY_MS, textOf(index + 1));
    });
    result(words.at(-1)[1] + DELAY_MS + 500, textOf(words.length), 0.9);
  };
  const say = (atMs, text, underDb = 0) => utter(wordsOf(atMs, text, underDb));
  return {
    send,
    sound,
    result,
    utter,
    say,
    commands,
    script: (words) => Object.entries(words).forEach(([atMs, text]) => say(Number(atMs), text)),
    at(untilMs) {
      while (clock.monotonicMs() < untilMs) {
        const ms = clock.monotonicMs();
        const heard = sounds.filter(({ fromMs, toMs }) => ms >= fromMs && ms < toMs);
        clock.advance(10);
        if (levels)
          platform.meter({ db: Math.max(-70, ...heard.map(({ db }) => db)), hissDb: -75 });
      }
      return readVoiceSolve(marks);
    },
  };
}

const wordsOf = (atMs, text, underDb) =>
  text.split(' ').map((word, index) => [word, atMs + index * WORD_MS, underDb]);

const SOLVE = { 2000: 'go', 5000: 'check', 11_000: 'check', 14_000: 'check', 20_000: 'done' };
const { 20_000: _done, ...UP_TO_PLL } = SOLVE;
const SPLITS_MS = [3000, 6000, 3000, 6000];

/** These sounds begin at their vowels, so the listener dates each a consonant's length early. */
const near = (ms) => expect.toSatisfy((value) => Math.abs(value - ms) <= 100, `about ${ms}`);

function expectWhole({ timing }, splitsMs = SPLITS_MS) {
  expect(timing.splitsMs).toEqual(splitsMs.map(near));
  expect([timing.doubtful, timing.splitsDoubtful]).toEqual([undefined, undefined]);
}

describe.each([true, false])('talk, with levels: %s', (levels) => {
  it.each([
    ['I am not done yet', 0],
    ['the bus stops here', 0],
    ['hold on stop it', 30],
    ['the city council said', 20],
    ['the city council said', 0],
    ['check this out', 0],
    ['go check the oven', 0],
    ['are you done', 0],
    ['well done', 0],
    ['stop it', 0],
  ])('"%s", %i dB down, changes nothing in F2L or in PLL', (text, underDb) => {
    const app = room({ levels });
    app.script(SOLVE);
    for (const atMs of [7000, 16_000]) app.say(atMs, text, underDb);
    expect(app.at(10_500)).toMatchObject({ phase: 'solving', splitsMs: [near(3000)] });
    expect(app.at(19_500).phase).toBe('solving');
    expectWhole(app.at(22_000));
  });

  it.each(['I have to go', 'go check the oven', 'we pack up and go'])(
    '"%s" starts nothing',
    (text) => {
      const app = room({ levels });
      app.say(2000, text);
      expect(app.at(6000).phase).toBe('waiting');
    },
  );

  it('times a solve from its Go, and not from a "let’s go" before it', () => {
    const app = room({ levels });
    app.script({ 2000: 'let’s go', 17_000: 'go', 27_000: 'done' });
    const { timing } = app.at(29_000);
    expect([timing.timeMs, timing.doubtful]).toEqual([near(10_000), undefined]);
  });

  it('takes keywords that are said together, or with a lead-in or a cheer', () => {
    const app = room({ levels });
    app.script({ 1100: 'three two one go', 5000: 'okay check' });
    app.utter([
      ['check', 9000],
      ['check', 9500],
      ['done', 10_000],
      ['yes', 10_400],
    ]);
    expectWhole(app.at(12_000), [3300, 3700, 500, 500]);
  });

  it('runs on when a word said before a tap arrives after it', () => {
    const app = room({ levels });
    app.sound(2000);
    app.result(3300, 'I’m done', 0.9);
    app.at(2400);
    app.send({ type: 'down', fingersBefore: 0, fingers: 1, atMs: 2350 });
    app.send({ type: 'up', fingers: 0, atMs: 2400 });
    expect(app.at(5000)).toMatchObject({ phase: 'solving', startedAtMs: 2400 });
  });
});

describe('another voice', () => {
  const over = (word, atMs, talk) =>
    [...wordsOf(atMs - 750, talk, 18), [word, atMs, 0]].sort((a, b) => a[1] - b[1]);

  it.each(['and now for the evening news', 'they could not stop the train'])(
    'costs no keyword when "%s" shares each one’s transcript',
    (talk) => {
      const app = room();
      for (const [atMs, word] of Object.entries(SOLVE)) app.utter(over(word, Number(atMs), talk));
      expectWhole(app.at(23_000));
    },
  );

  it.each(['stop', 'cancel'])('can’t end a solve with a quiet "%s"', (word) => {
    const app = room();
    app.script(SOLVE);
    app.say(16_500, word, 20);
    expectWhole(app.at(22_000));
  });

  it('does not shut out a solver who has moved away, and says the word again', () => {
    const app = room();
    app.script(UP_TO_PLL);
    for (const atMs of [20_000, 22_500]) app.say(atMs, 'done', 20);
    expect(app.at(22_000).phase).toBe('solving');
    expect(app.at(25_000).phase).toBe('stopped');
  });
});

describe('a keyword said over talk, with no levels', () => {
  const over = (word, atMs, before, after) => [
    [before, atMs - WORD_MS],
    [word, atMs],
    [after, atMs + WORD_MS],
  ];
  const without = (atMs) =>
    Object.fromEntries(Object.entries(SOLVE).filter(([at]) => Number(at) !== atMs));

  it('counts where it breaks into the sentence', () => {
    const app = room({ levels: false });
    for (const [atMs, word] of Object.entries(SOLVE))
      app.utter(over(word, Number(atMs), 'weather', 'tonight'));
    expectWhole(app.at(23_000));
  });

  it('starts nothing where a Go reads on, until a Check bears it out', () => {
    const app = room({ levels: false });
    app.script(without(2000));
    app.utter(over('go', 2000, 'will', 'rain'));
    expect(app.at(5000).phase).toBe('waiting');
    expect(app.at(7000)).toMatchObject({ phase: 'solving', startedAtMs: 2000 });
    expect(app.at(23_000).timing).toMatchObject({ splitsMs: SPLITS_MS, doubtful: true });
  });

  it('fills a missing stage with a Check that reads on, and queries the splits', () => {
    const app = room({ levels: false });
    app.script(without(11_000));
    app.utter(over('check', 11_000, 'pass', 'the'));
    expect(app.at(23_000).timing).toMatchObject({ splitsMs: SPLITS_MS, splitsDoubtful: true });
  });

  it('stops nothing by itself in a language whose sentences are not known', () => {
    const app = room({ levels: false, locale: 'de-DE' });
    app.script(SOLVE);
    app.say(16_000, 'noch nicht fertig');
    expect(app.at(19_500).phase).toBe('solving');
  });
});

describe('dating a keyword', () => {
  it.each([
    ['done', 1100],
    ['done yes', 1100],
    ['done', 600],
  ])('is not misled by a louder "Yes!", given "%s" %i ms late', (text, delayMs) => {
    const app = room();
    app.script(UP_TO_PLL);
    app.sound(20_000);
    app.sound(20_440, -10, 350);
    app.result(20_000 + delayMs, 'done');
    app.result(21_600, text, 0.9);
    expect(app.at(22_000).timing.timeMs).toEqual(near(18_000));
  });

  it.each([250, 300])('is not misled by an "okay" of %i ms before Go', (okayMs) => {
    const app = room();
    app.sound(1700, -3, okayMs);
    app.sound(2000, 0, 280);
    app.result(2500, 'okay go', 0.9);
    expect(app.at(4000).startedAtMs).toEqual(near(2000));
  });

  it('queries a Done that either of two sounds could be', () => {
    const app = room();
    app.script(UP_TO_PLL);
    for (const atMs of [19_200, 20_000]) app.sound(atMs);
    app.result(20_400, 'done', 0.9);
    expect(app.at(22_000).timing.doubtful).toBe(true);
  });

  it('offers the time of a Done that was not recognised, and had to be said again', () => {
    const app = room();
    app.script({ ...UP_TO_PLL, 22_500: 'done' });
    app.sound(20_000);
    expect(app.at(25_000).timing).toMatchObject({ timeMs: near(20_500), earlierMs: near(18_000) });
  });

  it('offers the time of a Done that was taken for talk', () => {
    const app = room({ levels: false });
    app.script({ ...UP_TO_PLL, 19_700: 'nearly done tonight', 23_000: 'done' });
    expect(app.at(22_500)).toMatchObject({ phase: 'solving', missedStop: true });
    expect(app.at(25_000).timing.earlierMs).toBe(18_000);
  });

  it.each([
    [false, null],
    [true, SPLITS_MS.map(near)],
  ])('of two Checks that arrive as one result needs levels: %s', (levels, splitsMs) => {
    const app = room({ levels });
    app.script({ 2000: 'go', 14_000: 'check', 20_000: 'done' });
    for (const atMs of [5000, 11_000]) app.sound(atMs);
    app.result(11_700, 'check check', 0.9);
    expect(app.at(22_000).timing).toMatchObject({ timeMs: near(18_000), splitsMs });
  });
});

describe('a recogniser’s habits', () => {
  const arrivals = Object.entries(SOLVE).map(([atMs, word], index) => ({
    atMs: Number(atMs) + DELAY_MS,
    word,
    soFar: Object.values(SOLVE)
      .slice(0, index + 1)
      .join(' '),
  }));

  it('keeps a whole solve whose one final scores under 0.6, and doubts it', () => {
    const app = room({ levels: false });
    for (const { atMs, soFar } of arrivals) app.result(atMs, soFar);
    app.result(21_200, 'go check check check done', 0.55);
    expect(app.at(22_000).timing).toMatchObject({ splitsMs: SPLITS_MS, doubtful: true });
  });

  it('keeps a solve whose "go check" is rewritten as one other word', () => {
    const app = room({ levels: false });
    app.result(2700, 'go');
    app.result(5700, 'go check');
    app.result(6200, 'gotcha', 0.9);
    app.script({ 11_000: 'check', 14_000: 'check', 20_000: 'done' });
    expect(app.at(22_000).timing).toMatchObject({ splitsMs: SPLITS_MS, doubtful: true });
  });

  // Each result is [ms after the word's first, text, score].
  it.each([
    [
      'each final twice',
      ({ word }) => [
        [0, word],
        [400, word, 0.9],
        [740, word, 0.9],
      ],
    ],
    [
      'only finals, each twice',
      ({ word }) => [
        [0, word, 0.9],
        [340, word, 0.9],
      ],
    ],
    [
      'each final again a second later',
      ({ word }) => [
        [0, word],
        [300, word, 0.9],
        [1500, word, 0.9],
      ],
    ],
    [
      'all the words so far',
      ({ soFar }) => [
        [0, soFar],
        [400, soFar, 0.9],
      ],
    ],
    [
      'all the words, only in finals',
      ({ word, soFar }) => [
        [0, word],
        [400, soFar, 0.9],
      ],
    ],
    [
      'only finals of all the words, twice',
      ({ soFar }) => [
        [0, soFar, 0.9],
        [500, soFar, 0.9],
      ],
    ],
  ])('gives the right splits and no phantom solve for %s', (_, resultsOf) => {
    const app = room({ levels: false });
    for (const arrival of arrivals) {
      for (const [afterMs, ...result] of resultsOf(arrival))
        app.result(arrival.atMs + afterMs, ...result);
    }
    expect(app.at(23_000).timing.splitsMs).toEqual(SPLITS_MS);
    app.send({ type: 'closed' });
    expect(app.at(26_000).phase).toBe('waiting');
  });

  it('takes two quick Checks from one that sends only finals', () => {
    const app = room({ levels: false });
    for (const [atMs, word] of [
      [2000, 'go'],
      [4000, 'check'],
      [4450, 'check'],
    ])
      app.result(atMs, word, 0.9);
    expect(app.at(6000).splitsMs).toEqual([2000, 450]);
  });
});

describe('commands', () => {
  it.each(VOICE_LOCALES)('are heard in $name, and in English', ({ locale }) => {
    const app = room({ levels: false, locale });
    const names = [locale, 'en'].flatMap((each) =>
      COMMANDS.map((command) => commandName(command, each)),
    );
    names.forEach((name, index) => app.say(3000 * (index + 1), name));
    app.at(35_000);
    expect(app.commands).toEqual([...COMMANDS, ...COMMANDS]);
  });

  it.each([
    ['+2', ['plusTwo']],
    ['D.N.F.', ['dnf']],
    ['okay new scramble', ['newScramble']],
    ['two plus two', []],
    ['delete that photo', []],
    ['that was nearly a DNF', []],
    ['check plus two', []],
  ])('"%s" gives %j', (text, commands) => {
    const app = room();
    app.say(2000, text);
    app.at(8000);
    expect(app.commands).toEqual(commands);
  });

  it('acts once where no final comes, and not on a low score', () => {
    const app = room({ levels: false });
    app.result(2000, 'plus two');
    app.at(3300);
    expect(app.commands).toEqual(['plusTwo']);
    app.result(6000, 'plus two', 0.9);
    app.result(9000, 'delete that');
    app.result(9600, 'delete that', 0.5);
    app.at(12_000);
    expect(app.commands).toEqual(['plusTwo']);
  });

  it('does nothing during a solve, or in a quieter voice', () => {
    const app = room();
    app.script({ ...SOLVE, 8000: 'delete that' });
    expectWhole(app.at(22_000));
    app.send({ type: 'closed' });
    app.say(25_000, 'delete that', 20);
    app.at(29_000);
    expect(app.commands).toEqual([]);
  });
});
