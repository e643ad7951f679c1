import { findRung } from '@cube-timer/core/ladder';
import { rungLesson } from '@cube-timer/core/ladder-lessons';
import { useMemo, type ReactElement } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { completeLesson } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { LessonPlayer } from '../lessons/LessonPlayer';
import { UnknownRung } from './UnknownRung';

export function RungLessonScreen({ route, navigation }: ScreenProps<'RungLesson'>): ReactElement {
  const { rungId } = route.params;
  const lesson = useMemo(() => {
    const rung = findRung(rungId);
    return rung && rungLesson(rung);
  }, [rungId]);
  if (!lesson) return <UnknownRung />;
  const finish = async (): Promise<void> => {
    if (await reportingFailure(completeLesson(lesson.id))) navigation.popTo('Rung', { rungId });
  };
  return <LessonPlayer key={lesson.id} lesson={lesson} onDone={() => void finish()} />;
}
