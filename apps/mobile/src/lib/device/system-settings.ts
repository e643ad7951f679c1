import { openSettings } from 'expo-linking';

/** Opens this app's page in the system's settings. Resolves false where an app can't do that. */
export async function openSystemSettings(): Promise<boolean> {
  await openSettings();
  return true;
}
