import type { ReactElement } from 'react';
import { ScrambleForm } from '../../../components/coach/ScrambleForm';
import { useAppNavigation } from '../../../flows/app-navigation';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';

interface ChooseCfopCubeProps {
  problem?: string;
  onScramble: (scramble: string) => void;
}

export function ChooseCfopCube({ problem, onScramble }: ChooseCfopCubeProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="CFOP coach">
      {problem !== undefined && <Banner tone="warning" text={problem} />}
      <AppText>
        See a good solve of your own cube: a shortest cross, each pair and why it comes next, then
        the last layer in the algorithms that you know.
      </AppText>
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
