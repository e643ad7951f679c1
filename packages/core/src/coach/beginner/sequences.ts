import { parseMoves } from '../../cube';
import { describeMove, type MoveGroup } from '../../playback';

export const NAMED_SEQUENCES = {
  Righty: "R U R' U'",
  Lefty: "L' U' L U",
  Sune: "R U R' U R U2 R'",
  'Corner cycle': "U R U' L' U R' U' L",
} as const;

export type SequenceName = keyof typeof NAMED_SEQUENCES;
export type Hand = 'Righty' | 'Lefty';

/** One thing to do: a named sequence some number of times, or a turn or two with a purpose. */
export interface Action {
  label: string;
  moves: string;
  times: number;
  words: string;
}

const TIMES = ['once', 'twice', 'three times', 'four times', 'five times'];

export function isSequenceName(label: string): label is SequenceName {
  return label in NAMED_SEQUENCES;
}

export function doSequence(name: SequenceName, times = 1): Action {
  const spoken = name === 'Corner cycle' ? 'the corner cycle' : name;
  return {
    label: name,
    moves: NAMED_SEQUENCES[name],
    times,
    words: `Do ${spoken} ${TIMES[times - 1]}.`,
  };
}

/**
 * The words come from the moves, and `result` only says what they achieve. "Turn until…" could be
 * obeyed in more ways than one. Empty when there is no turn to make, so that it can be spread.
 */
export function doTurn(label: string, moves: string | undefined, result = ''): Action[] {
  if (!moves) return [];
  const turns = parseMoves(moves).map((move) => `${describeMove(move)}.`);
  return [{ label, moves, times: 1, words: [...turns, result].join(' ').trim() }];
}

/** The end of a sequence, in notation too, for someone who knows it by its letters. */
export function doRest(label: string, moves: string): Action[] {
  return doTurn(label, moves).map((action) => ({
    ...action,
    words: `What is left is ${moves}. ${action.words}`,
  }));
}

export function movesOfActions(actions: readonly Pick<Action, 'moves' | 'times'>[]): string {
  return actions.flatMap(({ moves, times }) => Array<string>(times).fill(moves)).join(' ');
}

/** For the viewer. Each repeat is a group of its own, so that the learner can keep count. */
export function groupsOfActions(actions: readonly Omit<Action, 'words'>[]): MoveGroup[] {
  return actions.flatMap(({ label, moves, times }) =>
    Array.from({ length: times }, (_, done) => ({
      name: times > 1 ? `${label} ${done + 1} of ${times}` : label,
      moves,
    })),
  );
}
