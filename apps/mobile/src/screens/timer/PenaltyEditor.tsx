import type { Penalty, Solve } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { editSolve } from '../../flows/timer/edit-solve';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Inline } from '../../ui/layout';
import { Selector } from '../../ui/Selector';

const PENALTIES: readonly { value: Penalty; label: string; meaning: string }[] = [
  { value: 'none', label: 'OK', meaning: 'Solved' },
  { value: 'plus2', label: '+2', meaning: 'One turn away' },
  { value: 'dnf', label: 'DNF', meaning: 'Did not finish' },
];

export function PenaltyEditor({ solve }: { solve: Solve }): ReactElement {
  return (
    <Selector
      label="Penalty"
      choices={PENALTIES}
      value={solve.penalty}
      onChange={(penalty) => void editSolve(solve.id, { penalty })}
    />
  );
}

/** The Beginner timer's question. The solve is already saved as OK, so it needn't be answered. */
export function PenaltyQuestion({
  solve,
  onAnswered,
}: {
  solve: Solve;
  onAnswered: () => void;
}): ReactElement {
  const answer = async (penalty: Penalty): Promise<void> => {
    if (penalty === solve.penalty || (await editSolve(solve.id, { penalty }))) onAnswered();
  };
  return (
    <Inline style={styles.answers}>
      {PENALTIES.map(({ value, label, meaning }) => (
        <Column key={value} gap="xs" style={styles.answer}>
          <Button
            kind={value === solve.penalty ? 'primary' : 'outline'}
            label={label}
            accessibilityHint={meaning}
            onPress={() => answer(value)}
            style={styles.button}
          />
          <AppText variant="caption" tone="muted" centred>
            {meaning}
          </AppText>
        </Column>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  answers: { alignItems: 'flex-start' },
  answer: { flex: 1 },
  button: { paddingVertical: SPACE.xl },
});
