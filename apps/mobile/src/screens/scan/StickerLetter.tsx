import { CUBE_BODY_FILL, RADII, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { stickerFill } from '../../ui/cube/sticker-look';
import { usePalette } from '../../ui/palette';

const DARK_STICKERS = 'BR';

/** A sticker with its colour's letter on it, for anyone who can't tell the colours apart. */
export function StickerLetter({
  colour,
  variant = 'heading',
  style,
  children,
}: {
  colour: string;
  variant?: AppTextProps['variant'];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactElement {
  const ink = DARK_STICKERS.includes(colour) ? STICKER_FILLS.W : CUBE_BODY_FILL;
  const backgroundColor = stickerFill(colour);
  const { outline } = usePalette();
  const borderColor = colour === 'W' ? outline : backgroundColor;
  return (
    <View aria-hidden style={[styles.sticker, { backgroundColor, borderColor }, style]}>
      {colour in STICKER_FILLS && (
        <AppText variant={variant} bold maxFontSizeMultiplier={1.3} style={{ color: ink }}>
          {colour}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.sm,
  },
});
