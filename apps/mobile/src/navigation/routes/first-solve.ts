import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Step: { step: string; part?: string };
    StepCase: { step: string; caseId: string };
    Coach: { stickers?: string; scramble?: string } | undefined;
    FirstSolve: undefined;
    Alone: { step: string; part?: string; helped?: string };
    Stuck: { step?: string } | undefined;
    Reminder: undefined;
    Sequences: undefined;
  }
}

export const FIRST_SOLVE_ROUTES: RouteTable = {
  Step: {
    path: 'step/:step',
    component: lazyScreen(
      async () => (await import('../../screens/learn/steps/StepScreen')).StepScreen,
    ),
  },
  StepCase: {
    path: 'step/:step/:caseId',
    component: lazyScreen(
      async () => (await import('../../screens/learn/steps/StepCaseScreen')).StepCaseScreen,
    ),
  },
  Coach: {
    path: 'coach',
    component: lazyScreen(
      async () => (await import('../../screens/learn/coach/CoachScreen')).CoachScreen,
    ),
  },
  FirstSolve: {
    path: 'solved',
    component: lazyScreen(
      async () => (await import('../../screens/learn/steps/FirstSolveScreen')).FirstSolveScreen,
    ),
  },
  Alone: {
    path: 'alone/:step',
    component: lazyScreen(
      async () => (await import('../../screens/learn/alone/AloneScreen')).AloneScreen,
    ),
  },
  Stuck: {
    path: 'stuck',
    component: lazyScreen(
      async () => (await import('../../screens/learn/alone/StuckScreen')).StuckScreen,
    ),
  },
  Reminder: {
    path: 'reminder',
    component: lazyScreen(
      async () => (await import('../../screens/learn/alone/ReminderScreen')).ReminderScreen,
    ),
  },
  Sequences: {
    path: 'sequences',
    component: lazyScreen(
      async () => (await import('../../screens/learn/alone/SequencesScreen')).SequencesScreen,
    ),
  },
};
