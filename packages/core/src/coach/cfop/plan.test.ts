import Cube from 'cubejs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { casesOfSet, findCase } from '../../cases';
import { solveCross } from '../../cross';
import {
  FACES,
  ORIENTATIONS,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  namedByCentres,
  paintFacelets,
  parseMoves,
  randomScramble,
} from '../../cube';
import { undone } from '../../cube/held-cube';
import { seededRandom } from '../../testing';
import { TWO_LOOK_CASES, auditCfopPlan } from '../../testing/cfop-audit';
import {
  cfopPages,
  crossColourOf,
  notationOf,
  pagesInto,
  planCfopSolve,
  solverWith,
  usualMethod,
} from '.';

const SOLVED = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
const SOUND = { solved: true, keepsStages: true, casesTrue: true, onlyKnown: true };
const scrambles = fc.integer().map((seed) => randomScramble(seededRandom(seed)));
const faces = fc.constantFrom(...FACES);
const knowns = fc.constantFrom(undefined, TWO_LOOK_CASES);
const movesOf = (plan) => plan.map(({ moves }) => moves).join(' ');
const setupOf = (id) => undone(findCase(id).defaultAlg);
const pagesAfter = (moves, solver = solverWith()) => [
  ...cfopPages(applyMoves(SOLVED, moves), 'W', solver),
];

describe('a CFOP plan', () => {
  it('solves any cube on any colour, whole or part-solved, by an independent model', () => {
    fc.assert(
      fc.property(scrambles, faces, knowns, fc.nat(40), (scramble, face, known, made) => {
        const start = applyMoves(SOLVED_FACELETS, scramble);
        const plan = planCfopSolve(start, face, known);
        expect(auditCfopPlan(start, face, plan, known)).toEqual(SOUND);

        const paused = applyMoves(start, parseMoves(movesOf(plan)).slice(0, made + 10));
        const renamed = namedByCentres(paused);
        const cross = renamed[paused.indexOf(face)];
        const rest = planCfopSolve(renamed, cross, known);
        expect(auditCfopPlan(renamed, cross, rest, known)).toEqual(SOUND);
      }),
      { numRuns: 60 },
    );
  });

  it('is judged by an audit that notices a wrong plan', () => {
    const start = applyMoves(SOLVED_FACELETS, setupOf('OLL-33'));
    const [look] = planCfopSolve(start, 'D');
    const audit = (changes) => auditCfopPlan(start, 'D', [{ ...look, ...changes }]);
    expect(audit({ caseId: 'OLL-45' }).casesTrue).toBe(false);
    expect(audit({ moves: 'R' })).toMatchObject({ solved: false, keepsStages: false });
  });

  it('takes the facelets in any hold, and begins with a shortest cross', () => {
    fc.assert(
      fc.property(scrambles, fc.constantFrom(...ORIENTATIONS), (scramble, hold) => {
        const start = applyMoves(SOLVED_FACELETS, scramble);
        const plan = planCfopSolve(applyMoves(start, hold), 'D');
        expect(new Cube().move(`${scramble} ${hold} ${movesOf(plan)}`).isSolved()).toBe(true);
        const turns = (moves) => moves.replace(/[^URFDLB]/g, '').length;
        expect(turns(plan[0].moves)).toBe(turns(solveCross(start)));
      }),
      { numRuns: 20 },
    );
  });

  it('picks the same pairs whatever last layer they lead to', () => {
    const lastLayers = fc.constantFrom(...casesOfSet('OLL'), ...casesOfSet('PLL'));
    const firstTwoLayers = (moves) =>
      pagesAfter(moves)
        .filter(({ stage }) => stage === 'cross' || stage === 'f2l')
        .map(notationOf);
    fc.assert(
      fc.property(scrambles, lastLayers, (scramble, { defaultAlg }) => {
        expect(firstTwoLayers(`${defaultAlg} ${scramble}`)).toEqual(firstTwoLayers(scramble));
      }),
      { numRuns: 20 },
    );
  });

  it('is empty for a solved cube, and refuses one that turning cannot solve', () => {
    expect(planCfopSolve(SOLVED_FACELETS, 'F')).toEqual([]);
    expect(() => planCfopSolve('U'.repeat(54), 'U')).toThrow('cannot solve');
  });

  it('works out no more than the pages that are asked for', () => {
    const solver = solverWith();
    const asked = [];
    const spy = { ...solver, knows: (algCase) => asked.push(algCase) > 0 };
    const cube = applyMoves(SOLVED, randomScramble(seededRandom(1)));
    expect(pagesInto('f2l', cfopPages(cube, 'W', spy)).map(({ stage }) => stage)).toEqual([
      'cross',
      'f2l',
    ]);
    expect(asked).toEqual([]);
  });
});

describe('a pair', () => {
  it.each(['', 'y', 'y2', "y'"])('is solved in each case, in the slot that %j makes', (spin) => {
    for (const { id } of casesOfSet('F2L')) {
      const [page] = pagesAfter(`${setupOf(id)} ${spin}`);
      expect(page.caseId).toBe(id);
      expect(page.outcome).toBe('The green and orange pair is in. Two layers are done.');
      const names = page.groups.map(({ name }) => name).filter((name) => name !== 'Turn the cube');
      expect(names).toEqual(findCase(id).number <= 4 ? ['Insert'] : ['Pair up', 'Insert']);
      expect(notationOf(page)).not.toMatch(['', 'y'].includes(spin) ? /[yB]/ : /y2|B/);
      if (spin === '') expect(notationOf(page)).toBe(findCase(id).defaultAlg);
    }
  });

  it('goes into a back slot as it stands, unless that would turn the back face', () => {
    expect(notationOf(pagesAfter("R' U' R")[0])).toBe("R' U R");
    expect(notationOf(pagesAfter("L U L'")[0])).toBe("L U' L'");
    expect(notationOf(pagesAfter("B U' B'")[0])).toBe("y R U R'");
  });

  it('is told by its colours, its places, its reason and its parts', () => {
    expect(pagesAfter(setupOf('F2L-7'))[0]).toMatchObject({
      title: 'The green and orange pair',
      why: 'The corner is on top at the front right, white facing you. The edge is on top at the left, green up. It is the last pair, and takes 8 turns.',
      recipe: "F2L 7 (apart, white to the side): U' R U2 R', then U2 R U' R'",
      doing: [
        "Pair up: U' R U2 R' joins the two pieces.",
        "Insert: U2 R U' R' puts the pair into the front-right slot.",
      ],
    });
  });

  it('is first lifted out of a wrong slot', () => {
    const [lift, pair] = pagesAfter('(R2 U2)3');
    expect(lift.caseId).toBeNull();
    expect(lift.why).toMatch(/The edge is stuck in the (front|back)-right slot/);
    expect(pair.why).toBe(lift.outcome);
  });
});

describe('what the solver knows', () => {
  it('names a T perm, on whichever colour the cube was solved', () => {
    const cube = applyMoves(SOLVED, `x ${setupOf('PLL-T')}`);
    const cross = crossColourOf(cube, 'W');
    expect(cross).toBe('B');
    expect([...cfopPages(cube, cross, solverWith())]).toMatchObject([{ title: 'T perm' }]);
    expect(crossColourOf(applyMoves(SOLVED, 'R U F L D B'), 'Y')).toBe('Y');
  });

  it('takes two looks at an unknown case, and offers the one', () => {
    const twoLook = solverWith(TWO_LOOK_CASES);
    expect(pagesAfter(setupOf('OLL-33'), twoLook)[0]).toMatchObject({
      title: 'First look: the line',
      caseId: 'OLL-45',
      oneLookId: 'OLL-33',
    });
    expect(pagesAfter(setupOf('PLL-Ga'), twoLook)).toMatchObject([
      { caseId: 'PLL-T', oneLookId: 'PLL-Ga' },
      { caseId: expect.stringMatching(/PLL-(U|H|Z)/) },
    ]);
    expect(pagesAfter(setupOf('OLL-33'), solverWith(['OLL-33']))).toHaveLength(1);
  });

  it('uses their own algorithms, from any angle and in any slot', () => {
    const own = {
      'F2L-3': "y' R' U' R",
      'F2L-2': "U' y' R' U R",
      'F2L-9': "d R' U' R U' R' U' R",
      'OLL-21': "F (R U R' U')x3 F'",
      'OLL-44': "y2 F U R U' R' F'",
      'PLL-Ua': "M2 U M U2 M' U M2",
      'PLL-T': 'R U',
    };
    const solver = solverWith(TWO_LOOK_CASES, own);
    expect(notationOf(pagesAfter(setupOf('F2L-3'), solver)[0])).toBe(own['F2L-3']);
    expect(notationOf(pagesAfter(`${setupOf('F2L-3')} y'`, solver)[0])).toBe("R' U' R");
    expect(notationOf(pagesAfter(setupOf('PLL-Ua'), solver)[0])).toBe(own['PLL-Ua']);
    for (const id of Object.keys(own)) {
      for (const angle of ['U', 'y', 'y2', "y' U2"]) {
        const pages = pagesAfter(`${setupOf(id)} ${angle}`, solver);
        expect(pages[0].caseId).toBe(id);
        expect(namedByCentres(pages.at(-1).after)).toBe(SOLVED_FACELETS);
      }
    }
  });

  it.each([
    ['never', null, 0, 'beginner'],
    ['can', 55_000, 0, 'beginner'],
    ['can', 55_000, 3, 'cfop'],
    ['can', 16_000, 0, 'cfop'],
    ['subGoal', null, 0, 'cfop'],
  ])('takes level %s, %s ms and %i cases for %s', (level, averageMs, knownCaseCount, method) => {
    expect(usualMethod({ level, averageMs, knownCaseCount })).toBe(method);
  });
});
