import { formatTime } from '@cube-timer/core/results';
import { withTime, type WrongEnd } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { records } from '../../store/records';
import { reportingFailure } from '../report-failure';
import { offerUndo } from '../undo';

/** Resolves with whether the change was stored. The user is told if it wasn't. */
export function editSolve(id: string, fields: Partial<Solve>): Promise<boolean> {
  return reportingFailure(records.edit('solve', id, fields));
}

interface UndoableEdit {
  /** Whether the change is still in place. Undoing it otherwise would lose a newer one. */
  stands: () => boolean;
  undo: () => void;
}

/** Resolves with null if the change wasn't stored. */
export async function editUndoably(
  solve: Solve,
  change: Partial<Solve>,
): Promise<UndoableEdit | null> {
  const fields = Object.keys(change) as (keyof Solve)[];
  const partOf = (whole: Partial<Solve> = {}): Partial<Solve> =>
    Object.fromEntries(fields.map((field) => [field, whole[field]]));
  // A field that was absent can only be put back as false or null.
  const before = partOf({ doubtful: false, earlierMs: null, ...solve });
  if (!(await editSolve(solve.id, change))) return null;
  return {
    stands: () =>
      JSON.stringify(partOf(records.find('solve', solve.id))) === JSON.stringify(change),
    undo: () => void editSolve(solve.id, before),
  };
}

async function editWithToast(solve: Solve, change: Partial<Solve>, text: string): Promise<boolean> {
  const edit = await editUndoably(solve, change);
  if (edit) offerUndo(text, edit.stands, edit.undo);
  return edit !== null;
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
