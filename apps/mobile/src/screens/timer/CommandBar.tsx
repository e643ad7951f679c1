import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { useTimerState, type CommandOutcome } from '../../store/timer-state';
import { useAnnounced } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { LARGE_TEXT_MAX_SCALE } from './timer-fit';

const dismiss = (): void => useTimerState.setState({ outcome: null });

/** Confirms a spoken command. It stays until the next solve, as a toast would be gone unseen. */
export function CommandBar({ text, undo }: CommandOutcome): ReactElement {
  const styles = useStyles();
  useAnnounced(text);
  const takeBack = (): void => {
    dismiss();
    undo?.();
  };
  return (
    <Inline gap="xs" style={styles.bar}>
      <Icon
        name={undo ? 'checkmark-circle' : 'alert-circle'}
        size={24}
        tone={undo ? 'success' : 'warning'}
      />
      <AppText
        role="status"
        aria-live="polite"
        variant="title"
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {undo && <Button label="Undo" onPress={takeBack} />}
      <IconButton label="Dismiss" icon="close" onPress={dismiss} />
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    // As high as the mode switcher with its border, whose place it takes.
    minHeight: SIZES.touchTarget + 2,
    paddingLeft: SPACE.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  text: { flex: 1 },
}));
