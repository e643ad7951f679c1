import { firstRows } from '@cube-timer/core/storage';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { openRecords } from '../src/flows/startup';
import { records } from '../src/store/records';

/**
 * Renders the whole app on an emptied device. It is past onboarding unless `profile` is null, holds
 * `rows`, and opens at `path`, such as "case/OLL-27".
 */
export async function startApp({ profile = {}, rows = [], path } = {}) {
  await records.erase();
  if (profile) await records.commit(() => [...firstRows(profile, Date.now()), ...rows]);
  Linking.getInitialURL.mockResolvedValue(path ? `voicecubetimer://${path}` : null);
  void openRecords();
  render(<App />);
  await screen.findAllByRole('heading');
}
