import { FRAME_MS, type Frame } from './frame';
import { ramp } from './numbers';

/** The frames that a word was matched to. */
export interface Span {
  startMs: number;
  endMs: number;
  peakDb: number;
}

/** What the speech around a word says of it, mostly as amounts to add to the cost of its match. */
export interface Surroundings {
  /** For speech as loud as the word that leads up to it. */
  before: number;
  /** For speech as loud as the word that runs on from it. */
  after: number;
  /** For any such speech close by, even after a pause: amid talk, chance matches are common. */
  nearby: number;
  /** Taken off for a quieter voice behind the word, which blurs even a true one. */
  allowance: number;
  /** The share of the time just after the word that is speech as loud as it. */
  later: number;
}

/** The match may miss a little of the word's own start and end. */
const OWN_START_MS = 40;
const OWN_END_MS = 60;
/** Speech this near a word, with no pause, is of one breath with it. */
export const NEAR_MS = 260;
/** A lead-in such as "okay" is over sooner than this. A sentence is not. */
const SENTENCE_MS = 900;
/** Speech this far under a word's peak is an echo or another voice. This near, it is the same. */
const OTHER_VOICE_DB = 14;
const SAME_VOICE_DB = 4;
/** Further under it than this, a voice does it no harm. */
const HARMLESS_DB = 32;
const UNSTRESSED_DB = 4;
/** Another voice is talking if it fills this much of the time. */
const BEHIND_SHARE = 0.1;
const LEAD_IN_COST = 0.1;
const SENTENCE_COST = 0.5;
const RUN_ON_COST = 0.25;
const NEARBY_MS = 1500;
export const NEARBY_AFTER_MS = 600;
const NEARBY_SHARE = 0.4;
/** What follows counts only so far, since it may be a cheer or the next keyword. */
const MOST_LATER_SHARE = 0.3;
export const NEARBY_COST = 0.3;
const BLUR_ALLOWANCE = 0.1;

function framesBetween(frames: readonly Frame[], fromMs: number, toMs: number): Frame[] {
  const indexAfter = (ms: number): number =>
    Math.max(0, Math.floor((ms - frames[0].atMs) / FRAME_MS) + 1);
  return frames.slice(indexAfter(fromMs), indexAfter(toMs));
}

/** The sound of `keywords` is not talk: "Check, Check" is two of them. */
export function surroundingsOf(
  { startMs, endMs, peakDb }: Span,
  frames: readonly Frame[],
  keywords: readonly Span[],
): Surroundings {
  const isKeyword = (atMs: number): boolean =>
    keywords.some((word) => atMs >= word.startMs - OWN_START_MS && atMs <= word.endMs + OWN_END_MS);
  const sameVoice = (underDb: number): number => ramp(underDb, OTHER_VOICE_DB, SAME_VOICE_DB);
  const otherVoice = (underDb: number): number =>
    ramp(underDb, HARMLESS_DB, HARMLESS_DB - 10) - sameVoice(underDb);

  /** The share of a stretch of time that is speech in this voice. */
  function share(fromMs: number, toMs: number, voice = sameVoice): number {
    let speechMs = 0;
    for (const { atMs, said, speechDb } of framesBetween(frames, fromMs, toMs)) {
      if (!isKeyword(atMs)) speechMs += FRAME_MS * said * voice(peakDb - speechDb);
    }
    return speechMs / (toMs - fromMs);
  }

  const justBefore = share(startMs - NEAR_MS, startMs - OWN_START_MS);
  const wellBefore = share(startMs - SENTENCE_MS, startMs - NEAR_MS);
  const earlier = share(startMs - NEARBY_MS, startMs - OWN_START_MS);
  const later = Math.min(MOST_LATER_SHARE, share(endMs + OWN_END_MS, endMs + NEARBY_AFTER_MS));
  const nearby = ramp(earlier + later, 0, NEARBY_SHARE);
  const behind = share(startMs - SENTENCE_MS, startMs - OWN_START_MS, otherVoice);
  // If nobody else was talking, even soft speech that runs on is the solver's: "stop it".
  const softerDb = UNSTRESSED_DB * ramp(behind, BEHIND_SHARE, 0);
  const runsOn = (underDb: number): number => sameVoice(underDb - softerDb);
  const justAfter = share(endMs + OWN_END_MS, endMs + NEAR_MS, runsOn);
  const wellAfter = share(endMs + NEAR_MS, endMs + SENTENCE_MS, runsOn);
  return {
    before: justBefore * (LEAD_IN_COST + wellBefore * SENTENCE_COST),
    after: justAfter * (RUN_ON_COST + wellAfter * SENTENCE_COST),
    nearby: nearby * NEARBY_COST,
    allowance: behind * (1 - nearby) * BLUR_ALLOWANCE,
    later,
  };
}

/** How far a match's first frame typically is from the word's start. */
const START_SPREAD_MS = 45;
/** With no likelier onset than this, as in "okay go", the match's own start stands. */
const LEAST_ONSET = 0.05;

/** When the word became audible, to a fraction of a frame. */
export function onsetOf({ startMs }: Span, frames: readonly Frame[]): number {
  let total = LEAST_ONSET;
  let moment = 0;
  const reachMs = 4 * START_SPREAD_MS;
  for (const { atMs, onset } of framesBetween(frames, startMs - reachMs, startMs + reachMs)) {
    const weight = onset ** 2 * Math.exp(-0.5 * ((atMs - startMs) / START_SPREAD_MS) ** 2);
    total += weight;
    moment += weight * (atMs - startMs);
  }
  return startMs + moment / total;
}
