import { bestWhiteCross } from '@cube-timer/core/cross';
import { NotationError } from '@cube-timer/core/cube';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../../flows/app-navigation';
import type { ScreenProps } from '../../types/routes';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { CrossPractice } from './practice/CrossPractice';
import { CrossSolution } from './practice/CrossSolution';
import { orNotationError } from './notation-param';
import { parseTarget } from './target-param';

function BestCross({ scramble }: { scramble: string }): ReactElement {
  const navigation = useAppNavigation();
  const cross = useMemo(() => orNotationError(() => bestWhiteCross(scramble)), [scramble]);
  return (
    <Page title="Best white cross">
      {cross instanceof NotationError ? (
        <EmptyNotice
          title="This scramble can’t be read"
          detail={cross.message}
          action={{ label: 'Cross practice', onPress: () => navigation.replace('CrossPractice') }}
        />
      ) : (
        <CrossSolution scramble={scramble} cross={cross} />
      )}
    </Page>
  );
}

export function CrossPracticeScreen({ route }: ScreenProps<'CrossPractice'>): ReactElement {
  const { scramble, target } = route.params ?? {};
  return scramble ? (
    <BestCross scramble={String(scramble)} />
  ) : (
    <CrossPractice target={parseTarget(target)} />
  );
}
