import { COLOUR_NAMES, type Colour } from '../../cube';
import { centreOf, holdsWith, turned } from '../../cube/held-cube';
import { capitalised } from '../wording';
import type { ColourNames } from './wording';

/**
 * The method's words call the last layer yellow. Where another colour is opposite white, the two
 * change names while the words are written, and change back afterwards.
 */
export interface ColourScheme {
  names: ColourNames;
  reword: (text: string) => string;
  /** What to tell the owner of such a cube, whose lessons and pictures still show yellow. */
  note?: string;
}

export function colourSchemeOf(stickers: string): ColourScheme {
  const last = centreOf(turned(stickers, holdsWith(stickers, 'W', 'D')[0]), 'U') as Colour;
  if (last === 'Y') return { names: COLOUR_NAMES, reword: (text) => text };
  const name = COLOUR_NAMES[last];
  const swap = (word: string): string => {
    const other = word.toLowerCase() === name ? 'yellow' : name;
    return word === word.toLowerCase() ? other : capitalised(other);
  };
  return {
    names: { ...COLOUR_NAMES, [last]: 'yellow', Y: name },
    reword: (text) =>
      text
        .replace(new RegExp(`\\b(yellow|${name})\\b`, 'gi'), swap)
        .replace(/\ba orange/g, 'an orange'),
    note: `Your cube has ${name} opposite white. Where a lesson says yellow, use ${name}.`,
  };
}
