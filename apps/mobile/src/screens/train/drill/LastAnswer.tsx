import { caseTitle } from '@cube-timer/core/cases';
import { formatTime } from '@cube-timer/core/times';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import type { Showing } from './use-drill';

export function LastAnswer({
  showing: { drill, previous },
  onUndo,
}: {
  showing: Showing;
  onUndo: () => void;
}): ReactElement | null {
  if (!previous) return null;
  const { correct, timeMs } = drill.answers[drill.answers.length - 1];
  const time = timeMs === null ? '' : ` in ${formatTime(timeMs)}`;
  return (
    <Inline>
      <Icon
        name={correct ? 'checkmark-circle' : 'close-circle'}
        tone={correct ? 'success' : 'danger'}
      />
      <AppText variant="label" aria-live="polite" testID="last-answer" style={styles.words}>
        {`${caseTitle(previous.algCase)}: ${correct ? `got it${time}` : 'missed'}`}
      </AppText>
      <Button kind="quiet" icon="arrow-undo-outline" label="Undo" onPress={onUndo} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
