import { sampleSolve } from '@cube-timer/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { recogniser } from 'expo-speech-recognition';
import {
  TO_PLL,
  armVoice,
  asRows,
  open,
  press,
  say,
  scrambleShown,
  solves,
  tapSolve,
  textOf,
  wait,
} from '../../../jest/drive-timer';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const USUAL = asRows(
  [0, 1, 2, 3, 4].map((index) =>
    sampleSolve(index, { mode: 'voice', timeMs: 20_000, splitsMs: [3000, 9000, 3400, 4600] }),
  ),
);
const last = () => solves().at(-1);

async function choose(name, role) {
  press(name, role);
  await wait(0);
}

beforeEach(() => recogniser.reset());

describe('a doubtful time', () => {
  it('is asked about in place of "New best", until it is confirmed', async () => {
    await open('tap', { rows: USUAL });
    await tapSolve(11_000);
    expect(screen.getByText('Is this right?')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();
    await choose('Yes');
    expect(screen.queryByText('Is this right?')).toBeNull();
    expect(screen.getByText('New best')).toBeOnTheScreen();
  });

  it('is asked about in Beginner mode, and can be corrected by hand and put back', async () => {
    await open('beginner');
    await tapSolve(1200);
    expect(screen.getByRole('button', { name: '+2' })).toBeOnTheScreen();
    await choose('Correct time');
    fireEvent.changeText(await screen.findByLabelText('Time'), '1.2.3');
    await choose('Save');
    expect(screen.getByText(/^Enter the time in seconds/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Time'), '95,5');
    await choose('Save');
    expect(textOf('result-time')).toBe('1:35.50');
    expect(last().doubtful).toBe(false);
    await choose('Undo');
    expect(last()).toMatchObject({ timeMs: 1200, doubtful: true });
  });
});

describe('Solve Detail', () => {
  const marks = [
    ['go', 0],
    ['check', 3000],
    ['check', 7000],
    ['check', 12_000],
    ['check', 15_400],
    ['done', 20_000],
  ].map(([word, atMs]) => ({ word, atMs, source: 'word' }));
  const solve = { id: 'one', mode: 'voice', splitsMs: [3000, 4000, 5000, 8000], marks };
  const openDetail = async (fields) => {
    await open('tap', {
      path: 'solve/one',
      rows: asRows([sampleSolve(9, { ...solve, ...fields })]),
    });
    await screen.findByTestId('detail-time');
  };

  it('shows every mark, and lets other Checks be picked', async () => {
    await openDetail();
    expect(screen.getByLabelText('Check at 15.40, not counted')).toBeOnTheScreen();
    await choose('Pick Checks');
    await choose('Check at 7.00', 'checkbox');
    await choose('Use these');
    expect(last().splitsMs).toEqual([7000, 5000, 3400, 4600]);
    expect(screen.getByLabelText('Check at 3.00, not counted')).toBeOnTheScreen();
  });

  it('gives a corrected time’s difference to the stage that was mistimed', async () => {
    await openDetail();
    await choose('Correct time');
    fireEvent.changeText(screen.getByLabelText('Time'), '18');
    await choose('The start', 'radio');
    await choose('Save');
    expect(last()).toMatchObject({ timeMs: 18_000, splitsMs: [1000, 4000, 5000, 8000] });
  });

  it('keeps the reason for a DNF that the app gave', async () => {
    await openDetail({ penalty: 'dnf', dnfReason: 'cancelled' });
    expect(screen.getByText('Cancelled before PLL.')).toBeOnTheScreen();
  });

  it('puts its scramble up again as a retry', async () => {
    await openDetail({ scramble: "F R' D2" });
    await choose('Try this scramble again');
    expect(scrambleShown()).toBe("F R' D2");
    expect(screen.getByText(/^Retry\. White top/)).toBeOnTheScreen();
  });
});

describe('scrambles', () => {
  it('marks a retry, which is never a best, and then returns to the waiting scramble', async () => {
    await open('tap', { rows: USUAL });
    await tapSolve(21_000);
    const waiting = scrambleShown();
    await choose('More');
    fireEvent.press(await screen.findByText('Try this scramble again'));
    await tapSolve(15_000);
    const [first, retry] = solves().slice(-2);
    expect(retry).toMatchObject({ scramble: first.scramble, retry: true });
    expect(screen.getByText('Retry: never a best')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();
    expect(scrambleShown()).toBe(waiting);
  });

  it('goes back to a skipped scramble, which is no retry', async () => {
    await open('tap');
    const skipped = scrambleShown();
    await choose('New scramble');
    await choose('Previous scramble');
    await tapSolve(15_000);
    expect(last().scramble).toBe(skipped);
    expect(last().retry).toBeUndefined();
  });
});

it('keeps the last five times in view while armed, and sums up the day on Disarm', async () => {
  await armVoice({ rows: USUAL });
  await say(...TO_PLL, [1680, 'done']);
  expect(screen.getByLabelText('Last times: 20.00, 20.00, 20.00, 20.00, 11.41?')).toBeOnTheScreen();
  await choose('Disarm');
  expect(await screen.findByTestId('recap-count')).toHaveTextContent('1');
  await choose('Close recap');
  expect(screen.getByTestId('scramble')).toBeOnTheScreen();
});
