import { formatCount, formatTime, isUnproven } from '@cube-timer/core/results';
import {
  AVERAGE_SIZES,
  averageOf,
  resultName,
  trimmedEachSide,
  trimmedFlags,
} from '@cube-timer/core/stats';
import { placeOfSolve } from '@cube-timer/core/storage';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ShareButton } from '../../components/share/ShareButton';
import { useHistoryLoaded, useRecord, useSessionSolves } from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { SolveRow } from './SolveRow';

/** Any larger, and a time of over a minute would break in two on a small phone. */
const TIME_MAX_SCALE = 1.2;

/** The solves of the average that ends with this one. */
export function AverageScreen({ route, navigation }: ScreenProps<'Average'>): ReactElement {
  const size = AVERAGE_SIZES.find((each) => String(each) === route.params.size);
  const last = useRecord('solve', route.params.solveId);
  const session = useRecord('session', last?.sessionId ?? '');
  const { solves: all } = useSessionSolves(last?.sessionId ?? '');
  const loaded = useHistoryLoaded();
  const end = last ? placeOfSolve(all, last) + 1 : 0;
  if (!loaded || !size || end < size) {
    return (
      <Page title="Average">
        {loaded ? (
          <EmptyNotice
            title="This average isn’t here"
            detail="One of its solves was deleted, or is on another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <Waiting />
        )}
      </Page>
    );
  }
  const solves = all.slice(end - size, end);
  const trimmed = trimmedFlags(solves);
  const trim = trimmedEachSide(size);
  const ends = trim === 1 ? 'The best and the worst' : `The ${trim} best and ${trim} worst`;
  return (
    <Page title={resultName(size)} actions={<ShareButton subject={{ solves }} />}>
      <View>
        <AppText
          variant="stage"
          tabular
          centred
          maxFontSizeMultiplier={TIME_MAX_SCALE}
          testID="average-time"
        >
          {formatTime(averageOf(solves))}
        </AppText>
        <AppText variant="label" tone="muted" centred>
          {session?.name ?? 'Recovered'} · {formatCount(size, 'solve')}
        </AppText>
        <AppText variant="label" tone="muted" centred>
          {ends} are trimmed.
        </AppText>
      </View>
      {solves.some(isUnproven) && (
        <Banner text="This holds a doubtful solve or a retry, so it is no best." />
      )}
      <View>
        {solves.map((solve, index) => (
          <SolveRow
            key={solve.id}
            solve={solve}
            number={end - size + index + 1}
            trimmed={trimmed[index]}
          />
        ))}
      </View>
    </Page>
  );
}
