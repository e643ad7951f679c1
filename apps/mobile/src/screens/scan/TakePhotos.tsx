import { applyMoves } from '@cube-timer/core/cube';
import {
  SCAN_VIEWS,
  blankDraft,
  photoWarning,
  sampleFace,
  stickersOf,
  type FacePhotos,
  type Rgb,
} from '@cube-timer/core/scan';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useLiveCamera } from '../../lib/camera/live-camera';
import { causeOf, logFault } from '../../lib/device/faults';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { LoopingCube } from '../../ui/cube/LoopingCube';
import { Column, Inline, TwoPanes, useIsTablet } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { FEEDBACK } from '../../ui/palette';
import { FacePicker } from './FacePicker';
import { BY_HAND, SCAN_TITLE, viewHold } from './scan-words';
import { Viewfinder } from './Viewfinder';

const CENTRES_ONLY = stickersOf(blankDraft());
const TURN_STAGE = { width: 156, height: 108, tabletHeight: 260 };
const VIEWFINDER = { least: 200, aroundPhone: 350, aroundTablet: 150 };

type Shutter =
  { state: 'ready' | 'busy' } | { state: 'refused'; view: number; text: string; colours?: Rgb[] };

interface TakePhotosProps {
  photos: FacePhotos;
  view: number;
  /** The cube is in the view before this one, so the turn between them is shown. */
  turning: boolean;
  onPhoto: (colours: Rgb[]) => void;
  onPickView: (view: number) => void;
  /** Left out for a retake, when there is a grid to go back to. */
  onByHand?: () => void;
  onCameraFailure: () => void;
}

function useViewfinderSize(): number {
  const { width, height } = useWindowDimensions();
  const wide = useIsTablet();
  const content = Math.min(width, SIZES.content) - 2 * SPACE.lg;
  const room = height - (wide ? VIEWFINDER.aroundTablet : VIEWFINDER.aroundPhone);
  return Math.min(wide ? (content - SPACE.xxl) / 2 : content, Math.max(VIEWFINDER.least, room));
}

export function TakePhotos({
  photos,
  view,
  turning,
  onPhoto,
  onPickView,
  onByHand,
  onCameraFailure,
}: TakePhotosProps): ReactElement {
  const { preview, take } = useLiveCamera(onCameraFailure);
  const [shutter, setShutter] = useState<Shutter>({ state: 'ready' });
  const focused = useIsFocused();
  const wide = useIsTablet();
  const size = useViewfinderSize();
  useScreenAwake(focused);

  const accept = (colours: Rgb[]): void => {
    setShutter({ state: 'ready' });
    onPhoto(colours);
  };
  const shoot = async (): Promise<void> => {
    if (!take || shutter.state === 'busy') return;
    setShutter({ state: 'busy' });
    try {
      const sample = sampleFace(await take());
      const text = photoWarning(sample, view, photos);
      if (text) setShutter({ state: 'refused', view, text, colours: sample.colours });
      else accept(sample.colours);
    } catch (error) {
      logFault(error);
      setShutter({ state: 'refused', view, text: `No photo was taken. ${causeOf(error)}` });
    }
  };

  const shown = SCAN_VIEWS[view];
  const refusal = shutter.state === 'refused' && shutter.view === view ? shutter : undefined;
  const unsure = refusal?.colours;
  const turn = (
    <LoopingCube
      stickers={applyMoves(CENTRES_ONLY, SCAN_VIEWS[turning ? view - 1 : view].hold)}
      moves={turning ? shown.turn : ''}
      view="front"
      height={wide ? TURN_STAGE.tabletHeight : TURN_STAGE.height}
    />
  );
  const words = (
    <Column gap="xs" aria-live="polite" style={!wide && styles.fill}>
      <AppText variant="caption" tone="muted" bold>
        Face {view + 1} of {SCAN_VIEWS.length}
      </AppText>
      <AppText testID="scan-hold" variant={wide ? 'heading' : 'label'} bold>
        {viewHold(shown, 'the camera')}
      </AppText>
      <AppText variant={wide ? 'body' : 'caption'} tone="muted">
        {turning ? 'Turn the whole cube, not a layer.' : 'Fill the grid with that face.'}
      </AppText>
    </Column>
  );
  const viewfinder = (
    <Viewfinder size={size} view={shown}>
      {focused && preview}
    </Viewfinder>
  );
  const picker = (
    <FacePicker
      stickers={CENTRES_ONLY}
      view={view}
      markOf={(at) => (at !== view && photos[at] ? 'taken' : undefined)}
      onPick={(at) => shutter.state !== 'busy' && onPickView(at)}
    />
  );
  return (
    <Page
      title={onByHand ? SCAN_TITLE : 'Retake a face'}
      actions={
        onByHand && <Button kind="quiet" label={BY_HAND} onPress={onByHand} style={styles.action} />
      }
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
      {wide ? (
        <TwoPanes
          first={viewfinder}
          second={
            <>
              {words}
              {turn}
              {picker}
            </>
          }
        />
      ) : (
        <>
          <Inline gap="md">
            {words}
            <View style={styles.turn}>{turn}</View>
          </Inline>
          {viewfinder}
          {picker}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { flexShrink: 1, maxWidth: '45%' },
  turn: { width: TURN_STAGE.width },
  shutter: { minHeight: 52 },
});
