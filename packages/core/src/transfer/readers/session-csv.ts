// The CSV files that hold one session, and name neither it nor its puzzle.
import type { Splits } from '@cube-timer/shared/records';
import { unreadable } from '../checked';
import { ForeignFile } from '../foreign-file';
import type { ImportFile, OtherTimer } from '../import-file';
import { scrambleKind } from '../scramble-kind';
import { RECORDS_A_STEP, type Steps } from '../steps';
import { csvRows, hasLine, lineOf, type CsvRow } from './csv-table';
import { dateReader, resultOf } from './csv-values';

const COLUMN = 'No\\.?|Time|Comment|Scramble|Date|P\\.\\d+';
const HEADER = lineOf(COLUMN, COLUMN);
const TWISTY_ROW = lineOf(
  '[\\d:h ]*\\d[.,]?\\d*|--|DNF',
  '[^;,\\t|]*[;,\\t|] *"?\\d+[-/.]\\d+[-/.]',
);
const TWISTY_COLUMNS = ['time', 'scramble', 'date', 'penalty'];
/** csTimer quotes only a comment with a semicolon or a new line, even if it starts with a quote. */
const UNQUOTED_COMMENT = /^(\d+;[^;\n]*;)("[^";\n]*"[^";\n][^;\n]*)/gm;
/** CubeTime doesn't quote scrambles, so a Megaminx's runs on over several rows. */
const MEGAMINX_LINE = /^R(?:\+\+|--)/;
const NO_DATE = /^(?:N\/A)?$/;

interface Table {
  source: OtherTimer;
  columns: string[];
  rows: CsvRow[];
}

function* tableOf(text: string): Steps<Table> {
  if (!hasLine(text, HEADER)) {
    const rows = yield* csvRows(text, TWISTY_ROW);
    return { source: 'Twisty Timer', columns: TWISTY_COLUMNS, rows };
  }
  const requoted = text.replace(
    UNQUOTED_COMMENT,
    (_, start: string, comment: string) => `${start}"${comment.replace(/"/g, '""')}"`,
  );
  const [header, ...rows] = yield* csvRows(requoted, HEADER);
  const columns = header.cells.map((name) => name.toLowerCase().replace(/\.$/, ''));
  const missing = ['time', 'scramble', 'date'].find((name) => !columns.includes(name));
  if (missing) throw unreadable('The file', `it has no ${missing} column`);
  return {
    source: columns.includes('no') || columns.includes('p.1') ? 'csTimer' : 'CubeTime',
    columns,
    rows: rows.filter(({ cells }) => !MEGAMINX_LINE.test(cells[0])),
  };
}

/** Twisty Timer and CubeTime put the session's name in the file's. */
function sessionName(fileName: string, source: OtherTimer): string {
  const name = fileName
    .replace(/(?: ?\(\d+\))?(?:\.(?:csv|tsv|txt))+$/i, '')
    .replace(/^CubeTime - |^csTimerExport.*|^Solves_333_|_\d{4}-\d\d-\d\d_\d\d-\d\d$/g, '');
  return name || source;
}

function splitsOf(phases: string[], timeMs: number, where: string): Splits | null {
  const timed = phases.filter((phase) => phase !== '');
  if (timed.length !== 4) return null;
  const [cross, f2l, oll] = timed.map((phase) => resultOf(phase, where).timeMs);
  // Each phase was cut to hundredths, so the last takes up what is left of the time.
  const pll = timeMs - cross - f2l - oll;
  return pll >= 0 ? [cross, f2l, oll, pll] : null;
}

export function isSessionCsv(text: string): boolean {
  return hasLine(text, HEADER) || hasLine(text, TWISTY_ROW);
}

export function* readSessionCsv(text: string, fileName: string): Steps<ImportFile> {
  const { source, columns, rows } = yield* tableOf(text);
  const column = (name: string): ((row: CsvRow) => string) => {
    const index = columns.indexOf(name);
    return ({ cells }) => cells[index] ?? '';
  };
  const [place, time, comment, scramble, date, penalty] = [
    'no',
    'time',
    'comment',
    'scramble',
    'date',
    'penalty',
  ].map(column);
  const phases = columns.filter((name) => /^p\.\d+$/.test(name)).map(column);
  // A spreadsheet may have sorted them by time.
  if (rows.every((row) => /^\d+$/.test(place(row)))) rows.sort((a, b) => +place(a) - +place(b));
  const scrambles: string[] = [];
  const kinds = { full: 0, special: 0, other: 0, unclear: 0 };
  for (const row of rows) {
    // A Square-1 scramble is cut at its first comma when it isn't quoted.
    const whole = scramble(row).replace(/^[/ ]*\(-?\d$/, '$&,0)');
    kinds[scrambleKind(whole)]++;
    if (scrambles.push(whole) % RECORDS_A_STEP === 0) yield 0;
  }
  const file = new ForeignFile(source);
  const add = file.session(
    sessionName(fileName, source),
    kinds.other > kinds.full ? 'otherPuzzle' : 'ordinary',
  );
  const dateOf = dateReader(rows.map(date));
  let createdAt = 0;
  for (const [index, row] of rows.entries()) {
    add(scrambles[index], () => {
      const where = `Row ${row.number}`;
      const result = resultOf(time(row), where);
      if (row.cells.length <= columns.indexOf('date')) throw unreadable(where, 'it is cut off');
      if (!NO_DATE.test(date(row))) createdAt = dateOf(date(row), where);
      return {
        timeMs: result.timeMs,
        penalty: /^DNF$/i.test(penalty(row)) ? 'dnf' : result.penalty,
        splitsMs: splitsOf(
          phases.map((phase) => phase(row)),
          result.timeMs,
          where,
        ),
        note: comment(row),
        createdAt,
      };
    });
    if ((index + 1) % RECORDS_A_STEP === 0) yield index / rows.length;
  }
  return file.finish();
}
