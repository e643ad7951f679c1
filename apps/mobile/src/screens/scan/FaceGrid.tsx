import { COLOUR_NAMES, applyMoves, type Colour } from '@cube-timer/core/cube';
import { centresOf, type ScanView } from '@cube-timer/core/scan';
import { CUBE_BODY_FILL, RADII, SPACE, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import { STATUS_WORDS, StatusIcon, type StatusKind } from './StatusIcon';
import { StickerLetter } from './StickerLetter';

const PLACES = ['Top', 'Middle', 'Bottom'].flatMap((row) =>
  ['left', 'middle', 'right'].map((column) =>
    `${row} ${column}`.replace('Middle middle', 'Centre'),
  ),
);
const NEIGHBOUR_SIZE = 22;

interface FaceGridProps {
  stickers: string;
  view: ScanView;
  squareSize: number;
  selected: number;
  statusOf: (facelet: number) => StatusKind | undefined;
  onSelect: (facelet: number) => void;
}

/** One face's nine lettered squares, with the centres around it to show which way up it is. */
export function FaceGrid({
  stickers,
  view,
  squareSize,
  selected,
  statusOf,
  onSelect,
}: FaceGridProps): ReactElement {
  const styles = useStyles();
  const centres = centresOf(applyMoves(stickers, view.hold));
  const neighbour = (colour: Colour, width: number, height: number): ReactElement => (
    <StickerLetter colour={colour} variant="caption" style={{ width, height }} />
  );
  const bar = squareSize - SPACE.sm;
  return (
    <Column gap="xs" style={styles.centred}>
      {neighbour(centres.U, bar, NEIGHBOUR_SIZE)}
      <Inline gap="xs">
        {neighbour(centres.L, NEIGHBOUR_SIZE, bar)}
        <View role="radiogroup" aria-label="Square" style={styles.body}>
          {[0, 3, 6].map((first) => (
            <View key={first} style={styles.row}>
              {view.squares.slice(first, first + 3).map((facelet, column) => {
                const status = statusOf(facelet);
                const colour = COLOUR_NAMES[stickers[facelet] as Colour] ?? 'empty';
                return (
                  <Touchable
                    key={column}
                    role="radio"
                    aria-label={`${PLACES[first + column]}: ${colour}${status ? `, ${STATUS_WORDS[status]}` : ''}`}
                    aria-checked={facelet === selected}
                    onPress={() => onSelect(facelet)}
                    style={[
                      styles.square,
                      { width: squareSize, height: squareSize },
                      status && styles.marked,
                      facelet === selected && styles.selected,
                    ]}
                  >
                    <StickerLetter colour={stickers[facelet]} variant="title" style={styles.fill} />
                    {status && <StatusIcon kind={status} />}
                  </Touchable>
                );
              })}
            </View>
          ))}
        </View>
        {neighbour(centres.R, NEIGHBOUR_SIZE, bar)}
      </Inline>
      {neighbour(centres.D, bar, NEIGHBOUR_SIZE)}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  centred: { alignItems: 'center' },
  body: {
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
    backgroundColor: CUBE_BODY_FILL,
  },
  row: { flexDirection: 'row' },
  square: { padding: 3, borderColor: STICKER_FILLS.W, borderRadius: RADII.card },
  marked: { borderWidth: 2, borderStyle: 'dashed' },
  selected: { borderWidth: 4, borderStyle: 'solid' },
  fill: { flex: 1 },
}));
