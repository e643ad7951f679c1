import { findCase } from '@cube-timer/core/cases';
import { SOLVED_FACELETS, YELLOW_ON_TOP, applyMoves, paintFacelets } from '@cube-timer/core/cube';
import { undone } from '@cube-timer/core/cube/held-cube.ts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../../App';
import { startApp } from '../../../../jest/start-app';
import { records } from '../../../store/records';

const SCRAMBLE = "D2 R2 U2 F' R B' F' L R2 U D' R2 U' L U B F' U2 L B'";
const SOLVED = paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP);
const caseCube = (id) => applyMoves(SOLVED, undone(findCase(id).defaultAlg));
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function restart(query = '') {
  await act(() => records.flushed());
  screen.unmount();
  Linking.getInitialURL.mockResolvedValue(`voicecubetimer://cfop-coach${query}`);
  render(<App />);
}

afterEach(() => act(() => records.flushed()));

describe('the CFOP coach', () => {
  it('opens at the stage that was asked for, with the moves that lead there', async () => {
    await startApp({ path: `cfop-coach?stage=oll&scramble=${encodeURIComponent(SCRAMBLE)}` });
    expect(await screen.findByRole('radio', { name: 'OLL' })).toBeChecked();
    await press('Moves so far');
    expect(await screen.findByText(SCRAMBLE)).toBeOnTheScreen();
    await press(/^The white cross/);
    expect(screen.getByRole('radio', { name: 'Cross' })).toBeChecked();
    await press('Blue', 'radio');
    expect(await screen.findByText('The blue cross')).toBeOnTheScreen();
  });

  it('asks, then hints, then tells', async () => {
    await startApp({ path: `cfop-coach?stickers=${caseCube('F2L-7')}` });
    await press('Try first', 'switch');
    await screen.findByText('Find the last pair');
    expect(screen.queryByText(/green and orange|F2L 7/)).toBeNull();
    await press('Hint');
    await screen.findByText('Try the green and orange pair');
    expect(screen.queryByTestId('move')).toBeNull();
    await press('Show the moves');
    expect(await screen.findAllByTestId('move')).toHaveLength(8);
    await press('See the whole solve');
    expect(await screen.findByText('Solved in 8 turns')).toBeOnTheScreen();
  });

  it('takes two looks at an unknown case, and offers the one', async () => {
    await startApp({ path: `cfop-coach?stickers=${caseCube('PLL-Ga')}` });
    await screen.findByText('First look: T perm for the corners');
    await screen.findByText('Learn Ga perm');
    await press('One-look OLL and PLL', 'switch');
    expect(await screen.findByRole('heading', { name: 'Ga perm' })).toBeOnTheScreen();
  });

  it('plans again once the user has said what they know', async () => {
    await startApp({ path: `cfop-coach?stickers=${caseCube('PLL-Ga')}` });
    await press(/^Say what I know/);
    await press(/^Full PLL/, 'switch');
    await press('Save');
    await press('Done');
    expect(await screen.findByRole('heading', { name: 'Ga perm' })).toBeOnTheScreen();
    expect(screen.queryByText('Say what I know')).toBeNull();
  });

  it('asks before a scramble replaces a solve that was begun, but not one only opened', async () => {
    await startApp({ path: `cfop-coach?stickers=${caseCube('PLL-Ua')}` });
    await screen.findByRole('heading', { name: 'Ua perm' });
    await restart(`?scramble=${encodeURIComponent(SCRAMBLE)}`);
    await screen.findByText('The white cross');
    await press(/^Move 3:/);

    await restart('?scramble=R');
    await screen.findByText('Replace your unfinished solve?');
    await restart('?scramble=R');
    await press(/^Carry on with your last cube/);
    expect(await screen.findByRole('button', { name: /^Move 3:.*current/ })).toBeOnTheScreen();

    await restart('?scramble=R');
    await press('Open the new solve');
    await press('See the whole solve');
    expect(await screen.findByText('Solved in 1 turn')).toBeOnTheScreen();
  });

  it('keeps its place over a restart, until the cube is solved', async () => {
    await startApp({ path: `cfop-coach?stickers=${caseCube('PLL-Ga')}` });
    await press('One-look OLL and PLL', 'switch');
    await press(/^Move 4:/);
    await restart();
    expect(await screen.findByRole('button', { name: /^Move 4:.*current/ })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ga perm' })).toBeOnTheScreen();

    await press('Start with another cube');
    await press(/^Carry on with your last cube/);
    await press('I made the moves');
    await press('My cube matches');
    await restart();
    await screen.findByText('Already mixed up, or part solved?');
    expect(screen.queryByText('Carry on with your last cube')).toBeNull();
  });

  it.each([
    ['stickers=WWW', /No cube has those colours/],
    [`stickers=${SOLVED}`, /already solved/],
    ['scramble=hello', /is not a move/],
  ])('explains the bad link %s', async (query, message) => {
    await startApp({ path: `cfop-coach?${query}` });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
