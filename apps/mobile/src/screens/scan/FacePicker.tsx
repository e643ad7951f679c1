import { SCAN_VIEWS, colourTitle } from '@cube-timer/core/scan';
import { RADII, SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FaceTiles } from '../../ui/cube/FaceTiles';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import { STATUS_WORDS, StatusIcon, type StatusKind } from './StatusIcon';

const TILES_SIZE = 40;

interface FacePickerProps {
  stickers: string;
  view: number;
  statusOf: (view: number) => StatusKind | undefined;
  onPick: (view: number) => void;
}

/** The six faces in scanning order, in miniature. */
export function FacePicker({ stickers, view, statusOf, onPick }: FacePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label="Face" gap="xs" style={styles.row}>
      {SCAN_VIEWS.map(({ centres, squares }, at) => {
        const status = statusOf(at);
        return (
          <Touchable
            key={centres.F}
            role="radio"
            aria-label={`${colourTitle(centres.F)} face${status ? `, ${STATUS_WORDS[status]}` : ''}`}
            aria-checked={at === view}
            onPress={() => onPick(at)}
            style={[styles.face, at === view && styles.chosen]}
          >
            <View style={styles.tiles}>
              <FaceTiles
                tiles={squares.map((facelet) => stickers[facelet])}
                size={TILES_SIZE}
                style={styles.tiles}
              />
            </View>
            {status && <StatusIcon kind={status} />}
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { justifyContent: 'center' },
  face: {
    flex: 1,
    minWidth: SIZES.touchTarget,
    maxWidth: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  chosen: { borderColor: palette.primary },
  tiles: { width: TILES_SIZE, height: TILES_SIZE },
}));
