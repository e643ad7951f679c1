import { formatCount } from '@cube-timer/core/results';
import { checkpointIn, unsentSolveCount } from '@cube-timer/core/sync/state.ts';
import { records, useFromRecords } from '../../store/records';

/** What exists only on this device, in words, or null if nothing does. */
export function backupWarning(): string | null {
  if (!records.isLoaded) return 'Still checking what has been backed up…';
  const solves = unsentSolveCount(records);
  if (solves > 0) return `${formatCount(solves, 'solve has', 'solves have')} not been backed up.`;
  const hasChanges = checkpointIn(records) && records.unsentRows(1).length > 0;
  return hasChanges ? 'Your latest changes have not been backed up.' : null;
}

export function useBackupWarning(): string | null {
  return useFromRecords(backupWarning);
}
