import type { RecordBase, Solve } from '@cube-timer/shared/records';
import type { RecordType, Row } from './rows';

// A chunk is a JSON array with one row a line, so that damage costs only the lines that it touches.
// A row is `[unsent, record]`. Solves, being many, are `[unsent, ...fields]` in this order.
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
];

const PACKED_SOLVE_FIELDS = 17;

function packRow(row: Row): PackedSolve | [number, RecordBase] {
  if (row.type !== 'solve') return [+row.unsent, row.record];
  const solve = row.record;
  return [
    +row.unsent,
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
}

// Indexing is several times faster than destructuring on an engine with no JIT.
function unpackSolve(packed: PackedSolve): Solve {
  return {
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
}

function unpackRow(type: RecordType, packed: unknown): Row | null {
  if (!Array.isArray(packed) || packed.length !== (type === 'solve' ? PACKED_SOLVE_FIELDS : 2))
    return null;
  const record: Partial<RecordBase> | null =
    type === 'solve' ? unpackSolve(packed as PackedSolve) : packed[1];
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
  return `[\n${rows.map((row) => JSON.stringify(packRow(row))).join(',\n')}\n]`;
}

export interface ChunkContents {
  rows: Row[];
  damaged: boolean;
}

export function readChunk(type: RecordType, text: string): ChunkContents {
  const whole = parsedOrNull(text);
  const lines: unknown[] = Array.isArray(whole)
    ? whole
    : text.split('\n').map((line) => parsedOrNull(line.replace(/,$/, '')));
  const rows = lines.map((line) => unpackRow(type, line)).filter((row) => row !== null);
  return { rows, damaged: lines !== whole || rows.length < lines.length };
}
