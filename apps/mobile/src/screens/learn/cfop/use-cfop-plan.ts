import { cfopPages, pagesInto, type CfopPage, type Solver } from '@cube-timer/core/coach/cfop';
import type { Colour } from '@cube-timer/core/cube';
import type { Stage } from '@cube-timer/core/results';
import { useDeferredValue, useMemo } from 'react';

/** The first render has the pages only as far as the one that opens. The rest follow its paint. */
export function useCfopPlan(
  stickers: string,
  cross: Colour,
  solver: Solver,
  opensAt: Stage,
): CfopPage[] {
  const painted = useDeferredValue(true, false);
  return useMemo(() => {
    const pages = cfopPages(stickers, cross, solver);
    return painted ? [...pages] : pagesInto(opensAt, pages);
  }, [stickers, cross, solver, opensAt, painted]);
}
