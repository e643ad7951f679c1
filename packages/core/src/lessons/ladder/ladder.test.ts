import { describe, expect, it } from 'vitest';
import {
  findRung,
  likelyKnownSets,
  placementChanges,
  withAnswer,
  ladderCaseIds,
  ladderRungs,
  nextRungCases,
  rungProgress,
  suggestRung,
} from '.';
import { TOP_TURNS, algCases, casesOfSet, casesWithIds, edgesOnly, isHome } from '../../cases';
import { applyMoves } from '../../cube';

const casesOf = (...ids) => ids.flatMap((id) => findRung(id).caseIds);
const lessonIds = (ids) => new Set(ids.map((id) => findRung(id)?.lessonId ?? id));
const standing = ({ known = [], lapsed = [], lessons = [], today = [], paceMs = 60_000 }) => ({
  paceMs,
  knownCaseIds: new Set(known),
  lapsedCaseIds: new Set(lapsed),
  completedLessonIds: lessonIds([...lessons, ...today]),
  todaysLessonIds: lessonIds(today),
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
    [{ paceMs: 180_000 }, 'none', 'four-stages'],
    [{ lessons: ['four-stages'] }, 'none', 'bottom-cross'],
    [{ lessons: ['four-stages'], today: ['bottom-cross'] }, 'none', 'bottom-cross'],
    [{ lessons: basics }, 'none', 'two-look-oll'],
    [{ known: twoLook }, 'none', 'bottom-cross'],
    [{ known: twoLook }, 'f2l', 'f2l'],
    [{ known: casesOf('f2l') }, 'oll', 'finger-tricks'],
    [{ known: twoLook.slice(0, 3) }, 'none', 'four-stages'],
    [{ known: [...twoLook, ...casesOf('full-pll')] }, 'none', 'f2l'],
    [{ paceMs: 40_000 }, 'none', 'two-look-oll'],
    [{ paceMs: 40_000, known: twoLook }, 'none', 'f2l'],
    [{ paceMs: 40_000, known: twoLook.slice(1), lapsed: [twoLook[0]] }, 'none', 'f2l'],
    [{ paceMs: 22_000 }, 'none', 'full-pll'],
    [{ paceMs: 22_000, lessons: ['placement'] }, 'none', 'two-look-oll'],
    [{ paceMs: 28_000, lessons: ['two-look-oll'] }, 'none', 'two-look-oll'],
    [{ paceMs: 16_000 }, 'none', 'plan-cross'],
    [{ paceMs: 13_000 }, 'none', 'full-oll'],
    [{ known: ladderCaseIds, lessons: ladderRungs.map(({ id }) => id) }, 'none', undefined],
    [{}, 'pll', 'four-stages'],
    [{ lessons: basics }, 'pll', 'two-look-oll'],
    [{ known: casesOf('two-look-oll') }, 'oll', 'two-look-pll'],
    [{ known: casesOf('two-look-pll'), lessons: basics }, 'pll', 'two-look-oll'],
    [{ known: twoLook }, 'pll', undefined],
    [{ known: twoLook, paceMs: 28_000 }, 'pll', 'full-pll'],
    [{ known: [...twoLook, ...casesOf('f2l')] }, 'pll', 'full-pll'],
    [{ lessons: basics }, 'cross', undefined],
    [{ paceMs: 20_000 }, 'f2l', 'look-ahead'],
  ])('follows times, known cases and the weakest stage (%#)', (facts, stage, id) => {
    expect(suggestRung(standing(facts), stage)?.id).toBe(id);
  });
});

describe('placement', () => {
  const ids = (rungs) => rungs.map(({ id }) => id).join(' ');

  it('suggests sets by the average, and those that are known', () => {
    expect(ids(likelyKnownSets(standing({ known: casesOf('f2l') })))).toBe('f2l');
    expect(ids(likelyKnownSets(standing({ paceMs: 16_000 })))).toBe(
      'two-look-oll two-look-pll f2l full-pll',
    );
  });

  it('takes a full set to include its two-look one', () => {
    const sets = withAnswer([], findRung('full-pll'), true);
    expect(ids(sets)).toBe('two-look-pll full-pll');
    expect(ids(withAnswer(sets, findRung('full-pll'), false))).toBe('two-look-pll');
    expect(withAnswer(sets, findRung('two-look-pll'), false)).toEqual([]);
  });

  it('changes only what the answers contradict', () => {
    const position = standing({ known: ['PLL-T', 'F2L-1', ...casesOf('two-look-oll')] });
    expect(placementChanges([findRung('two-look-pll')], position)).toEqual({
      known: casesOf('two-look-pll').slice(1),
      forgotten: casesOf('two-look-oll'),
    });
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
    expect(nextRungCases(rung, new Set(['OLL-45']))).toEqual(['OLL-44', 'OLL-2', 'OLL-27']);
    expect(nextRungCases(rung, new Set(rung.caseIds))).toEqual(rung.caseIds);
  });
});
