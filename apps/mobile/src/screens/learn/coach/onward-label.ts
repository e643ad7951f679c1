import { movesOf, type Sequence } from '@cube-timer/core/lessons';

/** The learner's cube also matches the picture before the moves, so ask for a match only after them. */
export function onwardLabel(sequence: Sequence, made: number): string {
  return made < movesOf(sequence).length ? 'I made the moves' : 'My cube matches';
}
