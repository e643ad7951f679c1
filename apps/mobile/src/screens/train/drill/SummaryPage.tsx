import { findCase, type AlgCase } from '@cube-timer/core/cases';
import { formatCount, formatTime } from '@cube-timer/core/results';
import { reviewDay, slowCaseIds, summariseDrill, type DrillTally } from '@cube-timer/core/training';
import { drillCard } from '@cube-timer/core/training/drill-card.ts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import type { Turn } from '../../../flows/train/answers';
import { drillParams, type DrillRequest } from '../../../flows/train/open';
import { deviceClock } from '../../../lib/device/clock';
import { useCaseProgress } from '../../../store/case-progress';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { StatusChip } from '../../../ui/cases/StatusChip';
import { Inline } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { LinkRow } from '../../../ui/rows';
import { LastAnswer } from './LastAnswer';
import type { Showing } from '../../../flows/train/drill';

const DIAGRAM_SIZE = 44;

function whenWords(day: string): string {
  const days = differenceInCalendarDays(parseISO(day), deviceClock.wallMs());
  if (days > 1) return `in ${days} days`;
  return days === 1 ? 'tomorrow' : 'today';
}

function CaseResult({
  caseId,
  firstLook,
  ...tally
}: DrillTally & { caseId: string; firstLook: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { algCase, title, byEdges } = drillCard(findCase(caseId) as AlgCase, firstLook);
  const progress = useCaseProgress()(caseId);
  const { status, nextDueAt } = progress;
  const reviewAt = reviewDay(progress);
  const facts = [
    `${tally.correct} of ${tally.attempts}`,
    tally.meanMs !== null && `mean ${formatTime(tally.meanMs)}`,
    nextDueAt !== null && `due ${whenWords(nextDueAt)}`,
    reviewAt !== null && reviewAt !== nextDueAt && `with a review ${whenWords(reviewAt)}`,
  ];
  return (
    <LinkRow
      label={title}
      help={facts.filter(Boolean).join(', ')}
      leading={<CaseDiagram decorative algCase={algCase} byEdges={byEdges} size={DIAGRAM_SIZE} />}
      trailing={<StatusChip status={status} />}
      onPress={() => navigation.navigate('CaseDetail', { caseId })}
    />
  );
}

interface SummaryPageProps {
  request: DrillRequest;
  turn: Turn<Showing>;
  onUndo: () => void;
  onResume: () => void;
}

export function SummaryPage({ request, turn, onUndo, onResume }: SummaryPageProps): ReactElement {
  const navigation = useAppNavigation();
  const { attempts, correct, meanMs, cases, missedCaseIds } = summariseDrill(turn.task.drill);
  const { firstLook = false } = request;
  const slow = slowCaseIds(cases);
  const drillAgain = (next: DrillRequest): void =>
    navigation.replace('Drill', drillParams({ ...next, firstLook }));
  return (
    <Page
      title="Summary"
      footer={
        <>
          <LastAnswer turn={turn} onUndo={onUndo} />
          <Inline>
            <Button grow label="Keep going" onPress={onResume} />
            <Button grow kind="primary" label="Done" onPress={() => navigation.goBack()} />
          </Inline>
        </>
      }
    >
      <View>
        <AppText variant="hint">{`${correct} of ${attempts} correct`}</AppText>
        <AppText tone="muted">
          {formatCount(cases.length, 'case')}
          {meanMs !== null && `, mean time ${formatTime(meanMs)}`}
        </AppText>
      </View>
      {missedCaseIds.length > 0 && (
        <Button
          label={`Drill ${formatCount(missedCaseIds.length, 'missed case')}`}
          onPress={() => drillAgain({ caseIds: missedCaseIds, title: 'Missed cases' })}
        />
      )}
      {slow.length > 0 && (
        <Button
          label={`Drill ${formatCount(slow.length, 'slow case')}`}
          onPress={() => drillAgain({ caseIds: slow, title: 'Slow cases', mode: 'timed' })}
        />
      )}
      <View>
        {cases.map((result) => (
          <CaseResult key={result.caseId} {...result} firstLook={firstLook} />
        ))}
      </View>
    </Page>
  );
}
