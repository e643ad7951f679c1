import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyMoves, formatMoves } from '../cube';
import {
  TOP_TURNS,
  algCases,
  algorithmFor,
  checkOwnAlgorithm,
  findCase,
  formatGroups,
  groupAlgorithm,
  isHome,
  rotationHome,
} from '.';

const check = (id, typed) => checkOwnAlgorithm(findCase(id), typed);

function solvesAsPictured({ stickerPattern }, algorithm) {
  const result = applyMoves(stickerPattern, algorithm);
  return isHome(applyMoves(result, rotationHome(result)));
}

describe('an algorithm of the user’s own', () => {
  it.each([
    ['OLL-27', 'RUR’URU2R’', "(R U R' U R U2 R')"],
    ['OLL-27', "(R U R')U(R U'2 R')", "(R U R') U (R U2' R')"],
    ['OLL-24', "Rw U R' U' Rw' F R F'", "(r U R' U') (r' F R F')"],
    ['F2L-32', "(R U R' U')3", "(R U R' U') (R U R' U') (R U R' U')"],
    ['F2L-3', "y' R' U' R", "y' R' U' R"],
    ['F2L-3', "R' U' R", "y' R' U' R"],
    ['F2L-1', "R U' R'", "U (R U' R')"],
    ['OLL-21', "F (R U R' U')3 F'", "U F (R U R' U') (R U R' U') (R U R' U') F'"],
    ['OLL-21', "F (R U R' U')x3 F'", "U F (R U R' U') (R U R' U') (R U R' U') F'"],
    ['OLL-48', "F (R U R' U') x2 F'", "F (R U R' U') (R U R' U') F'"],
    ['OLL-48', "F (R U R' U')X2 F'", "F (R U R' U') (R U R' U') F'"],
    ['OLL-45', "F (R U R' U') x2 B' x2", "F (R U R' U') x2 B' x2"],
    ['OLL-45', 'F R U Ri Ui Fi', "F (R U R' U') F'"],
    [
      'PLL-Ga',
      "(R2 U R' U) (R' U' R U') R2 D+U' (R' U R) D'+U",
      "(R2 U R' U) (R' U' R U') R2 D U' (R' U R) D' U",
    ],
    ['PLL-Aa', "R' U R' D2 R U' R' D2 R2", "x R' U R' D2 (R U' R') D2 R2 x'"],
  ])('is read for %s from %s', (id, typed, algorithm) => {
    expect(check(id, typed)).toMatchObject({ ok: true, algorithm });
  });

  it.each([
    ['OLL-26', "R U R' U R U2 R'", 'That solves OLL 27, not OLL 26.'],
    ['OLL-48', "F (R U R' U')x3 F'", 'That solves OLL 21, not OLL 48.'],
    ['OLL-21', "F (R U R' U') x2 F'", 'That solves OLL 48, not OLL 21.'],
    ['PLL-Ub', "M2 U M U2 M' U M2", 'That solves Ua perm, not Ub perm.'],
    ['OLL-27', "R U R' U R U2", 'That breaks the first two layers.'],
    ['F2L-4', 'R U', 'That breaks the cross or another pair.'],
    ['OLL-27', 'U', 'That does not make the top yellow'],
    ['PLL-T', "R U R' U R U2 R'", 'That leaves the last layer unsolved'],
    ['F2L-4', 'U2', 'That leaves the pair unsolved'],
    ['OLL-27', 'R U Q', '“Q” is not a move.'],
    ['OLL-27', '(R U', 'A bracket is never closed.'],
    ['OLL-27', ' () ', 'Type the moves first.'],
    ['OLL-27', "(R U R' U')600", 'too long'],
  ])('is refused for %s as %s, with the reason', (id, typed, reason) => {
    expect(check(id, typed)).toEqual({ ok: false, reason: expect.stringContaining(reason) });
  });

  it('is accepted from any angle, and then solves the case as pictured', () => {
    const turn = fc.constantFrom(...TOP_TURNS);
    const ending = fc.constantFrom('', 'y', "x'", 'z2');
    fc.assert(
      fc.property(fc.constantFrom(...algCases), turn, turn, ending, (algCase, a, b, rotation) => {
        const own = checkOwnAlgorithm(algCase, `${a} ${algCase.groupedAlg} ${b} ${rotation}`);
        expect(solvesAsPictured(algCase, own.algorithm)).toBe(true);
        expect(algorithmFor(algCase, own.algorithm)).toBe(own.algorithm);
      }),
    );
  });

  it('never throws, whatever is typed', () => {
    const typed = fc.string({ unit: fc.constantFrom(..."RUFrMxy'’2()[] 3w*i+") });
    fc.assert(
      fc.property(fc.constantFrom(...algCases), typed, (algCase, text) => {
        const own = checkOwnAlgorithm(algCase, text);
        expect(own.ok ? solvesAsPictured(algCase, own.algorithm) : own.reason !== '').toBe(true);
      }),
      { numRuns: 60 },
    );
  });

  it('gives way to ours when a stored one is wrong', () => {
    const sune = findCase('OLL-27');
    expect(algorithmFor(sune, 'R U')).toBe(sune.groupedAlg);
    expect(algorithmFor(sune, '<b>')).toBe(sune.groupedAlg);
    expect(algorithmFor(sune, null)).toBe(sune.groupedAlg);
  });
});

describe('triggers', () => {
  it('names the ones that it finds in plain moves', () => {
    const groups = groupAlgorithm("F R U R' U' R' F R F' U2 D");
    expect(groups.map(({ moves, name }) => name ?? formatMoves(moves))).toEqual([
      'F',
      'Righty',
      'Sledgehammer',
      'U2 D',
    ]);
  });

  it('keeps the brackets of every bundled algorithm', () => {
    for (const { groupedAlg } of algCases) {
      expect(formatGroups(groupAlgorithm(groupedAlg))).toBe(groupedAlg);
    }
  });
});
