import type { Penalty } from '@cube-timer/shared/records';
import { PLUS_TWO_MS } from '../../results';
import {
  FOREIGN_DATE_MAX_MS,
  ForeignFile,
  type AddSolve,
  type ForeignSolve,
} from '../foreign-file';
import { ImportError, type ImportFile } from '../import-file';
import { sessionTypeOf } from '../session-type';
import { RECORDS_A_STEP, type Steps } from '../steps';

// Twisty Timer escapes neither quotes nor new lines in a comment, so no CSV library can read it.
// A row is found by the six fields before its comment, which then runs up to the next row. A
// spreadsheet may have dropped the quotes and changed the separator.
const HEADER =
  /^"?Puzzle\W+Category\W+Time ?\(millis\)\W+Date ?\(millis\)\W+Scramble\W+Penalty\W+Comment"?(.*)$/im;
const ROW_START =
  /^("?)(\w{1,20})\1([;,\t]) ?("?)(.{0,200}?)\4\3 ?("?)(\d+)\6\3 ?("?)(\d+)\8\3 ?("[^"]*"|[^"\n]*?)\3 ?("?)(\d+)\11(?:\3 ?|$)/gm;
const BROKEN_ROW = /^"?(?:(\d)\1\1|skewb|mega|pyra|sq1|clock)(?:"|[;,\t].*[;,\t])|^".*";".*";"/m;
const EMPTY_ROWS = /(?:\n[ ;,\t]*)+$/;
const PENALTIES: Record<string, Penalty | undefined> = { 0: 'none', 1: 'plus2', 2: 'dnf' };
/** Marks a row that only keeps an empty category alive. */
const PLACEHOLDER_PENALTY = '10';

export function isTwistyBackup(text: string): boolean {
  return HEADER.test(text.slice(0, 2000));
}

function rowError(text: string, at: number, cause: string): ImportError {
  const line = text.slice(0, at).split('\n').length;
  return new ImportError(
    `Line ${line} of the Twisty Timer backup ${cause}. Export the backup again, and import it unedited.`,
  );
}

function damageAt(text: string, at: number): ImportError {
  const isRounded = /^.*\d[.,]\d+E\+\d/.test(text.slice(at, at + 500));
  return rowError(
    text,
    at,
    isRounded ? 'has a number that a spreadsheet has rounded' : 'is damaged or cut off',
  );
}

/** `padding` is what follows the header's last name: the separators of any empty columns. */
function commentOf(text: string, row: RegExpExecArray, end: number, padding: string): string {
  const start = row.index + row[0].length;
  const rest = text.slice(start, end).replace(EMPTY_ROWS, '').trimEnd();
  const field = rest.endsWith(padding) ? rest.slice(0, rest.length - padding.length) : rest;
  if (field === '""') return '';
  const broken = BROKEN_ROW.exec(field.replace(/^.*/, (first) => ' '.repeat(first.length)));
  if (broken) throw damageAt(text, start + broken.index);
  const fromTheApp = row[1] === '"' && row[3] === ';' && row[6] === '"';
  const quoted = field.length > 1 && field.startsWith('"') && field.endsWith('"');
  if (!quoted && (fromTheApp || /^"|\n/.test(field))) throw damageAt(text, row.index);
  if (!quoted) return field;
  return fromTheApp ? field.slice(1, -1) : field.slice(1, -1).replace(/""/g, '"');
}

function solveOf(text: string, row: RegExpExecArray, note: string): ForeignSolve {
  const penalty = PENALTIES[row[12]];
  if (!penalty) throw rowError(text, row.index, `has the unknown penalty ${row[12]}`);
  // The file's time already includes the +2.
  const timeMs = Number(row[7]) - (penalty === 'plus2' ? PLUS_TWO_MS : 0);
  const createdAt = Number(row[9]);
  if (timeMs < 0 || Math.max(timeMs, createdAt) > FOREIGN_DATE_MAX_MS)
    throw rowError(text, row.index, 'has an impossible time or date');
  return { timeMs, penalty, splitsMs: null, note, createdAt };
}

export function* readTwistyBackup(saved: string): Steps<ImportFile> {
  const text = saved.replace(/\r\n?/g, '\n');
  const rows = new RegExp(ROW_START);
  const header = HEADER.exec(text) as RegExpExecArray;
  const bodyAt = (rows.lastIndex = header.index + header[0].length);
  let row = rows.exec(text);
  const stray = text.slice(bodyAt, row?.index).search(/[^\s;,]/);
  if (stray >= 0) throw damageAt(text, bodyAt + stray);

  const file = new ForeignFile('Twisty Timer');
  const categories = new Map<string, AddSolve>();
  for (let count = 1; row; count++) {
    const current = row;
    row = rows.exec(text);
    const note = commentOf(text, current, row?.index ?? text.length, header[1].trim());
    if (current[12] === PLACEHOLDER_PENALTY) continue;
    const puzzle = current[2];
    const category = current[5].trim().normalize();
    const name = puzzle === '333' ? category : `${category} (${puzzle})`;
    const add = categories.get(name) ?? file.session(name, sessionTypeOf(puzzle));
    categories.set(name, add);
    add(current[10].replace(/^"|"$/g, ''), () => solveOf(text, current, note));
    if (count % RECORDS_A_STEP === 0) yield current.index / text.length;
  }
  return file.finish();
}
