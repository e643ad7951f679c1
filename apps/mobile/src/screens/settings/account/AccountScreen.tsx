import { useEffect, type ReactElement } from 'react';
import { useAuthState } from '../../../store/sync-status';
import type { ScreenProps } from '../../../types/routes';
import { Page } from '../../../ui/Page';
import { TwoPanes } from '../../../ui/layout';
import { EntranceForm } from './EntranceForm';
import { ServerRow } from './ServerRow';
import { SignedInPanes } from './SignedInPanes';

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>): ReactElement {
  const authState = useAuthState();
  // Someone who signs up and later signs out wants "Sign in" next.
  useEffect(() => {
    if (authState.phase === 'signedIn') navigation.setParams({ entrance: undefined });
  }, [authState.phase, navigation]);
  return (
    <Page title="Account">
      {authState.phase === 'signedIn' ? (
        <SignedInPanes username={authState.username} serverUrl={authState.serverUrl} />
      ) : (
        <TwoPanes
          first={
            <EntranceForm
              firstEntrance={route.params?.entrance === 'signup' ? 'signup' : 'signin'}
              expiredUsername={authState.phase === 'expired' ? authState.username : undefined}
            />
          }
          second={<ServerRow />}
        />
      )}
    </Page>
  );
}
