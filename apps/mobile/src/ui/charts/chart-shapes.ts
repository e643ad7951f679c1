import type { Dot, Shape } from '../painting/shapes';

/** Positions run from 0 to 1: x from the left, and y from the bottom. */
export type ChartShape =
  | { kind: 'line'; colour: string; thickness: number; points: Dot[] }
  | { kind: 'bar'; colour: string; left: number; right: number; bottom: number; top: number };

/** Room for a line's thickness at the edges, and the radius of a lone point. */
const INSET = 3;

export function placeShape(shape: ChartShape, width: number, height: number): Shape {
  const place = ({ x, y }: Dot): Dot => ({
    x: INSET + x * (width - 2 * INSET),
    y: INSET + (1 - y) * (height - 2 * INSET),
  });
  const { colour } = shape;
  if (shape.kind === 'bar') {
    const from = place({ x: shape.left, y: shape.top });
    const to = place({ x: shape.right, y: shape.bottom });
    return { kind: 'box', colour, ...from, width: to.x - from.x, height: to.y - from.y };
  }
  const points = shape.points.map(place);
  if (points.length !== 1) return { ...shape, points };
  return {
    kind: 'box',
    colour,
    x: points[0].x - INSET,
    y: points[0].y - INSET,
    width: 2 * INSET,
    height: 2 * INSET,
    radius: INSET,
  };
}
