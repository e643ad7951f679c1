import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CORNER_SLOTS, EDGE_SLOTS, applyMoves, randomScramble, validateCube } from '../cube';
import { stepOfStickers } from '../coach/beginner';
import { seededRandom, typicalSamples } from '../testing';
import {
  FIRST_STAGE,
  SCAN_VIEWS,
  SOLVED_STICKERS,
  blankDraft,
  draftFromPhotos,
  holdsWork,
  inViewOrder,
  judgeStickers,
  nextOpenSquare,
  planRepair,
  reduceScan,
  stickersOf,
  viewHold,
  withColour,
  withRetake,
  withStickers,
  withViewTurned,
} from '.';

const cubeFrom = (seed) => applyMoves(SOLVED_STICKERS, randomScramble(seededRandom(seed)));
const photosOf = (cube) => inViewOrder(typicalSamples(cube));
const CUBE = cubeFrom(1);

/** Moves each ring's stickers on by one, as no turn can. */
function forced(cube, ...rings) {
  const stickers = Array.from(cube);
  for (const ring of rings) ring.forEach((at, i) => (stickers[at] = cube[ring.at(i - 1)]));
  return stickers.join('');
}
const swapped = (cube, one, other) => forced(cube, ...one.map((at, side) => [at, other[side]]));

describe('the six views', () => {
  it('start with white in front, and each is the turn shown from the one before', () => {
    expect(viewHold(SCAN_VIEWS[0], 'you')).toBe('White centre facing you, blue centre on top');
    expect(SCAN_VIEWS.map(({ centres }) => centres.F).join('')).toBe('WRYOBG');
    let held = CUBE;
    const seen = SCAN_VIEWS.map(({ turn }) => {
      held = applyMoves(held, turn);
      return typicalSamples(held.slice(18, 27));
    });
    expect(stickersOf(draftFromPhotos(seen))).toBe(CUBE);
  });

  it.each([CUBE, applyMoves(SOLVED_STICKERS, "R U R' U'")])(
    'are sorted out when the cube was turned the other way',
    (cube) => {
      const photos = photosOf(cube);
      const shown = [0, 3, 2, 1, 4, 5].map((view) => photos[view]);
      expect(stickersOf(draftFromPhotos(shown))).toBe(cube);
    },
  );

  it('keep a cube with other colours opposite each other as it was shown', () => {
    const japanese = CUBE.replace(/[YB]/g, (colour) => (colour === 'Y' ? 'B' : 'Y'));
    expect(stickersOf(draftFromPhotos(photosOf(japanese)))).toBe(japanese);
  });
});

describe('correcting', () => {
  it('keeps corrections to other faces through a retake, and drops those to that face', () => {
    const [kept, dropped] = [SCAN_VIEWS[0].squares[0], SCAN_VIEWS[1].squares[0]];
    const wrong = (at) => (CUBE[at] === 'W' ? 'Y' : 'W');
    const edited = [kept, dropped].reduce(
      (draft, at) => withColour(draft, at, wrong(at)),
      draftFromPhotos(photosOf(CUBE)),
    );
    const stickers = stickersOf(withRetake(edited, 1, photosOf(CUBE)[1]));
    expect([stickers[kept], stickers[dropped]]).toEqual([wrong(kept), CUBE[dropped]]);
  });

  it('takes a cube by hand in 48 taps', () => {
    let [draft, at] = [blankDraft(), SCAN_VIEWS[0].squares[0]];
    for (let tap = 0; tap < 48; tap++) {
      [draft, at] = [withColour(draft, at, CUBE[at]), nextOpenSquare(draft, at)];
    }
    expect(stickersOf(draft)).toBe(CUBE);
  });

  it('goes on from a corrected square to the next blank, or else along a typed face', () => {
    const { squares } = SCAN_VIEWS[0];
    const begun = squares
      .slice(0, 3)
      .reduce((draft, at) => withColour(draft, at, 'R'), blankDraft());
    expect(nextOpenSquare(begun, squares[0])).toBe(squares[3]);
    const typed = withStickers(blankDraft(), CUBE);
    expect([3, 8].map((at) => nextOpenSquare(typed, squares[at]))).toEqual([
      squares[5],
      squares[8],
    ]);
    expect(nextOpenSquare(draftFromPhotos(photosOf(CUBE)), squares[3])).toBe(squares[3]);
  });

  it('keeps the colours through Back from the outcome, and until a new scan is whole', () => {
    const after = (stage, ...events) => events.reduce(reduceScan, stage);
    const shots = (cube) => photosOf(cube).map((colours) => ({ type: 'photo', colours }));
    const outcome = after(FIRST_STAGE, ...shots(CUBE), { type: 'confirm', stickers: CUBE });
    const again = after(outcome, { type: 'back' }, { type: 'rescan' });
    const other = shots(cubeFrom(2));
    const abandoned = after(again, ...other.slice(0, 5), { type: 'back' });
    expect([abandoned.name, stickersOf(abandoned.draft)]).toEqual(['grid', CUBE]);
    expect(stickersOf(after(again, ...other).draft)).toBe(cubeFrom(2));
  });
});

describe('the verdict', () => {
  it('counts a colour, and highlights the wrong square among few others', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom(...EDGE_SLOTS.flat(), ...CORNER_SLOTS.flat()),
        (seed, at) => {
          const cube = cubeFrom(seed);
          fc.pre(cube[at] !== 'R');
          const { message, squares } = judgeStickers(`${cube.slice(0, at)}R${cube.slice(at + 1)}`);
          expect(message).toBe('Found 10 red stickers; fix highlighted squares');
          expect(squares).toContain(at);
          expect(squares.length).toBeLessThan(3);
        },
      ),
    );
  });

  it.each([
    [[[4, 19]], 'More than one centre is green'],
    [[[19, 28]], 'No cube has this piece: yellow and white edge'],
    [[[9, 20]], 'The yellow, green and orange corner has two colours swapped'],
    [[[19, 16]], 'Found the yellow and orange edge twice'],
  ])('names the cause when squares %j are mixed up', (rings, message) => {
    expect(judgeStickers(forced(SOLVED_STICKERS, ...rings)).message).toBe(
      `${message}; fix highlighted squares`,
    );
  });

  it('reports two swapped squares, though turning a face would give some other legal cube', () => {
    expect(judgeStickers('GWBWYWBRGRRWYOYWOBYGYGGBGBBWWOGWGYOYOORYRYGRRRBWOBROBO')).toMatchObject({
      kind: 'mistake',
      cause: 'piece',
    });
  });

  it.each([CUBE, applyMoves(SOLVED_STICKERS, "R U R' U'")])(
    'never makes another cube out of two swapped squares',
    (cube) => {
      for (let one = 0; one < 54; one++) {
        for (let other = 0; other < one; other++) {
          const typed = forced(cube, [one, other]);
          expect(judgeStickers(typed).stickers ?? typed).toBe(typed);
        }
      }
    },
  );

  it('turns a face back when only one cube can result, and asks when more can', () => {
    const turned = (cube, view) =>
      stickersOf(withViewTurned(draftFromPhotos(photosOf(cube)), view));
    expect(judgeStickers(turned(CUBE, 2))).toEqual({
      kind: 'legal',
      stickers: CUBE,
      notice: expect.stringMatching(/^The yellow face .* will be turned back/),
    });
    // A top layer that has been turned can't be told from a bottom layer that has.
    expect(judgeStickers(turned(applyMoves(SOLVED_STICKERS, 'U'), 1))).toMatchObject({
      cause: 'turned-face',
      message: expect.stringMatching(/^The red face was probably held the wrong way round/),
    });
  });
});

describe('repairing', () => {
  const FAULTS = [
    ['twisted-corner', (cube) => forced(cube, CORNER_SLOTS[2])],
    ['flipped-edge', (cube) => forced(cube, EDGE_SLOTS[9])],
    ['swapped-pair', (cube) => swapped(cube, EDGE_SLOTS[4], EDGE_SLOTS[11])],
  ];

  it.each(FAULTS)('makes any cube with a %s solvable', (fault, force) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const broken = force(cubeFrom(seed));
        expect(judgeStickers(broken)).toMatchObject({ kind: 'unsolvable', fault });
        expect(validateCube(planRepair(broken, fault).stickers).ok).toBe(true);
      }),
      { numRuns: 15 },
    );
  });

  it.each(FAULTS)('undoes a %s exactly when all else is solved', (fault, force) => {
    expect(planRepair(force(SOLVED_STICKERS), fault).stickers).toBe(SOLVED_STICKERS);
  });

  it('says where the twisted corner’s sticker goes', () => {
    const { steps } = planRepair(forced(SOLVED_STICKERS, CORNER_SLOTS[0]), 'twisted-corner');
    expect(steps[0]).toBe('Find the yellow, green and orange corner.');
    expect(steps[1]).toMatch(/its (\w+) square is on the side with the \1 centre/);
  });

  it('leaves two finished layers alone when two corners are swapped', () => {
    const broken = swapped(SOLVED_STICKERS, CORNER_SLOTS[0], CORNER_SLOTS[1]);
    expect(stepOfStickers(planRepair(broken, 'swapped-pair').stickers)).toBeGreaterThan(4);
  });

  it('offers a rescan first, then mends each of three faults in turn', () => {
    const broken = FAULTS.reduce((cube, [, force]) => force(cube), CUBE);
    let stage = photosOf(broken).reduce(
      (before, colours) => reduceScan(before, { type: 'photo', colours }),
      FIRST_STAGE,
    );
    stage = reduceScan(stage, { type: 'confirm', stickers: stickersOf(stage.draft) });
    expect(stage.name).toBe('rescan-offer');
    stage = reduceScan(stage, { type: 'repair' });
    for (const [fault] of FAULTS) {
      expect([stage.name, stage.fault, holdsWork(stage)]).toEqual(['repair', fault, true]);
      const { stickers } = planRepair(stickersOf(stage.draft), fault);
      stage = reduceScan(stage, { type: 'confirm', stickers });
    }
    expect([stage.name, holdsWork(stage)]).toEqual(['outcome', false]);
  });
});
