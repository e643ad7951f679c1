import { SOLVED_FACELETS } from './geometry';

/** Each corner's facelets, clockwise from its U or D one: URF, UFL, ULB, UBR, DFR, DLF, DBL, DRB. */
export const CORNER_SLOTS: readonly (readonly number[])[] = [
  [8, 9, 20],
  [6, 18, 38],
  [0, 36, 47],
  [2, 45, 11],
  [29, 26, 15],
  [27, 44, 24],
  [33, 53, 42],
  [35, 17, 51],
];

/** Each edge's facelets: UR, UF, UL, UB, DR, DF, DL, DB, FR, FL, BL, BR. */
export const EDGE_SLOTS: readonly (readonly number[])[] = [
  [5, 10],
  [7, 19],
  [3, 37],
  [1, 46],
  [32, 16],
  [28, 25],
  [30, 43],
  [34, 52],
  [23, 12],
  [21, 41],
  [50, 39],
  [48, 14],
];

export interface PlacedPiece {
  /** The index of the slot where the piece belongs. */
  home: number;
  /** Which of the slot's facelets holds the piece's first sticker. */
  twist: number;
}

export function stickersAt(facelets: string, slot: readonly number[]): string {
  return slot.map((index) => facelets[index]).join('');
}

const PIECES_BY_STICKERS = new Map<string, PlacedPiece>(
  [CORNER_SLOTS, EDGE_SLOTS].flatMap((slots) =>
    slots.flatMap((slot, home) => {
      const name = stickersAt(SOLVED_FACELETS, slot);
      return slot.map((_, twist): [string, PlacedPiece] => [
        name.slice(name.length - twist) + name.slice(0, name.length - twist),
        { home, twist },
      ]);
    }),
  ),
);

/** The piece that shows these faces' colours in this order, such as "RFU", if a cube has one. */
export function pieceShowing(stickers: string): PlacedPiece | undefined {
  return PIECES_BY_STICKERS.get(stickers);
}
