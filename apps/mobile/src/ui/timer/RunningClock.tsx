import { formatTime } from '@cube-timer/core/results';
import { elapsedMs } from '@cube-timer/core/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { deviceClock } from '../../lib/device/clock';
import { solveClock } from '../../lib/device/solve-clock';
import { ClockDigits, type ClockLook } from './ClockDigits';

const TENTH_MS = 100;

const inTenths = (ms: number): string => formatTime(ms, 1);

interface RunningClockProps extends ClockLook {
  /** On the solve clock: from `touchTimeMs` or `solveClock.nowMs`. */
  startedAtMs: number;
  /** It can change only at a tenth of a second. */
  format?: (elapsedMs: number) => string;
}

/** Wakes at each tenth of a second, not at every frame, and renders itself alone. */
export function RunningClock({
  startedAtMs,
  format = inTenths,
  ...look
}: RunningClockProps): ReactElement {
  const [text, setText] = useState(() => format(elapsedMs(startedAtMs, solveClock.nowMs())));
  useEffect(() => {
    let cancel = deviceClock.after(0, function draw() {
      const goneMs = elapsedMs(startedAtMs, solveClock.nowMs());
      setText(format(goneMs));
      cancel = deviceClock.after(TENTH_MS - (goneMs % TENTH_MS) + 1, draw);
    });
    return () => cancel();
  }, [startedAtMs, format]);
  return <ClockDigits text={text} {...look} />;
}
