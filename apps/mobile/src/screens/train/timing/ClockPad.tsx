import { formatTime } from '@cube-timer/core/results';
import { RADII, SIZES, SPACE, TYPE_SCALE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LevelMeter } from '../../../components/voice/LevelMeter';
import { touchTimeMs } from '../../../lib/device/solve-clock';
import { AppText } from '../../../ui/AppText';
import { useIsCramped } from '../../../ui/cube/stage-room';
import { themedStyles } from '../../../ui/palette';
import { ClockDigits } from '../../../ui/timer/ClockDigits';
import { RunningClock } from '../../../ui/timer/RunningClock';
import { Touchable } from '../../../ui/Touchable';
import type { DrillClockControls } from './use-drill-clock';
import type { ClockWords } from './voice-words';

const DIGITS_SIZE = TYPE_SCALE.stage.fontSize;

function tap({ handDown, handUp }: DrillClockControls, event: GestureResponderEvent): void {
  const atMs = touchTimeMs(event);
  handDown(atMs);
  handUp(atMs);
}

function hintFor({ clock, microphone }: DrillClockControls, words: ClockWords): string {
  if (clock.phase === 'said') return clock.correct ? words.kept : words.dropped;
  if (clock.phase === 'touched') return words.stopped;
  return microphone === 'listening' ? words.finish : 'Tap anywhere to stop';
}

interface ClockPadProps {
  controls: DrillClockControls;
  words: ClockWords;
  /** Given while voice is wanted and the microphone is off. */
  onArm?: () => void;
}

export function ClockPad({ controls, words, onArm }: ClockPadProps): ReactElement {
  const styles = useStyles();
  const cramped = useIsCramped();
  const { clock, microphone } = controls;
  if (clock.phase === 'waiting') {
    const { action, hint } = {
      off: { action: 'Start', hint: 'Then tap anywhere to stop' },
      starting: { action: 'Start', hint: 'Starting the microphone' },
      listening: { action: words.start, hint: 'or tap to start' },
      unarmed: { action: 'Arm', hint: words.inBrief },
    }[onArm ? 'unarmed' : microphone];
    const live = microphone === 'listening';
    return (
      <Touchable
        onPress={onArm ?? ((event) => tap(controls, event))}
        style={[styles.slab, cramped && styles.low, live && styles.live]}
      >
        <AppText variant="title" tone={live ? 'onPrimary' : 'text'} centred>
          {action}
        </AppText>
        <AppText variant="caption" tone={live ? 'onPrimary' : 'muted'} centred>
          {hint}
        </AppText>
        {live && <LevelMeter inverted />}
      </Touchable>
    );
  }
  return (
    <View style={[styles.slab, styles.timing]}>
      {clock.phase === 'running' ? (
        <RunningClock testID="drill-clock" startedAtMs={clock.startedAtMs} size={DIGITS_SIZE} />
      ) : (
        <ClockDigits testID="drill-clock" text={formatTime(clock.timeMs)} size={DIGITS_SIZE} />
      )}
      <AppText variant="label" aria-live="polite" centred>
        {hintFor(controls, words)}
      </AppText>
    </View>
  );
}

/** Covers the page while the clock runs, and stays until the hand has left, so it presses nothing else. */
export function StopAnywhere({ controls }: { controls: DrillClockControls }): ReactElement | null {
  const { clock } = controls;
  if (clock.phase !== 'running' && !(clock.phase === 'touched' && clock.held)) return null;
  return (
    <Touchable
      aria-label="Stop"
      onPressIn={(event) => controls.handDown(touchTimeMs(event))}
      onPress={(event) => tap(controls, event)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  slab: {
    minHeight: SIZES.armControl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.card,
  },
  low: { minHeight: SIZES.touchTarget + SPACE.xl },
  live: { gap: 2, backgroundColor: palette.primary, borderColor: palette.primary },
  timing: { backgroundColor: palette.surface, borderColor: palette.surface },
}));
