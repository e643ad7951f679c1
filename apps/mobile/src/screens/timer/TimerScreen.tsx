import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { chooseMode } from '../../flows/timer/timer-input';
import { useTimerLifecycle } from '../../flows/timer/timer-lifecycle';
import { countThumbs, useSpaceBar } from '../../flows/timer/timer-pad';
import { useVoiceTimer } from '../../flows/timer/voice-timer';
import { useVoiceGate } from '../../components/voice/gate';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';
import type { TabParams } from '../../types/routes';
import { ThumbCounter } from '../../ui/timer/ThumbCounter';
import { showToast } from '../../ui/toasts';
import { ArmControl } from './ArmControl';
import { MODES } from './modes';
import { RestingTimer } from './RestingTimer';
import { StuckButton } from './StuckButton';
import { TapRun } from './TapRun';
import { InspectButton, TournamentRun } from './TournamentRun';
import { VoiceRun } from './VoiceRun';

/** Another screen, or a link, can name a mode. It is used once, so that the switcher still works. */
function useLinkedMode(): void {
  const linked = useRoute<RouteProp<TabParams, 'Timer'>>().params?.mode;
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Timer'>>();
  useEffect(() => {
    if (linked === undefined) return;
    if (MODES.includes(linked)) chooseMode(linked);
    else showToast('That link names no timer mode. Choose one below.');
    navigation.setParams({ mode: undefined });
  }, [linked, navigation]);
}

export function TimerScreen(): ReactElement {
  const mode = useTimerState(modeOf);
  const timing = useTimerState(isTiming);
  const armed = useTimerState((state) => state.armed);
  const gate = useVoiceGate();
  const { listening } = useVoiceTimer();
  useTimerLifecycle();
  useLinkedMode();
  useSpaceBar(mode !== 'voice' || armed || timing);

  const run =
    mode === 'voice' ? <VoiceRun /> : mode === 'tournament' ? <TournamentRun /> : <TapRun />;
  const control =
    mode === 'voice' ? (
      <ArmControl gate={gate} listening={listening} />
    ) : mode === 'beginner' ? (
      <StuckButton />
    ) : (
      mode === 'tournament' && <InspectButton />
    );
  return (
    <>
      <ThumbCounter enabled={mode === 'tournament'} onCount={countThumbs} style={styles.fill}>
        {/* It stays mounted and in place, because a thumb that is resting on it must still report its lift. */}
        <View
          collapsable={false}
          aria-hidden={timing}
          style={[styles.fill, timing && styles.covered]}
        >
          <RestingTimer
            voiceBlocked={gate.blocked}
            listening={listening}
            notice={mode === 'voice' && gate.notice}
            control={control}
          />
        </View>
        {timing && run}
      </ThumbCounter>
      {gate.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser's Tab key would reach controls that are only transparent.
  covered: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0 },
});
