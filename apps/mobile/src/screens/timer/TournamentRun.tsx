import { formatResult, formatTime } from '@cube-timer/core/results';
import {
  INSPECTION_WARNINGS_MS,
  countdownFromMs,
  formatCountdown,
  type TournamentState,
} from '@cube-timer/core/timer';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sendTournament } from '../../flows/timer/timer-input';
import { speak } from '../../flows/voice/sounds';
import { deviceClock } from '../../lib/device/clock';
import { solveClock, touchTimeMs } from '../../lib/device/solve-clock';
import { useTimerState } from '../../store/timer-state';
import { useUserProfile } from '../../store/user-profile';
import { AppText, type Tone } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { RunningClock } from '../../ui/timer/RunningClock';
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

function useSpokenWarnings(fromMs: number | null): void {
  useEffect(() => {
    if (fromMs === null) return;
    const cancels = INSPECTION_WARNINGS_MS.map((atMs) =>
      deviceClock.after(fromMs + atMs - solveClock.nowMs(), () => speak(`${atMs / 1000} seconds`)),
    );
    return () => cancels.forEach((cancel) => cancel());
  }, [fromMs]);
}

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
  useSpokenWarnings(fromMs);
  // At the top, clear of the thumbs.
  const inspection = fromMs !== null && (
    <Inline spread>
      <AppText variant="heading">Inspection</AppText>
      <Button label="Cancel" onPress={() => sendTournament({ type: 'abandon' })} />
    </Inline>
  );
  return (
    <RunFrame
      above={inspection}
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
