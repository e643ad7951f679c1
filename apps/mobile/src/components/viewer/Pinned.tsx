import { useLayoutEffect, type ReactNode } from 'react';
import { useWindowShape } from '../../ui/cube/stage-room';
import { usePageRoom } from '../../ui/page-room';

/**
 * Controls that long words must not push out of reach. On an upright phone they move to the page's
 * footer, and otherwise they stay where they are. A page has one at most.
 */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  const room = usePageRoom();
  const upright = useWindowShape() === 'upright';
  useLayoutEffect(() => {
    if (!upright) return;
    room.setState({ pinned: children });
    return () => room.setState({ pinned: null });
  }, [room, upright, children]);
  return upright ? null : children;
}
