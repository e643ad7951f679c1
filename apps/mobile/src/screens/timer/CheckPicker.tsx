import { STAGES, STAGE_NAMES, formatTime } from '@cube-timer/core/results';
import {
  CHECKS_A_SOLVE,
  checksOf,
  likeliestChecks,
  toggleCheck,
  withChecks,
} from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { editSolve } from '../../flows/timer/edit-solve';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import { usualShares } from './usual-shares';

/** Every Check that was heard, with the likeliest three already picked. Key it by the time. */
export function CheckPicker({
  solve,
  onPicked,
}: {
  solve: Solve;
  onPicked?: () => void;
}): ReactElement {
  const styles = useStyles();
  const [picked, setPicked] = useState(() => likeliestChecks(solve, usualShares(solve)));
  const checks = checksOf(solve);
  const complete = picked.length === CHECKS_A_SOLVE;
  const save = async (): Promise<void> => {
    if (await editSolve(solve.id, withChecks(solve, picked))) onPicked?.();
  };
  return (
    <Column gap="xs">
      <AppText role="status" variant="label" bold centred>
        Heard {checks.length} checks. Pick the right three.
      </AppText>
      <Inline wrap gap="xs" role="group" aria-label="Checks" style={styles.choices}>
        {checks.map((check) => {
          const place = picked.findIndex(({ atMs }) => atMs === check.atMs);
          const tone = place < 0 ? 'text' : 'onPrimary';
          const stage = place < 0 ? 'Extra' : complete ? STAGE_NAMES[STAGES[place]] : 'Check';
          return (
            <Touchable
              key={check.atMs}
              role="checkbox"
              aria-label={`Check at ${formatTime(check.atMs)}`}
              aria-checked={place >= 0}
              onPress={() => setPicked(toggleCheck(picked, check))}
              style={[styles.choice, place >= 0 && styles.picked]}
            >
              <AppText variant="caption" tone={tone}>
                {stage}
              </AppText>
              <AppText variant="label" tone={tone} tabular>
                {formatTime(check.atMs)}
              </AppText>
            </Touchable>
          );
        })}
        <Button label="Use these" disabled={!complete} onPress={save} style={styles.use} />
      </Inline>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  choices: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    borderRadius: RADII.control,
  },
  picked: { borderStyle: 'solid', borderColor: palette.primary, backgroundColor: palette.primary },
  use: { flexGrow: 1, paddingHorizontal: SPACE.sm },
}));
