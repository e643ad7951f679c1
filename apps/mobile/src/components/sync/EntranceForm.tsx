import { isApiError, type Entrance, type PendingSignIn } from '@cube-timer/core/sync';
import { PASSWORD_MIN_CHARS, signInSchema, signUpSchema } from '@cube-timer/shared/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { reportingFailure } from '../../flows/report-failure';
import { loadSyncEngine } from '../../flows/sync/load-engine';
import { signInAfresh } from '../../flows/sync/sign-in-afresh';
import { reachableAddressSchema } from '../../lib/api/server-address';
import { causeOf } from '../../lib/device/errors';
import { useServerUrl } from '../../store/sync-status';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { SwitchRow } from '../../ui/rows';
import { JoinSheet } from './JoinSheet';

export const ENTRANCE_LABELS: Record<Entrance, string> = { signin: 'Sign in', signup: 'Sign up' };

function addressProblem(serverUrl: string): string | undefined {
  if (serverUrl === '') return 'Set the server address first, under Server.';
  return reachableAddressSchema().safeParse(serverUrl).error?.issues[0].message;
}

interface EntranceFormProps {
  entrance: Entrance;
  firstUsername?: string;
}

export function EntranceForm({ entrance, firstUsername = '' }: EntranceFormProps): ReactElement {
  const [passwordShown, setPasswordShown] = useState(false);
  const [asking, setAsking] = useState<PendingSignIn | null>(null);
  const serverUrl = useServerUrl();
  const signingUp = entrance === 'signup';
  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(signingUp ? signUpSchema : signInSchema),
    defaultValues: { username: firstUsername, password: '' },
  });
  useEffect(() => clearErrors(), [entrance, clearErrors]);
  const problem = addressProblem(serverUrl);
  const blocked = formState.isSubmitting || problem !== undefined;

  const showError = (error: unknown): void => {
    const field = isApiError(error, 'username_taken') ? 'username' : 'root';
    setError(field, { message: causeOf(error) });
  };
  const submit = handleSubmit((credentials) =>
    loadSyncEngine()
      .then(({ accountClient }) => accountClient.enter(entrance, serverUrl, credentials))
      .then((pending) => (pending.question ? setAsking(pending) : pending.accept()))
      .catch(showError),
  );
  const submitByKeyboard = blocked ? undefined : () => submit();
  const join = (signIn: () => Promise<unknown>): void => {
    setAsking(null);
    // Through the form, so that it shows as busy while a sign-up is made.
    void handleSubmit(() => signIn().catch(showError))();
  };

  return (
    <>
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
        label={formState.isSubmitting ? 'Contacting the server…' : ENTRANCE_LABELS[entrance]}
        disabled={blocked}
        onPress={() => submit()}
      />
      {asking?.question && (
        <JoinSheet
          username={asking.username}
          question={asking.question}
          onAdd={() => join(() => asking.accept())}
          // The erase takes this form away, so a failure can't be shown on it.
          onErase={() => join(() => reportingFailure(signInAfresh(asking), 'Not signed in.'))}
          onCancel={() => {
            setAsking(null);
            asking.decline();
          }}
        />
      )}
    </>
  );
}
