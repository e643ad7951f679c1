import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ExportReminder } from '../../components/import/ExportReminder';
import { useAppNavigation } from '../../flows/app-navigation';
import { useStatsReady } from '../../flows/stats';
import { useCurrentSession } from '../../store/current-session';
import { useSessionSolves } from '../../store/records';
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

function SessionStats({ sessionId }: { sessionId: string }): ReactElement {
  const { solves } = useSessionSolves(sessionId);
  const ready = useStatsReady();
  // The averages show at once, and the cards below them follow without holding up the tab.
  const whole = useDeferredValue(ready, false) && ready;
  if (solves.length === 0) return <EmptySession sessionId={sessionId} ready={whole} />;
  return (
    <TwoPanes
      first={
        <>
          <AveragesCard sessionId={sessionId} ready={ready} />
          {whole && (
            <>
              <StagesCard sessionId={sessionId} />
              <TodayCard sessionId={sessionId} />
              <WeakestStageCard />
            </>
          )}
        </>
      }
      second={
        whole && (
          <>
            <TimesCard sessionId={sessionId} />
            <SplitsCard sessionId={sessionId} />
            <LatestSolvesCard sessionId={sessionId} />
            <PersonalBestsCard />
            <BadgesCard />
          </>
        )
      }
    />
  );
}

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
