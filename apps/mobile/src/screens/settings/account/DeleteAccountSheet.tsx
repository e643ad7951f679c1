import { Unreachable, isApiError } from '@cube-timer/core/sync';
import { passwordProofSchema, type PasswordProof } from '@cube-timer/shared/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { loadSyncEngine } from '../../../flows/sync/load-engine';
import { causeOf } from '../../../lib/device/errors';
import { AppText } from '../../../ui/AppText';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Inline } from '../../../ui/layout';
import { showToast } from '../../../ui/toasts';

const NO_ANSWER = 'No answer came, so the account may or may not be deleted. Try again.';

export function DeleteAccountSheet({
  username,
  onClose,
}: {
  username: string;
  onClose: () => void;
}): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordProofSchema),
    defaultValues: { password: '' },
  });
  const deleting = formState.isSubmitting;
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const remove = async (proof: PasswordProof): Promise<void> => {
    try {
      await (await loadSyncEngine()).accountClient.deleteAccount(proof);
      showToast('Account deleted. Your data is still on this device.');
    } catch (error) {
      const cause = error instanceof Unreachable ? NO_ANSWER : causeOf(error);
      // Being signed out closes this sheet.
      if (isApiError(error, 'signed_out')) showToast('Not deleted. Sign in again first.');
      else if (isOpen.current) setError('password', { message: cause });
      else showToast(cause === NO_ANSWER ? cause : `Account not deleted. ${cause}`);
    }
  };
  const close = (): void => {
    if (deleting) showToast('Still deleting the account. It can’t be stopped now.');
    onClose();
  };
  return (
    <BottomSheet title={`Delete ${username}?`} onClose={close}>
      <AppText>
        This removes the account and everything in it from the server, for good. Data on your
        devices stays.
      </AppText>
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <Inline>
        <Button grow label="Cancel" disabled={deleting} onPress={onClose} />
        <Button
          grow
          kind="danger"
          label={deleting ? 'Deleting…' : 'Delete for good'}
          disabled={deleting}
          onPress={() => handleSubmit(remove)()}
        />
      </Inline>
    </BottomSheet>
  );
}
