import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  EDGE_SLOTS,
  NotationError,
  SOLVED_FACELETS,
  applyMoves,
  namedByCentres,
  randomScramble,
  stickersAt,
} from '../cube';
import { seededRandom } from '../testing';
import { CROSS_LENGTHS, bestWhiteCross, crossScramble, solveCross } from '.';
import { FACE_TURNS, SOLVED_CROSS, crossAfter, shortestCross } from './cross-search';

const hasCross = (stickers) =>
  EDGE_SLOTS.slice(4, 8).every(
    (slot) => stickersAt(namedByCentres(stickers), slot) === stickersAt(SOLVED_FACELETS, slot),
  );

describe('solveCross', () => {
  it('solves the cross on D, however the cube is held', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('', 'z2', 'x y'), (seed, hold) => {
        const cube = applyMoves(SOLVED_FACELETS, `${randomScramble(seededRandom(seed))} ${hold}`);
        expect(hasCross(applyMoves(cube, solveCross(cube)))).toBe(true);
      }),
    );
  });

  it('is as short as a search of every state, at each distance', () => {
    const seen = new Set([SOLVED_CROSS]);
    let level = [SOLVED_CROSS];
    for (let turns = 0; level.length > 0; turns++) {
      const step = Math.ceil(level.length / 102);
      for (let at = 0; at < level.length; at += step) {
        expect(shortestCross(level[at])).toHaveLength(turns);
      }
      level = level
        .flatMap((state) => FACE_TURNS.map((move) => crossAfter(state, [move])))
        .filter((state) => !seen.has(state) && seen.add(state));
    }
    expect(seen.size).toBe(190_080);
  });

  it('needs no turn for a finished cross, and refuses what is not a cube', () => {
    expect(solveCross(applyMoves(SOLVED_FACELETS, "R U R' U'"))).toBe('');
    expect(() => solveCross('UUU')).toThrow('54 stickers');
    expect(() => solveCross('U'.repeat(54))).toThrow('cross edges');
  });
});

describe('the best white cross', () => {
  it('turns the cube over first', () => {
    expect(bestWhiteCross('R')).toMatchObject({ rotation: 'z2', solution: "L'", turns: 1 });
  });

  it('finds white when the scramble has moved the centres', () => {
    const { stickers, rotation, solution } = bestWhiteCross("R U Fw M' D2");
    const solved = applyMoves(stickers, `${rotation} ${solution}`).toUpperCase();
    expect([solved[31], hasCross(solved)]).toEqual(['W', true]);
  });

  it('refuses text that is not a scramble', () => {
    expect(() => bestWhiteCross('R U oops')).toThrow(NotationError);
  });
});

it.each(CROSS_LENGTHS)('deals proper scrambles whose best cross is %i turns', (length) => {
  const random = seededRandom(length);
  const scrambles = Array.from({ length: 40 }, () => crossScramble(length, random));
  expect(new Set(scrambles).size).toBe(40);
  for (const scramble of scrambles) {
    const faces = scramble.replace(/[^A-Z]/g, '');
    expect([faces.length, bestWhiteCross(scramble).turns]).toEqual([20, length]);
    expect(faces).not.toMatch(/(.)\1|RLR|LRL|UDU|DUD|FBF|BFB/);
  }
});
