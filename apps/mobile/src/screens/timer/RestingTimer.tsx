import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { chooseMode } from '../../flows/timer/timer-input';
import { PAD_HANDLERS } from '../../flows/timer/timer-pad';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';
import { Column, Inline } from '../../ui/layout';
import { PagePlaceContext } from '../../ui/Page';
import { themedStyles } from '../../ui/palette';
import { Selector } from '../../ui/Selector';
import { MODES, MODE_NAMES } from './modes';
import { RestingClock } from './RestingClock';
import { ScrambleBlock } from './ScrambleBlock';
import { CurrentAverages, TimerTitle } from './session-parts';
import { FIT_GAPS, useTimerFit } from './timer-fit';
import { UnsavedBanner } from './UnsavedBanner';

interface RestingTimerProps {
  voiceBlocked: boolean;
  listening: boolean;
  /** Failure that the mode needs to explain. */
  notice: ReactNode;
  /** The mode's main control, if it has one. */
  control: ReactNode;
}

/** The Timer between solves. All of it but the controls is the pad, so it can't be a plain Page. */
export function RestingTimer({
  voiceBlocked,
  listening,
  notice,
  control,
}: RestingTimerProps): ReactElement {
  const styles = useStyles();
  const { edges } = useContext(PagePlaceContext);
  const fit = useTimerFit();
  const mode = useTimerState(modeOf);
  // Thumbs that drift during a long inspection must not become a scroll.
  const covered = useTimerState(isTiming);
  const choices = MODES.map((value) => ({
    value,
    label: MODE_NAMES[value],
    greyed: value === 'voice' && voiceBlocked,
  }));

  const setup = (
    <Column gap={fit === 'roomy' ? 'xl' : 'sm'}>
      <View>
        <TimerTitle />
        <Selector label="Mode" choices={choices} value={mode} onChange={chooseMode} />
      </View>
      <ScrambleBlock />
    </Column>
  );
  const readout = (
    <>
      <UnsavedBanner />
      <RestingClock listening={listening} voiceBlocked={voiceBlocked} />
      <CurrentAverages />
      {notice}
    </>
  );
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <ScrollView
        scrollEnabled={!covered}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.grow}
      >
        {/* Inside the scroll view: iOS won't scroll one whose ancestor holds the touch. */}
        <View {...PAD_HANDLERS} style={styles.pad}>
          {fit === 'sideways' ? (
            <Inline gap="xl" style={[styles.content, styles.columns]}>
              <Column gap="xs" style={styles.column}>
                {setup}
                {control}
              </Column>
              <Column gap="xs" style={styles.column}>
                {readout}
              </Column>
            </Inline>
          ) : (
            <Column gap={FIT_GAPS[fit]} style={styles.content}>
              {setup}
              {readout}
              {control}
            </Column>
          )}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  grow: { flexGrow: 1 },
  pad: { flexGrow: 1, alignItems: 'center', userSelect: 'none', touchAction: 'pan-y' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  columns: { alignItems: 'stretch' },
  column: { flex: 1, justifyContent: 'space-between' },
}));
