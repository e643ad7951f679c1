import { TYPE_SCALE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from '../AppText';
import { useMeasuredWidth } from './measured-width';

// DejaVu Sans Bold, the widest system font, in ems. `adjustsFontSizeToFit` does nothing in a browser.
const EMS = { separator: 0.41, capital: 0.84, other: 0.7 };
const LINE_EMS = TYPE_SCALE.clock.lineHeight / TYPE_SCALE.clock.fontSize;

export interface ClockLook {
  /** The largest font size. The digits shrink from it to fit the width. */
  size?: number;
  tone?: Tone;
  testID?: string;
}

interface ClockDigitsProps extends ClockLook {
  text: string;
  /** All the times of a row, which shrink together. */
  among?: readonly string[];
}

function emsOf(character: string): number {
  if (/[.:() ]/.test(character)) return EMS.separator;
  return /[A-Z+]/.test(character) ? EMS.capital : EMS.other;
}

function widthInEms(text: string): number {
  return Array.from(text).reduce((ems, character) => ems + emsOf(character), 0);
}

/** A time in large digits. Its height stays the same as they shrink, so nothing around it moves. */
export function ClockDigits({
  text,
  size = TYPE_SCALE.clock.fontSize,
  tone,
  testID,
  among = [text],
}: ClockDigitsProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const fontSize = Math.min(size, Math.floor(width / Math.max(...among.map(widthInEms))));
  return (
    <View style={[styles.line, { height: size * LINE_EMS }]} onLayout={onLayout}>
      <AppText
        testID={testID}
        variant="clock"
        tone={tone}
        tabular
        centred
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_EMS }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', justifyContent: 'center' },
});
