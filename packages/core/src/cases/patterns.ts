import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  ORIENTATIONS,
  SOLVED_FACELETS,
  STICKER_PLACES,
  centreIndex,
  permutationOf,
  pieceShowing,
  stickersAt,
} from '../cube';

export const CASE_SETS = ['F2L', 'OLL', 'PLL'] as const;
export type CaseSet = (typeof CASE_SETS)[number];

export const TOP_TURNS = ['', 'U', "U'", 'U2'] as const;

const BLANK = '.';

/** Blanks the stickers that a set ignores: the last layer's pieces in F2L, and their sides in OLL. */
export function patternOf(facelets: string, set: CaseSet): string {
  if (set === 'PLL') return facelets;
  const pattern = [...facelets];
  for (const slot of [...CORNER_SLOTS, ...EDGE_SLOTS]) {
    if (!stickersAt(facelets, slot).includes('U')) continue;
    for (const index of slot) if (set === 'F2L' || facelets[index] !== 'U') pattern[index] = BLANK;
  }
  return pattern.join('');
}

/** Whether every sticker that the pattern shows, of those asked about, is on its own face. */
export function isHome(pattern: string, asked: (index: number) => boolean = () => true): boolean {
  return [...pattern].every(
    (sticker, index) => !asked(index) || sticker === BLANK || sticker === SOLVED_FACELETS[index],
  );
}

export function inTopLayer(index: number): boolean {
  return STICKER_PLACES[index].position[1] === 1;
}

let rotations: { moves: string; top: number; front: number }[] | undefined;

/** The rotation that brings every centre back to its own face. */
export function rotationHome(pattern: string): string {
  rotations ??= ORIENTATIONS.map((moves) => {
    const sources = permutationOf(moves);
    return { moves, top: sources[centreIndex('U')], front: sources[centreIndex('F')] };
  });
  const rotation = rotations.find(
    ({ top, front }) => pattern[top] === 'U' && pattern[front] === 'F',
  );
  if (!rotation) throw new RangeError('These centres are not those of a cube.');
  return rotation.moves;
}

/** Where each misplaced piece of a PLL has to go, as the top face's squares 0–8. */
export function pieceJourneys(pattern: string): { from: number; to: number }[] {
  return [CORNER_SLOTS, EDGE_SLOTS].flatMap((slots) =>
    slots.slice(0, 4).flatMap((slot, place) => {
      const home = pieceShowing(stickersAt(pattern, slot))?.home ?? place;
      return home === place ? [] : [{ from: slot[0], to: slots[home][0] }];
    }),
  );
}
