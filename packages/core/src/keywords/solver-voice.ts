/** Whose voice a sound is, by how loud it is. */
export type Loudness = 'solver' | 'unsure' | 'other';

const WORDS_KEPT = 7;
/** One person's keywords differ by several dB, with the vowel and with how they face the phone. */
const UNSURE_UNDER_DB = 9;
const OTHER_UNDER_DB = 13;

/** How loud the solver's keywords are. Anyone else in the room is further away, and so quieter. */
export class SolverVoice {
  private words: { db: number; id?: number; rough: boolean }[] = [];

  /**
   * With an `id`, the word can be forgotten again, and is not judged against itself.
   * A `rough` level is only the room's while the word was said, and may be the cube's.
   */
  learn(db: number, id?: number, rough = false): void {
    this.words = [...this.words, { db, id, rough }].slice(-WORDS_KEPT);
  }

  forget(id: number): void {
    this.words = this.words.filter((word) => word.id !== id);
  }

  /** Undefined until a keyword has been heard. */
  usualDb(exceptId?: number): number | undefined {
    const others = this.words.filter(({ id }) => exceptId === undefined || id !== exceptId);
    // Of two middle values this takes the lower, so that one shout shuts nothing out.
    return others.map(({ db }) => db).sort((a, b) => a - b)[Math.floor((others.length - 1) / 2)];
  }

  judge(db: number, id?: number): Loudness | undefined {
    const usualDb = this.usualDb(id);
    if (usualDb === undefined) return undefined;
    // A cube that is louder than its solver must not shut them out.
    const isKnown = this.words.some((word) => !word.rough && (id === undefined || word.id !== id));
    if (isKnown && usualDb - db > OTHER_UNDER_DB) return 'other';
    return usualDb - db > UNSURE_UNDER_DB ? 'unsure' : 'solver';
  }
}
