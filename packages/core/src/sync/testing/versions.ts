import { SYNCED_TYPES, recordKey, type WireRecord } from '@cube-timer/shared/contract';
import type { RecordStore } from '../../storage';

/** One version of a record, as text that is the same wherever it is held. */
export interface Version {
  updatedAt: number;
  text: string;
}

export type Versions = Map<string, Version>;

export function versionOf(record: { updatedAt: number }): Version {
  return { updatedAt: record.updatedAt, text: JSON.stringify(record, Object.keys(record).sort()) };
}

export function deviceVersions(records: RecordStore): Versions {
  const rows = SYNCED_TYPES.flatMap((type) => records.rows(type));
  return new Map(
    rows.map(({ type, record }) => [recordKey({ type, id: record.id }), versionOf(record)]),
  );
}

export function serverVersions(stored: readonly WireRecord[]): Versions {
  return new Map(
    stored.map(({ type, data, ...base }) => [
      recordKey({ type, id: base.id }),
      versionOf({ ...data, ...base }),
    ]),
  );
}

/** The keys for which `held` has neither the wanted version nor one as new. */
export function keysLacking(held: Versions, wanted: Versions): string[] {
  return [...wanted]
    .filter(([key, { updatedAt }]) => (held.get(key)?.updatedAt ?? -1) < updatedAt)
    .map(([key]) => key);
}

export function keysDiffering(a: Versions, b: Versions): string[] {
  const keys = new Set([...a.keys(), ...b.keys()]);
  return [...keys].filter((key) => a.get(key)?.text !== b.get(key)?.text);
}

export function keepNewest(versions: Versions, key: string, version: Version): void {
  if (version.updatedAt >= (versions.get(key)?.updatedAt ?? 0)) versions.set(key, version);
}
