import type { RecordStore } from '@cube-timer/core/storage';

/** A phone runs one copy of the app and never evicts its data, so there is nothing to arrange. */
export function attachToHost(_records: RecordStore): void {}
