// Parsers for device values. The Timer reads those, and zod is too large for its first load.

/** Returns what was stored as a `T`, or throws. */
export type Parser<T> = (stored: unknown) => T;

function checking<T>(what: string, holds: (stored: unknown) => boolean): Parser<T> {
  return (stored) => {
    if (!holds(stored)) throw new TypeError(`A stored value is not ${what}.`);
    return stored as T;
  };
}

const anyList = checking<unknown[]>('a list', Array.isArray);
const anyObject = checking<Record<string, unknown>>(
  'an object',
  (stored) => typeof stored === 'object' && stored !== null && !Array.isArray(stored),
);

export const boolean = checking<boolean>('true or false', (stored) => typeof stored === 'boolean');
export const number = checking<number>('a number', Number.isFinite);
export const string = checking<string>('text', (stored) => typeof stored === 'string');

export function between(least: number, most: number): Parser<number> {
  return checking('in range', (stored) => number(stored) >= least && number(stored) <= most);
}

export function oneOf<const T>(choices: readonly T[]): Parser<T> {
  return checking('one of the choices', (stored) => choices.includes(stored as T));
}

export function nullable<T>(parser: Parser<T>): Parser<T | null> {
  return (stored) => (stored === null ? null : parser(stored));
}

/** For a field that an earlier version didn't store. */
export function optional<T>(parser: Parser<T>): Parser<T | undefined> {
  return (stored) => (stored === undefined ? undefined : parser(stored));
}

export function list<T>(parser: Parser<T>): Parser<T[]> {
  return (stored) => anyList(stored).map((item) => parser(item));
}

export function tuple<T extends unknown[]>(
  ...parsers: { [At in keyof T]: Parser<T[At]> }
): Parser<T> {
  const whole = checking<unknown[]>(
    'of the right length',
    (stored) => anyList(stored).length === parsers.length,
  );
  return (stored) => whole(stored).map((item, at) => parsers[at](item)) as T;
}

export function map<T>(parser: Parser<T>): Parser<Record<string, T>> {
  return (stored) =>
    Object.fromEntries(Object.entries(anyObject(stored)).map(([key, item]) => [key, parser(item)]));
}

/** Fields that aren't named are kept as they are. */
export function object<T>(fields: { [Field in keyof T]: Parser<T[Field]> }): Parser<T> {
  return (stored) => {
    const parsed = { ...anyObject(stored) };
    for (const [field, parser] of Object.entries(fields as Record<string, Parser<unknown>>)) {
      const value = parser(parsed[field]);
      if (value !== undefined) parsed[field] = value;
    }
    return parsed as T;
  };
}
