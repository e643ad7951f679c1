import { records, useFromRecords } from './records';

export interface DeviceValueHandle<T> {
  get(): T;
  set(value: T): Promise<void>;
  useValue(): T;
}

/** A stored JSON value that stays on this device: never synced or exported, and gone after an erase. */
export function deviceValue<T>(id: string, initial: T): DeviceValueHandle<T> {
  const get = (): T => {
    const stored = records.get('device', id);
    return stored ? (stored.value as T) : initial;
  };
  return {
    get,
    set: (value) => records.save('device', { id, value }),
    useValue: () => useFromRecords(get),
  };
}
