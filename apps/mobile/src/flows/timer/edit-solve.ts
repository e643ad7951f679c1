import type { Solve } from '@cube-timer/shared/records';
import { records } from '../../store/records';
import { showToast } from '../../ui/toasts';
import { reportingFailure } from '../report-failure';

/** Resolves with whether the change was stored. The user is told if it wasn't. */
export function editSolve(id: string, fields: Partial<Solve>): Promise<boolean> {
  return reportingFailure(records.edit('solve', id, fields));
}

async function editWithUndo(
  id: string,
  change: Partial<Solve>,
  undo: Partial<Solve>,
  notice: string,
): Promise<boolean> {
  const stored = await editSolve(id, change);
  if (stored) showToast(notice, { label: 'Undo', onPress: () => void editSolve(id, undo) });
  return stored;
}

export function deleteSolve({ id }: Solve): Promise<boolean> {
  return editWithUndo(id, { deleted: true }, { deleted: false }, 'Solve deleted');
}

export function clearSplits({ id, splitsMs }: Solve): Promise<boolean> {
  return editWithUndo(id, { splitsMs: null }, { splitsMs }, 'Splits cleared');
}
