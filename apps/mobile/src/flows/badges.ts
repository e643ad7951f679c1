import { BADGE_RULES, badgeRows, type Achievements } from '@cube-timer/core/achievements';
import { casesOfSet } from '@cube-timer/core/cases';
import type { RecordChange, Row } from '@cube-timer/core/storage';
import { deviceClock } from '../lib/device/clock';
import { logError } from '../lib/device/errors';
import { activeDays } from '../store/active-days';
import { caseProgressIndex } from '../store/case-progress';
import { records } from '../store/records';
import { solveStats } from '../store/solve-stats';
import { useSyncStatus } from '../store/sync-status';
import { showNews } from '../ui/toasts';
import { betweenSolves } from './between-solves';

/** Long enough for the result to be drawn first, and for a run of changes to be judged together. */
const JUDGE_AFTER_MS = 400;

function achievements(): Achievements {
  const allKnown = (set: 'OLL' | 'PLL'): boolean =>
    casesOfSet(set).every(({ id }) => caseProgressIndex.progressOf(id).status === 'known');
  return {
    hasSolve: solveStats.hasCountedSolve,
    bestSingleMs: solveStats.bestSingleMs(),
    longestStreak: activeDays().longestStreak(),
    allPllKnown: allKnown('PLL'),
    allOllKnown: allKnown('OLL'),
  };
}

async function judge(revoke: boolean): Promise<void> {
  await betweenSolves();
  let rows: Row[] = [];
  await records.commit(
    () => (rows = badgeRows(records, achievements(), deviceClock.wallMs(), revoke)),
  );
  const names = BADGE_RULES.filter(({ id }) =>
    rows.some(({ record }) => record.id === id && !record.deleted),
  ).map(({ name }) => name);
  if (names.length > 0)
    showNews(`${names.length > 1 ? 'New badges' : 'New badge'}: ${names.join(', ')}`);
}

function countsTowardsBadges(change: RecordChange): boolean {
  if (change.type === 'session') return !change.before?.practice !== !change.record.practice;
  return change.type === 'solve' || change.type === 'drillAttempt' || change.type === 'algProgress';
}

/** Awards badges as the records change, and returns a function that stops. */
export function followBadges(): () => void {
  let cancel = (): void => {};
  let revoke = false;
  const judgeSoon = (): void => {
    cancel();
    cancel = deviceClock.after(JUDGE_AFTER_MS, () => {
      // A badge may be on its way from the server, with the date on which it was first earned.
      if (useSyncStatus.getState().progress) return judgeSoon();
      judge(revoke).catch(logError);
      revoke = false;
    });
  };
  judgeSoon();
  const unsubscribe = records.on('changed', (changes) => {
    if (!changes.some(countsTowardsBadges)) return;
    revoke ||= changes.some((change) => countsTowardsBadges(change) && change.before !== undefined);
    judgeSoon();
  });
  return () => {
    cancel();
    unsubscribe();
  };
}
