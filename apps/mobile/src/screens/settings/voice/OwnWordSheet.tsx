import { wordNameError } from '@cube-timer/core/listening';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/TextField';

interface OwnWordSheetProps {
  /** The word that it replaces. */
  name: string;
  onChoose: (name: string) => void;
  onClose: () => void;
}

export function OwnWordSheet({ name, onChoose, onClose }: OwnWordSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function choose(): void {
    const nameError = wordNameError(text);
    setError(nameError);
    if (nameError === undefined) onChoose(text.trim());
  }

  return (
    <BottomSheet title={`In place of “${name}”`} unsaved={text !== ''} onClose={onClose}>
      <TextField
        label="Your word"
        help="Any language will do. A word that you rarely say in talk works best."
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={choose}
        error={error}
      />
      <Button kind="primary" icon="mic" label="Teach this word" onPress={choose} />
    </BottomSheet>
  );
}
