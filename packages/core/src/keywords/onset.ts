import { isPlainlySpeech, type Burst } from './bursts';
import { quantile, type LevelFrame, type LevelTrace } from './levels';
import type { Setting } from './sentence';

interface Lead {
  /** How long before its vowel such a word usually begins. */
  usualMs: number;
  /** How long a silence it can have just before the vowel, as at the "t" of "stop". */
  pauseMs: number;
}

const LEADS: [spelling: RegExp, lead: Lead][] = [
  [/^s[cpt]/, { usualMs: 160, pauseMs: 100 }],
  [/^[cfkpstx]/, { usualMs: 85, pauseMs: 0 }],
];
const VOICED_LEAD: Lead = { usualMs: 10, pauseMs: 0 };
const LEAD_SPREAD_MS = 32;
const LONGEST_LEAD_MS = 400;
const LONGEST_TAIL_MS = 450;
/** While others talk, a walk back any further is more likely in their words than in this one. */
const EXTRA_LEAD_IN_TALK_MS = 120;
/** A coarse meter finds the vowel late, and takes part of a consonant for it. */
const COARSE_LAG_MS = 50;
const COARSE_LEAD_SHARE = 0.65;

const ALIKE_DB = 3;
const ODDS_IF_QUIET = 0.2;
const ODDS_IF_LIKE_BACKGROUND = 0.8;
/** A frame that this share of the background resembles doubles its odds. */
const RARE_SHARE = 0.01;

const hissOf = ({ hissDb = 0 }: LevelFrame): number => hissDb;

/** How much likelier a frame is to be part of a word than not: the less like the background, the more. */
function speechOdds(background: readonly LevelFrame[]): (frame: LevelFrame) => number {
  const quietDb =
    quantile(
      background.map(({ db }) => db),
      0.25,
    ) + ALIKE_DB;
  const quietHissDb = quantile(background.map(hissOf), 0.25) + ALIKE_DB;
  return (frame) => {
    if (frame.db < quietDb && hissOf(frame) < quietHissDb) return ODDS_IF_QUIET;
    const alike = background.filter(
      (other) =>
        Math.abs(other.db - frame.db) < ALIKE_DB &&
        Math.abs(hissOf(other) - hissOf(frame)) < ALIKE_DB,
    );
    return ODDS_IF_LIKE_BACKGROUND + (RARE_SHARE * background.length) / (alike.length + 1);
  };
}

/**
 * Walks back from a burst's vowel to where the word began. Timing the vowels would make every solve
 * long, since the vowel comes far later in "stop" than in "go".
 */
export function wordStartMs(
  { text, setting }: { text: string; setting: Setting },
  { vowelMs }: Burst,
  bursts: readonly Burst[],
  { kind, frames }: LevelTrace,
): number {
  const { usualMs, pauseMs } = LEADS.find(([spelling]) => spelling.test(text))?.[1] ?? VOICED_LEAD;
  if (kind !== 'fine') return vowelMs - COARSE_LAG_MS - usualMs * COARSE_LEAD_SHARE;
  const background = frames.filter(({ atMs }) =>
    bursts.every(
      (burst) => atMs < burst.vowelMs - LONGEST_LEAD_MS || atMs > burst.vowelMs + LONGEST_TAIL_MS,
    ),
  );
  const earlierEndsMs = bursts
    .filter((burst) => isPlainlySpeech(burst) && burst.vowelMs < vowelMs)
    .map((burst) => burst.vowelMs + LONGEST_TAIL_MS);
  const longestMs =
    setting.talkNearby === 'none' ? LONGEST_LEAD_MS : usualMs + EXTRA_LEAD_IN_TALK_MS;
  const earliestMs = Math.max(vowelMs - longestMs, ...earlierEndsMs);
  // The walk back would run into the word before.
  const followsSpeech = setting.talkBefore || earliestMs >= vowelMs - usualMs;
  if (background.length === 0 || followsSpeech) return vowelMs - usualMs;

  // Each frame's weight as the start is the odds that all from it to the vowel is speech, times how
  // usual such a lead is. The answer is the weighted median.
  const oddsOf = speechOdds(background);
  const starts = frames.filter(({ atMs }) => atMs < vowelMs && atMs >= earliestMs).reverse();
  let odds = 1;
  let total = 0;
  const totals = starts.map((frame) => {
    const leadMs = vowelMs - frame.atMs;
    odds *= leadMs <= pauseMs ? Math.max(1, oddsOf(frame)) : oddsOf(frame);
    return (total += odds * Math.exp(-Math.abs(leadMs - usualMs) / LEAD_SPREAD_MS));
  });
  return starts[totals.findIndex((sum) => sum >= total / 2)]?.atMs ?? vowelMs;
}
