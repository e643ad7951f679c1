import { basicsLessons } from '@cube-timer/core/lessons';
import { beginnerSteps } from '@cube-timer/core/coach/beginner';
import type { AppNavigation } from '../../types/routes';

export interface FirstLesson {
  id: string;
  title: string;
  part: string;
  open(navigation: AppNavigation): void;
}

/** The way to a first solve: Cube Basics, then the seven steps. */
export const FIRST_LESSONS: readonly FirstLesson[] = [
  ...basicsLessons.map(({ id, title }): FirstLesson => ({
    id,
    title,
    part: 'Cube Basics',
    open: (navigation) => navigation.navigate('Lesson', { lessonId: id }),
  })),
  ...beginnerSteps.map(({ lessonId, title, number }): FirstLesson => ({
    id: lessonId,
    title,
    part: `Step ${number} of ${beginnerSteps.length}`,
    open: (navigation) => navigation.navigate('Step', { step: String(number) }),
  })),
];
