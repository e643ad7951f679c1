import type { Keyword } from '@cube-timer/core/interfaces';
import { STAGES, formatResult, formatTime } from '@cube-timer/core/results';
import {
  CHECKS_A_SOLVE,
  HOLD_TO_STOP_MS,
  formatCountdown,
  type VoiceSolve,
} from '@cube-timer/core/timer';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { memo, useRef, type ReactElement } from 'react';
import { stopByHold } from '../../flows/timer/timer-input';
import { useKeywordNames } from '../../flows/voice/names';
import { touchTimeMs } from '../../lib/device/solve-clock';
import { useTimerState, voiceSolveOf } from '../../store/timer-state';
import { useVoiceOptions } from '../../store/voice-options';
import { useVoiceStatus } from '../../store/voice-status';
import { AppText } from '../../ui/AppText';
import { themedStyles } from '../../ui/palette';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { RunningClock } from '../../ui/timer/RunningClock';
import { Touchable } from '../../ui/Touchable';
import { InspectionBar } from './InspectionBar';
import { RunFrame } from './RunFrame';
import { StageBand } from './StageBand';
import { useClockSize } from './timer-fit';

type Solving = Extract<VoiceSolve, { phase: 'solving' }>;

const UNSTARTED: Solving = {
  phase: 'solving',
  startedAtMs: 0,
  splitsMs: [],
  lost: false,
  missedStop: false,
};

function hintFor(
  { lost, missedStop, splitsMs }: Solving,
  { check, done }: Record<Keyword, string>,
  unheard: boolean,
): string {
  if (lost) return 'Voice lost.\nTap to stop.';
  if (unheard) return 'No words are coming through';
  if (missedStop) return `Say "${done}" again`;
  return `Say "${splitsMs.length < CHECKS_A_SOLVE ? check : done}"`;
}

const HoldToStop = memo(function HoldToStop(): ReactElement {
  const styles = useStyles();
  const heldFromMs = useRef(0);
  return (
    <Touchable
      aria-label="Hold to stop"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => stopByHold(touchTimeMs())}
      delayLongPress={HOLD_TO_STOP_MS}
      onPressIn={(event) => (heldFromMs.current = touchTimeMs(event))}
      onLongPress={() => stopByHold(heldFromMs.current)}
      style={styles.hold}
    >
      <AppText variant="label" tone="muted">
        Hold to stop
      </AppText>
    </Touchable>
  );
});

export function VoiceRun(): ReactElement {
  const voice = useTimerState((state) => state.voice);
  const fromMs = useTimerState((state) => state.voiceInspectionFromMs);
  const solve = voiceSolveOf({ voice, voiceInspectionFromMs: fromMs });
  const { hideTime } = useVoiceOptions();
  const names = useKeywordNames();
  const unheard = useVoiceStatus((status) => status.unheard);
  const size = useClockSize('voice', 'running');
  const countdownSize = useClockSize('voice', 'countdown');
  const standingBy = solve.phase === 'waiting';
  if (standingBy && fromMs !== null) {
    return (
      <RunFrame
        above={<InspectionBar fromMs={fromMs} />}
        clock={
          <RunningClock
            key="countdown"
            startedAtMs={fromMs}
            format={formatCountdown}
            size={countdownSize}
          />
        }
        hint={`Say "${names.go}"`}
      />
    );
  }
  if ('timing' in solve) {
    const cancelled = solve.phase === 'cancelled';
    const text = cancelled ? formatTime(solve.timing.timeMs) : formatResult(solve.timing);
    const clock = <ClockDigits text={text} size={size} tone={cancelled ? 'muted' : 'text'} />;
    return <RunFrame clock={clock} hint={cancelled ? 'Cancelled' : ''} />;
  }
  const shown = standingBy ? UNSTARTED : solve;
  const { startedAtMs, splitsMs, lost } = shown;
  return (
    <RunFrame
      standingBy={standingBy}
      above={
        !lost && (
          <StageBand
            testID={standingBy ? undefined : 'stage-label'}
            stage={STAGES[splitsMs.length]}
            splitsMs={hideTime ? [] : splitsMs}
          />
        )
      }
      clock={
        hideTime || standingBy ? (
          <ClockDigits text="Solving" size={size} tone="muted" />
        ) : (
          <RunningClock startedAtMs={startedAtMs} size={size} />
        )
      }
      hint={hintFor(shown, names, unheard)}
      below={!lost && <HoldToStop />}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  hold: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.xl,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.pill,
  },
}));
