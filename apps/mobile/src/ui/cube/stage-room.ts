import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSideways, useIsTablet } from '../layout';

/** `sideways` is a phone on its side: room for two panes, but little height. */
type WindowShape = 'upright' | 'sideways' | 'tablet';

const HEIGHT = { least: 170, most: 400, phoneShare: 0.3, largeShare: 0.4, tabletShare: 0.5 };
/** The smallest that a cube becomes, to make room for long words. */
export const SQUEEZED_HEIGHT = 104;
/** What a sideways window spends on the page's bars, and on the line under the cube. */
const SIDEWAYS = { least: 130, bars: 150, line: 64 };

/** Under this, an upright phone can't show a row of tabs as well as the words and the cube. */
const CRAMPED_UNDER = 600;

export function useWindowShape(): WindowShape {
  const tablet = useIsTablet();
  if (useIsSideways()) return 'sideways';
  return tablet ? 'tablet' : 'upright';
}

export function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return useWindowShape() === 'upright' && height - top - bottom < CRAMPED_UNDER;
}

/** The height left for a cube between the words above it and the page's footer. */
export const StageRoomContext = createContext(Infinity);

/** The height for a 3D cube that leaves its words, its caption and its controls in sight. */
export function useStageHeight(large: boolean, captionHeight: number): number {
  const room = useContext(StageRoomContext) - captionHeight;
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const shape = useWindowShape();
  if (shape === 'sideways') {
    const free = height - top - bottom - SIDEWAYS.bars - (large ? 0 : SIDEWAYS.line);
    return Math.round(Math.max(SIDEWAYS.least, free));
  }
  const fitting =
    shape === 'tablet'
      ? Math.min(height, width * 0.9) * HEIGHT.tabletShare
      : (height - top - bottom) * (large ? HEIGHT.largeShare : HEIGHT.phoneShare);
  const usual = Math.max(HEIGHT.least, Math.min(HEIGHT.most, fitting));
  return Math.floor(Math.min(usual, Math.max(SQUEEZED_HEIGHT, room)));
}
