import { STICKER_PLACES, type Face } from '../cube';
import { DFR, FR, centreOf, slotHolding, turned, undone } from '../cube/held-cube';
import { casesOfSet, type AlgCase } from './catalogue';
import { TOP_TURNS, inTopLayer, type CaseSet } from './patterns';

export interface NamedCase {
  algCase: AlgCase;
  /** Each turn of the top that brings it to the library's picture, the least first. */
  lineUps: string[];
}

const SIDES: readonly Face[] = ['F', 'R', 'B', 'L'];
const TOP_SIDES = STICKER_PLACES.flatMap(({ face }, index) =>
  face !== 'U' && inTopLayer(index) ? index : [],
);

/** What tells a set's cases apart, and nothing else, whatever the colours are. */
const KEYS: Record<CaseSet, (cube: string) => string> = {
  F2L(cube) {
    const front = centreOf(cube, 'F');
    const frontSticker = (home: typeof FR): number | undefined =>
      slotHolding(cube, home).find((index) => cube[index] === front);
    return `${frontSticker(DFR)} ${frontSticker(FR)}`;
  },
  OLL: (cube) => TOP_SIDES.filter((index) => cube[index] === centreOf(cube, 'U')).join(),
  PLL(cube) {
    const ring = SIDES.map((face) => centreOf(cube, face));
    const homes = TOP_SIDES.map((index) => ring.indexOf(cube[index]));
    return homes.map((home) => (home - homes[0] + 4) % 4).join('');
  },
};

const indexes: Partial<Record<CaseSet, Map<string, NamedCase>>> = {};

function indexOf(set: CaseSet): Map<string, NamedCase> {
  const index = new Map<string, NamedCase>();
  for (const algCase of casesOfSet(set)) {
    for (const lineUp of TOP_TURNS) {
      const key = KEYS[set](turned(algCase.stickerPattern, undone(lineUp)));
      index.set(key, { algCase, lineUps: [...(index.get(key)?.lineUps ?? []), lineUp] });
    }
  }
  return index;
}

/**
 * The case on a cube of any colours, held with its cross down and the earlier stages done. For F2L
 * it is the front-right slot's. There is none for a skip, or a pair with a piece in another slot.
 */
export function caseOnCube(cube: string, set: CaseSet): NamedCase | undefined {
  return (indexes[set] ??= indexOf(set)).get(KEYS[set](cube));
}
