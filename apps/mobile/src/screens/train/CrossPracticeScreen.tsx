import { bestWhiteCross, type WhiteCross } from '@cube-timer/core/cross';
import { NotationError } from '@cube-timer/core/cube';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../../flows/app-navigation';
import type { ScreenProps } from '../../types/routes';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { CrossPractice } from './cross/CrossPractice';
import { CrossSolution } from './cross/CrossSolution';
import { parseTarget } from './target-param';

/** An imported solve can hold any text as its scramble. */
function crossOrError(scramble: string): WhiteCross | NotationError {
  try {
    return bestWhiteCross(scramble);
  } catch (error) {
    if (error instanceof NotationError) return error;
    throw error;
  }
}

function BestCross({ scramble }: { scramble: string }): ReactElement {
  const navigation = useAppNavigation();
  const cross = useMemo(() => crossOrError(scramble), [scramble]);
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
