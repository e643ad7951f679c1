import { COLOUR_NAMES, type Colour } from '../cube';
import { centreOf } from '../cube/held-cube';
import type { MoveGroup, Viewpoint } from '../playback';

/** Something to think about before a page's moves are shown: a question, or a hint. */
export interface Prompt {
  title: string;
  text: string;
  /** The cube to look at meanwhile, which must not give the answer away. */
  shown: string;
  /** The facelets of a piece to tap. */
  find?: readonly number[];
  /** Answers to choose from. */
  choices?: readonly { label: string; right: boolean }[];
}

/** One screenful of coaching, in any method. */
export interface PlayerPage {
  kind: 'piece' | 'warning';
  title: string;
  hold: { top: Colour; front: Colour; words: string };
  why: string;
  /** The actions in a line, for a learner who knows them by name. */
  recipe?: string;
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

export function holdByColours(stickers: string): PlayerPage['hold'] {
  const { top, front } = holdOf(stickers, '');
  const words = `Hold ${COLOUR_NAMES[top]} on top and ${COLOUR_NAMES[front]} in front.`;
  return { top, front, words };
}

/** The hold for a cube that is part of the way through a page, whose moves may have turned it round. */
export function holdNow({ hold }: PlayerPage, stickers: string): PlayerPage['hold'] {
  const now = holdByColours(stickers);
  return now.top === hold.top && now.front === hold.front ? hold : now;
}
