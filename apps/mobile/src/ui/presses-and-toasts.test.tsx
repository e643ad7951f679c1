import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaletteProvider } from './palette';
import { ToastHost, showNews, showToast } from './toasts';
import { Touchable } from './Touchable';

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const show = (...toast) => act(() => void showToast(...toast));
const inPalette = (part) => render(<PaletteProvider dark={false}>{part}</PaletteProvider>);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  wait(6000);
  jest.useRealTimers();
});

it('leaves nothing on screen to take a touch when there is no toast', () => {
  inPalette(<ToastHost />);
  show('Saved');
  wait(6000);
  expect(screen.toJSON()).toBeNull();
});

it('never brings back a toast that was leaving as the next arrived', () => {
  inPalette(<ToastHost />);
  show('Solve deleted', { label: 'Undo', onPress: () => {} });
  wait(5100);
  show('New badge');
  wait(1000);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(screen.getByText('New badge')).toBeTruthy();
});

it('keeps an Undo up for its five seconds, with plain news after it', () => {
  const undo = jest.fn();
  inPalette(<ToastHost />);
  show('Solve cancelled', { label: 'Undo', onPress: undo });
  show('New badge');
  wait(4900);
  fireEvent.press(screen.getByText('Undo'));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.getByText('New badge')).toBeTruthy();
});

it('holds a badge back until an error has been read', () => {
  inPalette(<ToastHost />);
  show('Not saved.');
  act(() => showNews('New badge'));
  expect(screen.getByText('Not saved.')).toBeTruthy();
  wait(6000);
  expect(screen.getByText('New badge')).toBeTruthy();
});

it.each([
  ['a double tap', {}, { pageX: 110, timestamp: 1300 }, 1],
  ['a later tap', {}, { pageX: 100, timestamp: 1400 }, 2],
  ['a quick tap elsewhere', {}, { pageX: 200, timestamp: 1100 }, 2],
  ['a quick tap on a key', { repeatable: true }, { pageX: 100, timestamp: 1100 }, 2],
])('counts the presses of %s', (kind, props, second, presses) => {
  const onPress = jest.fn();
  inPalette(<Touchable {...props} onPress={onPress} />);
  // Each kind has a row of the screen to itself.
  const first = { pageX: 100, pageY: kind.length * 100, timestamp: 1000 };
  fireEvent.press(screen.getByRole('button'), { nativeEvent: first });
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { ...first, ...second } });
  expect(onPress).toHaveBeenCalledTimes(presses);
});
