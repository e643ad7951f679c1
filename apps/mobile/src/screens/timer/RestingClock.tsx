import { COMMANDS, commandName } from '@cube-timer/core/keywords';
import { formatResult, formatTime } from '@cube-timer/core/results';
import { questionOn } from '@cube-timer/core/timer';
import { SPACE } from '@cube-timer/shared/tokens';
import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeywordNames } from '../../flows/voice/names';
import { KEYBOARD_AT_HAND } from '../../lib/device/timer-keys';
import { useLastSolve } from '../../store/last-solve';
import { isPoised, isTiming, modeOf, useTimerState } from '../../store/timer-state';
import { useUserProfile } from '../../store/user-profile';
import { AppText, LimitedText } from '../../ui/AppText';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { ClockSlot } from './ClockSlot';
import { ResultCard } from './ResultCard';
import { useShownSolve } from './shown-solve';
import { LARGE_TEXT_MAX_SCALE, useClockSize, useTimerFit } from './timer-fit';
import { ListeningContext } from './TimerStage';

interface VoiceStatus {
  voiceBlocked: boolean;
}

function Hint({ large, small }: { large?: string; small: string }): ReactElement {
  return (
    <>
      {large !== undefined && (
        <AppText variant="hint" centred maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {large}
        </AppText>
      )}
      <AppText tone="muted" centred>
        {small}
      </AppText>
    </>
  );
}

function CommandsHint(): ReactElement {
  const { voiceLocale, inspection } = useUserProfile();
  const names = COMMANDS.filter((command) => inspection || command !== 'inspect').map(
    (command) => `"${commandName(command, voiceLocale).replace(/ /g, '\u00a0')}"`,
  );
  return (
    <AppText variant="caption" tone="muted" centred style={styles.commands}>
      Between solves: {names.join(', ')}
    </AppText>
  );
}

function StartHint({ voiceBlocked }: VoiceStatus): ReactElement | null {
  const listening = useContext(ListeningContext);
  const mode = useTimerState(modeOf);
  const poised = useTimerState(isPoised);
  const { go } = useKeywordNames();
  const orSpace = KEYBOARD_AT_HAND ? ', or the space bar' : '';
  if (mode === 'tournament') {
    return <Hint small={poised ? 'Keep holding' : `Hold with both thumbs${orSpace}`} />;
  }
  if (mode !== 'voice') {
    const start = KEYBOARD_AT_HAND ? 'Tap, or press space, to start' : 'Tap anywhere to start';
    return <Hint small={poised ? 'Let go to start' : start} />;
  }
  if (listening) {
    return (
      <>
        <Hint large={`Say "${go}"`} small="or tap to start" />
        <CommandsHint />
      </>
    );
  }
  return voiceBlocked ? null : <Hint small={`Arm, then say "${go}"`} />;
}

/** The clock between solves: zero and how to start, or the last result with its card. */
export function RestingClock({ voiceBlocked }: VoiceStatus): ReactElement {
  const mode = useTimerState(modeOf);
  const covered = useTimerState(isTiming);
  const poised = useTimerState(isPoised);
  const shown = useShownSolve();
  const unsaved = useLastSolve((state) => state.unsaved.find(({ id }) => id === state.shown));
  const last = shown ?? unsaved;
  const resultMoment = useTimerState(({ recapping }) => (recapping ? 'recap' : 'result'));
  const size = useClockSize(mode, last ? resultMoment : 'resting');
  const poisedTone = mode === 'tournament' ? 'warning' : 'success';
  const restingTone = shown && questionOn(shown) === 'time' ? 'warning' : 'text';
  const hint = useMemo(() => <StartHint voiceBlocked={voiceBlocked} />, [voiceBlocked]);
  const roomForHint = useTimerFit() !== 'sideways' && mode !== 'voice';
  return (
    <View style={styles.middle}>
      {shown && <View style={styles.middle} />}
      <ClockSlot covered={covered}>
        <ClockDigits
          text={last && !poised ? formatResult(last) : formatTime(0)}
          size={size}
          tone={poised ? poisedTone : restingTone}
          testID={shown && !poised && !covered ? 'result-time' : undefined}
        />
      </ClockSlot>
      {shown && <ResultCard key={shown.id} solve={shown} hint={roomForHint && hint} />}
      <LimitedText>{!last && hint}</LimitedText>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  commands: { paddingTop: SPACE.md, paddingHorizontal: SPACE.xxl },
});
