import { SolverVoice } from '../keywords/solver-voice';
import { mean, ramp } from './numbers';
import type { Take } from './take';
import type { TaughtWord } from './taught-voice';

/** What the level of a word says of who said it. */
export interface Level {
  /** From 0 for as loud as the solver's keywords to 1 for as quiet as someone across the room. */
  quietness: number;
  /** How loud the solver would be if they were talking around it. */
  voiceDb: number;
  isSomeoneElse: boolean;
}

/** The solver's keywords are seldom further under their usual level, and other voices seldom nearer. */
const OWN_DB = 5;
const OTHERS_DB = 13;
/** A word this far under the quietest take is someone else's, unless the phone is now further away. */
const UNDER_TAKES_DB = 6;
/** A word that is any quieter teaches nothing, or another voice could draw the level down to itself. */
const LEARNT_WITHIN_DB = 8;
/** The most that the solver's talk is taken to be louder than a keyword in it. */
const LIFT_DB = 6;

const meanDbOf = (takes: readonly Take[]): number => mean(takes.map(({ peakDb }) => peakDb));

/** How loud the solver is: as in their takes, until their words in this sitting say better. */
export class Loudness {
  private readonly solver = new SolverVoice();
  private readonly taughtDb: number;
  private readonly quietestDb: number;
  /** Each word's vowel makes it louder or softer than the rest. */
  private readonly offsetsDb: Map<TaughtWord, number>;
  private hasHeard = false;

  constructor(words: readonly [TaughtWord, Take[]][]) {
    const all = words.flatMap(([, takes]) => takes);
    this.taughtDb = meanDbOf(all);
    this.quietestDb = Math.min(...all.map(({ peakDb }) => peakDb));
    this.offsetsDb = new Map(words.map(([word, takes]) => [word, meanDbOf(takes) - this.taughtDb]));
    this.solver.learn(this.taughtDb);
  }

  levelOf(word: TaughtWord, peakDb: number): Level {
    const underDb = this.usualDb - this.evenDb(word, peakDb);
    const quietness = ramp(underDb, OWN_DB, OTHERS_DB);
    const isUnderTakes = peakDb < this.quietestDb - UNDER_TAKES_DB;
    return {
      quietness,
      voiceDb: peakDb + ramp(this.usualDb - peakDb, 0, LIFT_DB) * LIFT_DB * (1 - quietness ** 2),
      isSomeoneElse: quietness === 1 && isUnderTakes && this.hasHeard,
    };
  }

  /** Takes in a word that was clearly heard. */
  learn(word: TaughtWord, peakDb: number): void {
    const db = this.evenDb(word, peakDb);
    if (this.hasHeard && db < Math.min(this.usualDb, this.taughtDb) - LEARNT_WITHIN_DB) return;
    this.hasHeard = true;
    this.solver.learn(db);
  }

  private get usualDb(): number {
    return this.solver.usualDb() ?? this.taughtDb;
  }

  private evenDb(word: TaughtWord, peakDb: number): number {
    return peakDb - (this.offsetsDb.get(word) ?? 0);
  }
}
