import { formatTime } from '@cube-timer/core/results';
import { withTime, type WrongEnd } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { records } from '../../store/records';
import { showToast } from '../../ui/toasts';
import { reportingFailure } from '../report-failure';

/** Resolves with whether the change was stored. The user is told if it wasn't. */
export function editSolve(id: string, fields: Partial<Solve>): Promise<boolean> {
  return reportingFailure(records.edit('solve', id, fields));
}

/** Resolves with a function that takes the change back, or with null if it wasn't stored. */
export async function editUndoably(
  solve: Solve,
  change: Partial<Solve>,
): Promise<(() => void) | null> {
  // A field that was absent can only be put back as false or null.
  const before = { doubtful: false, earlierMs: null, ...solve };
  const fields = Object.keys(change) as (keyof Solve)[];
  const undo = Object.fromEntries(fields.map((field) => [field, before[field]]));
  return (await editSolve(solve.id, change)) ? () => void editSolve(solve.id, undo) : null;
}

async function editWithToast(solve: Solve, change: Partial<Solve>, text: string): Promise<boolean> {
  const undo = await editUndoably(solve, change);
  if (undo) showToast(text, { label: 'Undo', onPress: undo });
  return undo !== null;
}

export function deleteSolve(solve: Solve): Promise<boolean> {
  return editWithToast(solve, { deleted: true }, 'Solve deleted');
}

export function clearSplits(solve: Solve): Promise<boolean> {
  return editWithToast(solve, { splitsMs: null }, 'Splits cleared');
}

export function correctTime(solve: Solve, timeMs: number, wrong: WrongEnd): Promise<boolean> {
  return editWithToast(solve, withTime(solve, timeMs, wrong), `Changed to ${formatTime(timeMs)}`);
}
