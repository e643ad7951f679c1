import { useState, type ReactElement } from 'react';
import { BackupWarning } from '../../../components/sync/BackupWarning';
import { reportingFailure } from '../../../flows/report-failure';
import { backupWarning } from '../../../flows/sync/backup-warning';
import { forgetAccount } from '../../../flows/sync/forget-account';
import { AppText } from '../../../ui/AppText';
import { ConfirmSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { TwoPanes } from '../../../ui/layout';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SyncCard, type SignedInProps } from '../../../components/sync/SyncCard';

const signOut = (): void => void reportingFailure(forgetAccount(), 'Not signed out.');

export function SignedInPanes(props: SignedInProps): ReactElement {
  const [sheet, setSheet] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <TwoPanes
      first={<SyncCard {...props} />}
      second={
        <>
          <AppText variant="label" tone="muted">
            Your solves and progress stay on this device if you sign out or delete the account.
          </AppText>
          <Button
            label="Sign out"
            onPress={() => (backupWarning() ? setSheet('signOut') : signOut())}
          />
          <Button kind="danger" label="Delete account" onPress={() => setSheet('delete')} />
          {sheet === 'signOut' && (
            <ConfirmSheet
              title="Sign out?"
              detail="Everything stays on this device, and syncs when you sign in to this account again."
              confirmLabel="Sign out anyway"
              onConfirm={signOut}
              onClose={close}
            >
              <BackupWarning />
            </ConfirmSheet>
          )}
          {sheet === 'delete' && <DeleteAccountSheet username={props.username} onClose={close} />}
        </>
      }
    />
  );
}
