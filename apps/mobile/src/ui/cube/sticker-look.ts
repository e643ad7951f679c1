import { COLOUR_NAMES, FACES, centreIndex, type Colour, type Face } from '@cube-timer/core/cube';
import { BLANK_STICKER_FILL, STICKER_FILLS } from '@cube-timer/shared/tokens';

export const FACE_NAMES: Record<Face, string> = {
  U: 'Top',
  R: 'Right',
  F: 'Front',
  D: 'Bottom',
  L: 'Left',
  B: 'Back',
};

/** Any trace of the sticker's own colour would read as olive or brown. */
const DIMMED_FILL = '#4D4D4D';

const FILLS = new Map<string, string>(
  Object.entries(STICKER_FILLS).flatMap(([colour, fill]) => [
    [colour, fill],
    [colour.toLowerCase(), DIMMED_FILL],
  ]),
);

export function stickerFill(sticker: string): string {
  return FILLS.get(sticker) ?? BLANK_STICKER_FILL;
}

export function faceStickers(stickers: string, face: Face): string[] {
  const centre = centreIndex(face);
  return Array.from(stickers.slice(centre - 4, centre + 5));
}

/** A picture's text equivalent: each face that has something to show, row by row. */
export function describeStickers(stickers: string, faces: readonly Face[] = FACES): string {
  const described = faces.flatMap((face) => {
    const names = faceStickers(stickers, face).map(
      (sticker): string => COLOUR_NAMES[sticker as Colour] ?? 'grey',
    );
    if (new Set(names).size > 1) return `${FACE_NAMES[face]}: ${names.join(', ')}.`;
    return names[0] === 'grey' ? [] : `${FACE_NAMES[face]}: all ${names[0]}.`;
  });
  return ['Cube.', ...described].join(' ');
}
