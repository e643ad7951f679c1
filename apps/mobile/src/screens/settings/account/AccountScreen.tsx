import type { Entrance } from '@cube-timer/core/sync';
import { useEffect, useState, type ReactElement } from 'react';
import { endedText } from '../../../components/sync/sync-texts';
import { useAuthState, useEndedSignIn } from '../../../store/sync-status';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Page } from '../../../ui/Page';
import { Selector } from '../../../ui/Selector';
import { TwoPanes } from '../../../ui/layout';
import { ENTRANCE_LABELS, EntranceForm } from '../../../components/sync/EntranceForm';
import { ServerRow } from '../../../components/sync/ServerRow';
import { SignedInPanes } from './SignedInPanes';

const CHOICES = (['signin', 'signup'] as const).map((value) => ({
  value,
  label: ENTRANCE_LABELS[value],
}));

function SignedOutPane({ asked }: { asked: string | undefined }): ReactElement {
  const ended = useEndedSignIn();
  const usual = ended?.phase === 'deleted' ? 'signup' : 'signin';
  const [entrance, setEntrance] = useState<Entrance>(
    CHOICES.find(({ value }) => value === asked)?.value ?? usual,
  );
  return (
    <>
      {ended ? (
        <Banner tone="warning" text={endedText(ended)} />
      ) : (
        <AppText tone="muted">
          An account backs up your solves and progress, and keeps your devices in step. The app
          works fully without one.
        </AppText>
      )}
      <Selector
        label="Sign in or sign up"
        choices={CHOICES}
        value={entrance}
        onChange={setEntrance}
      />
      <EntranceForm
        entrance={entrance}
        firstUsername={ended?.phase === 'expired' ? ended.username : ''}
      />
    </>
  );
}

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
        <TwoPanes first={<SignedOutPane asked={route.params?.entrance} />} second={<ServerRow />} />
      )}
    </Page>
  );
}
