import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { chooseMode } from '../../flows/timer/timer-input';
import { PAD_HANDLERS } from '../../flows/timer/timer-pad';
import { modeOf, useTimerState } from '../../store/timer-state';
import { LimitedText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';
import { PagePlaceContext } from '../../ui/Page';
import { themedStyles } from '../../ui/palette';
import { Selector } from '../../ui/Selector';
import { CommandBar } from './CommandBar';
import { MODES, MODE_NAMES } from './modes';
import { RecapCard } from './RecapCard';
import { RestingClock } from './RestingClock';
import { RestingScroll } from './RestingScroll';
import { ScrambleBlock } from './ScrambleBlock';
import { CurrentAverages, LastTimes, TimerTitle } from './session-parts';
import { useHasOpenQuestion } from './shown-solve';
import { useTimerLook } from './timer-fit';
import { UnsavedBanner } from './UnsavedBanner';

interface RestingTimerProps {
  voiceBlocked: boolean;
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
      <LimitedText>
        {far ? <CurrentAverages /> : <TimerTitle />}
        {outcome ? (
          <CommandBar {...outcome} />
        ) : (
          <Selector label="Mode" choices={choices} value={mode} onChange={chooseMode} />
        )}
      </LimitedText>
    </View>
  );
});

/** The Timer between solves. All of it but the controls is the pad, so it can't be a plain Page. */
export function RestingTimer({ voiceBlocked, notice, control }: RestingTimerProps): ReactElement {
  const styles = useStyles();
  const { edges } = useContext(PagePlaceContext);
  const { fit, far, gap, twoColumns, recapping } = useTimerLook();
  // Whatever has to scroll, the microphone and the last times stay in view.
  const pinned = useTimerState(modeOf) === 'voice' && !twoColumns;
  // Above the result, the recap would push a question about it out of sight.
  const recapFollows = useHasOpenQuestion() && recapping && !twoColumns;
  const recapFills = recapping && !recapFollows && pinned && fit === 'compact';

  const setup = (
    <Column gap={fit === 'roomy' ? 'xl' : 'sm'}>
      <TimerHead voiceBlocked={voiceBlocked} />
      {recapping ? !recapFollows && <RecapCard /> : <ScrambleBlock />}
    </Column>
  );
  const readout = (
    <>
      <UnsavedBanner />
      {!recapFills && <RestingClock voiceBlocked={voiceBlocked} />}
      {recapFollows && <RecapCard />}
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
    <LimitedText>
      {figures}
      {control}
    </LimitedText>
  );
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <RestingScroll>
        {/* Inside the scroll view: iOS won't scroll one whose ancestor holds the touch. */}
        <View {...PAD_HANDLERS} style={styles.pad}>
          {twoColumns ? (
            <Inline
              gap={fit === 'roomy' ? 'xxxl' : 'lg'}
              style={[styles.content, styles.grow, styles.columns]}
            >
              <Column gap={gap} style={styles.column}>
                {setup}
                <LimitedText>{control}</LimitedText>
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
      </RestingScroll>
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
