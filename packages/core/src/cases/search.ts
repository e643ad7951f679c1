import { algCases, type AlgCase } from './catalogue';
import { CASE_SETS, type CaseSet } from './patterns';

const SET_WORD = /f2l|oll|pll/;
const squashed = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
const wordsOf = (text: string): string[] => text.toLowerCase().split(/[\s,-]+/);

function matches({ id, set, number, name, group }: AlgCase, term: string): boolean {
  if (/^\d+$/.test(term)) return number === Number(term);
  const letters = term.replace(/perms?$/, '');
  if (set === 'PLL' && squashed(id).startsWith(`pll${letters}`)) return true;
  return [name ?? '', group].some((text) => {
    const words = wordsOf(text);
    // One or two letters are a shape or a PLL, as in "T", and would begin far too many words.
    if (term.length <= 2) return words.includes(term);
    return words.some((_, from) => words.slice(from).join('').startsWith(term));
  });
}

/** Finds cases by number ("27", "oll 27"), letter ("Ua", "t perm"), name or shape. */
export function searchCases(typed: string): AlgCase[] {
  const text = squashed(typed);
  const set = CASE_SETS.find((name) => name.toLowerCase() === SET_WORD.exec(text)?.[0]);
  const term = text.replace(SET_WORD, '');
  if (text === '' && typed.trim() !== '') return [];
  return algCases.filter(
    (algCase) => (!set || algCase.set === set) && (term === '' || matches(algCase, term)),
  );
}

/** The matches in the set that is open or, when it has none, those in the other sets. */
export function searchFromSet(set: CaseSet, typed: string): AlgCase[] {
  const found = searchCases(typed);
  const inSet = found.filter((algCase) => algCase.set === set);
  return inSet.length > 0 ? inSet : found;
}

export interface ShapeGroup {
  set: CaseSet;
  name: string;
  cases: AlgCase[];
}

/** Gathers cases by set, then by shape. The shapes come in the order of their first cases. */
export function groupByShape(cases: readonly AlgCase[]): ShapeGroup[] {
  const groups = new Map<string, ShapeGroup>();
  for (const algCase of cases) {
    const key = `${algCase.set} ${algCase.group}`;
    const group = groups.get(key) ?? { set: algCase.set, name: algCase.group, cases: [] };
    group.cases.push(algCase);
    groups.set(key, group);
  }
  return CASE_SETS.flatMap((set) => [...groups.values()].filter((group) => group.set === set));
}
