import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { useRunningClock } from '../../store/running-clocks';
import { useHistoryLoaded } from '../../store/records';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';
import { betweenSolves } from '../between-solves';
import { prepareStats } from '../stats';
import { guardUnsavedSolves, recoverUnsettledSolve } from './save-solve';
import { abandonInspection, standDown } from './timer-input';

/** What the Timer does on opening, on being left, and for as long as a clock runs. */
export function useTimerLifecycle(): void {
  const focused = useIsFocused();
  const timing = useTimerState(isTiming) && focused;
  const armed = useTimerState((state) => state.armed);
  const historyLoaded = useHistoryLoaded();
  useRunningClock(timing);
  useScreenAwake(timing || armed);

  useEffect(() => {
    useTimerState.setState((state) => ({ mode: modeOf(state) }));
    recoverUnsettledSolve();
    return guardUnsavedSolves();
  }, []);

  // Arming waits on the user's answers, so it can land after they have left.
  useEffect(() => {
    if (!focused) standDown();
  }, [focused, armed]);

  useEffect(() => {
    if (historyLoaded) void betweenSolves().then(() => prepareStats());
  }, [historyLoaded]);

  // A command's Undo is for the result or scramble that it acted on.
  useEffect(() => {
    if (timing) useTimerState.setState({ outcome: null });
  }, [timing]);

  useEffect(() => {
    if (!timing || Platform.OS !== 'android') return;
    // Back abandons an inspection. During a solve it is a slip of the hand, and does nothing.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      abandonInspection();
      return true;
    });
    return () => subscription.remove();
  }, [timing]);
}
