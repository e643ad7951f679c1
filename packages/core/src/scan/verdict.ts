import {
  COLOUR_NAMES,
  FACES,
  centreIndex,
  validateCube,
  type Colour,
  type CubeFault,
} from '../cube';
import { pieceName } from '../coach/beginner/wording';
import { listed } from '../coach/wording';
import { CENTRES } from './assignments';
import { COLOURS } from './colour-names';
import { BLANK } from './draft';
import { bestTurnings, brokenSlots } from './face-turns';

/** A cube made of the right pieces, put together in a way that turning can't undo. */
export type PhysicalFault = Extract<CubeFault, 'twisted-corner' | 'flipped-edge' | 'swapped-pair'>;

export interface ScanMistake {
  kind: 'mistake';
  cause: 'blank' | 'counts' | 'centres' | 'piece' | 'turned-face';
  message: string;
  /** The facelets to highlight. */
  squares: number[];
}

export type ScanVerdict =
  /** `notice` says how the stickers differ from those that were judged, if they do. */
  | { kind: 'legal'; stickers: string; notice?: string }
  | { kind: 'unsolvable'; stickers: string; fault: PhysicalFault }
  | ScanMistake;

const FIX_THEM = 'fix highlighted squares';
/** Two squares in each other's places spoil two pieces, and may double two more. */
const MOST_SPOILT_BY_A_SLIP = 4;

function mistake(cause: ScanMistake['cause'], message: string, squares: number[]): ScanMistake {
  return { kind: 'mistake', cause, message, squares };
}

export function squaresOf(stickers: string, letter: string): number[] {
  return Array.from(stickers).flatMap((sticker, facelet) => (sticker === letter ? facelet : []));
}

export const nameAt = (stickers: string, facelet: number): string =>
  COLOUR_NAMES[stickers[facelet] as Colour];

function miscount(stickers: string): ScanMistake {
  const surplus = COLOURS.map((colour) => squaresOf(stickers, colour)).filter(
    ({ length }) => length > 9,
  );
  const found = listed(surplus.map((all) => `${all.length} ${nameAt(stickers, all[0])}`));
  // A wrong sticker spoils its piece, which narrows ten suspects to two or three.
  const centresDiffer = new Set(CENTRES.map((facelet) => stickers[facelet])).size === 6;
  const broken = centresDiffer ? brokenSlots(stickers).flat() : [];
  const suspects = surplus.flatMap((all) => {
    const spoiling = all.filter((facelet) => broken.includes(facelet));
    return spoiling.length > 0 ? spoiling : all;
  });
  return mistake('counts', `Found ${found} stickers; ${FIX_THEM}`, suspects);
}

function impossiblePiece(stickers: string, reason: CubeFault, squares: number[]): ScanMistake {
  const slot = brokenSlots(stickers).find((one) => squares.includes(one[0])) ?? squares;
  const piece = pieceName(stickers, slot, COLOUR_NAMES);
  const found =
    reason === 'duplicate-piece'
      ? `Found the ${piece} twice`
      : reason === 'mirrored-corner'
        ? `The ${piece} has two colours swapped`
        : `No cube has this piece: ${piece}`;
  return mistake('piece', `${found}; ${FIX_THEM}`, squares);
}

/** Whether two squares that were put in each other's places would explain the broken pieces. */
function isOneSwapFromLegal(stickers: string, suspects: readonly number[]): boolean {
  return suspects.some((one) =>
    Array.from(stickers).some((colour, other) => {
      const alike = CENTRES.includes(one) === CENTRES.includes(other);
      if (!alike || colour === stickers[one]) return false;
      const swapped = Array.from(stickers);
      [swapped[one], swapped[other]] = [colour, stickers[one]];
      return validateCube(swapped.join('')).ok;
    }),
  );
}

/**
 * Puts right a face that was held the wrong way round, if only one legal cube can result and no
 * smaller slip would explain the colours as well.
 */
function turnedFaces(stickers: string): ScanVerdict | undefined {
  const turnings = bestTurnings(stickers);
  const legal = turnings.filter((turning) => validateCube(turning.stickers).ok);
  const broken = brokenSlots(stickers);
  const spoilsMany = broken.length > MOST_SPOILT_BY_A_SLIP;
  const likeliest = legal[0] ?? (spoilsMany ? turnings[0] : undefined);
  // Only a centre out of place spoils many pieces.
  const suspects = spoilsMany ? CENTRES : broken.flat();
  if (!likeliest || isOneSwapFromLegal(stickers, suspects)) return undefined;
  const faces = FACES.filter((_, face) => likeliest.turns[face] > 0).map(centreIndex);
  const names = listed(faces.map((centre) => nameAt(stickers, centre)));
  const held = `The ${names} ${faces.length > 1 ? 'faces were' : 'face was'} probably held the wrong way round`;
  if (legal.length === 1) {
    const notice = `${held}, and will be turned back. Check the colours first.`;
    return { kind: 'legal', stickers: likeliest.stickers, notice };
  }
  return mistake(
    'turned-face',
    `${held}; check which centre was on top`,
    faces.flatMap((centre) => [-4, -3, -2, -1, 1, 2, 3, 4].map((step) => centre + step)),
  );
}

/** Says whether 54 colour letters are a cube that can be solved, and if not, why not. */
export function judgeStickers(stickers: string): ScanVerdict {
  const blanks = squaresOf(stickers, BLANK);
  if (blanks.length > 0) {
    return mistake('blank', `${blanks.length} to go`, blanks);
  }
  const validity = validateCube(stickers);
  if (validity.ok) return { kind: 'legal', stickers };
  const { reason, squares } = validity;
  switch (reason) {
    case 'counts':
      return miscount(stickers);
    case 'duplicate-centres':
      return mistake(
        'centres',
        `More than one centre is ${nameAt(stickers, squares[0])}; ${FIX_THEM}`,
        squares,
      );
    case 'non-existent-piece':
    case 'mirrored-corner':
    case 'duplicate-piece':
      return turnedFaces(stickers) ?? impossiblePiece(stickers, reason, squares);
    default:
      return { kind: 'unsolvable', stickers, fault: reason };
  }
}
