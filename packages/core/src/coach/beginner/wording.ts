import { FACES, STICKER_PLACES, type Face } from '../../cube';
import { centreOf, turned, type Slot } from '../../cube/held-cube';

/** The colour that each letter stands for. Facelets tell only white and yellow. */
export type ColourNames = Partial<Record<string, string>>;

const SIDES: Record<Face, string> = {
  U: 'top',
  R: 'right',
  F: 'front',
  D: 'bottom',
  L: 'left',
  B: 'back',
};
const LAYERS = ['bottom', 'middle', 'top'];
const LEADING_COLOURS = ['white', 'yellow'];

export function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** "red", "red and blue", "red, blue and white" */
export function listed(words: readonly string[]): string {
  return [...words.slice(0, -2), words.slice(-2).join(' and ')].join(', ');
}

/** "white, green and red corner", or just "white corner" when the side colours aren't known. */
export function pieceName(cube: string, slot: Slot, names: ColourNames): string {
  const kind = slot.length === 3 ? 'corner' : 'edge';
  const known = slot.flatMap((index) => names[cube[index]] ?? []);
  if (known.length < slot.length) return `${known[0] ?? 'middle'} ${kind}`;
  const leading = known.filter((name) => LEADING_COLOURS.includes(name));
  const others = known.filter((name) => !leading.includes(name)).sort();
  return `${listed([...leading, ...others])} ${kind}`;
}

/** "in the top layer, at the back right" */
export function placeName(slot: Slot): string {
  const faces = slot.map((index) => STICKER_PLACES[index].face);
  const sides = (['F', 'B', 'R', 'L'] as const).filter((face) => faces.includes(face));
  const layer = LAYERS[STICKER_PLACES[slot[0]].position[1] + 1];
  return `in the ${layer} layer, at the ${sides.map((face) => SIDES[face]).join(' ')}`;
}

/** A centre's colour if it is known, or else its side: "green", or "front". */
export function centreName(cube: string, face: Face, names: ColourNames): string {
  return names[centreOf(cube, face)] ?? SIDES[face];
}

export function holdWords(cube: string, rotation: string, names: ColourNames): string {
  const held = turned(cube, rotation);
  const top = `Hold ${centreName(held, 'U', names)} on top`;
  const front = centreOf(held, 'F');
  if (names[front]) return `${top} and ${names[front]} in front.`;
  const [cameFrom] = FACES.filter((face) => centreOf(cube, face) === front);
  return cameFrom === 'F'
    ? `${top}, and keep the same side in front.`
    : `${top}, and bring what is now the ${SIDES[cameFrom]} side to the front.`;
}
