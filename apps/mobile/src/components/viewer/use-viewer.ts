import { formatMove } from '@cube-timer/core/cube';
import { describeMove, listMoves, type ListedMove, type Sequence } from '@cube-timer/core/playback';
import { useEffect, useEffectEvent, useState } from 'react';
import { viewerSpeed } from '../../store/viewer-options';
import { usePlayback, type PlaybackControls } from '../../ui/cube/use-playback';
import { useHandsFree, type HandsFree } from './hands-free';
import { useNarration } from './narration';

export interface ViewerOptions {
  stickers: string;
  moves: Sequence;
  /** Read aloud before the move that it opens at. */
  narration?: string;
  /** Shown and read aloud after the last move. */
  outcome?: string;
  /** The position to open at. */
  startAt?: number;
  onFinished?: () => void;
  /** Told how many moves have been made. */
  onPosition?: (position: number) => void;
  /** "Check" was said after the last move. */
  onPastEnd?: () => void;
  /** "Cancel" was said before the first. */
  onBeforeStart?: () => void;
}

export interface Viewer {
  playback: PlaybackControls;
  handsFree: HandsFree;
  groups: ListedMove[][];
  /** The position of the move to mark. */
  current: number;
  outcome: string;
}

/** Plays moves by touch and by voice, and reads them aloud. It needs a `HandsFreeScope`. */
export function useViewer({
  stickers,
  moves: sequence,
  narration,
  outcome = 'That is how the cube looks afterwards',
  startAt = 0,
  onFinished,
  onPosition,
  onPastEnd,
  onBeforeStart,
}: ViewerOptions): Viewer {
  const speed = viewerSpeed.useValue();
  const [speaking, setSpeaking] = useState(false);
  const [openedAt] = useState(startAt);
  const playback = usePlayback(stickers, sequence, { speed, startAt, waiting: speaking });
  const { moves, position, turning, playing, finished, send, cube } = playback;
  const groups = listMoves(sequence);

  const report = useEffectEvent(() => {
    onPosition?.(position);
    if (position > 0 && position === moves.length) onFinished?.();
  });
  useEffect(() => report(), [position, cube.subject]);

  const [firstSubject] = useState(cube.subject);
  const isOpening = position === 0 || (position === openedAt && cube.subject === firstSubject);
  useNarration({
    cue: `${cube.subject} ${position} ${isOpening && narration}`,
    onSpeaking: setSpeaking,
    words() {
      if (position === moves.length) return moves.length > 0 ? outcome : (narration ?? '');
      const { move, groupName, offset } = groups.flat()[position];
      const name = `${offset === 0 && groupName ? `${groupName}. ` : ''}${formatMove(move)}.`;
      // Short while playing, which keeps the pace and leaves gaps for "Stop" to be heard in.
      if (playing) return name;
      return `${isOpening && narration ? `${narration} ` : ''}${name} ${describeMove(move)}.`;
    },
  });
  const handsFree = useHandsFree((word) => {
    if (word === 'go') send({ type: 'play' });
    else if (word === 'stop') send({ type: 'pause' });
    else if (word === 'check' && finished) onPastEnd?.();
    else if (word === 'check') send({ type: 'forward' });
    else if (word === 'cancel' && position === 0 && turning === null) onBeforeStart?.();
    else if (word === 'cancel') send({ type: 'back' });
  });
  const current = turning === -1 ? position - 1 : position;
  return { playback, handsFree, groups, current, outcome };
}
