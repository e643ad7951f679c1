import {
  RecordStore,
  SessionSolves,
  type RecordType,
  type SolveList,
  type StoredRecords,
} from '@cube-timer/core/storage';
import { create } from 'zustand';
import { deviceClock } from '../lib/device/clock';
import { logError } from '../lib/device/errors';
import { newId } from '../lib/device/ids';
import { primaryDisk, spareDisk } from '../lib/storage/disks';
import { attachToHost } from '../lib/storage/host';

export const records = new RecordStore({
  primary: primaryDisk,
  spare: spareDisk,
  clock: deviceClock,
  newId,
  onError: logError,
});

export const sessionSolves = new SessionSolves(records);

attachToHost(records);

const useRevision = create(() => 0);
for (const event of ['changed', 'loaded', 'erased'] as const) {
  // Deferred, so that every index that follows the records has caught up before a screen reads it.
  records.on(event, () =>
    queueMicrotask(() => useRevision.setState((revision) => revision + 1, true)),
  );
}

/** Reads from the records, and renders again when the answer changes. It must be stable until then. */
export function useFromRecords<T>(read: (revision: number) => T): T {
  return useRevision(read);
}

export function useRecord<T extends RecordType>(type: T, id: string): StoredRecords[T] | undefined {
  return useFromRecords(() => records.get(type, id));
}

/** For the small types. Solves come from `useSessionSolves`. */
export function useRecordList<T extends RecordType>(type: T): readonly StoredRecords[T][] {
  return useFromRecords(() => records.list(type));
}

export function useSessionSolves(sessionId: string): SolveList {
  return useFromRecords(() => sessionSolves.of(sessionId));
}

/** False while older solves and drill attempts are still loading. Counts and bests wait for it. */
export function useHistoryLoaded(): boolean {
  return useFromRecords(() => records.isLoaded);
}
