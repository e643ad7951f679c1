import { addNetworkStateListener } from 'expo-network';

/** Calls `handle` when the device joins a network. Returns a function that unsubscribes. */
export function onReconnect(handle: () => void): () => void {
  // Android sends no first event while it is offline.
  let online = false;
  const subscription = addNetworkStateListener(({ isConnected, isInternetReachable }) => {
    // Android also reports every change of signal strength.
    const wasOnline = online;
    online = Boolean(isInternetReachable ?? isConnected);
    if (online && !wasOnline) handle();
  });
  return () => subscription.remove();
}
