import { findGrid } from './find-grid';
import { stickerPoint } from './grid-fit';
import type { Picture } from './picture';
import { byChannel, middleColour, middleOf, type Rgb } from './shades';

export interface FaceSample {
  /** The nine stickers, along the rows. */
  colours: Rgb[];
  /** Why the photo may not be usable. */
  flaw?: 'too-dark' | 'no-cube';
}

// Where a sticker is sampled, in stickers from its middle.
const STEPS = [-0.25, -0.15, -0.05, 0.05, 0.15, 0.25];
const PATCH = STEPS.flatMap((down) => STEPS.map((across) => [across, down]));
/** A centre is sampled in a ring, to get round a logo. */
const RIM = PATCH.map((_, point, { length }) => {
  const angle = (2 * Math.PI * point) / length;
  return [0.31 * Math.cos(angle), 0.31 * Math.sin(angle)];
});
const DARKEST_USABLE = 16;
/** A patch is not one sticker when its pixels typically differ by this share of its brightness. */
const MOTTLED_FROM = 0.2;
const MOST_MOTTLED = 2;

/** Glare adds to every channel, so it shows most in the weakest. */
const paleness = ([red, green, blue]: Rgb): number => Math.min(red, green, blue);
const strongest = ([red, green, blue]: Rgb): number => Math.max(red, green, blue);

function pixelAt({ size, pixels }: Picture, x: number, y: number): Rgb {
  const inside = (at: number): number => Math.max(0, Math.min(size - 1, Math.floor(at)));
  const at = (inside(y) * size + inside(x)) * 4;
  return [pixels[at], pixels[at + 1], pixels[at + 2]];
}

/** Leaves out the darkest tenth, which may be seam, and the palest two fifths, which may be glare. */
function stickerColour(patch: readonly Rgb[]): Rgb {
  const sorted = [...patch].sort((one, other) => paleness(one) - paleness(other));
  return middleColour(sorted.slice(patch.length * 0.1, patch.length * 0.6));
}

function isMottled(patch: readonly Rgb[], colour: Rgb): boolean {
  const differences = patch.map((pixel) =>
    strongest(byChannel((channel) => Math.abs(pixel[channel] - colour[channel]))),
  );
  return middleOf(differences) > MOTTLED_FROM * (strongest(colour) + DARKEST_USABLE);
}

/** The nine colours of the face in a picture, which need only be roughly on the guide. */
export function sampleFace(picture: Picture): FaceSample {
  const grid = findGrid(picture);
  const patches = Array.from({ length: 9 }, (_, square) => {
    const { x, y } = stickerPoint(grid, square);
    return (square === 4 ? RIM : PATCH).map(([across, down]) =>
      pixelAt(picture, x + across * grid.pitch, y + down * grid.pitch),
    );
  });
  const colours = patches.map((patch, square) =>
    square === 4 ? middleColour(patch) : stickerColour(patch),
  );
  if (Math.max(...colours.map(strongest)) < DARKEST_USABLE) return { colours, flaw: 'too-dark' };
  const mottled = patches.filter((patch, square) => isMottled(patch, colours[square]));
  const isFace = mottled.length <= MOST_MOTTLED && grid.isFace;
  return isFace ? { colours } : { colours, flaw: 'no-cube' };
}
