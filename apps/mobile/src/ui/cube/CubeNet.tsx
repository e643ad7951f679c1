import { FACES, type Face } from '@cube-timer/core/cube';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FaceTiles } from './FaceTiles';
import { describeStickers, faceStickers } from './sticker-look';

const NET_PLACES: Record<Face, [column: number, row: number]> = {
  U: [1, 0],
  L: [0, 1],
  F: [1, 1],
  R: [2, 1],
  B: [3, 1],
  D: [1, 2],
};

const FACE_GAP = 2;

interface CubeNetProps {
  stickers: string;
  /** The height is three quarters of it. */
  width?: number;
  label?: string;
}

/** The cube unfolded, so that all six faces show. */
export const CubeNet = memo(function CubeNet({
  stickers,
  width = 200,
  label = describeStickers(stickers),
}: CubeNetProps): ReactElement {
  const pitch = (width + FACE_GAP) / 4;
  return (
    <View accessible role="img" aria-label={label} style={{ width, height: 3 * pitch - FACE_GAP }}>
      {FACES.map((face) => (
        <FaceTiles
          key={face}
          tiles={faceStickers(stickers, face)}
          size={pitch - FACE_GAP}
          style={{ left: NET_PLACES[face][0] * pitch, top: NET_PLACES[face][1] * pitch }}
        />
      ))}
    </View>
  );
});
