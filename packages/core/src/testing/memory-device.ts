import { RecordStore, SessionSolves } from '../storage';
import { FakeClock } from './fake-clock';
import { MemoryKeyValueStore } from './memory-key-value-store';

export interface MemoryDevice {
  primary: MemoryKeyValueStore;
  spare: MemoryKeyValueStore;
  clock: FakeClock;
  records: RecordStore;
  sessionSolves: SessionSolves;
  errors: unknown[];
}

let idsMade = 0;

/** A real record store on disks in memory, not yet opened. Pass an earlier device to restart it. */
export function memoryDevice({
  primary = new MemoryKeyValueStore(),
  spare = new MemoryKeyValueStore(),
  clock = new FakeClock(),
}: Partial<MemoryDevice> = {}): MemoryDevice {
  const errors: unknown[] = [];
  const records = new RecordStore({
    primary,
    spare,
    clock,
    newId: () => `id${++idsMade}`,
    onError: (error) => errors.push(error),
  });
  return { primary, spare, clock, records, sessionSolves: new SessionSolves(records), errors };
}

/** The same, opened and with its whole history loaded. */
export async function openedDevice(parts?: Partial<MemoryDevice>): Promise<MemoryDevice> {
  const device = memoryDevice(parts);
  await device.records.open();
  await device.records.loadHistory();
  return device;
}
