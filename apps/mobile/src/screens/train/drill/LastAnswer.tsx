import { caseTitle } from '@cube-timer/core/cases';
import { formatTime } from '@cube-timer/core/results';
import type { DrillAttempt } from '@cube-timer/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnounced } from '../../../ui/announce';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import type { Showing } from '../../../flows/train/drill';

function verdictOn({ correct, timeMs }: Pick<DrillAttempt, 'correct' | 'timeMs'>): string {
  if (!correct) return 'missed';
  return timeMs === null ? 'got it' : `got it in ${formatTime(timeMs)}`;
}

export function LastAnswer({
  showing: { drill, previous },
  onUndo,
}: {
  showing: Showing;
  onUndo: () => void;
}): ReactElement | null {
  const answer = drill.answers[drill.answers.length - 1];
  const words = previous ? `${caseTitle(previous.algCase)}: ${verdictOn(answer)}` : undefined;
  useAnnounced(words);
  if (!previous) return null;
  const { correct } = answer;
  return (
    <Inline>
      <Icon
        name={correct ? 'checkmark-circle' : 'close-circle'}
        tone={correct ? 'success' : 'danger'}
      />
      <AppText variant="label" aria-live="polite" testID="last-answer" style={styles.words}>
        {words}
      </AppText>
      <Button kind="quiet" icon="arrow-undo-outline" label="Undo" onPress={onUndo} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
