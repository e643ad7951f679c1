import { z } from 'zod';
import { PLUS_TWO_MS } from '../../results';
import { checked, unreadable } from '../checked';
import {
  FOREIGN_DATE_MAX_MS,
  ForeignFile,
  type AddSolve,
  type ForeignSolve,
} from '../foreign-file';
import type { ImportFile } from '../import-file';
import { sessionTypeOf } from '../session-type';
import { RECORDS_A_STEP, type Steps } from '../steps';

const PUZZLE_NAMES: Record<string, string | undefined> = {
  '333oh': 'one-handed',
  '333bl': 'blindfolded',
  '333mirror': 'mirror',
};

/** 1971. An earlier date is in seconds, as some converters to this format write it. */
const FIRST_DATE_MS = 31_536_000_000;

const text = z.string().nullish();
const flag = z.boolean().nullish();
const seconds = z.number().max(FOREIGN_DATE_MAX_MS / 1000);
// Its database holds dates as big integers, which some versions write as text.
const unixMs = z.coerce.number().int().min(0).max(FOREIGN_DATE_MAX_MS).nullish();

const fileSchema = z.object({
  sessions: z.array(z.object({ id: z.string(), name: text })),
  solves: z.array(z.unknown()),
});
const placeSchema = z.object({
  session_id: text,
  cube_type: text,
  scramble: text,
  trainer_name: text,
});
const resultSchema = z.object({
  raw_time: seconds.min(0).nullish(),
  /** With its +2, or −1 for a DNF. */
  time: seconds.nullish(),
  dnf: flag,
  plus_two: flag,
  notes: text,
  started_at: unixMs,
  ended_at: unixMs,
});

function solveOf(value: unknown, where: () => string): ForeignSolve {
  const solve = checked(resultSchema, value, where);
  const time = solve.raw_time ?? solve.time;
  if (time == null) throw unreadable(where(), 'its time is missing');
  const addedMs = solve.raw_time == null && solve.plus_two ? PLUS_TWO_MS : 0;
  const at = solve.started_at || solve.ended_at || 0;
  return {
    timeMs: Math.max(0, Math.round(time * 1000) - addedMs),
    penalty: solve.dnf || time < 0 ? 'dnf' : solve.plus_two ? 'plus2' : 'none',
    splitsMs: null,
    note: solve.notes ?? '',
    createdAt: at >= FIRST_DATE_MS ? at : at * 1000,
  };
}

export function isCubeDeskJson(json: Record<string, unknown>): boolean {
  return Array.isArray(json.sessions) && Array.isArray(json.solves);
}

/** A CubeDesk session holds any puzzles, and shows each apart, so each becomes a session here. */
export function* readCubeDeskJson(json: unknown): Steps<ImportFile> {
  const { sessions, solves } = checked(fileSchema, json, () => 'The CubeDesk export');
  const names = new Map(sessions.map(({ id, name }) => [id, name]));
  const file = new ForeignFile('CubeDesk');
  const groups = new Map<string, AddSolve>();
  for (const [index, value] of solves.entries()) {
    const where = (): string => `Solve ${index + 1} of the CubeDesk export`;
    const place = checked(placeSchema, value, where);
    const puzzle = place.cube_type ?? '333';
    const kind = place.trainer_name ? 'trainer' : (PUZZLE_NAMES[puzzle] ?? puzzle);
    const key = `${place.session_id} ${kind}`;
    const name = names.get(place.session_id ?? '') ?? 'CubeDesk';
    const type = puzzle === '333' && place.trainer_name ? 'practice' : sessionTypeOf(puzzle);
    const add = groups.get(key) ?? file.session(kind === '333' ? name : `${name} (${kind})`, type);
    groups.set(key, add);
    add(place.scramble ?? '', () => solveOf(value, where));
    if ((index + 1) % RECORDS_A_STEP === 0) yield index / solves.length;
  }
  return file.finish();
}
