import { BufferAttribute, RingGeometry, Shape, ShapeGeometry, Vector2 } from 'three';
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

// Lengths are in pieces' widths.
const STICKER_HALF = 0.415;
const SHAFT_HALF = 0.055;
const HEAD_HALF = 0.2;
const HEAD_LENGTH = 0.32;
const OUTLINE = 0.045;
/** Close round the centre, so that it hides no sticker that the learner is following. */
const ARC_RADIUS = 0.58;
const SHAFT_STEPS = 24;

export function pieceShape(): RoundedBoxGeometry {
  return new RoundedBoxGeometry(0.99, 0.99, 0.99, 2, 0.06);
}

export function stickerShape(cornerRadius: number): ShapeGeometry {
  const inner = STICKER_HALF - cornerRadius;
  const shape = new Shape();
  for (let corner = 0; corner < 4; corner++) {
    const fromRad = (corner * Math.PI) / 2;
    const [x, y] = [Math.cos, Math.sin].map((of) => Math.sign(of(fromRad + Math.PI / 4)) * inner);
    shape.absarc(x, y, cornerRadius, fromRad, fromRad + Math.PI / 2);
  }
  return new ShapeGeometry(shape, 5);
}

/** A disc of radius 1 that fades from black in the middle to nothing. */
export function shadowShape(): RingGeometry {
  const disc = new RingGeometry(0, 1, 40, 10);
  const { position } = disc.attributes;
  const colours = new BufferAttribute(new Float32Array(position.count * 4), 4);
  for (let vertex = 0; vertex < position.count; vertex++) {
    colours.setW(vertex, (1 - position.getX(vertex) ** 2 - position.getY(vertex) ** 2) ** 3);
  }
  return disc.setAttribute('color', colours);
}

export interface ArrowStyle {
  /** A curved arrow runs clockwise round the origin, and a straight one along x. */
  curved: boolean;
  /** Two for a half turn. */
  heads: number;
  /** The dark edge that keeps it clear of any sticker. */
  outline: boolean;
}

export function arrowShape({ curved, heads, outline }: ArrowStyle): ShapeGeometry {
  const grow = outline ? OUTLINE : 0;
  const length = curved ? ARC_RADIUS * Math.PI * (0.95 + 0.3 * heads) : 2.1;
  const neck = length / 2 - heads * HEAD_LENGTH - grow;
  const tail = -length / 2 - grow;
  const side = Array.from({ length: SHAFT_STEPS + 1 }, (_, step) => [
    tail + ((neck - tail) * step) / SHAFT_STEPS,
    SHAFT_HALF + grow,
  ]);
  for (let head = 0; head < heads; head++) {
    const base = neck + head * HEAD_LENGTH;
    if (head > 0) side.push([base, SHAFT_HALF / 2 + 2 * grow]);
    side.push([base, HEAD_HALF + 1.8 * grow]);
  }
  const otherSide = side.map(([along, across]) => [along, -across]).reverse();
  const points = [...side, [length / 2 + 2 * grow, 0], ...otherSide].map(([along, across]) =>
    curved
      ? new Vector2(Math.sin(along / ARC_RADIUS), Math.cos(along / ARC_RADIUS)).multiplyScalar(
          ARC_RADIUS + across,
        )
      : new Vector2(along, across),
  );
  return new ShapeGeometry(new Shape(points));
}
