import { RECORD_SCHEMAS, type UserRecords } from '@cube-timer/shared/records';
import { z } from 'zod';
import { compareSolves, type RecordStore, type Row } from '../storage';
import { checked } from './checked';
import { ImportError, type ImportFile } from './import-file';
import { RECORDS_A_STEP, type Steps } from './steps';

export const EXPORT_FORMAT_VERSION = 1;

const APP_NAME = 'voice-cube-timer';
const EXPORTED_TYPES = Object.keys(RECORD_SCHEMAS) as (keyof UserRecords)[];

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const listsSchema = z.object({
  records: z.partialRecord(
    z.enum(EXPORTED_TYPES),
    z.custom<unknown[]>(Array.isArray, 'it is not a list'),
  ),
});

/** The export's JSON, in pieces to be written one after another. Deleted records are left out. */
export function* writeExport(records: Pick<RecordStore, 'list'>, nowMs: number): Steps<string[]> {
  const lists = EXPORTED_TYPES.map((type) => ({ type, list: records.list(type) }));
  const total = lists.reduce((sum, { list }) => sum + list.length, 0);
  const pieces = [
    `{"app":"${APP_NAME}","formatVersion":${EXPORT_FORMAT_VERSION},"exportedAt":${nowMs},"records":{`,
  ];
  let done = 0;
  for (const { type, list } of lists) {
    pieces.push(`${type === EXPORTED_TYPES[0] ? '' : ','}\n"${type}":[`);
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

export function isOurExport(json: Record<string, unknown>): boolean {
  return json.app === APP_NAME;
}

export function* readExport(json: unknown): Steps<ImportFile> {
  if (checked(versionSchema, json, () => 'The export').formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ImportError(
      'The file was exported by a newer version of the app. Update the app, then import it.',
    );
  }
  const lists = checked(listsSchema, json, () => 'The export').records;
  const total = Object.values(lists).reduce((sum, list) => sum + list.length, 0);
  const file: ImportFile = {
    source: 'Voice Cube Timer',
    sessions: [],
    solves: [],
    otherRows: [],
    leftOut: [],
    cutNotes: 0,
  };
  let done = 0;
  for (const type of EXPORTED_TYPES) {
    for (const [index, value] of (lists[type] ?? []).entries()) {
      const where = (): string => `Entry ${index + 1} of the export’s “${type}” list`;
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
