import type { RecordStore } from './record-store';
import type { Row } from './rows';

const ROWS_A_BATCH = 5000;

/** Stores many records a few thousand at a time, with a `pause` that is told the share done. */
export async function commitInBatches<Item>(
  records: RecordStore,
  items: readonly Item[],
  rowsFor: (batch: Item[]) => Row[],
  pause: (share: number) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_A_BATCH) {
    if (start > 0) await pause(start / items.length);
    await records.commit(() => rowsFor(items.slice(start, start + ROWS_A_BATCH)));
  }
}
