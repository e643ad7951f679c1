import type { ReactElement, ReactNode } from 'react';
import { Cube3D, type Cube3DProps } from '../../ui/cube/Cube3D';
import { CurrentMove } from './CurrentMove';
import { HandsFreeScope } from './hands-free';
import { Transport } from './Transport';
import { useViewer, type ViewerOptions } from './use-viewer';
import { ViewerExtras } from './ViewerExtras';
import { ViewerPanes } from './ViewerPanes';

interface MoveViewerProps
  extends ViewerOptions, Pick<Cube3DProps, 'view' | 'caption' | 'labels' | 'height'> {
  /** Above the cube on a phone, and beside it on a tablet. */
  intro?: ReactNode;
  children?: ReactNode;
}

function Panes({
  view,
  caption,
  labels,
  height,
  intro,
  children,
  ...options
}: MoveViewerProps): ReactElement {
  const viewer = useViewer(options);
  const { cube, moves } = viewer.playback;
  const hasMoves = moves.length > 0;
  return (
    <ViewerPanes
      intro={intro}
      stage={
        <>
          <Cube3D large={!hasMoves} {...cube} {...{ view, caption, labels, height }} />
          {hasMoves && <CurrentMove viewer={viewer} />}
        </>
      }
      controls={hasMoves && <Transport viewer={viewer} />}
    >
      <ViewerExtras viewer={viewer} />
      {children}
    </ViewerPanes>
  );
}

/** Plays moves on the 3D cube. It opens paused, and rewinds when the cube or the moves change. */
export function MoveViewer(props: MoveViewerProps): ReactElement {
  return (
    <HandsFreeScope>
      <Panes {...props} />
    </HandsFreeScope>
  );
}
