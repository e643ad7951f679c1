import type { Sequence } from '@cube-timer/core/playback';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from '../reduced-motion';
import { Cube3D, type Cube3DProps } from './Cube3D';
import { usePlayback } from './use-playback';

const FIRST_WAIT_MS = 700;
const END_WAIT_MS = 1800;

/** Shows a short sequence over and over. With reduced motion it holds still, under its arrow. */
export function LoopingCube({
  stickers,
  moves,
  ...rest
}: Omit<Cube3DProps, 'arrow' | 'turn'> & { moves: Sequence }): ReactElement {
  const { cube, playing, finished, send } = usePlayback(stickers, moves, { speed: 0.6 });
  const reducedMotion = useReducedMotion();
  const due = useIsFocused() && !playing && !reducedMotion;
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => send({ type: 'play' }), finished ? END_WAIT_MS : FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [due, finished, send]);
  return <Cube3D {...cube} {...rest} />;
}
