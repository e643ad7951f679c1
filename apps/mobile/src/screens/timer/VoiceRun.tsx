import { keywordNames } from '@cube-timer/core/keywords';
import { STAGES, formatTime } from '@cube-timer/core/results';
import {
  CHECKS_A_SOLVE,
  HOLD_TO_STOP_MS,
  readVoiceSolve,
  type VoiceSolve,
} from '@cube-timer/core/timer';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useRef, type ReactElement } from 'react';
import { stopByHold } from '../../flows/timer/timer-input';
import { touchTimeMs } from '../../lib/device/solve-clock';
import { useTimerState } from '../../store/timer-state';
import { useUserProfile } from '../../store/user-profile';
import { useVoiceOptions } from '../../store/voice-options';
import { AppText } from '../../ui/AppText';
import { themedStyles } from '../../ui/palette';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { RunningClock } from '../../ui/timer/RunningClock';
import { Touchable } from '../../ui/Touchable';
import { RunFrame } from './RunFrame';
import { StageBand } from './StageBand';
import { useClockSize } from './timer-fit';

type Solving = Extract<VoiceSolve, { phase: 'solving' }>;

function hintFor({ lost, missedStop, splitsMs }: Solving, locale: string): string {
  const { check, done } = keywordNames(locale);
  if (lost) return 'Voice lost.\nTap to stop.';
  if (missedStop) return `Say "${done}" again`;
  return `Say "${splitsMs.length < CHECKS_A_SOLVE ? check : done}"`;
}

function HoldToStop(): ReactElement {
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
}

export function VoiceRun(): ReactElement | null {
  const solve = readVoiceSolve(useTimerState(({ voice }) => voice));
  const { hideTime } = useVoiceOptions();
  const { voiceLocale } = useUserProfile();
  const size = useClockSize('voice', 'running');
  if (solve.phase === 'waiting') return null;
  if (solve.phase !== 'solving') {
    const cancelled = solve.phase === 'cancelled';
    const text = formatTime(solve.timing.timeMs);
    const clock = <ClockDigits text={text} size={size} tone={cancelled ? 'muted' : 'text'} />;
    return <RunFrame clock={clock} hint={cancelled ? 'Cancelled' : ''} />;
  }
  const { startedAtMs, splitsMs, lost } = solve;
  return (
    <RunFrame
      above={
        !lost && <StageBand stage={STAGES[splitsMs.length]} splitsMs={hideTime ? [] : splitsMs} />
      }
      clock={
        hideTime ? (
          <ClockDigits text="Solving" size={size} tone="muted" />
        ) : (
          <RunningClock startedAtMs={startedAtMs} size={size} />
        )
      }
      hint={hintFor(solve, voiceLocale)}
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
