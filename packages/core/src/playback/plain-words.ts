import type { Layer, Move } from '../cube';

/** What turns, then which way it goes for the plain move and for its prime. */
type Wording = readonly [part: string, plain: string, prime: string];

const UP = 'up, away from you';
const DOWN = 'down, towards you';
const LEFT = 'so its front goes left';
const RIGHT = 'so its front goes right';
const TOP_LEFT = 'so its top goes left';
const TOP_RIGHT = 'so its top goes right';

// Every direction is as the holder sees it from the front. "Clockwise" would need them to imagine
// looking at the back or the bottom, which is where beginners go wrong.
const WORDINGS: Record<Layer, Wording> = {
  R: ['right side', UP, DOWN],
  L: ['left side', DOWN, UP],
  U: ['top layer', LEFT, RIGHT],
  D: ['bottom layer', RIGHT, LEFT],
  F: ['front layer', TOP_RIGHT, TOP_LEFT],
  B: ['back layer', TOP_LEFT, TOP_RIGHT],
  r: ['right two layers', UP, DOWN],
  l: ['left two layers', DOWN, UP],
  u: ['top two layers', 'so their front goes left', 'so their front goes right'],
  d: ['bottom two layers', 'so their front goes right', 'so their front goes left'],
  f: ['front two layers', 'so their top goes right', 'so their top goes left'],
  b: ['back two layers', 'so their top goes left', 'so their top goes right'],
  M: ['layer between left and right', DOWN, UP],
  E: ['layer between top and bottom', RIGHT, LEFT],
  S: ['layer between front and back', TOP_RIGHT, TOP_LEFT],
  x: ['whole cube', UP, DOWN],
  y: ['whole cube', LEFT, RIGHT],
  z: ['whole cube', TOP_RIGHT, TOP_LEFT],
};

/** "right side", "whole cube" */
export function turningPart({ layer }: Move): string {
  return WORDINGS[layer][0];
}

/** A move for someone who can't read notation: "Turn the right side up, away from you". */
export function describeMove({ layer, turns }: Move): string {
  const [part, plain, prime] = WORDINGS[layer];
  const twice = Math.abs(turns) === 2 ? ', twice' : '';
  if (layer === 'z' && twice) return 'Turn the whole cube upside down, with the same side in front';
  return `Turn the ${part} ${turns > 0 ? plain : prime}${twice}`;
}

/** Text with its notation spelt out, since a speech engine skips a prime mark. */
export function pronounceText(text: string): string {
  return text.replace(
    /(^|[\s(“])([URFDLBMESrludfbxyz])(2?)(['’]?)(?![\w'’])/g,
    (_, before: string, layer: string, double: string, prime: string) =>
      before +
      ['rludfb'.includes(layer) && 'wide', layer, double && 'two', prime && 'prime']
        .filter(Boolean)
        .join(' '),
  );
}
