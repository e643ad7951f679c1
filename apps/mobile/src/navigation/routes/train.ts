import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    /** A `DrillRequest`, as text. */
    Drill: { caseIds: string; title?: string; target?: string; mode?: string; look?: string };
    CaseMoves: { caseId: string; setup?: string; moves?: string; look?: string };
    Practice: { practice: string; target?: string };
    Quiz: { set?: string } | undefined;
    Placement: undefined;
    PickCases: undefined;
    /** With a `scramble`, it shows that scramble's best white cross. */
    CrossPractice: { scramble?: string; target?: string } | undefined;
  }
}

export const TRAIN_ROUTES: RouteTable = {
  Drill: {
    path: 'drill',
    component: lazyScreen(
      async () => (await import('../../screens/train/DrillScreen')).DrillScreen,
    ),
  },
  CaseMoves: {
    path: 'drill/:caseId/moves',
    component: lazyScreen(
      async () => (await import('../../screens/train/CaseMovesScreen')).CaseMovesScreen,
    ),
  },
  Practice: {
    path: 'practice/:practice',
    component: lazyScreen(
      async () => (await import('../../screens/train/PracticeScreen')).PracticeScreen,
    ),
  },
  Quiz: {
    path: 'quiz',
    component: lazyScreen(async () => (await import('../../screens/train/QuizScreen')).QuizScreen),
  },
  Placement: {
    path: 'placement',
    component: lazyScreen(
      async () => (await import('../../screens/learn/ladder/PlacementScreen')).PlacementScreen,
    ),
  },
  PickCases: {
    path: 'pick-cases',
    component: lazyScreen(
      async () => (await import('../../screens/train/PickCasesScreen')).PickCasesScreen,
    ),
  },
  CrossPractice: {
    path: 'cross',
    component: lazyScreen(
      async () => (await import('../../screens/train/CrossPracticeScreen')).CrossPracticeScreen,
    ),
  },
};
