import { readTrainingDay, type TrainingDay } from '@cube-timer/core/training';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { reportingFailure } from '../report-failure';
import { deviceClock } from '../../lib/device/clock';
import { caseProgressIndex } from '../../store/case-progress';
import { records, sessionSolves } from '../../store/records';
import { solveStats } from '../../store/solve-stats';
import { currentDay, followDay } from '../../store/today';
import { crossesToday, routineMinutes } from '../../store/training';
import { userProfile } from '../../store/user-profile';
import { FIRST_LESSONS } from './first-lessons';

export function readToday(): TrainingDay | null {
  if (!records.isLoaded) return null;
  return readTrainingDay({
    records,
    sessionSolves,
    solveStats,
    progressOf: caseProgressIndex.progressOf,
    profile: userProfile(),
    firstLessonIds: FIRST_LESSONS.map(({ id }) => id),
    today: currentDay(),
    minutes: routineMinutes.get(),
    crossesToday: crossesToday(),
  });
}

/**
 * Today's routine, or null while the history loads. It follows the records and the date only while
 * its screen is in view, so it does no work during a solve or a drill.
 */
export function useTrainingDay(): TrainingDay | null {
  const [day, setDay] = useState(readToday);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => {
        const next = readToday();
        setDay(next);
        if (next?.unsaved) {
          void reportingFailure(records.save('routinePlan', next.plan), 'Routine not saved.');
        }
      };
      refresh();
      const stopFollowing = records.on('changed', refresh);
      const stopFollowingDay = followDay(refresh);
      return () => {
        stopFollowing();
        stopFollowingDay();
      };
    }, []),
  );
  return day;
}

export function noteOpened({ plan }: TrainingDay, index: number): void {
  const openedAt = deviceClock.wallMs();
  const blocks = plan.blocks.map((block, at) => (at === index ? { ...block, openedAt } : block));
  void reportingFailure(records.save('routinePlan', { ...plan, blocks }), 'Routine not saved.');
}
