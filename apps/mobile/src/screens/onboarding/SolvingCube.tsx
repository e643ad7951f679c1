import {
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  invertMoves,
  paintFacelets,
  parseMoves,
} from '@cube-timer/core/cube';
import { useEffect, useState, type ReactElement } from 'react';
import { cubeShapes } from '../../ui/cube/cube-shapes';
import { VIEWPOINTS, eased } from '../../ui/cube/viewpoints';
import { Painting } from '../../ui/painting/Painting';
import { useReducedMotion } from '../../ui/reduced-motion';
import { Touchable } from '../../ui/Touchable';

const MOVES = parseMoves("F R' U' F' R U R' U'");
const SCRAMBLED = applyMoves(paintFacelets(SOLVED_FACELETS, YELLOW_ON_TOP), invertMoves(MOVES));
/** Motion that stops within five seconds needs no pause control. */
const SOLVE_MS = 4800;
const FRAME_MS = 33;

/** A cube that solves itself, and again at a tap. It is painted flat, so it needs no three.js. */
export function SolvingCube({ size }: { size: number }): ReactElement {
  const [elapsedMs, setElapsedMs] = useState(0);
  const share = useReducedMotion() ? 1 : Math.min(1, elapsedMs / SOLVE_MS);
  // Counted in frames, so that on a busy phone it slows down and leaves the time to the start-up.
  useEffect(() => {
    if (share === 1) return;
    const timer = setTimeout(() => setElapsedMs(elapsedMs + FRAME_MS), FRAME_MS);
    return () => clearTimeout(timer);
  }, [share, elapsedMs]);

  const made = Math.min(MOVES.length - 1, Math.floor(share * MOVES.length));
  const frame = {
    stickers: applyMoves(SCRAMBLED, MOVES.slice(0, made)),
    from: VIEWPOINTS.top,
    move: MOVES[made],
    share: eased(share * MOVES.length - made),
  };
  return (
    <Touchable aria-label="Watch the cube solve itself" onPress={() => setElapsedMs(0)}>
      <Painting width={size} height={size} shapes={cubeShapes(frame, size)} />
    </Touchable>
  );
}
