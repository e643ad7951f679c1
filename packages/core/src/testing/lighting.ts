import { FACES } from '../cube';
import type { Random } from '../interfaces';
import { byChannel, meanColour, type Rgb } from '../scan/shades';

/** Changes the 54 samples of a scan to what the camera would have given in other light. */
export type Lighting = (samples: readonly Rgb[], random: Random) => Rgb[];

const GAMMA = 2.2;
/** What the room around the cube adds to the camera's metering. */
const BACKGROUND_LEVEL = 80;

const within = (reach: number, random: Random): number => (2 * random() - 1) * reach;

/** `stops` is what each channel of a sample gains, where one stop doubles the light. */
function relit(
  samples: readonly Rgb[],
  random: Random,
  stops: (photo: number, square: number, channel: number) => number,
  noise = 2,
): Rgb[] {
  return samples.map((sample, index) =>
    byChannel((channel) => {
      const gain = 2 ** (stops(Math.floor(index / 9), index % 9, channel) / GAMMA);
      const value = sample[channel] * gain + within(noise, random);
      return Math.round(Math.max(0, Math.min(255, value)));
    }),
  );
}

const forEachPhoto = <T>(make: (photo: number) => T): T[] => FACES.map((_, photo) => make(photo));

export const LIGHTINGS = {
  /** A lamp whose colour the camera has not corrected. */
  warm: (samples, random) => relit(samples, random, (_, __, channel) => [0.2, -0.3, -1.5][channel]),
  /** An eighth of the light, and more sensor noise. */
  dim: (samples, random) => relit(samples, random, () => -3, 4),
  /** Light that falls off across each face, by up to two stops and in any direction. */
  uneven: (samples, random) => {
    const slopes = forEachPhoto(() => [within(0.5, random), within(0.5, random)]);
    return relit(samples, random, (photo, square) => {
      const [across, down] = slopes[photo];
      return across * ((square % 3) - 1) + down * (Math.floor(square / 3) - 1) - 0.5;
    });
  },
  /**
   * A phone that sets exposure and white balance afresh for each photo: some way towards making that
   * face average to grey, and then a little at random.
   */
  automatic: (samples, random) => {
    const mean = (colours: readonly Rgb[], channel: number): number =>
      meanColour(colours)[channel] + BACKGROUND_LEVEL;
    const settings = forEachPhoto((photo) => {
      const face = samples.slice(photo * 9, photo * 9 + 9);
      const [exposure, warmth] = [within(0.6, random) - 0.3, within(0.35, random)];
      return byChannel((channel) => {
        const toGrey = GAMMA * Math.log2(mean(samples, channel) / mean(face, channel));
        return toGrey / 2 + exposure + warmth * (1 - channel);
      });
    });
    return relit(samples, random, (photo, _, channel) => settings[photo][channel]);
  },
} satisfies Record<string, Lighting>;
