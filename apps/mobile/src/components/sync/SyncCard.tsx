import { PAGE_MAX_RECORDS } from '@cube-timer/shared/contract';
import type { SyncProgress } from '@cube-timer/core/sync';
import { formatCount, formatWhole } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { loadSyncEngine } from '../../flows/sync/load-engine';
import { failureText } from './sync-texts';
import { useCheckpoint, useSyncStatus } from '../../store/sync-status';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { lastSyncText } from './last-sync';

export interface SignedInProps {
  username: string;
  serverUrl: string;
}

const recordCount = (count: number): string => formatCount(count, 'record');

function ProgressLines({ sent, toSend, received }: SyncProgress): ReactElement {
  if (toSend > PAGE_MAX_RECORDS && sent < toSend) {
    return (
      <>
        <AppText tabular>{`Sent ${formatWhole(sent)} of ${recordCount(toSend)}…`}</AppText>
        <ProgressBar label="Records sent" done={sent} total={toSend} />
      </>
    );
  }
  return (
    <AppText tabular>{received > 0 ? `Received ${recordCount(received)}…` : 'Syncing…'}</AppText>
  );
}

export function SyncCard({ username, serverUrl }: SignedInProps): ReactElement {
  const { progress, failure, unsendable } = useSyncStatus();
  const { lastSyncAt, unreadable = 0 } = useCheckpoint() ?? {};
  const syncNow = async (): Promise<void> => (await loadSyncEngine()).syncNow();
  return (
    <Card title={`Signed in as ${username}`} detail={serverUrl}>
      {progress ? <ProgressLines {...progress} /> : <AppText>{lastSyncText(lastSyncAt)}</AppText>}
      {failure && (
        <Banner tone={failure.kind === 'offline' ? 'info' : 'danger'} text={failureText(failure)} />
      )}
      {unsendable > 0 && (
        <Banner
          tone="warning"
          text={`Damaged, so kept only on this device: ${recordCount(unsendable)}.`}
        />
      )}
      {unreadable > 0 && (
        <Banner
          tone="warning"
          text={`This version could not read ${recordCount(unreadable)} in your account. Update the app, then press Sync now.`}
        />
      )}
      <Button
        kind="primary"
        icon="sync"
        label="Sync now"
        onPress={() => reportingFailure(syncNow(), 'Not synced.')}
      />
    </Card>
  );
}
