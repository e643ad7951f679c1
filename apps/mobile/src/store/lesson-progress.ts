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

function isLessonComplete(lessonId: string): boolean {
  return records.get('lessonProgress', lessonId)?.completed === true;
}

/** Marks each lesson as finished or not, in one write. One that is already so is left alone. */
export function markLessons(marks: Record<string, boolean>): Promise<void> {
  return records.commit(() =>
    Object.entries(marks)
      .filter(([id, completed]) => completed !== isLessonComplete(id))
      .map(([id, completed]) => records.edited('lessonProgress', { id, lessonId: id, completed })),
  );
}

/** The marks that would take these back, if they were made now. */
export function marksUndoing(marks: Record<string, boolean>): Record<string, boolean> {
  return Object.fromEntries(Object.keys(marks).map((id) => [id, isLessonComplete(id)]));
}
