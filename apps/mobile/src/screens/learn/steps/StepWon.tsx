import { beginnerSteps, type Win } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { HandsFreeScope } from '../../../components/viewer/hands-free';
import { SpokenPaging } from '../../../components/viewer/VoiceOptions';
import { useOwnColours } from '../../../flows/own-colours';
import { Button } from '../../../ui/Button';
import { Occasion } from './Occasion';
import { StepTrack } from './StepTrack';

interface StepWonProps {
  /** Of any step but the last. */
  win: Win;
  onNext: () => void;
  /** For someone who said too soon that their cube matched. */
  onNotYet: () => void;
}

export function StepWon({ win: { done, ...win }, onNext, onNotYet }: StepWonProps): ReactElement {
  const next = useOwnColours(beginnerSteps[done].title);
  const footer = (
    <>
      <Button kind="primary" label={`Next: ${next}`} onPress={onNext} />
      <Button kind="quiet" label="Not done yet" onPress={onNotYet} />
    </>
  );
  return (
    <Occasion {...win} footer={footer}>
      <StepTrack isDone={(step) => step <= done} />
      <HandsFreeScope>
        <SpokenPaging unobtrusive onNext={onNext} onPrevious={onNotYet} />
      </HandsFreeScope>
    </Occasion>
  );
}
