import { parseISO } from 'date-fns/parseISO';
import { PLUS_TWO_MS, type TimedSolve } from '../../results';
import { quoted, unreadable } from '../checked';
import { FOREIGN_DATE_MAX_MS } from '../foreign-file';

// Twisty Timer writes an hour as "1h ", and leaves out minutes that are 0.
const CLOCK = /^(?:(\d{1,3})(?:h ?|:(?=\d+:)))?(?:(\d{1,4}):)?(\d{1,6})(?:[.,](\d+))?$/;
const RESULT = /^(?:(DNF) ?(?:\((.*)\))?|(.*?) ?(\+2?)?)$/is;

/** Read from its digits, since 16.4 × 1000 is just under 16,400. */
function clockMs(text: string): number {
  // Twisty Timer's way to write no time at all.
  if (text === '--') return 0;
  const match = CLOCK.exec(text);
  if (!match) return NaN;
  const [, hours = 0, minutes = 0, seconds, fraction = ''] = match;
  const wholeSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Number(fraction.slice(0, 3).padEnd(3, '0'));
}

/** "12.34", "1:02.34", "DNF(10.59)", or "33.67+", which includes its +2. */
export function resultOf(text: string, where: string): TimedSolve {
  const [, dnf, dnfTime = '0', time, plus] = RESULT.exec(text) as RegExpExecArray;
  const timeMs = clockMs(dnf ? dnfTime : time) - (plus ? PLUS_TWO_MS : 0);
  if (timeMs >= 0) return { timeMs, penalty: dnf ? 'dnf' : plus ? 'plus2' : 'none' };
  const problem = text ? `is ${quoted(text)}, and should look like 12.34 or 1:02.34` : 'is missing';
  throw unreadable(where, `its time ${problem}`);
}

const DATE =
  /^(\d{1,4})([-/.])(\d\d?)\2(\d{1,4})(?:,?[ T]+(\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?\s?(?:([AP])M)? ?(Z|[+-]\d\d(?::?\d\d)?)?)?$/i;

/**
 * Returns a reader for one column's dates, which are local unless they have an offset. A
 * spreadsheet may have put the day or the month first, and only the whole column can say which.
 */
export function dateReader(column: readonly string[]): (text: string, where: string) => number {
  const yearLast = column
    .map((text) => (/^\d{4}/.test(text) ? null : DATE.exec(text)))
    .filter((match) => match !== null);
  const isDayFirst = yearLast.some((match) => Number(match[1]) > 12 || match[2] === '.');
  const isKnown = isDayFirst || yearLast.some((match) => Number(match[3]) > 12);
  return (text, where) => {
    const refusal = (problem: string): Error =>
      unreadable(
        where,
        `its date is ${quoted(text)}, ${problem}. Write it like 2024-12-31 18:30:00`,
      );
    const match = DATE.exec(text);
    if (!match) throw refusal('which isn’t a known form');
    const [, first, , second, third, hours = '0', minutes = '00', seconds = '00', half, zone = ''] =
      match;
    const isYearFirst = first.length === 4;
    if (!isYearFirst && !isKnown && Number(first) !== Number(second))
      throw refusal('and either number could be the month');
    const [year, month, day] = isYearFirst
      ? [first, second, third]
      : [third.padStart(4, '20'), ...(isDayFirst ? [second, first] : [first, second])];
    const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : hours;
    const [mm, dd, hh] = [month, day, hour].map((part) => String(part).padStart(2, '0'));
    const unixMs = +parseISO(
      `${year}-${mm}-${dd}T${hh}:${minutes}:${seconds}${zone.toUpperCase()}`,
    );
    if (!(unixMs >= 0 && unixMs < FOREIGN_DATE_MAX_MS)) throw refusal('which isn’t possible');
    return unixMs;
  };
}
