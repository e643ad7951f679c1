import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface CaptureLayout {
  /** The viewfinder stands beside everything else. */
  panes: boolean;
  viewfinderSize: number;
  turnHeight: number;
  turnBesideWords: boolean;
  /** Large text would push a viewfinder that came after it out of sight. */
  viewfinderFirst: boolean;
}

const VIEWFINDER = { least: 200, most: 480 };
const LARGE_TEXT_SCALE = 1.3;
const TURN = { small: 112, most: 260 };
// Heights of the rest of the page.
const BARS = 150;
const PICKER = 64;
const WORDS = 124;

/** Keeps the whole viewfinder, the turn and the shutter in sight together, on any window. */
export function useCaptureLayout(): CaptureLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const panes = width > height;
  const viewfinderFirst = fontScale > LARGE_TEXT_SCALE;
  const content = Math.min(width, SIZES.content) - 2 * SPACE.lg;
  const free = height - top - bottom - BARS;
  const viewfinderSize = Math.min(
    viewfinderFirst && !panes ? Math.max(VIEWFINDER.least, free / 3) : VIEWFINDER.most,
    panes ? content / 2 : content,
    Math.max(VIEWFINDER.least, panes ? free : free - PICKER - TURN.small - SPACE.xxl),
  );
  const spare = free - PICKER - WORDS - (panes ? 0 : viewfinderSize);
  const turnBesideWords = spare < TURN.small;
  const turnHeight = turnBesideWords ? TURN.small : Math.min(TURN.most, spare);
  return { panes, viewfinderSize, turnHeight, turnBesideWords, viewfinderFirst };
}
