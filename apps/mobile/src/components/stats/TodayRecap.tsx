import {
  STAGES,
  STAGE_NAMES,
  formatChange,
  formatTime,
  formatWhole,
} from '@cube-timer/core/results';
import { recapOf, type Recap } from '@cube-timer/core/stats/recap.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { nowItem, usePath } from '../../flows/path';
import { useSolveStats } from '../../flows/stats';
import { useCurrentSession } from '../../store/current-session';
import { useHistoryLoaded } from '../../store/records';
import { useToday } from '../../store/today';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Figure, changeTone } from '../../ui/charts/Figure';
import { SplitStrip } from '../../ui/charts/SplitStrip';
import { Column, Inline } from '../../ui/layout';
import { StageDot } from '../../ui/timer/SplitTimes';
import { ShareButton } from '../share/ShareButton';

function RecapStages({ stages }: { stages: NonNullable<Recap['stages']> }): ReactElement {
  return (
    <Column gap="sm">
      <SplitStrip splitsMs={STAGES.map((stage) => stages[stage].ms)} />
      <Inline wrap gap="xs">
        {STAGES.map((stage) => {
          const { ms, change } = stages[stage];
          return (
            <View key={stage} accessible testID={`recap-${stage}`} style={styles.stage}>
              <Inline gap="xs">
                <StageDot stage={stage} />
                <AppText variant="caption" tone="muted">
                  {STAGE_NAMES[stage]}
                </AppText>
              </Inline>
              <AppText tabular>{formatTime(ms)}</AppText>
              {change && (
                <AppText variant="caption" tabular bold={change.clear} tone={changeTone(change)}>
                  {formatChange(change.byMs)}
                </AppText>
              )}
            </View>
          );
        })}
      </Inline>
    </Column>
  );
}

export interface TodayRecapProps {
  /** Called before it opens another screen, for a sheet to close itself. */
  onLeave?: () => void;
}

function RecapAdvice({ recap, onLeave }: TodayRecapProps & { recap: Recap }): ReactElement {
  const navigation = useAppNavigation();
  const path = usePath();
  const { stages, slipped } = recap;
  const now = nowItem(path);
  const notes = [
    stages?.cross.change && 'Against the days before.',
    slipped && `${STAGE_NAMES[slipped]} slipped today.`,
    path.weakest !== 'none' && `${STAGE_NAMES[path.weakest]} is your weakest stage.`,
  ].filter(Boolean);
  return (
    <>
      {notes.length > 0 && (
        <AppText variant="caption" tone="muted">
          {notes.join(' ')}
        </AppText>
      )}
      <Inline>
        <Button
          grow
          kind="primary"
          label={`Practise: ${now.title}`}
          onPress={() => {
            onLeave?.();
            now.open(navigation);
          }}
        />
        <ShareButton kind="outline" label="Share today’s recap" subject={{ recap }} />
      </Inline>
    </>
  );
}

/** Today's solves, summed up. It has no frame or title, and is empty on a day with no solves. */
export function TodayRecap({ onLeave }: TodayRecapProps): ReactElement | null {
  const sessionId = useCurrentSession()?.id ?? '';
  const today = useToday();
  const loaded = useHistoryLoaded();
  const stats = useSolveStats();
  const recap = loaded ? recapOf(stats, stats.peersOf(sessionId), today) : null;
  if (!recap) return null;
  const { solves, meanMs, bestMs, stages } = recap;
  return (
    <Column role="group" aria-label="Today’s recap">
      <Inline wrap gap="xs">
        <Figure
          label={solves.length === 1 ? 'Solve' : 'Solves'}
          value={formatWhole(solves.length)}
          testID="recap-count"
        />
        <Figure label="Mean" value={formatTime(meanMs)} testID="recap-mean" />
        <Figure label="Best" value={formatTime(bestMs)} testID="recap-best" />
      </Inline>
      {stages && <RecapStages stages={stages} />}
      <RecapAdvice recap={recap} onLeave={onLeave} />
    </Column>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, minWidth: 64 } });
