/** For an error that needs nothing from the user. It stays on the device. */
export function logError(error: unknown): void {
  console.warn(error);
}

export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.name === 'QuotaExceededError' ? 'The device’s storage is full.' : error.message;
}
