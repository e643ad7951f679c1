/** How far back Previous scramble goes. */
const SCRAMBLES_KEPT = 50;

export interface Scramble {
  moves: string;
  /** A solve has been saved with it, so another would be a retry. */
  solved: boolean;
}

export interface Scrambles {
  current: Scramble;
  /** Oldest first. */
  before: readonly Scramble[];
  /** Those left unsolved to go back, the next one first. */
  waiting: readonly Scramble[];
}

export function firstScramble(moves: string): Scrambles {
  return { current: { moves, solved: false }, before: [], waiting: [] };
}

/** Moves on to the scramble that was waiting, or else to `freshMoves`. */
export function nextScramble(scrambles: Scrambles, freshMoves: string): Scrambles {
  const [current = { moves: freshMoves, solved: false }, ...waiting] = scrambles.waiting;
  const before = [...scrambles.before, scrambles.current].slice(-SCRAMBLES_KEPT);
  return { current, before, waiting };
}

function turnTo({ current, before, waiting }: Scrambles, scramble: Scramble): Scrambles {
  return { current: scramble, before, waiting: current.solved ? waiting : [current, ...waiting] };
}

export function previousScramble(scrambles: Scrambles): Scrambles {
  const { before } = scrambles;
  if (before.length === 0) return scrambles;
  return turnTo({ ...scrambles, before: before.slice(0, -1) }, before[before.length - 1]);
}

export function markSolved({ current, before, waiting }: Scrambles, moves: string): Scrambles {
  const mark = (scramble: Scramble): Scramble =>
    scramble.moves === moves ? { moves, solved: true } : scramble;
  return { current: mark(current), before: before.map(mark), waiting: waiting.map(mark) };
}

/** Puts up the scramble of an earlier solve. */
export function retryScramble(scrambles: Scrambles, moves: string): Scrambles {
  return turnTo(scrambles, { moves, solved: true });
}

/** The fewest lines of at most `mostALine`, and none more than one shorter than another. */
export function balancedLines<T>(items: readonly T[], mostALine: number): T[][] {
  const lines = Math.ceil(items.length / mostALine);
  const startOf = (line: number): number =>
    line * Math.floor(items.length / lines) + Math.min(line, items.length % lines);
  return Array.from({ length: lines }, (_, line) => items.slice(startOf(line), startOf(line + 1)));
}
