import { checkOwnAlgorithm, type AlgCase } from '@cube-timer/core/cases';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { causeOf } from '../../../lib/device/errors';
import { setUserAlg } from '../../../store/case-progress';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { showToast } from '../../../ui/toasts';

interface OwnAlgorithmSheetProps {
  algCase: AlgCase;
  saved: string;
  onClose: () => void;
}

function savedWords(before: string, after: string): string {
  const added = [before && `${before} before it`, after && `${after} after it`].filter(Boolean);
  return added.length > 0 ? `Saved, with ${added.join(' and ')} to fit the diagram` : 'Saved';
}

export function OwnAlgorithmSheet({
  algCase,
  saved,
  onClose,
}: OwnAlgorithmSheetProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { moves: saved },
  });
  const { isDirty, isSubmitting } = formState;

  const save = handleSubmit(async ({ moves }) => {
    const own = checkOwnAlgorithm(algCase, moves);
    if (!own.ok) return setError('moves', { message: own.reason });
    try {
      await setUserAlg(algCase.id, own.algorithm);
    } catch (error) {
      // A toast would be hidden behind the sheet.
      return setError('moves', { message: `Not saved. ${causeOf(error)}` });
    }
    onClose();
    showToast(savedWords(own.before, own.after));
  });

  return (
    <BottomSheet title="Your algorithm" unsaved={isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="moves"
        label="Your moves"
        help="Type or paste it, for any angle. Brackets and wide turns are fine; spaces are optional."
        autoFocus
        multiline
        // react-native-web reads only this older prop, and phones still honour it.
        blurOnSubmit
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
        // Case matters: r is not R.
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      <Button
        kind="primary"
        label="Check and save"
        disabled={isSubmitting}
        onPress={() => void save()}
      />
    </BottomSheet>
  );
}
