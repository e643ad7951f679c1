import type { Colour } from '../cube';
import { centreOf } from '../cube/held-cube';
import type { MoveGroup, Viewpoint } from '../playback';

/** Something to think about before a page's moves are shown: a question, or a hint. */
export interface Prompt {
  title: string;
  text: string;
  /** The cube to look at meanwhile, which must not give the answer away. */
  shown: string;
}

/** One screenful of coaching, in any method. */
export interface PlayerPage {
  kind: 'piece' | 'warning';
  title: string;
  hold: { top: Colour; front: Colour; words: string };
  why: string;
  /** The actions in a line: "Moves: Line up, Righty × 3." */
  recipe: string;
  doing: string[];
  outcome: string;
  /** The cube in that hold, before and after. No two pages of a solve start alike. */
  before: string;
  after: string;
  /** `before`, with what doesn't matter dimmed. */
  shown: string;
  groups: MoveGroup[];
  view: Viewpoint;
}

export function holdOf(stickers: string, words: string): PlayerPage['hold'] {
  return {
    top: centreOf(stickers, 'U') as Colour,
    front: centreOf(stickers, 'F') as Colour,
    words,
  };
}
