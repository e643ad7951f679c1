import type { ReactElement } from 'react';
import { Cube3D, type Cube3DProps } from '../../ui/cube/Cube3D';
import { HandsFreeScope } from './hands-free';
import { PlayerPanes, type PlayerPanesProps } from './PlayerPanes';
import { useViewer, type ViewerOptions } from './use-viewer';
import { ViewerExtras } from './ViewerExtras';

type MoveViewerProps = ViewerOptions &
  Pick<Cube3DProps, 'view' | 'caption' | 'labels' | 'height'> &
  Pick<PlayerPanesProps, 'intro' | 'pinned' | 'children'>;

function Panes({
  view,
  caption,
  labels,
  height,
  intro,
  pinned,
  children,
  ...options
}: MoveViewerProps): ReactElement {
  const viewer = useViewer(options);
  const { cube, moves } = viewer.playback;
  return (
    <PlayerPanes
      {...{ viewer, intro, pinned }}
      cube={<Cube3D large={moves.length === 0} {...cube} {...{ view, caption, labels, height }} />}
    >
      <ViewerExtras viewer={viewer} />
      {children}
    </PlayerPanes>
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
