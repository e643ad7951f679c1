import { STICKER_PLACES } from '@cube-timer/core/cube';
import type { Push } from '@cube-timer/core/playback';
import { CUBE_BODY_FILL, RADII, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { CubeLabel, CubeOverlay } from './FaceLabels';
import { SHOWS_FROM, facing, projected, stickerPoint, type Orbit } from './viewpoints';

/** In heights of the picture. */
const FINGERTIP = 0.11;
const OUT_OF_SIGHT: Partial<Record<string, string>> = { B: 'behind', D: 'underneath' };

/** A fingertip on the sticker that it pushes. It is hollow where the cube hides that sticker. */
export function FingerMark({
  orbit,
  push: { finger, facelet },
  height,
}: {
  orbit: StoreApi<Orbit>;
  push: Push;
  height: number;
}): ReactElement {
  const from = useStore(orbit);
  const { face, normal } = STICKER_PLACES[facelet];
  const hidden = facing(from, normal) <= SHOWS_FROM;
  const { x, y } = projected(from, stickerPoint(facelet));
  const size = FINGERTIP * height;
  const transform = [{ translateX: x * height }, { translateY: y * height }];
  const words = hidden ? `${finger}, ${OUT_OF_SIGHT[face] ?? 'far side'}` : finger;
  // Towards the picture's middle, where there is always room, and clear of the ring.
  const labelY = y + (y < 0 ? 1 : -1) * FINGERTIP * 1.2;
  return (
    <CubeOverlay>
      <View
        testID="fingertip"
        style={[
          styles.tip,
          hidden ? styles.hollow : styles.solid,
          { width: size, height: size, transform },
        ]}
      />
      <CubeLabel x={x * height} y={labelY * height} label={words} />
    </CubeOverlay>
  );
}

const styles = StyleSheet.create({
  tip: { position: 'absolute', borderRadius: RADII.pill, borderWidth: 3 },
  solid: { borderColor: STICKER_FILLS.W, backgroundColor: CUBE_BODY_FILL },
  hollow: {
    borderColor: STICKER_FILLS.W,
    borderStyle: 'dashed',
    backgroundColor: `${CUBE_BODY_FILL}80`,
  },
});
