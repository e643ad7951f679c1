import { formatMove } from '@cube-timer/core/cube';
import type { Keyword } from '@cube-timer/core/interfaces';
import { describeMove, listMoves, type Sequence } from '@cube-timer/core/playback';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { viewerSpeed } from '../../store/viewer-options';
import { Cube3D, type Cube3DProps } from '../../ui/cube/Cube3D';
import { usePlayback } from '../../ui/cube/use-playback';
import { CurrentMove } from './CurrentMove';
import { useHandsFree, type HandsFree } from './hands-free';
import { MoveList } from './MoveList';
import { useNarration } from './narration';
import { SpeedSlider } from './SpeedSlider';
import { Transport } from './Transport';
import { ViewerPanes } from './ViewerPanes';
import { VoiceOptions } from './VoiceOptions';

interface MoveViewerProps extends Pick<
  Cube3DProps,
  'stickers' | 'view' | 'caption' | 'labels' | 'height'
> {
  moves: Sequence;
  /** Above the cube on a phone, and beside it on a tablet. */
  intro?: ReactNode;
  /** Read aloud before the first move. */
  narration?: string;
  /** Shown and read aloud after the last move. */
  outcome?: string;
  /** The position to open at. */
  startAt?: number;
  /** By default, only where there are moves. */
  offerHandsFree?: boolean;
  onFinished?: () => void;
  /** Told how many moves have been made. */
  onPosition?: (position: number) => void;
  /** "Check" was said after the last move. */
  onPastEnd?: () => void;
  /** "Cancel" was said before the first. */
  onBeforeStart?: () => void;
  children?: ReactNode;
}

export interface ViewerCommands {
  obey: (word: Keyword) => void;
}

interface CommandedViewerProps extends MoveViewerProps {
  handsFree: HandsFree;
  commands: Ref<ViewerCommands>;
}

/** Plays moves on the 3D cube. It opens paused, and rewinds when the cube or the moves change. */
export function MoveViewer(props: MoveViewerProps): ReactElement {
  const commands = useRef<ViewerCommands>(null);
  const handsFree = useHandsFree((word) => commands.current?.obey(word));
  return <CommandedViewer {...props} handsFree={handsFree} commands={commands} />;
}

/** The viewer for a screen that does its own listening, so that hands-free outlasts the viewer. */
export function CommandedViewer({
  handsFree,
  commands,
  stickers,
  moves: sequence,
  intro,
  narration,
  outcome = 'That is how the cube looks afterwards',
  startAt,
  offerHandsFree,
  onFinished,
  onPosition,
  onPastEnd,
  onBeforeStart,
  children,
  ...look
}: CommandedViewerProps): ReactElement {
  const speed = viewerSpeed.useValue();
  const [speaking, setSpeaking] = useState(false);
  const playback = usePlayback(stickers, sequence, { speed, startAt, waiting: speaking });
  const { moves, position, turning, playing, finished, send, cube } = playback;
  const groups = listMoves(sequence);
  const listed = groups.flat();
  const current = turning === -1 ? position - 1 : position;

  const report = useEffectEvent(() => {
    onPosition?.(position);
    if (position > 0 && position === moves.length) onFinished?.();
  });
  useEffect(() => report(), [position, cube.subject]);

  const hasMoves = moves.length > 0;
  useNarration({
    cue: `${cube.subject} ${position} ${narration}`,
    onSpeaking: setSpeaking,
    words() {
      if (position === moves.length) return hasMoves ? outcome : (narration ?? '');
      const { move, groupName, offset } = listed[position];
      const name = `${offset === 0 && groupName ? `${groupName}. ` : ''}${formatMove(move)}.`;
      // Short while playing, which keeps the pace and leaves gaps for "Stop" to be heard in.
      if (playing) return name;
      const opening = position === 0 && narration ? `${narration} ` : '';
      return `${opening}${name} ${describeMove(move)}.`;
    },
  });
  const obey = (word: Keyword): void => {
    if (word === 'go') send({ type: 'play' });
    else if (word === 'stop') send({ type: 'pause' });
    else if (word === 'check' && finished) onPastEnd?.();
    else if (word === 'check') send({ type: 'forward' });
    else if (word === 'cancel' && position === 0 && turning === null) onBeforeStart?.();
    else if (word === 'cancel') send({ type: 'back' });
  };
  useImperativeHandle(commands, () => ({ obey }));

  return (
    <ViewerPanes
      intro={intro}
      stage={
        <>
          <Cube3D large={!hasMoves} {...cube} {...look} />
          {hasMoves && (
            <CurrentMove
              listed={listed.at(current)}
              total={moves.length}
              announce={!playing}
              outcome={outcome}
              listening={handsFree.listening}
            />
          )}
        </>
      }
      controls={hasMoves && <Transport playback={playback} />}
    >
      {hasMoves && (
        <>
          {(moves.length > 1 || typeof sequence !== 'string') && (
            <MoveList
              groups={groups}
              current={current}
              onJump={(to) => send({ type: 'jump', position: to })}
            />
          )}
          <SpeedSlider />
        </>
      )}
      <VoiceOptions handsFree={handsFree} offerHandsFree={offerHandsFree ?? hasMoves} />
      {children}
    </ViewerPanes>
  );
}
