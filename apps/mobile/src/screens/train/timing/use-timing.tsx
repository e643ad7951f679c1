import type { ReactElement, ReactNode } from 'react';
import { useVoiceGate } from '../../../components/voice/gate';
import { reportingFailure } from '../../../flows/report-failure';
import type { DrillTiming } from '../../../store/training';
import { AppText } from '../../../ui/AppText';
import { Column } from '../../../ui/layout';
import { Selector, type Choice } from '../../../ui/Selector';
import { ClockPad, StopAnywhere } from './ClockPad';
import { useDrillClock, type DrillClockControls, type StoreAnswer } from './use-drill-clock';
import type { ClockWords } from './voice-words';

interface TimingOptions {
  timing: DrillTiming;
  /** Whether Off is one of the choices. */
  optional: boolean;
  onChoose: (timing: DrillTiming) => Promise<void>;
  words: ClockWords;
  store: StoreAnswer;
}

/** The parts of a page that times one task after another. */
export interface Timing {
  controls: DrillClockControls;
  /** For the top of the page. */
  notice: ReactNode;
  chooser: ReactElement;
  /** For the footer. */
  pad: ReactNode;
  /** Goes after the page, to lie over it. */
  overlay: ReactElement;
}

export function useTiming({ timing, optional, onChoose, words, store }: TimingOptions): Timing {
  const intro = { title: words.title, words: <AppText>{words.inFull}</AppText> };
  const gate = useVoiceGate({ intro, offerTest: false });
  const controls = useDrillClock(timing, store);
  const byVoice = timing === 'voice';
  const choices: Choice<DrillTiming>[] = [
    { value: 'off', label: 'Off' },
    { value: 'tap', label: 'Tap' },
    { value: 'voice', label: 'Voice', greyed: gate.blocked },
  ];

  const arm = async (): Promise<void> => controls.setArmed(await gate.request());
  const choose = (chosen: DrillTiming): void => {
    controls.reset();
    void reportingFailure(onChoose(chosen));
    if (chosen === 'voice') void arm();
  };

  return {
    controls,
    notice: byVoice && gate.notice,
    chooser: (
      <Column gap="xs">
        <AppText variant="caption" tone="muted">
          Timing
        </AppText>
        <Selector
          label="Timing"
          choices={choices.slice(optional ? 0 : 1)}
          value={timing}
          onChange={choose}
        />
        {byVoice && (
          <AppText variant="caption" tone="muted">
            {words.inFull}
          </AppText>
        )}
      </Column>
    ),
    pad: timing !== 'off' && (
      <ClockPad
        controls={controls}
        words={words}
        onArm={byVoice && controls.microphone === 'off' ? arm : undefined}
      />
    ),
    overlay: (
      <>
        <StopAnywhere controls={controls} />
        {gate.sheet}
      </>
    ),
  };
}
