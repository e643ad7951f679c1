/** The phone app carries all of its code, and is updated by its store. */
export function keepAvailableOffline(_onUpdateReady: (update: () => void) => void): void {}
