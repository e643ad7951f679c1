import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ExportReminder } from '../../components/import/ExportReminder';
import { useAppNavigation } from '../../flows/app-navigation';
import { StatsRevision, useSolveStats, useStatsReady } from '../../flows/stats';
import { useCurrentSession } from '../../store/current-session';
import { sessionSolves, useFromRecords } from '../../store/records';
import { Button } from '../../ui/Button';
import { TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { AveragesCard } from './AveragesCard';
import { BadgesCard } from './BadgesCard';
import { EmptySession } from './EmptySession';
import { LatestSolvesCard } from './LatestSolvesCard';
import { PersonalBestsCard } from './PersonalBestsCard';
import { SplitsCard } from './SplitsCard';
import { StagesCard } from './StagesCard';
import { TimesCard } from './TimesCard';
import { TodayCard } from './TodayCard';
import { WeakestStageCard } from './WeakestStageCard';

/** Cards that follow an edit once its own result is on screen. */
function LaterCards({ children }: { children: ReactNode }): ReactElement {
  const revision = useDeferredValue(useSolveStats().revision);
  return <StatsRevision value={revision}>{children}</StatsRevision>;
}

const SessionStats = memo(function SessionStats({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const isEmpty = useFromRecords(() => sessionSolves.of(sessionId).solves.length === 0);
  const ready = useStatsReady();
  // The averages show at once, and the cards below them follow without holding up the tab.
  const whole = useDeferredValue(ready, false) && ready;
  if (isEmpty) return <EmptySession sessionId={sessionId} ready={whole} />;
  return (
    <TwoPanes
      first={
        <>
          <AveragesCard sessionId={sessionId} ready={ready} />
          {whole && (
            <LaterCards>
              <StagesCard sessionId={sessionId} />
              <TodayCard sessionId={sessionId} />
              <WeakestStageCard />
            </LaterCards>
          )}
        </>
      }
      second={
        whole && (
          <LaterCards>
            <TimesCard sessionId={sessionId} />
            <SplitsCard sessionId={sessionId} />
            <LatestSolvesCard sessionId={sessionId} />
            <PersonalBestsCard />
            <BadgesCard />
          </LaterCards>
        )
      }
    />
  );
});

export function StatsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const session = useCurrentSession();
  // Behind another tab, the charts would be drawn again after every solve for nobody.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index].name === 'Stats');
  // The navigator's state lags when another screen opens this tab, and its focus doesn't.
  const shown = useIsFocused() || isOpenTab;
  const name = session?.name ?? 'Sessions';
  return (
    <Page
      title="Stats"
      actions={
        <Button
          oneLine
          icon="albums-outline"
          label={name}
          aria-label={`Session: ${name}`}
          onPress={() => navigation.navigate('Sessions')}
          style={styles.picker}
        />
      }
    >
      {shown && <ExportReminder />}
      {shown && <SessionStats sessionId={session?.id ?? ''} />}
    </Page>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: '55%' } });
