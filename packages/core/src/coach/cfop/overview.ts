import { STAGES, STAGE_NAMES, type Stage } from '../../results';
import type { CfopPage } from './page';
import { PAIR_SLOTS, openSlots } from './slots';

/** The pages as far as the first one of this stage, or of the next stage that the solve has. */
export function pagesInto(stage: Stage, pages: Iterable<CfopPage>): CfopPage[] {
  const taken: CfopPage[] = [];
  for (const page of pages) {
    taken.push(page);
    if (STAGES.indexOf(page.stage) >= STAGES.indexOf(stage)) break;
  }
  return taken;
}

export function notationOf({ groups }: CfopPage): string {
  return groups.map(({ moves }) => moves).join(' ');
}

export function turnsOfStage(pages: readonly CfopPage[], wanted: Stage): number {
  return pages.reduce((sum, { stage, turns }) => sum + (stage === wanted ? turns : 0), 0);
}

const DONE_BEFORE: Record<Stage, string | undefined> = {
  cross: undefined,
  f2l: 'The cross is already done.',
  oll: 'Two layers are already done.',
  pll: 'Everything but PLL is already done.',
};

/** Where a page stands in the solve, and why a stage before it has no page. */
export function placeWords(
  pages: readonly CfopPage[],
  index: number,
): { title: string; news?: string } {
  const { stage, before } = pages[index];
  const pair = PAIR_SLOTS.length - openSlots(before).length + 1;
  const title = stage === 'f2l' ? `F2L: pair ${pair} of 4` : STAGE_NAMES[stage];
  if (index === 0) return { title, news: DONE_BEFORE[stage] };
  const skipsOll = stage === 'pll' && !['oll', 'pll'].includes(pages[index - 1].stage);
  return { title, news: skipsOll ? 'By luck, OLL is skipped.' : undefined };
}
