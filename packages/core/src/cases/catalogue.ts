import content from '../content/cases/cases.json' with { type: 'json' };
import { YELLOW_ON_TOP, paintFacelets } from '../cube';
import type { CaseSet } from './patterns';

export interface AlgCase {
  /** "F2L-1", "OLL-27" or, since PLL is known by letter, "PLL-Ua". */
  id: string;
  set: CaseSet;
  number: number;
  /** F2L cases have none. */
  name: string | null;
  /** The shape that it shares with its neighbours in the library. */
  group: string;
  /** 54 facelets with the cross on D and the slot at front right. A full stop is a sticker to ignore. */
  stickerPattern: string;
  /** Solves the pattern exactly as it stands, and leaves the cube held as it was. */
  defaultAlg: string;
  /** The same moves, with brackets round each trigger. */
  groupedAlg: string;
  recognition: string;
}

export const algCases: AlgCase[] = content.map((entry) => ({
  ...entry,
  set: entry.set as CaseSet,
  defaultAlg: entry.groupedAlg.replace(/[()]/g, ''),
}));

const CASES_BY_ID = new Map(algCases.map((algCase) => [algCase.id, algCase]));

export function findCase(id: string): AlgCase | undefined {
  return CASES_BY_ID.get(id);
}

/** The cases that exist among these ids, in the order given. */
export function casesWithIds(ids: readonly string[]): AlgCase[] {
  return ids.flatMap((id) => findCase(id) ?? []);
}

export function casesOfSet(set: CaseSet): AlgCase[] {
  return algCases.filter((algCase) => algCase.set === set);
}

/** "F2L 1", "OLL 27" or "Ua perm". */
export function caseTitle({ set, number, name }: AlgCase): string {
  return set === 'PLL' && name !== null ? name : `${set} ${number}`;
}

/** The name that an OLL has beside its title. */
export function caseNickname({ set, name }: AlgCase): string | null {
  return set === 'OLL' ? name : null;
}

/** The case in colours, with yellow on top and green in front. */
export function caseStickers({ stickerPattern }: AlgCase): string {
  return paintFacelets(stickerPattern, YELLOW_ON_TOP);
}
