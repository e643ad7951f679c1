import { describe, expect, it } from 'vitest';
import {
  COLOUR_NAMES,
  ORIENTATIONS,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  namedByCentres,
  paintFacelets,
  randomScramble,
} from '../../cube';
import { movesOf } from '../../playback';
import { seededRandom } from '../../testing';
import { holdNow } from '../page';
import { canBeCoached, coachPages, likelySlips, mendingPage, planForStickers } from '.';

// A reader who knows only these phrases, and never sees the list of moves.
const TURNS = {
  'right side up, away from you': 'R',
  'right side down, towards you': "R'",
  'left side up, away from you': "L'",
  'left side down, towards you': 'L',
  'top layer so its front goes left': 'U',
  'top layer so its front goes right': "U'",
  'bottom layer so its front goes right': 'D',
  'bottom layer so its front goes left': "D'",
  'front layer so its top goes right': 'F',
  'front layer so its top goes left': "F'",
  'whole cube so its front goes left': 'y',
  'whole cube so its front goes right': "y'",
  'whole cube so its top goes right': 'z',
  'whole cube upside down, with the same side in front': 'z2',
};
const SEQUENCES = {
  Righty: "R U R' U'",
  Lefty: "L' U' L U",
  Sune: "R U R' U R U2 R'",
  'the corner cycle': "U R U' L' U R' U' L",
};
const TIMES = { once: 1, twice: 2, 'three times': 3, 'four times': 4, 'five times': 5 };

function movesIn(sentence) {
  if (/^(Now|That|Its|What is left) /.test(sentence)) return '';
  const [, name, times] = /^Do (.+?) (once|twice|\w+ times)$/.exec(sentence) ?? [];
  if (name in SEQUENCES) return `(${SEQUENCES[name]})${TIMES[times]}`;
  const [, turn, twice] = /^Turn the (.+?)(, twice)?$/.exec(sentence) ?? [];
  if (turn in TURNS) return `(${TURNS[turn]})${twice ? 2 : 1}`;
  throw new Error(`“${sentence}” could mean anything.`);
}

function heldAs(cube, words) {
  const [, top, front] = /^Hold (\w+) on top and (\w+) in front\.$/.exec(words);
  return ORIENTATIONS.map((turn) => applyMoves(cube, turn)).find(
    (held) => COLOUR_NAMES[held[4]] === top && COLOUR_NAMES[held[22]] === front,
  );
}

function follow(cube, { hold, doing }) {
  const sentences = doing.join(' ').split(/\.\s*/).filter(Boolean);
  return applyMoves(heldAs(cube, hold.words), sentences.map(movesIn).join(' '));
}

function followToTheEnd(start) {
  const end = coachPages(start).reduce((cube, page) => {
    expect(follow(cube, page)).toBe(page.after);
    return page.after;
  }, start);
  expect(namedByCentres(end)).toBe(SOLVED_FACELETS);
}

const random = seededRandom(15);
const SOLVED = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
const scrambled = (count, solved = SOLVED) =>
  Array.from({ length: count }, () => applyMoves(solved, randomScramble(random)));

describe('following the words alone', () => {
  it('solves 200 cubes', () => scrambled(200).forEach(followToTheEnd));

  it('solves a cube that was put down at any move', () => {
    for (const { before, groups } of scrambled(2).flatMap(coachPages)) {
      const moves = movesOf(groups);
      for (const made of moves.keys()) followToTheEnd(applyMoves(before, moves.slice(0, made)));
    }
  });

  it('gives the hold of the moment at every move, so that a restart is safe', () => {
    for (const page of scrambled(3).flatMap(coachPages)) {
      let cube = page.before;
      for (const move of movesOf(page.groups)) {
        cube = applyMoves(cube, [move]);
        expect(heldAs(cube, holdNow(page, cube).words)).toBe(cube);
      }
    }
  });

  it('mends every slip that is offered', () => {
    for (const page of scrambled(4).flatMap(coachPages)) {
      for (const made of [0, Math.ceil(movesOf(page.groups).length / 2)]) {
        for (const { moves, cube } of likelySlips(page, made)) {
          expect(follow(cube, mendingPage(page, moves))).toBe(page.after);
        }
      }
    }
  });

  it('lists what is left of a half-finished Sune', () => {
    const [first] = planForStickers(applyMoves(SOLVED, "R U2 R' U' R U' R' R U R' U"));
    expect(first.instruction).toContain("What is left is R U2 R'. Turn the right side up");
  });
});

describe('a cube with white opposite blue', () => {
  const solved = paintFacelets(SOLVED_FACELETS, { ...YELLOW_ON_TOP, U: 'B', B: 'Y' });

  it('is coached to the end', () => {
    for (const cube of scrambled(10, solved)) {
      expect(canBeCoached(cube)).toBe(true);
      followToTheEnd(cube);
    }
  });

  it('has a blue last layer, and yellow as a side', () => {
    const [line] = coachPages(applyMoves(solved, "F U R U' R' F'"));
    expect(line).toMatchObject({ title: 'Blue line', outcome: 'There is a blue cross on top.' });
    const [edge] = coachPages(applyMoves(solved, 'B2 R2'));
    expect(edge.hold.words).toMatch(/^Hold blue on top/);
    expect(coachPages(applyMoves(solved, 'U B2')).map(({ title }) => title)).toContain(
      'White and yellow edge',
    );
  });
});
