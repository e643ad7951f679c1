import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    /** With a `target`, it ends after that many attempts. */
    Drill: { caseIds: string; title?: string; target?: string };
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
