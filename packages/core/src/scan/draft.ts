import { FACES, validateCube, type Colour, type Face } from '../cube';
import { withLastLayer } from '../lessons/lesson';
import { CENTRES } from './assignments';
import { photoOf } from './colour-model';
import { nameColours } from './colour-names';
import { brokenSlots, faceTurning } from './face-turns';
import { readStickers, type StickerReading } from './read-stickers';
import {
  CENTRE_COLOURS,
  SCAN_VIEWS,
  SOLVED_STICKERS,
  inFaceletOrder,
  inViewOrder,
} from './scan-order';
import type { Rgb } from './shades';

export const BLANK = '.';

/** A cube that the user is still checking or filling in. Everything is in facelet order. */
export interface CubeDraft {
  squares: readonly DraftSquare[];
}

export interface DraftSquare {
  colour: Colour | typeof BLANK;
  /** Who chose the colour: the camera, surely or not, or the user. */
  from: 'camera' | 'guess' | 'user';
  /** What the camera saw, unless the cube is being entered by hand. */
  sample?: Rgb;
}

export function stickersOf({ squares }: CubeDraft): string {
  return squares.map(({ colour }) => colour).join('');
}

export function doubtsOf({ squares }: CubeDraft): number[] {
  return squares.flatMap(({ from }, facelet) => (from === 'guess' ? facelet : []));
}

/** Only the centres, which never move, are filled in. */
export function blankDraft(lastLayer: Colour = 'Y'): CubeDraft {
  return {
    squares: Array.from(withLastLayer(SOLVED_STICKERS, lastLayer), (colour, facelet) => ({
      colour: CENTRES.includes(facelet) ? (colour as Colour) : BLANK,
      from: 'user',
    })),
  };
}

export function isBlank({ squares }: CubeDraft): boolean {
  return squares.every(({ colour }, facelet) => colour === BLANK || CENTRES.includes(facelet));
}

type SeenSquare = DraftSquare & { sample: Rgb };

function named(seen: readonly SeenSquare[], reading: StickerReading): CubeDraft {
  const names = nameColours(reading.palette, CENTRE_COLOURS);
  return {
    squares: reading.sources.map((source, facelet) => {
      if (seen[source].from === 'user') return seen[source];
      return {
        colour: names[FACES.indexOf(reading.facelets[facelet] as Face)],
        from: reading.doubts.includes(facelet) ? 'guess' : 'camera',
        sample: seen[source].sample,
      };
    }),
  };
}

function faultCount(draft: CubeDraft): number {
  const stickers = stickersOf(draft);
  return validateCube(stickers).ok ? 0 : 1 + brokenSlots(stickers).length;
}

function readSquares(seen: readonly SeenSquare[]): CubeDraft {
  const read = (squares: readonly SeenSquare[]): CubeDraft =>
    named(squares, readStickers(squares.map(({ sample }) => sample)));
  const asShown = read(seen);
  const centres = SCAN_VIEWS.map(({ squares }) => asShown.squares[squares[4]].colour);
  const order = SCAN_VIEWS.map((view) => centres.indexOf(view.centres.F));
  if (order.includes(-1) || order.every((shown, view) => shown === view)) return asShown;
  // The faces came in another order, most often because the cube was turned the other way.
  const views = inViewOrder(seen);
  const reordered = read(inFaceletOrder(order.map((shown) => views[shown])));
  return faultCount(reordered) <= faultCount(asShown) ? reordered : asShown;
}

const unread = (sample: Rgb): SeenSquare => ({ colour: BLANK, from: 'camera', sample });

/** Reads the nine samples of each of the six views. */
export function draftFromPhotos(photos: readonly (readonly Rgb[])[]): CubeDraft {
  return readSquares(inFaceletOrder(photos).map(unread));
}

export function wasPhotographed(draft: CubeDraft): draft is { squares: readonly SeenSquare[] } {
  return draft.squares.every(({ sample }) => sample !== undefined);
}

/** Reads the cube again with a new photo of one view. Corrections to the other five are kept. */
export function withRetake(draft: CubeDraft, view: number, photo: readonly Rgb[]): CubeDraft {
  if (!wasPhotographed(draft)) throw new Error('A cube entered by hand has no photos to retake.');
  const views = inViewOrder(draft.squares);
  views[view] = photo.map(unread);
  return readSquares(inFaceletOrder(views));
}

export function withColour(draft: CubeDraft, facelet: number, colour: Colour): CubeDraft {
  return {
    squares: draft.squares.map((square, at) =>
      at === facelet ? { ...square, colour, from: 'user' } : square,
    ),
  };
}

/** The draft once the user has vouched for these colours, or changed the real cube to match them. */
export function withStickers(draft: CubeDraft, stickers: string): CubeDraft {
  return {
    squares: draft.squares.map((square, at) =>
      square.colour === stickers[at] && square.from !== 'guess'
        ? square
        : { ...square, colour: stickers[at] as Colour, from: 'user' },
    ),
  };
}

/** Turns one view's nine squares a quarter turn clockwise. */
export function withViewTurned(draft: CubeDraft, view: number): CubeDraft {
  const face = photoOf(SCAN_VIEWS[view].squares[4]);
  const sources = faceTurning(FACES.map((_, at) => Number(at === face)));
  return { squares: sources.map((source) => draft.squares[source]) };
}

/**
 * Where to go once this square has been given a colour: on to the next blank square, or from one
 * doubt to the next. With neither, a typed face is gone through in order, and a photographed one
 * stays on the square, to show the change.
 */
export function nextOpenSquare(draft: CubeDraft, facelet: number): number {
  const order = SCAN_VIEWS.flatMap(({ squares }) => squares);
  const place = order.indexOf(facelet);
  const onward = [...order.slice(place + 1), ...order.slice(0, place)];
  const blank = onward.find((at) => draft.squares[at].colour === BLANK);
  if (blank !== undefined) return blank;
  const inDoubt = (at: number): boolean => draft.squares[at].from === 'guess';
  if (inDoubt(facelet)) return onward.find(inDoubt) ?? facelet;
  if (wasPhotographed(draft) || draft.squares[facelet].colour === BLANK) return facelet;
  const next = onward.find((at) => !CENTRES.includes(at)) ?? facelet;
  return photoOf(next) === photoOf(facelet) ? next : facelet;
}
