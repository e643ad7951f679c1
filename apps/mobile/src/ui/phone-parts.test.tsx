import { graphics } from '@react-three/fiber';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { startApp } from '../../jest/start-app';
import { Banner } from './Banner';
import { PaletteProvider } from './palette';
import { TextField } from './TextField';
import { showToast } from './toasts';

it('lets no touch reach the 3D canvas, which would stop the page scrolling', async () => {
  await startApp({ path: 'case/PLL-T' });
  fireEvent.press(await screen.findByTestId('gl-view'));
  expect(graphics.claimTouch).not.toHaveBeenCalled();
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
