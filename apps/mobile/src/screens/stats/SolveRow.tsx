import {
  STAGES,
  STAGE_NAMES,
  formatResult,
  formatTime,
  formatWhole,
  hasDate,
  shownSplitMs,
  type Stage,
} from '@cube-timer/core/results';
import type { Solve } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { AppText, LimitedText } from '../../ui/AppText';
import { SplitStrip } from '../../ui/charts/SplitStrip';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import { Cell } from './Cell';

const ROW_HEIGHT = 56;
/** From this text size a solve's marks have a line of their own. */
const MARKS_BELOW_SCALE = 1.4;

/** Every row is this high, so that a list of 100,000 can jump to any of them. */
export function useSolveRowHeight(): number {
  return Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
}

function marksOf({ penalty, doubtful, splitsDoubtful, splitsMs, retry }: Solve): string[] {
  return [
    penalty === 'plus2' && '+2',
    doubtful ? 'Doubtful' : splitsDoubtful && splitsMs && 'Splits in doubt',
    retry && 'Retry',
  ].filter((mark) => typeof mark === 'string');
}

interface SolveRowProps {
  solve: Solve;
  number: number;
  /** Its average leaves it out. */
  trimmed?: boolean;
  /** Shows this stage's time in place of the date. */
  stage?: Stage;
}

export const SolveRow = memo(function SolveRow({
  solve,
  number,
  trimmed,
  stage,
}: SolveRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { splitsMs } = solve;
  const result = formatResult(solve);
  const marks = marksOf(solve);
  const splits = splitsMs
    ? STAGES.map(
        (each, index) => `${STAGE_NAMES[each]} ${formatTime(shownSplitMs(splitsMs, index))}`,
      )
    : [];
  const split = stage && splits[STAGES.indexOf(stage)];
  const detail = solve.note || (hasDate(solve) ? format(parseISO(solve.day), 'd MMM y') : '');
  // What the row shows comes first and in order, so that voice control can name it.
  const words = [
    ...new Set([result, ...marks, split, detail, trimmed && 'trimmed', ...splits]),
  ].filter(Boolean);
  const marksBelow = useWindowDimensions().fontScale >= MARKS_BELOW_SCALE && marks.length > 0;
  const chips = (
    <LimitedText>
      {marks.map((mark) => (
        <Chip key={mark} label={mark} tone={mark === 'Retry' ? 'muted' : 'warning'} />
      ))}
    </LimitedText>
  );
  return (
    <Touchable
      aria-label={`Solve ${formatWhole(number)}: ${words.join(', ')}`}
      onPress={() => navigation.navigate('SolveDetail', { solveId: solve.id })}
      style={[styles.row, { height: useSolveRowHeight() }]}
    >
      <Cell variant="caption" tone="muted" style={styles.number}>
        {formatWhole(number)}
      </Cell>
      <Column gap="xs" style={styles.body}>
        <Inline>
          <AppText bold={!trimmed} tone={trimmed ? 'muted' : 'text'} tabular>
            {trimmed ? `(${result})` : result}
          </AppText>
          {!marksBelow && chips}
          <AppText
            variant={split ? 'label' : 'caption'}
            tone={split ? 'text' : 'muted'}
            tabular
            numberOfLines={1}
            style={styles.detail}
          >
            {split ?? detail}
          </AppText>
        </Inline>
        {marksBelow && <Inline gap="xs">{chips}</Inline>}
        {splitsMs && <SplitStrip splitsMs={splitsMs} />}
      </Column>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  number: { minWidth: SPACE.xxxl },
  body: { flex: 1, overflow: 'hidden' },
  detail: { flex: 1, textAlign: 'right' },
}));
