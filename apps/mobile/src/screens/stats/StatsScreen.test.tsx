import { sampleHistory } from '@cube-timer/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { startApp } from '../../../jest/start-app';

const rows = sampleHistory(130).map((record) => ({ type: 'solve', record, unsent: true }));

it('shows the figures, charts and badges, and opens every solve and the sessions', async () => {
  await startApp({ rows, path: 'stats' });
  await screen.findByText('Personal bests');
  expect(screen.getByTestId('solve-count')).toHaveTextContent('130');
  expect(screen.getByRole('img', { name: /^Times of solves 31 to 130/ })).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: /^First solve: earned/ })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'All solves' }));
  expect(await screen.findByRole('button', { name: /^Solve 115:/ })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Session: Main' }));
  expect(await screen.findByText('Current · 130 solves')).toBeOnTheScreen();
});
