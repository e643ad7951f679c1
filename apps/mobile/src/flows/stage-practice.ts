import { STAGE_NAMES, type Stage } from '@cube-timer/core/results';
import { paceOf, planBlocks, recentAverage } from '@cube-timer/core/training';
import { caseProgressIndex } from '../store/case-progress';
import { solveStats } from '../store/solve-stats';
import { currentDay } from '../store/today';
import { routineMinutes } from '../store/training';
import { userProfile } from '../store/user-profile';
import type { AppNavigation } from '../types/routes';
import { openTab } from './app-navigation';

/** Opens what a routine for this stage would drill first, or the routine itself with no stage. */
export function openStagePractice(navigation: AppNavigation, stage: Stage | null): void {
  if (stage === null) return openTab(navigation, 'Train');
  if (stage === 'cross') return navigation.navigate('CrossPractice');
  const paceMs = paceOf(userProfile().level, recentAverage(solveStats)?.ms ?? null);
  const { progressOf } = caseProgressIndex;
  const trainee = { paceMs, weakest: stage, progressOf, lessonsLeft: [] };
  const drill = planBlocks(routineMinutes.get(), trainee, currentDay()).find(
    ({ caseIds }) => caseIds.length > 0,
  );
  if (!drill) return openTab(navigation, 'Train');
  navigation.navigate('Drill', {
    caseIds: drill.caseIds.join(),
    title: `${STAGE_NAMES[stage]} cases`,
    target: String(drill.target),
  });
}
