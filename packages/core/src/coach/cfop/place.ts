import type { Colour } from '../../cube';
import type { Stage } from '../../results';
import { notationOf, pagesInto } from './overview';
import type { CfopPage } from './page';

/** A move in a plan. The page goes by its cube and moves, since the plan is made afresh. */
export interface PagePlace {
  stage: Stage;
  now: string;
  moves: string;
  /** How many of the moves have been made. */
  move: number;
}

/** An unfinished solve, with the choices that its plan was made from. */
export interface CfopPlace extends PagePlace {
  stickers: string;
  scramble?: string;
  cross: Colour;
  oneLook: boolean;
  /** It has only been opened, so another solve may take its place without a question. */
  untouched?: boolean;
}

export interface Position {
  index: number;
  move: number;
  /** A real cube would first have to catch up with this page. */
  jumped: boolean;
}

export function placeOn(page: CfopPage, move: number): PagePlace {
  return { stage: page.stage, now: page.before, moves: notationOf(page), move };
}

export function startOfStage(stage: Stage, pages: readonly CfopPage[]): Position {
  return { index: pagesInto(stage, pages).length - 1, move: 0, jumped: true };
}

/** If what the solver knows has since changed the plan, they may have to catch up with it. */
export function positionOf(place: PagePlace, pages: readonly CfopPage[]): Position {
  const index = pages.findIndex(({ before }) => before === place.now);
  if (index < 0) return startOfStage(place.stage, pages);
  return notationOf(pages[index]) === place.moves
    ? { index, move: place.move, jumped: false }
    : { index, move: 0, jumped: place.move > 0 };
}
