import { casesWithIds } from '@cube-timer/core/cases';
import type { ReactElement } from 'react';
import { useHistoryLoaded } from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { DrillRun } from './drill/DrillRun';
import { parseTarget } from './target-param';

const TITLE_MAX_CHARS = 40;
const MODES = ['teach', 'timed'] as const;

export function DrillScreen({ route: { params }, navigation }: ScreenProps<'Drill'>): ReactElement {
  const loaded = useHistoryLoaded();
  // A link can leave out any parameter, or give it twice.
  const named = String(params?.caseIds ?? '').split(',');
  const caseIds = casesWithIds([...new Set(named)]).map(({ id }) => id);
  const title = String(params?.title || 'Drill').slice(0, TITLE_MAX_CHARS);
  const target = parseTarget(params?.target);
  if (caseIds.length > 0 && loaded) {
    const mode = MODES.find((each) => each === params.mode);
    const request = { caseIds, title, target, mode, firstLook: params.look === 'first' };
    return <DrillRun key={JSON.stringify(request)} request={request} />;
  }
  return (
    <Page title={title}>
      {caseIds.length > 0 ? (
        <EmptyNotice title="Reading your history" detail="The drill follows in a moment." />
      ) : (
        <EmptyNotice
          title="No cases to drill"
          detail="This link names none of the 119 cases."
          action={{ label: 'Pick cases', onPress: () => navigation.replace('PickCases') }}
        />
      )}
    </Page>
  );
}
