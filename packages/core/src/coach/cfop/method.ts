import type { SolverLevel } from '@cube-timer/shared/records';
import { COLOUR_NAMES, type Colour } from '../../cube';
import { BOTTOM_EDGES, areSolved, holdsWith, turned } from '../../cube/held-cube';
import { cheapest } from './choosing';
import { PAIR_SLOTS, openSlots } from './slots';

export type CoachMethod = 'beginner' | 'cfop';

export const CROSS_COLOURS = Object.keys(COLOUR_NAMES) as Colour[];

/** The seven steps seldom get this fast. */
const CFOP_UNDER_MS = 45_000;

/** The method that someone solves by, as far as their records tell. */
export function usualMethod(solver: {
  level: SolverLevel;
  averageMs: number | null;
  knownCaseCount: number;
}): CoachMethod {
  const { level, averageMs, knownCaseCount } = solver;
  const isFast = (averageMs ?? Infinity) < CFOP_UNDER_MS;
  return level === 'subGoal' || isFast || knownCaseCount > 0 ? 'cfop' : 'beginner';
}

/** The colour on which a part-solved cube has got furthest, or else the usual one. */
export function crossColourOf(stickers: string, usual: Colour): Colour {
  return cheapest([usual, ...CROSS_COLOURS], (colour) => {
    const held = turned(stickers, holdsWith(stickers, colour, 'D')[0]);
    return areSolved(held, BOTTOM_EDGES) ? openSlots(held).length : PAIR_SLOTS.length + 1;
  });
}
