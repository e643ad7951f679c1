import { findCase } from '@cube-timer/core/cases';
import { bestWhiteCross } from '@cube-timer/core/cross';
import { SOLVED_FACELETS, applyMoves } from '@cube-timer/core/cube';
import { voiceSolve } from '@cube-timer/core/testing/training.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recogniser } from 'expo-speech-recognition';
import { startApp } from '../../../jest/start-app';
import { primaryDisk } from '../../lib/storage/disks';
import { setUserAlg } from '../../store/case-progress';
import { records } from '../../store/records';
import { voiceIntroduced } from '../../store/voice-setup';

const press = async (name, role = 'button') => {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => {
    fireEvent.press(control);
    await records.flushed();
  });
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
    await sees('It takes you 26.0 s. To solve in 45 s, aim for 20.3 s.');
    expect(screen.getByTestId('standing-f2l')).toHaveTextContent(/26.0 s.*5.7 s over.*20.3 s/);
    await press('Aim for 30 s');
    expect(screen.getByTestId('standing-f2l')).toHaveTextContent(/12.5 s over/);
    expect(records.list('routinePlan')).toMatchObject([{ weakestStage: 'f2l', goalMs: 30_000 }]);
  });

  it('ticks the cross block off after its crosses', async () => {
    await startApp({ path: 'train' });
    await sees('0 of 10 voice solves');
    await press('10', 'radio');
    await press(/^1 cross, planned/);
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
    await press('Start');
    await press('Stop');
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
  ['drill', 'No cases to drill'],
  ['cross?scramble=R%20hello', '“hello” is not a move.'],
  ['cross?scramble=R', "1 turn: z2 L'"],
])('answers the link %s with "%s"', async (path, text) => {
  await startApp({ path });
  await sees(text);
});
