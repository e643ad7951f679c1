import { notationOf, type CfopPage } from '@cube-timer/core/coach/cfop';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';

interface SolveMovesProps {
  scramble?: string;
  /** The solve's first page, which says how to hold the cube. */
  first: CfopPage;
  pages: readonly CfopPage[];
  onOpen: (index: number) => void;
}

/** A solve written out as cubers do, to be followed on a real cube. */
export function SolveMoves({ scramble, first, pages, onOpen }: SolveMovesProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {scramble !== undefined && (
        <Card title="Scramble" detail="From solved, with white on top and green in front.">
          <AppText selectable>{scramble}</AppText>
        </Card>
      )}
      <AppText bold>
        {scramble === undefined ? 'From the cube that you scanned' : 'Then turn the cube'}:{' '}
        {first.hold.words.toLowerCase()}
      </AppText>
      <View>
        {pages.map((page, index) => (
          <Touchable key={page.before} onPress={() => onOpen(index)} style={styles.row}>
            <View style={styles.words}>
              <AppText variant="caption" tone="muted" bold>
                {page.title}
              </AppText>
              <AppText testID="step-moves">{notationOf(page)}</AppText>
            </View>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  words: { flex: 1 },
}));
