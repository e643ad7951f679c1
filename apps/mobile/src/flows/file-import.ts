import { formatCount } from '@cube-timer/core/results';
import { PROFILE_ID } from '@cube-timer/core/storage';
import {
  bringBackSolves,
  mergeImport,
  paceSteps,
  previewImport,
  readImportInSteps,
  refuseOversized,
  type ImportFile,
  type ImportOutcome,
  type SessionPreview,
} from '@cube-timer/core/transfer';
import { create } from 'zustand';
import { causeOf } from '../lib/device/errors';
import type { PickedFile } from '../lib/files/picked-file';
import { chosenSessionId, currentSession } from '../store/current-session';
import { isReminderDue, restartReminder } from '../store/export-reminder';
import { records, sessionSolves } from '../store/records';
import { showToast } from '../ui/toasts';
import { pacedProgress } from './paced-progress';
import { resumeLastSession } from './session-choice';

export type ImportReport = ImportOutcome &
  Pick<ImportFile, 'source' | 'cutNotes'> & { broughtBack: number };

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'working'; task: string; share: number }
  | { phase: 'preview'; file: ImportFile; sessions: SessionPreview[] }
  | { phase: 'imported'; report: ImportReport }
  | { phase: 'failed'; title: string; message: string };

export const useImport = create<ImportState>(() => ({ phase: 'idle' }));

const show = (state: ImportState): void => useImport.setState(state, true);

export const closeImport = (): void => show({ phase: 'idle' });

function startTask(task: string): (share?: number) => Promise<void> {
  show({ phase: 'working', task, share: 0 });
  return pacedProgress((share) => share > 0 && show({ phase: 'working', task, share }));
}

export function headlineOf({ addedBySession, source }: ImportReport): string {
  const added = [...addedBySession.values()].reduce((sum, count) => sum + count, 0);
  return `Added ${formatCount(added, 'solve')} from ${source}.`;
}

export async function previewFile(picked: PickedFile): Promise<void> {
  try {
    refuseOversized(picked.size);
    const reading = picked.text();
    const progress = startTask('Reading the file');
    const file = await paceSteps(readImportInSteps(await reading, picked.name), progress);
    await records.loadHistory(progress);
    show({ phase: 'preview', file, sessions: previewImport(records, file) });
  } catch (error) {
    const message = `${causeOf(error)} Nothing was changed.`;
    show({ phase: 'failed', title: 'Import failed', message });
  } finally {
    picked.discard();
  }
}

/**
 * New sessions don't take the current one's place. A deleted one that comes back does, if that is
 * empty, and replaces it if it only stood in under the same name.
 */
async function keepingSession<Result>(work: () => Promise<Result>): Promise<Result> {
  const current = currentSession();
  if (current && chosenSessionId.get() !== current.id) await chosenSessionId.set(current.id);
  const deleted = records.rows('session').filter(({ record }) => record.deleted);
  const result = await work();
  await resumeLastSession();
  const revived = deleted.flatMap(({ record }) => records.get('session', record.id) ?? []);
  if (current && revived.length > 0 && sessionSolves.of(current.id).solves.length === 0) {
    const namesake = revived.find(({ name }) => name === current.name);
    await chosenSessionId.set((namesake ?? revived[0]).id);
    if (namesake) await records.edit('session', current.id, { deleted: true });
  }
  return result;
}

export async function saveImport(file: ImportFile, choices: SessionPreview[]): Promise<void> {
  const isOnboarded = (): boolean => records.get('profile', PROFILE_ID) !== undefined;
  const [wasOnboarded, wasReminderDue] = [isOnboarded(), isReminderDue()];
  try {
    const progress = startTask('Saving solves');
    const outcome = await keepingSession(() => mergeImport(records, file, progress, choices));
    // Solves that have just come from a file need no other.
    if (!wasReminderDue && isReminderDue()) await restartReminder();
    const report = { ...outcome, source: file.source, cutNotes: file.cutNotes, broughtBack: 0 };
    if (wasOnboarded || !isOnboarded()) return show({ phase: 'imported', report });
    // The file's profile has ended onboarding, and the sheet has gone with that screen.
    closeImport();
    showToast(headlineOf(report));
  } catch (error) {
    const message = `${causeOf(error)} Some of the file may have been added. Importing it again adds only the rest.`;
    show({ phase: 'failed', title: 'Import failed', message });
  }
}

export async function bringBackDeleted(report: ImportReport): Promise<void> {
  const { deletedHere } = report;
  try {
    const progress = startTask('Bringing solves back');
    await keepingSession(() => bringBackSolves(records, deletedHere, progress));
    show({
      phase: 'imported',
      report: {
        ...report,
        deletedHere: { ...deletedHere, solves: [] },
        broughtBack: deletedHere.solves.length,
      },
    });
  } catch (error) {
    show({ phase: 'failed', title: 'Not brought back', message: causeOf(error) });
  }
}
