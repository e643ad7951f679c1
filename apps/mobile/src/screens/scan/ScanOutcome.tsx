import {
  beginnerSteps,
  planForStickers,
  type CoachInstruction,
} from '@cube-timer/core/coach/beginner';
import { startFromStickers, type CoachMethod } from '@cube-timer/core/coach/cfop';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { useUsualMethod } from '../../flows/cfop-solver';
import { closeSolvedCube } from '../../flows/first-solve';
import { useLearnColoursOf, useOwnColours } from '../../flows/own-colours';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Selector, type Choice } from '../../ui/Selector';
import { CfopOutcome } from './CfopOutcome';
import { OutcomePage, type OutcomeProps } from './OutcomePage';

const METHODS: readonly Choice<CoachMethod>[] = [
  { value: 'beginner', label: 'Seven steps' },
  { value: 'cfop', label: 'CFOP' },
];

function NextInstruction({ next }: { next: CoachInstruction }): ReactElement {
  const navigation = useAppNavigation();
  const step = String(next.step);
  return (
    <>
      <Card testID="next-instruction" title={`Next: ${next.title}`}>
        <AppText>
          {next.hold} {next.why}
        </AppText>
        <AppText bold>{next.actions.map(({ words }) => words).join(' ')}</AppText>
      </Card>
      <Button label={`Learn step ${step}`} onPress={() => navigation.navigate('Step', { step })} />
    </>
  );
}

/** Where a legal cube stands in the seven steps, and the first thing to do with it. */
function BeginnerOutcome({ stickers, ...frame }: OutcomeProps): ReactElement {
  const timerParams = useUsualMethod() === 'beginner' ? ({ mode: 'beginner' } as const) : undefined;
  const navigation = useAppNavigation();
  const next = useMemo(() => planForStickers(stickers).at(0), [stickers]);
  useEffect(() => {
    if (!next) closeSolvedCube();
  }, [next]);
  const onward = next
    ? { label: 'Show me, on my cube', onPress: () => navigation.popTo('Coach', { stickers }) }
    : { label: 'Time a solve', onPress: () => openTab(navigation, 'Timer', timerParams) };
  const steps = useOwnColours(beginnerSteps);
  const total = steps.length;
  return (
    <OutcomePage
      {...frame}
      stickers={next?.held ?? stickers}
      title={next ? `You are on step ${next.step}` : 'Your cube is solved'}
      detail={next ? steps[next.step - 1].title : 'Mix it up and solve it again.'}
      progress={{ label: 'Steps done', done: next ? next.step - 1 : total, total }}
      onward={onward}
    >
      {next && <NextInstruction next={next} />}
    </OutcomePage>
  );
}

/** Opens in the method that was asked for, or else the user's own, with the other a tap away. */
export function ScanOutcome({
  asked,
  ...outcome
}: OutcomeProps & { asked?: string }): ReactElement {
  const usual = useUsualMethod();
  const [method, setMethod] = useState(
    METHODS.find(({ value }) => value === asked)?.value ?? usual,
  );
  const isSolved = startFromStickers(outcome.stickers).error !== undefined;
  // Plain faces could have been shown in any order, so they say nothing of which is opposite which.
  useLearnColoursOf(isSolved ? undefined : outcome.stickers);
  if (isSolved) return <BeginnerOutcome {...outcome} />;
  const Outcome = method === 'cfop' ? CfopOutcome : BeginnerOutcome;
  const picker = <Selector label="Method" choices={METHODS} value={method} onChange={setMethod} />;
  return <Outcome {...outcome} methodPicker={picker} />;
}
