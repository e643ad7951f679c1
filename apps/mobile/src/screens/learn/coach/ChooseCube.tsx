import { randomScramble } from '@cube-timer/core/cube';
import { beginnerSteps, practiceCube, type CoachPlace } from '@cube-timer/core/coach/beginner';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useCoachPlace } from '../../../store/coach-place';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { FormField } from '../../../ui/FormField';
import { Inline, TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { LinkRow } from '../../../ui/rows';

const THUMBNAIL_SIZE = 56;

interface ChooseCubeProps {
  problem?: string;
  onResume: (place: CoachPlace) => void;
  onScramble: (scramble: string) => void;
}

function ScrambleForm({ onScramble }: Pick<ChooseCubeProps, 'onScramble'>): ReactElement {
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
    <Card
      title="Practise from a scramble"
      detail="A scramble is a list of moves that mixes up a solved cube. Use this one, or type your own."
    >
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

export function ChooseCube({ problem, onResume, onScramble }: ChooseCubeProps): ReactElement {
  const navigation = useAppNavigation();
  const place = useCoachPlace();
  return (
    <Page title="Coach">
      {problem !== undefined && <Banner tone="warning" text={problem} />}
      <AppText>
        The coach shows your own cube, and solves it with you one piece at a time. It uses only the
        seven steps.
      </AppText>
      {place && (
        <LinkRow
          label="Carry on with your last cube"
          help={`Step ${place.step}: ${beginnerSteps[place.step - 1].title}`}
          leading={<CubePicture stickers={place.now} size={THUMBNAIL_SIZE} label={null} />}
          onPress={() => onResume(place)}
        />
      )}
      <TwoPanes
        first={
          <Card title="Is your cube mixed up?" detail="Show its six sides to the camera.">
            <Button
              kind="primary"
              icon="camera-outline"
              label="Scan my cube"
              onPress={() => navigation.navigate('Scan')}
            />
          </Card>
        }
        second={<ScrambleForm onScramble={onScramble} />}
      />
    </Page>
  );
}
