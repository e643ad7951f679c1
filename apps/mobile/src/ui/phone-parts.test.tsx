import { graphics } from '@react-three/fiber';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { startApp } from '../../jest/start-app';
import { showToast } from './toasts';

it('lets no touch reach the 3D canvas, which would stop the page scrolling', async () => {
  await startApp({ path: 'case/PLL-T' });
  fireEvent.press(await screen.findByTestId('gl-view'));
  expect(graphics.claimTouch).not.toHaveBeenCalled();
});

it('reads a toast out on iOS, and leaves that to the live region on Android', async () => {
  await startApp();
  act(() => showToast('Not saved.'));
  await screen.findByText('Not saved.');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Not saved.']] : [],
  );
});
