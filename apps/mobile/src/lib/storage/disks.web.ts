import type { KeyValueStore } from '@cube-timer/core/interfaces';
import { openDB, unwrap, type IDBPDatabase, type IDBPObjectStore } from 'idb';

const TEXTS = 'texts';

type TextStore = Pick<IDBPObjectStore<unknown, [typeof TEXTS], typeof TEXTS>, 'get'>;

function readAll(store: TextStore, keys: string[]): Promise<(string | null)[]> {
  return Promise.all(
    keys.map(async (key): Promise<string | null> => (await store.get(key)) ?? null),
  );
}

function browserDisk(name: string, durability: IDBTransactionDurability): KeyValueStore {
  let connection: Promise<IDBPDatabase> | undefined;
  const disconnect = (): void => {
    void connection?.then((database) => database.close());
    connection = undefined;
  };
  const database = (): Promise<IDBPDatabase> =>
    (connection ??= openDB(name, 1, {
      upgrade: (created) => created.createObjectStore(TEXTS),
      blocking: disconnect,
      terminated: disconnect,
    }));
  return {
    keys: async () => (await (await database()).getAllKeys(TEXTS)) as string[],
    read: async (keys) => readAll((await database()).transaction(TEXTS).store, keys),
    // One transaction holds the read and the write, so another tab can't come between them.
    async update(keys, change) {
      const { store, done } = (await database()).transaction(TEXTS, 'readwrite', { durability });
      const write = async (): Promise<void> => {
        // Unwrapped, since the transaction speaks for every put, and a promise each slows an import.
        const plain: IDBObjectStore = unwrap(store);
        for (const [key, text] of change(await readAll(store, keys))) plain.put(text, key);
        plain.transaction.commit();
      };
      await Promise.all([write(), done]);
    },
    clear: async () => (await database()).clear(TEXTS),
  };
}

export const primaryDisk = browserDisk('voice-cube-timer', 'strict');
export const spareDisk = browserDisk('voice-cube-timer-spare', 'relaxed');
