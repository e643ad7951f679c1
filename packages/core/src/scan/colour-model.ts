import { FACES } from '../cube';
import { byChannel, middleColour, middleOf, shadeOf, sumOf, type Rgb, type Shade } from './shades';

/** A distance from a colour: round the colour wheel, out from grey, and in brightness. */
interface Stray {
  hue: number;
  saturation: number;
  brightness: number;
}

/** A sample is taken to be one of six colours, multiplied by the light of its photo. */
export interface ColourModel {
  palette: readonly Rgb[];
  /** Each photo's exposure and white balance, as a gain for each channel. */
  lights: readonly Rgb[];
  /** How far this scan's stickers usually stray from their colour. */
  spread: Stray;
}

/** For each sample, how badly each of the six colours explains it: a negative log-likelihood. */
export type Misfits = readonly (readonly number[])[];

const FIRST_SPREAD: Stray = { hue: 0.06, saturation: 0.1, brightness: 0.4 };
const USUAL_SPREAD: Stray = { hue: 0.025, saturation: 0.04, brightness: 0.15 };
// Each estimate is pulled towards the usual, as if by this many more stickers.
const PULL = { spread: 10, exposure: 2, whiteBalance: 1 };
/** Student's t has heavy tails, so one sticker under glare or a finger can't decide a reading. */
const DEGREES_OF_FREEDOM = 3;
const DEVIATIONS_PER_MEAN_STRAY = 1.25;
const OUTLIER_FROM_MEDIANS = 5;
const CLIPPED_FROM = 250;

export const photoOf = (square: number): number => Math.floor(square / 9);

export function firstGuess(palette: readonly Rgb[]): ColourModel {
  return { palette, lights: FACES.map(() => [1, 1, 1]), spread: FIRST_SPREAD };
}

function expectedShades(palette: readonly Rgb[], lights: readonly Rgb[]): Shade[][] {
  return lights.map((light) =>
    palette.map((colour) =>
      shadeOf(byChannel((channel) => Math.min(255, colour[channel] * light[channel]))),
    ),
  );
}

function strayFrom(expected: Shade, seen: Shade): Stray {
  const x = seen.x - expected.x;
  const y = seen.y - expected.y;
  return {
    hue: y * expected.hueCos - x * expected.hueSin,
    saturation: x * expected.hueCos + y * expected.hueSin,
    brightness: seen.brightness - expected.brightness,
  };
}

function surprise(squaredDeviations: number, dimensions: number): number {
  return (
    ((DEGREES_OF_FREEDOM + dimensions) / 2) * Math.log1p(squaredDeviations / DEGREES_OF_FREEDOM)
  );
}

export function misfitsOf(samples: readonly Rgb[], model: ColourModel): Misfits {
  const expected = expectedShades(model.palette, model.lights);
  const { spread } = model;
  return samples.map(shadeOf).map((seen, square) =>
    expected[photoOf(square)].map((shade) => {
      const { hue, saturation, brightness } = strayFrom(shade, seen);
      return (
        surprise((hue / spread.hue) ** 2 + (saturation / spread.saturation) ** 2, 2) +
        surprise((brightness / spread.brightness) ** 2, 1)
      );
    }),
  );
}

/** What a model pays for each sample by being vague. With it, two models' misfits can be compared. */
export function vagueness({ spread }: ColourModel): number {
  return Math.log(spread.hue * spread.saturation * spread.brightness);
}

/** The light under which one photo's stickers, of these colours, would look as they were seen. */
function lightOf(seen: readonly Rgb[], colours: readonly Rgb[]): Rgb {
  const lengthOf = ([red, green, blue]: Rgb): number => Math.hypot(red, green, blue) + 1;
  const [seenLengths, lengths] = [seen.map(lengthOf), colours.map(lengthOf)];
  const exposure =
    middleOf(seenLengths.map((length, at) => length / lengths[at])) ** (9 / (9 + PULL.exposure));
  return byChannel((channel) => {
    let [together, alone] = [PULL.whiteBalance, PULL.whiteBalance];
    for (let at = 0; at < 9; at++) {
      const share = colours[at][channel] / lengths[at];
      together += (share * seen[at][channel]) / seenLengths[at];
      alone += share * share;
    }
    return (exposure * together) / alone;
  });
}

function spreadOf(strays: readonly Stray[]): Stray {
  const along = (way: keyof Stray): number => {
    const sizes = strays.map((stray) => Math.abs(stray[way]));
    const most = OUTLIER_FROM_MEDIANS * Math.max(middleOf(sizes), USUAL_SPREAD[way] / 4);
    const total = DEVIATIONS_PER_MEAN_STRAY * sumOf(sizes, (size) => Math.min(size, most));
    return (total + PULL.spread * USUAL_SPREAD[way]) / (sizes.length + PULL.spread);
  };
  return { hue: along('hue'), saturation: along('saturation'), brightness: along('brightness') };
}

/** Estimates the six colours and the six lights again, given which colour each sample is. */
export function refitModel(
  samples: readonly Rgb[],
  colours: readonly number[],
  before: ColourModel,
): ColourModel {
  // A channel at its limit says only "at least this much".
  const unclipped = samples.map((sample, square) =>
    byChannel((channel) => {
      if (sample[channel] < CLIPPED_FROM) return sample[channel];
      const light = before.lights[photoOf(square)];
      return Math.max(sample[channel], before.palette[colours[square]][channel] * light[channel]);
    }),
  );
  const members: Rgb[][] = FACES.map(() => []);
  unclipped.forEach((sample, square) => {
    const light = before.lights[photoOf(square)];
    members[colours[square]].push(byChannel((channel) => sample[channel] / light[channel]));
  });
  const palette = members.map(middleColour);
  const lights = FACES.map((_, photo) =>
    lightOf(
      unclipped.slice(photo * 9, photo * 9 + 9),
      colours.slice(photo * 9, photo * 9 + 9).map((colour) => palette[colour]),
    ),
  );
  const expected = expectedShades(palette, lights);
  const strays = samples.map((sample, square) =>
    strayFrom(expected[photoOf(square)][colours[square]], shadeOf(sample)),
  );
  return { palette, lights, spread: spreadOf(strays) };
}
