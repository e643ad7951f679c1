import { keywordNames } from '@cube-timer/core/keywords';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { arm, disarm } from '../../flows/timer/timer-input';
import { LevelMeter } from '../../components/voice/LevelMeter';
import { isTiming, useTimerState } from '../../store/timer-state';
import { useUserProfile } from '../../store/user-profile';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import { useShownSolve } from './shown-solve';
import { useTimerFit } from './timer-fit';

interface ArmControlProps {
  gate: { blocked: boolean; request(): Promise<boolean> };
  listening: boolean;
}

/** The microphone slab, inverted while live. */
export function ArmControl({ gate, listening }: ArmControlProps): ReactElement {
  const styles = useStyles();
  const armed = useTimerState((state) => state.armed);
  const covered = useTimerState(isTiming);
  const { voiceLocale } = useUserProfile();
  const sideways = useTimerFit() === 'sideways';
  // A result takes the place of the hint under the clock, so the slab gives it.
  const live = useShownSolve() ? `Say "${keywordNames(voiceLocale).go}"` : 'Listening';
  const status = listening ? live : 'Starting';
  const tone = armed ? 'onPrimary' : 'text';
  const armIfAllowed = async (): Promise<void> => {
    if (await gate.request()) arm();
  };
  const slab = [styles.slab, !sideways && styles.tall];
  const headline = (
    <Inline>
      <Icon name={armed ? 'mic' : 'mic-outline'} size={26} tone={tone} />
      <AppText variant="title" tone={tone} style={styles.status}>
        {armed ? status : 'Arm'}
      </AppText>
    </Inline>
  );
  return (
    <View>
      <Touchable
        aria-label={armed ? 'Disarm' : 'Arm'}
        disabled={gate.blocked && !armed}
        onPress={armed ? disarm : armIfAllowed}
        style={armed ? [StyleSheet.absoluteFill, styles.live] : [slab, styles.outlined]}
      >
        {!armed && headline}
      </Touchable>
      {/* Over the button and not in it, since the status is no part of its name. */}
      {armed && (
        <View style={[slab, styles.untouchable]}>
          {headline}
          {!covered && <LevelMeter inverted />}
          <AppText variant="caption" tone={tone}>
            Tap to disarm
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  outlined: { borderWidth: 1, borderColor: palette.outline, borderRadius: RADII.card },
  tall: { minHeight: SIZES.armControl },
  live: { backgroundColor: palette.primary, borderRadius: RADII.card },
  untouchable: { pointerEvents: 'none' },
  status: { flexShrink: 1 },
}));
