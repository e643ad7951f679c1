import { formatResult } from '@cube-timer/core/results';
import type { Solve } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';

const ROW_HEIGHT = 48;

/** Every row is this high, so that a list of 100,000 can jump to any of them. */
export function useSolveRowHeight(): number {
  return Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
}

export const SolveRow = memo(function SolveRow({
  solve,
  number,
}: {
  solve: Solve;
  number: number;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const result = formatResult(solve);
  const detail = solve.note || solve.day;
  return (
    <Touchable
      aria-label={`Solve ${number}: ${result}${solve.penalty === 'plus2' ? ' +2' : ''}, ${detail}`}
      onPress={() => navigation.navigate('SolveDetail', { solveId: solve.id })}
      style={[styles.row, { height: useSolveRowHeight() }]}
    >
      <AppText variant="caption" tone="muted" tabular style={styles.number}>
        {number}
      </AppText>
      <AppText bold tabular>
        {result}
      </AppText>
      {solve.penalty === 'plus2' && <Chip label="+2" tone="warning" />}
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.detail}>
        {detail}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  number: { minWidth: SPACE.xxl },
  detail: { flex: 1, textAlign: 'right' },
}));
