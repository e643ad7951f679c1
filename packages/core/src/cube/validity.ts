import { FACES, centreIndex } from './geometry';
import { namedByCentres } from './moves';
import { CORNER_SLOTS, EDGE_SLOTS, pieceShowing, stickersAt, type PlacedPiece } from './pieces';

export type CubeFault =
  | 'counts'
  | 'duplicate-centres'
  | 'non-existent-piece'
  | 'mirrored-corner'
  | 'duplicate-piece'
  | 'twisted-corner'
  | 'flipped-edge'
  | 'swapped-pair';

export type CubeValidity =
  | { ok: true; reason?: undefined }
  /** `squares` are the facelets at fault. No check can tell which piece was twisted or swapped. */
  | { ok: false; reason: CubeFault; squares: number[] };

function fault(reason: CubeFault, squares: number[] = []): CubeValidity {
  return { ok: false, reason, squares };
}

function swapsNeeded(pieces: PlacedPiece[]): number {
  return pieces.reduce(
    (sum, { home }, slot) =>
      sum + pieces.slice(slot + 1).filter((later) => later.home < home).length,
    0,
  );
}

function totalTwist(pieces: PlacedPiece[]): number {
  return pieces.reduce((sum, { twist }) => sum + twist, 0);
}

function repeatedSquares(pieces: PlacedPiece[], slots: typeof CORNER_SLOTS): number[] {
  return slots
    .filter((_, slot) =>
      pieces.some(({ home }, other) => other !== slot && home === pieces[slot].home),
    )
    .flat();
}

function validatePieces(facelets: string): CubeValidity {
  const unknown = [...CORNER_SLOTS, ...EDGE_SLOTS].filter(
    (slot) => !pieceShowing(stickersAt(facelets, slot)),
  );
  if (unknown.length > 0) {
    const mirrored = unknown.every((slot) =>
      pieceShowing(stickersAt(facelets, [...slot].reverse())),
    );
    return fault(mirrored ? 'mirrored-corner' : 'non-existent-piece', unknown.flat());
  }
  const [corners, edges] = [CORNER_SLOTS, EDGE_SLOTS].map((slots) =>
    slots.flatMap((slot) => pieceShowing(stickersAt(facelets, slot)) ?? []),
  );
  const repeats = [
    ...repeatedSquares(corners, CORNER_SLOTS),
    ...repeatedSquares(edges, EDGE_SLOTS),
  ];
  if (repeats.length > 0) return fault('duplicate-piece', repeats);
  if (totalTwist(corners) % 3 !== 0) return fault('twisted-corner');
  if (totalTwist(edges) % 2 !== 0) return fault('flipped-edge');
  if ((swapsNeeded(corners) + swapsNeeded(edges)) % 2 !== 0) return fault('swapped-pair');
  return { ok: true };
}

/** Whether turning a real cube can reach this state. Any six letters may stand for the colours. */
export function validateCube(facelets: string): CubeValidity {
  const stickers = Array.from(facelets);
  const counts = new Map<string, number>();
  for (const sticker of stickers) counts.set(sticker, (counts.get(sticker) ?? 0) + 1);
  if (counts.size !== 6 || [...counts.values()].some((count) => count !== 9)) {
    return fault(
      'counts',
      stickers.flatMap((sticker, index) => ((counts.get(sticker) ?? 0) > 9 ? index : [])),
    );
  }
  const centres = FACES.map(centreIndex);
  const twins = centres.filter((one) =>
    centres.some((other) => other !== one && stickers[other] === stickers[one]),
  );
  return twins.length > 0
    ? fault('duplicate-centres', twins)
    : validatePieces(namedByCentres(facelets));
}
