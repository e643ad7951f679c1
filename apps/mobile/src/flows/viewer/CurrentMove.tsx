import { formatMove, type Move } from '@cube-timer/core/cube';
import { describeMove } from '@cube-timer/core/lessons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';

export const FINISHED_WORDS = 'That is how the cube looks afterwards';

interface CurrentMoveProps {
  moves: readonly Move[];
  current: number;
  /** Off while playing, when a screen reader could not keep up. */
  announce: boolean;
}

export function CurrentMove({ moves, current, announce }: CurrentMoveProps): ReactElement {
  const move: Move | undefined = moves[current];
  return (
    <Inline accessible aria-live={announce ? 'polite' : 'off'} style={styles.row}>
      <View style={styles.mark}>
        {move ? (
          <AppText variant="hint" maxFontSizeMultiplier={1.5} testID="current-move">
            {formatMove(move)}
          </AppText>
        ) : (
          <Icon name="checkmark-circle" size={32} tone="success" />
        )}
      </View>
      <AppText variant="label" testID="move-words" style={styles.words}>
        {move ? describeMove(move) : FINISHED_WORDS}
      </AppText>
      {move && moves.length > 1 && (
        <AppText variant="caption" tone="muted" tabular>
          {current + 1} of {moves.length}
        </AppText>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the controls below stay under the thumb from move to move.
  row: { minHeight: 44 },
  mark: { minWidth: 48, alignItems: 'center' },
  words: { flex: 1 },
});
