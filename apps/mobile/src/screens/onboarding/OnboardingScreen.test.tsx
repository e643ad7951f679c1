import { fireEvent, screen } from '@testing-library/react-native';
import { startApp } from '../../../jest/start-app';
import { records } from '../../store/records';

it('keeps the level and goal, makes the first session and opens the Timer', async () => {
  await startApp({ profile: null });
  fireEvent.press(screen.getByRole('radio', { name: 'Sub-goal' }));
  fireEvent.changeText(screen.getByLabelText(/Goal time/), '2');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(screen.getByText('Enter a time from 5 to 300 seconds.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText(/Goal time/), '20');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByRole('heading', { name: 'Timer' })).toBeOnTheScreen();
  await records.flushed();
  expect(records.list('profile')).toMatchObject([{ level: 'subGoal', goalMs: 20_000 }]);
  expect(records.list('session')).toMatchObject([{ name: 'Main' }]);
});
