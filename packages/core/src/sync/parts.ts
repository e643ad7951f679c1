import type { Clock } from '../interfaces';
import type { RecordStore } from '../storage';
import type { HttpTransport } from './backend';

export interface TokenVault {
  read(): Promise<string | null>;
  keep(token: string): Promise<void>;
  drop(): Promise<void>;
}

/** What accounts and sync need from the device. */
export interface SyncParts {
  records: RecordStore;
  vault: TokenVault;
  transportTo: (serverUrl: string) => HttpTransport;
  clock: Pick<Clock, 'wallMs'>;
  newId: () => string;
  /** Awaited before each slice of work, so that a solve in progress finishes first. */
  pause: () => Promise<void>;
  /** Runs `work` when no other copy of the app on this device is syncing. */
  inTurn: <T>(work: () => Promise<T>) => Promise<T>;
  /** Told of errors that cost the user nothing. */
  onError: (error: unknown) => void;
}
