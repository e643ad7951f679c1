import { formatMove } from '@cube-timer/core/cube';
import type { ListedMove } from '@cube-timer/core/playback';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';

interface MoveListProps {
  groups: readonly ListedMove[][];
  current: number;
  onJump: (position: number) => void;
}

export function MoveList({ groups, current, onJump }: MoveListProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Moves" testID="move-list" style={styles.list}>
      {groups.map((moves, group) => (
        <View key={group} style={styles.group}>
          {moves[0].groupName !== undefined && (
            <AppText variant="caption" tone="muted" bold>
              {moves[0].groupName}
            </AppText>
          )}
          <View style={styles.moves}>
            {moves.map(({ move, position }) => {
              const isCurrent = position === current;
              return (
                <Touchable
                  key={position}
                  testID="move"
                  aria-label={`Move ${position + 1}: ${formatMove(move)}${isCurrent ? ', current' : ''}`}
                  onPress={() => onJump(position)}
                  style={[styles.move, isCurrent && styles.current]}
                >
                  <AppText
                    variant="heading"
                    tone={isCurrent ? 'onPrimary' : position < current ? 'muted' : 'text'}
                  >
                    {formatMove(move)}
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
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: SPACE.sm,
    columnGap: SPACE.lg,
  },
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
