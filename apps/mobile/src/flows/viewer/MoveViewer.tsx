import type { Sequence } from '@cube-timer/core/lessons';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { viewerSpeed } from '../../store/viewer-options';
import { Cube3D, type Cube3DProps } from '../../ui/cube/Cube3D';
import { usePlayback } from '../../ui/cube/use-playback';
import { reportingFailure } from '../report-failure';
import { CurrentMove } from './CurrentMove';
import { MoveList } from './MoveList';
import { SpeedSlider } from './SpeedSlider';
import { Transport } from './Transport';
import { ViewerPanes } from './ViewerPanes';

interface MoveViewerProps extends Pick<
  Cube3DProps,
  'stickers' | 'view' | 'caption' | 'labels' | 'height'
> {
  moves: Sequence;
  /** Above the cube on a phone, and beside it on a tablet. */
  intro?: ReactNode;
  /** Read aloud before the first move. */
  narration?: string;
  /** The position to open at. */
  startAt?: number;
  onFinished?: () => void;
  /** Told how many moves have been made. */
  onPosition?: (position: number) => void;
  /** "Check" was said after the last move. */
  onPastEnd?: () => void;
  /** "Cancel" was said before the first. */
  onBeforeStart?: () => void;
  children?: ReactNode;
}

/** Plays moves on the 3D cube. It opens paused, and rewinds when the cube or the moves change. */
export function MoveViewer({
  stickers,
  moves: sequence,
  intro,
  narration,
  startAt,
  onFinished,
  onPosition,
  onPastEnd,
  onBeforeStart,
  children,
  ...look
}: MoveViewerProps): ReactElement {
  const speed = viewerSpeed.useValue();
  const playback = usePlayback(stickers, sequence, { speed, startAt });
  const { moves, position, turning, playing, send, cube } = playback;
  const current = turning === -1 ? position - 1 : position;

  const report = useEffectEvent(() => {
    onPosition?.(position);
    if (position > 0 && position === moves.length) onFinished?.();
  });
  useEffect(() => report(), [position, cube.subject]);

  const hasMoves = moves.length > 0;
  return (
    <ViewerPanes
      intro={intro}
      stage={
        <>
          <Cube3D large={!hasMoves} {...cube} {...look} />
          {hasMoves && <CurrentMove moves={moves} current={current} announce={!playing} />}
          {hasMoves && <Transport playback={playback} />}
        </>
      }
    >
      {hasMoves && (
        <>
          {(moves.length > 1 || typeof sequence !== 'string') && (
            <MoveList
              sequence={sequence}
              current={current}
              onJump={(to) => send({ type: 'jump', position: to })}
            />
          )}
          <SpeedSlider
            speed={speed}
            onChange={(chosen) => void reportingFailure(viewerSpeed.set(chosen))}
          />
        </>
      )}
      {children}
    </ViewerPanes>
  );
}
