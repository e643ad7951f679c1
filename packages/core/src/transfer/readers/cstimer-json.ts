import type { Splits } from '@cube-timer/shared/records';
import { z } from 'zod';
import { PLUS_TWO_MS } from '../../results';
import { checked, parseJson, unreadable } from '../checked';
import { FOREIGN_DATE_MAX_MS, ForeignFile, type ForeignSolve } from '../foreign-file';
import type { ImportFile } from '../import-file';
import { sessionTypeOf } from '../session-type';
import { RECORDS_A_STEP, type Steps } from '../steps';

const SESSION_KEY = /^session(\d+)$/;
const DNF_PENALTY = -1;
const CUBETIME_PREFIX = /^CubeTime Export - /;

const nameSchema = z.union([z.string(), z.number()]).nullish();
const typeSchema = z.string().nullish();
const sessionSchema = z.object({
  name: nameSchema,
  // A round trip through csTimer's server turns empty options into a list.
  opt: z.union([z.object({ scrType: typeSchema }), z.tuple([]).transform(() => null)]).nullish(),
  /** Before `opt`. */
  scr: typeSchema,
  /** Only CubeTime, which writes this format too, puts it here. */
  scrType: typeSchema,
});

/** `[[penalty, total, ...phase ends, latest first], scramble, comment, start in Unix seconds]`. */
type Entry = [number[], (string | null)?, (string | number | null)?, (number | null)?];

const isUpTo = (most: number, value: unknown): boolean =>
  typeof value === 'number' && value >= 0 && value < most;

// Checked by hand, because nested tuple schemas take a third of an import's time.
function flawOf(entry: unknown): string | null {
  if (!Array.isArray(entry) || !Array.isArray(entry[0])) return 'it has no time';
  const times: unknown[] = entry[0];
  if (!isUpTo(FOREIGN_DATE_MAX_MS, times[1])) return 'its time isn’t a number of milliseconds';
  if (times[0] !== DNF_PENALTY && !isUpTo(FOREIGN_DATE_MAX_MS, times[0]))
    return 'its penalty isn’t OK, +2 or DNF';
  if (entry[1] != null && typeof entry[1] !== 'string') return 'its scramble isn’t text';
  if (entry[2] != null && typeof entry[2] === 'object') return 'its comment isn’t text';
  if (entry[3] != null && !isUpTo(FOREIGN_DATE_MAX_MS / 1000, entry[3]))
    return 'its date isn’t a number of seconds';
  return null;
}

/** Older exports hold a session, or a setting, as JSON inside a string. */
function unwrapped(value: unknown, what: string): unknown {
  return typeof value === 'string' ? parseJson(value, what) : value;
}

function tableOf(value: unknown, what: string): Record<string, unknown> {
  const table = unwrapped(value ?? {}, what);
  if (typeof table !== 'object' || table === null) throw unreadable(what, 'it is damaged');
  return table as Record<string, unknown>;
}

function splitsOf(times: number[], timeMs: number): Splits | null {
  if (times.length !== 5) return null;
  const [oll, f2l, cross] = times.slice(2).map(Math.floor);
  const splitsMs: Splits = [cross, f2l - cross, oll - f2l, timeMs - oll];
  return splitsMs.every((ms) => ms >= 0) ? splitsMs : null;
}

function solveOf(entry: Entry, previousAtMs: number): ForeignSolve {
  const times = entry[0];
  const addedMs = Math.max(0, times[0]);
  const isPlusTwo = addedMs >= PLUS_TWO_MS;
  // We have no +4, so whatever is added beyond +2 goes into the time, and the result stays the same.
  const timeMs = Math.floor(times[1] + addedMs - (isPlusTwo ? PLUS_TWO_MS : 0));
  return {
    timeMs,
    penalty: times[0] === DNF_PENALTY ? 'dnf' : isPlusTwo ? 'plus2' : 'none',
    splitsMs: splitsOf(times, timeMs),
    note: String(entry[2] ?? ''),
    createdAt: entry[3] ? Math.floor(entry[3] * 1000) : previousAtMs,
  };
}

interface FileSession {
  name: string;
  typeId: string;
  isCubeTimes: boolean;
  entries: unknown[];
}

const placeOf = (name: string): string => `csTimer session “${name}”`;

function sessionsOf(json: Record<string, unknown>): FileSession[] {
  const settings = tableOf(json.properties, 'The list of csTimer’s settings');
  // Before December 2018, the names and the types were two settings.
  const [details, names, types] = ['sessionData', 'sessionName', 'sessionScr'].map((key) =>
    tableOf(settings[key], 'The list of csTimer’s sessions'),
  );
  return Object.keys(json)
    .flatMap((key) => SESSION_KEY.exec(key)?.[1] ?? [])
    .sort((a, b) => Number(a) - Number(b))
    .map((number) => {
      const detail = details[number] ?? { name: names[number], scr: types[number] };
      const { name, opt, scr, scrType } = checked(sessionSchema, detail, () => placeOf(number));
      const label = String(name ?? number);
      const entries = unwrapped(json[`session${number}`], placeOf(label)) ?? [];
      if (!Array.isArray(entries)) throw unreadable(placeOf(label), 'it is not a list of solves');
      return {
        name: label.replace(CUBETIME_PREFIX, ''),
        typeId: opt?.scrType || scr || scrType || '333',
        isCubeTimes: scrType != null && opt == null,
        entries,
      };
    });
}

export function isCsTimerJson(json: object): boolean {
  return Object.keys(json).some((key) => SESSION_KEY.test(key));
}

export function* readCsTimerJson(json: Record<string, unknown>): Steps<ImportFile> {
  const sessions = sessionsOf(json);
  const total = sessions.reduce((sum, { entries }) => sum + entries.length, 0);
  const file = new ForeignFile(sessions.every((s) => s.isCubeTimes) ? 'CubeTime' : 'csTimer');
  const queue = sessions
    .map((session) => ({
      ...session,
      add: file.session(session.name, sessionTypeOf(session.typeId)),
    }))
    // Of two like solves the first read gets the plain id, and the first release read only `333`.
    .sort((a, b) => +(b.typeId === '333') - +(a.typeId === '333'));
  let done = 0;
  for (const { name, entries, add } of queue) {
    let index = 0;
    let atMs = 0;
    const read = (): ForeignSolve => {
      const flaw = flawOf(entries[index]);
      if (flaw) throw unreadable(`Solve ${index + 1} of ${placeOf(name)}`, flaw);
      return solveOf(entries[index] as Entry, atMs);
    };
    for (; index < entries.length; index++) {
      const entry = entries[index] as Partial<Entry> | null;
      add(typeof entry?.[1] === 'string' ? entry[1] : '', read);
      if (entry?.[3] && isUpTo(FOREIGN_DATE_MAX_MS / 1000, entry[3]))
        atMs = Math.floor(entry[3] * 1000);
      if (++done % RECORDS_A_STEP === 0) yield done / total;
    }
  }
  return file.finish();
}
