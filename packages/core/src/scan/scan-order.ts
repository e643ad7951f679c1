import {
  COLOUR_NAMES,
  FACES,
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  centreIndex,
  paintFacelets,
  permutationOf,
  type Colour,
  type FaceColours,
} from '../cube';
import { capitalised } from '../coach/wording';

/** One of the six ways that the cube is shown to the camera. */
export interface ScanView {
  /** The turn of the whole cube that leads here from the view before. */
  turn: string;
  /** Every turn so far, from yellow on top and green in front. */
  hold: string;
  /** The colour of each centre, where F faces the camera. */
  centres: FaceColours;
  /** The facelet that the camera sees in each of its nine squares. */
  squares: readonly number[];
}

/** A scan is kept as the cube is held for solving, whichever way each face was shown. */
export const SOLVED_STICKERS = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
export const CENTRE_COLOURS: readonly Colour[] = FACES.map((face) => YELLOW_ON_TOP[face]);

export function centresOf(stickers: string): FaceColours {
  return Object.fromEntries(
    FACES.map((face) => [face, stickers[centreIndex(face)]]),
  ) as FaceColours;
}

/** White, red, yellow and orange with blue on top; then blue; then green. */
const TURNS = ['x z2', 'y', 'y', 'y', "x'", 'x2'];

export const SCAN_VIEWS: readonly ScanView[] = TURNS.map((turn, view) => {
  const hold = TURNS.slice(0, view + 1).join(' ');
  return {
    turn,
    hold,
    centres: centresOf(applyMoves(SOLVED_STICKERS, hold)),
    squares: permutationOf(hold).slice(18, 27),
  };
});

/** The view with this cube's own centres, unless they can't all be right. */
export function viewOn(stickers: string, view: ScanView): ScanView {
  const centres = centresOf(applyMoves(stickers, view.hold));
  return new Set(Object.values(centres)).size === FACES.length ? { ...view, centres } : view;
}

export const colourTitle = (colour: Colour): string => capitalised(COLOUR_NAMES[colour]);

/** In colours, because left and right depend on which side of the cube the camera is. */
export function viewHold({ centres }: ScanView, towards: 'the camera' | 'you'): string {
  return `${colourTitle(centres.F)} centre facing ${towards}, ${COLOUR_NAMES[centres.U]} centre on top`;
}

export function viewShowing(facelet: number): number {
  return SCAN_VIEWS.findIndex(({ squares }) => squares.includes(facelet));
}

/** Puts the nine things seen in each of the six views into facelet order. */
export function inFaceletOrder<T>(views: readonly (readonly T[])[]): T[] {
  const all: T[] = [];
  SCAN_VIEWS.forEach(({ squares }, view) =>
    squares.forEach((facelet, square) => (all[facelet] = views[view][square])),
  );
  return all;
}

/** The six views of 54 things in facelet order. */
export function inViewOrder<T>(all: ArrayLike<T>): T[][] {
  return SCAN_VIEWS.map(({ squares }) => squares.map((facelet) => all[facelet]));
}
