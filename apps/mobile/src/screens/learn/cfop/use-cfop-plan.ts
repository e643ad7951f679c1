import { cfopPages, pagesInto, type CfopPage, type Solver } from '@cube-timer/core/coach/cfop';
import type { Colour } from '@cube-timer/core/cube';
import type { Stage } from '@cube-timer/core/results';
import { useDeferredValue, useMemo } from 'react';

/** Given `opensAt`, the first render has the pages only that far, and the rest follow its paint. */
export function useCfopPlan(
  stickers: string,
  cross: Colour,
  solver: Solver,
  opensAt?: Stage,
): CfopPage[] {
  const painted = useDeferredValue(true, false);
  return useMemo(() => {
    const pages = cfopPages(stickers, cross, solver);
    return painted || !opensAt ? [...pages] : pagesInto(opensAt, pages);
  }, [stickers, cross, solver, opensAt, painted]);
}
