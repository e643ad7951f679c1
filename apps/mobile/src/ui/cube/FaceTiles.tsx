import { CUBE_BODY_FILL, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { stickerFill } from './sticker-look';

const GAP_SHARE = 0.045;

/** One face's nine stickers on the cube's body, placed by its `style`. */
export function FaceTiles({
  tiles,
  size,
  style,
  light = 1,
}: {
  tiles: readonly string[];
  size: number;
  style: ViewStyle;
  /** From 0 to 1. It shades only the dimmed stickers, so that no colour can be mistaken. */
  light?: number;
}): ReactElement {
  const gap = Math.max(1, size * GAP_SHARE);
  const pitch = (size - gap) / 3;
  const tile = { width: pitch - gap, height: pitch - gap, borderRadius: pitch * 0.14 };
  return (
    <View style={[styles.body, { width: size, height: size, borderRadius: gap }, style]}>
      {tiles.map((sticker, square) => (
        <View
          key={square}
          style={[
            styles.tile,
            tile,
            {
              left: gap + (square % 3) * pitch,
              top: gap + Math.floor(square / 3) * pitch,
              backgroundColor: stickerFill(sticker),
              opacity: sticker in STICKER_FILLS ? 1 : light,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { position: 'absolute', backgroundColor: CUBE_BODY_FILL },
  tile: { position: 'absolute' },
});
