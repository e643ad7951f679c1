import { REMINDER_SOLVES } from '@cube-timer/core/transfer/export-reminder.ts';
import { useState, type ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { isReminderDue, restartReminder } from '../../store/export-reminder';
import { useFromRecords } from '../../store/records';
import { useAuthState } from '../../store/sync-status';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';

/** For someone whose solves are only on this device, which a browser may clear by itself. */
export function ExportReminder(): ReactElement | null {
  const isDue = useFromRecords(isReminderDue);
  const isSignedIn = useAuthState().phase === 'signedIn';
  const [exporting, setExporting] = useState(false);
  if (!isDue || isSignedIn) return null;

  const exportNow = async (): Promise<void> => {
    setExporting(true);
    const work = import('../../flows/file-export').then((flow) => flow.exportEverything());
    await reportingFailure(work, 'Not exported.');
    setExporting(false);
  };

  return (
    <Banner
      text={`Your last ${REMINDER_SOLVES} solves are only on this device. Export a copy to keep them safe.`}
    >
      <Inline>
        <Button grow label="Not now" onPress={() => reportingFailure(restartReminder())} />
        <Button grow label="Export now" disabled={exporting} onPress={exportNow} />
      </Inline>
    </Banner>
  );
}
