import type { ReactElement, ReactNode } from 'react';
import { LimitedText } from '../../ui/AppText';
import { useWindowShape } from '../../ui/cube/stage-room';
import { CurrentMove } from './CurrentMove';
import { Pinned } from './Pinned';
import { Transport } from './Transport';
import type { Viewer } from './use-viewer';
import { ViewerPanes } from './ViewerPanes';

export interface PlayerPanesProps {
  viewer: Viewer;
  cube: ReactNode;
  /** Above the cube on a phone, and beside it on a tablet. */
  intro?: ReactNode;
  /** For a viewer that is the whole of a page with a footer: an upright phone keeps Play there. */
  pinned?: boolean;
  children?: ReactNode;
}

/** A viewer's cube, with its current move and the playback controls if it has any moves. */
export function PlayerPanes({
  viewer,
  cube,
  intro,
  pinned = false,
  children,
}: PlayerPanesProps): ReactElement {
  const { moves, position, turning } = viewer.playback;
  const inFooter = useWindowShape() === 'upright' && pinned;
  const move = moves.length > 0 && (
    <LimitedText>
      <CurrentMove viewer={viewer} />
    </LimitedText>
  );
  const transport = moves.length > 0 && (
    <LimitedText>
      <Transport viewer={viewer} />
    </LimitedText>
  );
  return (
    <ViewerPanes
      intro={intro}
      stage={
        <>
          {cube}
          {!inFooter && move}
        </>
      }
      controls={
        inFooter
          ? transport && (
              <Pinned>
                {move}
                {transport}
              </Pinned>
            )
          : transport
      }
      turns={inFooter ? position + Number(turning !== null) : 0}
    >
      {children}
    </ViewerPanes>
  );
}
