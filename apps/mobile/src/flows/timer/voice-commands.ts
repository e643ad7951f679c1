import type { Command } from '@cube-timer/core/interfaces';
import { previousScramble } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { shownSolve } from '../../store/last-solve';
import {
  changeScrambles,
  drawScramble,
  isTiming,
  useTimerState,
  type CommandOutcome,
} from '../../store/timer-state';
import { userProfile } from '../../store/user-profile';
import { voiceOptions } from '../../store/voice-options';
import { playTick } from '../voice/sounds';
import { editUndoably } from './edit-solve';
import { afterWrites } from './save-solve';

const { getState, setState } = useTimerState;

/** Only the result on screen can be changed, so saying it twice never reaches an older solve. */
async function changeResult(change: Partial<Solve>, text: string): Promise<CommandOutcome> {
  await afterWrites();
  const solve = shownSolve();
  if (!solve) return { text: 'No result to change' };
  const edit = await editUndoably(solve, change);
  return edit ? { text, undo: () => edit.stands() && edit.undo() } : { text: 'Not changed' };
}

function skipScramble(): CommandOutcome {
  drawScramble();
  const { current } = getState().scrambles;
  const undo = (): void =>
    changeScrambles((now) => (now.current === current ? previousScramble(now) : now));
  return { text: 'New scramble', undo };
}

function inspect(atMs: number): CommandOutcome | null {
  if (!userProfile().inspection) return { text: 'Inspection is off' };
  setState({ voiceInspectionFromMs: atMs });
  return null;
}

const ACTIONS: Record<Command, (atMs: number) => Promise<CommandOutcome> | CommandOutcome | null> =
  {
    plusTwo: () => changeResult({ penalty: 'plus2' }, 'Marked +2'),
    dnf: () => changeResult({ penalty: 'dnf' }, 'Marked DNF'),
    delete: () => changeResult({ deleted: true }, 'Solve deleted'),
    newScramble: skipScramble,
    inspect,
  };

/** Acts on a command that was said at `atMs` on the solve clock, unless a clock is running. */
export async function obey(command: Command, atMs: number): Promise<void> {
  if (isTiming(getState())) return;
  if (voiceOptions().tick) playTick();
  const outcome = await ACTIONS[command](atMs);
  if (getState().armed) setState({ outcome });
}
