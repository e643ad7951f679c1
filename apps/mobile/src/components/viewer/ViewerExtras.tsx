import type { ReactElement } from 'react';
import { MoveList } from './MoveList';
import { SpeedSlider } from './SpeedSlider';
import type { Viewer } from './use-viewer';
import { VoiceOptions } from './VoiceOptions';

interface ViewerExtrasProps {
  viewer: Viewer;
  /** Offers hands-free on a page that has no moves. */
  offerHandsFree?: boolean;
}

/** The parts of the viewer that may be out of sight: the list of moves, the speed and the voice. */
export function ViewerExtras({ viewer, offerHandsFree = false }: ViewerExtrasProps): ReactElement {
  const { playback, groups, current, handsFree } = viewer;
  const count = playback.moves.length;
  return (
    <>
      {(count > 1 || groups[0]?.[0].groupName !== undefined) && (
        <MoveList
          groups={groups}
          current={current}
          onJump={(position) => playback.send({ type: 'jump', position })}
        />
      )}
      {count > 0 && <SpeedSlider />}
      <VoiceOptions
        handsFree={handsFree}
        withSwitch={count === 0 && (offerHandsFree || handsFree.on)}
      />
    </>
  );
}
