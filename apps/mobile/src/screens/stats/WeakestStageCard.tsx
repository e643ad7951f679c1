import {
  REFERENCE_SHARES,
  WEAKEST_STAGE_MIN_SOLVES,
  summariseStages,
} from '@cube-timer/core/stats';
import { STAGE_NAMES } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { useSolveStats } from '../../flows/stats';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';

const percent = (share: number): string => `${Math.round(share * 100)}%`;

export function WeakestStageCard(): ReactElement {
  const navigation = useAppNavigation();
  const { weakest, meanShare, solveCount } = summariseStages(useSolveStats().recentSplitSolves());
  if (weakest === 'none') {
    return (
      <Card
        title="Weakest stage"
        detail={`It shows after ${WEAKEST_STAGE_MIN_SOLVES} voice solves with splits. You have ${solveCount}.`}
      />
    );
  }
  return (
    <Card
      title={`Weakest stage: ${STAGE_NAMES[weakest]}`}
      detail={`It took ${percent(meanShare[weakest])} of your last ${solveCount} voice solves. A balanced solve gives it ${percent(REFERENCE_SHARES[weakest])}.`}
    >
      <Button label="Open today’s routine" onPress={() => openTab(navigation, 'Train')} />
    </Card>
  );
}
