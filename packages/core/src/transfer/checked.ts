import type { z } from 'zod';
import { ImportError } from './import-file';

/** What a user calls each field whose name doesn't say it. */
const FIELD_WORDS: Record<string, string | undefined> = {
  updatedAt: 'date of last change',
  createdAt: 'date',
  earnedAt: 'date',
  at: 'date',
  started_at: 'date',
  ended_at: 'date',
  raw_time: 'time',
  deleted: 'deleted mark',
  dnf: 'DNF mark',
  plus_two: '+2 mark',
  cube_type: 'puzzle',
  notes: 'note',
  splitsMs: 'list of splits',
  markSources: 'record of spoken words',
  userAlg: 'algorithm',
  voiceLocale: 'voice language',
  records: 'list of records',
};

const TYPE_WORDS: Record<string, string | undefined> = {
  number: 'a number',
  int: 'a whole number',
  string: 'text',
  boolean: 'true or false',
};

/** "nextDueAt" is "next due at", and "session_id" is "session". */
export function inWords(name: string): string {
  return name
    .replace(/(?:Ms|Id|_id)$/, '')
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase();
}

export function quoted(value: string): string {
  return `“${value.length > 40 ? `${value.slice(0, 40)}…` : value}”`;
}

function problemOf(issue: z.core.$ZodIssue, value: unknown): string {
  if (value == null) return 'is missing';
  if (issue.code === 'too_big' && issue.origin === 'string')
    return `is longer than ${issue.maximum} characters`;
  if (value === '') return 'is empty';
  if (typeof value === 'object') return 'is damaged';
  const wanted = issue.code === 'invalid_type' && TYPE_WORDS[issue.expected];
  return `is ${quoted(String(value))}, which isn’t ${wanted || 'possible'}`;
}

export function unreadable(where: string, cause: string): ImportError {
  return new ImportError(`${where} can’t be read: ${cause}.`);
}

/** The value as the schema reads it. `where` is only called to say what is wrong. */
export function checked<T>(schema: z.ZodType<T>, value: unknown, where: () => string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const [field] = issue.path;
  if (typeof field !== 'string') throw unreadable(where(), `it ${problemOf(issue, value)}`);
  const problem = problemOf(issue, (value as Record<string, unknown>)[field]);
  throw unreadable(where(), `its ${FIELD_WORDS[field] ?? inWords(field)} ${problem}`);
}

export function parseJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const damage = /[}\]]/.test(text.slice(-1)) ? 'damaged or cut off' : 'cut off before its end';
    throw new ImportError(`${what} is ${damage}, so it isn’t valid JSON. Export it again.`, {
      cause: error,
    });
  }
}
