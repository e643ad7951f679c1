import { Platform } from 'react-native';

/** The address set when the app was built or, in a browser, the server that the page came from. */
export function builtInServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? location.origin : '');
}
