import { findRung, sittingId } from '@cube-timer/core/lessons/ladder';
import { caseOnPage, rungLesson } from '@cube-timer/core/lessons/ladder/rung-lessons.ts';
import { useMemo, type ReactElement } from 'react';
import { NoSuchPage } from '../../../components/NoSuchPage';
import { openTab } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { completeLesson } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { LessonPlayer } from '../lessons/LessonPlayer';

const DIAGRAM_SIZE = 76;

export function RungLessonScreen({ route, navigation }: ScreenProps<'RungLesson'>): ReactElement {
  const { rungId, from } = route.params;
  const rung = findRung(rungId);
  const lesson = useMemo(() => rung && rungLesson(rung, Math.random), [rung]);
  if (!rung || !lesson) return <NoSuchPage thing="Rung" />;
  const figure = (pageIndex: number): ReactElement | undefined => {
    const taught = caseOnPage(rung, pageIndex);
    return taught && <CaseDiagram decorative size={DIAGRAM_SIZE} {...taught} />;
  };
  const leave = (): void =>
    from === 'routine' ? openTab(navigation, 'Train') : navigation.popTo('Rung', { rungId });
  const finish = async (): Promise<void> => {
    if (await reportingFailure(completeLesson(lesson.id))) leave();
  };
  return (
    <LessonPlayer
      key={lesson.id}
      lesson={lesson}
      figure={figure}
      onDone={() => void finish()}
      breaks={{
        onPartDone: () => void reportingFailure(completeLesson(sittingId(lesson.id))),
        onStop: leave,
      }}
    />
  );
}
