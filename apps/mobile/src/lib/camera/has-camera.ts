/** A phone can't be asked this beforehand. One with no camera says so when the preview starts. */
export function hasCamera(): Promise<boolean> {
  return Promise.resolve(true);
}
