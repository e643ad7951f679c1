import { formatResult, formatTime } from '@cube-timer/core/results';
import { countdownFromMs, formatCountdown, type TournamentState } from '@cube-timer/core/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sendTournament } from '../../flows/timer/timer-input';
import { touchTimeMs } from '../../lib/device/solve-clock';
import { useTimerState } from '../../store/timer-state';
import { useUserProfile } from '../../store/user-profile';
import { AppText, type Tone } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { RunningClock } from '../../ui/timer/RunningClock';
import { InspectionBar } from './InspectionBar';
import { RunFrame } from './RunFrame';
import { useClockSize } from './timer-fit';

const PHASES: Record<TournamentState['phase'], { hint: string; tone?: Tone }> = {
  idle: { hint: '' },
  inspecting: { hint: 'Hold both thumbs' },
  holding: { hint: 'Keep holding', tone: 'warning' },
  ready: { hint: 'Let go to start', tone: 'success' },
  running: { hint: 'Both thumbs to stop' },
  stopped: { hint: '' },
};

function TournamentClock({ state }: { state: TournamentState }): ReactElement {
  const look = { size: useClockSize('tournament', 'running'), tone: PHASES[state.phase].tone };
  const fromMs = countdownFromMs(state);
  if (fromMs !== null) {
    return <RunningClock key="countdown" startedAtMs={fromMs} format={formatCountdown} {...look} />;
  }
  if (state.phase === 'running') return <RunningClock startedAtMs={state.startedAtMs} {...look} />;
  const text = state.phase === 'stopped' ? formatResult(state.timing) : formatTime(0);
  return <ClockDigits text={text} {...look} />;
}

export function TournamentRun(): ReactElement {
  const state = useTimerState(({ tournament }) => tournament);
  const fromMs = countdownFromMs(state);
  return (
    <RunFrame
      above={fromMs !== null && <InspectionBar fromMs={fromMs} />}
      clock={<TournamentClock state={state} />}
      hint={PHASES[state.phase].hint}
    />
  );
}

/** Begins the countdown with both hands free for the cube. */
export function InspectButton(): ReactElement {
  const { inspection } = useUserProfile();
  return (
    <View style={styles.control}>
      {inspection ? (
        <Button
          kind="primary"
          icon="eye-outline"
          label="Inspect"
          onPress={(event) => sendTournament({ type: 'inspect', atMs: touchTimeMs(event) })}
        />
      ) : (
        <AppText variant="caption" tone="muted" centred>
          Inspection is off in Settings
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'center', minWidth: 160 },
});
