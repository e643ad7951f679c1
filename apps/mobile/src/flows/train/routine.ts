import { readTrainingDay, type TrainingDay } from '@cube-timer/core/training';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { reportingFailure } from '../report-failure';
import { deviceClock } from '../../lib/device/clock';
import { records } from '../../store/records';
import { followDay } from '../../store/today';
import { routineByVoice, routineMinutes } from '../../store/training';
import { pathSources } from '../path';

export function readToday(): TrainingDay | null {
  if (!records.isLoaded) return null;
  const settings = { minutes: routineMinutes.get(), byVoice: routineByVoice.get() };
  return readTrainingDay({ ...pathSources(), ...settings });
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
