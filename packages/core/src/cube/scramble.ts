import type { Random } from '../interfaces';
import { FACES, oppositeFace, type Face } from './geometry';

const SCRAMBLE_MOVES = 20;
const AMOUNTS = ['', "'", '2'];

export function pickOne<T>(choices: readonly T[], random: Random): T {
  return choices[Math.floor(random() * choices.length)];
}

/** Random face turns with no `R R2` and no `R L R`, both of which would merge into fewer moves. */
export function randomScramble(random: Random): string {
  const faces: Face[] = [];
  while (faces.length < SCRAMBLE_MOVES) {
    const last = faces[faces.length - 1];
    const beforeLast = faces[faces.length - 2];
    const allowed = FACES.filter(
      (face) => face !== last && !(face === beforeLast && last === oppositeFace(face)),
    );
    faces.push(pickOne(allowed, random));
  }
  return faces.map((face) => face + pickOne(AMOUNTS, random)).join(' ');
}
