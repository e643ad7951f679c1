import { basicsLessons } from '@cube-timer/core/lessons';
import { beginnerSteps } from '@cube-timer/core/coach/beginner';
import { useState, type ReactElement } from 'react';
import { NoSuchPage } from '../../../components/NoSuchPage';
import { openTab } from '../../../flows/app-navigation';
import { useOwnColours } from '../../../flows/own-colours';
import { reportingFailure } from '../../../flows/report-failure';
import { completeLesson, useCompletedLessons } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { LessonFinished } from './LessonFinished';
import { LessonPlayer } from './LessonPlayer';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const [finishedId, setFinishedId] = useState<string>();
  const lessons = useOwnColours(basicsLessons);
  const index = lessons.findIndex(({ id }) => id === route.params.lessonId);
  const completed = useCompletedLessons();
  if (index < 0) return <NoSuchPage thing="Lesson" />;

  const lesson = lessons[index];
  if (finishedId !== lesson.id) {
    const finish = async (): Promise<void> => {
      if (await reportingFailure(completeLesson(lesson.id))) setFinishedId(lesson.id);
    };
    return <LessonPlayer key={lesson.id} lesson={lesson} onDone={() => void finish()} />;
  }

  const following = lessons.at(index + 1);
  const next = following
    ? { title: following.title, open: () => navigation.setParams({ lessonId: following.id }) }
    : { title: beginnerSteps[0].title, open: () => navigation.replace('Step', { step: '1' }) };
  const done = lessons.filter(({ id }) => completed.has(id)).length;
  const total = lessons.length;
  return (
    <LessonFinished
      title={lesson.title}
      heading={done === total ? 'You know the basics' : 'Lesson done'}
      detail={
        done === total
          ? 'Now solve your own cube, in seven steps.'
          : `That is ${done} of the ${total} lessons in Cube Basics.`
      }
      progress={{ label: 'Cube Basics', done, total }}
      next={next}
      onLeave={() => openTab(navigation, 'Learn')}
    />
  );
}
