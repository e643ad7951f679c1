import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useCheckpoint, useAuthState } from '../../../store/sync-status';
import { LinkRow, RowGroup } from '../../../ui/rows';
import { lastSyncText } from '../../../components/sync/last-sync';

export function AccountGroup(): ReactElement {
  const navigation = useAppNavigation();
  const authState = useAuthState();
  const lastSyncAt = useCheckpoint()?.lastSyncAt;
  return (
    <RowGroup label="Account">
      {authState.phase === 'signedIn' ? (
        <LinkRow
          label={`Signed in as ${authState.username}`}
          help={lastSyncText(lastSyncAt)}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <>
          {authState.phase !== 'expired' && (
            <LinkRow
              label="Sign up"
              help="Optional backup and sync, with no e-mail."
              onPress={() => navigation.navigate('Account', { entrance: 'signup' })}
            />
          )}
          <LinkRow
            label="Sign in"
            help={
              authState.phase === 'expired'
                ? `Sync has stopped: ${authState.username} was signed out.`
                : 'Bring your solves to this device.'
            }
            onPress={() => navigation.navigate('Account', { entrance: 'signin' })}
          />
        </>
      )}
    </RowGroup>
  );
}
