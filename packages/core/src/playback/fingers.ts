import { formatMove, type Move } from '../cube';

export interface Push {
  finger: string;
  /** The sticker that it presses, before the turn. A wrist turns a whole side, so it has the centre. */
  facelet: number;
}

const PUSHES: Partial<Record<string, Push>> = {
  U: { finger: 'Right index', facelet: 45 },
  "U'": { finger: 'Left index', facelet: 47 },
  U2: { finger: 'Right index, then middle', facelet: 45 },
  D: { finger: 'Left ring', facelet: 53 },
  "D'": { finger: 'Right ring', facelet: 51 },
  F: { finger: 'Right index', facelet: 8 },
  "F'": { finger: 'Right thumb', facelet: 29 },
  R: { finger: 'Right wrist up', facelet: 13 },
  "R'": { finger: 'Right wrist down', facelet: 13 },
  L: { finger: 'Left wrist down', facelet: 40 },
  "L'": { finger: 'Left wrist up', facelet: 40 },
};

/** How a move is made from the home grip, for those that the finger tricks lesson teaches. */
export function pushFor(move: Move): Push | undefined {
  return PUSHES[formatMove(move)];
}
