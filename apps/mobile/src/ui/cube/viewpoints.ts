import type { Vector } from '@cube-timer/core/cube';
import type { Viewpoint } from '@cube-timer/core/lessons';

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
  top: orbit(-32, 27),
  left: orbit(32, 27),
  bottom: orbit(-32, -27),
  back: orbit(148, 27),
  above: orbit(-24, 52),
  front: orbit(-19, 18),
};

/** In pieces' widths, from the middle of the cube. */
export const EYE_DISTANCE = 15;
/** Half of what the eye takes in there: room for a corner in the middle of a turn. */
export const HALF_FIELD = 2.75;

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
