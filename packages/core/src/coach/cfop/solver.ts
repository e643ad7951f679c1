import { algorithmFor, type AlgCase } from '../../cases';

/** What the person being coached knows. */
export interface Solver {
  knows: (algCase: AlgCase) => boolean;
  /** Solves the case as the library pictures it: their own algorithm, or else ours. */
  algorithmOf: (algCase: AlgCase) => string;
}

/** With no list, they know every case. `ownAlgorithms` is by case id. */
export function solverWith(
  knownIds?: readonly string[],
  ownAlgorithms: Readonly<Record<string, string | null | undefined>> = {},
): Solver {
  const checked = new Map<string, string>();
  return {
    knows: ({ id }) => knownIds?.includes(id) ?? true,
    algorithmOf(algCase) {
      const algorithm = checked.get(algCase.id) ?? algorithmFor(algCase, ownAlgorithms[algCase.id]);
      checked.set(algCase.id, algorithm);
      return algorithm;
    },
  };
}
