import { formatTime } from '@cube-timer/core/results';
import {
  confirmation,
  correctedSplits,
  offeredEarlierMs,
  questionOn,
} from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { clearSplits, correctTime, editSolve } from '../../flows/timer/edit-solve';
import { useAnnounced } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { CheckPicker } from './CheckPicker';
import { LARGE_TEXT_MAX_SCALE, type TimerLook } from './timer-fit';

interface QuestionProps {
  text: string;
  words: TimerLook['words'];
  /** The answers. */
  children: ReactNode;
}

function Question({ text, words, children }: QuestionProps): ReactElement {
  const styles = useStyles();
  useAnnounced(text);
  return (
    <Inline wrap gap="xs" style={styles.strip}>
      <AppText
        role="status"
        aria-live="polite"
        variant={words}
        bold
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      <Inline gap="xs">{children}</Inline>
    </Inline>
  );
}

interface SolveQuestionProps {
  solve: Solve;
  words: TimerLook['words'];
  /** Leave it out where a way to correct the time is in view already. */
  onCorrect?: () => void;
}

/** Whatever the app isn't sure of, one thing at a time, each answered with one tap. */
export function SolveQuestion({
  solve,
  words,
  onCorrect,
}: SolveQuestionProps): ReactElement | null {
  const question = questionOn(solve);
  const earlierMs = offeredEarlierMs(solve);
  const confirm = (): Promise<boolean> => editSolve(solve.id, confirmation(solve));
  const yes = <Button kind="primary" label="Yes" onPress={confirm} />;
  // Checks that came after the earlier Stop show that the solve went on, so "No" is the likelier answer.
  const wentOn =
    earlierMs !== null && solve.splitsMs !== null && !correctedSplits(solve, earlierMs, 'stop');
  const earlier = earlierMs !== null && (
    <Button
      kind={question === 'earlier' && !wentOn ? 'primary' : 'outline'}
      label={`Use ${formatTime(earlierMs)}`}
      onPress={() => correctTime(solve, earlierMs, 'stop')}
    />
  );
  switch (question) {
    case 'time':
      return (
        <Question text="Is this right?" words={words}>
          {earlier || (onCorrect && <Button label="Correct time" onPress={onCorrect} />)}
          {yes}
        </Question>
      );
    case 'earlier':
      return (
        <Question text="Did you stop earlier?" words="label">
          <Button
            kind={wentOn ? 'primary' : 'outline'}
            label="No"
            onPress={() => editSolve(solve.id, { earlierMs: null })}
          />
          {earlier}
        </Question>
      );
    case 'splits':
      return (
        <Question text="Are the splits right?" words="label">
          <Button label="No" accessibilityHint="Clears them" onPress={() => clearSplits(solve)} />
          {yes}
        </Question>
      );
    case 'checks':
      return <CheckPicker key={solve.timeMs} solve={solve} />;
    case null:
      return null;
  }
}

const useStyles = themedStyles((palette) => ({
  strip: {
    justifyContent: 'flex-end',
    padding: SPACE.xs,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.sm },
}));
