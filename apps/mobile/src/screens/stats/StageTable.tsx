import { NO_TIME, STAGES, STAGE_NAMES, formatTime, type Stage } from '@cube-timer/core/results';
import type { StageFigures } from '@cube-timer/core/stats/stage-report.ts';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { StageDot } from '../../ui/timer/SplitTimes';
import { Cell } from './Cell';

const COLUMNS: { name: string; read: (figures: StageFigures) => string }[] = [
  { name: 'Ao12', read: ({ ao12Ms }) => formatTime(ao12Ms) },
  { name: 'Target', read: ({ targetMs }) => formatTime(targetMs) },
  { name: 'Best', read: ({ bestMs }) => formatTime(bestMs) },
  {
    name: 'Spread',
    read: ({ spreadMs }) => (spreadMs === null ? NO_TIME : `±${formatTime(spreadMs)}`),
  },
];

export function StageTable({
  figures,
  goalMs,
}: {
  figures: Record<Stage, StageFigures>;
  goalMs: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.table}>
      <Inline aria-hidden gap="xs">
        {['', ...COLUMNS.map(({ name }) => name)].map((name) => (
          <Cell key={name} variant="caption" tone="muted" bold style={styles.cell}>
            {name}
          </Cell>
        ))}
      </Inline>
      {STAGES.map((stage) => (
        <Inline
          key={stage}
          accessible
          role="group"
          aria-label={`${STAGE_NAMES[stage]}: ${COLUMNS.map(({ name, read }) => `${name} ${read(figures[stage])}`).join(', ')}`}
          gap="xs"
        >
          <Inline gap="xs" style={styles.name}>
            <StageDot stage={stage} />
            <Cell variant="label">{STAGE_NAMES[stage]}</Cell>
          </Inline>
          {COLUMNS.map(({ name, read }, index) => (
            <Cell key={name} variant="label" bold={index === 0} style={styles.cell}>
              {read(figures[stage])}
            </Cell>
          ))}
        </Inline>
      ))}
      <AppText variant="caption" tone="muted">
        Targets add up to a goal of {formatTime(goalMs)}. A smaller spread is steadier. Skips are no
        bests.
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: palette.border },
  name: { flex: 1 },
  cell: { flex: 1, textAlign: 'right' },
}));
