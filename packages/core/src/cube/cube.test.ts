import Cube from 'cubejs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../testing';
import {
  ORIENTATIONS,
  SOLVED_FACELETS,
  WHITE_ON_TOP,
  applyMoves,
  formatMoves,
  invertMoves,
  paintFacelets,
  parseMoves,
  randomScramble,
  validateCube,
} from '.';

const scrambles = fc.integer().map((seed) => randomScramble(seededRandom(seed)));

describe('notation', () => {
  it.each([
    ["R2' U'2", "R2' U2'"],
    ["Rw r Uw'", "r r u'"],
    ["(R U R' U')2", "R U R' U' R U R' U'"],
    ['RU’R′U`', "R U' R' U'"],
    ["(R U)' [F2]", "U' R' F2"],
    ['(R) x2 (U)*2', 'R x2 U U'],
    ['R3', "R'"],
    ['(R U)x3 (F) x 2', 'R U R U R U F F'],
    ["RiUi Rwi D+U'", "R' U' r' D U'"],
    ['Rʹ U＇ Fʻ D‛ L´ B⁻¹', "R' U' F' D' L' B'"],
  ])('reads %s as %s', (typed, moves) => {
    expect(formatMoves(parseMoves(typed))).toBe(moves);
  });

  it.each([
    ['R Q2 U', '“Q2” is not a move'],
    ['R5', '“R5” is not a move'],
    ['(R U', 'never closed'],
    ['R U)', 'never opened'],
    ['[R, U]', 'Commutators'],
    ['((R U)9999)9999', 'at most'],
  ])('refuses %s and says why', (typed, reason) => {
    expect(() => parseMoves(typed)).toThrow(reason);
  });
});

describe('moves', () => {
  it('agrees with an independent library', () => {
    fc.assert(
      fc.property(scrambles, (moves) => {
        expect(applyMoves(SOLVED_FACELETS, moves)).toBe(new Cube().move(moves).asString());
      }),
    );
  });

  it('undoes a sequence with its inverse', () => {
    const moves = parseMoves("r U2 M' E S2 x y' z b d l f u");
    expect(applyMoves(applyMoves(SOLVED_FACELETS, moves), invertMoves(moves))).toBe(
      SOLVED_FACELETS,
    );
  });

  it('brings green to the right column of the top after R, with white on top', () => {
    expect(paintFacelets(applyMoves(SOLVED_FACELETS, 'R'), WHITE_ON_TOP).slice(0, 9)).toBe(
      'WWGWWGWWG',
    );
  });

  it('knows 24 different ways to hold a cube', () => {
    expect(new Set(ORIENTATIONS.map((hold) => applyMoves(SOLVED_FACELETS, hold))).size).toBe(24);
  });
});

describe('validity', () => {
  const withStickers = (changes) =>
    Array.from(SOLVED_FACELETS, (face, at) => changes[at] ?? face).join('');

  it('accepts any scrambled cube, however it is held', () => {
    fc.assert(
      fc.property(scrambles, fc.constantFrom(...ORIENTATIONS), (moves, hold) => {
        expect(validateCube(applyMoves(SOLVED_FACELETS, `${moves} ${hold}`))).toEqual({ ok: true });
      }),
    );
  });

  it.each([
    ['counts', { 0: 'R' }],
    ['duplicate-centres', { 4: 'R', 9: 'U' }],
    ['mirrored-corner', { 9: 'F', 20: 'R' }],
    ['twisted-corner', { 8: 'R', 9: 'F', 20: 'U' }],
    ['flipped-edge', { 5: 'R', 10: 'U' }],
    ['swapped-pair', { 10: 'F', 19: 'R' }],
  ])('names %s', (reason, changes) => {
    expect(validateCube(withStickers(changes)).reason).toBe(reason);
  });
});

it('makes 10,000 different scrambles of 20 moves, none of which merge', () => {
  const random = seededRandom(1);
  const made = Array.from({ length: 10_000 }, () => randomScramble(random));
  const faces = made.map((scramble) => scramble.replace(/[ '2]/g, ''));
  expect(new Set(made).size).toBe(10_000);
  expect(
    faces.filter((turns) => turns.length !== 20 || /(.)\1|RLR|LRL|UDU|DUD|FBF|BFB/.test(turns)),
  ).toEqual([]);
});
