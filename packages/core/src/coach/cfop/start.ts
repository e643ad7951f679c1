import { SOLVED_FACELETS, namedByCentres, validateCube } from '../../cube';
import { practiceCube } from '../beginner/practice';

/** The cube to coach, with the scramble that made it if there is one. */
export type CfopStart =
  { error?: undefined; stickers: string; scramble?: string } | { error: string };

export function startFromScramble(typed: string): CfopStart {
  const cube = practiceCube(typed);
  return cube.error === undefined ? { stickers: cube.scrambled, scramble: cube.scramble } : cube;
}

export function startFromStickers(stickers: string): CfopStart {
  if (!/^[WYGBOR]{54}$/.test(stickers) || !validateCube(stickers).ok) {
    return { error: 'No cube has those colours. Scan yours again.' };
  }
  return namedByCentres(stickers) === SOLVED_FACELETS
    ? { error: 'That cube is already solved. Mix it up first.' }
    : { stickers };
}
