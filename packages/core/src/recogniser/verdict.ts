import type { IgnoredReason } from '../interfaces';
import type { Level } from './loudness';
import type { Surroundings } from './surroundings';

export interface Verdict {
  /** A match's cost with all that counts for and against it. */
  score: number;
  /** Why its confidence is under the gate, if it is. */
  refusal: IgnoredReason | null;
  doubtful: boolean;
  /** As `HeardKeyword.odds`. Left out where no other word could bear it out. */
  odds?: number;
}

/** A score under this is accepted, so it is where the confidence is 0.6. */
export const ACCEPT = 0.37;
/** For a word as quiet as another voice. */
const QUIET_COST = 0.1;
/** The log odds of a perfect match and of one that is only just accepted, and the slope between. */
const ODDS = { best: 5.5, accepted: -1, perCost: 30 };
/** However well it matches, a word may be someone else's or part of a sentence. */
const ODDS_AGAINST = { quiet: 5, perRunOnCost: 15 };
const LEAST_HELD_ODDS = -6;

/** Weighs how well a word matched, the talk around it and its level. */
export function verdictOf(
  cost: number,
  { before, after, nearby, allowance }: Surroundings,
  { quietness, isSomeoneElse }: Level,
): Verdict {
  const sound = cost - allowance;
  const talk = before + after + nearby;
  const quiet = isSomeoneElse ? 1 : quietness * QUIET_COST;
  const score = sound + talk + quiet;
  let refusal: IgnoredReason | null = null;
  if (sound > ACCEPT) refusal = 'low-score';
  else if (score > ACCEPT) refusal = quiet > talk ? 'other-voice' : 'in-sentence';

  const odds =
    Math.min(ODDS.best, ODDS.accepted + (ACCEPT - sound - talk) * ODDS.perCost) -
    quietness * ODDS_AGAINST.quiet -
    (before + after) * ODDS_AGAINST.perRunOnCost;
  return { score, refusal, doubtful: odds < 0, odds: odds < LEAST_HELD_ODDS ? undefined : odds };
}
