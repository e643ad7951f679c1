import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  FACES,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  centreIndex,
  dimStickers,
  paintFacelets,
  stickersAt,
  type Colour,
} from '../cube';
import type { Sequence, Viewpoint } from '../playback';

/** What a page says is true of its cube. Tests check it by simulation. */
export interface Claim {
  /** The furthest stage that is finished, with the cross on the bottom. */
  solvedTo?: 'nothing' | 'cross' | 'f2l' | 'oll' | 'cube';
  /** The colours at a place, in the order of its letters: `{ "UFR": "WGO", "F": "G" }`. */
  shows?: Record<string, string>;
}

export interface LessonCube {
  /** The moves that make it from a solved cube held with yellow on top and green in front. */
  setup?: string;
  /**
   * The pieces that matter, by their colours ("W", "WG", "WGO") or their kind ("centres", "edges",
   * "corners"), or the layer that they start in ("layer U"). Single stickers go by their face
   * ("face U") or their colour ("stickers Y"). The rest are dimmed.
   */
  focus?: readonly string[];
  view?: Viewpoint;
  /** Labels the faces with their names or their letters, or each move with the finger that makes it. */
  labels?: 'names' | 'letters' | 'fingers';
  starts?: Claim;
  /** Shown in place of yellow, which takes its place. Focus, targets and claims keep the usual colours. */
  lastLayer?: Colour;
}

interface PageBase {
  /** The name of the part of a long lesson that begins with this page. */
  part?: string;
  title: string;
  text: string;
  cube: LessonCube;
}

/** A cube to look round. */
export interface LookPage extends PageBase {
  kind: 'look';
}

/** A demonstration in the viewer. */
export interface WatchPage extends PageBase {
  kind: 'watch';
  moves: Sequence;
  ends: Claim;
}

/** The learner turns the cube with buttons, until it is as `moves` would leave it. */
export interface TryPage extends PageBase {
  kind: 'try';
  /** The moves on offer. One with a label shows that in place of its notation. */
  buttons: readonly { move: string; label?: string }[];
  moves: string;
  ends: Claim;
  praise: string;
}

/** The learner taps a piece on the cube. */
export interface FindPage extends PageBase {
  kind: 'find';
  /** Written like an entry of `focus`. */
  target: string;
  praise: string;
}

/** A question. Its `moves` are played without their notation, for "which move was that?". */
export interface CheckPage extends PageBase {
  kind: 'check';
  moves?: string;
  ends?: Claim;
  /** Each reply says why its choice is right, or what to look at again. */
  choices: readonly { label: string; reply: string }[];
  answer: string;
}

export type LessonPage = LookPage | WatchPage | TryPage | FindPage | CheckPage;

export interface Lesson {
  id: string;
  title: string;
  summary: string;
  /** Its picture in a list. */
  cover?: LessonCube;
  pages: readonly LessonPage[];
}

/** The facelets of each of the 26 pieces. */
export const PIECE_SLOTS: readonly (readonly number[])[] = [
  ...FACES.map((face) => [centreIndex(face)]),
  ...EDGE_SLOTS,
  ...CORNER_SLOTS,
];

export const PIECE_KINDS = ['centre', 'edge', 'corner'] as const;

const sorted = (letters: string): string => Array.from(letters).sort().join('');

/** The facelets that one entry of a `focus` picks out. */
export function focusedFacelets(stickers: string, focus: string): number[] {
  const [word, letter] = focus.split(' ');
  const isOnFace = (index: number): boolean => SOLVED_FACELETS[index] === letter;
  if (word === 'face') return PIECE_SLOTS.flat().filter(isOnFace);
  if (word === 'stickers') return PIECE_SLOTS.flat().filter((index) => stickers[index] === letter);
  return PIECE_SLOTS.filter((slot) =>
    word === 'layer'
      ? slot.some(isOnFace)
      : `${PIECE_KINDS[slot.length - 1]}s` === focus ||
        sorted(stickersAt(stickers, slot)) === sorted(focus),
  ).flat();
}

/** The same cube, with yellow and `lastLayer` in each other's places. */
export function withLastLayer(stickers: string, lastLayer: Colour): string {
  const dimmed = lastLayer.toLowerCase();
  const swaps: Record<string, string> = {
    Y: lastLayer,
    [lastLayer]: 'Y',
    y: dimmed,
    [dimmed]: 'y',
  };
  return Array.from(stickers, (letter) => swaps[letter] ?? letter).join('');
}

/** The stickers that a page opens with. */
export function startingStickers({ setup = '', focus, lastLayer = 'Y' }: LessonCube): string {
  const usual = applyMoves(paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP), setup);
  const stickers = withLastLayer(usual, lastLayer);
  if (!focus) return stickers;
  const lit = new Set(focus.flatMap((entry) => focusedFacelets(usual, entry)));
  return dimStickers(stickers, (index) => lit.has(index));
}

/** The facelets on which a tap is right. */
export function targetFacelets({ cube, target }: FindPage): number[] {
  return focusedFacelets(startingStickers({ setup: cube.setup }), target);
}
