import { STAGES, STAGE_NAMES } from '@cube-timer/core/results';
import { solveOrder, type SolveSort } from '@cube-timer/core/stats/solve-order.ts';
import type { SolveList } from '@cube-timer/core/storage';
import type { Solve } from '@cube-timer/shared/records';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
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

interface Order {
  sort: SolveSort;
  reversed: boolean;
}

interface SortedSolvesProps extends Order {
  list: SolveList;
  onOrder: (order: Order) => void;
}

const SortedSolves = memo(function SortedSolves({
  list,
  sort,
  reversed,
  onOrder,
}: SortedSolvesProps): ReactElement {
  const height = useSolveRowHeight();
  const indexOf = useMemo(() => solveOrder(list.solves, sort, reversed), [list, sort, reversed]);
  const hasSplits = useMemo(() => list.solves.some(({ splitsMs }) => splitsMs), [list]);
  const stage = STAGES.find((each) => each === sort);
  return (
    <>
      {list.solves.length > 1 && (
        <Selector
          label="Sort by"
          choices={hasSplits ? [...SORTS, ...STAGE_SORTS] : SORTS}
          value={sort}
          onChange={(chosen) => onOrder({ sort: chosen, reversed: false })}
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
    </>
  );
});

export function SolveListScreen({ route }: ScreenProps<'SolveList'>): ReactElement {
  const { sessionId } = route.params;
  // A solve is edited on a screen over this one, which shouldn't wait for a hundred rows.
  const list = useDeferredValue(useSessionSolves(sessionId));
  const session = useRecord('session', sessionId);
  const [order, setOrder] = useState<Order>({ sort: 'date', reversed: false });
  const { sort, reversed } = order;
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
            onPress={() => setOrder({ sort, reversed: !reversed })}
          />
        )
      }
    >
      <SortedSolves list={list} {...order} onOrder={setOrder} />
    </Page>
  );
}
