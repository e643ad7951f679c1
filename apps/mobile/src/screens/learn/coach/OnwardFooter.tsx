import type { ReactElement } from 'react';
import { Banner } from '../../../ui/Banner';
import { ChoiceOfWays, type Way } from '../steps/parts';

interface OnwardFooterProps {
  /** Whether the cube on the screen has made all its moves. */
  played: boolean;
  outcome: string;
  onNext: () => void;
  other: Way;
}

/** The learner's cube matches the picture before the moves too, so a match is asked only after them. */
export function OnwardFooter({ played, outcome, onNext, other }: OnwardFooterProps): ReactElement {
  const label = played ? 'My cube matches' : 'I made the moves';
  return (
    <>
      {played && <Banner tone="success" text={outcome} />}
      <ChoiceOfWays main={{ label, onPress: onNext }} other={other} />
    </>
  );
}
