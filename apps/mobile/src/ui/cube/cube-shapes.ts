import {
  FACE_NORMALS,
  LAYER_SHAPES,
  STICKER_PLACES,
  type Axis,
  type Move,
  type Vector,
} from '@cube-timer/core/cube';
import { CUBE_BODY_FILL } from '@cube-timer/shared/tokens';
import type { Shape } from '../painting/shapes';
import { stickerFill } from './sticker-look';
import { SHOWS_FROM, facing, projected, seenFrom, type Orbit } from './viewpoints';

const AXES: readonly Axis[] = [0, 1, 2];
const PIECES = [-1, 0, 1].flatMap((x) =>
  [-1, 0, 1].flatMap((y) => [-1, 0, 1].map((z): Vector => [x, y, z])),
);
const FACELETS = new Map(
  STICKER_PLACES.map(({ position, normal }, facelet) => [`${position} ${normal}`, facelet]),
);
const SQUARE_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
/** Half the width of a square, before its rim rounds it, in pieces' widths. */
const REACH = { body: 0.47, sticker: 0.34 };
const RIM_SHARE = 0.025;

function rotated(point: Vector, axis: Axis, angleRad: number): Vector {
  const [a, b] = [(axis + 1) % 3, (axis + 2) % 3];
  const result: [number, number, number] = [...point];
  result[a] = point[a] * Math.cos(angleRad) - point[b] * Math.sin(angleRad);
  result[b] = point[a] * Math.sin(angleRad) + point[b] * Math.cos(angleRad);
  return result;
}

function squareOn(piece: Vector, normal: Vector, reach: number): Vector[] {
  const [a, b] = AXES.filter((axis) => normal[axis] === 0);
  return SQUARE_CORNERS.map(([alongA, alongB]) => {
    const [x, y, z] = AXES.map(
      (axis) =>
        piece[axis] + normal[axis] / 2 + reach * (axis === a ? alongA : axis === b ? alongB : 0),
    );
    return [x, y, z];
  });
}

export interface CubeFrame {
  stickers: string;
  from: Orbit;
  /** A turn of a face that is in view, and how much of it has been made, from 0 to 1. */
  move: Move;
  share: number;
}

/** The cube as flat shapes, the farthest first, for where the 3D scene would be too slow to fetch. */
export function cubeShapes({ stickers, from, move, share }: CubeFrame, size: number): Shape[] {
  const { axis, slices, sense } = LAYER_SHAPES[move.layer];
  const turnRad = (-sense * move.turns * share * Math.PI) / 2;
  return PIECES.map((piece) => {
    const turning = slices.includes(piece[axis]);
    const placed = (point: Vector): Vector => (turning ? rotated(point, axis, turnRad) : point);
    return { piece, turning, placed, depth: seenFrom(from, placed(piece))[2] };
  })
    .sort((one, other) => +one.turning - +other.turning || one.depth - other.depth)
    .flatMap(({ piece, placed }) => {
      const square = (normal: Vector, colour: string, reach: number): Shape => ({
        kind: 'polygon',
        colour,
        rim: size * RIM_SHARE,
        points: squareOn(piece, normal, reach).map((corner) => {
          const { x, y } = projected(from, placed(corner));
          return { x: (x + 0.5) * size, y: (y + 0.5) * size };
        }),
      });
      const normals = Object.values(FACE_NORMALS).filter(
        (normal) => facing(from, placed(normal)) > SHOWS_FROM,
      );
      return [
        ...normals.map((normal) => square(normal, CUBE_BODY_FILL, REACH.body)),
        ...normals.flatMap((normal) => {
          const facelet = FACELETS.get(`${piece} ${normal}`);
          return facelet === undefined
            ? []
            : square(normal, stickerFill(stickers[facelet]), REACH.sticker);
        }),
      ];
    });
}
