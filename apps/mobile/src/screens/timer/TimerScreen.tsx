import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { chooseMode } from '../../flows/timer/timer-input';
import { useVoiceGate } from '../../components/voice/gate';
import { modeOf, useTimerState } from '../../store/timer-state';
import type { TabParams } from '../../types/routes';
import { showToast } from '../../ui/toasts';
import { ArmControl } from './ArmControl';
import { MODES } from './modes';
import { RestingTimer } from './RestingTimer';
import { StuckButton } from './StuckButton';
import { TimerStage } from './TimerStage';
import { InspectButton } from './TournamentRun';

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
  const gate = useVoiceGate();
  useLinkedMode();

  const control =
    mode === 'voice' ? (
      <ArmControl gate={gate} />
    ) : mode === 'beginner' ? (
      <StuckButton />
    ) : (
      mode === 'tournament' && <InspectButton />
    );
  return (
    <>
      <TimerStage>
        <RestingTimer
          voiceBlocked={gate.blocked}
          notice={mode === 'voice' && gate.notice}
          control={control}
        />
      </TimerStage>
      {gate.sheet}
    </>
  );
}
