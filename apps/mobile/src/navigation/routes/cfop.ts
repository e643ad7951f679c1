import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    CfopCoach: { scramble?: string; stickers?: string; stage?: string } | undefined;
    Library: { set?: string } | undefined;
    CaseDetail: { caseId: string };
    Rung: { rungId: string };
    RungLesson: { rungId: string; from?: 'routine' };
  }
}

export const CFOP_ROUTES: RouteTable = {
  CfopCoach: {
    path: 'cfop-coach',
    component: lazyScreen(
      async () => (await import('../../screens/learn/cfop/CfopCoachScreen')).CfopCoachScreen,
    ),
  },
  Library: {
    path: 'library',
    component: lazyScreen(
      async () => (await import('../../screens/learn/library/LibraryScreen')).LibraryScreen,
    ),
  },
  CaseDetail: {
    path: 'case/:caseId',
    component: lazyScreen(
      async () => (await import('../../screens/learn/library/CaseDetailScreen')).CaseDetailScreen,
    ),
  },
  Rung: {
    path: 'rung/:rungId',
    component: lazyScreen(
      async () => (await import('../../screens/learn/ladder/RungScreen')).RungScreen,
    ),
  },
  RungLesson: {
    path: 'rung/:rungId/lesson',
    component: lazyScreen(
      async () => (await import('../../screens/learn/ladder/RungLessonScreen')).RungLessonScreen,
    ),
  },
};
