import { algorithmFor, type AlgCase } from '@cube-timer/core/cases';
import { drillCard } from '@cube-timer/core/training/drill-card.ts';
import type { CaseStatus } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { markKnown } from '../../../flows/train/mark-known';
import { useCaseProgress } from '../../../store/case-progress';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { StatusChip } from '../../../ui/cases/StatusChip';
import { Column, Inline, useIsTablet } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';
import { openDrill } from '../../../flows/train/open';

const DIAGRAM_SIZE = 76;
/** The least room for a heading beside its buttons, before they drop below it. */
const TITLE_MIN_WIDTH = 120;

interface CaseRowProps {
  algCase: AlgCase;
  status: CaseStatus;
  userAlg: string | null;
  byEdges?: boolean;
}

/** Spaces inside a trigger don't break, so that a line ends only between two of them. */
const unbroken = (algorithm: string): string =>
  algorithm.replace(/\([^)]*\)/g, (trigger) => trigger.replace(/ /g, '\u00A0'));

const CaseRow = memo(function CaseRow({
  algCase,
  status,
  userAlg,
  byEdges,
}: CaseRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { title, nickname, recognition } = drillCard(algCase, byEdges ?? false);
  return (
    <Touchable
      testID="case-row"
      accessibilityHint={recognition}
      onPress={() => navigation.navigate('CaseDetail', { caseId: algCase.id })}
      style={[styles.row, useIsTablet() && styles.half]}
    >
      <CaseDiagram decorative algCase={algCase} size={DIAGRAM_SIZE} byEdges={byEdges} />
      <Column gap="xs" style={styles.fill}>
        <Inline wrap style={styles.names}>
          <AppText bold>{title}</AppText>
          {nickname !== null && (
            <AppText variant="label" tone="muted" style={styles.shrink}>
              {nickname}
            </AppText>
          )}
          <View style={styles.status}>
            <StatusChip status={status} />
          </View>
        </Inline>
        <AppText variant="label">{unbroken(algorithmFor(algCase, userAlg))}</AppText>
      </Column>
    </Touchable>
  );
});

interface CaseGroupProps {
  title: string;
  cases: readonly AlgCase[];
  /** Draws only the edges, as the first look of two-look OLL sees them. */
  byEdges?: boolean;
}

/** Cases that are learnt together, under a heading that can drill them. */
export const CaseGroup = memo(function CaseGroup({
  title,
  cases,
  byEdges,
}: CaseGroupProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const progressOf = useCaseProgress();
  const flexBasis = TITLE_MIN_WIDTH * useWindowDimensions().fontScale;
  const ids = cases.map(({ id }) => id);
  return (
    <View>
      <Inline gap="xs" wrap style={styles.head}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          style={[styles.title, { flexBasis }]}
        >
          {title}
        </AppText>
        <Inline gap="xs">
          {ids.some((id) => progressOf(id).status !== 'known') && (
            <Button
              kind="quiet"
              label="Mark known"
              aria-label={`Mark known: ${title}`}
              onPress={() => markKnown(ids)}
              style={styles.drill}
            />
          )}
          <Button
            kind="quiet"
            icon="play-outline"
            label="Drill"
            aria-label={`Drill ${title}`}
            onPress={() => openDrill(navigation, { caseIds: ids, title, firstLook: byEdges })}
            style={styles.drill}
          />
        </Inline>
      </Inline>
      <View style={styles.rows}>
        {cases.map((algCase) => {
          const { status, userAlg } = progressOf(algCase.id);
          return <CaseRow key={algCase.id} {...{ algCase, status, userAlg, byEdges }} />;
        })}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  head: { paddingTop: SPACE.sm, justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1 },
  drill: { paddingRight: 0 },
  rows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  half: { width: '48%' },
  names: { rowGap: 0 },
  status: { marginLeft: 'auto' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
