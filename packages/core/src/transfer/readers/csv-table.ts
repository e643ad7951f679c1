import Papa from 'papaparse';
import { unreadable } from '../checked';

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
export function csvRows(saved: string, firstLine: RegExp): CsvRow[] {
  const text = saved.replace(/\r\n?/g, '\n');
  const { index, 1: delimiter } = firstLine.exec(text) as RegExpExecArray;
  const firstNumber = text.slice(0, index).split('\n').length;
  const { data, errors } = Papa.parse<string[]>(text.slice(index), { delimiter, newline: '\n' });
  if (errors.length > 0) {
    const where = `Row ${firstNumber + (errors[0].row ?? 0)}`;
    throw unreadable(where, 'it is cut off, or has a stray quotation mark');
  }
  return data
    .map((cells, offset) => ({
      number: firstNumber + offset,
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}
