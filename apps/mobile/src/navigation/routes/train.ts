import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Drill: { caseIds: string; title?: string };
    CrossPractice: { scramble?: string } | undefined;
  }
}

export const TRAIN_ROUTES: RouteTable = {
  Drill: {
    path: 'drill',
    component: lazyScreen(
      async () => (await import('../../screens/train/DrillScreen')).DrillScreen,
    ),
  },
  CrossPractice: {
    path: 'cross',
    component: lazyScreen(
      async () => (await import('../../screens/train/CrossPracticeScreen')).CrossPracticeScreen,
    ),
  },
};
