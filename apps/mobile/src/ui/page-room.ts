import { createContext, useContext, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';

/** What a page shares with content that fits itself to the screen. */
export interface PageRoom {
  /** The height between the top bar and the footer. Infinite until it is measured. */
  height: number;
  /** What the content keeps in the footer. */
  pinned: ReactNode;
  /** Scrolls down, if it must, until this far into the content is in sight. */
  reveal: (y: number, animated: boolean) => void;
}

export const PageRoomContext = createContext<StoreApi<PageRoom> | null>(null);

export function usePageRoom(): StoreApi<PageRoom> {
  const room = useContext(PageRoomContext);
  if (!room) throw new Error('This part needs a Page around it.');
  return room;
}
