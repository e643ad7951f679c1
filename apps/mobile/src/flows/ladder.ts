import {
  ladderCaseIds,
  ladderRungs,
  rungProgress,
  suggestRung,
} from '@cube-timer/core/lessons/ladder';
import type { LadderPosition, Rung } from '@cube-timer/core/lessons/ladder';
import { recentAverage } from '@cube-timer/core/training';
import { useMemo } from 'react';
import { useCaseProgress } from '../store/case-progress';
import { useCompletedLessons } from '../store/lesson-progress';
import { useFromRecords } from '../store/records';
import { solveStats } from '../store/solve-stats';
import { useUserProfile } from '../store/user-profile';

export interface LadderView {
  position: LadderPosition;
  suggested: Rung;
  finishedCount: number;
  rungCount: number;
}

export function useLadder(): LadderView {
  const progressOf = useCaseProgress();
  const completedLessonIds = useCompletedLessons();
  const { level } = useUserProfile();
  const averageMs = useFromRecords(() => recentAverage(solveStats)?.ms ?? null);
  return useMemo(() => {
    const knownCaseIds = new Set(ladderCaseIds.filter((id) => progressOf(id).status === 'known'));
    const position = { level, averageMs, knownCaseIds, completedLessonIds };
    return {
      position,
      suggested: suggestRung(position),
      finishedCount: ladderRungs.filter((rung) => rungProgress(rung, position).finished).length,
      rungCount: ladderRungs.length,
    };
  }, [averageMs, completedLessonIds, level, progressOf]);
}
