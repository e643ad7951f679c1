import type { Parser } from './parse';
import type { RecordStore } from './record-store';
import type { DeviceValue } from './rows';

const parsedValues = new WeakMap<DeviceValue, unknown>();

function parsedOrUndefined<T>(parser: Parser<T>, stored: unknown): T | undefined {
  try {
    return parser(stored);
  } catch {
    // It counts as unset. It stays stored, since another version of the app may be able to read it.
    return undefined;
  }
}

/**
 * Undefined if it is unset or doesn't parse, and the same object until it is written again. Each id
 * has one parser.
 */
export function deviceValueIn<T>(
  records: Pick<RecordStore, 'get'>,
  id: string,
  parser: Parser<T>,
): T | undefined {
  const record = records.get('device', id);
  if (!record) return undefined;
  if (!parsedValues.has(record)) parsedValues.set(record, parsedOrUndefined(parser, record.value));
  return parsedValues.get(record) as T | undefined;
}
