import { isApiError } from '@cube-timer/core/sync';
import { passwordProofSchema } from '@cube-timer/shared/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { loadSyncEngine } from '../../../flows/sync/load-engine';
import { causeOf } from '../../../lib/device/errors';
import { AppText } from '../../../ui/AppText';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Inline } from '../../../ui/layout';
import { showToast } from '../../../ui/toasts';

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
  const submit = handleSubmit(async (proof) => {
    try {
      await (await loadSyncEngine()).accountClient.deleteAccount(proof);
      showToast('Account deleted. Your data is still on this device.');
    } catch (error) {
      // Signing out closes this sheet, and its error with it.
      if (isApiError(error, 'signed_out')) showToast('Not deleted. Sign in again first.');
      setError('password', { message: causeOf(error) });
    }
  });
  return (
    <BottomSheet title={`Delete ${username}?`} onClose={onClose}>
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
        <Button grow label="Cancel" onPress={onClose} />
        <Button
          grow
          kind="danger"
          label="Delete for good"
          disabled={formState.isSubmitting}
          onPress={() => submit()}
        />
      </Inline>
    </BottomSheet>
  );
}
