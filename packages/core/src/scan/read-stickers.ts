import { FACES, validateCube, type Permutation } from '../cube';
import { CENTRES, nearestColour, nineOfEach, wholePieces } from './assignments';
import {
  firstGuess,
  misfitsOf,
  refitModel,
  vagueness,
  type ColourModel,
  type Misfits,
} from './colour-model';
import { typicalPalette } from './colour-names';
import { bestTurnings, faceTurning } from './face-turns';
import { sumOf, type Rgb } from './shades';

export interface StickerReading {
  /** Each sticker, named after the face whose centre has its colour. It may be an impossible cube. */
  facelets: string;
  /** The facelets that the user should check. */
  doubts: number[];
  /** The colour of each face's centre, with the differences between photos taken out. */
  palette: Rgb[];
  /** The sample behind each facelet, which is another if its face was held the wrong way round. */
  sources: Permutation;
}

interface Fit {
  /** An index into the model's palette, for each sample. */
  colours: number[];
  model: ColourModel;
  misfits: Misfits;
  cost: number;
}

const MOST_REFITS = 3;
const UNTURNED = faceTurning(FACES.map(() => 0));
// These are differences of log-likelihood.
/** Whole pieces may explain the samples this much worse than free stickers do, and be believed. */
const MOST_COST_OF_PIECES = 20;
/** Most faces are held as asked, so a reading that turns one must be this much better. */
const COST_OF_TURNING = 4;
/** A sticker is doubtful unless its colour beats every other by this much. */
const CLEAR_MARGIN = 1;
/** A sticker this like one colour, and this unlike the one left for it, is reported as seen. */
const PLAINLY = { like: 2.5, unlike: 14 };
const MOST_MISREAD_PIECES = 3;
const MOST_TURNINGS_TRIED = 4;

function fitFrom(
  samples: readonly Rgb[],
  start: ColourModel,
  assign: (misfits: Misfits) => number[],
): Fit {
  let model = start;
  let misfits = misfitsOf(samples, model);
  let colours = assign(misfits);
  for (let refit = 0; refit < MOST_REFITS; refit++) {
    const before = colours;
    model = refitModel(samples, before, model);
    misfits = misfitsOf(samples, model);
    colours = assign(misfits);
    if (colours.every((colour, square) => colour === before[square])) break;
  }
  const cost = sumOf(colours, (colour, square) => misfits[square][colour] + vagueness(model));
  return { colours, model, misfits, cost };
}

function cheapest(fits: Fit[]): Fit {
  return fits.reduce((best, fit) => (fit.cost < best.cost ? fit : best));
}

function faceletsOf({ colours }: Fit, read: readonly number[] = colours): string {
  const centres = CENTRES.map((square) => colours[square]);
  return read.map((colour) => FACES[centres.indexOf(colour)]).join('');
}

const isLegal = (fit: Fit): boolean => validateCube(faceletsOf(fit)).ok;

function readingOf(fit: Fit, free: Fit, sources: Permutation): StickerReading {
  const { colours, misfits, model } = fit;
  const seen = colours.map((colour, square) => {
    const nearest = nearestColour(misfits[square]);
    const plain =
      misfits[square][nearest] < PLAINLY.like && misfits[square][colour] > PLAINLY.unlike;
    // A logo can make a white centre plainly blue.
    return plain && !CENTRES.includes(square) ? nearest : colour;
  });
  const freeFacelets = faceletsOf(free);
  const doubts = Array.from(faceletsOf(fit)).flatMap((facelet, square) => {
    const own = misfits[square][colours[square]];
    const close = misfits[square].filter((misfit) => misfit < own + CLEAR_MARGIN).length > 1;
    return close || facelet !== freeFacelets[sources[square]] ? square : [];
  });
  const palette = CENTRES.map((square) => model.palette[colours[square]]);
  return { facelets: faceletsOf(fit, seen), doubts, palette, sources };
}

/** The legal cubes that these samples could be, had some faces been held another way round. */
function turnedFits(samples: readonly Rgb[], free: Fit): { fit: Fit; sources: Permutation }[] {
  const turnings = bestTurnings(faceletsOf(free), MOST_MISREAD_PIECES);
  if (turnings.length > MOST_TURNINGS_TRIED || !turnings[0]?.turns.some(Boolean)) return [];
  return turnings.flatMap(({ turns }) => {
    const sources = faceTurning(turns);
    const turned = sources.map((source) => samples[source]);
    const fit = fitFrom(turned, free.model, wholePieces);
    return isLegal(fit) ? { fit, sources } : [];
  });
}

/**
 * Reads 54 samples, in facelet order, in two ways: as nine free stickers of each colour, and as
 * whole pieces. Pieces are right more often, and where the two differ the user is asked to look.
 */
export function readStickers(rgb: readonly Rgb[]): StickerReading {
  if (rgb.length !== 54) throw new RangeError(`A cube has 54 stickers, not ${rgb.length}.`);
  if (!rgb.every((sample) => sample.length === 3 && sample.every((v) => v >= 0 && v <= 255))) {
    throw new RangeError('Each sample needs a red, a green and a blue from 0 to 255.');
  }
  const fromCentres = firstGuess(CENTRES.map((square) => rgb[square]));
  // A logo or glare can spoil a centre, so the search also starts from what cubes usually look like.
  const starts = [fromCentres, firstGuess(typicalPalette(rgb))];
  const free = cheapest(starts.map((start) => fitFrom(rgb, start, nineOfEach)));
  const pieces = cheapest([fromCentres, free.model].map((at) => fitFrom(rgb, at, wholePieces)));
  const costToBeat = Math.min(free.cost + MOST_COST_OF_PIECES, pieces.cost - COST_OF_TURNING);
  const turned = turnedFits(rgb, free).filter(({ fit }) => fit.cost < costToBeat);
  if (new Set(turned.map(({ fit }) => faceletsOf(fit))).size === 1) {
    return readingOf(turned[0].fit, free, turned[0].sources);
  }
  const believed = turned.length === 0 && pieces.cost < free.cost + MOST_COST_OF_PIECES;
  return readingOf(believed ? pieces : free, free, UNTURNED);
}
