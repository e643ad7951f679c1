/**
 * What another timer says that a session is. `trainer` is a kind of practice that its scrambles
 * would show, so that they can overrule it.
 */
export type SessionType = 'ordinary' | 'practice' | 'trainer' | 'otherPuzzle';

const either = (words: string): string => words.trim().split(/\s+/).join('|');
const exactly = (words: string): RegExp => new RegExp(`^(?:${either(words)})$`);

// csTimer's scramble types. The other timers' puzzle ids fit the same patterns.
const TYPES: [SessionType, RegExp][] = [
  ['ordinary', exactly('333 333o 333noob input blank remote\\w+')],
  [
    'trainer',
    exactly(`333ni 333fm pll oll ll lsll2? zbll coll cll ell 2gll zzll zbls eols w?vls f2l
      2genl? roux lsemu edges`),
  ],
  [
    'practice',
    exactly(`(?:nocache_)?333\\w+ corners eoline eocross easyx?c sbrx cmll lse mt\\w+ ttll
      3gen_\\w RrU half mrbl crz3a`),
  ],
];

export function sessionTypeOf(id: string): SessionType {
  return TYPES.find(([, ids]) => ids.test(id))?.[0] ?? 'otherPuzzle';
}

const PRACTICE_WORD = new RegExp(
  `(?:^|[^a-z0-9]|3x3)(?:${either(`oh one.?hand(?:ed)? [3m]?bld blind\\w* feet foot fmc fewest
    (?:[opce]|co|cm|zb|zz|2g|1l)?lls? last.?(?:layer|slot) f2l x?cross(?:es)? lse perms? [23].?gen
    algs? algorithms? drills? trainer mirror virtual relay`)})(?![a-z])|单手|單手|盲|片手`,
  'i',
);
const OTHER_PUZZLE_NAME = new RegExp(
  exactly(`([24-9])(?:[x×]\\1){1,2} 222 444 555 666 777 skewb pyra(?:minx)? mega(?:minx)? clock
    (?:sq|square).?(?:1|one)`),
  'i',
);

/** Twisty Timer files one-handed solves and drills as 3×3, and so do many of csTimer's users. */
export function isPracticeName(name: string, type: SessionType): boolean {
  return PRACTICE_WORD.test(name) || (type === 'ordinary' && OTHER_PUZZLE_NAME.test(name.trim()));
}
