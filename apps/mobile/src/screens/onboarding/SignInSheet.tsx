import type { ReactElement } from 'react';
import { useAuthState, useCheckpoint } from '../../store/sync-status';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { EntranceForm } from '../../components/sync/EntranceForm';
import { ServerRow } from '../../components/sync/ServerRow';
import { SyncCard } from '../../components/sync/SyncCard';

/** Onboarding ends by itself when the account's profile arrives, and takes this with it. */
export function SignInSheet({ onClose }: { onClose: () => void }): ReactElement {
  const auth = useAuthState();
  const hasSynced = Boolean(useCheckpoint()?.lastSyncAt);
  return (
    <BottomSheet title="Sign in" onClose={onClose}>
      {auth.phase === 'signedIn' ? (
        <>
          <SyncCard username={auth.username} serverUrl={auth.serverUrl} />
          {hasSynced && (
            <AppText>This account is empty. Close this, and choose your level.</AppText>
          )}
        </>
      ) : (
        <>
          <EntranceForm entrance="signin" />
          <ServerRow />
        </>
      )}
    </BottomSheet>
  );
}
