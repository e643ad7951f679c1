import { sessionNameError } from '@cube-timer/core/sessions';
import { useState, type ReactElement } from 'react';
import { causeOf } from '../../lib/device/errors';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface SessionNameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function SessionNameSheet({
  title,
  initialName,
  onSave,
  onClose,
}: SessionNameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const [saving, setSaving] = useState(false);

  const save = (): void => {
    const nameError = sessionNameError(name);
    setError(nameError);
    if (nameError !== undefined || saving) return;
    setSaving(true);
    onSave(name.trim()).then(onClose, (failure) => {
      setSaving(false);
      setError(`Not saved. ${causeOf(failure)}`);
    });
  };

  return (
    <BottomSheet title={title} unsaved={name !== initialName} onClose={onClose}>
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        value={name}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
        error={error}
      />
      <Button kind="primary" label="Save" disabled={saving} onPress={save} />
    </BottomSheet>
  );
}
