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
}

/** The colour opposite white. */
export function lastLayerOf(stickers: string): Colour {
  return centreOf(turned(stickers, holdsWith(stickers, 'W', 'D')[0]), 'U') as Colour;
}

export function colourSchemeOf(stickers: string): ColourScheme {
  return schemeWith(lastLayerOf(stickers));
}

function schemeWith(last: Colour): ColourScheme {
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
        .replace(/\b(a) orange/gi, '$1n orange')
        .replace(/\b(a)n yellow/gi, '$1 yellow'),
  };
}

/** Keys whose strings name things, and are never shown. */
const IDENTIFIERS = ['id', 'lessonId', 'cases'];
const LESSON_CUBES = ['cube', 'cover'];

/** A step, a lesson or a text, with its words and pictures made for a cube that has `lastLayer` opposite white. */
export function retold<Content>(content: Content, lastLayer: Colour): Content {
  if (lastLayer === 'Y') return content;
  const { reword } = schemeWith(lastLayer);
  const retell = (value: unknown, key = ''): unknown => {
    if (typeof value === 'string') return IDENTIFIERS.includes(key) ? value : reword(value);
    if (Array.isArray(value)) return value.map((item) => retell(item, key));
    if (typeof value !== 'object' || value === null) return value;
    if (LESSON_CUBES.includes(key)) return { ...value, lastLayer };
    return Object.fromEntries(
      Object.entries(value).map(([name, part]) => [name, retell(part, name)]),
    );
  };
  return retell(content) as Content;
}
