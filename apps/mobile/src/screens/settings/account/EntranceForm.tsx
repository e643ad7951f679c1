import {
  isApiError,
  serverAddressSchema,
  type Admission,
  type Entrance,
} from '@cube-timer/core/sync';
import { PASSWORD_MIN_CHARS, signInSchema, signUpSchema } from '@cube-timer/shared/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { reportingFailure } from '../../../flows/report-failure';
import { loadSyncEngine } from '../../../flows/sync/load-engine';
import { causeOf } from '../../../lib/device/errors';
import { useServerUrl } from '../../../store/sync-status';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Selector } from '../../../ui/Selector';
import { SwitchRow } from '../../../ui/rows';

const LABELS: Record<Entrance, string> = { signin: 'Sign in', signup: 'Sign up' };
const CHOICES = (['signin', 'signup'] as const).map((value) => ({ value, label: LABELS[value] }));

function addressProblem(serverUrl: string): string | undefined {
  if (serverUrl === '') return 'Set the server address first, under Server.';
  return serverAddressSchema.safeParse(serverUrl).error?.issues[0].message;
}

function OtherOwnerSheet({
  admission,
  onDone,
}: {
  admission: Admission;
  onDone: () => void;
}): ReactElement {
  const cancel = (): void => {
    admission.decline();
    onDone();
  };
  const add = (): void => {
    void reportingFailure(admission.accept(), 'Not signed in.');
    onDone();
  };
  return (
    <BottomSheet title={`Add this device’s data to ${admission.username}?`} onClose={cancel}>
      <AppText>
        The solves and progress here were last synced with a different account,{' '}
        {admission.otherOwner}. Adding them removes no solve from either. To keep them apart,
        cancel, and erase all data in Settings first.
      </AppText>
      <Button kind="primary" label="Add and sync" onPress={add} />
      <Button label="Cancel" onPress={cancel} />
    </BottomSheet>
  );
}

interface EntranceFormProps {
  firstEntrance: Entrance;
  expiredUsername: string | undefined;
}

export function EntranceForm({ firstEntrance, expiredUsername }: EntranceFormProps): ReactElement {
  const [entrance, setEntrance] = useState(expiredUsername ? 'signin' : firstEntrance);
  const [passwordShown, setPasswordShown] = useState(false);
  const [asking, setAsking] = useState<Admission | null>(null);
  const serverUrl = useServerUrl();
  const signingUp = entrance === 'signup';
  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(signingUp ? signUpSchema : signInSchema),
    defaultValues: { username: expiredUsername ?? '', password: '' },
  });
  const problem = addressProblem(serverUrl);
  const blocked = formState.isSubmitting || problem !== undefined;

  const submit = handleSubmit(async (credentials) => {
    try {
      const { accountClient } = await loadSyncEngine();
      const admission = await accountClient.enter(entrance, serverUrl, credentials);
      if (admission.otherOwner === null) await admission.accept();
      else setAsking(admission);
    } catch (error) {
      const field = isApiError(error, 'username_taken') ? 'username' : 'root';
      setError(field, { message: causeOf(error) });
    }
  });
  const submitByKeyboard = blocked ? undefined : () => submit();

  return (
    <>
      {expiredUsername ? (
        <Banner tone="warning" text="The server signed you out. Your data is still here." />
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
        onChange={(chosen) => {
          setEntrance(chosen);
          clearErrors();
        }}
      />
      <FormField
        control={control}
        name="username"
        label="Username"
        help={signingUp ? '3 to 20 letters, digits or underscores.' : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        onSubmitEditing={submitByKeyboard}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        help={signingUp ? `At least ${PASSWORD_MIN_CHARS} characters.` : undefined}
        secureTextEntry={!passwordShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={signingUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submitByKeyboard}
      />
      <SwitchRow label="Show what I type" value={passwordShown} onChange={setPasswordShown} />
      {signingUp && (
        <Banner
          tone="warning"
          text="There is no e-mail and no recovery. If you forget your password, the account is lost."
        />
      )}
      {problem !== undefined && <Banner text={problem} />}
      {formState.errors.root?.message && (
        <Banner tone="danger" text={formState.errors.root.message} />
      )}
      <Button
        kind="primary"
        label={formState.isSubmitting ? 'Contacting the server…' : LABELS[entrance]}
        disabled={blocked}
        onPress={() => submit()}
      />
      {asking && <OtherOwnerSheet admission={asking} onDone={() => setAsking(null)} />}
    </>
  );
}
