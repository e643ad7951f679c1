import type { Colour } from '@cube-timer/core/cube';
import { COLOURS, colourTitle, squaresOf } from '@cube-timer/core/scan';
import { SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
          <Touchable
            key={colour}
            aria-label={`${colourTitle(colour)}, ${count} of 9`}
            onPress={() => onPick(colour)}
            style={styles.key}
          >
            <StickerLetter colour={colour} style={styles.cap} />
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
          </Touchable>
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
