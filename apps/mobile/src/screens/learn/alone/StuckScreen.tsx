import { beginnerSteps, pictureWin, stepNumbered } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { ChoiceOfWays, SubHeading } from '../../../components/coach/parts';
import { useOwnColours } from '../../../flows/own-colours';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Page } from '../../../ui/Page';
import { CasePicker } from '../steps/CasePicker';
import { PictureChoices } from '../steps/PictureChoices';

/** The pictures come first: of a step's cases, or of the steps if it isn't known which they are on. */
export function StuckScreen({ route, navigation }: ScreenProps<'Stuck'>): ReactElement {
  const step = useOwnColours(stepNumbered(route.params?.step ?? ''));
  const steps = useOwnColours(beginnerSteps);
  const openStep = (number: number): void => navigation.push('Stuck', { step: String(number) });
  return (
    <Page
      title={step ? `Stuck on step ${step.number}?` : 'Stuck?'}
      footer={
        <ChoiceOfWays
          main={{
            label: 'Scan my cube',
            onPress: () => navigation.navigate('Scan', { method: 'beginner' }),
          }}
          other={{ label: 'The seven steps', onPress: () => navigation.navigate('Reminder') }}
        />
      }
    >
      {step ? (
        <CasePicker
          step={step}
          onPick={(caseId) =>
            navigation.navigate('StepCase', { step: String(step.number), caseId })
          }
        />
      ) : (
        <>
          <SubHeading>How far have you got?</SubHeading>
          <AppText tone="muted">Tap the last thing that you finished.</AppText>
          <PictureChoices
            choices={steps.slice(0, -1).map((finished) => ({
              ...pictureWin(finished),
              label: finished.title,
              onPress: () => openStep(finished.number + 1),
            }))}
          />
          <Button label="None of these yet" onPress={() => openStep(1)} />
        </>
      )}
    </Page>
  );
}
