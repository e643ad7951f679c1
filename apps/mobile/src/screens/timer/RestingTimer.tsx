import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { memo, useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { chooseMode } from '../../flows/timer/timer-input';
import { PAD_HANDLERS } from '../../flows/timer/timer-pad';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';
import { Column, Inline } from '../../ui/layout';
import { PagePlaceContext } from '../../ui/Page';
import { themedStyles } from '../../ui/palette';
import { Selector } from '../../ui/Selector';
import { CommandBar } from './CommandBar';
import { useHeadGivingWay } from './giving-way';
import { MODES, MODE_NAMES } from './modes';
import { RecapCard } from './RecapCard';
import { RestingClock } from './RestingClock';
import { ScrambleBlock } from './ScrambleBlock';
import { CurrentAverages, LastTimes, TimerTitle } from './session-parts';
import { useTimerLook } from './timer-fit';
import { UnsavedBanner } from './UnsavedBanner';

interface RestingTimerProps {
  voiceBlocked: boolean;
  listening: boolean;
  /** Failure that the mode needs to explain. */
  notice: ReactNode;
  /** The mode's main control, if it has one. */
  control: ReactNode;
}

/** Its first row is where toasts show. Armed, that holds the session's figures in place of the title. */
const TimerHead = memo(function TimerHead({
  voiceBlocked,
}: Pick<RestingTimerProps, 'voiceBlocked'>): ReactElement {
  const { far } = useTimerLook();
  const mode = useTimerState(modeOf);
  const outcome = useTimerState((state) => state.outcome);
  const choices = MODES.map((value) => ({
    value,
    label: MODE_NAMES[value],
    greyed: value === 'voice' && voiceBlocked,
  }));
  return (
    <View>
      {far ? <CurrentAverages /> : <TimerTitle />}
      {outcome ? (
        <CommandBar {...outcome} />
      ) : (
        <Selector label="Mode" choices={choices} value={mode} onChange={chooseMode} />
      )}
    </View>
  );
});

/** The Timer between solves. All of it but the controls is the pad, so it can't be a plain Page. */
export function RestingTimer({
  voiceBlocked,
  listening,
  notice,
  control,
}: RestingTimerProps): ReactElement {
  const styles = useStyles();
  const { edges } = useContext(PagePlaceContext);
  const { fit, far, gap, twoColumns } = useTimerLook();
  // Thumbs that drift during a long inspection must not become a scroll.
  const covered = useTimerState(isTiming);
  // Whatever has to scroll, the microphone and the last times stay in view.
  const pinned = useTimerState(modeOf) === 'voice' && !twoColumns;
  const giveWay = useHeadGivingWay();
  const recapping = useTimerState((state) => state.recapping);
  const recapFills = recapping && pinned && fit === 'compact';

  const setup = (
    <Column gap={fit === 'roomy' ? 'xl' : 'sm'}>
      <TimerHead voiceBlocked={voiceBlocked} />
      {recapping ? <RecapCard /> : <ScrambleBlock />}
    </Column>
  );
  const readout = (
    <>
      <UnsavedBanner />
      {!recapFills && <RestingClock listening={listening} voiceBlocked={voiceBlocked} />}
      {notice}
    </>
  );
  const figures = (
    <View>
      <LastTimes />
      {!far && <CurrentAverages />}
    </View>
  );
  const foot = (
    <>
      {figures}
      {control}
    </>
  );
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <ScrollView
        {...giveWay}
        scrollEnabled={!covered}
        alwaysBounceVertical={false}
        // A sheet opened from here is part of this view, and its Save must work at the first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        {/* Inside the scroll view: iOS won't scroll one whose ancestor holds the touch. */}
        <View {...PAD_HANDLERS} style={styles.pad}>
          {twoColumns ? (
            <Inline
              gap={fit === 'roomy' ? 'xxxl' : 'lg'}
              style={[styles.content, styles.grow, styles.columns]}
            >
              <Column gap={gap} style={styles.column}>
                {setup}
                {control}
              </Column>
              <Column gap={gap} style={styles.column}>
                {readout}
                {figures}
              </Column>
            </Inline>
          ) : (
            <Column gap={gap} style={[styles.content, styles.grow, pinned && styles.flush]}>
              {setup}
              {readout}
              {!pinned && foot}
            </Column>
          )}
        </View>
      </ScrollView>
      {pinned && (
        <Column gap={gap} style={[styles.content, { paddingTop: SPACE[gap] }]}>
          {foot}
        </Column>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  grow: { flexGrow: 1 },
  pad: { flexGrow: 1, userSelect: 'none', touchAction: 'pan-y' },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  flush: { paddingBottom: 0 },
  columns: { alignItems: 'stretch' },
  column: { flex: 1, justifyContent: 'space-between' },
}));
