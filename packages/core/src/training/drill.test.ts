import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../testing';
import { NO_MARKS } from '../timer';
import {
  answerDrill,
  deriveProgress,
  readDrillClock,
  reduceDrillClock,
  startDrill,
  summariseDrill,
} from '.';

const attempt = (caseId, correct, timeMs = null) => ({
  caseId,
  correct,
  timeMs,
  at: 1,
  day: '2027-01-06',
});
const progressFrom = (attempts) => (caseId) =>
  deriveProgress(
    caseId,
    attempts.filter((each) => each.caseId === caseId),
  );

function play(caseIds, answers, seed = 1) {
  const random = seededRandom(seed);
  let drill = startDrill(caseIds, progressFrom([]), random);
  for (const [correct, timeMs] of answers) {
    const answer = attempt(drill.round[0], correct, timeMs);
    drill = answerDrill(drill, answer, progressFrom([...drill.answers, answer]), random);
  }
  return drill;
}

describe('the order of a drill', () => {
  it('shows every case once before any repeats, and none twice running', () => {
    const answers = fc.array(fc.tuple(fc.boolean(), fc.nat(9000)), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 7 }), answers, fc.nat(), (size, given, seed) => {
        const shown = play([...'abcdefg'].slice(0, size), given, seed).answers.map((a) => a.caseId);
        expect(shown.join('')).not.toMatch(/(.)\1/);
        for (let from = 0; from < shown.length; from += size) {
          const round = shown.slice(from, from + size);
          expect(new Set(round).size).toBe(round.length);
        }
      }),
    );
  });

  it('puts the missed first, then the slow from the slowest, and shuffles the rest', () => {
    const progressOf = progressFrom([
      ...[...'abc'].map((id) => attempt(id, true, 2000)),
      attempt('d', true, 4000),
      attempt('e', true, 6000),
      attempt('f', false),
    ]);
    const rounds = [1, 2, 3, 4, 5, 6].map((seed) =>
      startDrill([...'abcdefg'], progressOf, seededRandom(seed)).round.join(''),
    );
    for (const round of rounds) expect(round).toMatch(/^fed/);
    expect(new Set(rounds).size).toBeGreaterThan(1);
  });
});

it('sums a drill up, timing only the correct answers', () => {
  const answers = [[true, 2000], [false, 9000], [true, 3000], [true]];
  expect(summariseDrill(play(['a'], answers))).toEqual({
    attempts: 4,
    correct: 3,
    meanMs: 2500,
    cases: [{ caseId: 'a', attempts: 4, correct: 3, meanMs: 2500 }],
    missedCaseIds: ['a'],
  });
});

describe('the drill’s clock', () => {
  const said = (word, atMs, confidence = 0.9) => ({
    type: 'keyword',
    heard: { id: atMs, word, atMs, confidence, source: 'word', settled: false },
  });
  const after = (...events) => readDrillClock(events.reduce(reduceDrillClock, NO_MARKS));

  it.each([
    ['done', true],
    ['stop', true],
    ['cancel', false],
  ])('takes "%s" as correct: %s, timed from when Go was said', (word, correct) => {
    expect(after(said('go', 1000), said(word, 3400))).toMatchObject({ correct, timeMs: 2400 });
  });

  it('ignores a Done with no Go, an unsure one and one that is taken back', () => {
    expect(after(said('done', 500)).phase).toBe('waiting');
    expect(after(said('go', 0), said('done', 900, 0.5)).phase).toBe('running');
    const withdrawn = { type: 'withdrawn', id: 900 };
    expect(after(said('go', 0), said('done', 900), withdrawn).phase).toBe('running');
  });

  it('keeps a Go for the next case that was said before the last was stored', () => {
    expect(after(said('go', 0), said('done', 900), said('go', 1500), { type: 'reset' })).toEqual({
      phase: 'running',
      startedAtMs: 1500,
      asked: false,
    });
  });

  it('is stopped by a touch, which gives no answer', () => {
    const down = { type: 'down', fingersBefore: 0, fingers: 1, atMs: 1800 };
    expect(after(said('go', 0), down)).toEqual({ phase: 'touched', timeMs: 1800, held: true });
  });
});
