import type { BrowserContext } from '@playwright/test';

/** Makes each write wait `delayMs` for its turn, as on a busy device. */
export async function slowDisk(context: BrowserContext, delayMs: number): Promise<void> {
  // A transaction lasts while it has a request open, and later ones queue behind it. A new file's
  // date is the one clock that `page.clock` can't stop.
  await context.addInitScript(`{
    const now = () => new File([], '').lastModified;
    const begin = IDBDatabase.prototype.transaction;
    IDBDatabase.prototype.transaction = function (name, mode, options) {
      if (options?.durability === 'strict') {
        const store = begin.call(this, name, mode).objectStore(name);
        const until = now() + ${delayMs};
        const hold = () => {
          if (now() < until) store.get('').onsuccess = hold;
        };
        hold();
      }
      return begin.call(this, name, mode, options);
    };
  }`);
}
