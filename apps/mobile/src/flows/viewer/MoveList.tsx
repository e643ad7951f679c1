import { formatMove, parseMoves } from '@cube-timer/core/cube';
import { groupsOf, type Sequence } from '@cube-timer/core/lessons';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';

interface MoveListProps {
  sequence: Sequence;
  current: number;
  onJump: (position: number) => void;
}

export function MoveList({ sequence, current, onJump }: MoveListProps): ReactElement {
  const styles = useStyles();
  const groups = groupsOf(sequence)
    .map(({ name, moves }) => ({ name, moves: parseMoves(moves).map(formatMove) }))
    .filter(({ moves }) => moves.length > 0);
  const firstOf = (group: number): number =>
    groups.slice(0, group).reduce((count, { moves }) => count + moves.length, 0);
  return (
    <View role="group" aria-label="Moves" testID="move-list" style={styles.list}>
      {groups.map(({ name, moves }, group) => (
        <View key={group} style={styles.group}>
          {name !== undefined && (
            <AppText variant="caption" tone="muted" bold>
              {name}
            </AppText>
          )}
          <View style={styles.moves}>
            {moves.map((move, offset) => {
              const position = firstOf(group) + offset;
              const isCurrent = position === current;
              return (
                <Touchable
                  key={offset}
                  testID="move"
                  aria-label={`Move ${position + 1}: ${move}${isCurrent ? ', current' : ''}`}
                  onPress={() => onJump(position)}
                  style={[styles.move, isCurrent && styles.current]}
                >
                  <AppText
                    variant="heading"
                    tone={isCurrent ? 'onPrimary' : position < current ? 'muted' : 'text'}
                  >
                    {move}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACE.sm },
  group: { maxWidth: '100%', gap: 2 },
  moves: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
  },
  move: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.control - 1,
  },
  current: { backgroundColor: palette.primary },
}));
