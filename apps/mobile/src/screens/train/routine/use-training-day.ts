import { readTrainingDay, type TrainingDay } from '@cube-timer/core/training';
import { useFocusEffect } from '@react-navigation/native';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { deviceClock } from '../../../lib/device/clock';
import { caseProgressIndex } from '../../../store/case-progress';
import { records, sessionSolves } from '../../../store/records';
import { solveStats } from '../../../store/solve-stats';
import { crossesToday, currentDay, routineMinutes } from '../../../store/training';
import { userProfile } from '../../../store/user-profile';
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
      let cancelMidnight = (): void => {};
      const refresh = (): void => {
        const next = readToday();
        setDay(next);
        if (next?.unsaved) {
          void reportingFailure(records.save('routinePlan', next.plan), 'Routine not saved.');
        }
        cancelMidnight();
        const untilMidnightMs = startOfTomorrow().getTime() - deviceClock.wallMs();
        cancelMidnight = deviceClock.after(untilMidnightMs, refresh);
      };
      refresh();
      const stopFollowing = records.on('changed', refresh);
      const waking = AppState.addEventListener('change', refresh);
      return () => {
        stopFollowing();
        waking.remove();
        cancelMidnight();
      };
    }, []),
  );
  return day;
}
