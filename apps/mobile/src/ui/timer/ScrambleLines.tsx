import { balancedLines } from '@cube-timer/core/timer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../palette';
import { useMeasuredWidth } from './measured-width';

// The widest system fonts, in ems.
const CHARACTER_EMS = 0.68;
const GAP_EMS = 0.4;
/** Spare width spreads the columns by up to this much more. */
const SPREAD_EMS = 0.5;
const LINE_EMS = 1.2;

interface ScrambleLinesProps {
  scramble: string;
  /** The largest font size. */
  size: number;
  /** The moves shrink sooner than take more lines than this gives. */
  fewestALine: number;
  /** The width of whatever stands beside it. */
  beside?: number;
}

/** Moves in even lines and straight columns, so that a glance back finds its place. */
export const ScrambleLines = memo(function ScrambleLines({
  scramble,
  size,
  fewestALine,
  beside,
}: ScrambleLinesProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth(beside);
  const color = usePalette().text;
  const moves = scramble.trim().split(/\s+/);
  const moveEms = Math.max(2, ...moves.map(({ length }) => length)) * CHARACTER_EMS + GAP_EMS;
  const fitting = Math.floor((width / size + GAP_EMS) / moveEms);
  const lines = balancedLines(moves, Math.max(fewestALine, fitting));
  const columns = lines[0].length;
  const lineEms = columns * moveEms - GAP_EMS;
  const fontSize = Math.min(size, Math.floor(width / lineEms));
  const spreadEms = Math.min(SPREAD_EMS, (width / fontSize - lineEms) / columns);
  const cell = {
    color,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_EMS),
    width: fontSize * (moveEms + spreadEms),
  };
  return (
    <View accessible role="group" aria-label={scramble} testID="scramble" onLayout={onLayout}>
      {lines.map((line, row) => (
        <View key={row} style={styles.line}>
          {line.map((move, column) => (
            <Text key={column} allowFontScaling={false} style={[styles.move, cell]}>
              {/* The spaces keep it one scramble for whatever reads the page as text. */}
              {row === lines.length - 1 && column === line.length - 1 ? move : `${move} `}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  move: { flexShrink: 0, fontWeight: '600' },
});
