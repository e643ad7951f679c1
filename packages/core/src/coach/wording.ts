import { STICKER_PLACES, type Face } from '../cube';
import type { Slot } from '../cube/held-cube';

export const SIDES: Record<Face, string> = {
  U: 'top',
  R: 'right',
  F: 'front',
  D: 'bottom',
  L: 'left',
  B: 'back',
};
const LAYERS = ['bottom', 'middle', 'top'];

export function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** "red", "red and blue", "red, blue and white" */
export function listed(words: readonly string[]): string {
  return [...words.slice(0, -2), words.slice(-2).join(' and ')].join(', ');
}

/** "back right", or just "left" */
export function sidesName(slot: Slot): string {
  const faces = slot.map((index) => STICKER_PLACES[index].face);
  const sides = (['F', 'B', 'R', 'L'] as const).filter((face) => faces.includes(face));
  return sides.map((face) => SIDES[face]).join(' ');
}

/** "in the top layer, at the back right" */
export function placeName(slot: Slot): string {
  const layer = LAYERS[STICKER_PLACES[slot[0]].position[1] + 1];
  return `in the ${layer} layer, at the ${sidesName(slot)}`;
}
