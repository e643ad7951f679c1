import type { Dot, Shape } from '../painting/shapes';

/** Positions run from 0 to 1: x from the left, and y from the bottom. A null is a gap. */
export type ChartShape =
  | { kind: 'line'; colour: string; thickness: number; points: (Dot | null)[] }
  | { kind: 'dots'; colour: string; radius: number; points: (Dot | null)[] }
  /** A dashed line right across. */
  | { kind: 'level'; colour: string; y: number }
  | { kind: 'bar'; colour: string; left: number; right: number; bottom: number; top: number };

/** Room at the edges for a dot, or for the arrow that stands for one off the scale. */
export const INSET = 5;
const DASH = 5;

function unbrokenRuns(points: readonly (Dot | null)[]): Dot[][] {
  const runs: Dot[][] = [[]];
  for (const point of points) {
    if (point) runs[runs.length - 1].push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

function disc({ x, y }: Dot, radius: number, colour: string): Shape {
  return {
    kind: 'box',
    colour,
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    radius,
  };
}

function arrow({ x, y }: Dot, colour: string): Shape {
  const points = [
    { x, y: y - INSET },
    { x: x + INSET, y: y + 2 },
    { x: x - INSET, y: y + 2 },
  ];
  return { kind: 'polygon', colour, points };
}

export function placeShape(shape: ChartShape, width: number, height: number): Shape[] {
  const place = ({ x, y }: Dot): Dot => ({
    x: INSET + x * (width - 2 * INSET),
    y: INSET + (1 - Math.min(1, y)) * (height - 2 * INSET),
  });
  const { colour } = shape;
  switch (shape.kind) {
    case 'bar': {
      const from = place({ x: shape.left, y: shape.top });
      const to = place({ x: shape.right, y: shape.bottom });
      return [{ kind: 'box', colour, ...from, width: to.x - from.x, height: to.y - from.y }];
    }
    case 'level': {
      const { x, y } = place({ x: 0, y: shape.y });
      return Array.from({ length: Math.floor((width - INSET) / (2 * DASH)) }, (_, index) => ({
        kind: 'box',
        colour,
        x: x + 2 * DASH * index,
        y: y - 0.75,
        width: DASH,
        height: 1.5,
      }));
    }
    case 'dots':
      return shape.points.flatMap((point) =>
        !point
          ? []
          : point.y > 1
            ? arrow(place(point), colour)
            : disc(place(point), shape.radius, colour),
      );
    case 'line':
      return unbrokenRuns(shape.points).map((run) =>
        run.length === 1
          ? disc(place(run[0]), shape.thickness, colour)
          : { ...shape, points: run.map(place) },
      );
  }
}
