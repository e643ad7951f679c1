import { formatCount } from '@cube-timer/core/results';
import { caseProgressIndex } from '../../store/case-progress';
import { reportingFailure } from '../report-failure';
import { offerUndo } from '../undo';

/** Marks a set or a shape known, with Undo. Those that are known already keep their spacing. */
export async function markKnown(caseIds: readonly string[]): Promise<void> {
  const earlier = caseIds
    .map(caseProgressIndex.progressOf)
    .filter(({ status }) => status !== 'known');
  const ids = earlier.map(({ caseId }) => caseId);
  if (!(await reportingFailure(caseProgressIndex.setStatuses(ids, 'known')))) return;
  const marks = (): string =>
    ids.map((id) => caseProgressIndex.progressOf(id).setByHand?.at).join();
  const made = marks();
  offerUndo(
    `${formatCount(ids.length, 'case')} marked known`,
    () => marks() === made,
    () => void reportingFailure(caseProgressIndex.restoreStatuses(earlier)),
  );
}
