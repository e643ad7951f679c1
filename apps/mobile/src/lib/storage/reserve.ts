import { logError } from '../device/errors';

// Chrome's IndexedDB needs room to delete, and gives space back only when it next compacts its files.
// Cache Storage gives it back at once, so some is set aside there. Only secure pages have it.
const CACHE = 'voice-cube-timer-reserve';
const ENTRY = '/reserve';
const BLOCK_BYTES = 64 * 1024;
const BLOCKS = 256;

let isAskedFor = false;

async function setAside(): Promise<void> {
  const cache = await globalThis.caches?.open(CACHE);
  if (!cache || (await cache.keys()).length > 0) return;
  const block = new Blob([new Uint8Array(BLOCK_BYTES)]);
  await cache.put(ENTRY, new Response(new Blob(new Array<Blob>(BLOCKS).fill(block))));
}

/** Sets 16 MB aside, in the background, if there is room. A page tries once. */
export function keepReserve(): void {
  if (!isAskedFor) setAside().catch(logError);
  isAskedFor = true;
}

/** The room stays free for as long as this page is open. */
export async function releaseReserve(): Promise<void> {
  isAskedFor = true;
  await (await globalThis.caches?.open(CACHE))?.delete(ENTRY);
}
