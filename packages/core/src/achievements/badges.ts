import type { RecordStore, Row } from '../storage';

export interface Achievements {
  hasSolve: boolean;
  bestSingleMs: number | null;
  longestStreak: number;
  allPllKnown: boolean;
  allOllKnown: boolean;
}

export interface BadgeRule {
  id: string;
  name: string;
  goal: string;
  isMet(achievements: Achievements): boolean;
  /** Stays once earned: missing a case later doesn't undo having known them all. */
  lasting?: boolean;
}

function underSeconds(seconds: number): BadgeRule {
  return {
    id: `sub-${seconds}`,
    name: `Sub-${seconds}`,
    goal: `A solve under ${seconds} s`,
    isMet: ({ bestSingleMs }) => (bestSingleMs ?? Infinity) < seconds * 1000,
  };
}

export const BADGE_RULES: readonly BadgeRule[] = [
  {
    id: 'first-solve',
    name: 'First solve',
    goal: 'Time a solve',
    isMet: ({ hasSolve }) => hasSolve,
  },
  ...[60, 30, 20].map(underSeconds),
  {
    id: 'streak-7',
    name: '7-day streak',
    goal: 'Practise 7 days running',
    isMet: ({ longestStreak }) => longestStreak >= 7,
  },
  {
    id: 'all-pll',
    name: 'All PLL',
    goal: 'Know all 21 cases',
    isMet: ({ allPllKnown }) => allPllKnown,
    lasting: true,
  },
  {
    id: 'all-oll',
    name: 'All OLL',
    goal: 'Know all 57 cases',
    isMet: ({ allOllKnown }) => allOllKnown,
    lasting: true,
  },
];

/**
 * The rows that award each badge whose rule is met. With `revoke`, also those that take back a badge
 * whose solves have gone. That is only for after a deletion or an edit, because sync can bring a
 * badge before the solves that earned it.
 */
export function badgeRows(
  records: RecordStore,
  achievements: Achievements,
  nowMs: number,
  revoke: boolean,
): Row[] {
  return BADGE_RULES.flatMap(({ id, isMet, lasting }) => {
    const held = records.get('badge', id);
    if (isMet(achievements)) return held ? [] : records.edited('badge', { id, earnedAt: nowMs });
    return held && revoke && !lasting ? records.edited('badge', { ...held, deleted: true }) : [];
  });
}
