export const FACES = ['U', 'R', 'F', 'D', 'L', 'B'] as const;
export type Face = (typeof FACES)[number];

/** x points right, y up and z towards the solver. */
export type Vector = readonly [x: number, y: number, z: number];
export type Axis = 0 | 1 | 2;

export interface StickerPlace {
  face: Face;
  /** The piece that carries it; each coordinate is -1, 0 or 1. */
  position: Vector;
  normal: Vector;
}

export const FACE_NORMALS: Record<Face, Vector> = {
  U: [0, 1, 0],
  R: [1, 0, 0],
  F: [0, 0, 1],
  D: [0, -1, 0],
  L: [-1, 0, 0],
  B: [0, 0, -1],
};

const POSITION_ON_FACE: Record<Face, (row: number, column: number) => Vector> = {
  U: (row, column) => [column - 1, 1, row - 1],
  R: (row, column) => [1, 1 - row, 1 - column],
  F: (row, column) => [column - 1, 1 - row, 1],
  D: (row, column) => [column - 1, -1, 1 - row],
  L: (row, column) => [-1, 1 - row, column - 1],
  B: (row, column) => [1 - column, 1 - row, -1],
};

/** Where each of the 54 facelets sits: U1–9, then R, F, D, L and B. */
export const STICKER_PLACES: readonly StickerPlace[] = FACES.flatMap((face) =>
  Array.from({ length: 9 }, (_, square) => ({
    face,
    position: POSITION_ON_FACE[face](Math.floor(square / 3), square % 3),
    normal: FACE_NORMALS[face],
  })),
);

export const SOLVED_FACELETS = STICKER_PLACES.map(({ face }) => face).join('');

export function centreIndex(face: Face): number {
  return FACES.indexOf(face) * 9 + 4;
}

export function oppositeFace(face: Face): Face {
  return FACES[(FACES.indexOf(face) + 3) % 6];
}
