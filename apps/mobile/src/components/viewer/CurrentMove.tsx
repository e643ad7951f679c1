import { formatMove } from '@cube-timer/core/cube';
import { describeMove, type ListedMove } from '@cube-timer/core/playback';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import type { Viewer } from './use-viewer';

/** A named group is counted by itself. Any other move is counted within the whole sequence. */
function placeOf({ groupName, offset, groupSize, position }: ListedMove, total: number): string {
  const [made, length] = groupName ? [offset, groupSize] : [position, total];
  const left = total - position - 1;
  // The move list may be out of sight, and a lone move would otherwise look like all there is.
  const count =
    length > 1 ? `Move ${made + 1} of ${length}` : left > 0 && `${left} more after this`;
  return [groupName, count].filter(Boolean).join(' · ');
}

export function CurrentMove({ viewer }: { viewer: Viewer }): ReactElement {
  const { playback, groups, current, outcome, handsFree } = viewer;
  const listed = groups.flat().at(current);
  const move = listed?.move;
  const place = listed ? placeOf(listed, playback.moves.length) : '';
  // A screen reader could not keep up with the moves as they play.
  return (
    <Inline accessible aria-live={playback.playing ? 'off' : 'polite'} style={styles.row}>
      <View style={styles.mark}>
        {move ? (
          <AppText variant="hint" maxFontSizeMultiplier={1.5} testID="current-move">
            {formatMove(move)}
          </AppText>
        ) : (
          <Icon name="checkmark-circle" size={32} tone="success" />
        )}
      </View>
      <View style={styles.words}>
        {place !== '' && (
          <AppText variant="caption" tone="muted" bold tabular>
            {place}
          </AppText>
        )}
        <AppText variant="label" testID="move-words">
          {move ? describeMove(move) : outcome}
        </AppText>
      </View>
      {handsFree.listening && <Icon name="mic" tone="info" />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Room for three lines, so that the controls below stay under the thumb from move to move.
  row: { minHeight: 56 },
  mark: { minWidth: 48, alignItems: 'center' },
  words: { flex: 1 },
});
