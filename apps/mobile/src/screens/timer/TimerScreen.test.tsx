import { sampleSolve } from '@cube-timer/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { recogniser } from 'expo-speech-recognition';
import { BackHandler, Platform } from 'react-native';
import { setAppState } from '../../../jest/app-state';
import {
  TO_PLL,
  armVoice,
  asRows,
  open,
  press,
  say,
  scrambleShown,
  solves,
  tap,
  tapSolve,
  textOf,
  thumbsDown,
  thumbsUp,
  wait,
} from '../../../jest/drive-timer';
import { records } from '../../store/records';
import { editVoiceOptions } from '../../store/voice-options';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

beforeEach(() => {
  recogniser.reset();
  Speech.speak.mockClear();
});

describe('Voice mode', () => {
  it('times two solves with their splits, and no touch after Arm', async () => {
    await armVoice();
    const firstScramble = scrambleShown();
    await say([1000, 'go']);
    expect(screen.getByTestId('stage-label')).toHaveTextContent('Cross');
    expect(screen.queryByRole('radio', { name: 'Tap' })).toBeNull();
    await say(...TO_PLL.slice(1));
    expect(screen.getByTestId('stage-label')).toHaveTextContent('PLL');
    expect(screen.getByText('Say "Done"')).toBeOnTheScreen();
    await say([1680, 'done']);

    expect(textOf('result-time')).toBe('11.41');
    const splits = ['cross', 'f2l', 'oll', 'pll'].map((stage) => textOf(`split-${stage}`));
    expect(splits).toEqual(['3.10', '4.02', '2.61', '1.68']);
    expect(screen.getByText('F2L took longest')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();

    const secondScramble = scrambleShown();
    await say([5000, 'go'], [2000, 'check'], [2000, 'check'], [3000, 'stop']);
    expect(screen.getByText('Heard 2 of 3 checks. Saved without splits.')).toBeOnTheScreen();
    expect(screen.getByText('New best')).toBeOnTheScreen();
    expect(solves()).toMatchObject([
      { mode: 'voice', scramble: firstScramble, splitsMs: [3100, 4020, 2610, 1680] },
      { scramble: secondScramble, timeMs: 7000, splitsMs: null },
    ]);
  });

  it('leaves no trace of a cancelled solve, and its Undo spares the solve begun since', async () => {
    await armVoice();
    const cancelledScramble = scrambleShown();
    await say([1000, 'go'], [3000, 'check'], [3120, 'cancel']);
    await say([1000, 'go']);
    expect([...records.rows('solve'), ...records.rows('badge')]).toEqual([]);
    press('Undo');
    await say([9000, 'done']);
    expect(solves()).toMatchObject([
      { timeMs: 6120, penalty: 'dnf', scramble: cancelledScramble },
      { timeMs: 9000, penalty: 'none' },
    ]);
  });

  it('runs on after a withdrawn Done, and then offers the earlier time', async () => {
    await armVoice();
    await say(...TO_PLL, [2000, 'done', 0.3]);
    expect(screen.getByText('Say "Done" again')).toBeOnTheScreen();
    expect(solves()).toEqual([]);
    await say([3000, 'done']);
    expect(textOf('result-time')).toBe('14.73');
    press('Use 11.73');
    await wait(0);
    expect(solves()).toMatchObject([{ timeMs: 11_730, splitsMs: [3100, 4020, 2610, 2000] }]);
  });

  it('freezes on an interim Done, and saves when no final ever comes', async () => {
    await armVoice();
    await say(...TO_PLL);
    await wait(2000);
    act(() => recogniser.interim('done'));
    expect(screen.getByTestId('clock')).toHaveTextContent('11.73');
    await wait(2000);
    expect(solves()).toMatchObject([{ timeMs: 11_730 }]);
  });

  it('ignores taps until a phone call takes the microphone', async () => {
    await armVoice();
    await tap();
    await wait(3000);
    await tap();
    act(() => recogniser.fail('interrupted'));
    expect(screen.getByText('Voice lost. Tap to stop.')).toBeOnTheScreen();
    await wait(4000);
    await tap();
    expect(screen.getByText('Voice lost. Saved without splits.')).toBeOnTheScreen();
    expect(solves()).toMatchObject([{ timeMs: 7000, voiceLost: true, splitsMs: null }]);
    expect(screen.getByRole('button', { name: 'Arm' })).toBeEnabled();
  });

  it('saves the time at which "Hold to stop" was pressed', async () => {
    await armVoice();
    await tap();
    await wait(8000);
    const control = screen.getByRole('button', { name: 'Hold to stop' });
    fireEvent(control, 'pressIn', { nativeEvent: { timestamp: performance.now() } });
    await wait(1000);
    fireEvent(control, 'longPress');
    await wait(0);
    expect(solves()).toMatchObject([{ timeMs: 8000, voiceLost: true }]);
  });

  it.each([
    ['Disarm', async () => press('Disarm')],
    ['leaving the Timer', async () => fireEvent.press(screen.getByLabelText('Session: Main'))],
    ['another mode', async () => press('Tap', 'radio')],
    ['the background', async () => setAppState('background')],
    ['ten idle minutes', () => jest.advanceTimersByTimeAsync(10 * 60_000)],
  ])('closes the microphone and lets the screen sleep on %s', async (_, leave) => {
    activateKeepAwakeAsync.mockClear();
    await armVoice();
    await wait(0);
    expect(recogniser.running).toBe(true);
    const [[tag]] = activateKeepAwakeAsync.mock.calls;
    await act(leave);
    await wait(0);
    expect(recogniser.running).toBe(false);
    expect(deactivateKeepAwake).toHaveBeenLastCalledWith(tag);
    await setAppState('active');
    await wait(0);
  });

  it('is silent by default, and can tick, hide the time and read the result', async () => {
    await armVoice();
    await say(...TO_PLL, [1680, 'done']);
    expect(Speech.speak).not.toHaveBeenCalled();
    expect(createAudioPlayer).not.toHaveBeenCalled();

    await act(() => editVoiceOptions({ tick: true, hideTime: true, readResult: true }));
    await say(...TO_PLL, [1000, 'check']);
    expect(screen.getByTestId('clock')).toHaveTextContent('Solving');
    expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(3);
    await say([680, 'done']);
    expect(Speech.speak).toHaveBeenCalledWith('11.41', expect.anything());

    await say(...TO_PLL, [1680, 'done']);
    await say(...TO_PLL, [680, 'stop']);
    expect(Speech.speak).toHaveBeenLastCalledWith('10.41. Is this right?', expect.anything());
  });

  it('is disabled, with a link to settings, when permission is denied', async () => {
    recogniser.permission = 'denied';
    await open('voice');
    expect(await screen.findByRole('link', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
  });
});

describe('Tap mode', () => {
  it('takes times from the touches, however late they arrive', async () => {
    await open('tap');
    await tap();
    await wait(16_380);
    await tap(300);
    expect(textOf('result-time')).toBe('16.08');
  });

  it('keeps running through five seconds of sleep in the background', async () => {
    await open('tap');
    await tap();
    await wait(3000);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 5000);
    await setAppState('active');
    await wait(4000);
    expect(screen.getByText('Tap to stop')).toBeOnTheScreen();
    await tap();
    expect(textOf('result-time')).toBe('12.00');
  });

  it.each([
    ['Retry', () => press('Retry')],
    ['leaving the app', () => setAppState('background')],
  ])('keeps solves whose writes failed on screen, until %s stores them', async (_, retry) => {
    await open('tap');
    const write = AsyncStorage.multiSet.getMockImplementation();
    AsyncStorage.multiSet.mockRejectedValue(new Error('The disk is full.'));
    for (const ms of [2000, 3000]) await tapSolve(ms);
    AsyncStorage.multiSet.mockImplementation(write);
    expect(screen.getByText('Not saved: 2.00, 3.00. The disk is full.')).toBeOnTheScreen();
    expect(screen.queryByTestId('result-time')).toBeNull();
    await retry();
    await wait(0);
    expect(solves()).toMatchObject([{ timeMs: 2000 }, { timeMs: 3000 }]);
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  it('says that a write which hangs is not saved, and goes on timing', async () => {
    await open('tap');
    const write = AsyncStorage.multiSet.getMockImplementation();
    let release;
    const stuck = new Promise((resolve) => (release = resolve));
    AsyncStorage.multiSet.mockImplementation((pairs) => stuck.then(() => write(pairs)));
    await tapSolve(8000);
    await wait(3000);
    expect(screen.getByText(/^Not saved: 8.00\./)).toBeOnTheScreen();
    await tapSolve(9000);
    expect(screen.getByText(/^Not saved: 8.00, 9.00\./)).toBeOnTheScreen();
    AsyncStorage.multiSet.mockImplementation(write);
    release();
    await wait(0);
    expect(solves()).toMatchObject([{ timeMs: 8000 }, { timeMs: 9000 }]);
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  it('updates the averages at once on a delete and its Undo', async () => {
    const earlier = [10, 11, 12, 13, 14].map((s, index) =>
      sampleSolve(index, { timeMs: s * 1000 }),
    );
    await open('tap', { rows: asRows(earlier) });
    await tap();
    await wait(30_000);
    await tap();
    expect([textOf('timer-ao5'), textOf('timer-ao12')]).toEqual(['13.00', '—']);
    press('Delete');
    await wait(0);
    expect(textOf('timer-ao5')).toBe('12.00');
    expect(screen.getByTestId('clock')).toHaveTextContent('0.00');
    fireEvent.press(await screen.findByText('Undo'));
    await wait(0);
    expect([textOf('timer-ao5'), textOf('result-time')]).toEqual(['13.00', '30.00']);
  });
});

describe('Tournament mode', () => {
  it('speaks at 8 and 12 seconds, and gives a DNF after 17', async () => {
    await open('tournament');
    thumbsDown();
    await wait(500 + 7900);
    expect(screen.getByTestId('clock')).toHaveTextContent('8');
    expect(Speech.speak).not.toHaveBeenCalled();
    await wait(9200);
    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['8 seconds', '12 seconds']);
    await thumbsUp();
    await wait(2500);
    thumbsDown();
    await thumbsUp();
    expect(textOf('result-time')).toBe('DNF (2.50)');
    expect(solves()).toMatchObject([
      { mode: 'tournament', inspectionMs: 17_100, dnfReason: 'inspection' },
    ]);
  });

  it('abandons an inspection with Cancel, or Android’s Back, and says no more', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await open('tournament');
    press('Inspect');
    await wait(5000);
    if (Platform.OS === 'android') act(() => listening.mock.lastCall[1]());
    else press('Cancel');
    await wait(12_000);
    expect(screen.getByRole('button', { name: 'Inspect' })).toBeOnTheScreen();
    expect(Speech.speak).not.toHaveBeenCalled();
    expect(solves()).toEqual([]);
  });

  it('has no countdown with inspection off', async () => {
    await open('tournament', { profile: { inspection: false } });
    expect(screen.queryByRole('button', { name: 'Inspect' })).toBeNull();
    thumbsDown();
    await wait(18_000);
    expect(screen.getByTestId('clock')).toHaveTextContent('0.00');
    await thumbsUp();
    await wait(2000);
    thumbsDown();
    await thumbsUp();
    expect(solves()).toMatchObject([{ timeMs: 2000, penalty: 'none', inspectionMs: null }]);
  });
});

it('asks a beginner for OK, +2 or DNF, having saved the solve already', async () => {
  await open('beginner');
  await tap();
  await wait(4500);
  await tap();
  expect(solves()).toMatchObject([{ mode: 'beginner', timeMs: 4500, penalty: 'none' }]);
  press('+2');
  await wait(0);
  expect(textOf('result-time')).toBe('6.50');
  expect(screen.getByRole('radio', { name: '+2' })).toBeChecked();
});

describe('Solve Detail', () => {
  const splitsMs = [3109, 12_029, 3619, 4689];
  const solve = sampleSolve(0, { id: 'one', mode: 'voice', timeMs: 23_446, splitsMs });
  const openDetail = (fields) =>
    open('tap', { path: 'solve/one', rows: asRows([{ ...solve, ...fields }]) });

  it('shows splits that add up, and clears them with an Undo', async () => {
    await openDetail();
    const rows = ['Cross3.1013%', 'F2L12.0351%', 'OLL3.6216%', 'PLL4.6920%'];
    expect(await screen.findByLabelText('Splits')).toHaveTextContent(rows.join(''));
    expect(textOf('detail-time')).toBe('23.44');
    press('Clear splits');
    await wait(0);
    expect(solves()).toMatchObject([{ timeMs: 23_446, splitsMs: null }]);
    fireEvent.press(await screen.findByText('Undo'));
    await wait(0);
    expect(solves()).toMatchObject([{ splitsMs }]);
  });

  it('saves a note at a pause in the typing, and on leaving', async () => {
    await openDetail();
    fireEvent.changeText(await screen.findByLabelText('Note'), '<b>PLL skip');
    await wait(700);
    expect(solves()).toMatchObject([{ note: '<b>PLL skip' }]);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Lockup');
    press('Back');
    await wait(100);
    expect(solves()).toMatchObject([{ note: 'Lockup' }]);
  });

  it('shows an imported scramble that is not notation as plain text', async () => {
    await openDetail({ scramble: 'hand scrambled' });
    expect(await screen.findByText('hand scrambled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Best white cross' })).toBeNull();
  });

  it('says so when the solve does not exist', async () => {
    await open('tap', { path: 'solve/nothing' });
    expect(await screen.findByText('This solve isn’t here')).toBeOnTheScreen();
  });
});
