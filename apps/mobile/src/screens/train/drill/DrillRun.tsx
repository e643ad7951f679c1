import { SIZES } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { useDrill, type DrillControls } from '../../../flows/train/drill';
import type { DrillRequest } from '../../../flows/train/open';
import { useCaseProgress } from '../../../store/case-progress';
import { drillHidesNames, drillTiming } from '../../../store/training';
import { LimitedText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Inline, useIsSideways } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { SwitchRow } from '../../../ui/rows';
import { TargetProgress } from '../TargetProgress';
import { useTiming } from '../timing/use-timing';
import { useDrillWords } from '../timing/voice-words';
import { CaseOnShow } from './CaseOnShow';
import { LastAnswer } from './LastAnswer';
import { SummaryPage } from './SummaryPage';
import { TeachCase } from './TeachCase';

interface AnsweringProps {
  request: DrillRequest;
  drill: DrillControls;
  onFinish: () => void;
  /** Given while the case on show isn't known. */
  onTeach?: () => void;
}

function Answering({ request, drill, onFinish, onTeach }: AnsweringProps): ReactElement {
  const { title, target, mode } = request;
  const { turn } = drill;
  const chosen = drillTiming.useValue();
  const { controls, notice, chooser, pad, overlay } = useTiming({
    timing: mode === 'timed' && chosen === 'off' ? 'tap' : chosen,
    optional: mode !== 'timed',
    onChoose: drillTiming.set,
    words: useDrillWords(),
    store: drill.answer,
  });
  const { clock } = controls;
  const undo = async (): Promise<void> => {
    if (await drill.undo()) controls.reset();
  };

  return (
    <View style={styles.fill}>
      <Page
        title={title}
        actions={turn.count > 0 && <Button kind="quiet" label="Finish" onPress={onFinish} />}
        scrollKey={turn}
        footerBeside={useIsSideways()}
        footer={
          <>
            <LastAnswer turn={turn} onUndo={undo} />
            {pad}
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
        {target !== undefined && <TargetProgress done={turn.count} target={target} />}
        {notice}
        {/* With both hands on the cube, nobody can scroll from the case to its setup. */}
        <LimitedText>
          <CaseOnShow showing={turn.task} asked={clock.phase === 'running' && clock.asked}>
            {onTeach && (
              <Button icon="school-outline" label="Teach me this case" onPress={onTeach} />
            )}
            {chooser}
            <SwitchRow
              label="Hide the name"
              help="Recognise each case by yourself"
              value={drillHidesNames.useValue()}
              onChange={(hidden) => void reportingFailure(drillHidesNames.set(hidden))}
            />
          </CaseOnShow>
        </LimitedText>
      </Page>
      {overlay}
    </View>
  );
}

export function DrillRun({ request }: { request: DrillRequest }): ReactElement {
  const { target, mode } = request;
  const drill = useDrill(request);
  const { count, task } = drill.turn;
  const caseId = task.card.algCase.id;
  const { status } = useCaseProgress()(caseId);
  const [endsAfter, setEndsAfter] = useState(target);
  /** For each case whose teaching the user has opened or closed, which they did last. */
  const [teaching, setTeaching] = useState<Record<string, boolean | undefined>>({});
  const teach = (open: boolean): void => setTeaching({ ...teaching, [caseId]: open });

  if (endsAfter !== undefined && count >= endsAfter) {
    const resume = (): void => setEndsAfter(count < (target ?? 0) ? target : undefined);
    const undo = async (): Promise<void> => {
      if ((await drill.undo()) && endsAfter !== target) resume();
    };
    return <SummaryPage request={request} turn={drill.turn} onUndo={undo} onResume={resume} />;
  }
  if (teaching[caseId] ?? (mode === 'teach' && status === 'new')) {
    return <TeachCase key={caseId} card={task.card} onTaught={() => teach(false)} />;
  }
  return (
    <Answering
      request={request}
      drill={drill}
      onFinish={() => setEndsAfter(count)}
      onTeach={status === 'known' ? undefined : () => teach(true)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  answer: { minHeight: SIZES.touchTarget + 12 },
});
