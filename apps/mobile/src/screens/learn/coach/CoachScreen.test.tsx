import { SOLVED_FACELETS, WHITE_ON_TOP, applyMoves, paintFacelets } from '@cube-timer/core/cube';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startApp } from '../../../../jest/start-app';
import { coachPlace } from '../../../store/coach-place';
import { records } from '../../../store/records';

const cubeAfter = (moves) => applyMoves(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), moves);
const TWISTED = cubeAfter("(R U R' U')2 D (R U R' U')4 D'");
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const isDone = (step) => records.get('lessonProgress', `step-${step}`)?.completed === true;

describe('the coach', () => {
  it('warns before step 7, then records the steps and celebrates', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await screen.findByText(/Your cube will look wrecked/);
    await press('I made the moves');
    await screen.findByText(/^Hold white on top/);
    expect(isDone(7)).toBe(false);
    for (let left = 3; left > 0; left--) await press('I made the moves');

    await screen.findByText('You solved it!');
    await waitFor(() => expect([1, 2, 3, 4, 5, 6, 7].every(isDone)).toBe(true));
    await waitFor(() => expect(coachPlace.get()).toBeNull());
    await press('Time a solve');
    expect(await screen.findByRole('radio', { name: 'Beginner' })).toBeChecked();
  });

  it('opens at the kept piece and move, and can go back a piece', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await press('I made the moves');
    await press(/^Move 6:/);
    await waitFor(() => expect(coachPlace.get()?.move).toBe(5));
    const kept = records.edited('device', { id: 'coach-place', value: coachPlace.get() });
    screen.unmount();

    await startApp({ path: 'coach', rows: [kept] });
    await screen.findByRole('button', { name: 'Move 6: U, current' });
    await press('Previous piece');
    await screen.findByText('Before the last step');
  });

  it('goes on, and says so, when the place cannot be saved', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await screen.findByText('Before the last step');
    const saving = jest.spyOn(records, 'save').mockRejectedValue(new Error('The disk is full.'));
    await press('I made the moves');
    await screen.findByText(/Your place was not saved/);
    expect(screen.getByText(/^Hold white on top/)).toBeOnTheScreen();
    saving.mockRestore();
  });

  it('coaches a typed scramble, and says why it refuses one', async () => {
    await startApp({ path: 'coach' });
    fireEvent.changeText(await screen.findByLabelText('Scramble'), "R R'");
    await press('Practise');
    await screen.findByText('That leaves the cube solved. Add some moves.');
    fireEvent.changeText(screen.getByLabelText('Scramble'), 'R U F2 L B D');
    await press('Practise');
    await screen.findByText('Mix up your cube');
    await press('I made the moves');
    await screen.findByText('Step 1 of 7: Daisy');
  });

  it.each([
    ['coach?stickers=WWW', /No cube has those colours/],
    [`coach?stickers=${cubeAfter('')}`, /already solved/],
    ['coach?scramble=hello', /is not a move/],
    ['step/9', /no such page/],
    ['step/2/nothing', /no such page/],
  ])('explains the bad link %s', async (path, message) => {
    await startApp({ path });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('a step', () => {
  it('goes from the goal, by a case, to the check and the next step', async () => {
    await startApp({ path: 'step/3' });
    await screen.findByText(/Put each white corner in its home/);
    await press('Show me the moves');
    await press(/White faces up/);
    expect(await screen.findAllByTestId('move')).toHaveLength(12);
    await press('Done. Look at my cube again');
    await press('I think it’s done');
    await screen.findByText('Stopping Righty early');
    await press('My cube matches');

    await screen.findByText('Step 4 of 7: Middle edges');
    expect([2, 3, 4].map(isDone)).toEqual([false, true, false]);
  });
});
