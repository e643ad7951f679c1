import { retryScramble } from '@cube-timer/core/timer';
import { changeScrambles, useTimerState } from '../../store/timer-state';
import type { AppNavigation } from '../../types/routes';
import { openTab } from '../app-navigation';

export function tryScrambleAgain(navigation: AppNavigation, moves: string): void {
  changeScrambles((scrambles) => retryScramble(scrambles, moves));
  useTimerState.setState({ recapping: false });
  openTab(navigation, 'Timer');
}
