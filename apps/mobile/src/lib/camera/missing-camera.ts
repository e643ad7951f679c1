/** A phone can't be asked this beforehand. One with no camera says so when the preview starts. */
export function whyNoCamera(): Promise<'absent' | 'insecure' | undefined> {
  return Promise.resolve(undefined);
}
