import { deviceValueIn, type Parser } from '@cube-timer/core/storage';
import { records, useFromRecords } from './records';

export interface DeviceValueHandle<T> {
  get(): T;
  set(value: T): Promise<void>;
  /** For a value made from the last one. `get` is behind while an earlier write is under way. */
  update(change: (current: T) => T): Promise<void>;
  useValue(): T;
}

/**
 * A stored JSON value that stays on this device: never synced, and gone after an erase. One that
 * `parser` refuses reads as `initial`.
 */
export function deviceValue<T>(
  id: string,
  parser: Parser<T>,
  initial: NoInfer<T>,
): DeviceValueHandle<T> {
  const get = (): T => {
    const stored = deviceValueIn(records, id, parser);
    return stored === undefined ? initial : stored;
  };
  return {
    get,
    set: (value) => records.save('device', { id, value }),
    update: (change) =>
      records.commit(() => {
        const value = change(get());
        return value === get() ? [] : [records.edited('device', { id, value })];
      }),
    useValue: () => useFromRecords(get),
  };
}
