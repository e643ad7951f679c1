import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PAD_HANDLERS } from '../../flows/timer/timer-pad';
import { AppText, LimitedText } from '../../ui/AppText';
import { themedStyles } from '../../ui/palette';
import { ClockSlot } from './ClockSlot';
import { useTimerFit } from './timer-fit';

interface RunFrameProps {
  above?: ReactNode;
  clock: ReactNode;
  hint: string;
  below?: ReactNode;
  /** Laid out but unseen, so that a slow phone has only to show it. */
  standingBy?: boolean;
}

/** The whole screen while a solve or its inspection runs. Every part of it is the pad. */
export function RunFrame({ above, clock, hint, below, standingBy }: RunFrameProps): ReactElement {
  const styles = useStyles();
  const sideways = useTimerFit() === 'sideways';
  return (
    <View
      {...PAD_HANDLERS}
      aria-hidden={standingBy}
      style={[StyleSheet.absoluteFill, styles.pad, standingBy && styles.unseen]}
    >
      <SafeAreaView style={styles.fill}>
        <View style={styles.side}>
          <LimitedText>{above}</LimitedText>
        </View>
        <ClockSlot covered={standingBy}>{clock}</ClockSlot>
        <View style={sideways && below ? styles.row : styles.side}>
          <AppText
            variant={sideways ? 'title' : 'hint'}
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.hint}
          >
            {hint}
          </AppText>
          {below}
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: {
    padding: SPACE.lg,
    backgroundColor: palette.page,
    userSelect: 'none',
    touchAction: 'none',
  },
  fill: { flex: 1 },
  // A browser's Tab key would reach controls that are only transparent.
  unseen: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  // Equal halves hold the clock still, whatever comes and goes around it.
  side: { flex: 1, justifyContent: 'space-between', gap: SPACE.md },
  // A phone on its side has no height to spare for a second line.
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xxl },
  hint: { pointerEvents: 'none' },
}));
