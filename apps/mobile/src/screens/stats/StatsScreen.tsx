import type { Session } from '@cube-timer/shared/records';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { useStatsReady } from '../../flows/stats';
import { useCurrentSession } from '../../store/current-session';
import { useSessionSolves } from '../../store/records';
import { solveStats } from '../../store/solve-stats';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { AveragesCard } from './AveragesCard';
import { BadgesCard } from './BadgesCard';
import { EmptySession } from './EmptySession';
import { PersonalBestsCard } from './PersonalBestsCard';
import { SolveRow } from './SolveRow';
import { SplitsCard } from './SplitsCard';
import { TimesCard } from './TimesCard';
import { WeakestStageCard } from './WeakestStageCard';

const LATEST_SOLVES = 5;

function SessionStats({ sessionId }: { sessionId: Session['id'] }): ReactElement {
  const navigation = useAppNavigation();
  const { solves } = useSessionSolves(sessionId);
  const ready = useStatsReady();
  if (solves.length === 0) return <EmptySession ready={ready} />;
  const tally = ready ? solveStats.tally(sessionId) : null;
  return (
    <TwoPanes
      first={
        <>
          <AveragesCard solves={solves} tally={tally} />
          {tally && <TimesCard tally={tally} />}
          {ready && <SplitsCard sessionId={sessionId} />}
          {ready && <WeakestStageCard />}
        </>
      }
      second={
        ready && (
          <>
            <Card title="Latest solves">
              <View>
                {solves
                  .slice(-LATEST_SOLVES)
                  .reverse()
                  .map((solve, back) => (
                    <SolveRow key={solve.id} solve={solve} number={solves.length - back} />
                  ))}
              </View>
              <Button
                label="All solves"
                onPress={() => navigation.navigate('SolveList', { sessionId })}
              />
            </Card>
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
      {isOpenTab && <SessionStats sessionId={session?.id ?? ''} />}
    </Page>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: '55%' } });
