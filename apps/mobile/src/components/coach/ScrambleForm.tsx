import { practiceCube } from '@cube-timer/core/coach/beginner/practice.ts';
import { randomScramble } from '@cube-timer/core/cube';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { Inline } from '../../ui/layout';

interface ScrambleFormProps {
  detail: string;
  onScramble: (scramble: string) => void;
}

export function ScrambleForm({ detail, onScramble }: ScrambleFormProps): ReactElement {
  const [offered] = useState(() => randomScramble(Math.random));
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { scramble: offered },
  });
  const submit = handleSubmit(({ scramble }) => {
    const { error } = practiceCube(scramble);
    if (error === undefined) onScramble(scramble);
    else setError('scramble', { message: error });
  });
  return (
    <Card title="Practise from a scramble" detail={detail}>
      <FormField
        control={control}
        name="scramble"
        label="Scramble"
        multiline
        numberOfLines={3}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Inline>
        <Button
          grow
          label="New scramble"
          onPress={() => reset({ scramble: randomScramble(Math.random) })}
        />
        <Button grow label="Practise" onPress={() => void submit()} />
      </Inline>
    </Card>
  );
}
