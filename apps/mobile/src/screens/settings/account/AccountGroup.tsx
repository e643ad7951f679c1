import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useBookmark, useMembership } from '../../../store/sync-status';
import { LinkRow, RowGroup } from '../../../ui/rows';
import { lastSyncText } from './last-sync';

export function AccountGroup(): ReactElement {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const lastSyncAt = useBookmark()?.lastSyncAt;
  return (
    <RowGroup label="Account">
      {membership.phase === 'signedIn' ? (
        <LinkRow
          label={`Signed in as ${membership.username}`}
          help={lastSyncText(lastSyncAt)}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <>
          {membership.phase === 'signedOut' && (
            <LinkRow
              label="Sign up"
              help="Optional backup and sync, with no e-mail."
              onPress={() => navigation.navigate('Account', { entrance: 'signup' })}
            />
          )}
          <LinkRow
            label="Sign in"
            help={
              membership.phase === 'expired'
                ? `Sync has stopped: ${membership.username} was signed out.`
                : 'Bring your solves to this device.'
            }
            onPress={() => navigation.navigate('Account', { entrance: 'signin' })}
          />
        </>
      )}
    </RowGroup>
  );
}
