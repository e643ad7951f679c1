import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { arm, finishPractice } from '../../flows/timer/timer-input';
import { useKeywordNames } from '../../flows/voice/names';
import { LevelMeter } from '../../components/voice/LevelMeter';
import { isTiming, useTimerState } from '../../store/timer-state';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import { useShownSolve } from './shown-solve';
import { LARGE_TEXT_MAX_SCALE, useTimerLook } from './timer-fit';
import { ListeningContext } from './TimerStage';

interface ArmControlProps {
  gate: { blocked: boolean; request(): Promise<boolean> };
}

/** Covered by a solve, it would only take time from the clock. */
function RestingMeter(): ReactElement {
  return <LevelMeter inverted paused={useTimerState(isTiming)} />;
}

/** The microphone slab, inverted while live. */
export function ArmControl({ gate }: ArmControlProps): ReactElement {
  const styles = useStyles();
  const armed = useTimerState((state) => state.armed);
  const listening = useContext(ListeningContext);
  const { go } = useKeywordNames();
  const { fit, recapping } = useTimerLook();
  // A result takes the place of the hint under the clock, so the slab gives it.
  const live = useShownSolve() ? `Say "${go}"` : 'Listening';
  const status = listening ? live : 'Starting';
  const tone = armed ? 'onPrimary' : 'text';
  const armIfAllowed = async (): Promise<void> => {
    if (await gate.request()) arm();
  };
  // Room goes first to what must be read from afar, or to the recap.
  const slab = [
    styles.slab,
    (fit === 'roomy' || (fit === 'regular' && !armed)) && !recapping && styles.tall,
  ];
  const headline = (
    <Inline>
      <Icon name={armed ? 'mic' : 'mic-outline'} size={26} tone={tone} />
      <AppText
        variant="title"
        tone={tone}
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        style={styles.status}
      >
        {armed ? status : 'Arm'}
      </AppText>
    </Inline>
  );
  return (
    <View>
      <Touchable
        aria-label={armed ? 'Disarm' : 'Arm'}
        disabled={gate.blocked && !armed}
        onPress={armed ? finishPractice : armIfAllowed}
        style={armed ? [StyleSheet.absoluteFill, styles.live] : [slab, styles.outlined]}
      >
        {!armed && headline}
      </Touchable>
      {/* Over the button and not in it, since the status is no part of its name. */}
      {armed && (
        <View style={[slab, styles.untouchable]}>
          <View style={[styles.status, styles.metered]}>
            {headline}
            <RestingMeter />
          </View>
          <AppText variant="caption" tone={tone} style={styles.disarm}>
            Tap to disarm
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZES.touchTarget + SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  outlined: { borderWidth: 1, borderColor: palette.outline, borderRadius: RADII.card },
  tall: { minHeight: SIZES.armControl },
  live: { backgroundColor: palette.primary, borderRadius: RADII.card },
  untouchable: { pointerEvents: 'none' },
  status: { flexShrink: 1 },
  metered: { paddingBottom: SPACE.xs },
  disarm: { flex: 1, textAlign: 'right' },
}));
