import { groupAlgorithm } from '@cube-timer/core/cases';
import { formatMoves } from '@cube-timer/core/cube';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { themedStyles } from '../palette';

/** An algorithm in its triggers, each boxed and named, so that a line never breaks inside one. */
export function AlgorithmText({ alg }: { alg: string }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="algorithm" style={styles.groups}>
      {groupAlgorithm(alg).map(({ moves, bracketed, name }, index) => (
        <View key={index} accessible style={styles.group}>
          <AppText variant="heading" centred style={[styles.moves, bracketed && styles.boxed]}>
            {formatMoves(moves)}
          </AppText>
          {name !== undefined && (
            <AppText variant="caption" tone="muted" centred>
              {name}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  group: { maxWidth: '100%', gap: 2 },
  moves: { paddingVertical: SPACE.xs },
  boxed: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.sm,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
}));
