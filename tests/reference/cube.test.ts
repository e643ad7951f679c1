import { applyMoves, validateCube } from '@cube-timer/core';
import { SOLVED_FACELETS, namedByCentres } from '@cube-timer/core/cube';
import { expect, it } from 'vitest';
import { referenceJson } from './data';

it.each(referenceJson('moves.json').vectors)(
  'applies sequence $id',
  ({ moves, facelets, fixedColours }) => {
    const moved = applyMoves(SOLVED_FACELETS, moves);
    expect([moved, namedByCentres(moved), validateCube(moved).ok]).toEqual([
      fixedColours,
      facelets,
      true,
    ]);
  },
);

it.each(referenceJson('impossible.json').vectors)(
  'refuses state $id as $reason',
  ({ facelets, reason, madeFrom }) => {
    expect(validateCube(facelets)).toMatchObject({ ok: false, reason });
    expect(validateCube(madeFrom).ok).toBe(true);
  },
);
