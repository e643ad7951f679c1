import type { Colour } from '@cube-timer/core/cube';
import {
  SCAN_VIEWS,
  blankDraft,
  doubtsOf,
  isBlank,
  judgeStickers,
  nextOpenSquare,
  stickersOf,
  viewHold,
  viewOn,
  viewShowing,
  wasPhotographed,
  withColour,
  withViewTurned,
  type CubeDraft,
  type ScanVerdict,
} from '@cube-timer/core/scan';
import { SPACE } from '@cube-timer/shared/tokens';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, LimitedText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { CubeNet } from '../../ui/cube/CubeNet';
import { Column, Inline, useIsTablet } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { BarButton } from './BarButton';
import { ColourKeys } from './ColourKeys';
import { FaceGrid } from './FaceGrid';
import { FacePicker } from './FacePicker';
import { OtherColoursSwitch } from './OtherColoursSwitch';
import type { StatusKind } from './StatusIcon';

const SQUARE = { least: 48, most: 96 };
/** What the rest of the page takes from the window, above and below the grid and beside it. */
const AROUND_GRID = { height: 450, width: 100 };
const NET_WIDTH = 320;

function Status({ verdict, doubts }: { verdict: ScanVerdict; doubts: number }): ReactElement {
  if (verdict.kind === 'mistake') {
    return verdict.cause === 'blank' ? (
      <Banner text={`Pick the colour of each square in turn: ${verdict.message}.`} />
    ) : (
      <Banner tone="danger" text={verdict.message} />
    );
  }
  if (verdict.kind === 'legal' && verdict.notice) {
    return <Banner tone="warning" text={verdict.notice} />;
  }
  if (doubts === 0) {
    return <Banner text="Compare with your cube. To fix a square, tap it, then its colour." />;
  }
  const squares = doubts > 1 ? `${doubts} squares` : 'square';
  return <Banner tone="warning" text={`Check the ${squares} marked ? against your cube.`} />;
}

interface CheckColoursProps {
  draft: CubeDraft;
  /** The face to open at. Otherwise it is the first that needs the user. */
  firstView?: number;
  onChange: (draft: CubeDraft) => void;
  onRetake: (view: number) => void;
  onRescan: () => void;
  onConfirm: (stickers: string) => void;
}

/** The lettered grid, both for correcting a scan and for entering a cube by hand. */
export function CheckColours({
  draft,
  firstView,
  onChange,
  onRetake,
  onRescan,
  onConfirm,
}: CheckColoursProps): ReactElement {
  const stickers = stickersOf(draft);
  const verdict = useMemo(() => judgeStickers(stickers), [stickers]);
  const doubts = doubtsOf(draft);
  const mistake = verdict.kind === 'mistake' ? verdict : undefined;
  const needy = mistake?.squares ?? doubts;
  const firstNeedy = (squares: readonly number[]): number =>
    squares.find((facelet) => needy.includes(facelet)) ?? squares[0];
  const everySquare = SCAN_VIEWS.flatMap(({ squares }) => squares);
  const [selected, setSelected] = useState(() =>
    firstNeedy(firstView === undefined ? everySquare : SCAN_VIEWS[firstView].squares),
  );
  const [history, setHistory] = useState<{ draft: CubeDraft; selected: number }[]>([]);
  const view = viewShowing(selected);

  const statusOf = (facelets: readonly number[]): StatusKind | undefined => {
    if (mistake?.cause === 'blank') return undefined;
    if (facelets.some((facelet) => mistake?.squares.includes(facelet))) return 'wrong';
    return facelets.some((facelet) => doubts.includes(facelet)) ? 'doubt' : undefined;
  };
  const change = (next: CubeDraft): void => {
    setHistory([...history, { draft, selected }]);
    onChange(next);
  };
  const undo = (): void => {
    const before = history.at(-1);
    if (!before) return;
    setHistory(history.slice(0, -1));
    setSelected(before.selected);
    onChange(before.draft);
  };
  const paint = (colour: Colour): void => {
    change(withColour(draft, selected, colour));
    setSelected(nextOpenSquare(draft, selected));
  };
  const confirm = (): void =>
    verdict.kind === 'mistake' ? setSelected(firstNeedy(everySquare)) : onConfirm(verdict.stickers);

  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const tablet = useIsTablet();
  const wide = tablet || width > height;
  const room = Math.min(
    height - top - bottom - AROUND_GRID.height,
    (wide ? width / 2 : width) - AROUND_GRID.width,
  );
  const squareSize = Math.max(SQUARE.least, Math.min(SQUARE.most, Math.floor(room / 3)));
  const photographed = wasPhotographed(draft);
  const keys = <ColourKeys stickers={stickers} onPick={paint} />;
  const status = (
    <>
      <Status verdict={verdict} doubts={doubts.length} />
      {mistake?.cause === 'turned-face' && (
        <Button
          icon="refresh"
          label="Turn this face’s squares"
          onPress={() => change(withViewTurned(draft, view))}
        />
      )}
    </>
  );
  const picker = (
    <FacePicker
      stickers={stickers}
      view={view}
      statusOf={(at) => statusOf(SCAN_VIEWS[at].squares)}
      onPick={(at) => setSelected(firstNeedy(SCAN_VIEWS[at].squares))}
    />
  );
  // Large text leaves no room for the picker above the grid.
  const gridFirst = fontScale > 1;
  const face = (
    <Column gap="sm">
      {!wide && !gridFirst && picker}
      <AppText testID="scan-hold" aria-live="polite" variant="label" centred>
        {viewHold(viewOn(stickers, SCAN_VIEWS[view]), 'you')}
      </AppText>
      <FaceGrid
        stickers={stickers}
        view={SCAN_VIEWS[view]}
        squareSize={squareSize}
        selected={selected}
        statusOf={(facelet) => statusOf([facelet])}
        onSelect={setSelected}
      />
      {!wide && gridFirst && picker}
      {isBlank(draft) && <OtherColoursSwitch onChange={(colour) => onChange(blankDraft(colour))} />}
    </Column>
  );
  return (
    <Page
      title={photographed ? 'Check the colours' : 'Enter the colours'}
      actions={photographed && <BarButton label="Scan again" onPress={onRescan} />}
      footer={
        <>
          {!wide && keys}
          <Inline>
            <IconButton
              repeatable
              kind="outline"
              icon="arrow-undo"
              label="Undo"
              disabled={history.length === 0}
              onPress={undo}
            />
            {photographed && (
              <Button grow label="Retake this face" onPress={() => onRetake(view)} />
            )}
            <Button
              grow
              kind={mistake ? 'outline' : 'primary'}
              label="Looks right"
              onPress={confirm}
            />
          </Inline>
        </>
      }
    >
      {wide ? (
        <Inline gap="xxl" style={styles.panes}>
          <View style={styles.pane}>{face}</View>
          <Column style={styles.pane}>
            {picker}
            {keys}
            {status}
            {tablet && (
              <View style={styles.net}>
                <CubeNet stickers={stickers} width={NET_WIDTH} />
              </View>
            )}
          </Column>
        </Inline>
      ) : (
        <LimitedText>
          {status}
          {face}
        </LimitedText>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'flex-start' },
  pane: { flex: 1 },
  net: { alignItems: 'center', paddingTop: SPACE.lg },
});
