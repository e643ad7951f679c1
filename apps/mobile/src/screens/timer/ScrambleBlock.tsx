import { previousScramble } from '@cube-timer/core/timer';
import { SPACE } from '@cube-timer/shared/tokens';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeScrambles, drawScramble, modeOf, useTimerState } from '../../store/timer-state';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { CubeNet } from '../../ui/cube/CubeNet';
import { Inline } from '../../ui/layout';
import { ScrambleLines } from '../../ui/timer/ScrambleLines';
import { SCRAMBLE_HOLD, scrambledStickers } from './scramble-picture';
import { useShownSolve } from './shown-solve';
import { LARGE_TEXT_MAX_SCALE, useTimerLook } from './timer-fit';

function ScrambledCube({ moves, width }: { moves: string; width: number }): ReactElement | null {
  // Its 54 squares follow a frame later, so that a stop shows its time first.
  const stickers = scrambledStickers(useDeferredValue(moves));
  return stickers ? <CubeNet stickers={stickers} width={width} /> : null;
}

const ScrambleCaption = memo(function ScrambleCaption(): ReactElement {
  const isRetry = useTimerState(({ scrambles }) => scrambles.current.solved);
  const followsResult = useShownSolve() !== undefined;
  const forBeginner = useTimerState(modeOf) === 'beginner';
  const lead = followsResult ? 'Next. ' : forBeginner ? 'Mix up your cube. ' : '';
  return (
    <AppText
      variant="caption"
      tone="muted"
      maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      style={styles.caption}
    >
      {isRetry ? (
        <AppText variant="caption" bold>
          {'Retry. '}
        </AppText>
      ) : (
        lead
      )}
      {SCRAMBLE_HOLD}
    </AppText>
  );
});

const ScrambleButtons = memo(function ScrambleButtons(): ReactElement {
  const isFirst = useTimerState(({ scrambles }) => scrambles.before.length === 0);
  return (
    <Inline style={styles.buttons}>
      <IconButton
        label="Previous scramble"
        icon="arrow-undo-outline"
        disabled={isFirst}
        onPress={() => changeScrambles(previousScramble)}
      />
      <IconButton label="New scramble" icon="refresh" onPress={drawScramble} />
    </Inline>
  );
});

export const ScrambleBlock = memo(function ScrambleBlock(): ReactElement {
  const moves = useTimerState(({ scrambles }) => scrambles.current.moves);
  const { fit, twoColumns, scramble, net } = useTimerLook();
  const picture = net !== null && <ScrambledCube moves={moves} width={net} />;
  const caption = <ScrambleCaption />;
  const buttons = <ScrambleButtons />;
  // Half of a tablet has height to spare, and no width.
  if (net === null || (twoColumns && fit !== 'sideways')) {
    return (
      <View>
        <ScrambleLines scramble={moves} size={scramble} fewestALine={net === null ? 7 : 5} />
        <Inline spread style={styles.below}>
          {caption}
          {buttons}
        </Inline>
        {picture && <View style={styles.picture}>{picture}</View>}
      </View>
    );
  }
  return (
    <Inline style={styles.block}>
      <View style={styles.fill}>
        <ScrambleLines scramble={moves} size={scramble} fewestALine={5} beside={net + SPACE.sm} />
        {caption}
      </View>
      <View style={styles.beside}>
        {picture}
        {buttons}
      </View>
    </Inline>
  );
});

const styles = StyleSheet.create({
  block: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  caption: { flexShrink: 1 },
  buttons: { gap: 0 },
  // The buttons keep their full touch area, and overlap the empty space around them.
  beside: { alignItems: 'center', marginBottom: -SPACE.sm },
  below: { marginTop: -SPACE.sm, marginBottom: -SPACE.md },
  picture: { alignSelf: 'center', paddingTop: SPACE.xxl },
});
