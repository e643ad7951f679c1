import { STAGE_NAMES } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { LastCubeRow } from '../../../components/coach/LastCubeRow';
import { ScrambleForm } from '../../../components/coach/ScrambleForm';
import { useAppNavigation } from '../../../flows/app-navigation';
import { cfopPlace } from '../../../store/cfop-place';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';

interface ChooseCfopCubeProps {
  problem?: string;
  onResume: () => void;
  onScramble: (scramble: string) => void;
}

export function ChooseCfopCube({
  problem,
  onResume,
  onScramble,
}: ChooseCfopCubeProps): ReactElement {
  const navigation = useAppNavigation();
  const place = cfopPlace.useValue();
  return (
    <Page title="CFOP coach">
      {problem !== undefined && <Banner tone="warning" text={problem} />}
      <AppText>
        See a good solve of your own cube: a shortest cross, each pair and why it comes next, then
        the last layer in the algorithms that you know.
      </AppText>
      {place && (
        <LastCubeRow stickers={place.now} reached={STAGE_NAMES[place.stage]} onPress={onResume} />
      )}
      <TwoPanes
        first={
          <ScrambleForm
            detail="Scramble your cube with white on top and green in front."
            onScramble={onScramble}
          />
        }
        second={
          <Card
            title="Already mixed up, or part solved?"
            detail="Show its six sides to the camera."
          >
            <Button
              icon="camera-outline"
              label="Scan my cube"
              onPress={() => navigation.navigate('Scan', { method: 'cfop' })}
            />
          </Card>
        }
      />
    </Page>
  );
}
