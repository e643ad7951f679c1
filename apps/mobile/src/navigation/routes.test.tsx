import { FIRST_SESSION_ID } from '@cube-timer/core/storage';
import { sampleHistory } from '@cube-timer/core/testing';
import { getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { startApp } from '../../jest/start-app';
import { records } from '../store/records';
import { LINKS } from './links';
import { STACK_ROUTES } from './routes';

const solves = sampleHistory(13);
const rows = solves.map((record) => ({ type: 'solve', record, unsent: true }));

const SCREENS = [
  ['stats', 'Stats'],
  ['learn', 'Learn'],
  ['train', 'Train'],
  ['settings', 'Settings'],
  [`solve/${solves[12].id}`, 'Solve'],
  [`average/12/${solves[12].id}`, 'Ao12'],
  ['sessions', 'Sessions'],
  [`sessions/${FIRST_SESSION_ID}`, 'Main'],
  ['lesson/basics-turns', 'The six turns'],
  ['step/4', 'Step 4 of 7: Middle edges'],
  ['step/1/edge-on-right', 'Middle, on the right'],
  ['coach', 'Coach'],
  ['cfop-coach', 'CFOP coach'],
  ['solved', 'You solved it!'],
  ['alone/4', 'Step 4 of 7: Middle edges'],
  ['stuck', 'Stuck?'],
  ['reminder', 'The seven steps'],
  ['sequences', 'The four sequences'],
  ['scan', 'Scan your cube'],
  ['library', 'CFOP library'],
  ['case/PLL-T', 'T perm'],
  ['rung/two-look-oll', 'Two-look OLL'],
  ['rung/f2l/lesson', 'F2L pairs'],
  ['pick-cases', 'Pick cases'],
  ['drill?caseIds=OLL-27,PLL-T', 'Drill'],
  ['drill/OLL-27/moves?moves=R', 'OLL 27'],
  ['cross', 'Cross practice'],
  ['practice/f2l', 'F2L practice'],
  ['quiz', 'Recognition quiz'],
  ['placement', 'What you know'],
  ['keyword-test', 'Keyword test'],
  ['teach-voice', 'Teach your voice'],
  ['account', 'Account'],
];

it('has a row for every route', () => {
  const reached = SCREENS.map(([path]) => getStateFromPath(path, LINKS.config).routes.at(-1).name);
  expect(new Set(reached)).toEqual(new Set(['Tabs', ...Object.keys(STACK_ROUTES)]));
});

it.each(SCREENS)('opens %s from a link', async (path, heading) => {
  await startApp({ rows, path });
  await waitFor(() => expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull());
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(heading);
  await act(() => records.flushed());
});
