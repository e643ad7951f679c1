import { localDayOf } from '@cube-timer/core/results';
import {
  bringBackSolves,
  mergeImport,
  paceSteps,
  readImportInSteps,
  refuseOversized,
  writeExport,
  type ImportFile,
  type ImportOutcome,
} from '@cube-timer/core/transfer';
import { create } from 'zustand';
import { deviceClock } from '../lib/device/clock';
import { causeOf } from '../lib/device/errors';
import { offerFile, pickFile } from '../lib/files/user-files';
import { records } from '../store/records';
import { betweenSolves } from './between-solves';

export type ImportReport = ImportOutcome &
  Pick<ImportFile, 'source' | 'leftOut' | 'cutNotes'> & { broughtBack: number };

type Transfer =
  | { phase: 'idle' }
  | { phase: 'working'; task: string; share: number }
  | { phase: 'imported'; report: ImportReport }
  | { phase: 'failed'; title: string; message: string };

/** Drawing the bar more often than this only slows the work. */
const PROGRESS_EVERY_MS = 200;

export const useTransfer = create<Transfer>(() => ({ phase: 'idle' }));

const show = (transfer: Transfer): void => useTransfer.setState(transfer, true);

export const closeTransfer = (): void => show({ phase: 'idle' });

/** A pause that shows the progress of a task that fills the bar from `from` to `to`. */
function showing(task: string, from = 0, to = 1): (share?: number) => Promise<void> {
  let shownAtMs = -Infinity;
  return (share = 0) => {
    if (deviceClock.monotonicMs() - shownAtMs >= PROGRESS_EVERY_MS) {
      shownAtMs = deviceClock.monotonicMs();
      show({ phase: 'working', task, share: from + share * (to - from) });
    }
    return betweenSolves();
  };
}

export async function exportEverything(): Promise<void> {
  try {
    const progress = showing('Exporting');
    await records.loadHistory(progress);
    const nowMs = deviceClock.wallMs();
    const pieces = await paceSteps(writeExport(records, nowMs), progress);
    await offerFile(`voice-cube-timer-${localDayOf(nowMs)}.json`, pieces, betweenSolves);
    closeTransfer();
  } catch (error) {
    show({ phase: 'failed', title: 'Export failed', message: causeOf(error) });
  }
}

async function readPickedFile(): Promise<ImportFile | null> {
  const picked = await pickFile();
  if (!picked) return null;
  try {
    refuseOversized(picked.size);
    const progress = showing('Reading the file', 0, 0.3);
    const [text] = await Promise.all([picked.text(), progress()]);
    return await paceSteps(readImportInSteps(text), progress);
  } finally {
    picked.discard();
  }
}

export async function importPickedFile(): Promise<void> {
  let afterFailure = 'Nothing was changed.';
  try {
    const file = await readPickedFile();
    if (!file) return;
    const progress = showing('Saving solves', 0.3);
    await records.loadHistory(progress);
    afterFailure = 'Some of the file may have been added. Importing it again adds only the rest.';
    const { source, leftOut, cutNotes } = file;
    show({
      phase: 'imported',
      report: {
        ...(await mergeImport(records, file, progress)),
        source,
        leftOut,
        cutNotes,
        broughtBack: 0,
      },
    });
  } catch (error) {
    show({ phase: 'failed', title: 'Import failed', message: `${causeOf(error)} ${afterFailure}` });
  }
}

export async function bringBackDeleted(report: ImportReport): Promise<void> {
  try {
    await bringBackSolves(records, report.deletedHere, showing('Bringing solves back'));
    show({
      phase: 'imported',
      report: { ...report, deletedHere: [], broughtBack: report.deletedHere.length },
    });
  } catch (error) {
    show({ phase: 'failed', title: 'Not brought back', message: causeOf(error) });
  }
}
