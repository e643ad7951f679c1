import type { Recovery } from '@cube-timer/core/storage';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { betweenSolves } from '../flows/between-solves';
import { dismissRecovery, openRecords, useStartup } from '../flows/startup';
import { logError } from '../lib/device/errors';
import { useHistoryLoaded } from '../store/records';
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

export function AppRoot(): ReactElement | null {
  const { opened, failure, recovery } = useStartup();
  const loaded = useHistoryLoaded();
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
      {loaded && (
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
