import { FIRST_SESSION_ID } from '@cube-timer/core/storage';
import { sampleHistory, sampleSolve } from '@cube-timer/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAppState } from '../../../jest/app-state';
import { startApp } from '../../../jest/start-app';
import { deviceClock } from '../../lib/device/clock';
import { records } from '../../store/records';

const DAY_MS = 86_400_000;
const NOON_MS = new Date(2027, 0, 6, 12).getTime();
const rowsOf = (type, list) => list.map((record) => ({ type, record, unsent: true }));
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const setClock = (ms) => jest.spyOn(deviceClock, 'wallMs').mockReturnValue(ms);

afterEach(() => deviceClock.wallMs.mockRestore?.());

it('shows the figures, charts and badges, and opens every solve and the sessions', async () => {
  await startApp({ rows: rowsOf('solve', sampleHistory(130)), path: 'stats' });
  await screen.findByText('Personal bests');
  expect(screen.getByTestId('solve-count')).toHaveTextContent('130');
  expect(screen.getByRole('img', { name: /^Times of solves 31 to 130/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^F2L: Ao12 \d.*, Spread ±\d/)).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: /^First solve: earned/ })).toBeOnTheScreen();

  await press(/^Best Ao5:/);
  expect(await screen.findAllByRole('button', { name: /trimmed/ })).toHaveLength(2);
  await press('Back');
  await press('All solves');
  expect(await screen.findByRole('button', { name: /^Solve 115:/ })).toBeOnTheScreen();
  await press('Back');
  await press('Session: Main');
  expect(await screen.findByText('Current · 130 solves')).toBeOnTheScreen();
});

it('marks a doubtful current single, and starts each order of the list from its best', async () => {
  const solves = [sampleSolve(0), sampleSolve(1, { timeMs: 7150, doubtful: true })];
  await startApp({ rows: rowsOf('solve', solves), path: 'stats' });
  expect(await screen.findByLabelText('Current Single: 7.15, doubtful')).toHaveTextContent(/\?/);
  await press('All solves');
  await press('Latest first');
  await press('Time', 'radio');
  expect(await screen.findByRole('button', { name: 'Fastest first' })).toBeOnTheScreen();
});

describe('the streak and today’s recap', () => {
  const solves = [1, 0].map((back) => sampleSolve(back, { createdAt: NOON_MS - back * DAY_MS }));
  const open = async () => {
    setClock(NOON_MS);
    await startApp({ rows: rowsOf('solve', solves), path: 'stats' });
    await screen.findByText('Streak: 2 days');
    expect(screen.getByTestId('recap-count')).toHaveTextContent('1');
  };

  it('are right when the app resumes days later', async () => {
    await open();
    setClock(NOON_MS + 3 * DAY_MS);
    await setAppState('active');
    expect(screen.getByText('Streak: 0 days')).toBeOnTheScreen();
    expect(screen.queryByText('Today')).toBeNull();
  });

  it('move on at midnight while Stats stays open', async () => {
    const after = jest.spyOn(deviceClock, 'after');
    await open();
    const passMidnight = async (nowMs, waitedMs) => {
      const due = after.mock.calls.filter(([delayMs]) => delayMs === waitedMs);
      after.mockClear();
      setClock(nowMs);
      await act(async () => due.forEach(([, task]) => task()));
    };
    await passMidnight(NOON_MS + DAY_MS / 2, DAY_MS / 2);
    expect(screen.queryByText('Today')).toBeNull();
    expect(screen.getByText('Streak: 2 days')).toBeOnTheScreen();
    await passMidnight(NOON_MS + 1.5 * DAY_MS, DAY_MS);
    expect(screen.getByText('Streak: 0 days')).toBeOnTheScreen();
    after.mockRestore();
  });
});

it('shows the streak and badges of someone who has only drilled', async () => {
  setClock(NOON_MS);
  const attempts = ['2027-01-05', '2027-01-06'].map((day, index) => ({
    id: `attempt-${index}`,
    updatedAt: 1,
    deleted: false,
    caseId: 'OLL-27',
    correct: true,
    timeMs: null,
    at: NOON_MS + (index - 1) * DAY_MS,
    day,
  }));
  await startApp({ rows: rowsOf('drillAttempt', attempts), path: 'stats' });
  expect(await screen.findByText('Streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByText('No solves yet — start timing.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^All PLL: not earned/ })).toBeOnTheScreen();
});

it('draws only a screenful of 2,000 sessions, and keeps one as practice through a rename', async () => {
  const sessions = Array.from({ length: 2000 }, (_, index) => ({
    id: `session-${index}`,
    updatedAt: 1,
    deleted: false,
    name: `Old ${index}`,
    createdAt: index,
  }));
  await startApp({ rows: rowsOf('session', sessions), path: 'sessions' });
  await press('Counted or practice: Main');
  expect(screen.getAllByText(/^Old /).length).toBeLessThan(30);
  await press('Practice', 'radio');
  await screen.findByText('Current · Practice · 0 solves');
  await press('Close');
  await press('Rename Main');
  fireEvent.changeText(screen.getByLabelText('Name'), 'One-handed');
  await press('Save');
  await screen.findByText('One-handed');
  expect(records.get('session', FIRST_SESSION_ID).practice).toBe(true);
});
