import { movesOf } from '../../playback';
import { coachPages, type CoachPage } from './coach-pages';
import type { StepNumber } from './find-step';
import { likelySlips, mendingPage, type Slip } from './slips';
import { beginnerSteps } from './steps';

/** Where a learner is in a coached solve. It holds cubes, so it outlives a change to the planner. */
export interface CoachPlace {
  source: 'scan' | 'practice';
  /** The cube as the coach first saw it. */
  start: string;
  /** The `before` of the open page. */
  now: string;
  /** How many of that page's moves have been made. */
  move: number;
  step: StepNumber;
  /** The moves really made from `now`, after a slip that is being put right. */
  slip?: string;
  /** Whether one of this step's questions needed help. */
  helped?: boolean;
}

export function placeAt(
  from: Pick<CoachPlace, 'source' | 'start'> & Partial<CoachPlace>,
  { before, step }: CoachPage,
): CoachPlace {
  const helped = from.step === step && from.helped === true;
  return { source: from.source, start: from.start, now: before, move: 0, step, helped };
}

/** The likely slips. Until a mending has begun, it may be the picture that was chosen wrongly. */
export function slipsAt({ slip, move }: CoachPlace, page: CoachPage): Slip[] {
  if (slip === undefined || move === 0) return likelySlips(page, move);
  return likelySlips(mendingPage(page, slip), move).map((again) => ({
    ...again,
    moves: `${slip} ${again.moves}`.trim(),
  }));
}

/** Putting a slip right in more moves than this is harder than going on from it. */
const MOST_MOVES_TO_MEND = 8;

/** Carries on from a slip, and never gives up a finished step to do so. */
export function placeAfterSlip(place: CoachPlace, page: CoachPage, slip: Slip): CoachPlace {
  const isLong = movesOf(mendingPage(page, slip.moves).groups).length > MOST_MOVES_TO_MEND;
  const afresh = isLong ? coachPages(slip.cube).at(0) : undefined;
  return afresh?.step === page.step
    ? placeAt({ ...place, start: slip.cube }, afresh)
    : { ...place, slip: slip.moves, move: 0 };
}

/** The pages that a place belongs to. One of them starts at `now`. */
export function pagesAround({ start, now }: Pick<CoachPlace, 'start' | 'now'>): CoachPage[] {
  const pages = coachPages(start);
  return pages.some(({ before }) => before === now) ? pages : coachPages(now);
}

/**
 * The lessons that are done once the page at `index` is passed. A scanned cube shows the steps
 * before the coach's first as done too; a practice scramble that happens to skip them doesn't.
 */
export function lessonsDoneBy(
  pages: readonly CoachPage[],
  index: number,
  source: CoachPlace['source'],
): string[] {
  const first = source === 'scan' ? 1 : pages[0].step;
  const next = pages[index + 1]?.step ?? Infinity;
  return beginnerSteps
    .filter(({ number }) => number >= first && number < next)
    .map(({ lessonId }) => lessonId);
}
