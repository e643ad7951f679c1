import type { ReactElement } from 'react';
import { ChoiceOfWays, type Way } from './parts';

interface OnwardFooterProps {
  /** Whether the cube on the screen has made all its moves. */
  played: boolean;
  onNext: () => void;
  other: Way;
}

/** The learner's cube matches the picture before the moves too, so a match is asked only after them. */
export function OnwardFooter({ played, onNext, other }: OnwardFooterProps): ReactElement {
  const label = played ? 'My cube matches' : 'I made the moves';
  return <ChoiceOfWays main={{ label, onPress: onNext }} other={other} />;
}
