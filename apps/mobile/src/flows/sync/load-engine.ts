import type * as Engine from './engine';

/** The one way to the network code, which a signed-out app never loads. */
export function loadSyncEngine(): Promise<typeof Engine> {
  return import('./engine');
}
