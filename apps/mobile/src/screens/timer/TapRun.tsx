import { formatResult } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { modeOf, useTimerState } from '../../store/timer-state';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { RunningClock } from '../../ui/timer/RunningClock';
import { RunFrame } from './RunFrame';
import { useClockSize } from './timer-fit';

/** A solve in Tap or Beginner mode. */
export function TapRun(): ReactElement | null {
  const tap = useTimerState((state) => state.tap);
  const size = useClockSize(useTimerState(modeOf), 'running');
  if (tap.phase === 'running') {
    const clock = <RunningClock startedAtMs={tap.startedAtMs} size={size} />;
    return <RunFrame clock={clock} hint="Tap to stop" />;
  }
  if (tap.phase !== 'stopped') return null;
  return <RunFrame clock={<ClockDigits text={formatResult(tap.timing)} size={size} />} hint="" />;
}
