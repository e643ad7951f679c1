import type { ReactElement } from 'react';
import { useBackupWarning } from '../../flows/sync/backup-warning';
import { Banner } from '../../ui/Banner';

/** For the sheets that sign out or erase. It is empty when nothing is at risk. */
export function BackupWarning(): ReactElement | null {
  const warning = useBackupWarning();
  return warning === null ? null : <Banner tone="warning" text={warning} />;
}
