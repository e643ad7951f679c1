import { COLOUR_NAMES } from '../cube';
import { QUARTER_TURNS } from './face-turns';
import type { FaceSample } from './sample-face';
import { SCAN_VIEWS } from './scan-order';
import { shadeOf, type Rgb } from './shades';

/** The nine colours of each view that has been photographed. */
export type FacePhotos = readonly (readonly Rgb[] | undefined)[];

const SAME_PHOTO = { tint: 0.045, brightness: 0.3 };

const FLAWS = {
  'too-dark': 'Too dark to read. Move to brighter light.',
  'no-cube': 'No cube in the grid. Hold one face flat to the camera, filling the grid.',
};

/** Whether two photos look like one face, held any way round. */
function looksLikeSameFace(one: readonly Rgb[], other: readonly Rgb[]): boolean {
  const [first, second] = [one.map(shadeOf), other.map(shadeOf)];
  return QUARTER_TURNS.some((sources) =>
    sources.every((source, square) => {
      const [a, b] = [first[square], second[source]];
      return (
        Math.hypot(a.x - b.x, a.y - b.y) < SAME_PHOTO.tint &&
        Math.abs(a.brightness - b.brightness) < SAME_PHOTO.brightness
      );
    }),
  );
}

/** Why a photo should be taken again, while the cube is still in position. The user may overrule it. */
export function photoWarning(
  { colours, flaw }: FaceSample,
  view: number,
  photos: FacePhotos,
): string | undefined {
  if (flaw) return FLAWS[flaw];
  const twin = photos.findIndex(
    (photo, at) => at !== view && photo && looksLikeSameFace(photo, colours),
  );
  if (twin < 0) return undefined;
  const [seen, wanted] = [twin, view].map((at) => COLOUR_NAMES[SCAN_VIEWS[at].centres.F]);
  return `That looks like the ${seen} face again. Show the ${wanted} centre.`;
}
