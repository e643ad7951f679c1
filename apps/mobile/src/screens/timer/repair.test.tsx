import { sampleSolve } from '@cube-timer/core/testing';
import { RECORD_SCHEMAS } from '@cube-timer/shared/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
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
import { startSession } from '../../flows/active-session';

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

  it('is asked about in a new session too, by the pace of the one before', async () => {
    await open('tap', { rows: USUAL });
    await act(() => startSession('Evening'));
    await tapSolve(4200);
    expect(last().sessionId).not.toBe(USUAL[0].record.sessionId);
    expect(screen.getByText('Is this right?')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();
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

describe('a misheard solve', () => {
  it('has the likeliest three Checks picked, and takes them in one tap', async () => {
    await armVoice({ rows: USUAL });
    await say([1000, 'go'], [3000, 'check'], [4000, 'check'], [5000, 'check'], [3400, 'check']);
    await say([4600, 'done']);
    expect(last()).toMatchObject({ splitsMs: [3000, 4000, 5000, 8000], splitsDoubtful: true });
    await choose('Use these');
    expect(last()).toMatchObject({ splitsMs: [3000, 9000, 3400, 4600], splitsDoubtful: false });
  });

  it('is saved whole when the solver carries on after a Stop, and offers the earlier time', async () => {
    await armVoice({ rows: USUAL });
    const scramble = scrambleShown();
    await say([1000, 'go'], [3000, 'check'], [4000, 'stop']);
    await say([5000, 'check'], [3400, 'check'], [4600, 'done']);
    expect(solves()).toHaveLength(USUAL.length + 1);
    expect(last()).toMatchObject({ scramble, timeMs: 20_000, splitsMs: [3000, 9000, 3400, 4600] });
    expect(last().retry).toBeUndefined();
    expect(RECORD_SCHEMAS.solve.parse(last())).toMatchObject({ earlierMs: 7000, dnfReason: null });
    await choose('Use 7.00');
    expect(last()).toMatchObject({ timeMs: 7000, splitsMs: null, doubtful: false });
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
  const headings = () =>
    screen.getAllByText(/^(Today|Is this right\?)$/).map(({ props }) => props.children);
  expect(headings()).toEqual(['Is this right?', 'Today']);
  await choose('Close recap');
  expect(screen.getByTestId('scramble')).toBeOnTheScreen();
});

describe('spoken commands', () => {
  const command = async (words) => {
    await say([3000, words]);
    await wait(1500);
  };

  it.each([
    ['plus two', 'Marked +2', { penalty: 'plus2' }],
    ['DNF', 'Marked DNF', { penalty: 'dnf' }],
    ['delete that', 'Solve deleted', undefined],
  ])('"%s" is confirmed, and can be undone long after', async (words, confirmed, changed) => {
    await armVoice();
    await say(...TO_PLL, [1680, 'done']);
    await command(words);
    expect(last()).toEqual(changed && expect.objectContaining(changed));
    await wait(30_000);
    expect(screen.getByText(confirmed)).toBeOnTheScreen();
    await choose('Undo');
    expect(solves()).toMatchObject([{ timeMs: 11_410, penalty: 'none' }]);
  });

  it('never reaches a solve that isn’t on screen', async () => {
    await armVoice({ rows: USUAL });
    await command('delete that');
    expect(screen.getByText('No result to change')).toBeOnTheScreen();
    expect(solves()).toHaveLength(USUAL.length);
  });

  it('"New scramble" can be undone', async () => {
    await armVoice();
    const scramble = scrambleShown();
    await command('new scramble');
    expect(scrambleShown()).not.toBe(scramble);
    await choose('Undo');
    expect(scrambleShown()).toBe(scramble);
  });

  it('"Inspect" counts down with its warnings, and a late Go is penalised once', async () => {
    await armVoice();
    await say([1000, 'inspect']);
    await wait(13_000);
    expect(screen.getByTestId('clock')).toHaveTextContent(/^[23]$/);
    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['8 seconds', '12 seconds']);
    await say([3000, 'go'], [9000, 'done'], [5000, 'go'], [9000, 'done']);
    expect(solves()).toMatchObject([
      { timeMs: 9000, penalty: 'plus2', inspectionMs: 16_000 },
      { timeMs: 9000, penalty: 'none', inspectionMs: null },
    ]);
  });

  it('"Cancel" abandons an inspection', async () => {
    await armVoice();
    await command('inspect');
    expect(screen.getByText('Inspection')).toBeOnTheScreen();
    await say([3000, 'cancel'], [20_000, 'go'], [9000, 'done']);
    expect(solves()).toMatchObject([{ penalty: 'none', inspectionMs: null }]);
  });

  it('"Inspect" says so when inspection is off', async () => {
    await armVoice({ profile: { inspection: false } });
    await command('inspect');
    expect(screen.getByText('Inspection is off')).toBeOnTheScreen();
  });
});
