import { STICKER_PLACES, type Vector } from '@cube-timer/core/cube';
import type { Viewpoint } from '@cube-timer/core/playback';

/** How the cube is turned to the eye: about its upright axis, then tipped towards the eye. */
export interface Orbit {
  yawRad: number;
  pitchRad: number;
}

const orbit = (yawDeg: number, pitchDeg: number): Orbit => ({
  yawRad: (yawDeg * Math.PI) / 180,
  pitchRad: (pitchDeg * Math.PI) / 180,
});

// Short of a true corner view, so that the front is plainly the widest face.
export const VIEWPOINTS: Record<Viewpoint, Orbit> = {
  top: orbit(-33, 30),
  left: orbit(33, 30),
  bottom: orbit(-33, -30),
  back: orbit(147, 30),
  above: orbit(-24, 52),
  front: orbit(-19, 18),
};

/** In pieces' widths, from the middle of the cube. */
export const EYE_DISTANCE = 15;
/** Half of what the eye takes in there: room for a corner in the middle of a turn. */
export const HALF_FIELD = 2.75;

export function eased(share: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, share))) / 2;
}

/** A direction on the cube as the eye sees it: x right, y up and z towards the eye. */
export function seenFrom({ yawRad, pitchRad }: Orbit, [x, y, z]: Vector): Vector {
  const depth = z * Math.cos(yawRad) - x * Math.sin(yawRad);
  return [
    x * Math.cos(yawRad) + z * Math.sin(yawRad),
    y * Math.cos(pitchRad) - depth * Math.sin(pitchRad),
    y * Math.sin(pitchRad) + depth * Math.cos(pitchRad),
  ];
}

/** 1 for a face that looks straight at the eye, and negative for one that looks away. */
export function facing(from: Orbit, normal: Vector): number {
  return seenFrom(from, normal)[2];
}

/** Where a point of the cube is drawn: right of and below the middle, in heights of the picture. */
export function projected(from: Orbit, point: Vector): { x: number; y: number } {
  const [x, y, z] = seenFrom(from, point);
  const scale = EYE_DISTANCE / (EYE_DISTANCE - z) / (2 * HALF_FIELD);
  return { x: x * scale, y: -y * scale };
}

export function stickerPoint(facelet: number): Vector {
  const { position, normal } = STICKER_PLACES[facelet];
  return [position[0] + normal[0] / 2, position[1] + normal[1] / 2, position[2] + normal[2] / 2];
}

const FINGER_REACH = 0.13;
/** Perspective hides a face a little before it is edge on. */
export const SHOWS_FROM = 1.5 / EYE_DISTANCE;

/** The facelet that shows nearest to a touch, measured as `projected` does, if any is near. */
export function stickerUnder(from: Orbit, x: number, y: number): number | undefined {
  const distances = STICKER_PLACES.map(({ normal }, facelet) => {
    const drawn = projected(from, stickerPoint(facelet));
    return facing(from, normal) > SHOWS_FROM ? Math.hypot(drawn.x - x, drawn.y - y) : Infinity;
  });
  const least = Math.min(...distances);
  return least <= FINGER_REACH ? distances.indexOf(least) : undefined;
}
