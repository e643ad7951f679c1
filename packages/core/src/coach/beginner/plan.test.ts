import Cube from 'cubejs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ORIENTATIONS,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  formatMove,
  namedByCentres,
  paintFacelets,
  parseMoves,
  randomScramble,
} from '../../cube';
import { seededRandom } from '../../testing';
import {
  NAMED_SEQUENCES,
  canBeCoached,
  coachPages,
  findBeginnerStep,
  lessonsDoneBy,
  pagesAround,
  practiceCube,
  planBeginnerSolve,
  planForStickers,
  stepOfStickers,
} from '.';

const { Righty, Lefty, Sune } = NAMED_SEQUENCES;
const SOLVED = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
const after = (moves) => applyMoves(SOLVED, moves);
const scrambles = fc.integer().map((seed) => randomScramble(seededRandom(seed)));
const holds = fc.constantFrom(...ORIENTATIONS);
const movesOf = (plan) => plan.map(({ moves }) => moves).join(' ');
const isSolved = (stickers) => namedByCentres(stickers) === SOLVED_FACELETS;
/** Two corners twisted, with yellow down. */
const TWISTED = `z2 (${Righty})2 D (${Righty})4 D'`;

describe('finding the step', () => {
  it.each([
    ['a solved cube', '', 'solved'],
    ['a daisy', 'F2 R2 B2 L2', 2],
    ['a daisy partly sent down', 'F2 R2', 2],
    ['a white plus with the wrong sides', 'F2 B2 U2 F2 B2', 1],
    ['a cross with no daisy', `${Righty} y ${Sune} ${Righty}`, 3],
    ['a turned white layer', `${Sune} D`, 5],
    ['a turned yellow layer', `${NAMED_SEQUENCES['Corner cycle']} U`, 6],
    ['one turn from solved', 'U', 7],
  ])('reads %s in every hold', (_, moves, step) => {
    for (const hold of ORIENTATIONS) expect(stepOfStickers(after(`${moves} ${hold}`))).toBe(step);
  });

  it.each([
    ['Righty', Righty],
    ['Lefty', Lefty],
  ])('knows step 7 after any number of the moves of %s, and carries on', (_, sequence) => {
    const round = parseMoves(`(${sequence})6`).map(formatMove);
    for (const side of ['', 'y', 'y2', "y'"]) {
      for (let made = 1; made < 23; made++) {
        const paused = after(`${TWISTED} ${side} ${round.slice(0, made).join(' ')} x y`);
        const plan = planForStickers(paused);
        expect(new Set(plan.map(({ step }) => step))).toEqual(new Set([7]));
        expect(isSolved(applyMoves(paused, movesOf(plan)))).toBe(true);
      }
    }
  });

  it('knows the step after every single move of a coached step 7', () => {
    fc.assert(
      fc.property(scrambles, (scramble) => {
        const twists = planForStickers(after(scramble)).filter(({ step }) => step === 7);
        for (const { held, actions } of twists) {
          let cube = held;
          for (const move of parseMoves(actions.map((a) => `(${a.moves})${a.times}`).join(' '))) {
            expect([7, 'solved']).toContain(stepOfStickers(cube));
            cube = applyMoves(cube, [move]);
          }
        }
      }),
      { numRuns: 25 },
    );
  });

  it('brings two layers back when the Rightys were begun too soon', () => {
    const [first, second] = planForStickers(after(`${Sune} z2 ${Righty} R U`));
    expect(first).toMatchObject({ step: 5, caseId: 'twist-too-soon' });
    expect(first.moves).toBe(`R' U' ${Righty} ${Righty} ${Righty} ${Righty}`);
    expect(second.step).toBe(5);
  });

  it('never sends back someone who stopped within a sequence of step 5 or 6', () => {
    fc.assert(
      fc.property(scrambles, holds, (scramble, hold) => {
        const pages = coachPages(after(scramble)).filter(({ step }) => step === 5 || step === 6);
        for (const { before, groups, step } of pages) {
          let cube = before;
          for (const move of groups.flatMap(({ moves }) => parseMoves(moves))) {
            cube = applyMoves(cube, [move]);
            const putDown = applyMoves(cube, hold);
            const plan = planForStickers(putDown);
            // One turn from solved is read as a stray turn, with nothing after it to go back over.
            if (plan.length > 1) expect(plan[0].step).toBeGreaterThanOrEqual(step);
            expect(isSolved(applyMoves(putDown, movesOf(plan)))).toBe(true);
          }
        }
      }),
      { numRuns: 30 },
    );
  });

  it('asks for the rest of a Sune that was broken off', () => {
    const [first] = planForStickers(after("R U2 R' U' R U' R' R U R' U"));
    expect(first).toMatchObject({ step: 5, title: 'Finish your sequence', moves: "R U2 R'" });
  });

  it('undoes a stray turn of a solved cube', () => {
    expect(planForStickers(after('z2 R'))).toMatchObject([{ step: 1, moves: "R'" }]);
  });
});

describe('the plan', () => {
  it('solves cubes in any hold, as cubejs confirms, and a scan agrees with each step', () => {
    fc.assert(
      fc.property(scrambles, holds, fc.constantFrom(...'URFDLB'), (scramble, hold, white) => {
        const facelets = namedByCentres(applyMoves(SOLVED_FACELETS, `${scramble} ${hold}`));
        const plan = planBeginnerSolve(facelets, white);
        expect(Cube.fromString(facelets).move(movesOf(plan)).isSolved()).toBe(true);
        const steps = plan.map(({ step }) => step);
        expect(steps).toEqual([...steps].sort());
        let cube = facelets;
        for (const { step, moves } of plan) {
          expect(findBeginnerStep(cube, white)).toBe(step);
          cube = applyMoves(cube, moves);
        }
      }),
      { numRuns: 300 },
    );
  });

  it('takes the easiest piece first', () => {
    // One white corner needs a single Righty, and the other needs five.
    const cube = after(`${Righty} y2 U2 (${Righty})5 y`);
    expect(planForStickers(cube)[0].actions.at(-1)).toMatchObject({ label: 'Righty', times: 1 });
  });

  it('names pieces and holds by colour, or by place when only white is known', () => {
    const moves = `${Sune} y' (${Righty})5 y`;
    expect(planForStickers(after(moves))[0].instruction).toBe(
      'Hold yellow on top and red in front. White, green and red corner. It is in the top layer, at the front right. Its home is at the bottom, between the red and green centres. Its white square faces right. Do Righty once. Afterwards: It sits at the bottom front right with white down, and both its sides match.',
    );
    expect(planBeginnerSolve(applyMoves(SOLVED_FACELETS, moves), 'D')[0].instruction).toContain(
      'Hold yellow on top, and bring what is now the left side to the front. White corner. It is in the top layer, at the front right. Its home is at the bottom, between the front and right centres.',
    );
  });

  it('names no side colour that facelets cannot tell', () => {
    fc.assert(
      fc.property(scrambles, (scramble) => {
        for (const { instruction } of planBeginnerSolve(
          applyMoves(SOLVED_FACELETS, scramble),
          'F',
        )) {
          expect(instruction).toMatch(/^Hold (yellow|white) on top, and /);
          expect(instruction).not.toMatch(/\b(red|green|blue|orange|undefined)\b/i);
        }
      }),
      { numRuns: 20 },
    );
  });

  it('is empty for a solved cube, and refuses one that cannot be solved', () => {
    expect(planBeginnerSolve(SOLVED_FACELETS, 'U')).toEqual([]);
    const flipped = Object.assign([...SOLVED], { 7: 'G', 19: 'Y' }).join('');
    expect(() => planForStickers(flipped)).toThrow('flipped-edge');
    expect([flipped, 'WYG', SOLVED_FACELETS, SOLVED].map(canBeCoached)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });
});

describe('the coach’s pages', () => {
  it('follow on from one another, with nothing but a new hold between them', () => {
    fc.assert(
      fc.property(scrambles, (scramble) => {
        let cube = after(scramble);
        const pages = coachPages(cube);
        for (const { before, hold, groups } of pages) {
          const held = ORIENTATIONS.map((turn) => applyMoves(cube, turn)).find(
            (tried) => tried[4] === hold.top && tried[22] === hold.front,
          );
          expect(held).toBe(before);
          cube = applyMoves(held, groups.map(({ moves }) => moves).join(' '));
        }
        expect(isSolved(cube)).toBe(true);
        expect(new Set(pages.map(({ before }) => before)).size).toBe(pages.length);
      }),
      { numRuns: 40 },
    );
  });

  it('warn once before the first twist, but not someone who is already in the middle', () => {
    const kinds = (moves) => coachPages(after(moves)).map(({ kind }) => kind);
    expect(kinds(TWISTED).join()).toMatch(/^warning(,piece)+$/);
    expect(kinds(`${TWISTED} ${Righty}`)).not.toContain('warning');
  });

  it('start afresh from a kept cube that the plan no longer passes through', () => {
    const now = after(Sune);
    expect(pagesAround({ start: after(TWISTED), now })[0].step).toBe(5);
  });

  it('count the steps that a scanned cube had already finished, but not a practice cube’s', () => {
    const pages = coachPages(after(TWISTED));
    expect(lessonsDoneBy(pages, 0, 'scan')).toHaveLength(6);
    expect(lessonsDoneBy(pages, 0, 'practice')).toEqual([]);
    expect(lessonsDoneBy(pages, pages.length - 1, 'practice')).toEqual(['step-7']);
  });
});

describe('a practice scramble', () => {
  it('is applied with white on top and green in front', () => {
    const { scramble, scrambled } = practiceCube('r’R’ r R2');
    expect(scramble).toBe("r' R' r R2");
    expect(scrambled.slice(0, 9)).toBe('WWGWWGWWG');
  });

  it.each([
    ['', 'leaves the cube solved'],
    ['x y', 'leaves the cube solved'],
    ['R Q', 'is not a move'],
    ['(R U)51', 'at most 100 moves'],
  ])('refuses “%s”', (typed, reason) => {
    expect(practiceCube(typed).error).toContain(reason);
  });
});
