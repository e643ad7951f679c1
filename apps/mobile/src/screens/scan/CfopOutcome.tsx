import { cfopPages, crossColourOf, placeWords, solverWith } from '@cube-timer/core/coach/cfop';
import { STAGES } from '@cube-timer/core/results';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../../flows/app-navigation';
import { useRepertoire } from '../../flows/cfop-solver';
import { crossColour, tryFirst } from '../../store/cfop-coach-options';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { OutcomePage, type OutcomeProps } from './OutcomePage';

/** Where an unsolved cube stands in the four stages, and the first thing to do with it. */
export function CfopOutcome({ stickers, ...frame }: OutcomeProps): ReactElement {
  const navigation = useAppNavigation();
  const { knownIds, ownAlgorithms } = useRepertoire();
  const next = useMemo(() => {
    const cross = crossColourOf(stickers, crossColour.get());
    const [first] = cfopPages(stickers, cross, solverWith(knownIds, ownAlgorithms));
    return first;
  }, [stickers, knownIds, ownAlgorithms]);
  const asks = tryFirst.useValue();
  const prompt = asks ? next.prompts.at(0) : undefined;
  const { title, news } = placeWords([next], 0);
  return (
    <OutcomePage
      {...frame}
      stickers={next.before}
      title={`You are on ${next.stage === 'cross' ? 'the cross' : title}`}
      detail={news ?? 'It is the first of four stages.'}
      progress={{ label: 'Stages done', done: STAGES.indexOf(next.stage), total: STAGES.length }}
      onward={{
        label: 'Show me, on my cube',
        onPress: () => navigation.popTo('CfopCoach', { stickers }),
      }}
    >
      <Card testID="next-instruction" title={`Next: ${(prompt ?? next).title}`}>
        <AppText>
          {next.hold.words} {prompt?.text ?? next.why}
        </AppText>
        {!prompt && <AppText bold>{next.recipe}</AppText>}
      </Card>
    </OutcomePage>
  );
}
