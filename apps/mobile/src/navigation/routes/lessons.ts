import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Lesson: { lessonId: string };
  }
}

export const LESSONS_ROUTES: RouteTable = {
  Lesson: {
    path: 'lesson/:lessonId',
    component: lazyScreen(
      async () => (await import('../../screens/learn/lessons/LessonScreen')).LessonScreen,
    ),
  },
};
