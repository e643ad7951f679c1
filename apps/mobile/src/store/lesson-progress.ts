import { useMemo } from 'react';
import { records, useRecordList } from './records';

export function useCompletedLessons(): ReadonlySet<string> {
  const progress = useRecordList('lessonProgress');
  return useMemo(
    () => new Set(progress.filter(({ completed }) => completed).map(({ lessonId }) => lessonId)),
    [progress],
  );
}

export function completeLesson(lessonId: string): Promise<void> {
  return records.save('lessonProgress', { id: lessonId, lessonId, completed: true });
}
