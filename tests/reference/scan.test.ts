import { YELLOW_ON_TOP, paintFacelets } from '@cube-timer/core/cube';
import { judgeStickers, sampleFace } from '@cube-timer/core/scan';
import { LIGHTINGS, seededRandom } from '@cube-timer/core/testing';
import { expect, it } from 'vitest';
import {
  carelessAim,
  loadCaptures,
  loadPhotographed,
  outcomeOf,
} from '../../bench/support/scan-data';
import { referenceJson, referencePath } from './data';

const captures = loadCaptures(referencePath(''));

function expectShareRight(outcomes, share) {
  expect(outcomes).not.toContain('wrong, unwarned');
  const right = outcomes.filter((outcome) => outcome.startsWith('right'));
  expect(right.length / outcomes.length).toBeGreaterThanOrEqual(share);
}

it('reads 24 in 26 captures with no wrong sticker, and warns about the rest', () => {
  expectShareRight(
    captures.map(({ rgb, facelets }) => outcomeOf(rgb, facelets)),
    24 / 26,
  );
});

it.each(Object.keys(LIGHTINGS))('is never wrong without a warning in %s light', (light) => {
  const random = seededRandom(1);
  expectShareRight(
    captures.map(({ rgb, facelets }) => outcomeOf(LIGHTINGS[light](rgb, random), facelets)),
    0.8,
  );
});

it('reads the photos through its own sampling, on the guide and off it', () => {
  const random = seededRandom(1);
  const cubes = loadPhotographed(referencePath(''));
  for (const aim of [() => ({}), () => carelessAim(random)]) {
    const outcomes = cubes.map(({ faces, facelets }) =>
      outcomeOf(
        faces.flatMap((face) => sampleFace(face(aim())).colours),
        facelets,
      ),
    );
    expectShareRight(outcomes, 0.9);
  }
}, 120_000);

const CAUSES = {
  counts: 'counts',
  'duplicate-centres': 'centres',
  'non-existent-piece': 'piece',
  'mirrored-corner': 'piece',
  'duplicate-piece': 'piece',
};

it.each(referenceJson('impossible.json').vectors)(
  'names the $reason in state $id',
  ({ facelets, reason, changed }) => {
    const { cause, fault, squares } = judgeStickers(paintFacelets(facelets, YELLOW_ON_TOP));
    expect(cause ?? fault).toBe(CAUSES[reason] ?? reason);
    if (cause) expect(squares.filter((square) => changed.includes(square))).not.toEqual([]);
  },
);
