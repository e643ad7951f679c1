import type { MeterKind } from '../interfaces';
import { memoized } from '../memo';
import { quantile, type LevelTrace } from './levels';

export interface Burst {
  /** When its vowel began. */
  vowelMs: number;
  /** How loud it is at its loudest. */
  db: number;
  /** By how much it passes the level at which it would be taken for background. */
  marginDb: number;
  /** The same, with no allowance against a short word once it is surely speech. */
  strengthDb: number;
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
/** Closer peaks are one sound, unless both are plainly speech and there is a dip between them. */
const WORD_MS = 250;
const DIP_DB = 10;
/** Judged close by, because a solve's clatter follows the quiet of inspection. */
const BACKGROUND_WITHIN_MS = 1800;

/** Clatter never stays this far above its own background. */
const PLAINLY_SPEECH_DB = 8;

export const isPlainlySpeech = (burst: Burst | null): boolean =>
  burst !== null && burst.marginDb >= PLAINLY_SPEECH_DB;

/** A short word such as "check" is loud for only this long, though longer than a click. */
const LOUD_FOR = { vowelMs: 40, hissMs: 60, leastFrames: 2 };
/** By this much a short sound must be louder than one that stays, to count as much. */
const SHORT_SOUND_DB = 15;

// A trace is up to 2,000 frames and is read at every word, so these loops make no arrays of their own.
function quietestOf(levels: readonly number[], from: number, span: number): number {
  if (from + span > levels.length) return -Infinity;
  let db = Infinity;
  for (let at = from; at < from + span; at++) if (levels[at] < db) db = levels[at];
  return db;
}

function meanOf(levels: readonly number[], from: number, span: number): number {
  let sum = 0;
  for (let at = from; at < from + span; at++) sum += levels[at];
  return sum / span;
}

/** Each is for the sound that begins at that frame. */
interface HeldLevels {
  levels: number[];
  vowels: number[];
  /** How loud it is, whether it is a vowel or a hiss. */
  loudness: number[];
}

export const heldLevelsOf = memoized(({ frames, periodMs }: LevelTrace): HeldLevels => {
  const spanOf = (ms: number): number => Math.max(LOUD_FOR.leastFrames, Math.round(ms / periodMs));
  const [vowelSpan, hissSpan] = [spanOf(LOUD_FOR.vowelMs), spanOf(LOUD_FOR.hissMs)];
  const levels = frames.map(({ db }) => db);
  const hisses = frames.map(({ hissDb }) => hissDb ?? -Infinity);
  const vowels = levels.map((_, at) => quietestOf(levels, at, vowelSpan));
  const loudness = vowels.map((db, at) => Math.max(db, quietestOf(hisses, at, hissSpan)));
  return { levels, vowels, loudness };
});

/** The sounds that last as a vowel does. A cube's clicks are as loud, but die away. */
export function findBursts(trace: LevelTrace): Burst[] {
  const { kind, frames, periodMs } = trace;
  const { levels, vowels, loudness } = heldLevelsOf(trace);
  const rule = RULES[kind];
  const span = Math.max(2, Math.round(rule.stayMs / periodMs));
  const reach = Math.round(WORD_MS / periodMs);
  const stays = levels.slice(span - 1).map((_, index) => {
    const mean = meanOf(levels, index, span);
    const stay = mean + (quietestOf(levels, index, span) - mean) * rule.quietestWeight;
    return Math.max(stay, vowels[index] - SHORT_SOUND_DB);
  });
  const near = Math.round(BACKGROUND_WITHIN_MS / periodMs);

  const peaks: number[] = [];
  stays.forEach((stay, at) => {
    if (!(stay <= stays[at - 1] || stay < stays[at + 1])) peaks.push(at);
  });

  return peaks.flatMap((peak) => {
    const stay = stays[peak];
    const reachFrom = Math.max(0, peak - reach);
    // Of the peaks with no dip between them, only the first of the highest counts.
    let from = peak;
    for (; from > reachFrom && stays[from - 1] > stay - DIP_DB; from--)
      if (stays[from - 1] >= stay) return [];
    for (let to = peak + 1; to <= peak + reach && stays[to] > stay - DIP_DB; to++)
      if (stays[to] > stay) return [];
    const loudestDb = Math.max(...stays.slice(reachFrom, peak + reach + 1));
    if (loudestDb - stay > DIP_DB) return [];
    const nearby = levels.slice(Math.max(0, peak - near), peak + near);
    const thresholdDb = quantile(nearby, rule.backgroundShare) + rule.clearDb;
    const marginDb = stay - thresholdDb;
    const isPlain = marginDb >= PLAINLY_SPEECH_DB;
    if (marginDb <= 0 || (!isPlain && loudestDb > stay)) return [];

    const vowelDb = Math.max(stay - rule.vowelWithinDb, thresholdDb - rule.clearDb / 2);
    let first = isPlain ? from : reachFrom;
    while (stays[first] < vowelDb) first++;
    while (first > 0 && stays[first - 1] >= vowelDb) first--;
    const db = Math.max(...loudness.slice(Math.max(0, peak - span), peak + 2 * span));
    const floorDb = Math.max(
      vowelDb,
      Math.max(...vowels.slice(peak, peak + span)) - SHORT_SOUND_DB,
    );
    // A quieter voice can run into the word, and stay as loud as a short word does.
    while (levels[first] < floorDb) first++;
    // A coarse reading is loud wherever in its stretch the vowel began.
    const vowelMs = frames[first].atMs + periodMs / 2;
    const trust = Math.min(1, marginDb / rule.sureDb);
    const strengthDb = trust === 1 && kind === 'fine' ? db - thresholdDb : marginDb;
    return { vowelMs, db, marginDb, strengthDb, trust };
  });
}
