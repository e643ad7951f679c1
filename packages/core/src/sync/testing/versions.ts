import { SYNCED_TYPES, recordKey, unwrapped, type WireRecord } from '@cube-timer/shared/contract';
import { tombstoneOf } from '@cube-timer/shared/record-types';
import type { RecordBase } from '@cube-timer/shared/records';
import type { RecordStore } from '../../storage';

/** One version of a record, as text that is the same wherever it is held. */
export interface Version {
  updatedAt: number;
  text: string;
}

export type Versions = Map<string, Version>;

function sortedKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;
}

export function versionOf(type: string, record: RecordBase): Version {
  const kept = record.deleted ? tombstoneOf(type, record) : record;
  return { updatedAt: record.updatedAt, text: JSON.stringify(kept, sortedKeys) };
}

export function deviceVersions(records: RecordStore): Versions {
  const rows = SYNCED_TYPES.flatMap((type) => records.rows(type));
  return new Map(
    rows.map(({ type, record }) => [recordKey({ type, id: record.id }), versionOf(type, record)]),
  );
}

export function serverVersions(stored: readonly WireRecord[]): Versions {
  return new Map(stored.map((wire) => [recordKey(wire), versionOf(wire.type, unwrapped(wire))]));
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
