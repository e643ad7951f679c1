import { movesOf } from '@cube-timer/core/playback';
import { practiceCube, retold } from '@cube-timer/core/coach/beginner';
import { useState, type ReactElement } from 'react';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { lastLayerColour } from '../../../store/cube-colours';
import { AppText } from '../../../ui/AppText';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';
import { Afterwards } from '../../../components/coach/parts';
import { OnwardFooter } from '../../../components/coach/OnwardFooter';

const DIRECTIONS =
  'Start with a solved cube. Hold white on top and green in front, and make these moves.';

interface PracticeScrambleProps {
  typed: string;
  /** With the scrambled cube, or with nothing to choose another. */
  onLeave: (scrambled?: string) => void;
}

export function PracticeScramble({ typed, onLeave }: PracticeScrambleProps): ReactElement {
  const [made, setMade] = useState(0);
  const lastLayer = lastLayerColour.useValue();
  const cube = practiceCube(typed, lastLayer);
  const directions = retold(DIRECTIONS, lastLayer);
  const another = { label: 'Choose another', onPress: () => onLeave() };
  if (cube.error !== undefined) {
    return (
      <Page title="Coach">
        <EmptyNotice title="That scramble can’t be used" detail={cube.error} action={another} />
      </Page>
    );
  }
  const begin = (): void => onLeave(cube.scrambled);
  return (
    <Page
      title="Mix up your cube"
      footer={
        <OnwardFooter
          played={made === movesOf(cube.scramble).length}
          onNext={begin}
          other={another}
        />
      }
    >
      <MoveViewer
        pinned
        stickers={cube.solved}
        moves={cube.scramble}
        intro={<AppText>{directions}</AppText>}
        narration={directions}
        onPosition={setMade}
        onPastEnd={begin}
      >
        <Afterwards stickers={cube.scrambled} text="Your cube should look like this." />
      </MoveViewer>
    </Page>
  );
}
