export type KeyedText = [key: string, text: string];

export interface KeyValueStore {
  keys(): Promise<string[]>;
  /** The text under each key, or null where there is none. */
  read(keys: string[]): Promise<(string | null)[]>;
  /**
   * Reads `keys`, then stores what `change` makes of them, with no other writer in between.
   * Each key is written whole or not at all; several keys need not be written together.
   */
  update(keys: string[], change: (texts: (string | null)[]) => Iterable<KeyedText>): Promise<void>;
  clear(): Promise<void>;
}
