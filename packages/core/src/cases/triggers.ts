import { formatMoves, parseMoves, plainNotation, type Move } from '../cube';

/** Longest first, since the first that fits is the one taken. */
const TRIGGER_NAMES = new Map([
  ["R U R' U R U2 R'", 'Sune'],
  ["R' U' R U' R' U2 R", 'Back Sune'],
  ["R U R' U'", 'Righty'],
  ["L' U' L U", 'Lefty'],
  ["U R U' R'", 'Reverse Righty'],
  ["r U R' U'", 'Wide Righty'],
  ["R' U' R U", 'Back Righty'],
  ["R' F R F'", 'Sledgehammer'],
  ["r' F R F'", 'Wide sledgehammer'],
  ["L F' L' F", 'Left sledgehammer'],
  ["F R' F' R", 'Hedgeslammer'],
  ["R U R' U", 'Half Sune'],
  ["r U R' U", 'Wide half Sune'],
  ["R U R' F'", 'J trigger'],
  ["R' F R2 U'", 'T middle'],
  ["R U R'", 'Right push'],
  ["R U' R'", 'Right pull'],
  ["R U2 R'", 'Right double'],
  ["r U r'", 'Wide push'],
  ["r U' r'", 'Wide pull'],
  ["F' U' F", 'Front push'],
  ["F' U F", 'Front pull'],
  ["F' U2 F", 'Front double'],
]);

const TRIGGER_LENGTHS = [7, 4, 3];

/** Moves that are made in one burst. Those that merely link two bursts are not `bracketed`. */
export interface TriggerGroup {
  moves: Move[];
  bracketed: boolean;
  name?: string;
}

function burst(moves: Move[]): TriggerGroup {
  return { moves, bracketed: true, name: TRIGGER_NAMES.get(formatMoves(moves)) };
}

function findTriggers(moves: readonly Move[]): TriggerGroup[] {
  const groups: TriggerGroup[] = [];
  for (let at = 0; at < moves.length;) {
    const trigger = TRIGGER_LENGTHS.map((length) => burst(moves.slice(at, at + length))).find(
      ({ name }) => name !== undefined,
    );
    const last = groups[groups.length - 1];
    if (trigger) groups.push(trigger);
    else if (last && !last.bracketed) last.moves.push(moves[at]);
    else groups.push({ moves: [moves[at]], bracketed: false });
    at += trigger?.moves.length ?? 1;
  }
  return groups;
}

/** Keeps the writer's own plain brackets, and finds the triggers in any other algorithm. */
export function groupAlgorithm(typed: string): TriggerGroup[] {
  const algorithm = plainNotation(typed);
  const moves = parseMoves(algorithm);
  const hasPlainBrackets = /^[^()[\]]*(\([^()[\]]*\)(?!\s*[^\sa-z(])[^()[\]]*)+$/i.test(algorithm);
  if (!hasPlainBrackets) return findTriggers(moves);
  return algorithm
    .split(/[()]/)
    .map((part, index) =>
      index % 2 === 1 ? burst(parseMoves(part)) : { moves: parseMoves(part), bracketed: false },
    )
    .filter((group) => group.moves.length > 0);
}

export function formatGroups(groups: readonly TriggerGroup[]): string {
  return groups
    .map(({ moves, bracketed }) => (bracketed ? `(${formatMoves(moves)})` : formatMoves(moves)))
    .join(' ');
}
