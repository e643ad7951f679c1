import { useEffect, type ReactElement } from 'react';
import { useMembership } from '../../../store/sync-status';
import type { ScreenProps } from '../../../types/routes';
import { Page } from '../../../ui/Page';
import { TwoPanes } from '../../../ui/layout';
import { EntranceForm } from './EntranceForm';
import { ServerRow } from './ServerRow';
import { SignedInPanes } from './SignedInPanes';

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>): ReactElement {
  const membership = useMembership();
  // Someone who signs up and later signs out wants "Sign in" next.
  useEffect(() => {
    if (membership.phase === 'signedIn') navigation.setParams({ entrance: undefined });
  }, [membership.phase, navigation]);
  return (
    <Page title="Account">
      {membership.phase === 'signedIn' ? (
        <SignedInPanes username={membership.username} serverUrl={membership.serverUrl} />
      ) : (
        <TwoPanes
          first={
            <EntranceForm
              firstEntrance={route.params?.entrance === 'signup' ? 'signup' : 'signin'}
              expiredUsername={membership.phase === 'expired' ? membership.username : undefined}
            />
          }
          second={<ServerRow />}
        />
      )}
    </Page>
  );
}
