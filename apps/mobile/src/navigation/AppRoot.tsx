import type { Recovery } from '@cube-timer/core/storage';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { betweenSolves } from '../flows/between-solves';
import { dismissRecovery, openRecords, useStartup } from '../flows/startup';
import { deviceClock } from '../lib/device/clock';
import { logError } from '../lib/device/errors';
import { useHistoryLoaded } from '../store/records';
import { useOnboarded } from '../store/user-profile';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/EmptyNotice';
import { lazyPart } from '../ui/lazy-part';
import { Page } from '../ui/Page';
import { MainStack } from './MainStack';

const BackgroundWork = lazyPart(async () => {
  await betweenSolves();
  return (await import('./BackgroundWork')).BackgroundWork;
});

const RECOVERY_NOTICES: Record<Recovery, string> = {
  restored:
    'Some stored records were missing or damaged. They were restored from the app’s second copy.',
  salvaged:
    'Some stored records were damaged, and there was no sound second copy. Every record that could be read was kept. Importing an export, or syncing, can bring back the rest.',
};

/** How long onboarding has a slow phone and its network to itself. */
const HEAD_START_MS = 3000;

function useReadyForBackgroundWork(): boolean {
  const loaded = useHistoryLoaded();
  const onboarded = useOnboarded();
  const [started, setStarted] = useState(false);
  if (onboarded && !started) setStarted(true);
  useEffect(() => {
    if (!started) return deviceClock.after(HEAD_START_MS, () => setStarted(true));
  }, [started]);
  return loaded && started;
}

export function AppRoot(): ReactElement | null {
  const { opened, failure, recovery } = useStartup();
  const inBackground = useReadyForBackgroundWork();
  if (failure !== null) {
    return (
      <Page>
        <EmptyNotice
          title="Your data could not be opened"
          detail={failure}
          action={{ label: 'Try again', onPress: openRecords }}
        />
      </Page>
    );
  }
  if (!opened) return null;
  return (
    <>
      <MainStack />
      {inBackground && (
        <ErrorBoundary fallback={null} onError={logError}>
          <BackgroundWork />
        </ErrorBoundary>
      )}
      {recovery && (
        <BottomSheet title="Storage repaired" onClose={dismissRecovery}>
          <AppText>{RECOVERY_NOTICES[recovery]}</AppText>
          <Button kind="primary" label="OK" onPress={dismissRecovery} />
        </BottomSheet>
      )}
    </>
  );
}
