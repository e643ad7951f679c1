import { FACE_NORMALS, centreIndex, type Face } from '@cube-timer/core/cube';
import { CUBE_BODY_FILL, RADII, SPACE, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { AppText } from '../AppText';
import { facing, projected, stickerPoint, type Orbit } from './viewpoints';

const LEAST_FACING = 0.25;

/** Lies over the cube's picture. What it holds starts in the middle. */
export function CubeOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      {children}
    </View>
  );
}

export function CubeLabel({ x, y, label }: { x: number; y: number; label: string }): ReactElement {
  return (
    <View style={[styles.pill, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <AppText variant="caption" bold maxFontSizeMultiplier={1.4} style={styles.words}>
        {label}
      </AppText>
    </View>
  );
}

/** Words that ride on each face that shows. */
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
    <CubeOverlay>
      {labels.map(([face, label]) => {
        if (facing(from, FACE_NORMALS[face]) < LEAST_FACING) return null;
        // Under a side's centre, whose colour says which way the cube is held.
        const facelet = centreIndex(face) + (FACE_NORMALS[face][1] === 0 ? 3 : 0);
        const { x, y } = projected(from, stickerPoint(facelet));
        return <CubeLabel key={face} x={x * height} y={y * height} label={label} />;
      })}
    </CubeOverlay>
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
