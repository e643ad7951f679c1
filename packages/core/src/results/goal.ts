import { GOAL_MAX_MS, GOAL_MIN_MS } from '@cube-timer/shared/limits';

export type TypedGoal = { goalMs: number | null; error?: undefined } | { error: string };

const GOAL_TEXT = /^(?:sub[- ]?)?(?:(\d):(?=[0-5]\d))?(\d+(?:[.,]\d{1,2})?)\s*s?$/i;

/** Reads "20", "19,5", "sub-20" or "1:30". An empty field is no goal. */
export function parseGoal(typed: string): TypedGoal {
  if (typed.trim() === '') return { goalMs: null };
  const [, minutes = '0', seconds = ''] = GOAL_TEXT.exec(typed.trim()) ?? [];
  const goalMs = Math.round((Number(minutes) * 60 + Number(seconds.replace(',', '.'))) * 1000);
  return goalMs >= GOAL_MIN_MS && goalMs <= GOAL_MAX_MS
    ? { goalMs }
    : { error: `Enter a time from ${GOAL_MIN_MS / 1000} to ${GOAL_MAX_MS / 1000} seconds.` };
}
