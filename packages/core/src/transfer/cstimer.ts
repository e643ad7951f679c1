import type { Splits } from '@cube-timer/shared/records';
import { z } from 'zod';
import { PLUS_TWO_MS } from '../results';
import { checked, parseJson } from './checked';
import { FOREIGN_DATE_MAX_MS, ForeignFile, type ForeignSolve } from './foreign-file';
import type { ImportFile } from './import-file';
import { RECORDS_A_STEP, type Steps } from './steps';

const SESSION_KEY = /^session(\d+)$/;
const DNF_PENALTY = -1;

const settingsSchema = z.object({ sessionData: z.unknown().optional() });

const sessionDataSchema = z.record(
  z.string(),
  z.object({
    name: z.union([z.string(), z.number()]).nullish(),
    scr: z.string().nullish(),
    opt: z.object({ scrType: z.string().nullish() }).nullish(),
  }),
);

const listSchema = z.custom<unknown[]>(Array.isArray, 'it is not a list of solves');

/** `[[penalty, total, ...phase ends, latest first], scramble, comment, start in Unix seconds]`. */
type Entry = [number[], string?, (string | null)?, (number | null)?];

const isAbsentOr = (type: string, value: unknown): boolean =>
  value == null || typeof value === type;

// One check of the whole entry, because nested tuple schemas take a third of an import's time.
const entrySchema = z.custom<Entry>((entry) => {
  if (!Array.isArray(entry) || !Array.isArray(entry[0])) return false;
  const times: unknown[] = entry[0];
  return (
    times.length >= 2 &&
    times.every(
      (ms, index) =>
        typeof ms === 'number' &&
        ms < FOREIGN_DATE_MAX_MS &&
        (ms >= 0 || (index === 0 && ms === DNF_PENALTY)),
    ) &&
    isAbsentOr('string', entry[1]) &&
    isAbsentOr('string', entry[2]) &&
    isAbsentOr('number', entry[3]) &&
    !(entry[3] < 0 || entry[3] * 1000 > FOREIGN_DATE_MAX_MS)
  );
}, 'it should be a penalty and a time, a scramble, a comment and a date in seconds');

/** Older exports hold a session, or the settings, as JSON inside a string. */
function unwrapped(value: unknown, what: string): unknown {
  return typeof value === 'string' ? parseJson(value, what) : value;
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
    scramble: entry[1] ?? '',
    note: entry[2] ?? '',
    createdAt: entry[3] ? Math.floor(entry[3] * 1000) : previousAtMs,
  };
}

export function isCsTimerExport(json: object): boolean {
  return Object.keys(json).some((key) => SESSION_KEY.test(key));
}

export function* readCsTimer(json: Record<string, unknown>): Steps<ImportFile> {
  const settings = checked(
    settingsSchema,
    unwrapped(json.properties ?? {}, 'Its list of settings'),
    () => 'The csTimer settings',
  );
  const details = checked(
    sessionDataSchema,
    unwrapped(settings.sessionData ?? {}, 'Its list of sessions'),
    () => 'The list of csTimer sessions',
  );
  const sessions = Object.keys(json)
    .flatMap((key) => SESSION_KEY.exec(key)?.[1] ?? [])
    .sort((a, b) => Number(a) - Number(b))
    .map((number) => {
      const { name, opt, scr } = details[number] ?? {};
      const label = String(name ?? number);
      const where = `csTimer session “${label}”`;
      const entries = checked(listSchema, unwrapped(json[`session${number}`], where), () => where);
      return { label, where, entries, puzzle: opt?.scrType || scr || '333' };
    });
  const total = sessions.reduce((sum, { entries }) => sum + entries.length, 0);
  const file = new ForeignFile('csTimer');
  for (const { label, where, entries, puzzle } of sessions) {
    if (puzzle !== '333') {
      file.leaveOut({ name: label, puzzle, solveCount: entries.length });
      continue;
    }
    const add = file.session(label);
    let atMs = 0;
    for (let index = 0; index < entries.length; index++) {
      const solve = solveOf(
        checked(entrySchema, entries[index], () => `Solve ${index + 1} of ${where}`),
        atMs,
      );
      atMs = solve.createdAt;
      add(solve);
      const done = file.contents.solves.length;
      if (done % RECORDS_A_STEP === 0) yield done / total;
    }
  }
  return file.contents;
}
