import { applyMoves } from '@cube-timer/core/cube';
import { SCAN_VIEWS, SOLVED_STICKERS, colourTitle, inViewOrder } from '@cube-timer/core/scan';
import { facePicture, typicalSamples } from '@cube-timer/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { lens, photoSizes, views } from 'expo-camera';
import { savedFiles } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';
import { Dimensions, Platform } from 'react-native';
import { setAppState } from '../../../jest/app-state';
import { startApp } from '../../../jest/start-app';
import { tryFirst } from '../../store/cfop-coach-options';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const TWO_LAYERS = applyMoves(SOLVED_STICKERS, "F R U R' U' F'");
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const filesLeft = () => savedFiles.filter((file) => file.exists);

async function openScan(camera = {}) {
  Object.assign(
    lens,
    { status: 'granted', canAskAgain: false, answer: 'granted', starts: true },
    camera,
  );
  await startApp({ path: 'scan' });
}

async function photograph(face) {
  lens.picture = facePicture(typicalSamples(face), { right: 0.2, scale: 0.9 });
  await press('Take photo');
}

async function photographCube(cube) {
  for (const [view, face] of inViewOrder(cube).entries()) {
    await screen.findByText(`Face ${view + 1} of 6`);
    await photograph(face);
  }
  await screen.findByRole('heading', { name: 'Check the colours' });
}

it('asks for the camera, reads six photos, keeps none, and gives the step', async () => {
  await openScan({ status: 'undetermined' });
  await press('Allow camera');
  await photographCube(TWO_LAYERS);
  expect(screen.queryByTestId('camera')).toBeNull();
  expect([savedFiles.length, filesLeft()]).toEqual([6, []]);
  expect(Math.max(...photoSizes)).toBeLessThan(1e6);

  fireEvent.press(screen.getByRole('radio', { name: 'Top left: white' }));
  await press('Red');
  expect(screen.getByText('Found 10 red stickers; fix highlighted squares')).toBeOnTheScreen();
  await press('Retake this face');
  await photograph(inViewOrder(TWO_LAYERS)[0]);
  await press('Looks right');
  expect(await screen.findByText('You are on step 5')).toBeOnTheScreen();
  expect(screen.getByTestId('next-instruction')).toHaveTextContent(/Righty/);

  await press('Back');
  await press('Scan again');
  await screen.findByText('Face 1 of 6');
  await photograph(inViewOrder(SOLVED_STICKERS)[0]);
  await screen.findByText('Face 2 of 6');
  await press('Back');
  await press('Go back');
  await press('Looks right');
  expect(await screen.findByText('You are on step 5')).toBeOnTheScreen();
});

it('gives a scan in either method, and hands the cube to the CFOP coach', async () => {
  await openScan();
  await photographCube(TWO_LAYERS);
  await press('Looks right');
  await screen.findByText('You are on step 5');
  fireEvent.press(screen.getByRole('radio', { name: 'CFOP' }));
  await screen.findByText('You are on OLL');
  expect(screen.getByTestId('next-instruction')).toHaveTextContent(/R' U'/);
  await act(() => tryFirst.set(true));
  expect(screen.getByTestId('next-instruction')).not.toHaveTextContent(/R' U'/);
  await press('Show me, on my cube');
  expect(await screen.findByRole('radio', { name: 'OLL' })).toBeChecked();
});

it.each([
  ['Seven steps', 'Step 5 of 7: Blue cross'],
  ['CFOP', 'OLL'],
])('coaches a cube with white opposite blue: %s', async (method, title) => {
  const cube = TWO_LAYERS.replace(/[YB]/g, (colour) => (colour === 'Y' ? 'B' : 'Y'));
  await openScan();
  await photographCube(cube);
  await press('Looks right');
  fireEvent.press(await screen.findByRole('radio', { name: method }));
  await press('Show me, on my cube');
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByTestId('coach-hold')).toHaveTextContent(/blue on top/i);
});

it('asks again after Android’s “Only this time”, where iOS can only open settings', async () => {
  await openScan({ status: 'denied', canAskAgain: true });
  await press(Platform.OS === 'android' ? 'Allow camera' : 'Try again');
  const shown = Platform.OS === 'android' ? 'Face 1 of 6' : 'Camera access is off';
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

it('keeps one camera running while the phone is turned', async () => {
  await openScan();
  await screen.findByTestId('camera');
  const [window, mounted] = [Dimensions.get('window'), views.length];
  const turned = { ...window, width: window.height, height: window.width };
  await act(async () => Dimensions.set({ window: turned }));
  await photograph(inViewOrder(TWO_LAYERS)[0]);
  await screen.findByText('Face 2 of 6');
  await act(async () => Dimensions.set({ window }));
  expect(views).toHaveLength(mounted);
});

it('carries on after a square is corrected by hand, and undoes each colour', async () => {
  const square = (name) => screen.getByRole('radio', { name });
  await openScan();
  await press('Enter by hand');
  for (const colour of ['Red', 'Blue']) await press(colour);
  fireEvent.press(square('Top left: red'));
  for (const colour of ['Green', 'Orange']) await press(colour);
  expect(square('Top left: green')).toBeOnTheScreen();
  expect(square('Top right: orange')).toBeOnTheScreen();
  expect(square('Middle left: empty')).toBeChecked();
  await press('Undo');
  expect(square('Top right: empty')).toBeChecked();
  await press('Undo');
  expect(square('Top left: red')).toBeChecked();
});

it('deletes a photo that it can’t read, and says so', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const before = savedFiles.length;
  await openScan({ picture: undefined });
  await press('Take photo');
  expect(await screen.findByText(/The photo could not be read/)).toBeOnTheScreen();
  expect([savedFiles.length, filesLeft()]).toEqual([before + 1, []]);
  warn.mockRestore();
});

it('offers a rescan for a flipped edge, then shows how to mend it', async () => {
  const flipped = Array.from(SOLVED_STICKERS);
  [flipped[7], flipped[19]] = [flipped[19], flipped[7]];
  await openScan();
  await photographCube(flipped);
  await press('Looks right');
  expect(screen.getByText('An edge looks flipped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
  await press('The colours are right');
  expect(screen.getByText('Find the yellow and green edge.')).toBeOnTheScreen();
  await press('I have fixed it');
  expect(await screen.findByText('Your cube is solved')).toBeOnTheScreen();
});

it('opens settings when denied, and starts the camera on coming back with it allowed', async () => {
  await openScan({ status: 'undetermined', answer: 'denied' });
  await press('Allow camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  lens.status = 'granted';
  await setAppState('active');
  expect(await screen.findByText('Face 1 of 6')).toBeOnTheScreen();
});

it('takes colours by hand when the camera won’t start, and asks before losing them', async () => {
  await openScan({ starts: false });
  await screen.findByText('The camera could not start');
  await press('Enter by hand');
  for (const facelet of SCAN_VIEWS[0].squares.filter((_, square) => square !== 4)) {
    await press(colourTitle(TWO_LAYERS[facelet]));
  }
  expect(screen.getByText('Red centre facing you, blue centre on top')).toBeOnTheScreen();
  await press('Back');
  await press('Cancel');
  expect(screen.getByText(/40 to go/)).toBeOnTheScreen();
  await press('Back');
  await press('Leave');
  expect(screen.queryByText(/40 to go/)).toBeNull();
});

it('takes a cube with blue opposite white by hand', async () => {
  await openScan({ status: 'denied' });
  await press('Enter by hand');
  fireEvent.press(await screen.findByRole('switch', { name: /^Blue is opposite white/ }));
  await screen.findByText('White centre facing you, yellow centre on top');
  await screen.findByRole('switch', { checked: true });
  await press('Back');
  await press('Enter by hand');
  expect(
    await screen.findByText('White centre facing you, yellow centre on top'),
  ).toBeOnTheScreen();
});
