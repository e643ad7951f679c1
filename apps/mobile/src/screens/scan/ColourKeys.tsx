import type { Colour } from '@cube-timer/core/cube';
import { COLOURS, colourTitle, squaresOf } from '@cube-timer/core/scan';
import { SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Inline } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { StickerLetter } from './StickerLetter';

/** A key for each colour, with how many of its nine the cube has so far. */
export function ColourKeys({
  stickers,
  onPick,
}: {
  stickers: string;
  onPick: (colour: Colour) => void;
}): ReactElement {
  return (
    <Inline role="group" aria-label="Colour of the chosen square" gap="xs" style={styles.row}>
      {COLOURS.map((colour) => {
        const count = squaresOf(stickers, colour).length;
        return (
          <View key={colour} style={styles.key}>
            <Touchable repeatable aria-label={colourTitle(colour)} onPress={() => onPick(colour)}>
              <StickerLetter colour={colour} style={styles.cap} />
            </Touchable>
            <AppText
              variant="caption"
              tone={count > 9 ? 'danger' : 'muted'}
              bold={count > 9}
              maxFontSizeMultiplier={1.5}
              centred
              tabular
            >
              {count}/9
            </AppText>
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  key: { flex: 1, minWidth: SIZES.touchTarget, maxWidth: 88, gap: 2 },
  cap: { minHeight: SIZES.touchTarget },
});
