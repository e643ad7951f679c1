import { SIZES } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { useVoiceGate } from '../../../components/voice/gate';
import { drillTiming, type DrillTiming } from '../../../store/training';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Column, Inline, useIsSideways } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Selector } from '../../../ui/Selector';
import { TargetProgress } from '../TargetProgress';
import { CaseOnShow } from './CaseOnShow';
import { ClockPad, StopAnywhere } from './ClockPad';
import { LastAnswer } from './LastAnswer';
import { SummaryPage } from './SummaryPage';
import { useDrill, type DrillControls } from '../../../flows/train/drill';
import { useDrillClock } from './use-drill-clock';
import { useVoiceWords } from './voice-words';

interface DrillRunProps {
  caseIds: readonly string[];
  title: string;
  target: number | null;
}

interface AnsweringProps extends Omit<DrillRunProps, 'caseIds'> {
  drill: DrillControls;
  onFinish: () => void;
}

function Answering({ drill, title, target, onFinish }: AnsweringProps): ReactElement {
  const { showing } = drill;
  const answered = showing.drill.answers.length;
  const sideways = useIsSideways();
  const timing = drillTiming.useValue();
  const { inFull } = useVoiceWords();
  const intro = { title: 'Drill by voice', words: <AppText>{inFull}</AppText> };
  const gate = useVoiceGate({ intro, offerTest: false });
  const controls = useDrillClock(timing, drill.answer);
  const { clock, microphone } = controls;

  const arm = async (): Promise<void> => controls.setArmed(await gate.request());
  const chooseTiming = (chosen: DrillTiming): void => {
    controls.reset();
    void reportingFailure(drillTiming.set(chosen));
    if (chosen === 'voice') void arm();
  };
  const undo = async (): Promise<void> => {
    if (await drill.undo()) controls.reset();
  };

  return (
    <View style={styles.fill}>
      <Page
        title={title}
        actions={answered > 0 && <Button kind="quiet" label="Finish" onPress={onFinish} />}
        footerBeside={sideways}
        footer={
          <>
            <LastAnswer showing={showing} onUndo={undo} />
            {timing !== 'off' && (
              <ClockPad
                controls={controls}
                onArm={timing === 'voice' && microphone === 'off' ? arm : undefined}
              />
            )}
            <Inline>
              <Button
                grow
                label="Missed"
                onPress={() => controls.answer(false)}
                style={styles.answer}
              />
              <Button
                grow
                kind="primary"
                label="Got it"
                onPress={() => controls.answer(true)}
                style={styles.answer}
              />
            </Inline>
          </>
        }
      >
        {target !== null && <TargetProgress done={answered} target={target} />}
        {timing === 'voice' && gate.notice}
        <CaseOnShow showing={showing} asked={clock.phase === 'running' && clock.asked}>
          <Column gap="xs">
            <AppText variant="caption" tone="muted">
              Timing
            </AppText>
            <Selector<DrillTiming>
              label="Timing"
              choices={[
                { value: 'off', label: 'Off' },
                { value: 'tap', label: 'Tap' },
                { value: 'voice', label: 'Voice', greyed: gate.blocked },
              ]}
              value={timing}
              onChange={chooseTiming}
            />
            {timing === 'voice' && (
              <AppText variant="caption" tone="muted">
                {inFull}
              </AppText>
            )}
          </Column>
        </CaseOnShow>
      </Page>
      <StopAnywhere controls={controls} />
      {gate.sheet}
    </View>
  );
}

export function DrillRun({ caseIds, title, target }: DrillRunProps): ReactElement {
  const drill = useDrill(caseIds);
  const [endsAfter, setEndsAfter] = useState(target);
  const answered = drill.showing.drill.answers.length;
  const resume = (): void => setEndsAfter(target !== null && answered < target ? target : null);
  if (endsAfter === null || answered < endsAfter) {
    const onFinish = (): void => setEndsAfter(answered);
    return <Answering drill={drill} title={title} target={target} onFinish={onFinish} />;
  }
  const undo = async (): Promise<void> => {
    if ((await drill.undo()) && endsAfter !== target) resume();
  };
  return <SummaryPage showing={drill.showing} onUndo={undo} onResume={resume} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  answer: { minHeight: SIZES.touchTarget + 12 },
});
