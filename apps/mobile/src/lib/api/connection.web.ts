export function onReconnect(handle: () => void): () => void {
  window.addEventListener('online', handle);
  return () => window.removeEventListener('online', handle);
}
