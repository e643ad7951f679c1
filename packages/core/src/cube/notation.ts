import type { Face } from './geometry';

export type Layer = Face | Lowercase<Face> | 'M' | 'E' | 'S' | 'x' | 'y' | 'z';

export interface Move {
  layer: Layer;
  /** Quarter turns, clockwise when positive. `R2'` keeps its direction for the animation. */
  turns: 1 | -1 | 2 | -2;
}

export class NotationError extends Error {}

export const SEQUENCE_MAX_MOVES = 10_000;

/** Keyboards, word processors and web pages each have their own look-alike of the prime. */
const PRIME_MARKS = /[’‘‛′‵`´ʼʻʽʹˈˊˋ΄᾽՚׳ꞌ＇｀]|\u0301|\u0374|\u1FFD|⁻¹/g;
/** `Ri`, for "inverted", as in the leaflet that comes with a cube. */
const INVERTED = /([URFDLBurfdlbMESxyz]w?2?)i(?![a-z])/g;
/** `x3` after a bracket. `x2` is left alone, since that is also a rotation. */
const TIMES = /([)\]]\s*)x(?=\s+\d|[3-9]|\d\d)/gi;
const TOKEN =
  /[\s,.·+\u200B]+|([([])|[)\]](?:\s*[*×]\s*(?=\d))?(\d*)('?)|([URFDLB]w|[URFDLBurfdlbMESxyzXYZ])('?)(\d*)('?)/y;

function layerOf(letters: string): Layer {
  const isWideOrRotation = letters.length === 2 || 'XYZ'.includes(letters);
  return (isWideOrRotation ? letters[0].toLowerCase() : letters) as Layer;
}

function turnsOf(text: string, count: string, prime: boolean): Move['turns'] {
  const sign = prime ? -1 : 1;
  if (count === '' || count === '1') return sign;
  if (count === '2') return (2 * sign) as Move['turns'];
  if (count === '3') return -sign as Move['turns'];
  throw new NotationError(`“${text}” is not a move. A move turns once or twice.`);
}

function repeated(group: Move[], times: number): Move[] {
  if (Math.max(group.length, 1) * times > SEQUENCE_MAX_MOVES) throw tooLong();
  return Array.from({ length: times }, () => group).flat();
}

function tooLong(): NotationError {
  return new NotationError(`A sequence can have at most ${SEQUENCE_MAX_MOVES} moves.`);
}

/** The text with one way to write a prime, and one to write a repeat. */
export function plainNotation(typed: string): string {
  return typed.replace(PRIME_MARKS, "'").replace(INVERTED, "$1'").replace(TIMES, '$1*');
}

/** Reads `R2'`, `U'2`, `Rw`, `r`, `Ri`, `D+U'`, `(R U)3`, `(R U)x3`, curly apostrophes and missing spaces. */
export function parseMoves(typed: string): Move[] {
  const text = plainNotation(typed);
  // [R, U] and [R: U] mean more than their moves in a row, so guessing would give a wrong cube.
  if (/\[[^\]]*[,:]/.test(text)) {
    throw new NotationError('Commutators such as [R, U] are not read. Write out the moves.');
  }
  const groups: Move[][] = [[]];
  for (let at = 0; at < text.length; at = TOKEN.lastIndex) {
    TOKEN.lastIndex = at;
    const match = TOKEN.exec(text);
    if (!match) throw new NotationError(`“${text.slice(at).split(/\s/, 1)[0]}” is not a move.`);
    const [token, opening, times, undone, letters, primeBefore, count, primeAfter] = match;
    if (opening) {
      groups.push([]);
    } else if (letters) {
      if (primeBefore && primeAfter) throw new NotationError(`“${token}” has two prime marks.`);
      const turns = turnsOf(token, count, Boolean(primeBefore || primeAfter));
      groups[groups.length - 1].push({ layer: layerOf(letters), turns });
    } else if (times !== undefined) {
      const group = groups.pop();
      if (!group || groups.length === 0) throw new NotationError('A bracket is never opened.');
      groups[groups.length - 1].push(
        ...repeated(undone ? invertMoves(group) : group, Number(times || 1)),
      );
    }
    if (groups[groups.length - 1].length > SEQUENCE_MAX_MOVES) throw tooLong();
  }
  if (groups.length > 1) throw new NotationError('A bracket is never closed.');
  return groups[0];
}

export function formatMove({ layer, turns }: Move): string {
  return `${layer}${Math.abs(turns) === 2 ? '2' : ''}${turns < 0 ? "'" : ''}`;
}

export function formatMoves(moves: readonly Move[]): string {
  return moves.map(formatMove).join(' ');
}

/** A half turn undoes itself, so it stays as it was written. */
export function invertMove({ layer, turns }: Move): Move {
  return { layer, turns: Math.abs(turns) === 2 ? turns : (-turns as Move['turns']) };
}

export function invertMoves(moves: readonly Move[]): Move[] {
  return moves.map(invertMove).reverse();
}
