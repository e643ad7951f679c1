import Papa from 'papaparse';
import { unreadable } from '../checked';
import { RECORDS_A_STEP, type Steps } from '../steps';

/** How far down a file its first row is looked for, past any title that a spreadsheet added. */
const TOP_CHARS = 4000;

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A pattern for a line that starts with these cells. Its first group is the separator. */
export function lineOf(first: string, second: string): RegExp {
  return new RegExp(`^[ ;,\\t|]*"?(?:${first})"? *([;,\\t|]) *"?(?:${second})`, 'im');
}

export const hasLine = (text: string, line: RegExp): boolean => line.test(text.slice(0, TOP_CHARS));

/** The rows that aren't empty, from the first line that matches. */
export function* csvRows(saved: string, firstLine: RegExp): Steps<CsvRow[]> {
  const text = saved.replace(/\r\n?/g, '\n');
  const { index, 1: delimiter } = firstLine.exec(text) as RegExpExecArray;
  // Its fast mode would split the whole rest of the file for each step.
  const options = { delimiter, newline: '\n', preview: RECORDS_A_STEP, fastMode: false } as const;
  const rows: CsvRow[] = [];
  let number = text.slice(0, index).split('\n').length;
  for (let from = index; ; yield 0) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(from), options);
    if (errors.length > 0) {
      const where = `Row ${number + (errors[0].row ?? 0)}`;
      throw unreadable(where, 'it is cut off, or has a stray quotation mark');
    }
    for (const untrimmed of data) {
      const cells = untrimmed.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) rows.push({ number, cells });
      number++;
    }
    if (!meta.truncated) return rows;
    from += meta.cursor;
  }
}
