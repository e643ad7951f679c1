/** Has the browser ask before the tab is closed or reloaded. Returns a function that stops asking. */
export function askBeforeClosing(wouldLoseWork: () => boolean): () => void {
  const ask = (event: BeforeUnloadEvent): void => {
    if (wouldLoseWork()) event.preventDefault();
  };
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
