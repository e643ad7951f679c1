import { INSPECTION_WARNINGS_MS } from '@cube-timer/core/timer';
import { useEffect, type ReactElement } from 'react';
import { abandonInspection } from '../../flows/timer/timer-input';
import { speak } from '../../flows/voice/sounds';
import { deviceClock } from '../../lib/device/clock';
import { solveClock } from '../../lib/device/solve-clock';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';

/** Heads a countdown, clear of the thumbs, and speaks its warnings. */
export function InspectionBar({ fromMs }: { fromMs: number }): ReactElement {
  useEffect(() => {
    const goneMs = solveClock.nowMs() - fromMs;
    // A Go that is withdrawn brings the countdown back, perhaps past a warning.
    const cancels = INSPECTION_WARNINGS_MS.filter((atMs) => atMs > goneMs).map((atMs) =>
      deviceClock.after(atMs - goneMs, () => speak(`${atMs / 1000} seconds`)),
    );
    return () => cancels.forEach((cancel) => cancel());
  }, [fromMs]);
  return (
    <Inline spread>
      <AppText variant="title">Inspection</AppText>
      <Button label="Cancel" onPress={abandonInspection} />
    </Inline>
  );
}
