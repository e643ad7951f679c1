import type { Colour } from '../cube';
import { TYPICAL_COLOURS } from '../scan/colour-names';
import { GUIDE_SHARE, PICTURE_PIXELS, type Picture } from '../scan/picture';
import { byChannel, type Rgb } from '../scan/shades';

/** How a face is held. Lengths are in stickers, from the guide, and the tilt is in radians. */
export interface Aim {
  right?: number;
  down?: number;
  scale?: number;
  tilt?: number;
}

export interface Scene extends Aim {
  size?: number;
  /** Coloured plastic with thin, faint seams, in place of stickers on black. */
  stickerless?: boolean;
  /** A stickerless cube whose seams can't be seen, but for the holes where they cross. */
  tight?: boolean;
  /** A plain backdrop, in place of the table. */
  backdrop?: Rgb;
  /** A blue logo on the centre. */
  logo?: boolean;
  /** The square that reflects a lamp. */
  glare?: number;
}

const BODY: Rgb = [14, 14, 16];
const GLARE: Rgb = [255, 255, 255];

export function typicalSamples(stickers: string): Rgb[] {
  return Array.from(stickers, (colour) => TYPICAL_COLOURS[colour as Colour]);
}

/** A picture whose colour is given for each point, in stickers from the middle of the face. */
export function aimedPicture(
  colourAt: (across: number, along: number) => Rgb,
  { size = PICTURE_PIXELS, right = 0, down = 0, scale = 1, tilt = 0 }: Scene = {},
): Picture & { pixels: Uint8ClampedArray } {
  const pitch = (size * GUIDE_SHARE) / 3;
  const [cos, sin] = [Math.cos(tilt) / scale, Math.sin(tilt) / scale];
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  for (let at = 0; at < size * size; at++) {
    const x = ((at % size) + 0.5 - size / 2) / pitch - right;
    const y = (Math.floor(at / size) + 0.5 - size / 2) / pitch - down;
    pixels.set(colourAt(x * cos + y * sin, y * cos - x * sin), at * 4);
  }
  return { size, pixels };
}

/** Draws nine colours as a face held in front of a wooden table. */
export function facePicture(
  colours: readonly Rgb[],
  scene: Scene = {},
): Picture & { pixels: Uint8ClampedArray } {
  return aimedPicture((across, along) => {
    if (Math.max(Math.abs(across), Math.abs(along)) >= 1.5) {
      if (scene.backdrop) return scene.backdrop;
      const grain = 12 * Math.sin(along * 9 + Math.sin(across * 2));
      return [150 + grain, 115 + grain, 80 + grain];
    }
    const [column, row] = [Math.round(across), Math.round(along)];
    const square = (row + 1) * 3 + column + 1;
    const [x, y] = [across - column, along - row];
    const fromMiddle = Math.max(Math.abs(x), Math.abs(y));
    if (scene.logo && square === 4 && fromMiddle < 0.24) return TYPICAL_COLOURS.B;
    if (scene.tight) {
      const fromCrossing = Math.abs(Math.abs(across) - 0.5) + Math.abs(Math.abs(along) - 0.5);
      return fromCrossing < 0.15 ? BODY : colours[square];
    }
    if (scene.stickerless && fromMiddle > 0.47) {
      return byChannel((channel) => colours[square][channel] * 0.6);
    }
    if (!scene.stickerless && fromMiddle > 0.43) return BODY;
    return square === scene.glare && Math.hypot(x - 0.08, y) < 0.2 ? GLARE : colours[square];
  }, scene);
}
