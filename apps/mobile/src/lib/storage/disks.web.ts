import type { KeyValueStore } from '@cube-timer/core/interfaces';
import { deleteDB, openDB, unwrap, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { logError } from '../device/errors';
import { keepReserve, releaseReserve } from './reserve';

const TEXTS = 'texts';

type TextStore = IDBPObjectStore<unknown, [typeof TEXTS], typeof TEXTS, IDBTransactionMode>;

// WebKit freezes a page that the user has left, in its back/forward cache, with its transactions
// open, and the next page's writes wait behind them for ever. So leaving aborts those that haven't
// been committed, and they start again if the user comes back.
const uncommitted = new Set<IDBTransaction>();
const interrupted = new WeakSet<IDBTransaction>();
let pageShown: Promise<unknown> = Promise.resolve();

addEventListener('pagehide', () => {
  pageShown = new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
  for (const transaction of uncommitted) {
    interrupted.add(transaction);
    transaction.abort();
  }
  uncommitted.clear();
});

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
    }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));

  async function transact<T>(
    mode: 'readonly' | 'readwrite',
    work: (store: TextStore) => Promise<T>,
  ): Promise<T> {
    const opened = await database();
    await pageShown;
    const { store, done } = opened.transaction(
      TEXTS,
      mode,
      mode === 'readwrite' ? { durability } : {},
    );
    const { transaction } = unwrap(store);
    const workAndCommit = async (): Promise<T> => {
      uncommitted.add(transaction);
      const result = await work(store).finally(() => uncommitted.delete(transaction));
      if (mode === 'readwrite') transaction.commit();
      return result;
    };
    try {
      return (await Promise.all([workAndCommit(), done]))[0];
    } catch (error) {
      if (interrupted.has(transaction)) return transact(mode, work);
      throw error;
    }
  }

  return {
    keys: async () => (await transact('readonly', (store) => store.getAllKeys())) as string[],
    read: (keys) => transact('readonly', (store) => readAll(store, keys)),
    // One transaction holds the read and the write, so another tab can't come between them.
    update: (keys, change) =>
      transact('readwrite', async (store) => {
        // Unwrapped, since the transaction speaks for every put, and a promise each slows an import.
        const plain: IDBObjectStore = unwrap(store);
        for (const [key, text] of change(await readAll(store, keys))) plain.put(text, key);
      }),
    // Chrome would copy all the text to its undo log to clear the store, and so use more room.
    clear: () => deleteDB(name),
  };
}

export const primaryDisk = browserDisk('voice-cube-timer', 'strict');
const spare = browserDisk('voice-cube-timer-spare', 'relaxed');

/** The second copy makes way for a deletion on a full disk, so the reserve comes and goes with it. */
export const spareDisk: KeyValueStore = {
  ...spare,
  update: (keys, change) => spare.update(keys, change).then(keepReserve),
  clear: () => releaseReserve().catch(logError).then(spare.clear),
};
