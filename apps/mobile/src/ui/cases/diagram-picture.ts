import type { DiagramShapes, Point } from '@cube-timer/core/cases';
import { BLANK_STICKER_FILL, CUBE_BODY_FILL, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { Dot, Shape } from '../painting/shapes';

// Lengths are shares of the picture's side.
const BODY_RIM = 0.022;
const ARROW_WIDTH = 0.022;
const ARROW_HEAD = 0.088;
const ARROW_INSET = 0.012;

const FILLS: Record<string, string | undefined> = STICKER_FILLS;
/** Two colours, since a G perm's two rings cross each other. */
const ARROW_FILLS = { corner: CUBE_BODY_FILL, edge: STICKER_FILLS.B };

/** A shaft, and a head that points from the piece to its place. */
function arrowOutlines({ from, to }: DiagramShapes['arrows'][number]): [Point[], Point[]] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const at = (along: number, aside = 0): Point => ({
    x: from.x + dx * along - dy * aside,
    y: from.y + dy * along + dx * aside,
  });
  const tip = length - ARROW_INSET;
  const neck = tip - ARROW_HEAD;
  return [
    [at(ARROW_INSET + ARROW_HEAD / 2), at(neck)],
    [at(tip), at(neck, ARROW_HEAD / 2), at(neck, -ARROW_HEAD / 2)],
  ];
}

export function diagramPicture({ body, tiles, arrows }: DiagramShapes, size: number): Shape[] {
  const toHundredths = (share: number): number => Math.round(share * size * 100) / 100;
  const scaled = (points: Point[]): Dot[] =>
    points.map(({ x, y }) => ({ x: toHundredths(x), y: toHundredths(y) }));
  const polygon = (points: Point[], colour: string, rim = 0): Shape => ({
    kind: 'polygon',
    colour,
    points: scaled(points),
    rim: toHundredths(rim),
  });
  const thickness = toHundredths(ARROW_WIDTH);
  return [
    ...body.map((outline) => polygon(outline, CUBE_BODY_FILL, BODY_RIM)),
    ...tiles.map(({ sticker, corners }) => polygon(corners, FILLS[sticker] ?? BLANK_STICKER_FILL)),
    ...arrows.flatMap((arrow): Shape[] => {
      const [shaft, head] = arrowOutlines(arrow);
      const colour = ARROW_FILLS[arrow.piece];
      return [{ kind: 'line', colour, points: scaled(shaft), thickness }, polygon(head, colour)];
    }),
  ];
}
