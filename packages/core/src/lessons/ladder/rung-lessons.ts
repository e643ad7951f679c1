// Apart from `ladder`, so that the routine can read the rungs without loading their lessons.
import { findCase, viewerGroups, type AlgCase, type CaseSet } from '../../cases';
import bottomCross from '../../content/ladder/bottom-cross.json' with { type: 'json' };
import f2l from '../../content/ladder/f2l.json' with { type: 'json' };
import fingerTricks from '../../content/ladder/finger-tricks.json' with { type: 'json' };
import fourStages from '../../content/ladder/four-stages.json' with { type: 'json' };
import fullOll from '../../content/ladder/full-oll.json' with { type: 'json' };
import fullPll from '../../content/ladder/full-pll.json' with { type: 'json' };
import lookAhead from '../../content/ladder/look-ahead.json' with { type: 'json' };
import planCross from '../../content/ladder/plan-cross.json' with { type: 'json' };
import twoLookOll from '../../content/ladder/two-look-oll.json' with { type: 'json' };
import twoLookPll from '../../content/ladder/two-look-pll.json' with { type: 'json' };
import { formatMoves, invertMoves, parseMoves } from '../../cube';
import type { Random } from '../../interfaces';
import { pairPageMaker, type PairEntry } from './pair-lesson';
import type { Rung } from '.';
import type { Claim, Lesson, LessonCube, LessonPage, WatchPage } from '..';

/** A demonstration of a library case, so that a lesson can't drift from the algorithm it teaches. */
interface CasePage {
  kind: 'case';
  caseId: string;
  title: string;
  text: string;
  /** What each group of moves is for, in place of the triggers' names. */
  names?: readonly string[];
  edgesOnly?: boolean;
  view?: LessonCube['view'];
}

type RungPages = readonly ((LessonPage | CasePage | PairEntry) & Pick<LessonPage, 'part'>)[];

/** JSON has no literal types, so tests vouch for the cast. */
const PAGES = {
  'four-stages': fourStages,
  'bottom-cross': bottomCross,
  'finger-tricks': fingerTricks,
  'two-look-oll': twoLookOll,
  'two-look-pll': twoLookPll,
  f2l,
  'full-pll': fullPll,
  'plan-cross': planCross,
  'look-ahead': lookAhead,
  'full-oll': fullOll,
} as Record<string, RungPages>;

const STAGING: Record<CaseSet, Pick<LessonCube, 'focus' | 'starts'> & { ends: Claim }> = {
  F2L: {
    focus: ['WGO', 'GO', 'G', 'O'],
    starts: { solvedTo: 'cross' },
    ends: { solvedTo: 'cube' },
  },
  OLL: { focus: ['stickers Y'], starts: { solvedTo: 'f2l' }, ends: { solvedTo: 'cube' } },
  PLL: { focus: ['layer U', 'centres'], starts: { solvedTo: 'oll' }, ends: { solvedTo: 'cube' } },
};

const YELLOW_EDGES = ['Y', 'YG', 'YO', 'YB', 'YR'];

function demonstrate({ caseId, title, text, names, edgesOnly, view }: CasePage): WatchPage {
  const algCase = findCase(caseId);
  if (!algCase) throw new RangeError(`There is no case ${caseId}.`);
  const { focus, starts, ends } = STAGING[algCase.set];
  const setup = formatMoves(invertMoves(parseMoves(algCase.defaultAlg)));
  return {
    kind: 'watch',
    title,
    text,
    cube: { setup, starts, view, focus: edgesOnly ? YELLOW_EDGES : focus },
    moves: viewerGroups(algCase.groupedAlg, names),
    ends,
  };
}

/** Its exercises are drawn afresh each time, and it always has the same number of pages. */
export function rungLesson({ id, lessonId, title, summary }: Rung, random: Random): Lesson {
  const pairPage = pairPageMaker(random);
  const pages = PAGES[id].map((page) => {
    if ('cube' in page) return page;
    return { ...(page.kind === 'case' ? demonstrate(page) : pairPage(page)), part: page.part };
  });
  return { id: lessonId, title, summary, pages };
}

/** The library case that a page of the rung's lesson teaches, if it teaches one. */
export function caseOnPage(
  { id }: Rung,
  pageIndex: number,
): { algCase: AlgCase; byEdges: boolean } | undefined {
  const page = PAGES[id][pageIndex];
  if (page.kind !== 'case') return undefined;
  const algCase = findCase(page.caseId);
  return algCase && { algCase, byEdges: page.edgesOnly ?? false };
}
