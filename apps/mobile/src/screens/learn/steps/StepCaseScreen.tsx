import { applyMoves } from '@cube-timer/core/cube';
import { startingStickers } from '@cube-timer/core/lessons';
import { movesOf } from '@cube-timer/core/playback';
import { casesOfStep, demonstrationOf, stepNumbered } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { NoSuchPage } from '../../../components/NoSuchPage';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { useOwnColours } from '../../../flows/own-colours';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Page } from '../../../ui/Page';
import { Afterwards } from '../../../components/coach/parts';

export function StepCaseScreen({
  route: { params },
  navigation,
}: ScreenProps<'StepCase'>): ReactElement {
  const step = useOwnColours(stepNumbered(params.step));
  const stepCase = step && casesOfStep(step).find(({ id }) => id === params.caseId);
  if (!stepCase) return <NoSuchPage thing="Step" />;

  const { title, text, after, cube } = stepCase;
  const stickers = startingStickers(cube);
  const moves = demonstrationOf(stepCase);
  const lookAgain = (): void =>
    navigation.getState().routes.at(-2)?.name === 'Stuck'
      ? navigation.goBack()
      : navigation.popTo('Step', { step: params.step, part: 'cases' });
  return (
    <Page
      title={title}
      footer={<Button kind="primary" label="Done. Look at my cube again" onPress={lookAgain} />}
    >
      <MoveViewer
        pinned
        stickers={stickers}
        moves={moves}
        view={cube.view}
        caption={step.hold}
        intro={<AppText>{text}</AppText>}
        outcome={after}
        narration={`${step.hold} ${text}`}
      >
        <Afterwards stickers={applyMoves(stickers, movesOf(moves))} view={cube.view} text={after} />
      </MoveViewer>
    </Page>
  );
}
