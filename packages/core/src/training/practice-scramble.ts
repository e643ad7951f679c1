import { caseSetup, casesOfSet, joinAtTopTurn } from '../cases';
import { solveCross } from '../cross';
import { SOLVED_FACELETS, applyMoves, parseMoves, pickOne, randomScramble } from '../cube';
import type { Random } from '../interfaces';
import type { Practice } from './practice';

/** With a cross of about six turns after them, they make a scramble of the usual length. */
const MIXING_MOVES = 14;

function crossSolved(random: Random): string {
  const mixing = randomScramble(random).split(' ').slice(0, MIXING_MOVES).join(' ');
  return `${mixing} ${solveCross(applyMoves(SOLVED_FACELETS, mixing))}`.trim();
}

function twoLayersSolved(random: Random): string {
  const [pll, oll] = (['PLL', 'OLL'] as const).map(
    (set) => caseSetup(pickOne(casesOfSet(set), random), random).moves,
  );
  return joinAtTopTurn(pll, oll);
}

const SCRAMBLES = { f2l: crossSolved, lastLayer: twoLayersSolved, slow: randomScramble };

/** For F2L it leaves the bottom cross solved, and for the last layer the bottom two layers. */
export function practiceScramble(practice: Exclude<Practice, 'cross'>, random: Random): string {
  for (;;) {
    const scramble = SCRAMBLES[practice](random);
    const moves = parseMoves(scramble);
    if (moves.every(({ layer }, index) => layer !== moves[index - 1]?.layer)) return scramble;
  }
}
