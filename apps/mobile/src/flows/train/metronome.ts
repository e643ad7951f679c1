import { useEffect, useState } from 'react';
import { deviceClock } from '../../lib/device/clock';
import { playTick } from '../voice/sounds';

/** Ticks this many times a second, or with 0 not at all. Returns how many beats it has made. */
export function useMetronome(beatsASecond: number): number {
  const [beats, setBeats] = useState(0);
  useEffect(() => {
    if (beatsASecond === 0) return;
    const beatMs = 1000 / beatsASecond;
    const startedAtMs = deviceClock.monotonicMs();
    // Each beat is timed from the start, so that a late one doesn't slow the rest.
    const awaitBeat = (made: number): (() => void) => {
      const elapsedMs = deviceClock.monotonicMs() - startedAtMs;
      const beat = Math.max(made + 1, Math.ceil(elapsedMs / beatMs));
      return deviceClock.after(beat * beatMs - elapsedMs, () => {
        playTick();
        setBeats(beat);
        cancel = awaitBeat(beat);
      });
    };
    let cancel = awaitBeat(0);
    return () => cancel();
  }, [beatsASecond]);
  return beats;
}
