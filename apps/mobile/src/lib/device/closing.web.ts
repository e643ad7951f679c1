const guards = new Set<() => boolean>();

/** Has the browser ask before the tab is closed or reloaded. Returns a function that stops asking. */
export function askBeforeClosing(wouldLoseWork: () => boolean): () => void {
  const ask = (event: BeforeUnloadEvent): void => {
    if (wouldLoseWork()) event.preventDefault();
  };
  guards.add(wouldLoseWork);
  addEventListener('beforeunload', ask);
  return () => {
    guards.delete(wouldLoseWork);
    removeEventListener('beforeunload', ask);
  };
}

export function closingWouldLoseWork(): boolean {
  return [...guards].some((wouldLoseWork) => wouldLoseWork());
}
