import { SOLVED_FACELETS, WHITE_ON_TOP, applyMoves, paintFacelets } from '@cube-timer/core/cube';
import { startingStickers } from '@cube-timer/core/lessons';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startApp } from '../../../../jest/start-app';
import { coachPlace } from '../../../store/coach-place';
import { lastLayerColour } from '../../../store/cube-colours';
import { primersShown } from '../../../store/lesson-place';
import { records } from '../../../store/records';

const cubeAfter = (moves) => applyMoves(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), moves);
const TWISTED = cubeAfter("(R U R' U')2 D (R U R' U')4 D'");
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const onward = async () => {
  await press('I made the moves');
  await screen.findByText('Does yours look like this?');
  await press('My cube matches');
};
const finished = (...ids) =>
  ids.map((id) => ({
    type: 'lessonProgress',
    unsent: false,
    record: { id, lessonId: id, completed: true, updatedAt: 1, deleted: false },
  }));
/** One middle edge is left, and goes to the right. */
const ONE_EDGE = startingStickers({ setup: "y U' L' U L y' U R U' R' U'" });
const has = (id) => records.get('lessonProgress', id)?.completed === true;
const isDone = (step) => has(`step-${step}`);

describe('the coach', () => {
  it('warns before step 7, then records the steps and celebrates', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await screen.findByText(/Your cube will look wrecked/);
    await onward();
    await screen.findByText(/^Hold white on top/);
    expect(isDone(7)).toBe(false);
    for (let left = 3; left > 0; left--) await onward();

    await screen.findByText('You solved it!');
    await waitFor(() => expect([1, 2, 3, 4, 5, 6, 7].every(isDone)).toBe(true));
    await waitFor(() => expect(coachPlace.get()).toBeNull());
    await press('Time a solve');
    expect(await screen.findByRole('radio', { name: 'Beginner' })).toBeChecked();
  });

  it('opens at the kept piece and move, and can go back a piece', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await onward();
    await press(/^Move 6:/);
    await waitFor(() => expect(coachPlace.get()?.move).toBe(5));
    const kept = records.edited('device', { id: 'coach-place', value: coachPlace.get() });
    screen.unmount();

    await startApp({ path: 'coach', rows: [kept] });
    await screen.findByRole('button', { name: 'Move 6: U, current' });
    await press('Previous piece');
    await screen.findByText('Before the last step');
  });

  it('goes back from a step won too soon to the comparison, not to moves already made', async () => {
    await startApp({ path: `coach?stickers=${startingStickers({ setup: "F2 R2 B2 L2 U' R'" })}` });
    await onward();
    await press('Not done yet');
    expect(await screen.findByText('Does yours look like this?')).toBeOnTheScreen();
  });

  it('goes on, and says so, when the place cannot be saved', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await screen.findByText('Before the last step');
    const saving = jest.spyOn(records, 'save').mockRejectedValue(new Error('The disk is full.'));
    await onward();
    await screen.findByText(/Your place was not saved/);
    expect(screen.getByText(/^Hold white on top/)).toBeOnTheScreen();
    saving.mockRestore();
  });

  it('teaches in the colours of a cube with white opposite blue, and remembers them', async () => {
    const line = startingStickers({ setup: "F U R U' R' F'", lastLayer: 'B' });
    await startApp({
      path: `coach?stickers=${line}`,
      profile: { level: 'never' },
      rows: finished('basics-pieces', 'basics-prime', 'basics-righty'),
    });
    for (const label of ['Front', 'Righty', 'Front back']) await press(label);
    await screen.findByText(/^The blue line became a cross/);
    await press('I’m ready');
    await screen.findByText('Step 5 of 7: Blue cross');
    const kept = records.edited('device', {
      id: 'last-layer-colour',
      value: lastLayerColour.get(),
    });
    screen.unmount();

    await startApp({ path: 'learn', profile: { level: 'never' }, rows: [kept] });
    expect(await screen.findByText('5. Blue cross')).toBeOnTheScreen();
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
    ['step/9', /no such step/],
    ['step/2/nothing', /no such step/],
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
    await screen.findByText('3 of 7 steps done');
    await press('Next: Middle edges');

    await screen.findByText('Step 4 of 7: Middle edges');
    expect([2, 3, 4].map(isDone)).toEqual([false, true, false]);
  });

  it('teaches a first-timer three pages, once, and then the daisy', async () => {
    await startApp({ path: 'learn', profile: { level: 'never' } });
    await press('Continue: Daisy');
    for (const label of ['Next', 'Next', 'I’m ready']) await press(label);
    await screen.findByText(/Put the four white edges around the yellow centre/);
    await waitFor(() => expect(primersShown.get()).toEqual(['pieces', 'turns']));
  });

  it('can be unmarked, at once or later', async () => {
    await startApp({ path: 'step/2?part=check' });
    await press('My cube matches');
    await press('Not done yet');
    await waitFor(() => expect(isDone(2)).toBe(false));
    screen.unmount();

    await startApp({ path: 'step/2', rows: finished('step-2') });
    await press('Mark as not done');
    await waitFor(() => expect(isDone(2)).toBe(false));
  });

  it('closes the coach’s cube when it is finished on its own page', async () => {
    await startApp({ path: `coach?stickers=${TWISTED}` });
    await waitFor(() => expect(coachPlace.get()).not.toBeNull());
    await press(/Read about step 7/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Check' }));
    await press('My cube matches');
    await screen.findByText('You solved it!');
    expect(coachPlace.get()).toBeNull();
  });
});

describe('part of the way through a page', () => {
  it('gives the hold of the moment after a restart', async () => {
    await startApp({ path: `coach?stickers=${ONE_EDGE}` });
    await screen.findByText('Hold yellow on top and green in front.');
    await press(/^Move 7:/);
    await waitFor(() => expect(coachPlace.get()?.move).toBe(6));
    const kept = records.edited('device', { id: 'coach-place', value: coachPlace.get() });
    screen.unmount();

    await startApp({ path: 'coach', rows: [kept] });
    expect(await screen.findByText('Hold yellow on top and orange in front.')).toBeOnTheScreen();
  });

  it('carries on from the slip whose picture is chosen', async () => {
    await startApp({ path: `coach?stickers=${ONE_EDGE}` });
    await press('Mine looks different');
    await press('One Lefty too few');
    await screen.findByText('Do Lefty once.');
    await onward();
    expect(await screen.findByText(/^(Two layers are solved|You solved it)!$/)).toBeOnTheScreen();
  });
});

describe('after the first solve', () => {
  const learner = (path, ...ids) =>
    startApp({ path, profile: { level: 'never' }, rows: finished('step-7', ...ids) });

  it('asks before it tells, and remembers a step that needed help', async () => {
    await learner(`coach?stickers=${ONE_EDGE}`, 'alone-4');
    await screen.findByText('Find the green and orange edge');
    expect(screen.queryByTestId('move')).toBeNull();
    await press('Show me');
    await press('To the left: Lefty, then Righty');
    await screen.findByText(/^Not that one/);
    await press('To the right: Righty, then Lefty');
    await onward();
    await waitFor(() => expect(isDone(4)).toBe(true));
    expect([has('answered-4'), has('alone-4')]).toEqual([false, false]);
  });

  it('leaves a step to someone who could answer it, and then the next', async () => {
    await learner('learn', 'answered-1');
    await press('Continue: Daisy, by yourself');
    await press('I did it. Check');
    await press('My cube matches');
    await press('Next: White cross');
    await press('I need help');
    await screen.findByText('Stuck on step 2?');
    await press('Back');
    await press('I did it. Check');
    await press('My cube matches');
    await screen.findByText('Next time, try it with no help.');
    expect([has('alone-1'), has('alone-2')]).toEqual([true, false]);
  });

  it('still knows after a reload that a step needed help', async () => {
    await learner('alone/2?part=check&helped=yes');
    await press('My cube matches');
    await screen.findByText('Next time, try it with no help.');
    expect(has('alone-2')).toBe(false);
  });

  it('leads from “I’m stuck” on the Beginner timer to the pictures and the reminder', async () => {
    await learner('timer?mode=beginner');
    await press('I’m stuck');
    await press('White corners');
    await screen.findByText('Home, but flipped');
    await press('The seven steps');
    expect(await screen.findByText("U R U' L' U R' U' L")).toBeOnTheScreen();
  });
});
