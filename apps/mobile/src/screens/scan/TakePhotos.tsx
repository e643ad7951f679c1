import { retold } from '@cube-timer/core/coach/beginner/colour-scheme.ts';
import { applyMoves } from '@cube-timer/core/cube';
import {
  SCAN_VIEWS,
  blankDraft,
  photoWarning,
  sampleFace,
  stickersOf,
  viewHold,
  viewOn,
  type FacePhotos,
  type Rgb,
} from '@cube-timer/core/scan';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveCamera } from '../../lib/camera/live-camera';
import { causeOf, logError } from '../../lib/device/errors';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { lastLayerColour } from '../../store/cube-colours';
import { AppText, LimitedText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { LoopingCube } from '../../ui/cube/LoopingCube';
import { Column, Inline } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { FEEDBACK } from '../../ui/palette';
import { BarButton } from './BarButton';
import { FacePicker } from './FacePicker';
import { OtherColoursSwitch } from './OtherColoursSwitch';
import { BY_HAND, SCAN_TITLE } from './scan-words';
import { useCaptureLayout } from './use-capture-layout';
import { Viewfinder } from './Viewfinder';

type Shutter =
  { state: 'ready' | 'busy' } | { state: 'refused'; view: number; text: string; colours?: Rgb[] };

interface TakePhotosProps {
  photos: FacePhotos;
  view: number;
  /** The cube is in the view before this one, so the turn between them is shown. */
  turning: boolean;
  retake: boolean;
  onPhoto: (colours: Rgb[]) => void;
  onPickView: (view: number) => void;
  onByHand: () => void;
  onCameraFailure: () => void;
}

export function TakePhotos({
  photos,
  view,
  turning,
  retake,
  onPhoto,
  onPickView,
  onByHand,
  onCameraFailure,
}: TakePhotosProps): ReactElement {
  const { preview, take } = useLiveCamera(onCameraFailure);
  const [shutter, setShutter] = useState<Shutter>({ state: 'ready' });
  const focused = useIsFocused();
  const { panes, viewfinderSize, turnHeight, turnBesideWords, viewfinderFirst } =
    useCaptureLayout();
  useScreenAwake(focused);
  const lastLayer = lastLayerColour.useValue();
  const centresOnly = stickersOf(blankDraft(lastLayer));
  const untouched = !photos.some(Boolean);

  const accept = (colours: Rgb[]): void => {
    setShutter({ state: 'ready' });
    onPhoto(colours);
  };
  const shoot = async (): Promise<void> => {
    if (!take || shutter.state === 'busy') return;
    setShutter({ state: 'busy' });
    try {
      const sample = sampleFace(await take());
      const text = retold(photoWarning(sample, view, photos), lastLayer);
      if (text) setShutter({ state: 'refused', view, text, colours: sample.colours });
      else accept(sample.colours);
    } catch (error) {
      logError(error);
      setShutter({ state: 'refused', view, text: `No photo was taken. ${causeOf(error)}` });
    }
  };

  const shown = viewOn(centresOnly, SCAN_VIEWS[view]);
  const refusal = shutter.state === 'refused' && shutter.view === view ? shutter : undefined;
  const unsure = refusal?.colours;
  const turn = (
    <LoopingCube
      stickers={applyMoves(centresOnly, SCAN_VIEWS[turning ? view - 1 : view].hold)}
      moves={turning ? shown.turn : ''}
      view="front"
      plain
      height={turnHeight}
    />
  );
  const words = (
    <Column gap="xs" aria-live="polite" style={turnBesideWords && styles.fill}>
      <LimitedText>
        <AppText variant="caption" tone="muted" bold>
          Face {view + 1} of {SCAN_VIEWS.length}
        </AppText>
        <AppText testID="scan-hold" variant={turnBesideWords ? 'label' : 'heading'} bold>
          {viewHold(shown, 'the camera')}
        </AppText>
        <AppText variant={turnBesideWords ? 'caption' : 'label'} tone="muted">
          {turning ? 'Turn the whole cube.' : 'Fill the grid with that face.'}
        </AppText>
      </LimitedText>
    </Column>
  );
  const guidance = turnBesideWords ? (
    <Inline gap="md">
      {words}
      <View style={styles.turn}>{turn}</View>
    </Inline>
  ) : (
    <>
      {words}
      {turn}
    </>
  );
  const guidanceFirst = !panes && !viewfinderFirst;
  const picker = (
    <FacePicker
      stickers={centresOnly}
      view={view}
      statusOf={(at) => (at !== view && photos[at] ? 'taken' : undefined)}
      onPick={(at) => shutter.state !== 'busy' && onPickView(at)}
    />
  );
  return (
    <Page
      title={retake ? 'Retake a face' : SCAN_TITLE}
      actions={untouched && <BarButton label={BY_HAND} onPress={onByHand} />}
      footer={
        <>
          {refusal && <Banner tone="warning" text={refusal.text} />}
          <Inline>
            {unsure && <Button grow label="Use it anyway" onPress={() => accept(unsure)} />}
            <Button
              grow
              kind="primary"
              icon="camera"
              label="Take photo"
              disabled={!take}
              aria-busy={shutter.state === 'busy'}
              onPress={() => void shoot()}
              style={[styles.shutter, shutter.state === 'busy' && FEEDBACK.pressed]}
            />
          </Inline>
        </>
      }
    >
      {/* The viewfinder keeps its place in the tree, or turning the phone would restart the camera. */}
      <Column gap={panes ? 'xxl' : 'md'} style={panes && styles.panes}>
        {guidanceFirst && guidance}
        <Viewfinder size={viewfinderSize} view={shown}>
          {focused && preview}
        </Viewfinder>
        <Column style={panes && styles.fill}>
          {!guidanceFirst && guidance}
          {(panes || !refusal) && picker}
          {untouched && <OtherColoursSwitch />}
        </Column>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row', alignItems: 'flex-start' },
  turn: { width: 132 },
  shutter: { minHeight: 52 },
});
