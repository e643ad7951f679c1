import { FACES, type Face } from '@cube-timer/core/cube';
import type { LessonCube } from '@cube-timer/core/lessons';
import { pushFor, type Viewpoint } from '@cube-timer/core/playback';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { logError } from '../../lib/device/errors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { lazyPart } from '../lazy-part';
import { themedStyles, usePalette } from '../palette';
import { Touchable } from '../Touchable';
import { Waiting } from '../Waiting';
import { CubeNet } from './CubeNet';
import { CubePicture } from './CubePicture';
import { FaceLabels } from './FaceLabels';
import { FingerMark } from './FingerMark';
import { loadScene } from './load-scene';
import type { CubeSceneProps } from './scene/CubeScene';
import { useStageHeight } from './stage-room';
import { FACE_NAMES, describeStickers } from './sticker-look';
import { useOrbit } from './use-orbit';
import { VIEWPOINTS, stickerUnder } from './viewpoints';

const CubeScene = lazyPart(async () => (await loadScene()).CubeScene, Waiting);

const LABELS = {
  names: FACES.map((face): [Face, string] => [face, FACE_NAMES[face]]),
  letters: FACES.map((face): [Face, string] => [face, face]),
  frontOnly: [['F', FACE_NAMES.F]] as [Face, string][],
};

/** How much of the stage's height the cube spans. */
const CUBE_SHARE = 0.86;
const NET_MOST_WIDTH = 280;

export interface Cube3DProps extends Pick<CubeSceneProps, 'stickers' | 'arrow' | 'turn'> {
  view?: Viewpoint;
  /** By default it suits the window. */
  height?: number;
  /** For a page with no playback controls to leave room for. */
  large?: boolean;
  /** Leaves out the drag and the button, for a picture whose point is the way it is held. */
  plain?: boolean;
  /** A line under the cube, such as how to hold it. */
  caption?: string;
  labels?: LessonCube['labels'];
  /** When this changes, a cube that has been dragged round goes back to `view`. */
  subject?: string;
  onStickerPress?: (facelet: number) => void;
}

/** The cube in 3D. A drag on it turns it, and a drag beside it scrolls the page. */
export function Cube3D({
  view = 'top',
  height: fixedHeight,
  large = false,
  plain = false,
  caption,
  labels,
  subject,
  onStickerPress,
  ...scene
}: Cube3DProps): ReactElement {
  const styles = useStyles();
  const { surface } = usePalette();
  const [captionHeight, setCaptionHeight] = useState(0);
  const fittingHeight = useStageHeight(large, caption === undefined ? 0 : captionHeight);
  const height = fixedHeight ?? fittingHeight;
  const cubeSize = height * CUBE_SHARE;
  const { orbit, gesture, isHome, reset, showOtherSide } = useOrbit(VIEWPOINTS[view], subject);
  const tap = Gesture.Tap()
    .withTestId('cube-tap')
    .runOnJS(true)
    .enabled(onStickerPress !== undefined)
    .onEnd(({ x, y }, completed) => {
      const facelet = stickerUnder(orbit.getState(), (x - cubeSize / 2) / height, y / height - 0.5);
      if (completed && facelet !== undefined) onStickerPress?.(facelet);
    });
  const [hasGl, setHasGl] = useState(true);
  // A covered screen stays mounted, and would otherwise keep one of the few GL contexts.
  const focused = useIsFocused();
  const push = labels === 'fingers' && scene.arrow && pushFor(scene.arrow);
  const faceLabels = labels === 'fingers' ? undefined : labels;
  const shownLabels = faceLabels ?? (isHome ? undefined : 'frontOnly');
  return (
    <View style={styles.stage}>
      <View
        accessible
        role="img"
        aria-label={describeStickers(scene.stickers)}
        testID="cube-3d"
        style={[styles.picture, { height }]}
      >
        <ErrorBoundary
          fallback={<CubeNet stickers={scene.stickers} width={Math.min(height, NET_MOST_WIDTH)} />}
          onError={(error) => {
            logError(error);
            setHasGl(false);
          }}
        >
          {focused ? (
            <View style={styles.canvas}>
              <CubeScene {...scene} orbit={orbit} background={surface} />
            </View>
          ) : (
            <CubePicture stickers={scene.stickers} size={cubeSize} view={view} label={null} />
          )}
          {shownLabels && <FaceLabels orbit={orbit} labels={LABELS[shownLabels]} height={height} />}
          {push && <FingerMark orbit={orbit} push={push} height={height} />}
          {!plain && (
            <GestureDetector gesture={Gesture.Race(gesture, tap)}>
              <View collapsable={false} style={[styles.grip, { width: cubeSize }]} />
            </GestureDetector>
          )}
        </ErrorBoundary>
      </View>
      {hasGl && !plain && (
        <Touchable onPress={isHome ? showOtherSide : reset} style={styles.corner}>
          <Icon name={isHome ? 'eye-outline' : 'refresh'} />
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {isHome ? 'Other side' : 'Reset'}
          </AppText>
        </Touchable>
      )}
      {hasGl && isHome && view === 'bottom' && (
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.angle}>
          From below
        </AppText>
      )}
      {caption !== undefined && (
        <AppText
          variant="caption"
          centred
          onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { borderRadius: RADII.card, backgroundColor: palette.surface, overflow: 'hidden' },
  picture: { alignItems: 'center', justifyContent: 'center' },
  // fiber's native Canvas claims every touch that reaches it, which would stop the page scrolling.
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  grip: { position: 'absolute', top: 0, bottom: 0, cursor: 'pointer' },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    padding: SPACE.sm,
  },
  angle: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  caption: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
}));
