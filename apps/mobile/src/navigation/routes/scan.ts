import { lazyScreen, type RouteTable } from '../lazy-screen';

declare global {
  interface StackRoutes {
    Scan: { method?: string } | undefined;
  }
}

export const SCAN_ROUTES: RouteTable = {
  Scan: {
    path: 'scan',
    component: lazyScreen(async () => (await import('../../screens/scan/ScanScreen')).ScanScreen),
  },
};
