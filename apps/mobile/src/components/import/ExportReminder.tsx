import { REMINDER_SOLVES } from '@cube-timer/core/transfer/export-reminder.ts';
import type { ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { isReminderDue, restartReminder } from '../../store/export-reminder';
import { useFromRecords } from '../../store/records';
import { useAuthState } from '../../store/sync-status';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ExportButton } from './ExportButton';

/** For someone whose solves are only on this device, which a browser may clear by itself. */
export function ExportReminder(): ReactElement | null {
  const isDue = useFromRecords(isReminderDue);
  const isSignedIn = useAuthState().phase === 'signedIn';
  if (!isDue || isSignedIn) return null;
  return (
    <Banner
      text={`Your last ${REMINDER_SOLVES} solves are only on this device. Export a copy to keep them safe.`}
    >
      <ExportButton label="Export now" />
      <Button kind="quiet" label="Not now" onPress={() => reportingFailure(restartReminder())} />
    </Banner>
  );
}
