import { beginnerSteps, type CoachPlace } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { LastCubeRow } from '../../../components/coach/LastCubeRow';
import { ScrambleForm } from '../../../components/coach/ScrambleForm';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useOwnColours } from '../../../flows/own-colours';
import { useCoachPlace } from '../../../store/coach-place';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';

interface ChooseCubeProps {
  problem?: string;
  onResume: (place: CoachPlace) => void;
  onScramble: (scramble: string) => void;
}

export function ChooseCube({ problem, onResume, onScramble }: ChooseCubeProps): ReactElement {
  const navigation = useAppNavigation();
  const place = useCoachPlace();
  const steps = useOwnColours(beginnerSteps);
  return (
    <Page title="Coach">
      {problem !== undefined && <Banner tone="warning" text={problem} />}
      <AppText>
        The coach shows your own cube, and solves it with you one piece at a time. It uses only the
        seven steps.
      </AppText>
      {place && (
        <LastCubeRow
          stickers={place.now}
          reached={`Step ${place.step}: ${steps[place.step - 1].title}`}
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
              onPress={() => navigation.navigate('Scan', { method: 'beginner' })}
            />
          </Card>
        }
        second={
          <ScrambleForm
            detail="A scramble is a list of moves that mixes up a solved cube. Use this one, or type your own."
            onScramble={onScramble}
          />
        }
      />
    </Page>
  );
}
