/** The first of those that cost least. There must be at least one. */
export function cheapest<T>(options: readonly T[], costOf: (option: T) => number): T {
  const costs = options.map(costOf);
  return options[costs.indexOf(Math.min(...costs))];
}
