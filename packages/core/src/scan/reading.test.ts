import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  FACES,
  applyMoves,
  centreIndex,
  namedByCentres,
  randomScramble,
  validateCube,
} from '../cube';
import { LIGHTINGS, aimedPicture, facePicture, seededRandom, typicalSamples } from '../testing';
import { faceTurning } from './face-turns';
import {
  SOLVED_STICKERS,
  nameColours,
  photoWarning,
  previewedSquare,
  readStickers,
  sampleFace,
} from '.';

const cubeFrom = (seed) => applyMoves(SOLVED_STICKERS, randomScramble(seededRandom(seed)));
const QUICK = { numRuns: 25 };
const FACE = 'ROYGWBROW';

describe('reading 54 samples', () => {
  it.each(Object.keys(LIGHTINGS))('reads and names any cube in %s light', (light) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const cube = cubeFrom(seed);
        const reading = readStickers(LIGHTINGS[light](typicalSamples(cube), seededRandom(seed)));
        expect(reading.facelets).toBe(namedByCentres(cube));
        expect(nameColours(reading.palette)).toEqual(FACES.map((face) => cube[centreIndex(face)]));
      }),
      QUICK,
    );
  });

  it.each(['', 'U', "R U R' U R U2 R'"])(
    'reads the nearly solved cube "%s", whose plain faces mislead a phone’s white balance',
    (moves) => {
      const cube = applyMoves(SOLVED_STICKERS, moves);
      const samples = LIGHTINGS.automatic(typicalSamples(cube), seededRandom(1));
      expect(readStickers(samples).facelets).toBe(namedByCentres(cube));
    },
  );

  it('reports a twisted corner or a flipped edge as it is', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...CORNER_SLOTS, ...EDGE_SLOTS), (seed, slot) => {
        const cube = cubeFrom(seed);
        const forced = Array.from(cube);
        slot.forEach((at, side) => (forced[at] = cube[slot[(side + 1) % slot.length]]));
        const { facelets } = readStickers(typicalSamples(forced.join('')));
        expect(facelets).toBe(namedByCentres(forced.join('')));
      }),
      QUICK,
    );
  });

  it('puts right faces that were held the wrong way round, or else gives no legal cube', () => {
    const turns = fc.array(fc.nat(3), { minLength: 6, maxLength: 6 });
    const outcomes = fc.sample(fc.tuple(fc.nat(), turns), 40).map(([seed, quarters]) => {
      const cube = cubeFrom(seed);
      const samples = typicalSamples(cube);
      const { facelets } = readStickers(faceTurning(quarters).map((at) => samples[at]));
      if (facelets === namedByCentres(cube)) return 'right';
      return validateCube(facelets).ok ? 'wrong' : 'refused';
    });
    expect(outcomes).not.toContain('wrong');
    expect(outcomes.filter((outcome) => outcome === 'right').length).toBeGreaterThan(30);
  });

  it('settles a red that looks orange by its piece, and marks it', () => {
    const cube = cubeFrom(5);
    const samples = LIGHTINGS.uneven(typicalSamples(cube), seededRandom(1));
    const [red, orange] = ['RG', 'OW'].map(([colour, partner]) =>
      EDGE_SLOTS.find(
        (slot) => slot.some((at) => cube[at] === colour) && slot.some((at) => cube[at] === partner),
      ).find((at) => cube[at] === colour),
    );
    samples[red] = [205, 70, 25];
    samples[orange] = [180, 45, 25];
    const { facelets, doubts } = readStickers(samples);
    expect(facelets).toBe(namedByCentres(cube));
    expect(doubts).toEqual(expect.arrayContaining([red, orange]));
  });

  it('reports ten of a colour when it plainly saw ten', () => {
    const cube = cubeFrom(2);
    const tenRed = cube.replace('G', 'R');
    expect(readStickers(typicalSamples(tenRed)).facelets).toBe(namedByCentres(tenRed));
  });

  it('reads a cube whose white centre is all logo', () => {
    const cube = cubeFrom(3);
    const samples = typicalSamples(cube);
    samples[centreIndex('D')] = [25, 65, 165];
    const { facelets, doubts } = readStickers(samples);
    expect([facelets, doubts]).toEqual([namedByCentres(cube), [centreIndex('D')]]);
  });

  it.each([0, 128, 255])('doubts everything when every sample is grey %i', (level) => {
    expect(readStickers(Array(54).fill([level, level, level])).doubts).toHaveLength(54);
  });

  it('refuses anything but 54 colours', () => {
    expect(() => readStickers(Array(53).fill([1, 2, 3]))).toThrow('not 53');
    expect(() => readStickers(Array(54).fill([1, NaN, 3]))).toThrow('0 to 255');
  });
});

describe('sampling a face', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);

  it('finds a face that is off the guide, under a logo and glare, with or without stickers', () => {
    const scene = fc.record({
      right: hundredths(-35, 35),
      down: hundredths(-35, 35),
      scale: hundredths(85, 110),
      tilt: hundredths(-12, 12),
      stickerless: fc.boolean(),
      logo: fc.boolean(),
      glare: fc.constantFrom(0, 2, 5, 7),
    });
    fc.assert(
      fc.property(scene, (held) => {
        const colours = typicalSamples(FACE);
        expect(sampleFace(facePicture(colours, held))).toEqual({ colours });
      }),
      QUICK,
    );
  });

  it.each([FACE, 'RRRRRRRRR', 'WWWWWWGGB'])(
    'keeps the grid on the face %s, whose outline is stronger than its seams',
    (face) => {
      const colours = typicalSamples(face);
      for (const right of [-0.5, 0, 0.5]) {
        for (const down of [-0.5, 0, 0.5]) {
          const scene = { right, down, scale: 0.82, tight: true, backdrop: [40, 40, 44] };
          expect(sampleFace(facePicture(colours, scene))).toEqual({ colours });
        }
      }
    },
  );

  it.each([
    ['a white wall', { backdrop: [220, 225, 225] }],
    ['a grey wall, under a logo', { backdrop: [110, 130, 130], logo: true }],
  ])('knows a solved white face by its holes before %s', (_, setting) => {
    const colours = typicalSamples('WWWWWWWWW');
    const scene = { right: 0.2, tight: true, ...setting };
    expect(sampleFace(facePicture(colours, scene))).toEqual({ colours });
  });

  it('warns of the dark, of a cube too far away or missing, and of one face shown twice', () => {
    const colours = typicalSamples(FACE);
    const warning = (picture, photos = []) => photoWarning(sampleFace(picture), 1, photos);
    expect(warning(facePicture(Array(9).fill([6, 8, 5])))).toMatch('Too dark');
    expect(warning(facePicture(colours, { scale: 0.4 }))).toMatch('No cube');
    expect(warning(aimedPicture(() => [200, 190, 170]))).toMatch('No cube');
    expect(warning(facePicture([...colours].reverse()), [colours])).toBe(
      'That looks like the white face again. Show the red centre.',
    );
    expect(warning(facePicture(colours), [undefined, colours])).toBeUndefined();
  });

  it('takes the middle square of a photo either way up', () => {
    const square = { width: 3024, height: 3024 };
    expect(previewedSquare({ width: 4032, height: 3024 })).toEqual({
      ...square,
      originX: 504,
      originY: 0,
    });
    expect(previewedSquare({ width: 3024, height: 4032 })).toEqual({
      ...square,
      originX: 0,
      originY: 504,
    });
  });
});
