export interface Dot {
  x: number;
  y: number;
}

/** Measured in points from the top left, and painted in order. */
export type Shape =
  | {
      kind: 'box';
      colour: string;
      x: number;
      y: number;
      width: number;
      height: number;
      radius?: number;
    }
  /** With a `rim`, its outline is stroked too, which rounds its corners. */
  | { kind: 'polygon'; colour: string; points: readonly Dot[]; rim?: number }
  | { kind: 'line'; colour: string; points: readonly Dot[]; thickness: number }
  /** One line in the system's plain typeface, from the left end of its baseline. */
  | {
      kind: 'text';
      colour: string;
      text: string;
      x: number;
      y: number;
      size: number;
      bold: boolean;
    };

export interface Picture {
  width: number;
  height: number;
  shapes: readonly Shape[];
}

/** How thickly a shape's outline is stroked. */
export function outlineOf(shape: Shape): number {
  if (shape.kind === 'line') return shape.thickness;
  return shape.kind === 'polygon' ? (shape.rim ?? 0) : 0;
}
