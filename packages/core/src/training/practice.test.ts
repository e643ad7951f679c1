import { describe, expect, it } from 'vitest';
import {
  TOP_TURNS,
  algCases,
  casesOfSet,
  drillTimes,
  edgesOnly,
  findCase,
  patternOf,
} from '../cases';
import { SOLVED_FACELETS, applyMoves, formatMoves, namedByCentres } from '../cube';
import { movesOf } from '../playback';
import { seededRandom } from '../testing';
import { practisingDevice } from '../testing/training';
import { practiceId, summariseDrill } from '.';
import { cardSetup, drillCard, triggersToCopy } from './drill-card';
import { practiceScramble } from './practice-scramble';
import { practiceTrend } from './practice-trend';
import { afterQuizAnswer, quizQuestion } from './quiz';

const random = seededRandom(14);
const many = (count, make) => Array.from({ length: count }, make);

describe('stage practice', () => {
  it.each([
    ['f2l', /^.{16}R.{8}F..D.DDD.D.{8}L.{8}B.$/],
    ['lastLayer', /^.{12}R{6}...F{6}D{9}...L{6}...B{6}$/],
  ])('deals %s scrambles that leave the earlier stages solved', (practice, solved) => {
    const cubes = many(100, () => applyMoves(SOLVED_FACELETS, practiceScramble(practice, random)));
    for (const cube of cubes) expect(cube).toMatch(solved);
    expect(new Set(cubes).size).toBeGreaterThan(95);
  });

  it('stores no solve and no case’s progress', async () => {
    const { progressIndex, records } = await practisingDevice({ level: 'can', goalMs: null });
    for (const id of 'abc') {
      await progressIndex.recordAttempt({
        id,
        caseId: practiceId('f2l'),
        correct: true,
        timeMs: 9000,
      });
    }
    await records.flushed();
    expect(progressIndex.progressOf(practiceId('f2l')).history).toHaveLength(3);
    expect([records.list('solve'), records.list('algProgress')]).toEqual([[], []]);
  });

  it('follows the times of one length of cross, without false starts or untimed ones', () => {
    const history = [5000, 200, 4000, null, 9000, 3009, 6000].map((timeMs, at) => ({
      timeMs,
      at,
      turns: 4,
    }));
    const trend = practiceTrend('cross', [...history, { timeMs: 1000, at: 9, turns: 3 }], 4);
    expect(trend).toMatchObject({
      bestMs: 3000,
      ao5Ms: 5000,
      ao12Ms: null,
      momentsMs: [0, 2, 4, 5, 6],
    });
  });
});

describe('a drill', () => {
  it('counts no false start as a time', () => {
    const answers = [170, 700, 2000].map((timeMs) => ({ caseId: 'PLL-T', correct: true, timeMs }));
    expect(drillTimes(answers)).toEqual({ bestMs: 2000, recentMs: 2000 });
    expect(summariseDrill({ caseIds: ['PLL-T'], answers })).toMatchObject({
      correct: 3,
      meanMs: 2000,
    });
    expect(drillTimes([{ ...answers[1], caseId: 'F2L-1' }]).bestMs).toBe(700);
  });

  it.each([
    ['OLL-45', 'Line', 2],
    ['OLL-44', 'L', 4],
    ['OLL-2', 'Dot', 1],
  ])('shows %s in the first look as the %s, whose moves make a cross', (id, title, angles) => {
    const card = drillCard(findCase(id), true);
    expect(card.title).toBe(title);
    const setups = many(30, () => cardSetup(card, random));
    // The corners may be mixed before the setup.
    const start = applyMoves(SOLVED_FACELETS, findCase('OLL-27').defaultAlg);
    for (const { moves, lineUp } of setups) {
      const after = applyMoves(start, `${moves} ${lineUp} ${card.algCase.defaultAlg}`);
      expect(edgesOnly(after)).toMatch(/^.U.UUU.U/);
    }
    expect(new Set(setups.map(({ lineUp }) => lineUp)).size).toBe(angles);
  });

  it.each([
    ['F2L', 'OLL-21'],
    ['OLL', 'PLL-Y'],
  ])('sets up every %s case with the top left as its words allow', (set, mixer) => {
    const start = applyMoves(SOLVED_FACELETS, findCase(mixer).defaultAlg);
    for (const algCase of casesOfSet(set)) {
      const { moves, lineUp } = cardSetup(drillCard(algCase, false), random);
      expect(patternOf(applyMoves(start, `${moves} ${lineUp}`), set)).toBe(algCase.stickerPattern);
    }
  });

  it('has every algorithm copied whole, a trigger at a time', () => {
    for (const { groupedAlg, defaultAlg } of algCases) {
      expect(formatMoves(movesOf(triggersToCopy(groupedAlg).flat()))).toBe(defaultAlg);
    }
    const parts = triggersToCopy(findCase('OLL-2').groupedAlg).map((part) =>
      formatMoves(movesOf(part)),
    );
    expect(parts).toEqual(["F R U R' U'", "F' f", "R U R' U' f'"]);
  });
});

describe('the quiz', () => {
  it.each(['PLL', 'OLL'])('shows an %s that only its answer solves, among four choices', (set) => {
    for (const { answer, stickers, choices } of many(60, () =>
      quizQuestion(casesOfSet(set), {}, random),
    )) {
      const cube = namedByCentres(stickers);
      const solves = ({ defaultAlg }) =>
        TOP_TURNS.map((turn) => applyMoves(cube, `${turn} ${defaultAlg}`)).some((after) =>
          set === 'OLL' ? /^U{9}/.test(after) : /^.{9}(.)\1\1.{6}(.)\2\2.{15}(.)\3\3/.test(after),
        );
      expect(choices).toHaveLength(4);
      expect(choices.filter(solves)).toEqual([answer]);
    }
  });

  it('asks a missed case most, and none twice running', () => {
    const cases = casesOfSet('PLL').slice(0, 4);
    const runs = afterQuizAnswer(
      Object.fromEntries(cases.map(({ id }) => [id, 3])),
      cases[0].id,
      false,
    );
    const asked = many(200, () => quizQuestion(cases, runs, random, cases[1]).answer);
    expect(asked).not.toContain(cases[1]);
    expect(asked.filter((each) => each === cases[0]).length).toBeGreaterThan(140);
  });
});
