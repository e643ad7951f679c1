export interface UpdateHandlers {
  /** A new version has been stored. `install` makes it the current one, for every tab. */
  onWaiting(install: () => void): void;
  /** The running version's files are gone, so its screens can't load until `restart` is called. */
  onInstalled(restart: () => void): void;
}

/** The phone app carries all of its code, and is updated by its store. */
export function keepAvailableOffline(_handlers: UpdateHandlers): void {}
