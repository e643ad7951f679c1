import { TOP_TURNS } from '../../cases';
import { turned } from '../../cube/held-cube';
import { cheapest } from './choosing';
import { pairMoves, type PairMoves } from './pair-moves';
import { coloursOf, openSlots, slotsTrapping, type PairSlot } from './slots';
import type { Solver } from './solver';

// Nothing here looks at a piece of the last layer, so no pair is ever picked for a lucky skip.

/** A trigger that takes a piece out of a slot where it doesn't belong. */
export interface Lift {
  from: PairSlot;
  moves: string;
}

/** All that it takes to solve one pair. */
export interface Route {
  slot: PairSlot;
  colours: string;
  lifts: Lift[];
  pair: PairMoves;
  turns: number;
}

export interface PairChoice {
  route: Route;
  /** The shortest of the other pairs. */
  rival?: Route;
  /** The shortest pair that `route` leaves. */
  sequel?: Route;
  /** Whether it was preferred to the shortest pair, for what it leaves. */
  looksAhead: boolean;
}

const LIFT_TURNS = 3;
/** Between two of the same length, the pair that needs no lift is easier to see. */
const LIFT_EFFORT = 0.1;

/** Lowering a slot only to raise it again looks like a mistake. */
const UNDOING_EFFORT = 1.5;

const effortOf = ({ turns, lifts }: Route): number => turns + lifts.length * LIFT_EFFORT;

function undoesItsLift({ lifts, pair }: Route): boolean {
  return (lifts[1] ?? pair).moves.split(' ')[0] === lifts[0].from.raise;
}

function routeTo(cube: string, slot: PairSlot, solver: Solver, traps: PairSlot[]): Route[] {
  if (traps.length === 0) {
    const pair = pairMoves(cube, slot, solver);
    return pair
      ? [{ slot, colours: coloursOf(cube, slot), lifts: [], pair, turns: pair.turns }]
      : [];
  }
  const [from] = traps;
  // Nobody plans the turn before the first of two lifts.
  const routes = (traps.length > 1 ? [''] : TOP_TURNS).flatMap((aside) =>
    TOP_TURNS.slice(1).flatMap((away) => {
      const moves = `${aside} ${from.raise} ${away} ${from.lower}`.trim();
      const lifted = turned(cube, moves);
      const trapsLeft = slotsTrapping(lifted, slot);
      if (trapsLeft.length >= traps.length) return [];
      return routeTo(lifted, slot, solver, trapsLeft).map((rest) => ({
        ...rest,
        lifts: [{ from, moves }, ...rest.lifts],
        turns: rest.turns + LIFT_TURNS + (aside === '' ? 0 : 1),
      }));
    }),
  );
  return routes.length > 0
    ? [cheapest(routes, (route) => effortOf(route) + Number(undoesItsLift(route)) * UNDOING_EFFORT)]
    : [];
}

/** The best route to each pair that is left, the shortest first. */
export function routesFrom(cube: string, solver: Solver): Route[] {
  return openSlots(cube)
    .flatMap((slot) => routeTo(cube, slot, solver, slotsTrapping(cube, slot)))
    .sort((a, b) => effortOf(a) - effortOf(b));
}

function after(cube: string, { lifts, pair }: Route): string {
  return [...lifts, pair].reduce((soFar, { moves }) => turned(soFar, moves), cube);
}

/** Looks one pair ahead, as a practised solver does. Undefined once all four are in. */
export function choosePair(cube: string, solver: Solver): PairChoice | undefined {
  const routes = routesFrom(cube, solver);
  if (routes.length === 0) return undefined;
  const choices = routes.map((route) => ({
    route,
    looksAhead: route !== routes[0],
    rival: routes.find((other) => other !== route),
    sequel: routesFrom(after(cube, route), solver).at(0),
  }));
  return cheapest(choices, ({ route, sequel }) => route.turns + (sequel?.turns ?? 0));
}
