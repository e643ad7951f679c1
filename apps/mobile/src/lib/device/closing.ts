/** A phone closes its apps without asking them. Returns a function that stops asking. */
export function askBeforeClosing(_wouldLoseWork: () => boolean): () => void {
  return () => {};
}

export function closingWouldLoseWork(): boolean {
  return false;
}
