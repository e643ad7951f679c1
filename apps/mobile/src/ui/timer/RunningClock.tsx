import { formatTime } from '@cube-timer/core/results';
import { elapsedMs } from '@cube-timer/core/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { solveClock } from '../../lib/device/solve-clock';
import { ClockDigits, type ClockLook } from './ClockDigits';

const inTenths = (ms: number): string => formatTime(ms, 1);

interface RunningClockProps extends ClockLook {
  /** On the solve clock: from `touchTimeMs` or `solveClock.nowMs`. */
  startedAtMs: number;
  format?: (elapsedMs: number) => string;
}

/** Looks at the time on every frame, and renders itself alone when the digits change. */
export function RunningClock({
  startedAtMs,
  format = inTenths,
  ...look
}: RunningClockProps): ReactElement {
  const [text, setText] = useState(() => format(elapsedMs(startedAtMs, solveClock.nowMs())));
  useEffect(() => {
    let frame = requestAnimationFrame(function draw() {
      setText(format(elapsedMs(startedAtMs, solveClock.nowMs())));
      frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [startedAtMs, format]);
  return <ClockDigits text={text} {...look} />;
}
