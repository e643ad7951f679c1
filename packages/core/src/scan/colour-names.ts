import type { Colour } from '../cube';
import { cheapestColumns } from './assignments';
import { byChannel, meanColour, shadeOf, type Rgb } from './shades';

export const COLOURS: readonly Colour[] = ['W', 'Y', 'G', 'B', 'R', 'O'];

/** Roughly how a camera sees an ordinary cube in daylight. */
export const TYPICAL_COLOURS: Record<Colour, Rgb> = {
  W: [220, 225, 225],
  Y: [200, 195, 50],
  G: [25, 135, 85],
  B: [20, 60, 160],
  R: [165, 20, 25],
  O: [220, 90, 25],
};

const BRIGHTNESS_WEIGHT = 0.15;
/** A colour takes the name that the user was asked to show, unless another is better by this much. */
const EXPECTED_NAME_BONUS = 0.02;

/**
 * The typical colours under the light of these samples. Every cube has as much of one colour as of
 * another, so the samples' mean gives the light's colour, whatever the scramble.
 */
export function typicalPalette(samples: readonly Rgb[]): Rgb[] {
  const typical = COLOURS.map((colour) => TYPICAL_COLOURS[colour]);
  const [seen, usual] = [samples, typical].map(meanColour);
  const light = byChannel((channel) => seen[channel] / usual[channel]);
  return typical.map((colour) => byChannel((channel) => colour[channel] * light[channel]));
}

/** Gives each of a cube's six colours a name of its own. */
export function nameColours(palette: readonly Rgb[], expected: readonly Colour[] = []): Colour[] {
  const typical = typicalPalette(palette).map(shadeOf);
  const costs = palette
    .map(shadeOf)
    .map((seen, at) =>
      typical.map(
        (shade, name) =>
          (seen.x - shade.x) ** 2 +
          (seen.y - shade.y) ** 2 +
          BRIGHTNESS_WEIGHT * (seen.brightness - shade.brightness) ** 2 -
          (expected[at] === COLOURS[name] ? EXPECTED_NAME_BONUS : 0),
      ),
    );
  return cheapestColumns(costs).map((name) => COLOURS[name]);
}
