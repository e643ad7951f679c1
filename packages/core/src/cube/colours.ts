import type { Face } from './geometry';

export const COLOUR_NAMES = {
  W: 'white',
  Y: 'yellow',
  G: 'green',
  B: 'blue',
  R: 'red',
  O: 'orange',
} as const;

export type Colour = keyof typeof COLOUR_NAMES;
export type FaceColours = Record<Face, Colour>;

/** How a cube is held for a scramble: white on top, green in front. */
export const WHITE_ON_TOP: FaceColours = { U: 'W', R: 'R', F: 'G', D: 'Y', L: 'O', B: 'B' };
/** How it is held for a solve: the same cube after `z2`. */
export const YELLOW_ON_TOP: FaceColours = { U: 'Y', R: 'O', F: 'G', D: 'W', L: 'R', B: 'B' };

/**
 * Turns facelets into the "stickers" that pictures take: 54 colour letters, where a lower-case
 * letter is a dimmed sticker and a full stop a blank one.
 */
export function paintFacelets(facelets: string, colours: FaceColours): string {
  return facelets.replace(/[URFDLB]/g, (face) => colours[face as Face]);
}

/** Dims every sticker but those that matter. Dimming travels with the sticker through moves. */
export function dimStickers(stickers: string, matters: (index: number) => boolean): string {
  return Array.from(stickers, (sticker, index) =>
    matters(index) ? sticker : sticker.toLowerCase(),
  ).join('');
}
