import type { CfopPage } from '@cube-timer/core/coach/cfop';
import { STAGES, STAGE_NAMES, type Stage } from '@cube-timer/core/results';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { tryFirst } from '../../../store/cfop-coach-options';
import { LimitedText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Inline } from '../../../ui/layout';
import { Selector } from '../../../ui/Selector';

interface StageBarProps {
  pages: readonly CfopPage[];
  stage: Stage;
  onStage: (stage: Stage) => void;
}

/** The way to each stage, and the switch that hides the moves until they are asked for. */
export function StageBar({ pages, stage, onStage }: StageBarProps): ReactElement {
  const asks = tryFirst.useValue();
  const choices = STAGES.map((value) => ({
    value,
    label: STAGE_NAMES[value],
    greyed: !pages.some((page) => page.stage === value),
  }));
  return (
    <LimitedText>
      <Inline wrap>
        <View style={styles.stages}>
          <Selector label="Stage" choices={choices} value={stage} onChange={onStage} />
        </View>
        <Button
          role="switch"
          aria-checked={asks}
          label="Try first"
          icon={asks ? 'eye-off' : 'eye-off-outline'}
          kind={asks ? 'primary' : 'outline'}
          accessibilityHint="Hides each step’s moves until you ask for them."
          onPress={() => void reportingFailure(tryFirst.set(!asks))}
          style={styles.toggle}
        />
      </Inline>
    </LimitedText>
  );
}

const styles = StyleSheet.create({
  stages: { flexGrow: 1, maxWidth: '100%' },
  toggle: { paddingHorizontal: SPACE.sm },
});
