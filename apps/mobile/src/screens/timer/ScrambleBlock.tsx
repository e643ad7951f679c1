import { SPACE } from '@cube-timer/shared/tokens';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawScramble, modeOf, useTimerState } from '../../store/timer-state';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { CubeNet } from '../../ui/cube/CubeNet';
import { Inline } from '../../ui/layout';
import { SCRAMBLE_HOLD, scrambledStickers } from './scramble-picture';
import { useShownSolve } from './shown-solve';
import { LARGE_TEXT_MAX_SCALE, useTimerFit } from './timer-fit';

const LINE_EMS = 1.3;

const LOOKS = {
  sideways: { fontSize: 17, netWidth: 78 },
  compact: { fontSize: 17, netWidth: 86 },
  regular: { fontSize: 21, netWidth: 110 },
  roomy: { fontSize: 32, netWidth: 158 },
};

export const ScrambleBlock = memo(function ScrambleBlock(): ReactElement {
  const scramble = useTimerState((state) => state.scrambles.current.moves);
  const { fontSize, netWidth } = LOOKS[useTimerFit()];
  const followsResult = useShownSolve() !== null;
  const forBeginner = useTimerState(modeOf) === 'beginner';
  const lead = followsResult ? 'Next. ' : forBeginner ? 'Mix up your cube. ' : '';
  // Its 54 squares follow a frame later, so that a stop shows its time first.
  const stickers = scrambledStickers(useDeferredValue(scramble));
  return (
    <Inline gap="md" style={styles.block}>
      <View style={styles.words}>
        <AppText
          testID="scramble"
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          style={[styles.moves, { fontSize, lineHeight: fontSize * LINE_EMS }]}
        >
          {scramble}
        </AppText>
        <Inline gap="xs" style={styles.hold}>
          <AppText variant="caption" tone="muted" style={styles.caption}>
            {lead + SCRAMBLE_HOLD}
          </AppText>
          <IconButton label="New scramble" icon="refresh" onPress={drawScramble} />
        </Inline>
      </View>
      {stickers && <CubeNet stickers={stickers} width={netWidth} />}
    </Inline>
  );
});

const styles = StyleSheet.create({
  block: { alignItems: 'flex-start' },
  words: { flex: 1 },
  moves: { fontWeight: '600' },
  // The button keeps its full touch area, and overlaps the empty space around the caption.
  hold: { marginVertical: -SPACE.sm },
  caption: { flexShrink: 1 },
});
