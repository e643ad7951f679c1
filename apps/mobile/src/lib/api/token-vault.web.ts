import type { TokenVault } from '@cube-timer/core/sync';
import { openDB, type IDBPDatabase } from 'idb';

const STORE = 'token';
const KEY = 'sync';

// A browser has no secure store. The page's content security policy keeps other scripts away.
async function withDatabase<T>(work: (database: IDBPDatabase) => Promise<T>): Promise<T> {
  const database = await openDB('voice-cube-timer-token', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
  });
  return work(database).finally(() => database.close());
}

export const tokenVault: TokenVault = {
  read: () => withDatabase(async (database) => (await database.get(STORE, KEY)) ?? null),
  keep: (token) => withDatabase(async (database) => void (await database.put(STORE, token, KEY))),
  drop: () => withDatabase((database) => database.delete(STORE, KEY)),
};

/** A browser clears the token together with the site's other data. */
export async function dropLeftoverToken(): Promise<void> {}
