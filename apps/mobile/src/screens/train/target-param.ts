/** A route's `target`, unless it is missing or is not a count. */
export function parseTarget(text: string | undefined): number | undefined {
  return text !== undefined && /^[1-9]\d{0,3}$/.test(text) ? Number(text) : undefined;
}
