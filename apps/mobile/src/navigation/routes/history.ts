import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Sessions: undefined;
    SolveList: { sessionId: string };
  }
}

export const HISTORY_ROUTES: RouteTable = {
  Sessions: {
    path: 'sessions',
    component: lazyScreen(
      async () => (await import('../../screens/sessions/SessionsScreen')).SessionsScreen,
    ),
  },
  SolveList: {
    path: 'sessions/:sessionId',
    component: lazyScreen(
      async () => (await import('../../screens/stats/SolveListScreen')).SolveListScreen,
    ),
  },
};
