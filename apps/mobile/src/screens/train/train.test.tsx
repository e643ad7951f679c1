import { findCase } from '@cube-timer/core/cases';
import { findRung } from '@cube-timer/core/lessons/ladder';
import { bestWhiteCross } from '@cube-timer/core/cross';
import { SOLVED_FACELETS, applyMoves } from '@cube-timer/core/cube';
import { voiceSolve } from '@cube-timer/core/testing/training.ts';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { recogniser } from 'expo-speech-recognition';
import { startApp } from '../../../jest/start-app';
import { primaryDisk } from '../../lib/storage/disks';
import { caseProgressIndex, setUserAlg } from '../../store/case-progress';
import { records } from '../../store/records';
import { quizRuns } from '../../store/training';
import { voiceIntroduced } from '../../store/voice-setup';

const press = async (name, role = 'button') => {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => {
    fireEvent.press(control);
    await records.flushed();
  });
};
const pressAt = (name, timestamp) =>
  act(async () =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { timestamp } }),
  );
const timeByTouch = async (ms) => {
  const startMs = performance.now();
  await pressAt(/^Start/, startMs);
  await pressAt('Stop', startMs + ms);
};
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const textOf = (testID) => screen.getByTestId(testID).props.children;
const solveRows = (count, splitsMs) =>
  Array.from({ length: count }, (_, index) => ({
    type: 'solve',
    record: voiceSolve(index, splitsMs),
    unsent: true,
  }));

beforeEach(() => recogniser.reset());
afterEach(() => jest.restoreAllMocks());

describe('Train', () => {
  it('names the weakest stage with its seconds, and offers the next goal', async () => {
    const rows = solveRows(12, [4000, 26_000, 4000, 6000]);
    await startApp({ path: 'train', profile: { goalMs: 45_000 }, rows });
    await sees('F2L is your weakest stage');
    await sees('It takes you 26.0 s. To solve in 30 s, aim for 13.5 s.');
    expect(screen.getByTestId('pace-f2l')).toHaveTextContent(/26.0 s.*12.5 s over.*13.5 s/);
    await press('Aim for 30 s');
    await sees(/share of your goal, 30 s/);
    expect(records.list('routinePlan')).toMatchObject([{ weakestStage: 'f2l', goalMs: 30_000 }]);
  });

  it('ticks the cross block off after its crosses', async () => {
    await startApp({ path: 'train', rows: solveRows(12, [12_000, 16_000, 5000, 7000]) });
    await press('10', 'radio');
    await press(/^5 crosses/);
    for (let made = 0; made < 4; made++) await press('Solved, next');
    await press('5', 'radio');
    const { solution } = bestWhiteCross(textOf('cross-scramble'));
    await press('Show solution');
    await sees(`5 turns: z2 ${solution}`);
    await press('Done');
    await waitFor(() => expect(records.list('routinePlan')[0].completedBlocks).toBe(1));
  });

  it('sends someone who has never solved to their first lesson', async () => {
    await startApp({ path: 'train', profile: { level: 'never' } });
    await sees('Towards your first solve');
    expect(screen.queryByText(/OLL \d/)).toBeNull();
  });

  it('takes placement, and then leaves out what is known', async () => {
    await startApp({ path: 'train', rows: solveRows(12, [3000, 10_000, 5000, 4000]) });
    await press('Say what I know');
    expect(await screen.findByRole('switch', { name: 'F2L pairs' })).toBeChecked();
    await press('Full PLL', 'switch');
    await press('Save');
    await sees('Now: Full OLL');
    expect(records.list('algProgress')).toHaveLength(119 - 47);
    await press(/^Sweep Two-look PLL/);
    await timeByTouch(2000);
    await press('Got it');
    await sees('1 of 6');
  });

  it('keeps a set that was marked known while placement was open', async () => {
    await startApp({ path: 'placement' });
    await press('F2L pairs', 'switch');
    await act(() => caseProgressIndex.setStatuses(findRung('two-look-oll').caseIds, 'known'));
    await press('Save');
    await sees('Sweep Two-look OLL');
    await sees('Sweep F2L pairs');
  });

  it('times a stage by itself, with a metronome for slow solves, and saves no solve', async () => {
    await startApp({ path: 'practice/slow' });
    await sees('Metronome, in turns a second');
    await timeByTouch(30_000);
    await press('Solved, next');
    expect(screen.getByTestId('practice-best')).toHaveTextContent(/^(29.99|30.00)$/);
    expect(records.list('solve')).toEqual([]);
    await press('Undo');
    expect(screen.queryByTestId('practice-best')).toBeNull();
  });

  it('quizzes recognition without touching any case’s progress', async () => {
    await startApp({ path: 'quiz?set=OLL' });
    await sees('Which OLL is it?');
    await press(/^OLL \d/);
    expect(screen.getByTestId('quiz-score')).toHaveTextContent(/^[01] of 1$/);
    expect(Object.keys(quizRuns.get())).toHaveLength(1);
    expect([records.list('drillAttempt'), records.list('algProgress')]).toEqual([[], []]);
  });

  it('quizzes someone on two-look OLL by the names that they learnt', async () => {
    await startApp({ path: 'quiz' });
    const learnt = ['OLL-45', 'OLL-44', 'OLL-2', 'OLL-27'];
    await act(() => caseProgressIndex.setStatuses(learnt, 'known'));
    await press('OLL', 'radio');
    for (const name of ['Line', 'L', 'Dot', 'Sune, OLL 27'])
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('explains an empty set, and drills a hand-picked one', async () => {
    await startApp({ path: 'train' });
    await press(/Known cases/);
    await sees(/None is known yet/);
    await press(/^Pick cases$/);
    await press('PLL', 'radio');
    await press('T perm', 'checkbox');
    await press('Drill 1 case');
    expect(await screen.findByTestId('drill-case')).toHaveTextContent('T perm');
  });
});

describe('a drill', () => {
  const path = 'drill?caseIds=OLL-27';

  it('sets the case up with two layers solved, and hides the algorithm until asked', async () => {
    await startApp({ path });
    await screen.findByTestId('drill-setup');
    const cube = applyMoves(SOLVED_FACELETS, textOf('drill-setup'));
    expect(cube).toMatch(/^.{12}R{6}...F{6}D{9}...L{6}...B{6}$/);
    expect(screen.queryByTestId('algorithm')).toBeNull();
    await act(() => setUserAlg('OLL-27', "L U L' U L U2 L'"));
    await press('Show algorithm');
    await sees('Your algorithm');
    expect(screen.getByTestId('algorithm')).toHaveTextContent(/L U L'/);
    expect(screen.getByTestId('algorithm')).not.toHaveTextContent(findCase('OLL-27').defaultAlg);
  });

  it('teaches a new case before it tests it, by its edges in the first look', async () => {
    await startApp({ path: 'drill?caseIds=OLL-45,OLL-44&mode=teach&look=first' });
    await sees('Ignore the corners. Hold the line across, from left to right.');
    await press('Next');
    await press('Next');
    await sees("Copy: F R U R' U' F'");
    expect(records.list('drillAttempt')).toEqual([]);
    await press('Try from memory');
    expect(screen.getByTestId('drill-case')).toHaveTextContent('Line');
    await press('Got it');
    await sees('Learn: L');
  });

  it('calls a corner case of two-look OLL by its name throughout', async () => {
    await startApp({ path: `${path}&look=first&target=1` });
    expect(await screen.findByTestId('drill-case')).toHaveTextContent('Sune');
    await press('Got it');
    await sees('Sune: got it');
    await sees('Sune');
  });

  it('can hide the name until the algorithm is shown, and plays those very moves', async () => {
    await startApp({ path });
    await press('Hide the name', 'switch');
    expect(screen.getByTestId('drill-case')).toHaveTextContent('Which case is it?');
    await press('Show algorithm');
    expect(screen.getByTestId('drill-case')).toHaveTextContent('OLL 27');
    const setup = textOf('drill-setup');
    await press('Watch it in 3D');
    const moves = (await screen.findAllByTestId('move')).map(
      (move) => within(move).getByText(/./).props.children,
    );
    expect(applyMoves(SOLVED_FACELETS, `${setup} ${moves.join(' ')}`)).toMatch(/^U{9}...R{6}/);
  });

  it('ends at its target with a summary, from which the last answer can be undone', async () => {
    await startApp({ path: `${path}&target=2` });
    await press('Got it');
    const setup = textOf('drill-setup');
    await press('Missed');
    await sees('1 of 2 correct');
    await press('Undo');
    await sees('1 of 3 in a row');
    expect(textOf('drill-setup')).toBe(setup);
    expect(records.list('drillAttempt')).toMatchObject([{ correct: true, timeMs: null }]);
  });

  it('keeps the time on screen when the write fails, and stores it on the next try', async () => {
    await startApp({ path });
    await press('Tap', 'radio');
    await timeByTouch(2000);
    jest.spyOn(primaryDisk, 'update').mockRejectedValueOnce(new Error('The disk is full.'));
    await press('Got it');
    await sees('Not saved. The disk is full.');
    await sees('Did you get it?');
    await press('Got it');
    expect(records.list('drillAttempt')).toMatchObject([{ timeMs: expect.any(Number) }]);
  });

  it('runs by voice: Check shows the algorithm, Done is Got it and Cancel is Missed', async () => {
    await startApp({ path });
    await act(() => voiceIntroduced.set(true));
    await press('Voice', 'radio');
    await sees('Say "Go"');
    act(() => recogniser.say('go'));
    act(() => recogniser.say('check'));
    expect(await screen.findByTestId('algorithm')).toBeOnTheScreen();
    act(() => recogniser.say('done'));
    await sees(/OLL 27: got it in/);
    expect(screen.queryByTestId('algorithm')).toBeNull();
    act(() => recogniser.say('go'));
    act(() => recogniser.say('cancel'));
    await sees('OLL 27: missed');
    await press('Finish');
    expect(recogniser.running).toBe(false);
  });
});

it.each([
  ['drill?caseIds=OLL-99', 'No cases to drill'],
  ['drill/OLL-27/moves?moves=hello', '“hello” is not a move.'],
  ['practice/nothing', 'There is no such practice'],
  ['drill', 'No cases to drill'],
  ['cross?scramble=R%20hello', '“hello” is not a move.'],
  ['cross?scramble=R', "1 turn: z2 L'"],
])('answers the link %s with "%s"', async (path, text) => {
  await startApp({ path });
  await sees(text);
});
