/** Positions run from 0 to 1: x from the left, and y from the bottom. */
export type ChartShape =
  | { kind: 'line'; colour: string; thickness: number; points: { x: number; y: number }[] }
  | { kind: 'bar'; colour: string; left: number; right: number; bottom: number; top: number };
