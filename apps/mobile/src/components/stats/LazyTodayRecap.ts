import { lazyPart } from '../../ui/lazy-part';

/** For the Timer, whose first load has no need of it. */
export const LazyTodayRecap = lazyPart(async () => (await import('./TodayRecap')).TodayRecap);
