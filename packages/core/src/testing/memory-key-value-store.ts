import type { KeyValueStore, KeyedText } from '../interfaces';

export class MemoryKeyValueStore implements KeyValueStore {
  /** How many more keys can be written before the disk is "full" or the app is "killed". */
  writesLeft = Infinity;

  constructor(readonly texts = new Map<string, string>()) {}

  async keys(): Promise<string[]> {
    return [...this.texts.keys()];
  }

  async read(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.texts.get(key) ?? null);
  }

  async update(
    keys: string[],
    change: (texts: (string | null)[]) => Iterable<KeyedText>,
  ): Promise<void> {
    for (const [key, text] of change(keys.map((name) => this.texts.get(name) ?? null))) {
      if (this.writesLeft-- <= 0) throw new Error('The disk is full.');
      this.texts.set(key, text);
    }
  }

  async clear(): Promise<void> {
    this.texts.clear();
  }
}
