import { FACES, type Face } from '../../cube';
import { centreOf, turned, type Slot } from '../../cube/held-cube';
import { SIDES, listed } from '../wording';

/** The colour that each letter stands for. Facelets tell only white and yellow. */
export type ColourNames = Partial<Record<string, string>>;

const LEADING_COLOURS = ['white', 'yellow'];

/** "white, green and red corner", or just "white corner" when the side colours aren't known. */
export function pieceName(cube: string, slot: Slot, names: ColourNames): string {
  const kind = slot.length === 3 ? 'corner' : 'edge';
  const known = slot.flatMap((index) => names[cube[index]] ?? []);
  if (known.length < slot.length) return `${known[0] ?? 'middle'} ${kind}`;
  const leading = known.filter((name) => LEADING_COLOURS.includes(name));
  const others = known.filter((name) => !leading.includes(name)).sort();
  return `${listed([...leading, ...others])} ${kind}`;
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
