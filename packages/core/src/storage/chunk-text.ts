import { tombstoneOf } from '@cube-timer/shared/record-types';
import type { RecordBase, Solve } from '@cube-timer/shared/records';
import { STORAGE_FORMAT_VERSION, migratedRows } from './migrations';
import type { RecordType, Row } from './rows';
import { isTombstone } from './tombstones';

// A chunk is a JSON array with one row a line, so that damage costs only the lines that it touches.
// Its first line is its format, except in format 1. Solves, being many, are packed into columns.
type PackedRecord = [unsent: number, record: RecordBase];
type PackedTombstone = [unsent: number, id: string, updatedAt: number, edits?: RecordBase['edits']];
type PackedSolve = [
  unsent: number,
  id: string,
  updatedAfterCreatedMs: number,
  deleted: number,
  sessionId: string,
  mode: Solve['mode'],
  scramble: string,
  timeMs: number,
  penalty: Solve['penalty'],
  splitsMs: Solve['splitsMs'],
  inspectionMs: number | null,
  note: string,
  createdAt: number,
  day: string,
  orderAfterCreatedMs: number,
  voiceLost: number,
  markSources: Solve['markSources'],
  otherFields?: Partial<Solve>,
];

const SOLVE_COLUMNS = 17;
const FIELDS_IN_COLUMNS = new Set(Object.keys(unpackSolve([] as never)));

function packSolve(unsent: number, solve: Solve): PackedSolve {
  const packed: PackedSolve = [
    unsent,
    solve.id,
    solve.updatedAt - solve.createdAt,
    +solve.deleted,
    solve.sessionId,
    solve.mode,
    solve.scramble,
    solve.timeMs,
    solve.penalty,
    solve.splitsMs,
    solve.inspectionMs,
    solve.note,
    solve.createdAt,
    solve.day,
    solve.order - solve.createdAt,
    +solve.voiceLost,
    solve.markSources,
  ];
  const fields = Object.keys(solve) as (keyof Solve)[];
  if (fields.length > FIELDS_IN_COLUMNS.size) {
    const others = fields.filter((field) => !FIELDS_IN_COLUMNS.has(field));
    packed.push(Object.fromEntries(others.map((field) => [field, solve[field]])));
  }
  return packed;
}

function packRow(row: Row): PackedRecord | PackedTombstone | PackedSolve {
  const unsent = +row.unsent;
  // A session's tombstone is kept whole, since it may hold more than its stamps.
  if (isTombstone(row) && row.type !== 'session') {
    const { id, updatedAt, edits } = row.record;
    return edits ? [unsent, id, updatedAt, edits] : [unsent, id, updatedAt];
  }
  return row.type === 'solve' ? packSolve(unsent, row.record) : [unsent, row.record];
}

// Indexing is several times faster than destructuring on an engine with no JIT.
function unpackSolve(packed: PackedSolve): Solve {
  const solve: Solve = {
    id: packed[1],
    updatedAt: packed[12] + packed[2],
    deleted: packed[3] === 1,
    sessionId: packed[4],
    mode: packed[5],
    scramble: packed[6],
    timeMs: packed[7],
    penalty: packed[8],
    splitsMs: packed[9],
    inspectionMs: packed[10],
    note: packed[11],
    createdAt: packed[12],
    day: packed[13],
    order: packed[12] + packed[14],
    voiceLost: packed[15] === 1,
    markSources: packed[16],
  };
  return packed[17] ? { ...solve, ...packed[17] } : solve;
}

function unpackRecord(type: RecordType, packed: unknown[]): Partial<RecordBase> | null {
  const { length } = packed;
  if (length === 3 || length === 4) {
    const [, id, updatedAt, edits] = packed as PackedTombstone;
    return tombstoneOf(type, { id, updatedAt, edits });
  }
  if (type !== 'solve') return length === 2 ? (packed as PackedRecord)[1] : null;
  const whole = length === SOLVE_COLUMNS || length === SOLVE_COLUMNS + 1;
  return whole ? unpackSolve(packed as PackedSolve) : null;
}

function unpackRow(type: RecordType, packed: unknown): Row | null {
  if (!Array.isArray(packed)) return null;
  const record = unpackRecord(type, packed);
  if (typeof record?.id !== 'string' || typeof record.updatedAt !== 'number') return null;
  return { type, record, unsent: packed[0] === 1 } as Row;
}

function parsedOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The caller counts text that isn't JSON as damage.
    return null;
  }
}

export function writeChunk(rows: readonly Row[]): string {
  const lines = rows.map((row) => JSON.stringify(packRow(row)));
  return `${[`[${STORAGE_FORMAT_VERSION}`, ...lines].join(',\n')}\n]`;
}

export interface ChunkContents {
  /** In today's format. */
  rows: Row[];
  damaged: boolean;
  /** A migration changed some of the rows, so the stored text is out of date. */
  migrated: boolean;
}

export function readChunk(type: RecordType, text: string): ChunkContents {
  const format = Number(/^\[(\d+)/.exec(text)?.[1] ?? 1);
  const whole = parsedOrNull(text);
  const lines: unknown[] = Array.isArray(whole)
    ? whole.slice(format > 1 ? 1 : 0)
    : text.split('\n').map((line) => parsedOrNull(line.replace(/,$/, '')));
  const stored = lines.map((line) => unpackRow(type, line)).filter((row) => row !== null);
  const rows = migratedRows(stored, format);
  const damaged = !Array.isArray(whole) || rows.length < lines.length;
  return { rows, damaged, migrated: rows !== stored };
}
