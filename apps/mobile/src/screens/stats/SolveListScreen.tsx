import type { SolveList } from '@cube-timer/core/storage';
import type { Solve } from '@cube-timer/shared/records';
import type { ReactElement } from 'react';
import { VirtualizedList } from 'react-native';
import { useRecord, useSessionSolves } from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { SolveRow, useSolveRowHeight } from './SolveRow';

export function SolveListScreen({ route }: ScreenProps<'SolveList'>): ReactElement {
  const { sessionId } = route.params;
  const list = useSessionSolves(sessionId);
  const session = useRecord('session', sessionId);
  const height = useSolveRowHeight();
  return (
    <Page title={session?.name ?? 'Recovered'} scroll={false}>
      <VirtualizedList<Solve>
        data={list}
        getItemCount={({ solves }: SolveList) => solves.length}
        getItem={({ solves }: SolveList, index) => solves[solves.length - 1 - index]}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        // The list can ask for a row that has just been deleted, before it renders again.
        keyExtractor={(solve: Solve | undefined, index) => solve?.id ?? String(index)}
        renderItem={({ item, index }) =>
          item ? <SolveRow solve={item} number={list.solves.length - index} /> : null
        }
        initialNumToRender={20}
        windowSize={7}
        ListEmptyComponent={<EmptyNotice title="No solves here" />}
      />
    </Page>
  );
}
