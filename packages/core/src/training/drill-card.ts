import {
  TOP_TURNS,
  caseNickname,
  caseSetup,
  caseStickers,
  caseTitle,
  edgesOnly,
  solvedStickersFor,
  viewerGroups,
  type AlgCase,
  type CaseSet,
  type CaseSetup,
} from '../cases';
import { applyMoves, dimStickers } from '../cube';
import type { Random } from '../interfaces';
import { EDGE_SHAPES, findRung } from '../lessons/ladder';
import type { MoveGroup } from '../playback';
import type { ProgressOf } from './spacing';

/** A case as a drill presents it. */
export interface DrillCard {
  algCase: AlgCase;
  /** It is the first look of two-look OLL, where the corners don't count. */
  byEdges: boolean;
  title: string;
  nickname: string | null;
  recognition: string;
  /** How much of the cube has to be solved before its setup. */
  start: string;
}

const STARTS: Record<CaseSet, string> = {
  F2L: 'Start with two layers solved. The top can stay mixed.',
  OLL: 'Start with two layers and the yellow face solved. The top’s sides can stay mixed.',
  PLL: 'Start from a solved cube.',
};

const TWO_LOOK_IDS = findRung('two-look-oll')?.caseIds ?? [];

/** Until full OLL is under way, the three cases that make the cross are known by their edges. */
export function usesFirstLook(progressOf: ProgressOf): boolean {
  return findRung('full-oll')?.caseIds.every((id) => progressOf(id).status === 'new') ?? true;
}

/** In two-look OLL, everyone calls the corner cases by name. Other OLLs' names are shared or rare. */
function namesOf(algCase: AlgCase, firstLook: boolean): Pick<DrillCard, 'title' | 'nickname'> {
  const [title, nickname] = [caseTitle(algCase), caseNickname(algCase)];
  const byName = firstLook && nickname !== null && TWO_LOOK_IDS.includes(algCase.id);
  return byName ? { title: nickname, nickname: title } : { title, nickname };
}

export function drillCard(algCase: AlgCase, firstLook: boolean): DrillCard {
  const shape = firstLook ? EDGE_SHAPES[algCase.id] : undefined;
  if (!shape) {
    const { recognition, set } = algCase;
    const names = namesOf(algCase, firstLook);
    return { algCase, byEdges: false, ...names, recognition, start: STARTS[set] };
  }
  return {
    algCase,
    byEdges: true,
    title: shape.name,
    nickname: 'Make a yellow cross',
    recognition: `Ignore the corners. ${shape.hold}`,
    start: 'Start with two layers and a yellow cross. The corners can stay mixed.',
  };
}

/** "OLL 27, Sune", or "Line". */
export function cardName({ title, nickname, byEdges }: DrillCard): string {
  return nickname === null || byEdges ? title : `${title}, ${nickname}`;
}

/** A setup at a random angle. A line or a dot needs less lining up than the whole case would. */
export function cardSetup({ algCase, byEdges }: DrillCard, random: Random): CaseSetup {
  const setup = caseSetup(algCase, random);
  if (!byEdges) return setup;
  const held = edgesOnly(caseStickers(algCase));
  const lineUp = TOP_TURNS.find((turn) => edgesOnly(applyMoves(setup.stickers, turn)) === held);
  return { ...setup, lineUp: lineUp ?? setup.lineUp };
}

/** The solved cube on which to play a card's moves, dimmed wherever the case doesn't look. */
export function cardCube({ algCase, byEdges }: DrillCard): string {
  const solved = solvedStickersFor(algCase.set);
  const edges = edgesOnly(solved);
  return byEdges ? dimStickers(solved, (index) => edges[index] !== '.') : solved;
}

/** An algorithm in the pieces in which it is copied: a lone move joins the trigger next to it. */
export function triggersToCopy(algorithm: string): MoveGroup[][] {
  const pieces: MoveGroup[][] = [];
  let leading: MoveGroup[] = [];
  for (const group of viewerGroups(algorithm)) {
    leading.push(group);
    if (!group.moves.includes(' ')) continue;
    pieces.push(leading);
    leading = [];
  }
  return [...pieces.slice(0, -1), [...(pieces.at(-1) ?? []), ...leading]];
}
