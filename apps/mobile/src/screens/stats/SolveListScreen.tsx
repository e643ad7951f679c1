import { STAGES, STAGE_NAMES } from '@cube-timer/core/results';
import { solveOrder, type SolveSort } from '@cube-timer/core/stats/solve-order.ts';
import type { Solve } from '@cube-timer/shared/records';
import { useMemo, useState, type ReactElement } from 'react';
import { VirtualizedList } from 'react-native';
import { useRecord, useSessionSolves } from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { Button } from '../../ui/Button';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { Selector, type Choice } from '../../ui/Selector';
import { SolveRow, useSolveRowHeight } from './SolveRow';

const SORTS: Choice<SolveSort>[] = [
  { value: 'date', label: 'Date' },
  { value: 'time', label: 'Time' },
];
const STAGE_SORTS = STAGES.map((stage) => ({ value: stage, label: STAGE_NAMES[stage] }));

export function SolveListScreen({ route }: ScreenProps<'SolveList'>): ReactElement {
  const { sessionId } = route.params;
  const list = useSessionSolves(sessionId);
  const session = useRecord('session', sessionId);
  const height = useSolveRowHeight();
  const [sort, setSort] = useState<SolveSort>('date');
  const [reversed, setReversed] = useState(false);
  const indexOf = useMemo(() => solveOrder(list.solves, sort, reversed), [list, sort, reversed]);
  const hasSplits = useMemo(() => list.solves.some(({ splitsMs }) => splitsMs), [list]);
  const stage = STAGES.find((each) => each === sort);
  const direction = (sort === 'date' ? ['Latest', 'Oldest'] : ['Fastest', 'Slowest'])[
    Number(reversed)
  ];
  const sortable = list.solves.length > 1;
  return (
    <Page
      title={session?.name ?? 'Recovered'}
      scroll={false}
      actions={
        sortable && (
          <Button
            kind="quiet"
            icon="swap-vertical"
            label={`${direction} first`}
            accessibilityHint="Reverses the order."
            onPress={() => setReversed(!reversed)}
          />
        )
      }
    >
      {sortable && (
        <Selector
          label="Sort by"
          choices={hasSplits ? [...SORTS, ...STAGE_SORTS] : SORTS}
          value={sort}
          onChange={(chosen) => {
            setSort(chosen);
            setReversed(false);
          }}
        />
      )}
      <VirtualizedList<Solve>
        // A new order starts from its top.
        key={`${sort} ${reversed}`}
        data={list}
        getItemCount={() => list.solves.length}
        getItem={(_, row) => list.solves[indexOf(row)]}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        // The list can ask for a row that has just been deleted, before it renders again.
        keyExtractor={(solve: Solve | undefined, index) => solve?.id ?? String(index)}
        renderItem={({ item, index }) =>
          item ? <SolveRow solve={item} number={indexOf(index) + 1} stage={stage} /> : null
        }
        initialNumToRender={16}
        windowSize={7}
        ListEmptyComponent={<EmptyNotice title="No solves here" />}
      />
    </Page>
  );
}
