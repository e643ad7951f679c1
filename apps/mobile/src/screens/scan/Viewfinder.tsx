import { COLOUR_NAMES } from '@cube-timer/core/cube';
import { GUIDE_SHARE, type ScanView } from '@cube-timer/core/scan';
import { CUBE_BODY_FILL, RADII, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StickerLetter } from './StickerLetter';

const TAG_SIZE = 26;

/** The camera's square preview under the guide grid, which names the centres in front and on top. */
export function Viewfinder({
  size,
  view: { centres },
  children,
}: {
  size: number;
  view: ScanView;
  children: ReactNode;
}): ReactElement {
  const guide = size * GUIDE_SHARE;
  return (
    <View
      accessible
      role="img"
      aria-label={`Camera view. Fill the grid with the ${COLOUR_NAMES[centres.F]} face.`}
      style={[styles.frame, { width: size, height: size }]}
    >
      {children}
      <View style={{ width: guide, height: guide }}>
        {[0, 1, 2].map((row) => (
          <View key={row} style={styles.row}>
            {[0, 1, 2].map((column) => (
              <View key={column} style={styles.shadow}>
                <View style={styles.cell}>
                  {row === 1 && column === 1 && (
                    <StickerLetter colour={centres.F} variant="caption" style={styles.tag} />
                  )}
                </View>
              </View>
            ))}
          </View>
        ))}
        <StickerLetter colour={centres.U} variant="caption" style={[styles.tag, styles.above]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: CUBE_BODY_FILL,
    overflow: 'hidden',
  },
  row: { flex: 1, flexDirection: 'row' },
  // A dark line round each white one keeps the grid visible on a white cube or wall.
  shadow: {
    flex: 1,
    margin: 2,
    borderWidth: 1,
    borderColor: CUBE_BODY_FILL,
    borderRadius: RADII.control + 1,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: STICKER_FILLS.W,
    borderRadius: RADII.control,
  },
  tag: { width: TAG_SIZE, height: TAG_SIZE, borderColor: CUBE_BODY_FILL },
  above: { position: 'absolute', top: -TAG_SIZE - 2, alignSelf: 'center' },
});
