const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Stands for airplane mode. */
export function setConnected(isConnected) {
  for (const listener of listeners) listener({ isConnected, isInternetReachable: isConnected });
}
