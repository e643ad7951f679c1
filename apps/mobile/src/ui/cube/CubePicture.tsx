import { FACES, STICKER_PLACES, centreIndex, type Face } from '@cube-timer/core/cube';
import type { Viewpoint } from '@cube-timer/core/playback';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FaceTiles } from './FaceTiles';
import { describeStickers, faceStickers } from './sticker-look';
import { VIEWPOINTS, facing, seenFrom, type Orbit } from './viewpoints';

/** The cube's edge, as a share of the picture. */
const EDGE_SHARE = 0.64;
/** Lit from above. With every face alike, a dimmed cube can look like the inside of a box. */
const FACE_LIGHT: Record<Face, number> = { U: 1, F: 0.9, B: 0.9, R: 0.65, L: 0.65, D: 0.45 };

/**
 * Slants a flat square onto a face. Android can't skew a view, so the slant is split into a
 * rotation inside a stretch and a second rotation (its singular value decomposition).
 */
function slant(face: Face, from: Orbit, edge: number): { outer: ViewStyle; inner: ViewStyle } {
  const centre = centreIndex(face);
  const [[x, y], [rightX, rightY], [belowX, belowY]] = [0, 1, 3].map((step) =>
    seenFrom(from, STICKER_PLACES[centre + step].position),
  );
  const [a, b, c, d] = [rightX - x, belowX - x, y - rightY, y - belowY];
  const [turnSize, mirrorSize] = [Math.hypot(a + d, c - b) / 2, Math.hypot(a - d, c + b) / 2];
  const [turnRad, mirrorRad] = [Math.atan2(c - b, a + d), Math.atan2(c + b, a - d)];
  // A little under half, so that the faces overlap and no light seam shows between them.
  const reach = edge * 0.48 - 0.25;
  return {
    outer: {
      transform: [
        { translateX: x * reach },
        { translateY: -y * reach },
        { rotate: `${(turnRad + mirrorRad) / 2}rad` },
        { scaleX: turnSize + mirrorSize },
        { scaleY: turnSize - mirrorSize },
      ],
    },
    inner: { transform: [{ rotate: `${(turnRad - mirrorRad) / 2}rad` }] },
  };
}

interface CubePictureProps {
  stickers: string;
  size: number;
  view?: Viewpoint;
  /** Replaces the list of colours. `null` marks a picture that the words beside it already cover. */
  label?: string | null;
}

/** A still view of three faces. It needs no GL context, so a list can hold any number. */
export const CubePicture = memo(function CubePicture({
  stickers,
  size,
  view = 'top',
  label,
}: CubePictureProps): ReactElement {
  const from = VIEWPOINTS[view];
  const edge = size * EDGE_SHARE;
  const faces = FACES.filter((face) => facing(from, STICKER_PLACES[centreIndex(face)].normal) > 0);
  const meaning =
    label === null
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'img',
          'aria-label': label ?? describeStickers(stickers, faces),
        } as const);
  const inset = (size - edge) / 2;
  return (
    <View {...meaning} style={{ width: size, height: size }}>
      {faces.map((face) => {
        const { outer, inner } = slant(face, from, edge);
        return (
          <View key={face} style={[StyleSheet.absoluteFill, outer]}>
            <FaceTiles
              tiles={faceStickers(stickers, face)}
              size={edge}
              light={FACE_LIGHT[face]}
              style={{ left: inset, top: inset, ...inner }}
            />
          </View>
        );
      })}
    </View>
  );
});
