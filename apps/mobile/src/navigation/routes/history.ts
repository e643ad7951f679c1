import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Sessions: undefined;
    SolveList: { sessionId: string };
    /** The average of `size` solves that ends with this one. */
    Average: { size: string; solveId: string };
  }
}

export const HISTORY_ROUTES: RouteTable = {
  Sessions: {
    path: 'sessions',
    component: lazyScreen(
      async () => (await import('../../screens/sessions/SessionsScreen')).SessionsScreen,
    ),
  },
  Average: {
    path: 'average/:size/:solveId',
    component: lazyScreen(
      async () => (await import('../../screens/stats/AverageScreen')).AverageScreen,
    ),
  },
  SolveList: {
    path: 'sessions/:sessionId',
    component: lazyScreen(
      async () => (await import('../../screens/stats/SolveListScreen')).SolveListScreen,
    ),
  },
};
