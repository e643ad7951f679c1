import { SIZES } from '@cube-timer/shared/tokens';
import Slider from '@react-native-community/slider';
import { type KeyboardEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FASTEST, SLOWEST, viewerSpeed } from '../../store/viewer-options';
import { AppText } from '../../ui/AppText';
import { Inline } from '../../ui/layout';
import { usePalette } from '../../ui/palette';
import { reportingFailure } from '../../flows/report-failure';

const STEP = 0.25;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -STEP, ArrowRight: STEP };

function changeSpeed(change: (speed: number) => number): void {
  void reportingFailure(
    viewerSpeed.update((speed) => Math.max(SLOWEST, Math.min(FASTEST, change(speed)))),
  );
}

const choose = (speed: number): void => changeSpeed(() => speed);

export function SpeedSlider(): ReactElement {
  const { primary, outline } = usePalette();
  const speed = viewerSpeed.useValue();
  // The library's browser slider has neither keys nor a value for screen readers. A phone's has both.
  const inBrowser = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    'aria-valuemin': SLOWEST,
    'aria-valuemax': FASTEST,
    'aria-valuenow': speed,
    onKeyDown: ({ key }: KeyboardEvent) => {
      if (key in KEY_STEPS) changeSpeed((last) => last + KEY_STEPS[key]);
    },
  };
  return (
    <Inline>
      <AppText variant="label" tone="muted">
        Speed
      </AppText>
      <Slider
        accessibilityLabel="Speed"
        testID="speed"
        minimumValue={SLOWEST}
        maximumValue={FASTEST}
        step={STEP}
        value={speed}
        tapToSeek
        onValueChange={choose}
        onSlidingComplete={choose}
        minimumTrackTintColor={primary}
        maximumTrackTintColor={outline}
        thumbTintColor={primary}
        style={styles.slider}
        {...inBrowser}
      />
      <AppText variant="label" tabular style={styles.value}>
        {speed}×
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: SIZES.touchTarget },
  value: { minWidth: 48, textAlign: 'right' },
});
