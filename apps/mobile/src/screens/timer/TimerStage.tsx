import { createContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTimerLifecycle } from '../../flows/timer/timer-lifecycle';
import { countThumbs, useSpaceBar } from '../../flows/timer/timer-pad';
import { useVoiceTimer } from '../../flows/timer/voice-timer';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';
import { ThumbCounter } from '../../ui/timer/ThumbCounter';
import { TapRun } from './TapRun';
import { TournamentRun } from './TournamentRun';
import { VoiceRun } from './VoiceRun';

/** True once the recogniser has started. */
export const ListeningContext = createContext(false);

/** Lays the running clock over its children, which a start or a stop doesn't render again. */
export function TimerStage({ children }: { children: ReactNode }): ReactElement {
  const mode = useTimerState(modeOf);
  const timing = useTimerState(isTiming);
  const armed = useTimerState((state) => state.armed);
  const { listening } = useVoiceTimer();
  // The next solve's screen is laid out once the last result has been drawn.
  const standingBy = useDeferredValue(listening && !timing) && armed;
  useTimerLifecycle();
  useSpaceBar(mode !== 'voice' || armed || timing);

  const run =
    mode === 'voice' ? <VoiceRun /> : mode === 'tournament' ? <TournamentRun /> : <TapRun />;
  return (
    <ThumbCounter enabled={mode === 'tournament'} onCount={countThumbs} style={styles.fill}>
      {/* It stays mounted and in place, because a thumb that is resting on it must still report its lift. */}
      <View
        collapsable={false}
        aria-hidden={timing}
        style={[styles.fill, timing && styles.covered]}
      >
        <ListeningContext value={listening}>{children}</ListeningContext>
      </View>
      {(timing || standingBy) && run}
    </ThumbCounter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser's Tab key would reach controls that are only transparent.
  covered: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0 },
});
