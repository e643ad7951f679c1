import { formatCount } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { activeDays } from '../../store/active-days';
import {
  sessionSolves,
  useFromRecords,
  useHistoryLoaded,
  useRecordList,
} from '../../store/records';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { TwoPanes } from '../../ui/layout';
import { BadgesCard } from './BadgesCard';
import { PersonalBestsCard } from './PersonalBestsCard';
import { StagesCard } from './StagesCard';

function countEverySolve(): number {
  return sessionSolves
    .sessionIds()
    .reduce((sum, id) => sum + sessionSolves.of(id).solves.length, 0);
}

/** The current session may be the only empty one, so it points to the rest. */
export function EmptySession({
  sessionId,
  ready,
}: {
  sessionId: string;
  ready: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const loaded = useHistoryLoaded();
  const elsewhere = useFromRecords(countEverySolve);
  const hasBadges = useRecordList('badge').length > 0;
  const hasPractised = useFromRecords(() => loaded && activeDays().longestStreak() > 0);
  if (!loaded) return <EmptyNotice title="Loading your solves…" />;
  const notice = (
    <EmptyNotice
      title="No solves yet — start timing."
      action={{ label: 'Open the timer', onPress: () => openTab(navigation, 'Timer') }}
    />
  );
  if (elsewhere === 0)
    return hasPractised || hasBadges ? <TwoPanes first={notice} second={<BadgesCard />} /> : notice;
  return (
    <TwoPanes
      first={
        <>
          <Card
            title={`${formatCount(elsewhere, 'solve')} in other sessions`}
            detail="Averages and charts are for one session, and this one is empty."
          >
            <Button label="Choose a session" onPress={() => navigation.navigate('Sessions')} />
          </Card>
          {notice}
        </>
      }
      second={
        ready && (
          <>
            <PersonalBestsCard />
            <StagesCard sessionId={sessionId} />
            <BadgesCard />
          </>
        )
      }
    />
  );
}
