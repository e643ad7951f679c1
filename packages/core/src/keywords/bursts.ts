import type { MeterKind } from '../interfaces';
import { quantile, type LevelTrace } from './levels';

export interface Burst {
  /** When its vowel began. */
  vowelMs: number;
  /** By how much it passes the level at which it would be taken for background. */
  marginDb: number;
  /** From 0 to 1: how surely it is speech, and not a run of clicks. */
  trust: number;
}

interface BurstRule {
  /** How long a sound must stay loud. */
  stayMs: number;
  /** The weight of that stretch's quietest reading against its mean. */
  quietestWeight: number;
  /** The share of the recent past that counts as background. */
  backgroundShare: number;
  clearDb: number;
  /** The margin at which a burst is fully trusted. */
  sureDb: number;
  /** The vowel begins where the level comes this close to its best. */
  vowelWithinDb: number;
}

// A peak meter shows a click as loud as a word, so it is believed only well above the clatter.
const RULES: Record<MeterKind, BurstRule> = {
  fine: {
    stayMs: 120,
    quietestWeight: 0.8,
    backgroundShare: 0.5,
    clearDb: 4,
    sureDb: 2,
    vowelWithinDb: 6,
  },
  coarse: {
    stayMs: 200,
    quietestWeight: 0.4,
    backgroundShare: 0.7,
    clearDb: 1.5,
    sureDb: 5,
    vowelWithinDb: 4,
  },
  peak: {
    stayMs: 200,
    quietestWeight: 0.3,
    backgroundShare: 0.8,
    clearDb: 4,
    sureDb: 4,
    vowelWithinDb: 4,
  },
};
/** Closer peaks are syllables of one word. */
const WORD_MS = 250;
/** Judged close by, because a solve's clatter follows the quiet of inspection. */
const BACKGROUND_WITHIN_MS = 1800;

/** Clatter never stays this far above its own background. */
const PLAINLY_SPEECH_DB = 8;

export const isPlainlySpeech = (burst: Burst | null): boolean =>
  burst !== null && burst.marginDb >= PLAINLY_SPEECH_DB;

/** The sounds that last as a vowel does. A cube's clicks are as loud, but die away. */
export function findBursts({ kind, frames, periodMs }: LevelTrace): Burst[] {
  const rule = RULES[kind];
  const span = Math.max(2, Math.round(rule.stayMs / periodMs));
  const reach = Math.round(WORD_MS / periodMs);
  const levels = frames.map(({ db }) => db);
  const stays = levels.slice(span - 1).map((_, index) => {
    const stretch = levels.slice(index, index + span);
    const mean = stretch.reduce((sum, db) => sum + db) / span;
    return mean + (Math.min(...stretch) - mean) * rule.quietestWeight;
  });
  const near = Math.round(BACKGROUND_WITHIN_MS / periodMs);

  return stays.flatMap((stay, peak) => {
    if (stay <= stays[peak - 1] || stay < stays[peak + 1]) return [];
    const from = Math.max(0, peak - reach);
    const around = stays.slice(from, peak + reach + 1);
    if (from + around.indexOf(Math.max(...around)) !== peak) return [];
    const nearby = levels.slice(Math.max(0, peak - near), peak + near);
    const thresholdDb = quantile(nearby, rule.backgroundShare) + rule.clearDb;
    if (stay <= thresholdDb) return [];

    const vowelDb = Math.max(stay - rule.vowelWithinDb, thresholdDb - rule.clearDb / 2);
    let first = from + around.findIndex((other) => other >= vowelDb);
    while (first > 0 && stays[first - 1] >= vowelDb) first--;
    while (levels[first] < vowelDb) first++;
    // A coarse reading is loud wherever in its stretch the vowel began.
    const vowelMs = frames[first].atMs + periodMs / 2;
    const marginDb = stay - thresholdDb;
    return { vowelMs, marginDb, trust: Math.min(1, marginDb / rule.sureDb) };
  });
}
