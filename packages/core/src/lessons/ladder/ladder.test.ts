import { describe, expect, it } from 'vitest';
import { findRung, ladderCaseIds, ladderRungs, nextRungCases, rungProgress, suggestRung } from '.';
import { TOP_TURNS, algCases, casesOfSet, casesWithIds, edgesOnly, isHome } from '../../cases';
import { applyMoves } from '../../cube';

const casesOf = (...ids) => ids.flatMap((id) => findRung(id).caseIds);
const standing = ({ known = [], lessons = [], ...rest }) => ({
  level: 'can',
  averageMs: null,
  knownCaseIds: new Set(known),
  completedLessonIds: new Set(lessons.map((id) => findRung(id).lessonId)),
  ...rest,
});

describe('the ladder', () => {
  it('teaches each of the 119 cases once', () => {
    expect([...ladderCaseIds].sort()).toEqual(algCases.map(({ id }) => id).sort());
  });

  it.each([
    ['OLL', 'two-look-oll'],
    ['PLL', 'two-look-pll'],
  ])('finishes any %s with at most one algorithm from each look', (set, id) => {
    const look = (states, { caseIds }) =>
      states.flatMap((state) => [
        state,
        ...casesWithIds(caseIds).flatMap(({ defaultAlg }) =>
          TOP_TURNS.map((turn) => applyMoves(state, `${turn} ${defaultAlg}`)),
        ),
      ]);
    for (const { stickerPattern } of casesOfSet(set)) {
      const results = findRung(id).batches.reduce(look, [stickerPattern]);
      const finished = (state) => TOP_TURNS.some((turn) => isHome(applyMoves(state, turn)));
      expect(results.some(finished)).toBe(true);
    }
  });

  it('makes the yellow cross from the edges alone, whatever the corners show', () => {
    const firstLook = casesWithIds(findRung('two-look-oll').batches[0].caseIds);
    for (const { stickerPattern } of casesOfSet('OLL')) {
      const angles = TOP_TURNS.map((turn) => edgesOnly(applyMoves(stickerPattern, turn)));
      const fits = firstLook.filter((shape) => angles.includes(edgesOnly(shape.stickerPattern)));
      expect(fits).toHaveLength(isHome(angles[0]) ? 0 : 1);
    }
  });
});

describe('the suggested rung', () => {
  const basics = ['four-stages', 'bottom-cross', 'finger-tricks'];
  const twoLook = casesOf('two-look-oll', 'two-look-pll');
  it.each([
    [{ level: 'never' }, 'four-stages'],
    [{ averageMs: 80_000, lessons: ['four-stages'] }, 'bottom-cross'],
    [{ averageMs: 80_000, lessons: basics }, 'two-look-oll'],
    [{ level: 'subGoal' }, 'two-look-oll'],
    [{ level: 'subGoal', averageMs: 70_000 }, 'four-stages'],
    [{ averageMs: 40_000, known: twoLook }, 'f2l'],
    [{ averageMs: 22_000 }, 'full-pll'],
    [{ averageMs: 22_000, known: casesOf('full-pll') }, 'plan-cross'],
    [{ averageMs: 12_000 }, 'full-oll'],
    [{ averageMs: 12_000, known: casesOf('full-oll') }, 'look-ahead'],
    [{ known: ladderCaseIds, lessons: ladderRungs.map(({ id }) => id) }, 'full-oll'],
  ])('follows level, times and known cases (%#)', (facts, id) => {
    expect(suggestRung(standing(facts)).id).toBe(id);
  });
});

describe('a rung', () => {
  const rung = findRung('two-look-oll');

  it('is finished by its cases, or by its lesson when it has none', () => {
    const learning = standing({ known: ['OLL-27'], lessons: ['two-look-oll', 'look-ahead'] });
    expect(rungProgress(rung, learning)).toEqual({ done: 1, total: 10, finished: false });
    expect(rungProgress(findRung('look-ahead'), learning).finished).toBe(true);
  });

  it('drills a few new cases at a time, and all of them once they are known', () => {
    expect(nextRungCases(rung, new Set(['OLL-45']))).toEqual(['OLL-44', 'OLL-2']);
    expect(nextRungCases(rung, new Set(['OLL-45', 'OLL-44', 'OLL-2']))).toHaveLength(4);
    expect(nextRungCases(rung, new Set(rung.caseIds))).toEqual(rung.caseIds);
  });
});
