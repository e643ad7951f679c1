import { USER_RECORD_TYPES } from '@cube-timer/shared/record-types';
import { RECORD_SCHEMAS } from '@cube-timer/shared/records';
import { z } from 'zod';
import { compareSolves, type RecordStore, type RecordType, type Row } from '../storage';
import { checked, inWords, unreadable } from './checked';
import { FILE_MAX_BYTES, ImportError, OWN_SOURCE, emptyFile, type ImportFile } from './import-file';
import { exportedDeviceValues } from './settings';
import { RECORDS_A_STEP, type Steps } from './steps';

export const EXPORT_FORMAT_VERSION = 1;

const APP_NAME = 'voice-cube-timer';
const TYPE_WORDS: Partial<Record<RecordType, string>> = {
  algProgress: 'case',
  lessonProgress: 'lesson',
};
/** The lists that grow without end, and so are shared out among an export's files. */
const SHARED_OUT: readonly RecordType[] = ['solve', 'drillAttempt'];

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const contentsSchema = z.object({
  records: z.record(z.string(), z.unknown()),
  device: z.record(z.string(), z.unknown()).default({}),
});

type Lists = Pick<RecordStore, 'list'>;

/** The export's JSON, in pieces to be written one after another. Deleted records are left out. */
export function* writeExport(records: Lists, nowMs: number): Steps<string[]> {
  const lists = USER_RECORD_TYPES.map((type) => ({ type, list: records.list(type) }));
  const total = lists.reduce((sum, { list }) => sum + list.length, 0);
  const device = JSON.stringify(exportedDeviceValues(records));
  const pieces = [
    `{"app":"${APP_NAME}","formatVersion":${EXPORT_FORMAT_VERSION},"exportedAt":${nowMs},\n"device":${device},\n"records":{`,
  ];
  let done = 0;
  for (const { type, list } of lists) {
    pieces.push(`${type === USER_RECORD_TYPES[0] ? '' : ','}\n"${type}":[`);
    for (let start = 0; start < list.length; start += RECORDS_A_STEP) {
      const lines = list
        .slice(start, start + RECORDS_A_STEP)
        .map((record) => JSON.stringify(record));
      pieces.push(`${start > 0 ? ',' : ''}\n${lines.join(',\n')}`);
      yield (done += lines.length) / total;
    }
    pieces.push(']');
  }
  return [...pieces, '}}\n'];
}

function fitsIn(maxBytes: number, pieces: readonly string[]): boolean {
  const sum = (size: (piece: string) => number): number =>
    pieces.reduce((total, piece) => total + size(piece), 0);
  // In UTF-8, a UTF-16 unit takes one byte if it is ASCII, and otherwise at most three.
  const chars = sum((piece) => piece.length);
  if (chars * 3 <= maxBytes) return true;
  return chars + 2 * sum((piece) => piece.replace(/[\n -~]+/g, '').length) <= maxBytes;
}

/** One file, or for a history past the limit of an import, several that are each a whole export. */
export function* writeExportFiles(
  records: Lists,
  nowMs: number,
  maxBytes = FILE_MAX_BYTES,
): Steps<string[][]> {
  const held = new Map(SHARED_OUT.map((type) => [type, records.list(type)]));
  const pieces = yield* writeExport(records, nowMs);
  if (fitsIn(maxBytes, pieces) || [...held.values()].every(({ length }) => length <= 1))
    return [pieces];
  pieces.length = 0;
  const files: string[][] = [];
  for (const half of [0, 1]) {
    const list = (type: RecordType): unknown =>
      held.get(type)?.filter((_, index) => index % 2 === half) ?? records.list(type);
    files.push(...(yield* writeExportFiles({ list } as Lists, nowMs, maxBytes)));
  }
  return files;
}

export function isOurExport(json: Record<string, unknown>): boolean {
  return json.app === APP_NAME;
}

const fromNewerApp = (): ImportError =>
  new ImportError(
    'The file was exported by a newer version of the app. Update the app, then import it.',
  );

export function* readExport(json: unknown): Steps<ImportFile> {
  if (checked(versionSchema, json, () => 'The export').formatVersion > EXPORT_FORMAT_VERSION)
    throw fromNewerApp();
  const { records, device } = checked(contentsSchema, json, () => 'The export');
  if (Object.keys(records).some((type) => !(type in RECORD_SCHEMAS))) throw fromNewerApp();
  const lists = USER_RECORD_TYPES.map((type) => {
    const list = records[type] ?? [];
    const word = TYPE_WORDS[type] ?? inWords(type);
    if (!Array.isArray(list)) throw unreadable('The export', `its list of ${word}s is damaged`);
    return { type, word, list: list as unknown[] };
  });
  const total = lists.reduce((sum, { list }) => sum + list.length, 0);
  const file = { ...emptyFile(OWN_SOURCE), deviceValues: device };
  let done = 0;
  for (const { type, word, list } of lists) {
    for (const [index, value] of list.entries()) {
      const where = (): string => `The export’s ${word} number ${index + 1}`;
      const row = {
        type,
        record: checked<Row['record']>(RECORD_SCHEMAS[type], value, where),
        unsent: false,
      } as Row;
      if (++done % RECORDS_A_STEP === 0) yield done / total;
      // An import never deletes.
      if (row.record.deleted) continue;
      if (row.type === 'session') file.sessions.push(row.record);
      else if (row.type === 'solve') file.solves.push(row.record);
      else file.otherRows.push(row);
    }
  }
  file.solves.sort(compareSolves);
  return file;
}
