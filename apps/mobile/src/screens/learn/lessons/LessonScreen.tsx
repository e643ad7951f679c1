import { basicsLessons } from '@cube-timer/core/lessons';
import { beginnerSteps } from '@cube-timer/core/coach/beginner';
import { useState, type ReactElement } from 'react';
import { openTab } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { completeLesson } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';
import { LessonFinished } from './LessonFinished';
import { LessonPlayer } from './LessonPlayer';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const [finishedId, setFinishedId] = useState<string>();
  const index = basicsLessons.findIndex(({ id }) => id === route.params.lessonId);
  const openLearn = (): void => openTab(navigation, 'Learn');
  if (index < 0) {
    return (
      <Page title="Lesson">
        <EmptyNotice
          title="There is no such lesson"
          action={{ label: 'See all lessons', onPress: openLearn }}
        />
      </Page>
    );
  }

  const lesson = basicsLessons[index];
  if (finishedId !== lesson.id) {
    const finish = async (): Promise<void> => {
      if (await reportingFailure(completeLesson(lesson.id))) setFinishedId(lesson.id);
    };
    return <LessonPlayer key={lesson.id} lesson={lesson} onDone={() => void finish()} />;
  }

  const following = basicsLessons.at(index + 1);
  const next = following
    ? { title: following.title, open: () => navigation.setParams({ lessonId: following.id }) }
    : { title: beginnerSteps[0].title, open: () => navigation.replace('Step', { step: '1' }) };
  return <LessonFinished lesson={lesson} next={next} onLeave={openLearn} />;
}
