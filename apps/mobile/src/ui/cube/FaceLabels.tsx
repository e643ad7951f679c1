import { FACE_NORMALS, type Face } from '@cube-timer/core/cube';
import { CUBE_BODY_FILL, RADII, SPACE, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { AppText } from '../AppText';
import { EYE_DISTANCE, HALF_FIELD, seenFrom, type Orbit } from './viewpoints';

const LEAST_FACING = 0.25;
const HALF_EDGE = 1.5;

/** Words that ride on the middle of each face that shows. */
export function FaceLabels({
  orbit,
  labels,
  height,
}: {
  orbit: StoreApi<Orbit>;
  labels: readonly (readonly [Face, string])[];
  height: number;
}): ReactElement {
  const from = useStore(orbit);
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(([face, label]) => {
        const [x, y, z] = seenFrom(from, FACE_NORMALS[face]);
        if (z < LEAST_FACING) return null;
        const nearness = EYE_DISTANCE / (EYE_DISTANCE - z * HALF_EDGE);
        const reach = (nearness * HALF_EDGE * height) / (2 * HALF_FIELD);
        const transform = [{ translateX: x * reach }, { translateY: -y * reach }];
        return (
          <View key={face} style={[styles.pill, { transform }]}>
            <AppText variant="caption" bold maxFontSizeMultiplier={1.4} style={styles.words}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    position: 'absolute',
    paddingHorizontal: SPACE.sm - 2,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: CUBE_BODY_FILL,
  },
  words: { color: STICKER_FILLS.W },
});
