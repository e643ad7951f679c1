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
  useIsHalfFetched,
  useSyncStatus,
  type SyncFailure,
} from '../../store/sync-status';
import { AppText, LimitedText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { endedText, failureText } from './sync-texts';

interface StripProps {
  text: string;
  icon?: IconName;
  children?: ReactNode;
}

function Strip({
  text,
  icon = 'cloud-offline-outline',
  children,
}: StripProps): ReactElement | null {
  const styles = useStyles();
  if (useAnyClockRunning()) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} size={16} />
      <LimitedText>
        <AppText variant="caption" bold style={styles.text}>
          {text}
        </AppText>
        {children}
      </LimitedText>
    </Inline>
  );
}

function QueueNotice({
  failure,
  isHalfFetched,
}: {
  failure: SyncFailure;
  isHalfFetched: boolean;
}): ReactElement | null {
  return useHasUnsent() || isHalfFetched ? <Strip text={failureText(failure)} /> : null;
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

/** A thin strip, shown while records wait to be sent or fetched, but never in a solve. */
export function SyncBanner(): ReactElement | null {
  const failure = useSyncStatus((status) => status.failure);
  const ended = useEndedSignIn();
  const isHalfFetched = useIsHalfFetched();
  if (ended) return <EndedNotice ended={ended} />;
  if (failure) return <QueueNotice failure={failure} isHalfFetched={isHalfFetched} />;
  return isHalfFetched ? (
    <Strip icon="cloud-download-outline" text="Fetching your solves…" />
  ) : null;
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
