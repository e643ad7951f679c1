import type { WireRecord } from './sync';

/**
 * The merge rule: the last write wins, and a tie goes to the version on the server. The server and
 * the app both ask this, so that they always agree.
 */
export function beatsServer(deviceStamp: number, serverStamp: number | undefined): boolean {
  return serverStamp === undefined || deviceStamp > serverStamp;
}

export function recordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

/** The offered records that the server must store, one of each, given its stamps by `recordKey`. */
export function winningRecords(
  offered: readonly WireRecord[],
  storedStamp: (key: string) => number | undefined,
): WireRecord[] {
  const winners = new Map<string, WireRecord>();
  for (const record of offered) {
    const key = recordKey(record);
    if (beatsServer(record.updatedAt, winners.get(key)?.updatedAt ?? storedStamp(key)))
      winners.set(key, record);
  }
  return [...winners.values()];
}
