import type { TokenVault } from '@cube-timer/core/sync';
import * as SecureStore from 'expo-secure-store';

const KEY = 'sync-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  keep: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  drop: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

/** The iOS keychain can outlive an uninstall, so a signed-out app clears it as it starts. */
export const dropLeftoverToken = tokenVault.drop;
