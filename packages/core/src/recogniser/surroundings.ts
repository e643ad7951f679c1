import { FRAME_MS, type Frame } from './frame';
import { ramp } from './numbers';

/** The frames that a word was matched to. */
export interface Span {
  startMs: number;
  endMs: number;
  peakDb: number;
}

/** How much of the time beside a word is speech about as loud as it, from 0 to 1. */
export interface Talk {
  justBefore: number;
  wellBefore: number;
  after: number;
}

/** The match may miss a little of the word's own start and end. */
const OWN_START_MS = 40;
const OWN_END_MS = 60;
const JUST_BEFORE_MS = 260;
const WELL_BEFORE_MS = 900;
export const AFTER_MS = 320;
/** Speech this far under a word's peak is an echo or another voice. This near, it is the same. */
const OTHER_VOICE_DB = 13;
const SAME_VOICE_DB = 6;

function framesBetween(frames: readonly Frame[], fromMs: number, toMs: number): Frame[] {
  const indexAfter = (ms: number): number =>
    Math.max(0, Math.floor((ms - frames[0].atMs) / FRAME_MS) + 1);
  return frames.slice(indexAfter(fromMs), indexAfter(toMs));
}

/** The talk around `word`. The sound of `keywords` is not talk: "Check, Check" is two of them. */
export function talkAround(word: Span, frames: readonly Frame[], keywords: readonly Span[]): Talk {
  const isKeyword = (atMs: number): boolean =>
    keywords.some(
      ({ startMs, endMs }) => atMs >= startMs - OWN_START_MS && atMs <= endMs + OWN_END_MS,
    );

  function shareBetween(fromMs: number, toMs: number): number {
    let talkMs = 0;
    for (const { atMs, said, speechDb } of framesBetween(frames, fromMs, toMs)) {
      if (isKeyword(atMs)) continue;
      talkMs += FRAME_MS * said * ramp(word.peakDb - speechDb, OTHER_VOICE_DB, SAME_VOICE_DB);
    }
    return talkMs / (toMs - fromMs);
  }

  const { startMs, endMs } = word;
  return {
    justBefore: shareBetween(startMs - JUST_BEFORE_MS, startMs - OWN_START_MS),
    wellBefore: shareBetween(startMs - WELL_BEFORE_MS, startMs - JUST_BEFORE_MS),
    after: shareBetween(endMs + OWN_END_MS, endMs + AFTER_MS),
  };
}

/** How far a match's first frame is typically from the word's start. */
const START_SPREAD_MS = 60;
/** With no likelier onset than this, as in "okay go", the match's own start stands. */
const LEAST_ONSET = 0.02;

/** When the word became audible, to a fraction of a frame. */
export function onsetOf({ startMs }: Span, frames: readonly Frame[]): number {
  let total = LEAST_ONSET;
  let moment = 0;
  for (const { atMs, onset } of frames) {
    const weight = onset ** 2 * Math.exp(-0.5 * ((atMs - startMs) / START_SPREAD_MS) ** 2);
    total += weight;
    moment += weight * (atMs - startMs);
  }
  return startMs + moment / total;
}
