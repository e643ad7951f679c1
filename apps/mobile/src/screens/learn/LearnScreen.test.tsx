import { basicsLessons, judgeAttempt } from '@cube-timer/core/lessons';
import { graphics } from '@react-three/fiber';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { recogniser } from 'expo-speech-recognition';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { startApp } from '../../../jest/start-app';
import { records } from '../../store/records';
import { viewerSpeed } from '../../store/viewer-options';

const row = (type, record) => ({
  type,
  unsent: false,
  record: { ...record, updatedAt: 1, deleted: false },
});
const finished = (lessonId) => row('lessonProgress', { id: lessonId, lessonId, completed: true });
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
const moveShown = (move) =>
  waitFor(() => expect(screen.getByTestId('current-move')).toHaveTextContent(move));

async function openLesson(name, rows = []) {
  await startApp({ profile: { level: 'never' }, path: `lesson/basics-${name}`, rows });
  await screen.findByTestId('cube-3d');
}

beforeEach(() => {
  graphics.available = true;
  recogniser.reset();
  Speech.speak.mockClear();
});

describe('Continue', () => {
  const basics = basicsLessons.map(({ id }) => id);
  it.each([
    ['never', [], 'Daisy'],
    ['never', ['basics-pieces'], 'Faces and layers'],
    ['never', basics, 'Daisy'],
    ['never', ['step-3'], 'Middle edges'],
    ['never', ['step-7'], 'Daisy, by yourself'],
    ['never', ['step-7', ...[1, 2, 3, 4, 5, 6, 7].map((step) => `alone-${step}`)], 'Time a solve'],
    ['can', [], 'From seven steps to four'],
  ])('for the level %s after %j leads to %s', async (level, done, title) => {
    await startApp({ profile: { level }, path: 'learn', rows: done.map(finished) });
    expect(await screen.findByRole('button', { name: `Continue: ${title}` })).toBeOnTheScreen();
  });
});

it('takes a learner through every page of Cube Basics to step 1', async () => {
  await openLesson('pieces');
  for (const lesson of basicsLessons) {
    for (const page of lesson.pages) {
      await screen.findByText(page.text);
      if (page.kind === 'find') await press('Show me');
      if (page.kind === 'check') await press(page.answer, 'radio');
      for (const made = []; page.kind === 'try' && !screen.queryByText(page.praise);) {
        const { next } = judgeAttempt(page, made);
        made.push(next);
        await press(page.buttons.find(({ move }) => move === next).label ?? next);
      }
      await press(/^(Next|Finish)$/);
    }
    await press(/^Next: /);
  }
  expect(await screen.findByRole('heading', { name: /Step 1/ })).toBeOnTheScreen();
  expect(records.list('lessonProgress').map(({ id }) => id)).toEqual(
    basicsLessons.map(({ id }) => id),
  );
});

it('says when a turn was wrong, takes it back, and hints at the right one', async () => {
  await openLesson('righty');
  await press('Next');
  await press("R'");
  expect(screen.getByText('Not that way. Tap Undo and try again.')).toBeOnTheScreen();
  await press('Undo');
  await press('Hint');
  expect(screen.getByText('Next: R')).toBeOnTheScreen();
  expect(screen.queryByText(/Not that way/)).toBeNull();
});

it('offers Reset after a drag, and keeps the chosen speed', async () => {
  await openLesson('righty');
  await screen.findByTestId('gl-view');
  act(() =>
    fireGestureHandler(getByGestureTestId('cube-drag'), [
      {},
      { changeX: 40, changeY: 0 },
      { changeX: 40, changeY: 0 },
    ]),
  );
  await press('Reset');
  expect(await screen.findByRole('button', { name: 'Other side' })).toBeOnTheScreen();

  fireEvent(screen.getByTestId('speed'), 'valueChange', 0.25);
  expect(await screen.findByText('0.25×')).toBeOnTheScreen();
  expect(viewerSpeed.get()).toBe(0.25);
});

it('is run by voice, reads each move aloud, and lets the microphone go on leaving', async () => {
  await openLesson('righty', [row('device', { id: 'voice-introduced', value: true })]);
  await press('Hands-free', 'switch');
  await screen.findByText('Listening');
  act(() => recogniser.say('check'));
  await moveShown('U');

  await press('Read aloud', 'switch');
  await press("Move 3: R'");
  await waitFor(() =>
    expect(Speech.speak.mock.lastCall[0]).toBe('R prime. Turn the right side down, towards you.'),
  );
  await press('Back');
  await waitFor(() => expect(recogniser.running).toBe(false));
});

it('mentions a denied microphone only once Hands-free is asked for', async () => {
  recogniser.permission = 'denied';
  await openLesson('righty');
  expect(screen.queryByText(/microphone/i)).toBeNull();
  await press('Hands-free', 'switch');
  expect((await screen.findAllByText(/microphone/i))[0]).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
});

it('steps through the moves on a flat picture when there is no GL', async () => {
  graphics.available = false;
  const logs = ['warn', 'error'].map((kind) => jest.spyOn(console, kind).mockImplementation());
  await openLesson('righty');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Other side' })).toBeNull());
  await press('Step forward');
  await moveShown('U');
  expect(screen.getByTestId('cube-3d')).toHaveAccessibleName(/Front: green, green, white/);
  for (const log of logs) log.mockRestore();
});

it('offers the list of lessons for an address that names none', async () => {
  await startApp({ path: 'lesson/nothing' });
  await press('Open Learn');
  expect(await screen.findByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
});
