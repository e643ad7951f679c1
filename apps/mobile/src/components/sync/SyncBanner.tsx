import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { useAnyClockRunning } from '../../store/running-clocks';
import { useHasUnsent, useSyncStatus, type SyncFailure } from '../../store/sync-status';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';

export function failureText(failure: SyncFailure): string {
  return failure.kind === 'offline' ? 'Will sync when online' : `Not synced. ${failure.message}`;
}

function QueueNotice({ failure }: { failure: SyncFailure }): ReactElement | null {
  const styles = useStyles();
  const queued = useHasUnsent();
  const solving = useAnyClockRunning();
  if (!queued || solving) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} />
      <AppText variant="caption" bold style={styles.text}>
        {failureText(failure)}
      </AppText>
    </Inline>
  );
}

/** A thin strip, shown while changes are waiting for a sync that has failed, but never in a solve. */
export function SyncBanner(): ReactElement | null {
  const failure = useSyncStatus((status) => status.failure);
  return failure && <QueueNotice failure={failure} />;
}

const useStyles = themedStyles((palette) => ({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.surface,
  },
  text: { flexShrink: 1 },
}));
