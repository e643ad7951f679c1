import { localDayOf } from '@cube-timer/core/results';
import { writeExportFiles } from '@cube-timer/core/transfer/export-file.ts';
import { paceSteps } from '@cube-timer/core/transfer/steps.ts';
import { deviceClock } from '../lib/device/clock';
import { logError } from '../lib/device/errors';
import { offerFiles } from '../lib/files/user-files';
import { restartReminder } from '../store/export-reminder';
import { records } from '../store/records';
import { betweenSolves } from './between-solves';
import { pacedProgress } from './paced-progress';

export async function exportEverything(
  showShare: (share: number) => void = () => {},
): Promise<void> {
  const progress = pacedProgress(showShare);
  await records.loadHistory(progress);
  const nowMs = deviceClock.wallMs();
  const parts = await paceSteps(writeExportFiles(records, nowMs), progress);
  const files = parts.map((pieces, index) => {
    const part = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
    return { name: `voice-cube-timer-${localDayOf(nowMs)}${part}.json`, pieces };
  });
  await offerFiles(files, betweenSolves);
  // A full disk is a good reason to export, and must not make it look as if that had failed.
  await restartReminder().catch(logError);
}
