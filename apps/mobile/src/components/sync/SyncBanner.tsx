import { dismissEndedSignIn, type EndedSignIn } from '@cube-timer/core/sync/state.ts';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../flows/app-navigation';
import { reportingFailure } from '../../flows/report-failure';
import { records } from '../../store/records';
import { useAnyClockRunning } from '../../store/running-clocks';
import {
  useEndedSignIn,
  useHasUnsent,
  useSyncStatus,
  type SyncFailure,
} from '../../store/sync-status';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { endedText, failureText } from './sync-texts';

function Strip({ text, children }: { text: string; children?: ReactNode }): ReactElement | null {
  const styles = useStyles();
  if (useAnyClockRunning()) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} />
      <AppText variant="caption" bold style={styles.text}>
        {text}
      </AppText>
      {children}
    </Inline>
  );
}

function QueueNotice({ failure }: { failure: SyncFailure }): ReactElement | null {
  return useHasUnsent() ? <Strip text={failureText(failure)} /> : null;
}

function EndedNotice({ ended }: { ended: EndedSignIn }): ReactElement {
  const navigation = useAppNavigation();
  const canSignIn = ended.phase === 'expired';
  return (
    <Strip text={canSignIn ? 'Signed out of sync' : endedText(ended)}>
      {canSignIn && (
        <Button kind="quiet" label="Sign in again" onPress={() => navigation.navigate('Account')} />
      )}
      <IconButton
        label="Dismiss"
        icon="close"
        onPress={() => reportingFailure(dismissEndedSignIn(records))}
      />
    </Strip>
  );
}

/** A thin strip, shown while changes wait for a sync that has failed or ended, but never in a solve. */
export function SyncBanner(): ReactElement | null {
  const failure = useSyncStatus((status) => status.failure);
  const ended = useEndedSignIn();
  if (ended) return <EndedNotice ended={ended} />;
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
