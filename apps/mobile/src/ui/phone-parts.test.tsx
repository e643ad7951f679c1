import { graphics } from '@react-three/fiber';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { startApp } from '../../jest/start-app';
import { Banner } from './Banner';
import { useHasTwoColumns } from './layout';
import { PaletteProvider } from './palette';
import { TextField } from './TextField';
import { showToast } from './toasts';

it('lets no touch reach the 3D canvas, which would stop the page scrolling', async () => {
  await startApp({ path: 'case/PLL-T' });
  fireEvent.press(await screen.findByTestId('gl-view'));
  expect(graphics.claimTouch).not.toHaveBeenCalled();
});

it.each([
  ['a phone', { width: 360, height: 640 }, 1.3],
  ['an upright tablet', { width: 820, height: 1180 }, undefined],
])('on %s, large text is limited only where it would crowd the page', async (_, size, limit) => {
  const before = Dimensions.get('window');
  Dimensions.set({ window: { ...before, ...size } });
  await startApp({ path: 'lesson/basics-pieces' });
  await screen.findByText('Next');
  act(() => showToast('Not saved.'));
  const limitOf = (text) => screen.getByText(text).props.maxFontSizeMultiplier;
  expect(['Next', /^1 of/, 'Not saved.'].map(limitOf)).toEqual([limit, limit, 1.3]);
  expect(limitOf('This is your cube')).toBeUndefined();
  act(() => Dimensions.set({ window: before }));
});

it.each([
  [1, true],
  [2, false],
])('at %d× text, an upright tablet has two columns: %s', (fontScale, expected) => {
  const before = Dimensions.get('window');
  Dimensions.set({ window: { ...before, width: 820, height: 1180, fontScale } });
  expect(renderHook(useHasTwoColumns).result.current).toBe(expected);
  act(() => Dimensions.set({ window: before }));
});

describe('on iOS, which has no live regions, VoiceOver is told of', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  const expectAnnounced = (...texts) =>
    expect(announce.mock.calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? texts : []);
  beforeEach(() => announce.mockClear());

  it('a toast', async () => {
    await startApp();
    announce.mockClear();
    act(() => showToast('Not saved.'));
    await screen.findByText('Not saved.');
    expectAnnounced('Not saved.');
  });

  it.each([
    ['a banner', (text) => <Banner text={text} />],
    ['a field’s error', (text) => <TextField label="Name" error={text} />],
  ])('%s, once for each change', (_, part) => {
    const themed = (text) => <PaletteProvider dark={false}>{part(text)}</PaletteProvider>;
    render(themed('Too long.'));
    screen.rerender(themed('Too long.'));
    screen.rerender(themed('Too short.'));
    expectAnnounced('Too long.', 'Too short.');
  });
});
